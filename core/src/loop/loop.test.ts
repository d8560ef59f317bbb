import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeItem, makeTask, operator } from '../../test/fixtures';
import { TASK_TYPES } from '../model/task';
import { applyOperation } from '../task/apply-operation';
import { operationSchema } from '../wire/operations';
import { viewCurrent } from './line-view';
import { advance } from './loop';
import { resumeLoop } from './loop-state';

const NOW = '2027-01-04T09:00:00.000Z';
const CONFIRM = { type: 'confirm' };
const TRACKED = {
  items: [makeItem('SKU-1', { serialTracked: true, barcodes: ['4006381333931'] }), makeItem('SKU-2')],
};
const label = (fields) => ({
  type: 'capture',
  mode: 'ocr_multi',
  values: Object.entries(fields).map(([field, value]) => ({ field, value })),
});

/** Works a task as the app does. A string is a scan. */
function work(task, ...inputs) {
  let outcome = { state: resumeLoop(task, null) };
  inputs.forEach((input, n) => {
    outcome = advance(
      task,
      outcome.state,
      input.type ? input : { type: 'scan', value: input, mode: 'bluetooth' },
      NOW,
    );
    if (!outcome.commit) return;
    const { lineId, entry } = outcome.commit;
    const operation = operationSchema.parse({
      ...entry,
      kind: 'confirm',
      operationId: `op-${n}`,
      taskId: task.id,
      lineId,
      updatedAt: NOW,
    });
    task = applyOperation(task, operation, operator, NOW);
  });
  return {
    ...outcome,
    ...viewCurrent(task, outcome.state),
    statuses: task.lines.map(({ status }) => status),
  };
}

test('a mismatch shows expected against scanned, and changes nothing', () => {
  expect(work(makeTask([{}]), 'A1-B1', 'SKU-1', 'SKU-9')).toMatchObject({
    feedback: { kind: 'wrong', mismatch: { expected: 'SKU-1', scanned: 'SKU-9' } },
    draft: { quantity: 1, scanEvents: [{ result: 'match' }, { result: 'match' }, { result: 'mismatch' }] },
  });
});

test('the next location confirms a line only at exactly the expected quantity', () => {
  const after = (units) => work(makeTask([{}, {}]), 'A1-B1', ...Array(units).fill('SKU-1'), 'A1-B2');
  expect(after(2)).toMatchObject({ statuses: ['done', 'pending'], line: { id: 'line-2' }, step: 'item' });
  for (const units of [1, 3])
    expect(after(units)).toMatchObject({ statuses: ['pending', 'pending'], feedback: { kind: 'wrong' } });
});

test('in one location, the next item confirms and counts, unless it is the same item', () => {
  const scans = ['A1-B1', 'SKU-1', 'SKU-1'];
  expect(work(makeTask([{}, { locationCode: 'A1-B1' }]), ...scans, 'SKU-2')).toMatchObject({
    statuses: ['done', 'pending'],
    draft: { quantity: 1 },
  });
  expect(
    work(makeTask([{}, { locationCode: 'A1-B1', sku: 'SKU-1' }]), ...scans, 'SKU-1').draft.quantity,
  ).toBe(3);
  expect(work(makeTask([{}, {}]), ...scans, 'SKU-2').statuses).toEqual(['pending', 'pending']);
});

test('a location is passed over only while the operator still stands there', () => {
  const task = makeTask([{}, {}, { locationCode: 'A1-B1' }]);
  const first = ['A1-B1', 'SKU-1', 'SKU-1', CONFIRM];
  expect(work(task, ...first, { type: 'goTo', lineId: 'line-3' }).step).toBe('item');
  expect(work(task, ...first, 'A1-B2', { type: 'goTo', lineId: 'line-3' }).step).toBe('location');
});

test('only a count of nothing is confirmed without its item', () => {
  const task = makeTask([{}]);
  const notFound = { type: 'confirm', reason: 'not found' };
  expect(work(task, notFound).feedback.message).toBe('Scan the location first');
  expect(work(task, 'A1-B1', { type: 'setQuantity', quantity: 2 }, CONFIRM).feedback.message).toBe(
    'Scan the item first',
  );
  expect(work(task, 'A1-B1', CONFIRM).needsReason).toBe('short');
  expect(work(task, 'A1-B1', notFound).statuses).toEqual(['short']);
});

test('a skipped line comes back last, with its count, to be verified again', () => {
  const back = work(
    makeTask([{}, {}]),
    'A1-B1',
    'SKU-1',
    { type: 'skip' },
    'A1-B2',
    'SKU-2',
    'SKU-2',
    CONFIRM,
  );
  expect(back).toMatchObject({
    statuses: ['done', 'skipped'],
    step: 'location',
    draft: { quantity: 1 },
    commit: { last: false },
  });
});

test('a count stops at 99,999', () => {
  const { feedback, draft } = work(
    makeTask([{}]),
    'A1-B1',
    { type: 'setQuantity', quantity: 99_999 },
    'SKU-1',
  );
  expect([feedback.kind, draft.quantity]).toEqual(['wrong', 99_999]);
});

test('a serial-tracked line counts serials, and takes no product or bin for one', () => {
  const scans = [
    'A1-B1',
    'SKU-1',
    'SKU-1',
    'SKU-2',
    'A1-B2',
    '5901234123457',
    'SN1',
    '010400638133393121SN2',
    ']C121SN3',
  ];
  expect(work(makeTask([{ expectedQty: 3 }, {}], TRACKED), ...scans).draft).toMatchObject({
    quantity: 3,
    serials: ['SN1', 'SN2', 'SN3'],
  });
});

test('a label verifies the item and sets the count, all or nothing', () => {
  const task = makeTask([{}]);
  expect(work(task, 'A1-B1', label({ sku: 'sku-1', quantity: '2', lot: 'L7' }), CONFIRM).line).toMatchObject({
    status: 'done',
    capturedText: ['sku:sku-1', 'quantity:2', 'lot:L7'],
  });
  for (const bad of [{ sku: 'SKU-2' }, { quantity: '2.5' }, { serial: 'A1-B1' }]) {
    expect(work(task, 'A1-B1', label({ lot: 'L7', ...bad }))).toMatchObject({
      feedback: { kind: 'wrong' },
      draft: { capturedText: [] },
    });
  }
});

test('a draft in format 1 resumes, unless its line has been confirmed since', () => {
  const draft = {
    base: null,
    verified: { location: true, item: true, destination: false },
    quantity: 1,
    serials: ['S1'],
    capturedText: ['lot:L7'],
    scanEvents: [],
  };
  const stored = { version: 1, lineId: 'line-2', drafts: { 'line-2': draft }, standingAt: null };
  const resume = (task) => viewCurrent(task, resumeLoop(task, stored));
  expect(resume(makeTask([{}, {}])).draft).toEqual(draft);
  expect(resume(makeTask([{}, { status: 'done', operationId: 'op' }])).line.id).toBe('line-1');
});

test('whatever the operator does, the rules accept what the loop confirms, and its item was verified', () => {
  const inputs = fc.constantFrom(
    ...['A1-B1', 'A1-B2', 'SKU-1', 'SKU-2', 'BIN', 'SN1', 'SN2'],
    ...[
      CONFIRM,
      { type: 'confirm', reason: 'not found' },
      { type: 'confirm', reason: 'pack size' },
      { type: 'skip' },
      { type: 'edit' },
    ],
    ...[
      { type: 'stepQuantity', by: 1 },
      { type: 'stepQuantity', by: -1 },
      { type: 'goTo', lineId: 'line-1' },
      label({ serial: 'SN1' }),
    ],
  );
  const property = fc.property(
    fc.constantFrom(...TASK_TYPES),
    fc.array(inputs, { minLength: 60, maxLength: 120 }),
    (type, steps) => {
      const { task } = work(makeTask([{ destinationCode: 'BIN' }, {}], { ...TRACKED, type }), ...steps);
      const moved = task.lines.filter((line) => line.status !== 'skipped' && line.confirmedQty > 0);
      for (const line of moved) expect(steps).toEqual(expect.arrayContaining([line.sku, line.locationCode]));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
