import { sql, type SqlBool } from 'kysely';
import { allOf, findNewest, hasTrigram, holdsText, type FoundText, type TextQuery } from './engine';
import type { Db } from './tables';

/** A term that occurs this often fills a page of results after a short scan. */
const COMMON = 1_000;

/** A term under three characters is no trigram, but it starts one wherever it occurs. */
async function findShort(db: Db, query: TextQuery): Promise<FoundText[]> {
  const { table, terms } = query;
  const places = sql`
    select doc from ${sql.table(`${table}Trigrams`)}
    where term >= ${terms[0]} and term <= ${`${terms[0]}\u{10ffff}`} limit ${COMMON}`;
  const { rows } = await sql<{ count: number }>`select count(*) as count from (${places})`.execute(db);
  const among = rows[0]?.count === COMMON ? [] : [sql<SqlBool>`seq in (${places})`];
  // Left to itself, SQLite may read the whole table by an index, and sort afterwards.
  return findNewest(db, query, [...among, ...terms.map(holdsText)], sql`not indexed`);
}

export async function findSqliteText(db: Db, query: TextQuery): Promise<FoundText[]> {
  const { table, terms, limit } = query;
  const phrases = terms.filter(hasTrigram).map((term) => `"${term.replaceAll('"', '""')}"`);
  if (phrases.length === 0) return findShort(db, query);
  const { rows } = await sql<FoundText>`
    select found."taskId", found."searchText" from ${sql.table(`${table}Index`)}(${phrases.join(' ')}) as hit
    cross join ${sql.table(table)} as found on found.seq = hit.rowid
    where ${allOf(query, terms.map(holdsText))} order by hit.rowid desc limit ${limit}`.execute(db);
  return rows;
}
