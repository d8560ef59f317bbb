import { expect, test } from 'vitest';
import { makeItem } from '../../test/fixtures';
import { flagRows, foresee, isFixed, labelRows, rivalsOf } from './label-review';
import { labelInput, needsOrder, withDateOrder } from './label-rows';
import { after, labelOf, viewOf } from './test/views';

function onLine({ type = 'receiving', expectedQty = 48, ...item } = {}) {
  const lines = ['CB-2210', 'ZZ-9001'].map((sku) => ({ sku, expectedQty, locationCode: '' }));
  return viewOf(lines, { type, items: [makeItem('CB-2210', item), makeItem('ZZ-9001')] });
}
const rowsOn = async (view, ...lines) => labelRows(view, await labelOf(view, ...lines));
const accepted = (view, rows) => after(view, labelInput(rows, view.line.id));
const take = async (view, ...lines) => accepted(view, await rowsOn(view, ...lines));
const foreseen = (view, rows) => foresee(view, rows, flagRows(view, rows));
const ticked = (rows) => rows.filter((row) => row.ticked).map(({ text }) => text);
const flagged = (view, rows) =>
  [...flagRows(view, rows)].map(([id, { message }]) => `${rows[id].text}: ${message}`);

test('one look at a carton fills the line, and the next adds to it', async () => {
  const first = await take(onLine(), 'CB-2210', 'LOT: 2647A 12/2037', 'QTY: 2 x 12');
  expect((await take(first, 'P/N: CB-2210', 'LOT: 2648A', 'QTY: 6')).draft).toMatchObject({
    quantity: 30,
    verified: { item: true },
    lots: [
      { lot: '2647A', expiry: '2037-12-31', quantity: 24 },
      { lot: '2648A', expiry: null, quantity: 6 },
    ],
  });
});

test.each(['SSCC 340428650449381148', '(S) SERIAL: 7740021'])(
  'a carton with the same %s is a duplicate',
  async (number) => {
    const carton = ['CB-2210', 'QTY: 24', number];
    const view = await take(onLine(), ...carton);
    expect(view.draft.quantity).toBe(24);
    expect(foreseen(view, await rowsOn(view, ...carton)).refusal.message).toMatch(/already/);
    expect((await take(view, ...carton)).draft.quantity).toBe(24);
  },
);

test('a count of cases is multiplied by what each holds', async () => {
  const view = onLine({ packs: [{ barcode: '14006381333938', units: 12 }] });
  expect((await take(view, 'Item: CB-2210', '(02)14006381333938(37)3')).draft.quantity).toBe(36);
});

test('the serials of a carton get its lot, and its IMEIs count nothing', async () => {
  const label = [
    'CB-2210',
    'LOT: 2647A',
    'QTY: 2',
    'S/N: KX774223',
    'IMEI: 490154203237518',
    'S/N: KX774224',
    'IMEI: 356938035643809',
  ];
  expect((await take(onLine({ serialTracked: true }), ...label)).draft).toMatchObject({
    quantity: 2,
    serials: ['KX774223', 'KX774224'],
    lots: [{ lot: '2647A', quantity: 2 }],
  });
});

test("of a table, a pick takes its own item's row", async () => {
  const view = await take(onLine({ type: 'picking' }), 'SKU LOT QTY', 'ZZ-9001 L5501 6', 'CB-2210 2647A 24');
  expect(view.draft.lots).toEqual([{ lot: '2647A', expiry: null, quantity: 24 }]);
});

test.each(['CB-2218', 'P/N: K77120B'])(
  'the label of %s is a wrong item, and none of it goes in',
  async (code) => {
    const view = onLine();
    const rows = await rowsOn(view, code, 'LOT: 9911B', 'QTY: 24');
    expect(foreseen(view, rows).refusal).toMatchObject({
      message: 'Wrong item',
      mismatch: { expected: 'CB-2210' },
    });
    expect(accepted(view, rows).draft).toMatchObject({ quantity: 0, lots: [] });
  },
);

test("another line's label goes to that line, and cannot be made this one's", async () => {
  const view = onLine();
  const rows = await rowsOn(view, 'ZZ-9001', 'QTY: 6');
  expect(rows.map((row) => isFixed(view, row))).toEqual([true, false]);
  expect(foreseen(view, rows).caution).toContain('This is ZZ-9001');
  expect(accepted(view, rows)).toMatchObject({ line: { sku: 'ZZ-9001' }, draft: { quantity: 6 } });
});

test('a SKU with a look-alike in the catalogue is a question, and one with a mere neighbour is none', async () => {
  const rivalsAmong = async (...skus) => {
    const view = viewOf([{ sku: 'BX-1050' }], { items: skus.map((sku) => makeItem(sku)) });
    return rivalsOf(view, (await rowsOn(view, 'SKU: BX-1050', 'QTY: 2'))[0]);
  };
  expect(await rivalsAmong('BX-1050', 'BX-1O50')).toEqual(['BX-1050', 'BX-1O50']);
  expect(await rivalsAmong('BX-1050', 'BX-1057')).toEqual([]);
});

test('a label that names no item says so, and verifies nothing', async () => {
  const view = onLine();
  const rows = await rowsOn(view, 'LOT: 9911B', 'QTY: 24');
  expect(foreseen(view, rows).caution).toBe('No item was read. Check that this is CB-2210');
  expect(accepted(view, rows).unverified).toBe('item');
});

test('duplicate and surplus serials are flagged and left out', async () => {
  const view = await take(onLine({ serialTracked: true, expectedQty: 3 }), 'S/N: KX774222');
  const rows = await rowsOn(
    view,
    'PO451207',
    '1. KX774222',
    '2. KX774223',
    '3. KX774223',
    '4. KX774224',
    '10) KX774225',
  );
  expect(ticked(rows)).toEqual(['KX774223', 'KX774224']);
  expect(flagged(view, rows)).toEqual([
    'KX774222: Already in this task',
    'KX774223: Listed twice',
    'KX774225: Over the 3 expected',
  ]);
});

test('an expiry in two orders waits for the answer', async () => {
  const view = onLine();
  const rows = await rowsOn(view, 'CB-2210', 'EXP 03/04/38');
  expect(rows.map(needsOrder)).toEqual([false, true]);
  expect(accepted(view, withDateOrder(rows, 'mdy')).draft.lots).toMatchObject([{ expiry: '2038-03-04' }]);
});

test('no quantity is guessed among several, or taken when it is no count', async () => {
  const view = onLine();
  expect(ticked(await rowsOn(view, 'QTY: 6', 'Menge: 24'))).toEqual([]);
  const rows = await rowsOn(view, 'CB-2210', 'QTY: 2.5');
  expect(flagged(view, rows)).toEqual(['2.5: Quantity must be a whole number from 0 to 99,999']);
  expect(foreseen(view, rows).caution).toBe('The quantity is not ticked');
});
