import { sql, type SqlBool } from 'kysely';
import { findNewest, hasTrigram, holdsText, inScope, type TextQuery } from './engine';
import type { Db } from './tables';

/** A term that occurs this often fills a page of results after a short scan. */
const COMMON = 1_000;
/** A product number, in digits or in the capitals that stand for them. */
const LONG_NUMBER = /^\n?[\dA-J]{10,}\n?$/;

/** A term under three characters is no trigram, but it starts one wherever it occurs. */
async function findShort(db: Db, query: TextQuery): Promise<string[]> {
  const { table, term } = query;
  const places = sql`
    select doc from ${sql.table(`${table}Trigrams`)}
    where term >= ${term} and term <= ${`${term}\u{10ffff}`} limit ${COMMON}`;
  const { rows } = await sql<{ count: number }>`select count(*) as count from (${places})`.execute(db);
  const test = rows[0]?.count === COMMON ? holdsText(term) : sql<SqlBool>`seq in (${places})`;
  // Left to itself, SQLite reads the whole workspace by its index, and sorts afterwards.
  return findNewest(db, query, test, sql`not indexed`);
}

export async function findSqliteText(db: Db, query: TextQuery): Promise<string[]> {
  const { table, term, limit } = query;
  if (!hasTrigram(term)) return findShort(db, query);
  // A supplier's numbers all start alike, so the index is asked for the end alone.
  const phrase = LONG_NUMBER.test(term) ? term.slice(-7) : term;
  const { rows } = await sql<{ id: string }>`
    select found.id from ${sql.table(`${table}Index`)}(${`"${phrase.replaceAll('"', '""')}"`}) as hit
    cross join ${sql.table(table)} as found on found.seq = hit.rowid
    where ${holdsText(term, 'found.searchText')} and ${inScope(query)} order by hit.rowid desc limit ${limit}`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}
