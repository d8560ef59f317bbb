import type { Database, Statement } from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase, type SqliteStatement } from 'kysely';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { findSqliteText } from './sqlite-search';
import type { Tables } from './tables';

const MAX_CACHED_SQL = 300_000;

/** The driver takes twice as long to give a row as an object than as a list, so the objects are made here. */
function withQuickRows(statement: Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  function toRow(values: unknown): object {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

/** Kysely prepares each statement anew, which costs more than running most of them. */
function withStatementCache(database: Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  let cachedLength = 0;
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      const cached = statements.get(text);
      if (cached) return cached;
      cachedLength += text.length;
      if (cachedLength > MAX_CACHED_SQL) {
        statements.clear();
        cachedLength = text.length;
      }
      const statement = withQuickRows(database.prepare(text));
      statements.set(text, statement);
      return statement;
    },
  };
}

export async function openSqlite(file: string): Promise<Engine> {
  const { default: Sqlite } = await import('better-sqlite3');
  const database = new Sqlite(file, { timeout: 10_000 });
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: withStatementCache(database) }) });
  try {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    // Otherwise each insert of many rows writes its undo log to a file, and each import forces a checkpoint.
    database.pragma('temp_store = MEMORY');
    database.pragma('wal_autocheckpoint = 10000');
    // Kysely runs SQLite's migrations outside a transaction, where a crash would leave half a schema.
    database.exec('begin immediate');
    await migrate(db, 'sqlite');
    database.exec('commit');
  } catch (error) {
    database.close();
    throw error;
  }
  return {
    db,
    findText: (query) => findSqliteText(db, query),
    // Unlike the page-by-page backup, this reads one snapshot and never restarts under writes.
    backup: async (target) => void database.prepare('vacuum into ?').run(target),
  };
}
