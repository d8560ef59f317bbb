import { CompiledQuery, type Insertable, type Updateable } from 'kysely';
import { isPostgres } from './engine';
import type { Db, Tables } from './tables';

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

type Row = Record<string, unknown>;

function listOf(columns: readonly string[], write: (name: string) => string = String): string {
  return columns.map((column) => write(`"${column}"`)).join(', ');
}

function jsonRows(table: string): string {
  return `json_populate_recordset(null::"${table}", $1) as given`;
}

/**
 * Building a statement with a parameter for each value costs more than running it. So SQLite, which is in
 * this process, runs one prepared statement for each row, and PostgreSQL is sent all rows as one JSON value.
 */
async function writeRows(
  trx: Db,
  statements: { sqlite: string; postgres: string },
  columns: readonly string[],
  rows: readonly Row[],
): Promise<void> {
  if (isPostgres(trx)) {
    await trx.executeQuery(CompiledQuery.raw(statements.postgres, [JSON.stringify(rows, [...columns])]));
    return;
  }
  const { query, queryId, sql } = CompiledQuery.raw(statements.sqlite);
  for (const row of rows) {
    await trx.executeQuery({ query, queryId, sql, parameters: columns.map((column) => row[column]) });
  }
}

async function insert(trx: Db, table: string, rows: readonly Row[], ending: string): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const start = `insert into "${table}" (${listOf(columns)})`;
  const sqlite = `${start} values (${listOf(columns, () => '?')}) ${ending}`;
  const postgres = `${start} select ${listOf(columns)} from ${jsonRows(table)} ${ending}`;
  await writeRows(trx, { sqlite, postgres }, columns, rows);
}

/** Every row must name the same columns. */
export function insertRows<T extends keyof Tables>(
  trx: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
): Promise<void> {
  return insert(trx, table, rows, '');
}

/** Inserts new rows, and sets the named columns of rows whose id is already there. */
export function upsertRows<T extends keyof Tables>(
  trx: Db,
  table: T,
  rows: readonly (Insertable<Tables[T]> & { id: string })[],
  columns: readonly (keyof Tables[T] & string)[],
): Promise<void> {
  const changes = listOf(columns, (name) => `${name} = excluded.${name}`);
  return insert(trx, table, rows, `on conflict (id) do update set ${changes}`);
}

/** Sets only the columns that differ, since SQLite rewrites every index on a column that an update names. */
export async function updateRows<T extends keyof Tables>(
  trx: Db,
  table: T,
  changes: readonly Record<'before' | 'after', Updateable<Tables[T]> & { id: string }>[],
): Promise<void> {
  const pairs: readonly Record<'before' | 'after', Row>[] = changes;
  const columns = Object.keys(pairs[0]?.after ?? {}).filter((column) =>
    pairs.some(({ before, after }) => before[column] !== after[column]),
  );
  if (columns.length === 0) return;
  const sqlite = `update "${table}" set ${listOf(columns, (name) => `${name} = ?`)} where id = ?`;
  const postgres = `update "${table}" set ${listOf(columns, (name) => `${name} = given.${name}`)}
    from ${jsonRows(table)} where "${table}".id = given.id`;
  const rows = pairs.map(({ after }) => after);
  await writeRows(trx, { sqlite, postgres }, [...columns, 'id'], rows);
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

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
