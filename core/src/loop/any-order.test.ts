import { expect, test } from 'vitest';
import { makeItem, makeLocation, makeTask } from '../../test/fixtures';
import { answer, CONFIRM, open, standing, take, typed, work } from './test/work';

const catalogue = {
  items: [makeItem('EXTRA', { packs: [{ barcode: 'EXTRA-CASE', units: 6 }] })],
  locations: [makeLocation('SPARE')],
};
const start = (type, lines) => open(makeTask(lines, { type }), { catalogue });
const receipt = () => start('receiving', Array(3).fill({ locationCode: '' }));

test('the item of another line goes there, and confirms the line that is left only if it is exact', () => {
  expect(standing(work(receipt(), 'SKU-3'))).toEqual(['pending 0', 'pending 0', 'pending 1']);
  const outcome = work(receipt(), 'SKU-3', 'SKU-1', 'SKU-3', 'SKU-2');
  expect(standing(outcome)).toEqual(['pending 1', 'pending 1', 'done 2']);
  expect(outcome.feedback).toEqual({
    kind: 'finished',
    message: 'Item verified · 1 of 2',
    detail: 'Confirmed 2 × SKU-3',
  });
});

test('the item of a confirmed line opens it for correction', () => {
  const { view, feedback } = work(receipt(), 'SKU-1', 'SKU-1', 'SKU-2', 'SKU-1');
  expect(feedback.message).toBe('Correcting SKU-1 · 3 of 2');
  expect(view.line.confirmedQty).toBe(2);
});

test('an item counts only at the verified location', () => {
  const count = () => start('count', [{}, {}, { sku: 'SKU-1' }]);
  expect(work(count(), 'SKU-2').feedback).toEqual({
    kind: 'wrong',
    message: 'Wrong location',
    mismatch: expect.anything(),
  });
  expect(standing(work(count(), 'A1-B3', 'SKU-1', 'SKU-2'))).toEqual(['pending 0', 'pending 0', 'pending 1']);
  const twoBins = start('count', [{}, { sku: 'SKU-1' }]);
  expect(standing(work(twoBins, 'A1-B1', 'SKU-1', 'SKU-1', CONFIRM, 'SKU-1'))).toEqual([
    'done 2',
    'pending 0',
  ]);
});

test('blind lines are left half-counted, say so, and are confirmed all at once', () => {
  const blind = start('count', Array(3).fill({ expectedQty: null }));
  const walkedOn = work(blind, 'A1-B1', 'SKU-1', 'SKU-1', 'A1-B2');
  expect(walkedOn.feedback).toMatchObject({ kind: 'right', detail: 'SKU-1 still needs Confirm: 2 counted' });
  const last = work(walkedOn.view, 'SKU-2', 'A1-B3', CONFIRM);
  expect(last.opens).toBe('summary');
  expect(standing(work(last.view, { type: 'confirmReady' }))).toEqual(['done 2', 'done 1', 'done 0']);
});

test('a blind line that was only walked past is never confirmed as 0 with the others', () => {
  const blind = start('count', Array(2).fill({ expectedQty: null }));
  expect(standing(work(blind, 'A1-B1', 'A1-B2', 'SKU-2', { type: 'confirmReady' }))).toEqual([
    'pending 0',
    'done 1',
  ]);
});

test('a known item with no line here is a mismatch that offers to add one', () => {
  const refused = work(start('count', [{}, {}]), 'A1-B2', 'EXTRA-CASE');
  expect(refused.feedback).toMatchObject({ kind: 'wrong', offers: ['add line'] });
  const added = work(refused.view, take('add line'), 'EXTRA');
  expect(work(added.view, CONFIRM).view.task.lines[2]).toMatchObject({
    lineNo: 3,
    sku: 'EXTRA',
    locationCode: 'A1-B2',
    expectedQty: 0,
    confirmedQty: 7,
    status: 'over',
    exceptionReason: 'extra stock',
  });
  expect(standing(work(added.view, { type: 'discard', lineId: added.view.line.id }))[2]).toBe('done 0');
});

test('an unknown code can be added as a line, or linked to the item', () => {
  const { view, feedback } = work(receipt(), '(01)05901234123457(10)L7');
  expect(feedback.offers).toEqual(['add line', 'link']);
  expect(work(view, take('add line'), '5901234123457').view).toMatchObject({
    line: { sku: '05901234123457' },
    draft: { quantity: 2, lots: [{ lot: 'L7', quantity: 1 }] },
  });
  const linked = work(view, take('link'), answer(1), '5901234123457');
  expect(standing(linked)).toEqual(['pending 2', 'pending 0', 'pending 0']);
  expect(linked.view.task.links).toEqual([{ barcode: '05901234123457', sku: 'SKU-1', units: 1 }]);
});

const inHand = () => [
  start('putaway', [{ destinationCode: 'BIN', expectedQty: 10 }, {}]),
  'A1-B1',
  'SKU-1',
  typed(10),
];
const placed = ({ view }) =>
  view.task.lines
    .filter(({ status }) => status === 'done')
    .map((line) => [line.confirmedQty, line.destinationCode, line.plannedDestinationCode]);
const full = (fits) => ({ type: 'binFull', fits });

test('a full bin takes the scan of another known location, and keeps the planned one', () => {
  expect(work(...inHand(), 'SPARE').feedback).toMatchObject({
    message: 'Wrong destination',
    offers: ['bin full'],
  });
  expect(placed(work(...inHand(), full(0), 'NOWHERE', CONFIRM))).toEqual([]);
  expect(placed(work(...inHand(), full(0), 'spare', CONFIRM))).toEqual([[10, 'SPARE', 'BIN']]);
  expect(placed(work(...inHand(), 'SPARE', take('bin full'), CONFIRM))).toEqual([[10, 'SPARE', 'BIN']]);
});

test('where only a part fits, the rest becomes an added line', () => {
  const both = [
    [4, 'BIN', null],
    [6, 'SPARE', 'BIN'],
  ];
  expect(placed(work(...inHand(), 'BIN', full(4), 'SPARE', CONFIRM))).toEqual(both);
  expect(placed(work(...inHand(), full(4), 'BIN', 'SPARE', CONFIRM))).toEqual(both);
  expect(placed(work(...inHand(), typed(4), 'BIN', full(4), typed(6), 'SPARE', CONFIRM))).toEqual(both);
});
