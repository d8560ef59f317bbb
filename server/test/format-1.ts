import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { sqliteFile } from '../src/database/open';
import { databaseForTest } from './processes';
import { createTestApp, PASSWORD } from './test-app';

/** The fixtures are what release 0.1.0 stored and answered. They never change: every release must pass on them. */
export const fixture = (name: string) =>
  readFileSync(new URL(`./fixtures/format-1/${name}`, import.meta.url), 'utf8');

/** A server on the stored format 1 database, to which some SQL was applied first. */
export async function openFormat1(addition = '') {
  const env = await databaseForTest();
  const rows = fixture('rows.sql') + addition;
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(fixture('postgres.sql') + rows).finally(() => client.end());
  } else {
    new Database(sqliteFile(env.DATA_DIR))
      .exec(`pragma synchronous = off; ${fixture('sqlite.sql')} ${rows}`)
      .close();
  }
  const server = await createTestApp({ env, checksAnswers: true });
  onTestFinished(server.close);
  const { token } = await server
    .client()
    .post('/auth/login', { email: 'supervisor@example.com', password: PASSWORD });
  return { server, supervisor: server.client(token) };
}
