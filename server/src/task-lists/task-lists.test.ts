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
