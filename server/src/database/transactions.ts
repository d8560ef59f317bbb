import type { Db } from './tables';

/**
 * Every change to a workspace runs here, one at a time across all server processes. So a claim has one
 * winner, and changes commit in the order of their numbers: no `since` cursor passes one still to come.
 */
export function writeWorkspace<T>(db: Db, workspaceId: string, write: (trx: Db) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    // A write that changes nothing takes the row's lock in PostgreSQL, and the file's in SQLite.
    await trx
      .updateTable('workspaces')
      .set((eb) => ({ changeSeq: eb.ref('changeSeq') }))
      .where('id', '=', workspaceId)
      .execute();
    return write(trx);
  });
}

/** Runs several queries against one state of the database. */
export function readSnapshot<T>(db: Db, read: (trx: Db) => Promise<T>): Promise<T> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

/** Reserves the next `count` values of a workspace's counter, and gives the first. */
export async function reserve(
  trx: Db,
  workspaceId: string,
  counter: 'changeSeq' | 'lastTaskNumber',
  count: number,
): Promise<number> {
  const row = await trx
    .updateTable('workspaces')
    .set(counter, (eb) => eb(counter, '+', count))
    .where('id', '=', workspaceId)
    .returning(counter)
    .executeTakeFirstOrThrow();
  return row[counter] - count + 1;
}
