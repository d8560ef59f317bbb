import { expect, test } from 'vitest';
import { httpClient } from '../../test/client';
import { databaseForTest, serverForTest, signUp } from '../../test/processes';
import { importTask, queuedConfirm, row, times } from '../../test/work';

async function startTwo() {
  const env = await databaseForTest();
  const first = serverForTest(env);
  // On PostgreSQL, where several servers are usual, they also race to migrate the empty database.
  if (!env.DATABASE_URL) await first;
  const servers = await Promise.all([first, serverForTest(env)]);
  const supervisor = await signUp(servers[0].origin, 'Supervisor');
  const through = (n, { token } = supervisor) => httpClient(servers[n % 2].origin, token);
  return { servers, supervisor, through };
}

test('of 20 claims through two servers, one wins', async () => {
  const { servers, supervisor, through } = await startTwo();
  const { inviteCode } = await supervisor.get('/team');
  const operators = await Promise.all(
    times(20, (n) => signUp(servers[n % 2].origin, `Operator ${n}`, inviteCode)),
  );
  const { taskIds } = await supervisor.post('/import', {
    rows: times(5, (n) => row({ reference: `SO-${n}` })),
  });
  for (const id of taskIds) {
    const answers = await Promise.all(
      operators.map((one, n) => through(n, one).send('POST', `/tasks/${id}/claim`)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...times(19, () => 409)]);
  }
  await through(0).delete(`/team/${operators[1].member.uid}`);
  expect((await through(1, operators[1]).send('GET', '/me')).status).toBe(401);
});

test('an operation sent to both servers at once is applied once', async () => {
  const { supervisor, through } = await startTwo();
  const task = await importTask(supervisor, ...times(30, () => ({})));
  for (const line of task.lines) {
    const batch = { operations: [queuedConfirm(line)] };
    const answers = await Promise.all(times(4, (n) => through(n).post('/sync', batch)));
    expect(answers.map(({ results }) => results[0].refusal)).toEqual([null, null, null, null]);
  }
  expect(await supervisor.get(`/tasks/${task.id}`)).toMatchObject({
    finishedCount: 30,
    revision: task.revision + 30,
  });
});

test('a cursor misses no change while both servers write', async () => {
  const { supervisor, through } = await startTwo();
  const { taskIds } = await supervisor.post('/import', {
    rows: times(300, (n) => row({ reference: `SO-${n}` })),
  });
  let { cursor } = await supervisor.get('/tasks');

  // Each task changes just once, so a missed change is never covered by a later one.
  const waiting = [...taskIds];
  const writers = times(10, async (n) => {
    while (waiting.length > 0) await through(n).post(`/tasks/${waiting.pop()}/claim`);
  });
  const seen = [];
  async function follow(n) {
    const changes = await through(n).get(`/tasks?since=${cursor}`);
    seen.push(...changes.tasks.map(({ id }) => id));
    cursor = changes.cursor;
  }
  for (let n = 0; waiting.length > 0; n++) await follow(n);
  await Promise.all(writers);
  await follow(0);
  expect(seen.sort()).toEqual(taskIds.sort());
});
