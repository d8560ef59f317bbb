import { expect, test } from 'vitest';
import { makeItem } from '../../test/fixtures';
import { viewLine } from '../loop/line-view';
import { fillInput, isDeliveryNote, noteRows, noteValues } from './delivery-note';
import { after, labelOf, viewOf } from './test/views';

function receipt(...lines) {
  const items = [makeItem('CB-2210'), makeItem('ZZ-9001'), makeItem('HD-7700', { serialTracked: true })];
  return viewOf(
    lines.map(([sku, expectedQty]) => ({ sku, expectedQty, locationCode: '' })),
    { type: 'receiving', items },
  );
}
const rowsOn = async (view, ...lines) => noteRows(view, noteValues(view, await labelOf(view, ...lines)));
const marks = (rows) => rows.map(({ ticked, flag }) => flag?.message ?? ticked);
function filled(view, rows) {
  const next = after(view, fillInput(view, rows));
  return next.task.lines.map((line) => ({ status: line.status, ...viewLine(next, line).draft }));
}

const NOTE = [
  'SKU      LOT    EXP      QTY',
  'ZZ-9001  L5501  12/2037    6',
  'CB-2210  2647A            24',
  'XY-1234  7731              2',
];

test('rows are matched to lines, and those that differ wait for a tick', async () => {
  const view = receipt(['CB-2210', 30], ['ZZ-9001', 6]);
  const rows = await rowsOn(view, ...NOTE);
  expect(marks(rows)).toEqual([true, '6 short of 30', 'Not on the list']);
  expect(filled(view, rows)).toMatchObject([
    { status: 'pending', quantity: 24, lots: [{ lot: '2647A', expiry: null }] },
    { status: 'pending', quantity: 6, lots: [{ lot: 'L5501', expiry: '2037-12-31' }] },
  ]);
});

test('the same note twice doubles nothing, and it replaces no count', async () => {
  const view = receipt(['CB-2210', 24], ['ZZ-9001', 6]);
  const again = after(view, fillInput(view, await rowsOn(view, ...NOTE)));
  expect(filled(again, await rowsOn(again, ...NOTE))).toMatchObject([{ quantity: 24 }, { quantity: 6 }]);
  expect(marks(await rowsOn(after(view, 'CB-2210'), ...NOTE))[1]).toBe('CB-2210 already has 1 counted');
});

test("an item's lots add up, and fill its lines in turn", async () => {
  const view = receipt(['CB-2210', 10], ['CB-2210', 20], ['ZZ-9001', 6]);
  const rows = await rowsOn(view, ...NOTE.slice(0, 3), 'CB-2210  2648A             6');
  expect(marks(rows)).toEqual([true, true, true]);
  expect(filled(view, rows).map(({ lots }) => lots.map(({ lot, quantity }) => `${quantity} ${lot}`))).toEqual(
    [['10 2647A'], ['14 2647A', '6 2648A'], ['6 L5501']],
  );
});

test('a row with no SKU of its own is not ticked for the item above it', async () => {
  const view = receipt(['CB-2210', 30], ['ZZ-9001', 6]);
  expect(marks(await rowsOn(view, ...NOTE.slice(0, 3), '         2648A             6'))[2]).toBe(
    'No SKU on this row',
  );
});

test('serials under a row go to its line', async () => {
  const view = receipt(['HD-7700', 2], ['ZZ-9001', 6]);
  const rows = await rowsOn(
    view,
    'Code     Description     Qty',
    'HD-7700  Drill             2',
    '         S/N: KX774223',
    '         S/N: KX774224',
    'ZZ-9001  Bolt              6',
  );
  expect(filled(view, rows)).toMatchObject([
    { serials: ['KX774223', 'KX774224'] },
    { quantity: 6, serials: [] },
  ]);
});

test('a carton is no delivery note, and neither is the note of another order', async () => {
  const view = receipt(['HD-7700', 2]);
  for (const lines of [['HD-7700', 'QTY: 2'], NOTE])
    expect(isDeliveryNote(view, await labelOf(view, ...lines))).toBe(false);
});
