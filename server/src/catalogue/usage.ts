import { setImmediate } from 'node:timers/promises';
import { codeKey } from '@warehouse/core/model/fields';
import type { Task, TaskStatus } from '@warehouse/core/model/task';
import { sql } from 'kysely';
import { chunks } from '../database/bulk';
import type { Db } from '../database/tables';
import { ITEMS } from './items';
import { LINE_LINKS, type KindName } from './kind';
import { LOCATIONS } from './locations';

const KINDS = { item: ITEMS, location: LOCATIONS };

/** The tasks in these states that have a line with any of these items or locations, a few hundred at a time. */
export async function* tasksUsing(
  db: Db,
  kind: KindName,
  recordIds: string[],
  statuses: readonly TaskStatus[],
): AsyncGenerator<Pick<Task, 'id' | 'reference' | 'lineCount'>[]> {
  const lines = await db
    .selectFrom('lines')
    .select('taskId')
    .distinct()
    .where((eb) => eb.or(LINE_LINKS[kind].map(({ link }) => eb(link, 'in', recordIds))))
    .execute();
  for (const ids of chunks(lines.map(({ taskId }) => taskId))) {
    await setImmediate();
    yield await db
      .selectFrom('tasks')
      .select(['id', 'reference', 'lineCount'])
      .where('id', 'in', ids)
      .where('status', 'in', statuses)
      .execute();
  }
}

/** Gives the tasks' lines the codes that their items and locations have now. */
export async function refreshLineCodes(
  trx: Db,
  taskIds: string[],
  kinds: KindName[] = ['item', 'location'],
): Promise<void> {
  for (const kind of kinds) {
    const { table, codeField } = KINDS[kind];
    for (const { link, copy } of LINE_LINKS[kind]) {
      const current = sql<string>`(select ${sql.ref(codeField)} from ${sql.table(table)} where id = ${sql.ref(link)})`;
      for (const ids of chunks(taskIds)) {
        await trx
          .updateTable('lines')
          .set(copy, current)
          .where('taskId', 'in', ids)
          .where(copy, '<>', current)
          .execute();
      }
    }
  }
}
