import { compareListed } from '@warehouse/core/task/listing';
import { expect } from 'vitest';
import { confirm, draft, finish, importTask, references, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';

const importMany = (supervisor, count) =>
  supervisor.post('/import', { rows: times(count, (n) => row({ reference: `SO-${n}` })) });

test('the list pages through every task in the order that devices use', async ({ supervisor, operator }) => {
  const { taskIds } = await importMany(supervisor, 120);
  await confirm(operator, (await operator.get(`/tasks/${taskIds[3]}`)).lines[0]);
  await finish(operator, await operator.get(`/tasks/${taskIds[119]}`));

  for (const [n, id] of taskIds.slice(10, 80).entries()) {
    await supervisor.patch(`/tasks/${id}`, { dueAt: `2030-01-0${1 + (n % 3)}T12:00:00Z` });
  }

  const listed = [];
  for (let after = ''; after !== null;) {
    const page = await operator.get(`/task-list?after=${after}`);
    listed.push(...page.tasks);
    after = page.next;
  }
  expect(listed).toEqual((await operator.get('/tasks')).tasks.sort(compareListed));
  expect(listed).toHaveLength(120);
});

test('the list filters by type, status and assignee', async ({ supervisor, operator }) => {
  await importTask(supervisor, { type: 'count', reference: 'CC-1' });
  await operator.post(`/tasks/${(await importTask(supervisor)).id}/claim`);
  await supervisor.post('/tasks', draft());
  expect(references(await operator.get('/task-list?type=count&status=&mine=false'))).toEqual(['CC-1']);
  expect(references(await operator.get('/task-list?mine=true'))).toEqual(['SO-1001']);
  expect(references(await supervisor.get('/task-list?status=draft'))).toEqual(['DRAFT-1']);
  expect(references(await operator.get('/task-list?status=draft'))).toEqual([]);
});

test("an item's tasks are the newest 50 that use it", async ({ supervisor }) => {
  await importMany(supervisor, 55);
  await importTask(supervisor, { sku: 'NUT' });
  const [bolt] = (await supervisor.get('/items?q=bolt')).items;
  expect(references(await supervisor.get(`/items/${bolt.id}/tasks`))).toEqual(
    times(50, (n) => `SO-${54 - n}`),
  );
});

test('the list filters by any assignee, by client and by exceptions', async ({ supervisor, operator }) => {
  await importTask(supervisor, { reference: 'SO-1', client: 'Acme' });
  await finish(operator, await importTask(supervisor, { reference: 'SO-2' }));
  await finish(operator, await importTask(supervisor, { reference: 'SO-3' }), {
    confirmedQty: 0,
    exceptionReason: 'damaged',
  });
  const listed = async (query) => references(await supervisor.get(`/task-list?${query}`));
  expect(await listed(`assignee=${operator.member.uid}`)).toEqual(['SO-3', 'SO-2']);
  expect(await listed('assignee=nobody')).toEqual(['SO-1']);
  expect(await listed('client=Acme')).toEqual(['SO-1']);
  expect(await listed('exceptions=true')).toEqual(['SO-3']);
});

test('all that match are assigned or cancelled at once, apart from those that refuse', async ({
  server,
  supervisor,
  operator,
  other,
}) => {
  const [done, begun] = (await importMany(supervisor, 450)).taskIds;
  await finish(operator, await operator.get(`/tasks/${done}`));
  await confirm(operator, (await operator.get(`/tasks/${begun}`)).lines[0]);
  const { taskIds } = await supervisor.get('/task-list/ids?type=picking');
  const stranger = await server.addMember('Supervisor');
  expect(await stranger.post('/tasks/moved', { taskIds })).toEqual({ heldCount: 0, lineCount: 0, units: 0 });
  expect(await stranger.patch('/tasks', { taskIds, status: 'cancelled' })).toEqual({
    changed: 0,
    refused: [],
  });

  expect(await supervisor.post('/tasks/moved', { taskIds })).toEqual({
    heldCount: 1,
    lineCount: 1,
    units: 5,
  });
  expect(await supervisor.patch('/tasks', { taskIds, assigneeUid: other.member.uid })).toEqual({
    changed: 449,
    refused: [{ id: done, reference: 'SO-0', message: 'This task is completed' }],
  });
  expect((await supervisor.get(`/task-list/ids?assignee=${other.member.uid}`)).taskIds).toHaveLength(449);
  await supervisor.patch('/tasks', { taskIds, status: 'cancelled' });
  expect((await supervisor.get('/task-list/ids?status=cancelled')).taskIds).toHaveLength(449);
});
