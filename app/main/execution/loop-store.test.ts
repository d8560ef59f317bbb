import { countedOn } from '@warehouse/core/loop/line-view';
import { isFinished } from '@warehouse/core/model/line';
import { TASK_TYPES } from '@warehouse/core/model/task';
import { unitsInLots } from '@warehouse/core/task/lots';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blockSecondTap, isSecondTap } from '@/components/ui/double-tap';
import { makeItem, makeLocation, makeTask, operator } from '@/core/test/fixtures';
import { createDevice, MINE } from '@/services/work/test/device';
import { createLoopStore } from './loop-store';

const items = [
  makeItem('SKU-1', { barcodes: ['4006381333931'], packs: [{ barcode: 'CASE', units: 3 }] }),
  makeItem('SKU-3', { serialTracked: true, barcodes: ['5901234123457'] }),
  makeItem('SKU-4'),
];
const taskOf = (type) =>
  makeTask(
    [
      {},
      { sku: 'SKU-1', locationCode: 'A1-B1' },
      { locationCode: 'A1-B1' },
      { expectedQty: type === 'count' ? null : 1 },
    ].map((line) => ({ destinationCode: type === 'putaway' ? 'BIN' : null, ...line })),
    { ...MINE, type, items, locations: ['A1-B1', 'A1-B4', 'BIN', 'SPARE'].map((code) => makeLocation(code)) },
  );
const openLoop = (work) => createLoopStore(work, operator, { taskIds: ['task'], isWalk: false });
const scan = (value) => ({ type: 'scan', value, mode: 'bluetooth' });

const codes = fc.constantFrom(
  ...[
    'A1-B1',
    'A1-B1',
    'A1-B4',
    'BIN',
    'BIN',
    'SPARE',
    'SKU-1',
    'SKU-1',
    'SKU-3',
    'SKU-4',
    'CASE',
    'SN1',
    'SN2',
    'SN3',
  ],
  ...[
    '(01)04006381333931(10)L1',
    '(02)04006381333931(37)2(10)L2(17)200131',
    '(01)05901234123457(10)L3(21)SN4',
  ],
  ...['(10)L4', '(21)SN5', '(00)340123450000000017', '24006381333935', '010400638133393110L721S1'],
);
const taps = fc.constantFrom(
  ...[undefined, undefined, undefined, 'not found', 'pack size', 'other: wet'].map((reason) => ({
    type: 'confirm',
    reason,
  })),
  ...['skip', 'edit', 'edit', 'countAll', 'confirmReady', 'decline'].map((type) => ({ type })),
  ...[1, -1].map((by) => ({ type: 'stepQuantity', by })),
  ...[0, 3].map((quantity) => ({ type: 'setQuantity', quantity })),
  ...[1, 2, 3, 4].map((n) => ({ type: 'goTo', lineId: `line-${n}` })),
  ...[0, 1].map((fits) => ({ type: 'binFull', fits })),
  { type: 'lot', lot: 'L5' },
  { type: 'remove', lot: { lot: 'L5' } },
  { type: 'remove', serial: 'SN1' },
);
const steps = fc.oneof(
  { weight: 12, arbitrary: fc.record({ input: codes.map(scan), takesOffer: fc.boolean() }) },
  {
    weight: 10,
    arbitrary: fc.record({ input: taps, second: fc.constantFrom(null, 'at once', 'after the redraw') }),
  },
  { weight: 1, arbitrary: fc.constant('restart') },
);

const results = (lines) =>
  lines.map(({ id, status, confirmedQty, serials, lots, exceptionReason, destinationCode }) => ({
    id,
    status,
    confirmedQty,
    serials,
    lots,
    exceptionReason,
    destinationCode,
  }));
const counts = ({ walk, state }) =>
  Object.fromEntries(walk.lines.map((line) => [line.id, countedOn(state, line)]));
const touchAt = (timestamp) => ({ nativeEvent: { pageX: 180, pageY: 380, timestamp } });

/** Confirm and Skip store what the card showed, on that line alone, however the finger bounces. */
async function tapToLeave(store, input, second) {
  const { view: shown, send } = store.getState();
  blockSecondTap(touchAt(0));
  const [{ operations }] = await Promise.all([send(input), second === 'at once' && send(input)]);
  if (second === 'after the redraw' && !isSecondTap(touchAt(200))) await send(input);

  const { view } = store.getState();
  const others = ({ task }) => task.lines.filter(({ id }) => id !== shown.line.id);
  expect(results(others(view))).toEqual(results(others(shown)));
  expect(counts(view)).toEqual(counts(shown));
  const { quantity: confirmedQty, serials, lots } = shown.draft;
  for (const operation of operations) expect(operation).toMatchObject({ confirmedQty, serials, lots });
}

async function act(store, { input, second, takesOffer }) {
  const { view: shown, send } = store.getState();
  if (input.type === 'confirm' || input.type === 'skip') return tapToLeave(store, input, second);
  const { feedback, view } = await send(input);
  if (feedback?.mismatch) expect(counts(view)).toEqual(counts(shown));
  if (takesOffer && feedback?.offers) await send({ type: 'takeOffer', offer: feedback.offers[0] });
  for (let question; (question = store.getState().view.state.question);) {
    const outcome = await send({ type: 'answer', value: question.kind === 'serial' ? 0 : 1 });
    if (outcome.view.state.question === question) await send({ type: 'decline' });
  }
}

test.each(TASK_TYPES)(
  '%s: whatever the operator does, the server gets what the screen showed as confirmed',
  async (type) => {
    let unitsConfirmed = 0;
    const property = fc.asyncProperty(fc.array(steps, { minLength: 50, maxLength: 80 }), async (played) => {
      const device = await createDevice([taskOf(type)]);
      let { work } = device;
      let store = openLoop(work);
      for (const step of played) {
        const { view: before } = store.getState();
        if (step !== 'restart') await act(store, step);
        else {
          await work.close();
          work = await device.start();
          store = openLoop(work);
          expect(counts(store.getState().view)).toEqual(counts(before));
        }
        const { draft, serialTracked } = store.getState().view;
        expect(Math.max(unitsInLots(draft.lots), draft.serials.length)).toBeLessThanOrEqual(draft.quantity);
        if (serialTracked) expect(draft.serials).toHaveLength(draft.quantity);
      }

      await work.refresh();
      await work.close();
      const { lines } = device.server.task('task');
      expect(results(lines)).toEqual(expect.arrayContaining(results(store.getState().view.task.lines)));
      const serials = lines.flatMap((line) => line.serials);
      expect(new Set(serials).size).toBe(serials.length);
      for (const line of lines.filter(isFinished)) unitsConfirmed += line.confirmedQty;
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
    expect(unitsConfirmed).toBeGreaterThan(20);
  },
);

test('a confirmation that cannot be stored is shown as failed, and its count stays', async () => {
  const { work } = await createDevice([taskOf('picking')]);
  const store = openLoop({ ...work, record: () => Promise.reject(new Error('No storage left')) });
  for (const input of [scan('A1-B1'), scan('SKU-1'), scan('SKU-1'), { type: 'confirm' }])
    await store.getState().send(input);
  expect(store.getState()).toMatchObject({
    feedback: { kind: 'wrong', message: 'No storage left' },
    view: { line: { id: 'line-1', status: 'pending' }, draft: { quantity: 2 } },
  });
});

test('two loops on one task go on from what the other counted', async () => {
  const { work } = await createDevice([taskOf('picking')]);
  const [first, second] = [openLoop(work), openLoop(work)];
  for (const code of ['A1-B1', 'SKU-1']) await second.getState().send(scan(code));
  expect((await first.getState().send(scan('SKU-1'))).view.draft.quantity).toBe(2);
});
