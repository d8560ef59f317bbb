import type { Task, TaskStatus } from '@warehouse/core/model/task';
import { sql, type Expression, type SqlBool } from 'kysely';
import { isAmong, isPostgres } from '../database/engine';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import type { KindName } from './kind';

/** The columns by which a line uses a record, each with the line's own copy of the record's code. */
export const LINE_LINKS = [
  { kind: 'item', link: 'itemId', copy: 'sku', source: 'sku' },
  { kind: 'location', link: 'locationId', copy: 'locationCode', source: 'code' },
  { kind: 'location', link: 'destinationId', copy: 'destinationCode', source: 'code' },
] as const;
export type LineLink = (typeof LINE_LINKS)[number];

const LARGEST_PAGE = 3_200;

/** The lines that pass a test, the newest first, in pages that grow from `size`. Others get a turn in between. */
export async function* newestLines(
  db: Db,
  { link }: LineLink,
  where: Expression<SqlBool>,
  size: number = LARGEST_PAGE,
): AsyncGenerator<{ taskId: string; recordId: string | null }[]> {
  // SQLite has the row's number in every index. In PostgreSQL, the task's id is the quickest thing that rises.
  const order = sql.ref<string | number>(isPostgres(db) ? 'taskId' : 'rowid');
  const lines = db
    .selectFrom('lines')
    .select(['taskId', `${link} as recordId`, order.as('place')])
    .where(where)
    .orderBy(order, 'desc');
  for (let following = lines; ; size = Math.min(2 * size, LARGEST_PAGE)) {
    const rows = await following.limit(size).execute();
    yield rows;
    if (rows.length < size) return;
    await giveWay();
    following = lines.where(order, '<', rows.at(-1)!.place);
  }
}

/** The tasks in these states that have a line with any of these items or locations, some at a time. */
export async function* tasksUsing(
  db: Db,
  kind: KindName,
  recordIds: string[],
  statuses: readonly TaskStatus[],
): AsyncGenerator<Pick<Task, 'id' | 'reference' | 'lineCount'>[]> {
  const seen = new Set<string>();
  for (const link of LINE_LINKS.filter((candidate) => candidate.kind === kind)) {
    for await (const lines of newestLines(db, link, isAmong(db, link.link, recordIds))) {
      const ids = [...new Set(lines.map(({ taskId }) => taskId))].filter((id) => !seen.has(id));
      for (const id of ids) seen.add(id);
      yield await db
        .selectFrom('tasks')
        .select(['id', 'reference', 'lineCount'])
        .where(isAmong(db, 'id', ids))
        .where('status', 'in', statuses)
        .execute();
    }
  }
}

/** Gives the tasks' lines the codes that their items and locations have now. */
export async function refreshLineCodes(trx: Db, taskIds: string[]): Promise<void> {
  for (const { kind, link, copy, source } of LINE_LINKS) {
    const current = sql<string>`(select ${sql.ref(source)} from ${sql.table(`${kind}s`)} where id = ${sql.ref(link)})`;
    await trx
      .updateTable('lines')
      .set(copy, current)
      .where(isAmong(trx, 'taskId', taskIds))
      .where(copy, '<>', current)
      .execute();
  }
}
