import { CompiledQuery, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isPostgres } from './engine';
import type { Db, Tables } from './tables';

// A workspace's writes take turns, so every round trip to PostgreSQL inside one holds up the rest. There, several
// reads or writes go as one statement. SQLite is in this process, and runs them one by one.

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a query on any tables will do
type Select<Row> = SelectQueryBuilder<any, any, Row>;

/** The rows of each query, under its name. */
export async function selectTogether<Rows extends Record<string, unknown>>(
  db: Db,
  queries: { [Name in keyof Rows]: Select<Rows[Name]> },
): Promise<{ [Name in keyof Rows]: Rows[Name][] }> {
  const named = Object.entries<Select<unknown>>(queries);
  let found: Record<string, unknown> = {};
  if (isPostgres(db)) {
    found = await db
      .selectNoFrom(named.map(([name, query]) => jsonArrayFrom(query).as(name)))
      .executeTakeFirstOrThrow();
  } else {
    for (const [name, query] of named) found[name] = await query.execute();
  }
  return found as { [Name in keyof Rows]: Rows[Name][] };
}

type Row = Record<string, unknown>;

/**
 * A statement for many rows. Building one with a parameter for each value would cost more than running it, so
 * SQLite runs one prepared statement for each row, and PostgreSQL reads all rows from one JSON value.
 */
export interface Write {
  table: string;
  columns: string[];
  rows: readonly Row[];
  sqlite: string;
  postgres(given: string): string;
}

function listOf(columns: readonly string[], write: (name: string) => string = String): string {
  return columns.map((column) => write(`"${column}"`)).join(', ');
}

/** Every row must name the same columns. Where a row's id is already there, it only sets those in `orSet`. */
export function insertion<T extends keyof Tables>(
  table: T,
  rows: readonly Insertable<Tables[T]>[],
  orSet?: readonly string[],
): Write {
  const columns = Object.keys(rows[0] ?? {});
  const start = `insert into "${table}" (${listOf(columns)})`;
  const ending = orSet
    ? `on conflict (id) do update set ${listOf(orSet, (name) => `${name} = excluded.${name}`)}`
    : '';
  return {
    table,
    columns,
    rows,
    sqlite: `${start} values (${listOf(columns, () => '?')}) ${ending}`,
    postgres: (given) => `${start} select ${listOf(columns)} from ${given} ${ending}`,
  };
}

export type RowChange<T extends keyof Tables> = Record<
  'before' | 'after',
  Updateable<Tables[T]> & { id: string }
>;

/** Sets only the columns that differ, since SQLite rewrites every index on a column that an update names. */
export function update<T extends keyof Tables>(table: T, changes: readonly RowChange<T>[]): Write {
  const pairs: readonly Record<'before' | 'after', Row>[] = changes;
  const columns = Object.keys(pairs[0]?.after ?? {}).filter((column) =>
    pairs.some(({ before, after }) => before[column] !== after[column]),
  );
  return {
    table,
    columns: [...columns, 'id'],
    rows: columns.length > 0 ? pairs.map(({ after }) => after) : [],
    sqlite: `update "${table}" set ${listOf(columns, (name) => `${name} = ?`)} where id = ?`,
    postgres: (given) => `update "${table}" set ${listOf(columns, (name) => `${name} = given.${name}`)}
      from ${given} where "${table}".id = given.id`,
  };
}

/** No write may depend on another, or touch the same row. */
export async function writeTogether(trx: Db, ...all: Write[]): Promise<void> {
  const writes = all.filter(({ rows }) => rows.length > 0);
  if (writes.length === 0) return;
  if (isPostgres(trx)) {
    // The limit tells the planner how few rows there are, so that it does not scan a table for them.
    const statements = writes.map(({ table, rows, postgres }, index) => {
      const given = `select * from json_populate_recordset(null::"${table}", $${index + 1}) limit ${rows.length}`;
      return `write${index} as (${postgres(`(${given}) as given`)})`;
    });
    const values = writes.map(({ rows, columns }) => JSON.stringify(rows, columns));
    await trx.executeQuery(CompiledQuery.raw(`with ${statements.join(', ')} select`, values));
    return;
  }
  for (const { sqlite, columns, rows } of writes) {
    const { query, queryId, sql } = CompiledQuery.raw(sqlite);
    for (const row of rows) {
      await trx.executeQuery({ query, queryId, sql, parameters: columns.map((column) => row[column]) });
    }
  }
}
