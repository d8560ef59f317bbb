import { setTimeout } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { httpClient } from '../../test/client';
import { databaseForTest, serverForTest, signUp } from '../../test/processes';
import { administer, POSTGRES_URL } from '../../test/test-database';
import { entry, row, times } from '../../test/work';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `no acknowledged confirmation is lost or doubled in ${KILLS} kills`,
  { timeout: KILLS * 30_000 },
  async () => {
    const env = await databaseForTest();
    let server = await serverForTest(env);
    const { token } = await signUp(server.origin, 'Supervisor');
    const client = () => httpClient(server.origin, token);
    const rows = times(20, (n) => row({ type: 'count', reference: `CC-${n}`, qty: '' }));
    const { taskIds } = await client().post('/import', { rows });
    // Each device counts its own line up by one, so the quantity says how many confirmations were applied.
    const devices = await Promise.all(
      taskIds.map(async (id) => ({ line: (await client().get(`/tasks/${id}`)).lines[0] })),
    );

    async function countUntilKilled(device, onAnswer) {
      for (;;) {
        device.unanswered ??= entry(device.line, { confirmedQty: device.line.confirmedQty + 1 });
        const answer = await client()
          .send('POST', `/lines/${device.line.id}/confirm`, device.unanswered)
          .catch(() => null);
        if (!answer) return;
        expect(answer).toMatchObject({ status: 200, body: { conflict: null } });
        Object.assign(device, { line: answer.body.line, unanswered: undefined });
        onAnswer();
      }
    }

    for (let kill = 0; kill < KILLS; kill++) {
      let load;
      await new Promise((underWay, fail) => {
        load = Promise.all(devices.map((device) => countUntilKilled(device, underWay)));
        load.catch(fail);
      });
      await setTimeout(100 + ((kill * 37) % 200));
      await server.stop('SIGKILL');
      await load;

      server = await serverForTest(env);
      for (const { line } of devices) {
        const {
          revision,
          lines: [stored],
        } = await client().get(`/tasks/${line.taskId}`);
        expect(stored.confirmedQty - line.confirmedQty).toBeOneOf([0, 1]);
        expect(revision).toBe(1 + stored.confirmedQty);
      }
    }
  },
);

test.runIf(POSTGRES_URL)('the server outlives the loss of its PostgreSQL connections', async () => {
  const env = await databaseForTest();
  const supervisor = await signUp((await serverForTest(env)).origin, 'Supervisor');
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  const load = Promise.all(times(100, () => supervisor.send('POST', '/team/invite-code')));
  await administer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
  await load;
  await vi.waitFor(
    async () => expect((await supervisor.send('POST', '/team/invite-code')).status).toBe(200),
    10_000,
  );
});
