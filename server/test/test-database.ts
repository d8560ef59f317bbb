import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** With TEST_DATABASE_URL the tests run on PostgreSQL. Its user must be allowed to create databases. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

interface TestDatabase {
  /** The settings that point a server at it. DATA_DIR is a temporary folder on PostgreSQL too. */
  env: { DATA_DIR: string; DATABASE_URL: string };
  remove(): Promise<void>;
}

export async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const folder = await mkdtemp(join(tmpdir(), 'warehouse-'));
  const name = `warehouse_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES_URL) await administer(`create database ${name}`);
  const url = POSTGRES_URL ? Object.assign(new URL(POSTGRES_URL), { pathname: `/${name}` }).href : '';
  return {
    env: { DATA_DIR: folder, DATABASE_URL: url },
    async remove() {
      if (POSTGRES_URL) await administer(`drop database ${name} with (force)`);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
