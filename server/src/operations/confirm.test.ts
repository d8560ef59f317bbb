import { expect } from 'vitest';
import { confirm, importTask, times } from '../../test/work';
import { test } from '../../test/workspace-test';

const minutesFromNow = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

test('the first confirmation takes the lock and starts the task', async ({ supervisor, operator, other }) => {
  const { id, lines } = await importTask(supervisor, {}, { sku: 'NUT' });
  const { body } = await confirm(operator, lines[0], {
    confirmedQty: 3,
    exceptionReason: 'other: wet carton',
  });
  expect(body).toMatchObject({ line: { status: 'short', scannedBy: operator.member.uid }, conflict: null });

  const task = await supervisor.get(`/tasks/${id}`);
  expect(task).toMatchObject({ status: 'in_progress', finishedCount: 1, startedAt: expect.any(String) });
  expect(task.lines[0]).toEqual(body.line);
  expect(await confirm(other, lines[1])).toEqual({
    status: 409,
    body: { message: 'In progress by Operator 1' },
  });
});

test('a bad entry names its field, stores nothing, and can be sent again corrected', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor);
  for (const [field, change] of [
    ...[-1, 2.5, 100_000, '5'].map((confirmedQty) => ['confirmedQty', { confirmedQty }]),
    ['exceptionReason', { confirmedQty: 3 }],
    ['exceptionReason', { confirmedQty: 6 }],
    ['serials', { serials: [...times(5_001, String), ...times(1_000, () => '')] }],
    ['updatedAt', { updatedAt: 'today' }],
  ]) {
    const { status, body } = await confirm(operator, task.lines[0], { operationId: 'op-1', ...change });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
  expect(await supervisor.get(`/tasks/${task.id}`)).toEqual(task);
  expect((await confirm(operator, task.lines[0], { operationId: 'op-1' })).status).toBe(200);
});

test('a repeat is applied once, and does not undo a later correction', async ({ supervisor, operator }) => {
  const {
    id,
    lines: [line],
  } = await importTask(supervisor);
  const [first] = await Promise.all(times(5, () => confirm(operator, line, { operationId: 'op-1' })));
  await confirm(operator, first.body.line, { confirmedQty: 4, exceptionReason: 'damaged' });
  expect((await confirm(operator, line, { operationId: 'op-1' })).status).toBe(200);
  expect(await operator.get(`/tasks/${id}`)).toMatchObject({
    revision: 3,
    lines: [{ confirmedQty: 4, conflicts: [] }],
  });
});

test("an operationId is a member's own, and serves one change", async ({ supervisor, operator, other }) => {
  const { lines } = await importTask(supervisor, {}, { sku: 'NUT' });
  const second = await importTask(supervisor, { reference: 'SO-2' });
  await confirm(operator, lines[0], { operationId: 'op-1' });
  expect((await confirm(operator, lines[1], { operationId: 'op-1' })).status).toBe(409);
  expect((await confirm(other, second.lines[0], { operationId: 'op-1' })).body.line.status).toBe('done');
});

test('between two entries that did not see each other, the later wins and the other is noted', async ({
  supervisor,
  operator,
}) => {
  const {
    id,
    lines: [line],
  } = await importTask(supervisor);
  await confirm(operator, line, { updatedAt: minutesFromNow(-1) });
  const late = {
    operationId: 'op-1',
    confirmedQty: 2,
    exceptionReason: 'damaged',
    updatedAt: minutesFromNow(-2),
  };
  const { body } = await confirm(operator, line, late);
  expect(body).toMatchObject({
    line: { confirmedQty: 5 },
    conflict: { confirmedQty: 2, enteredBy: 'Operator 1' },
  });
  expect((await confirm(operator, line, late)).body).toEqual(body);
  expect((await supervisor.get(`/tasks/${id}`)).lines[0].conflicts).toEqual([body.conflict]);
});

test('a stamp from the future is capped', async ({ supervisor, operator }) => {
  const { body } = await confirm(operator, (await importTask(supervisor)).lines[0], {
    updatedAt: minutesFromNow(1_440),
  });
  expect(Date.parse(body.line.updatedAt)).toBeLessThanOrEqual(Date.now());
});

test('a tracked item needs a serial for each unit, each once in the task', async ({
  supervisor,
  operator,
}) => {
  const tracked = { qty: '2', serialTracked: 'yes' };
  const { lines } = await importTask(supervisor, tracked, tracked);
  expect((await confirm(operator, lines[0], { serials: ['SN1'] })).body.fields.serials).toMatch(
    /one serial per unit/,
  );
  await confirm(operator, lines[0], { serials: ['SN1', 'SN2'] });
  expect((await confirm(operator, lines[1], { serials: ['SN3', ' sn1'] })).body.fields.serials).toMatch(
    /already/,
  );
  expect((await confirm(operator, lines[1], { serials: ['SN3', 'SN10'] })).status).toBe(200);
});

test("a line's history tells who entered what, how it was scanned, and what was corrected", async ({
  supervisor,
  operator,
}) => {
  const [line] = (await importTask(supervisor)).lines;
  const scanEvents = [{ value: '\u001d01\0', mode: 'bluetooth', result: 'mismatch', at: minutesFromNow(-3) }];
  const updatedAt = minutesFromNow(-2);
  const first = await confirm(operator, line, { scanEvents, updatedAt });
  await confirm(operator, first.body.line, { confirmedQty: 4, exceptionReason: 'damaged' });
  expect(await supervisor.get(`/lines/${line.id}/history`)).toMatchObject({
    hasEarlier: false,
    events: [
      { memberName: 'Operator 1', at: updatedAt, entry: { confirmedQty: 5 }, scanEvents, refusal: null },
      { entry: { confirmedQty: 4, exceptionReason: 'damaged' }, scanEvents: [] },
    ],
  });
});

test('lots cannot add up to more than the quantity, and each stands in the captured text', async ({
  supervisor,
  operator,
}) => {
  const [line] = (await importTask(supervisor, { type: 'receiving' })).lines;
  const lots = [
    { lot: 'L7', expiry: '2099-03-31', quantity: 2 },
    { lot: 'L8', expiry: null, quantity: 3 },
  ];
  const tooMany = await confirm(operator, line, { lots: [...lots, { lot: 'L9', quantity: 1 }] });
  expect(tooMany.body.fields).toEqual({ lots: 'The lots add up to 6, but the quantity is 5' });
  expect((await confirm(operator, line, { lots: [{ ...lots[0], expiry: '2099-02-30' }] })).status).toBe(422);
  const { body } = await confirm(operator, line, { lots, capturedText: ['tracking:1Z', 'lot:L8'] });
  expect(body.line).toMatchObject({ lots, capturedText: ['tracking:1Z', 'lot:L8', 'lot:L7'] });
});
