import { expect, test } from 'vitest';
import { makeItem, makeLocation, makeTask } from '../../test/fixtures';
import { unconfirmedLines } from './other-lines';
import { because, CONFIRM, goTo, open, restart, standing, typed, work } from './test/work';

const SKIP = { type: 'skip' };
const EDIT = { type: 'edit' };

test('a mismatch shows expected against scanned, changes nothing, and offers nothing on a pick', () => {
  const { feedback, view } = work(makeTask([{}]), 'A1-B1', 'SKU-1', 'SKU-9');
  expect(feedback).toEqual({
    kind: 'wrong',
    message: 'Wrong item',
    mismatch: { expected: 'SKU-1', scanned: 'SKU-9' },
  });
  expect(view.draft).toMatchObject({
    quantity: 1,
    scanEvents: [{ result: 'match' }, { result: 'match' }, { result: 'mismatch' }],
  });
});

test('the next location confirms an exact line, and otherwise says what the line still needs', () => {
  const after = (units, bin = 'A1-B2') =>
    work(makeTask([{}, {}, {}]), 'A1-B1', ...Array(units).fill('SKU-1'), bin);
  expect(standing(after(2))).toEqual(['done 2', 'pending 0', 'pending 0']);
  expect(after(2).view).toMatchObject({ line: { id: 'line-2' }, step: 'item' });
  expect(after(1).feedback).toEqual({ kind: 'wrong', message: 'SKU-1 still needs 1 more, or a reason' });
  expect(after(3).feedback).toEqual({ kind: 'wrong', message: 'SKU-1 still needs a reason: 3 of 2' });
  expect(after(2, 'A1-B3').feedback.mismatch).toEqual({ expected: 'A1-B2', scanned: 'A1-B3' });
});

test("the next item confirms and counts at the same stop, and another stop's is a mismatch", () => {
  const scans = ['A1-B1', 'SKU-1', 'SKU-1', 'SKU-2'];
  expect(standing(work(makeTask([{}, { locationCode: 'A1-B1' }]), ...scans))).toEqual([
    'done 2',
    'pending 1',
  ]);
  expect(standing(work(makeTask([{}, {}]), ...scans))).toEqual(['pending 2', 'pending 0']);
});

test.each(['picking', 'receiving', 'count'])(
  '%s: one item on two lines fills both before either goes over',
  (type) => {
    const task = makeTask([{}, { locationCode: 'A1-B1', sku: 'sku-1' }], { type });
    const after = (units) => standing(work(task, 'A1-B1', ...Array(units).fill('SKU-1')));
    expect(after(3)).toEqual(['done 2', 'pending 1']);
    expect(after(5)).toEqual(['done 2', 'pending 3']);
  },
);

test('a location is passed over only while the operator still stands there', () => {
  const task = makeTask([{}, {}, { locationCode: 'A1-B1' }]);
  const first = ['A1-B1', 'SKU-1', 'SKU-1', CONFIRM];
  expect(work(task, ...first, goTo('line-3')).view.step).toBe('item');
  expect(work(task, ...first, 'A1-B2', goTo('line-3')).view.step).toBe('location');
});

test('a line whose item and location have no record is verified by their codes', () => {
  const task = makeTask([{ expectedQty: 1 }], { items: [], locations: [] });
  expect(standing(work(task, 'a1-b1', 'sku-1', CONFIRM))).toEqual(['done 1']);
});

test('only a count of nothing is confirmed without its item', () => {
  const task = makeTask([{}]);
  expect(work(task, because('not found')).feedback.message).toBe('Scan the location first');
  expect(work(task, 'A1-B1', typed(2), CONFIRM).feedback.message).toBe('Scan the item first');
  expect(work(task, 'A1-B1', CONFIRM).opens).toBe('reason');
  expect(standing(work(task, 'A1-B1', because('not found')))).toEqual(['short 0']);
});

test('a typed quantity is the quantity: the scan that verifies the item adds nothing', () => {
  const start = [makeTask([{ expectedQty: 20 }]), 'A1-B1', typed(12)];
  expect(standing(work(...start, 'SKU-1'))).toEqual(['pending 12']);
  expect(standing(work(...start, 'SKU-1', 'SKU-1'))).toEqual(['pending 13']);
  expect(standing(work(...start, typed(0), 'SKU-1'))).toEqual(['pending 1']);
});

test.each([0, 1])('a reason and its note outlast "Scan the item first", at %i', (quantity) => {
  const refused = work(makeTask([{}]), 'A1-B1', typed(quantity), because('other: wet carton'));
  expect(refused.feedback.message).toBe('Scan the item first');
  expect(work(restart(refused.view), 'SKU-1', CONFIRM).view.line).toMatchObject({
    confirmedQty: quantity,
    exceptionReason: 'other: wet carton',
  });
});

test('a skipped line comes back last, with its count, to be verified again', () => {
  const back = work(makeTask([{}, {}]), 'A1-B1', 'SKU-1', SKIP, 'A1-B2', 'SKU-2', 'SKU-2', CONFIRM);
  expect(standing(back)).toEqual(['done 2', 'skipped 1']);
  expect([back.view.step, back.opens]).toEqual(['location', undefined]);
  expect(standing(work(back.view, 'A1-B1', 'SKU-1'))).toContain('skipped 2');
  expect(work(back.view, SKIP).opens).toBe('summary');
});

test('Edit and then Skip leaves a line as it was confirmed, with its reason', () => {
  const { view } = work(makeTask([{}, {}]), 'A1-B1', 'SKU-1', because('damaged'), goTo('line-1'), EDIT, SKIP);
  expect(view.task.lines[0]).toMatchObject({ status: 'short', exceptionReason: 'damaged' });
  expect([view.line.id, unconfirmedLines(view)]).toEqual(['line-2', []]);
});

test('a correction that is left unconfirmed is kept and listed, until it is confirmed or discarded', () => {
  const task = makeTask([{ expectedQty: 5 }]);
  const left = restart(work(task, 'A1-B1', 'SKU-1', typed(5), CONFIRM, EDIT, typed(3)).view);
  expect(unconfirmedLines(left)).toMatchObject([{ line: { confirmedQty: 5 }, draft: { quantity: 3 } }]);
  expect(standing(work(left, because('damaged')))).toEqual(['short 3']);
  expect(standing(work(left, { type: 'discard', lineId: 'line-1' }))).toEqual(['done 5']);
});

test('a count stops at 99,999', () => {
  const outcome = work(makeTask([{}]), 'A1-B1', 'SKU-1', typed(99_999), 'SKU-1');
  expect([outcome.feedback.kind, ...standing(outcome)]).toEqual(['wrong', 'pending 99999']);
});

test("scans match within the task's client, and a code that two items share verifies nothing", () => {
  const ours = makeItem('SKU-1', { client: 'Acme', barcodes: ['OURS', 'TWICE'] });
  const items = [
    makeItem('SKU-1', { id: 'theirs', client: 'Bolt', barcodes: ['THEIRS', 'OURS'] }),
    makeItem('SKU-7', { client: 'Acme', barcodes: ['TWICE'] }),
  ];
  const view = open(makeTask([{}], { client: 'Acme', items: [ours] }), { catalogue: { items } });
  expect(standing(work(view, 'A1-B1', 'THEIRS', 'TWICE'))).toEqual(['pending 0']);
  expect(standing(work(view, 'A1-B1', 'OURS'))).toEqual(['pending 1']);
});

test('a code that is both the bin and the item is whichever is due', () => {
  const task = makeTask([{ sku: '100', locationCode: '100' }], { locations: [makeLocation('100')] });
  expect(standing(work(task, '100', '100', '100'))).toEqual(['pending 2']);
});
