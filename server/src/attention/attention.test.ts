import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { queuedExtra, queuedOperation, refusals, sync } from '../../test/queue';
import { confirm, finish, importTask, queued, queuedConfirm, times } from '../../test/work';
import { test } from '../../test/workspace-test';

const entriesOf = async (supervisor) => (await supervisor.get('/attention')).entries;
const read = (member, task) => member.get(`/tasks/${task.id}`);
async function settleAll(supervisor, action) {
  const ids = (await entriesOf(supervisor)).map(({ id }) => id);
  return supervisor.send('POST', '/attention/settle', { ids, action });
}

test("work from a lost lock is kept once, and applied in its member's name", async ({
  supervisor,
  operator,
  other,
}) => {
  const task = await importTask(supervisor, {}, { sku: 'NUT' });
  await supervisor.patch(`/tasks/${task.id}`, { assigneeUid: other.member.uid });
  const operations = [
    queuedConfirm(task.lines[0], { confirmedQty: 3, exceptionReason: 'damaged' }),
    queuedConfirm(task.lines[1], { confirmedQty: 0, skipped: true }),
  ];
  await confirm(other, task.lines[0]);
  await sync(operator, ...operations);
  await sync(operator, ...operations);
  const entries = await entriesOf(supervisor);
  expect(entries).toMatchObject([
    {
      kind: 'refused',
      message: 'In progress by Operator 2',
      task: { id: task.id },
      lines: [{ sku: 'BOLT', quantity: 3 }],
    },
  ]);

  const settle = (action) => supervisor.send('POST', '/attention/settle', { ids: [entries[0].id], action });
  expect(await Promise.all(times(2, () => settle('apply')))).toEqual(
    times(2, () => ({ status: 200, body: { count: 0 } })),
  );
  expect((await settle('discard')).body.message).toBe('This was already applied');
  const stored = await read(supervisor, task);
  expect(stored).toMatchObject({ assigneeName: 'Operator 2', finishedCount: 1, exceptionCount: 1 });
  expect(stored.lines[0]).toMatchObject({
    confirmedQty: 3,
    scannedByName: 'Operator 1',
    conflicts: [{ confirmedQty: 5, enteredBy: 'Operator 2' }],
  });
});

test("discarded work leaves the task alone, and stays in the line's history", async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor);
  const cancelled = await supervisor.patch(`/tasks/${task.id}`, { status: 'cancelled' });
  await sync(operator, queuedConfirm(task.lines[0]));
  expect((await settleAll(supervisor, 'discard')).body).toEqual({ count: 0 });
  expect(await read(supervisor, task)).toEqual(cancelled);
  expect((await supervisor.get(`/lines/${task.lines[0].id}/history`)).events).toMatchObject([
    { entry: { confirmedQty: 5 }, refusal: 'This task was cancelled', settlement: 'discard' },
  ]);
});

test('a correction of refused work stands in its place', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor);
  await supervisor.patch(`/tasks/${task.id}`, { status: 'cancelled' });
  const correct = ({ operationId }, confirmedQty) =>
    queuedConfirm(task.lines[0], { baseOperationId: operationId, confirmedQty, exceptionReason: 'damaged' });
  const first = queuedConfirm(task.lines[0]);
  const second = correct(first, 4);
  await sync(operator, first);
  await sync(operator, second, correct(second, 3));
  expect(await entriesOf(supervisor)).toMatchObject([{ lines: [{ quantity: 3 }] }]);
  const { events } = await supervisor.get(`/lines/${task.lines[0].id}/history`);
  expect(events.map(({ entry }) => entry.confirmedQty)).toEqual([5, 4, 3]);
});

test.for([
  ['breaks a rule', { confirmedQty: 3 }],
  ['is malformed', { confirmedQty: 3, exceptionReason: 'damaged', serials: [''] }],
])('a task is not completed past a correction that %s', async ([, correction], { supervisor, operator }) => {
  const task = await importTask(supervisor);
  const [line] = task.lines;
  const answer = await sync(
    operator,
    queuedConfirm(line),
    queuedConfirm(line, correction),
    queued('complete', task),
  );
  expect(refusals(answer)).toEqual([
    null,
    expect.any(String),
    expect.stringContaining('change to BOLT was refused'),
  ]);
  expect(refusals(await sync(operator, queued('complete', task)))).not.toEqual([null]);
  expect((await operator.send('PATCH', `/tasks/${task.id}`, { status: 'completed' })).status).toBe(409);
  expect(await entriesOf(supervisor)).toMatchObject([{ kind: 'refused', lines: [{ quantity: 3 }] }]);

  const again = queuedConfirm(answer.updates[0].lines[0], { confirmedQty: 3, exceptionReason: 'damaged' });
  expect(refusals(await sync(operator, again, queued('complete', task)))).toEqual([null, null]);
});

test('a removed member hands in their queue, and reads nothing', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor, { type: 'receiving' }, { type: 'receiving', sku: 'NUT' });
  const sent = queuedConfirm(task.lines[0]);
  await sync(operator, sent);
  await supervisor.delete(`/team/${operator.member.uid}`);
  const before = await read(supervisor, task);

  const extra = queuedExtra(task, { sku: 'X-77' }, { confirmedQty: 2 });
  const answer = await sync(operator, sent, queuedConfirm(task.lines[1]), ...extra, queued('complete', task));
  expect(refusals(answer)).toEqual([null, ...times(4, () => 'Operator 1 was removed from the workspace')]);
  expect(answer.updates).toEqual([]);
  expect(await read(supervisor, task)).toEqual(before);

  expect(await supervisor.get('/attention/count')).toEqual({ count: 2 });
  await settleAll(supervisor, 'apply');
  expect(await read(supervisor, task)).toMatchObject({
    assigneeUid: null,
    finishedCount: 3,
    lines: [{}, { confirmedQty: 5 }, { sku: 'X-77', confirmedQty: 2, exceptionReason: 'extra stock' }],
  });
});

test('work for a task that the server has lost is kept, and fits the list imported again', async ({
  supervisor,
  operator,
}) => {
  const seen = { type: 'picking', reference: 'SO-1001', sku: 'BOLT', locationCode: 'A1-B1', expectedQty: 5 };
  await sync(operator, queuedConfirm({ id: randomUUID(), taskId: randomUUID(), expectedQty: 5 }, { seen }));
  expect(await entriesOf(supervisor)).toMatchObject([
    {
      task: { id: null, reference: 'SO-1001' },
      lines: [{ sku: 'BOLT', locationCode: 'A1-B1', quantity: 5 }],
    },
  ]);
  expect((await settleAll(supervisor, 'apply')).body.message).toContain('no longer has SO-1001');

  const task = await importTask(supervisor, { sku: 'NUT' }, {});
  await settleAll(supervisor, 'apply');
  expect((await read(supervisor, task)).lines).toMatchObject([
    { status: 'pending' },
    { sku: 'BOLT', status: 'done' },
  ]);
});

test('applying work to an exported task clears its export mark', async ({ supervisor, operator, other }) => {
  const task = await importTask(supervisor);
  await finish(other, task);
  await supervisor.get('/export');
  await sync(operator, queuedConfirm(task.lines[0], { confirmedQty: 4 }));
  await settleAll(supervisor, 'apply');
  expect(await read(supervisor, task)).toMatchObject({
    status: 'completed',
    exportedAt: null,
    lines: [{ confirmedQty: 4, exceptionReason: 'other: no reason given' }],
  });
});

test('a half count from a lost lock goes on an untouched line, and only beside a finished one', async ({
  supervisor,
  operator,
  other,
}) => {
  const cells = { type: 'putaway', location: 'DOCK', destination: 'A1-B1' };
  const task = await importTask(supervisor, cells, { ...cells, sku: 'NUT' });
  await confirm(other, task.lines[0]);
  await sync(operator, ...task.lines.map((line) => queuedConfirm(line, { confirmedQty: 2, skipped: true })));
  const entry = { lines: [{ quantity: 2, halfCounted: true, destinationCode: 'A1-B1' }] };
  expect(await entriesOf(supervisor)).toMatchObject([entry, entry]);
  await settleAll(supervisor, 'apply');
  expect((await read(supervisor, task)).lines).toMatchObject([
    { status: 'done', confirmedQty: 5, conflicts: [{ confirmedQty: 2 }] },
    { status: 'skipped', confirmedQty: 2 },
  ]);
});

test('cancelling lists what had been picked, and nothing for an untouched task or a count', async ({
  supervisor,
  operator,
}) => {
  const picked = await importTask(supervisor, {}, { sku: 'NUT' }, { sku: 'PIN' });
  const counted = await importTask(supervisor, { type: 'count' });
  const untouched = await importTask(supervisor, { reference: 'SO-2' });
  const half = queuedConfirm(picked.lines[1], { confirmedQty: 2, skipped: true });
  await sync(operator, queuedConfirm(picked.lines[0]), half, queuedConfirm(counted.lines[0]));
  for (const { id } of [picked, picked, counted, untouched])
    await supervisor.patch(`/tasks/${id}`, { status: 'cancelled' });
  expect(await entriesOf(supervisor)).toMatchObject([
    {
      kind: 'cancelled',
      message: '7 units on 2 lines were picked before the task was cancelled',
      lines: [
        { sku: 'BOLT', quantity: 5 },
        { sku: 'NUT', quantity: 2 },
      ],
    },
  ]);
  expect((await settleAll(supervisor, 'apply')).status).toBe(409);
});

test('a conflict is listed with the value that lost', async ({ supervisor, operator }) => {
  const [line] = (await importTask(supervisor)).lines;
  await confirm(operator, line);
  await confirm(operator, line, { confirmedQty: 2, exceptionReason: 'damaged', baseUpdatedAt: null });
  expect(await entriesOf(supervisor)).toMatchObject([{ kind: 'conflict', lines: [{ quantity: 5 }] }]);
});

test('a linked barcode verifies on its task at once, and elsewhere once it is approved', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, { type: 'receiving' });
  const link = (barcode, units) => queuedOperation('link', task, { barcode, sku: 'BOLT', units });
  await sync(operator, link('WRONG', 1));
  await settleAll(supervisor, 'discard');
  await sync(operator, link('CASE-1', 6));
  await sync(operator, link('CASE-1', 12), link('UNIT-1', 1));
  expect(await read(operator, task)).toMatchObject({
    links: [{ barcode: 'CASE-1', units: 12 }, { barcode: 'UNIT-1' }],
    items: [{ barcodes: [], packs: [] }],
  });
  await settleAll(supervisor, 'apply');
  expect((await read(operator, task)).items).toMatchObject([
    { barcodes: ['UNIT-1'], packs: [{ barcode: 'CASE-1', units: 12 }] },
  ]);
});

test('expired stock is listed until it is corrected away', async ({ supervisor, operator }) => {
  const [line] = (await importTask(supervisor, { type: 'receiving' })).lines;
  const good = { lot: 'NEW', expiry: '2099-01-31', quantity: 3 };
  const { body } = await confirm(operator, line, {
    lots: [good, { lot: 'OLD', expiry: '2020-01-31', quantity: 2 }],
  });
  expect(await entriesOf(supervisor)).toMatchObject([
    { kind: 'expired', lines: [{ quantity: 2, lots: [{ lot: 'OLD' }] }] },
  ]);
  await confirm(operator, body.line, { lots: [good] });
  expect(await entriesOf(supervisor)).toEqual([]);
});

test('a serial is listed when it is received or picked twice running, and not when it comes back', async ({
  server,
  supervisor,
}) => {
  let hour = 10;
  async function move(type, cells = {}, member = supervisor) {
    const task = await importTask(member, { type, reference: `T-${++hour}`, qty: '1', ...cells });
    await confirm(member, task.lines[0], {
      serials: [hour % 2 ? 'SN1' : 'sn1'],
      updatedAt: `2020-01-01T${hour}:00:00Z`,
    });
    return (await entriesOf(member)).map(({ message }) => message);
  }
  for (const type of ['receiving', 'putaway', 'count', 'count', 'picking', 'receiving'])
    expect(await move(type)).toEqual([]);
  expect(await move('receiving', { sku: 'NUT' })).toEqual([]);
  expect(await move('receiving', {}, await server.addMember('Supervisor'))).toEqual([]);
  expect(await move('receiving')).toEqual(['Also received on T-16, and not picked in between']);
  await move('picking');
  expect((await move('picking')).at(-1)).toBe('Also picked on T-20, and not received in between');
});

test('files that were set aside are listed once each, a page at a time', async ({ supervisor }) => {
  for (const n of [0, ...times(52, (index) => index)]) {
    await supervisor.post('/attention/files', {
      operationId: `${n}`,
      name: `${n}.csv`,
      reason: 'No SKU column',
    });
  }
  const first = await supervisor.get('/attention');
  expect([first.count, first.entries.length, first.entries[0].message]).toEqual([
    52,
    50,
    '0.csv: No SKU column',
  ]);
  expect(await supervisor.get(`/attention?after=${first.next}`)).toMatchObject({
    entries: [{}, {}],
    next: null,
  });
});

test('entries and history are closed to operators and to other workspaces', async ({
  server,
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor);
  const history = `/lines/${task.lines[0].id}/history`;
  await sync(operator, queuedConfirm(task.lines[0], { confirmedQty: 1 }));
  const entries = await entriesOf(supervisor);
  const outsider = await server.addMember('Supervisor');
  for (const action of ['apply', 'discard']) {
    const settlement = { ids: [entries[0].id], action };
    expect((await operator.send('POST', '/attention/settle', settlement)).status).toBe(403);
    expect((await outsider.send('POST', '/attention/settle', settlement)).status).toBe(404);
  }
  for (const path of ['/attention', '/attention/count', history])
    expect((await operator.send('GET', path)).status).toBe(403);
  expect((await outsider.send('GET', history)).status).toBe(404);

  await sync(outsider, queuedConfirm(task.lines[0]));
  expect(await entriesOf(outsider)).toMatchObject([{ task: null, lines: [{ sku: '' }] }]);
  expect((await settleAll(outsider, 'apply')).status).toBe(409);
  expect(await entriesOf(supervisor)).toEqual(entries);
  expect((await supervisor.get(history)).events).toHaveLength(1);
  expect(await read(supervisor, task)).toEqual(task);
});
