import type { Insertable } from 'kysely';
import type { Db, Tables } from './tables';
import { insertion, update, writeTogether, type RowChange } from './together';

/** Keeps a statement well within both databases' limits on parameters. */
const KEYS_PER_STATEMENT = 250;

export function chunks<T>(list: readonly T[], size: number = KEYS_PER_STATEMENT): T[][] {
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

/** Every row must name the same columns. */
export function insertRows<T extends keyof Tables>(
  trx: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): Promise<void> {
  return writeTogether(trx, insertion(table, rows));
}

/** Inserts new rows, and sets the named columns of rows whose id is already there. */
export function upsertRows<T extends keyof Tables>(
  trx: Db,
  table: T,
  rows: readonly (Insertable<Tables[T]> & { id: string })[],
  columns: readonly (keyof Tables[T] & string)[],
): Promise<void> {
  return writeTogether(trx, insertion(table, rows, columns));
}

export function updateRows<T extends keyof Tables>(
  trx: Db,
  table: T,
  changes: readonly RowChange<T>[],
): Promise<void> {
  return writeTogether(trx, update(table, changes));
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

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
