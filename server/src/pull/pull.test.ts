import { expect } from 'vitest';
import { confirm, draft, importTask, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';

test('a cursor gives each change once, a page at a time', async ({ supervisor, operator }) => {
  const { taskIds } = await supervisor.post('/import', {
    rows: times(620, (n) => row({ reference: `SO-${n}` })),
  });
  const first = await supervisor.get('/tasks?since=');
  const second = await supervisor.get(`/tasks?since=${first.cursor}`);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.tasks, ...second.tasks].map(({ id }) => id)).toEqual(taskIds);
  expect(await supervisor.get(`/tasks?since=${second.cursor}`)).toMatchObject({
    tasks: [],
    cursor: second.cursor,
  });

  await confirm(operator, (await operator.get(`/tasks/${taskIds[7]}`)).lines[0]);
  expect((await supervisor.get(`/tasks?since=${second.cursor}`)).tasks).toMatchObject([
    { id: taskIds[7], finishedCount: 1 },
  ]);
});

test('a device that is far behind is sent no tasks', async ({ supervisor }) => {
  await supervisor.post('/import', { rows: times(5, (n) => row({ reference: `SO-${n}` })) });
  expect(await supervisor.get('/tasks?since=0&atMost=4')).toMatchObject({
    tasks: [],
    hasMore: true,
    cursor: '0',
  });
  expect(await supervisor.get('/tasks?since=0&atMost=5')).toMatchObject({
    tasks: { length: 5 },
    hasMore: false,
  });
});

test('a deleted draft is reported to supervisors, and a published one to operators', async ({
  supervisor,
  operator,
}) => {
  const dropped = await supervisor.post('/tasks', draft());
  const kept = await supervisor.post('/tasks', draft({ reference: 'DRAFT-2' }));
  const { cursor } = await operator.get('/tasks');
  await supervisor.delete(`/tasks/${dropped.id}`);
  await supervisor.patch(`/tasks/${kept.id}`, { status: 'open' });
  expect((await supervisor.get(`/tasks?since=${cursor}`)).deletedIds).toEqual([dropped.id]);
  expect(await operator.get(`/tasks?since=${cursor}`)).toMatchObject({
    tasks: [{ id: kept.id }],
    deletedIds: [],
  });
});

test('a cursor that the server never gave is refused', async ({ operator }) => {
  for (const path of [
    '/tasks?since=99',
    '/tasks?since=0.1.0123456789ab',
    '/tasks?seen=0,0.1.0123456789ab',
    '/tasks?since=2027-01-01',
    '/task-list?after=x',
    '/task-list?type=x',
  ]) {
    expect((await operator.send('GET', path)).status).toBe(422);
  }
});

test('a task on hold leaves an operator’s list, and comes back when it is released', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor);
  const setHold = (onHold) => supervisor.patch(`/tasks/${task.id}`, { onHold });
  const { cursor } = await operator.get('/tasks');

  await setHold(true);
  const held = await operator.get(`/tasks?since=${cursor}`);
  expect(held).toMatchObject({ tasks: [], deletedIds: [task.id] });
  expect(await supervisor.get(`/tasks?since=${cursor}`)).toMatchObject({
    tasks: [{ onHold: true }],
    deletedIds: [],
  });
  await setHold(false);
  expect((await operator.get(`/tasks?since=${held.cursor}`)).tasks).toMatchObject([{ id: task.id }]);
});

test('an operator is not told how many lines of a hidden count differ', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor, { type: 'count' });
  await supervisor.patch(`/tasks/${task.id}`, { hidesExpected: true });
  await confirm(operator, task.lines[0], { confirmedQty: 1 });
  expect((await supervisor.get('/tasks')).tasks).toMatchObject([{ exceptionCount: 1 }]);
  expect((await operator.get('/tasks')).tasks).toMatchObject([{ exceptionCount: 0 }]);
});

test('the answer says when the catalogue changed', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor);
  const { cursor } = await operator.get('/tasks');
  await confirm(operator, task.lines[0]);
  expect((await operator.get(`/tasks?since=${cursor}`)).catalogueChanged).toBe(false);
  await supervisor.post('/items', { sku: 'NEW' });
  expect((await operator.get(`/tasks?since=${cursor}`)).catalogueChanged).toBe(true);
});

test('a workspace knows its removed members, and nobody else’s', async ({
  server,
  supervisor,
  operator,
  other,
}) => {
  const stranger = await server.addMember('Stranger');
  await supervisor.delete(`/team/${other.member.uid}`);
  const known = async (uid) => (await operator.get(`/known-member?uid=${uid}`)).known;
  expect(await Promise.all([other.member.uid, stranger.member.uid, 'erased'].map(known))).toEqual([
    true,
    false,
    false,
  ]);
});
