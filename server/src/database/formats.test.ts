import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { databaseForTest } from '../../test/processes';
import { createTestApp, PASSWORD } from '../../test/test-app';
import { confirm, importTask, references } from '../../test/work';
import { sqliteFile } from './open';

// The fixtures are what release 0.1.0 stored and answered. They never change: every release must pass on them.
const fixture = (name) =>
  readFileSync(new URL(`../../test/fixtures/format-1/${name}`, import.meta.url), 'utf8');

async function openStored(addition = '') {
  const env = await databaseForTest();
  if (env.DATABASE_URL) {
    const client = new pg.Client(env.DATABASE_URL);
    await client.connect();
    await client.query(fixture('postgres.sql') + addition).finally(() => client.end());
  } else {
    new Database(sqliteFile(env.DATA_DIR)).exec(fixture('sqlite.sql') + addition).close();
  }
  const server = await createTestApp({ env, checksAnswers: true });
  onTestFinished(server.close);
  return server;
}

test('a format 1 database opens whole, and work goes on in it', async () => {
  const server = await openStored(fixture('rows.sql'));
  const { operatorToken, batch, results, answers } = JSON.parse(fixture('answers.json'));
  const { token } = await server
    .client()
    .post('/auth/login', { email: 'supervisor@example.com', password: PASSWORD });
  const supervisor = server.client(token);
  const operator = server.client(operatorToken);

  expect((await operator.post('/sync', batch)).results).toMatchObject(results);
  for (const [path, answer] of Object.entries(answers)) {
    expect({ answer: await supervisor.get(path) }, path).toMatchObject({ answer });
  }
  const task = await importTask(supervisor, { reference: 'SO-NEW' });
  expect((await confirm(operator, task.lines[0])).status).toBe(200);
  expect(references(await supervisor.get(`/tasks?since=${answers['/tasks'].cursor}`))).toContain('SO-NEW');
});

test("a later release's database is refused with the reason", async () => {
  const later = "insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z');";
  await expect(openStored(fixture('rows.sql') + later)).rejects.toThrow('written by a newer release');
});
