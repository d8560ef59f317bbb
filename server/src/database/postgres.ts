import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Kysely, PostgresDialect, sql, type Expression, type SqlBool } from 'kysely';
import { findNewest, hasTrigram, holdsText, type Engine } from './engine';
import { migrate } from './migrate';
import { keepStatisticsFresh } from './postgres-statistics';
import type { Tables } from './tables';

async function dump(connectionString: string, file: string): Promise<void> {
  // Other users of the machine can read a command line, so the password goes by the environment.
  const url = new URL(connectionString);
  const password = decodeURIComponent(url.password) || url.searchParams.get('password');
  url.password = '';
  url.searchParams.delete('password');
  const env = password ? { ...process.env, PGPASSWORD: password } : process.env;
  try {
    await promisify(execFile)('pg_dump', ['--format=custom', `--file=${file}`, `--dbname=${url}`], { env });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error("A backup of PostgreSQL needs pg_dump. Install PostgreSQL's client programs", {
      cause: error,
    });
  }
}

/** For a short term, `like` would read the whole index, which is slower than reading the table. */
function matches(term: string): Expression<SqlBool> {
  return hasTrigram(term) ? holdsText(term) : sql`strpos("searchText", ${term}) > 0`;
}

export async function openPostgres(connectionString: string): Promise<Engine> {
  const { default: pg } = await import('pg');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // PostgreSQL compiles a query whose cost it guesses to be high, which takes longer than any of ours runs.
    onConnect: (client) => client.query('set jit = off'),
  });
  // A lost connection fails its query and is replaced. With no listener it would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db, 'postgres');
  } catch (error) {
    await db.destroy();
    throw error;
  }
  keepStatisticsFresh(pool);
  return {
    db,
    findText: (query) => findNewest(db, query, query.terms.map(matches)),
    backup: (file) => dump(connectionString, file),
  };
}
