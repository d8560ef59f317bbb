import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { draft, importTask, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';
import { startWalk } from './start-walk';

const walk = async (member, fields = {}) =>
  (await member.post('/walks', { operationId: randomUUID(), size: 3, ...fields })).taskIds;
const importOrders = async (supervisor, count) => {
  const rows = times(count, (n) => row({ reference: `SO-${n}`, location: n % 2 ? 'A9-B20' : 'A1-B20' }));
  return (await supervisor.post('/import', { rows })).taskIds;
};

test('a walk has the oldest order and its neighbours, is claimed, and is given once', async ({
  supervisor,
  operator,
}) => {
  const ids = await importOrders(supervisor, 6);
  const first = await walk(operator, { operationId: 'first' });
  expect(first).toEqual([ids[0], ids[2], ids[4]]);
  expect((await supervisor.get(`/tasks/${ids[4]}`)).assigneeUid).toBe(operator.member.uid);
  expect(await walk(operator, { operationId: 'first' })).toEqual(first);
  expect(await walk(operator, { leftovers: true })).toEqual(first);
  expect(await walk(operator)).toEqual([ids[1], ids[3], ids[5]]);
  expect(await walk(operator)).toEqual([]);
});

test('the earliest due time comes first', async ({ supervisor, operator }) => {
  const ids = await importOrders(supervisor, 6);
  await supervisor.patch(`/tasks/${ids[2]}`, { dueAt: '2030-01-01T11:00:00Z' });
  await supervisor.patch(`/tasks/${ids[5]}`, { dueAt: '2030-01-01T12:00:00+02:00' });
  expect(await walk(operator)).toEqual([ids[5], ids[1], ids[3]]);
});

test("only published picks that are free or the picker's own are taken", async ({
  server,
  supervisor,
  operator,
  other,
}) => {
  const [theirs, held, cancelled, own, free] = await importOrders(supervisor, 5);
  await supervisor.patch(`/tasks/${theirs}`, { assigneeUid: other.member.uid });
  await supervisor.patch(`/tasks/${held}`, { onHold: true });
  await supervisor.patch(`/tasks/${cancelled}`, { status: 'cancelled' });
  await supervisor.patch(`/tasks/${own}`, { assigneeUid: operator.member.uid });
  await supervisor.post('/tasks', draft());
  await importTask(supervisor, { type: 'count' });
  expect(await walk(await server.addMember('Supervisor'))).toEqual([]);
  expect(await walk(operator, { size: 24 })).toEqual([own, free]);
});

test('pickers who plan at once, as on several servers, never share a task', async ({
  server,
  supervisor,
  operator,
  other,
}) => {
  const ids = await importOrders(supervisor, 12);
  const walks = await Promise.all(
    [operator, other, supervisor].map(({ member }) =>
      startWalk(server.db, member, { operationId: 'same', size: 4 }),
    ),
  );
  expect(walks.flat().sort()).toEqual(ids.sort());
});

test.for([0, 25, 1.5, '9'])('a size of %j is refused', async (size, { operator }) => {
  expect((await operator.send('POST', '/walks', { operationId: 'walk', size })).body.fields).toEqual({
    size: 'A cart takes 1 to 24 orders',
  });
});
