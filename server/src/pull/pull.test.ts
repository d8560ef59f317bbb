import { expect } from 'vitest';
import { confirm, draft, row, times } from '../../test/work';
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
    '/tasks?since=2027-01-01',
    '/task-list?after=x',
    '/task-list?type=x',
  ]) {
    expect((await operator.send('GET', path)).status).toBe(422);
  }
});
