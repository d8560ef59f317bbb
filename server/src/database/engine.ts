import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './tables';

export type EngineName = 'sqlite' | 'postgres';

export interface TextQuery {
  table: 'items' | 'locations' | 'tasks' | 'taskContents';
  workspaceId: string;
  /** Text that the row's `searchText` must hold. */
  term: string;
  /** What else must be true of the row, which goes by the name `found`. */
  where?: Expression<SqlBool>;
  limit: number;
}

/** An open database, with the two jobs that SQLite and PostgreSQL do differently. */
export interface Engine {
  db: Db;
  /** The ids of the matching rows, newest first. */
  findText(query: TextQuery): Promise<string[]>;
  /** Writes a consistent copy to a file, while others go on writing. */
  backup(file: string): Promise<void>;
}

export function holdsText(term: string, column: string = 'searchText'): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${term.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** Both databases index runs of three characters. */
export function hasTrigram(term: string): boolean {
  return [...term].length >= 3;
}

export function inScope({ workspaceId, where = sql`true` }: TextQuery): RawBuilder<SqlBool> {
  return sql`found."workspaceId" = ${workspaceId} and ${where}`;
}

/** Answers a text query from the rows that pass a test, in place of its term. */
export async function findNewest(
  db: Db,
  query: TextQuery,
  test: Expression<SqlBool>,
  planHint: RawBuilder<unknown> = sql``,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(query.table)} as found ${planHint}
    where ${test} and ${inScope(query)} order by seq desc limit ${query.limit}`.execute(db);
  return rows.map(({ id }) => id);
}
