import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestApp } from '../../test/test-app';
import { row, times } from '../../test/work';
import { Importer } from './importer';

/** A server that cannot store a line until it is mended. */
async function brokenServer() {
  const server = await createTestApp({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const supervisor = await server.addMember('Supervisor');
  await sql`alter table lines rename to "linesAway"`.execute(server.db);
  const mend = () => sql`alter table "linesAway" rename to lines`.execute(server.db);
  const taskCount = async () => (await server.db.selectFrom('tasks').select('id').execute()).length;
  return { server, supervisor, mend, taskCount };
}

test('a small import that fails at its last step leaves nothing behind', async () => {
  const { supervisor, mend, taskCount } = await brokenServer();
  expect((await supervisor.send('POST', '/import', { rows: [row()] })).status).toBe(500);
  await mend();
  expect((await supervisor.get('/items')).items).toEqual([]);
  await supervisor.post('/import', { rows: [row({ reference: 'SO-2' })] });
  expect(await taskCount()).toBe(1);
});

test('a large import that is cut short is finished at start-up, and its retry gives the whole result', async () => {
  const { server, supervisor, mend, taskCount } = await brokenServer();
  const request = {
    operationId: 'large',
    rows: times(1_200, (n) => row({ reference: `SO-${n}`, sku: `S${n}` })),
  };
  expect((await supervisor.send('POST', '/import', request)).status).toBe(500);
  expect((await supervisor.get('/imports/large')).stored).toBeLessThan(1);
  await mend();

  await Promise.all(times(2, () => new Importer(server.db, server.app.log).finishInterrupted()));
  expect(await taskCount()).toBe(1_200);
  expect(await supervisor.post('/import', request)).toMatchObject({
    lineCount: 1_200,
    newItems: 1_200,
    existing: [],
  });
}, 30_000);
