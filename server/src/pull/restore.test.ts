import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpClient } from '@/services/api/http-client';
import { createMemoryStore } from '@/services/storage/test/memory-store';
import { openWork } from '@/services/work/open-work';
import { databaseForTest } from '../../test/processes';
import { createTestApp } from '../../test/test-app';
import { POSTGRES_URL } from '../../test/test-database';
import { importTask, row, times } from '../../test/work';
import { backup } from '../commands/backup';
import { sqliteFile } from '../database/open';
import { readSettings } from '../settings';

const SERVER_URL = 'https://warehouse.example.com';

const copyBack = ({ env, file, whileStopped }) =>
  whileStopped(() => copyFile(file, sqliteFile(env.DATA_DIR)));
const ON_SQLITE = [
  ['the backup command’s file', ({ env, file }) => backup(readSettings(env), file), copyBack],
  [
    'a copied file',
    ({ env, file, whileStopped }) => whileStopped(() => copyFile(sqliteFile(env.DATA_DIR), file)),
    copyBack,
  ],
];
const ON_POSTGRES = [
  [
    'pg_restore under the running server',
    ({ env, file }) => execFileSync('pg_dump', ['--format=custom', '--file', file, env.DATABASE_URL]),
    ({ env, file }) =>
      execFileSync('pg_restore', ['--clean', '--single-transaction', '--dbname', env.DATABASE_URL, file]),
  ],
];

test.each(POSTGRES_URL ? ON_POSTGRES : ON_SQLITE)(
  'after a restore from %s, a device sends its work again, though the server has passed its cursor',
  async (_, backUp, restore) => {
    const env = await databaseForTest();
    let server = await createTestApp({ env });
    onTestFinished(() => server.close());
    async function whileStopped(job) {
      await server.close();
      await job();
      server = await createTestApp({ env });
    }
    const site = { env, file: join(env.DATA_DIR, 'backup'), whileStopped };
    const { supervisor, operator } = await server.addWorkspace();
    const desk = () => server.client(supervisor.token);

    const api = createHttpClient(
      { serverUrl: SERVER_URL, token: operator.token },
      async (url, { signal, ...init }) => {
        const { body, statusCode, headers } = await server.app.inject({ url, ...init });
        return new Response(body, { status: statusCode, headers });
      },
    );
    const store = createMemoryStore();
    const device = { store, bulkStore: store, now: Date.now, newId: randomUUID };
    const work = await openWork({ ...device, api, serverUrl: SERVER_URL, member: operator.member });
    onTestFinished(work.close);
    async function pick({ taskId, id }) {
      await work.retryTask(taskId);
      await work.record([{ kind: 'confirm', taskId, lineId: id, confirmedQty: 5 }]);
      await work.refresh();
    }

    const task = await importTask(desk(), { sku: 'BOLT' }, { sku: 'NUT' });
    await pick(task.lines[0]);
    await backUp(site);
    await pick(task.lines[1]);
    const later = await importTask(desk(), { reference: 'SO-LATER' });
    await pick(later.lines[0]);

    await restore(site);
    expect((await desk().get(`/tasks/${task.id}`)).finishedCount).toBe(1);
    await desk().post('/import', { rows: times(40, (n) => row({ reference: `NEW-${n}` })) });
    await work.refresh();

    const restored = await desk().get(`/tasks/${task.id}`);
    expect(restored.lines).toMatchObject(times(2, () => ({ confirmedQty: 5, conflicts: [] })));
    expect((await desk().get('/attention')).entries).toMatchObject([
      { task: { reference: 'SO-LATER' }, lines: [{ sku: 'BOLT', quantity: 5 }] },
    ]);
    expect([work.getTask(task.id), work.getTask(later.id)]).toEqual([restored, null]);
    expect(work.getList({}).tasks).toHaveLength(41);
  },
);
