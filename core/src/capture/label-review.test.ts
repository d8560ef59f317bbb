import { expect, test } from 'vitest';
import { flagRows, labelInput, labelRows, needsCheck } from './label-review';
import { objectionTo } from './line-capture';
import { unsureReading } from './marks';
import { after, TRACKED, viewOf } from './test/views';

const value = (field, text, more = {}) => ({
  ...unsureReading(text),
  confident: true,
  field,
  sure: true,
  ...more,
});
const line = (...values) => ({ text: 'CAPTION', quad: [], values });
const rowsOf = (view, ...values) =>
  labelRows(
    view,
    values.map((one) => line(one)),
  );
const ticked = (rows) => rows.filter((row) => row.ticked).map(({ text }) => text);
const flagged = (view, rows) =>
  [...flagRows(view, rows)].map(([id, { message }]) => `${rows[id].text}: ${message}`);
const serials = (...texts) => texts.map((text) => value('serial', text));

test('a clean label goes in as it stands', () => {
  const view = viewOf([{}]);
  const rows = labelRows(view, [
    line(value('sku', 'sku-1'), value('lot', 'L7')),
    line(value('quantity', '12')),
  ]);
  expect(after(view, labelInput(rows)).draft).toMatchObject({
    quantity: 12,
    verified: { item: true },
    capturedText: ['sku:sku-1', 'lot:L7', 'quantity:12'],
  });
});

test('every line is listed, and only sure mappings are ticked', () => {
  const rows = labelRows(viewOf([{}]), [
    line(),
    line(value(null, 'Fragile')),
    line(value('lot', 'L7', { sure: false })),
    line(value('lot', 'L8', { confident: false })),
  ]);
  expect(rows.map(({ text }) => text)).toEqual(['CAPTION', 'Fragile', 'L7', 'L8']);
  expect(ticked(rows)).toEqual(['L8']);
  expect(rows.map(needsCheck)).toEqual([false, false, false, true]);
  expect(needsCheck({ ...rows[3], text: 'LB' })).toBe(false);
});

test('duplicate and surplus serials are flagged and left out', () => {
  const start = viewOf([{ expectedQty: 3 }, { serials: ['other'] }], TRACKED);
  const view = after(start, labelInput(rowsOf(start, ...serials('MINE'))));
  const rows = rowsOf(view, ...serials('A', 'mine', 'OTHER', 'a', 'B', 'C'));
  expect(ticked(rows)).toEqual(['A', 'B']);
  expect(flagged(view, rows)).toEqual([
    'mine: Already in this task',
    'OTHER: Already in this task',
    'a: Twice on this label',
    'C: Over the 3 expected',
  ]);
  expect(after(view, labelInput(rows)).draft.serials).toEqual(['MINE', 'A', 'B']);
});

test('unticking a serial makes room for a surplus one', () => {
  const view = viewOf([{}], TRACKED);
  const [first, ...rest] = rowsOf(view, ...serials('A', 'B', 'C'));
  expect(flagged(view, [{ ...first, ticked: false }, ...rest])).toEqual([]);
});

test('a blind count has no surplus', () => {
  expect(ticked(rowsOf(viewOf([{ expectedQty: null }], TRACKED), ...serials('A', 'B', 'C')))).toHaveLength(3);
});

test("another item's label is refused as a whole", () => {
  const view = viewOf([{}], TRACKED);
  const rows = rowsOf(view, value('sku', 'SKU-7'), ...serials('A'));
  expect(flagged(view, rows)).toEqual(['SKU-7: Wrong item']);
  expect(objectionTo(view, labelInput(rows)).mismatch).toEqual({ expected: 'SKU-1', scanned: 'SKU-7' });
});

test("beside the right SKU, a maker's number is left out, but another item of the task is not", () => {
  const rows = rowsOf(
    viewOf([{}, {}]),
    value('sku', 'SKU-1'),
    value('sku', 'MAKER-9'),
    value('sku', 'SKU-2'),
  );
  expect(ticked(rows)).toEqual(['SKU-1', 'SKU-2']);
});

test('no quantity is guessed among several, or taken when it is no count', () => {
  const view = viewOf([{}]);
  expect(ticked(rowsOf(view, value('quantity', '6'), value('quantity', '24')))).toEqual([]);
  const rows = rowsOf(view, value('quantity', '2.5'));
  expect(ticked(rows)).toEqual([]);
  expect(flagged(view, rows)).toEqual(['2.5: Quantity must be a whole number from 0 to 99,999']);
});
