import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLabel } from './read-label';
import { box, pictureOf, rows, turned } from './test/pictures';

/** The suggestions in reading order. One that is not sure ends in a question mark. */
async function mapped(boxes, request) {
  const values = (await readLabel(pictureOf(boxes), request)).flatMap((line) => line.values);
  return values.flatMap(({ field, text, sure }) => (field ? `${field}=${text}${sure ? '' : '?'}` : []));
}

const LAYOUTS = {
  beside: rows('Northern Freight', 'P/N: RT-4471', 'Lot No. 2647A', 'QTY 24 PCS', 'EXP 2031-04-02'),
  above: rows('ITEM', 'RT-4471', 'BATCH', '2647A', 'NET WT 3.5 KG', 'Quantity', '24'),
  table: rows(['SKU', 'RT-4471'], ['PO', '7719203'], ['LOT', '2647A'], ['QTY', '24']),
  'one line': rows('SKU: RT-4471 LOT: 2647A QTY: 24'),
  'two columns': rows(
    'Northern Freight and Forwarding, Rotterdam',
    ['Part No.', 'QTY'],
    ['RT-4471', '24'],
    ['LOT', 'DATE'],
    ['2647A', '2031-04-02'],
  ),
};

test.each(Object.keys(LAYOUTS).flatMap((name) => [0, 9, 90, 183].map((degrees) => [name, degrees])))(
  'captions %s, turned by %i degrees',
  async (name, degrees) => {
    expect(await mapped(turned(LAYOUTS[name], degrees))).toEqual(['sku=RT-4471', 'lot=2647A', 'quantity=24']);
  },
);

test('columns under a heading are listed one after the other', async () => {
  const lines = await readLabel(pictureOf(LAYOUTS['two columns']));
  expect(lines.slice(1).map(({ text }) => text)).toEqual([
    'Part No.',
    'RT-4471',
    'LOT',
    '2647A',
    'QTY',
    '24',
    'DATE',
    '2031-04-02',
  ]);
});

test('GS1 text is split, and an element that the scan parser refuses is not ticked', async () => {
  expect(await mapped(rows('(01) 04006381333931 (17) 310402 (1O) L7', '(21)KX7742(37)12'))).toEqual([
    'sku=04006381333931',
    'lot=L7',
    'serial=KX7742',
    'quantity=12',
  ]);
  expect(await mapped(rows('(01)0400638'))).toEqual(['sku=0400638?']);
});

test.each([
  ['QTY: 1O', ['quantity=10']],
  ['QTY: 2.5', ['quantity=2.5?']],
  ['QTY: 1,200', ['quantity=1,200?']],
  ['QTY: -3', ['quantity=-3?']],
  ['QTY: 2 12', ['quantity=212?']],
  ['THIS ITEM IS FRAGILE', []],
  ['MODEL: AX-4400', []],
  ['1Z 999 AA1 01 2345 6784', ['tracking=1Z999AA10123456784']],
  ['S/N: KX774223, KX774260', ['serial=KX774223', 'serial=KX774260']],
])('%s gives %j', async (text, suggestions) => {
  expect(await mapped(rows(text))).toEqual(suggestions);
});

test('the groups of digits under a barcode are one number', async () => {
  expect(
    await mapped([box('4', 100), box('006381', 130), box('333931', 220)], { catalogue: ['4006381333931'] }),
  ).toEqual(['sku=4006381333931']);
});

test('a list of serials ends where other text begins', async () => {
  expect(await mapped(rows('S/N:', 'KX774223', '9TR4H7742A', 'Box 4 of 11', 'DC 18V 3.8A'))).toEqual([
    'serial=KX774223',
    'serial=9TR4H7742A',
  ]);
});

test('a sheet of 20 serials goes in at once, and they settle each other', async () => {
  const serials = Array.from({ length: 20 }, (_, index) => `KX${774_203 + 37 * index}`);
  const printed = serials.with(0, 'KX7742O3');
  const sheet = rows(...printed.slice(0, 10).map((serial, row) => [serial, printed[row + 10]]));
  expect(await mapped(sheet, { serialTracked: true })).toEqual(serials.map((serial) => `serial=${serial}`));
  expect(await mapped(sheet)).toEqual(serials.map((serial) => `serial=${serial}?`));
});

test('a value that one look overlooks is still listed', async () => {
  const lines = await readLabel(pictureOf(rows('LOT: 2647A', ''), rows('', 'QTY: 24')));
  expect(lines.map(({ text }) => text)).toEqual(['LOT: 2647A', 'QTY: 24']);
});

test("another item's label keeps its own SKU", async () => {
  expect(await mapped(rows('SKU: RT-447I'), { expected: ['RT-4471'] })).toEqual(['sku=RT-447I']);
});

test('specks and bars are nothing readable', async () => {
  expect(await readLabel(pictureOf(rows('x', '|Il1||lI', '7-')))).toEqual([]);
});

test('any text gives lines with text, and at most three alternatives', async () => {
  const text = fc
    .array(
      fc.oneof(
        fc.string({ maxLength: 8 }),
        fc.constantFrom('S/N', 'QTY ', '(10)', ' ', '1Z', '|', 'ß', '😀'),
      ),
    )
    .map((parts) => parts.join(''));
  const property = fc.asyncProperty(fc.array(text, { maxLength: 5 }), async (texts) => {
    for (const line of await readLabel(pictureOf(rows(...texts)), { serialTracked: true })) {
      expect(line.text).not.toBe('');
      for (const value of line.values) expect(value.alternatives.length).toBeLessThanOrEqual(3);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
});
