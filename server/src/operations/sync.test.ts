import { expect } from 'vitest';
import { importTask, queued, queuedConfirm, times } from '../../test/work';
import { test } from '../../test/workspace-test';

const sync = (member, ...operations) => member.post('/sync', { operations });
const refusals = ({ results }) => results.map(({ refusal }) => refusal);

test('a task worked offline arrives in one batch, and its repeat changes nothing', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, {}, { sku: 'NUT' });
  const operations = [
    queued('claim', task),
    ...task.lines.map((line) => queuedConfirm(line)),
    queued('complete', task),
  ];
  const first = await sync(operator, ...operations);
  const { lines, items: _items, locations: _locations, ...stored } = await operator.get(`/tasks/${task.id}`);
  expect(first.results).toEqual(operations.map(({ operationId }) => ({ operationId, refusal: null })));
  expect(first.updates).toEqual([
    { task: stored, lines, items: [], locations: [], baseRevision: task.revision },
  ]);
  expect(stored.status).toBe('completed');

  const again = await sync(operator, ...operations);
  expect(again.results).toEqual(first.results);
  expect(again.updates).toEqual([
    { task: stored, lines, items: [], locations: [], baseRevision: stored.revision },
  ]);
});

test("a cancelled task does not block another task's work", async ({ supervisor, operator }) => {
  const cancelled = await importTask(supervisor);
  const open = await importTask(supervisor, { reference: 'SO-2' });
  await supervisor.patch(`/tasks/${cancelled.id}`, { status: 'cancelled' });
  const answer = await sync(operator, queuedConfirm(cancelled.lines[0]), queuedConfirm(open.lines[0]));
  expect(refusals(answer)).toEqual(['This task was cancelled', null]);
  expect(answer.updates.map(({ task }) => task.status)).toEqual(['cancelled', 'in_progress']);
});

test('a refused operation stays refused when it arrives again', async ({ supervisor, operator, other }) => {
  const task = await importTask(supervisor);
  const operation = queuedConfirm(task.lines[0]);
  await sync(other, queued('claim', task));
  expect(refusals(await sync(operator, operation))).toEqual(['In progress by Operator 2']);
  await sync(other, queued('release', task));
  expect(refusals(await sync(operator, operation))).toEqual(['In progress by Operator 2']);
  expect(await operator.get(`/tasks/${task.id}`)).toMatchObject({ assigneeUid: null, finishedCount: 0 });
});

test('a malformed operation is refused alone', async ({ supervisor, operator }) => {
  const [line] = (await importTask(supervisor)).lines;
  const bad = queuedConfirm(line, { confirmedQty: -1 });
  const { results } = await sync(
    operator,
    bad,
    null,
    { kind: 'split', operationId: '' },
    queuedConfirm(line),
  );
  expect(results).toMatchObject([
    { operationId: bad.operationId, refusal: 'Quantity must be a whole number from 0 to 99,999' },
    { refusal: expect.any(String) },
    { refusal: expect.stringContaining('kind') },
    { refusal: null },
  ]);
});

test('serials are checked against the earlier operations of the same batch', async ({
  supervisor,
  operator,
}) => {
  const tracked = { qty: '1', serialTracked: 'yes' };
  const [first, second] = (await importTask(supervisor, tracked, tracked)).lines;
  const enter = (line, serial) => queuedConfirm(line, { serials: [serial] });
  const answer = await sync(
    operator,
    enter(first, 'S1'),
    enter(second, 'S1'),
    enter(first, 'S2'),
    enter(second, 'S1'),
  );
  expect(refusals(answer)).toEqual([null, 'Serial S1 is already in this task', null, null]);
});

test('a batch holds from none to 200 operations', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor);
  expect((await sync(operator)).results).toEqual([]);
  expect(
    await operator.send('POST', '/sync', { operations: times(201, () => queued('claim', task)) }),
  ).toMatchObject({
    status: 422,
    body: { message: 'A batch can have at most 200 operations' },
  });
});
