import { expect } from 'vitest';
import { queuedOperation, refusals, sync } from '../../test/queue';
import { importTask, queued, queuedConfirm, times } from '../../test/work';
import { test } from '../../test/workspace-test';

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

test('a batch too large for one transaction is applied in order, and answered as one', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, ...times(6, () => ({ qty: '1500', serialTracked: 'yes' })));
  const serialsOf = (index) => times(1_500, (n) => `S${index}-${n}`);
  const operations = task.lines.map((line, index) => queuedConfirm(line, { serials: serialsOf(index % 5) }));
  const answer = await sync(operator, ...operations);
  expect(refusals(answer)).toEqual([...times(5, () => null), 'Serial S0-0 is already in this task']);
  expect(answer.updates).toMatchObject([{ task: { finishedCount: 5 }, baseRevision: task.revision }]);
  expect(answer.updates[0].lines).toEqual((await operator.get(`/tasks/${task.id}`)).lines);

  const { lines } = answer.updates[0];
  const emptied = lines
    .slice(0, 5)
    .map((line) => queuedConfirm(line, { confirmedQty: 0, exceptionReason: 'not found' }));
  const again = await sync(operator, ...emptied, queuedConfirm(lines[5], { serials: serialsOf(4) }));
  expect(refusals(again)).toEqual(times(6, () => null));
});

test('a task is started and completed at the time of the tap, but not in the future', async ({
  supervisor,
  operator,
}) => {
  const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
  async function work(reference, updatedAt, completedAt) {
    const task = await importTask(supervisor, { reference });
    const complete = queuedOperation('complete', task, { completedAt });
    return (await sync(operator, queuedConfirm(task.lines[0], { updatedAt }), complete)).updates[0].task;
  }
  const [startedAt, completedAt] = [hoursAgo(16), hoursAgo(15)];
  expect(await work('SO-1', startedAt, completedAt)).toMatchObject({ startedAt, completedAt });
  expect(Date.parse((await work('SO-2', startedAt, hoursAgo(-5))).completedAt)).toBeLessThanOrEqual(
    Date.now(),
  );
});

test("a supervisor's release holds until the operator takes the task again", async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, {}, { sku: 'NUT' });
  await sync(operator, queuedConfirm(task.lines[0]));
  await supervisor.patch(`/tasks/${task.id}`, { assigneeUid: null });
  const late = await sync(operator, queuedConfirm(task.lines[1]));
  expect(refusals(late)).toEqual(['A supervisor released this task']);
  expect(late.updates[0].task.assigneeUid).toBeNull();
  expect(refusals(await sync(operator, queued('claim', task), queuedConfirm(task.lines[1])))).toEqual([
    null,
    null,
  ]);
});

test('a half count goes to the next holder', async ({ supervisor, operator, other }) => {
  const task = await importTask(supervisor, { qty: '10', serialTracked: 'yes' });
  const serials = times(6, (n) => `S${n}`);
  await sync(
    operator,
    queuedConfirm(task.lines[0], { confirmedQty: 6, serials, skipped: true }),
    queued('release', task),
  );
  expect((await other.post(`/tasks/${task.id}/claim`)).lines).toMatchObject([{ status: 'skipped', serials }]);
});

test('the API document describes each kind of operation, with its limits', async ({ server }) => {
  const { paths } = await server.client().get('/openapi.json');
  const { operations } = paths['/sync'].post.requestBody.content['application/json'].schema.properties;
  expect(operations.maxItems).toBe(200);
  expect(JSON.stringify(operations.items)).toMatch(
    /"serials".*"maxItems":5000.*"confirm".*"addLine".*"link".*"tote"/,
  );
});

test('an answer that would hold over 100,000 serials has the task fetched again', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, ...times(21, () => ({ qty: '5000' })));
  const operations = task.lines.map((line, index) =>
    queuedConfirm(line, { serials: times(5_000, (n) => `${index}-${n}`) }),
  );
  const { updates } = await sync(operator, ...operations);
  expect([updates[0].task.finishedCount, updates[0].lines.length, updates[0].baseRevision]).toEqual([
    21, 20, 0,
  ]);
  expect((await operator.get(`/tasks/${task.id}`)).lines[20].serials).toEqual(operations[20].serials);
});
