import { codeKey } from '@warehouse/core/model/fields';
import type { Task } from '@warehouse/core/model/task';
import { sql } from 'kysely';
import { byId, chunks, selectEach } from '../database/bulk';
import type { Db } from '../database/tables';
import { LOCATIONS } from './locations';
import type { Kind } from './kind';
import { findOrCreate } from './queries';

const ITEM_LINK = { link: 'itemId', copy: 'sku', table: 'items', source: 'sku' } as const;
const LOCATION_LINKS = [
  { link: 'locationId', copy: 'locationCode', table: 'locations', source: 'code' },
  { link: 'destinationId', copy: 'destinationCode', table: 'locations', source: 'code' },
] as const;

/** The tasks that have a line with any of these items or locations. */
export async function findUsers(
  db: Db,
  links: Kind<object>['links'],
  recordIds: string[],
): Promise<Pick<Task, 'id' | 'reference' | 'status'>[]> {
  const tasks = await selectEach(recordIds, (ids) => {
    const lines = db
      .selectFrom('lines')
      .select('taskId')
      .where((eb) => eb.or(links.map((link) => eb(link, 'in', ids))));
    return db.selectFrom('tasks').select(['id', 'reference', 'status']).where('id', 'in', lines).execute();
  });
  return [...byId(tasks).values()];
}

/** Gives the tasks' lines the codes that their items and locations have now. */
export async function refreshLineCodes(trx: Db, taskIds: string[]): Promise<void> {
  for (const { link, copy, table, source } of [ITEM_LINK, ...LOCATION_LINKS]) {
    const current = sql<string>`(select ${sql.ref(source)} from ${sql.table(table)} where id = ${sql.ref(link)})`;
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

/** Finds again by code, or creates again, the locations that were deleted while a task was finished. */
export async function relinkLocations(trx: Db, workspaceId: string, taskId: string): Promise<void> {
  for (const { link, copy } of LOCATION_LINKS) {
    const orphans = await trx
      .selectFrom('lines')
      .leftJoin('locations', 'locations.id', link)
      .select(['lines.id', sql.ref<string>(copy).as('code')])
      .where('taskId', '=', taskId)
      .where(link, 'is not', null)
      .where('locations.id', 'is', null)
      .execute();
    const locations = await findOrCreate(
      trx,
      LOCATIONS,
      workspaceId,
      orphans.map(({ code }) => code),
    );
    for (const { id, code } of orphans) {
      await trx
        .updateTable('lines')
        .set(link, locations.get(codeKey(code))!.id)
        .where('id', '=', id)
        .execute();
    }
  }
}
