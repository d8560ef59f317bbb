import { PostgresIntrospector, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './tables';

export type EngineName = 'sqlite' | 'postgres';

export interface TextQuery {
  table: 'taskTexts' | 'lineTexts';
  workspaceId: string;
  /** Text that the row's `searchText` must all hold, the longest first. */
  terms: string[];
  /** What else must be true of the row, which goes by the name `found`. */
  where: Expression<SqlBool>;
  limit: number;
}

export interface FoundText {
  taskId: string;
  searchText: string;
}

/** An open database, with what SQLite and PostgreSQL do differently. */
export interface Engine {
  db: Db;
  /** The matching rows, newest first. */
  findText(query: TextQuery): Promise<FoundText[]>;
  /** Writes a consistent copy to a file, while others go on writing. */
  backup(file: string): Promise<void>;
}

export function isPostgres(db: Db): boolean {
  return db.introspection instanceof PostgresIntrospector;
}

/** `column in (…)` with one parameter for the whole list, which is quicker to build and to prepare. */
export function isAmong(db: Db, column: string, values: string[]): RawBuilder<SqlBool> {
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}

export function holdsText(term: string): RawBuilder<SqlBool> {
  return sql`found."searchText" like ${`%${term.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** Both databases index runs of three characters. */
export function hasTrigram(term: string): boolean {
  return [...term].length >= 3;
}

export function allOf(query: TextQuery, tests: Expression<SqlBool>[]): RawBuilder<unknown> {
  return sql.join([...tests, sql`found."workspaceId" = ${query.workspaceId}`, query.where], sql` and `);
}

/** Answers a text query from the rows that pass some tests, in place of its terms. */
export async function findNewest(
  db: Db,
  query: TextQuery,
  tests: Expression<SqlBool>[],
  planHint: RawBuilder<unknown> = sql``,
): Promise<FoundText[]> {
  const { rows } = await sql<FoundText>`
    select "taskId", "searchText" from ${sql.table(query.table)} as found ${planHint}
    where ${allOf(query, tests)} order by seq desc limit ${query.limit}`.execute(db);
  return rows;
}
