import { expect } from 'vitest';
import { sync } from '../../test/queue';
import { confirm, importTask, queuedConfirm } from '../../test/work';
import { test } from '../../test/workspace-test';

const count = (supervisor) =>
  importTask(supervisor, ...['A', 'B', 'C'].map((sku) => ({ type: 'count', sku, qty: '7351' })));

test('no answer tells an operator what a hidden count expects, or whether a line differs', async ({
  supervisor,
  operator,
}) => {
  const task = await count(supervisor);
  const path = `/tasks/${task.id}`;
  await supervisor.patch(path, { hidesExpected: true });
  expect((await operator.send('PATCH', path, { hidesExpected: false })).status).toBe(403);

  const [short, over, exact] = task.lines;
  const answers = [
    await operator.post(`${path}/claim`),
    await confirm(operator, short, { confirmedQty: 2, exceptionReason: 'damaged' }),
    await confirm(operator, short, { confirmedQty: 1 }),
    await sync(operator, queuedConfirm(over, { confirmedQty: 9_000 })),
  ];
  const paths = [path, '/tasks', '/task-list', '/search?q=SO-1001', `/items/${task.items[0].id}/tasks`];
  for (const read of paths) answers.push(await operator.get(read));
  for (const answer of answers) {
    expect(JSON.stringify(answer)).toContain(task.id);
    expect(JSON.stringify(answer)).not.toMatch(
      /"expectedQty":\d|"short"|"over"|damaged|"exceptionCount":[1-9]/,
    );
  }
  expect((await operator.get('/task-list?exceptions=true')).tasks).toEqual([]);

  await confirm(operator, exact);
  expect((await operator.patch(path, { status: 'completed' })).exceptionCount).toBe(0);
  expect(await supervisor.get(path)).toMatchObject({
    exceptionCount: 2,
    lines: [{ expectedQty: 7_351, status: 'short' }, { status: 'over' }, { status: 'done' }],
  });
});

test('a recount is a blind count of the lines that differ, made once', async ({
  server,
  supervisor,
  operator,
}) => {
  const task = await count(supervisor);
  const path = `/tasks/${task.id}`;
  await confirm(operator, task.lines[0]);
  await confirm(operator, task.lines[1], { confirmedQty: 31, exceptionReason: 'not found' });
  await confirm(operator, task.lines[2]);
  expect((await supervisor.send('POST', `${path}/recount`)).status).toBe(409);
  await operator.patch(path, { status: 'completed' });

  const outsider = await server.addMember('Supervisor');
  expect((await operator.send('POST', `${path}/recount`)).status).toBe(403);
  expect((await outsider.send('POST', `${path}/recount`)).status).toBe(404);
  const [recount, again] = await Promise.all([
    supervisor.post(`${path}/recount`),
    supervisor.post(`${path}/recount`),
  ]);
  expect(again).toEqual(recount);
  expect(recount).toMatchObject({ status: 'open', reference: task.reference, followsId: task.id });
  expect((await operator.get(`/tasks/${recount.id}`)).lines).toMatchObject([
    { sku: 'B', expectedQty: null, confirmedQty: 0, status: 'pending' },
  ]);
  expect((await operator.get(path)).lines[1].expectedQty).toBeNull();
  expect((await supervisor.get(`${path}/follow-ups`)).tasks).toMatchObject([{ id: recount.id }]);
  expect((await outsider.send('GET', `${path}/follow-ups`)).status).toBe(404);
});
