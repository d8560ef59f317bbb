import { sql, type Insertable, type InsertObject } from 'kysely';
import type { Db, Tables } from './tables';

/** Keeps a statement well within both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 250;

export function chunks<T>(list: readonly T[], size: number = ROWS_PER_STATEMENT): T[][] {
  return Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );
}

/** Runs a query for any number of keys. */
export async function selectEach<K, R>(keys: Iterable<K>, select: (some: K[]) => Promise<R[]>): Promise<R[]> {
  const found: R[][] = [];
  for (const some of chunks([...new Set(keys)])) found.push(await select(some));
  return found.flat();
}

export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): Promise<void> {
  for (const some of chunks(rows)) {
    await db
      .insertInto(table)
      .values(some as InsertObject<Tables, T>[])
      .execute();
  }
}

/** Inserts new rows, and sets the named columns of rows whose id is already there. */
export async function upsertRows<T extends 'items' | 'locations' | 'tasks' | 'taskContents' | 'lines'>(
  db: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
  columns: readonly (keyof Tables[T] & string)[],
): Promise<void> {
  const changes = Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
  for (const some of chunks(rows)) {
    await db
      .insertInto(table)
      .values(some as InsertObject<Tables, T>[])
      .onConflict((conflict) => conflict.column('id').doUpdateSet(changes as never))
      .execute();
  }
}

export function groupBy<T>(rows: readonly T[], keyOf: (row: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}

export function byId<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
