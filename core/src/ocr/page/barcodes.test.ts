import { expect, test } from 'vitest';
import { among, rows } from '../test/pictures';
import { bars, itemsIn, read } from './test/labels';

const lookUp = among('CAP-220', '04006381333931');
/** In the place of that line of `rows`. */
const onLine = (line, value) => bars(value, 200, 200 + 30 * line);
const firstValue = async (lines, ...barcodes) => (await read(rows(...lines), { barcodes })).items[0][0];

test.each(['KX0742O3', 'SKX0742O3', 'KX0742O3,00A1B2C3D4E5', '1S80WK00F9USKX0742O3'])(
  'the barcode %s makes the print sure, and settles its look-alikes',
  async (barcode) => {
    expect((await firstValue(['S/N: KXO74203'])).confident).toBe(false);
    expect(await firstValue(['S/N: KXO74203', 'MTM: 80WK00F9US'], bars(barcode))).toMatchObject({
      text: 'KX0742O3',
      sure: true,
      confident: true,
      vouchedBy: 'Barcode',
    });
  },
);

test('a barcode that differs from the print beside it wins', async () => {
  expect(await firstValue(['LOT: 2647A'], onLine(1, '2641A'))).toMatchObject({ text: '2641A', sure: true });
  expect(await firstValue(['LOT: 2647A'], onLine(1, '9911B'))).toMatchObject({
    text: '9911B',
    confident: false,
    alternatives: ['2647A'],
  });
});

test("a barcode's first letter is an identifier only where the print says so", async () => {
  expect((await firstValue(['(T) Batch No: Z5315'], bars('TZ5315'))).text).toBe('Z5315');
  expect((await firstValue(['S/N: X774223'], bars('KX774223'))).text).toBe('KX774223');
});

test('a print that lost a character is neither made sure by a longer barcode, nor a second unit', async () => {
  expect((await firstValue(['S/N: X0742O3'], bars('1S80WK00F9USKX0742O3'))).vouchedBy).toBeNull();
  expect(await itemsIn(rows('S/N: KX774223', 'S/N: X774223'))).toEqual(['serial=KX774223 serial=X774223?']);
});

test('a barcode does not choose between a lot and a batch', async () => {
  expect(await itemsIn(rows('Lot 1: 54334265', 'Batch No.: 2013AB'), { barcodes: [bars('2013AB')] })).toEqual(
    ['lot=2013AB?'],
  );
});

test('a barcode answers the caption above it', async () => {
  const barcodes = [onLine(1, 'CAP-220'), onLine(4, '7731'), onLine(7, 'Q20')];
  expect(await itemsIn(rows('Part No.', '', '', 'Lot', '', '', 'Quantity'), { barcodes, lookUp })).toEqual([
    'lot=7731 quantity=20 sku=CAP-220',
  ]);
});

test('in a list, the barcode of a serial that was not read replaces no other', async () => {
  const barcodes = [onLine(1, 'KX774223'), onLine(12, 'KX774225')];
  expect(
    await itemsIn(rows('S/N: KX774223', '', 'S/N: KX774224'), { barcodes, serialTracked: true }),
  ).toEqual(['serial=KX774223 serial=KX774224 serial=KX774225?']);
});

test.each([
  [']C102040063813339313712\x1d10L7\x1d17280300', 'expiry=2028-03-31 lot=L7 quantity=12 sku=04006381333931'],
  ['[)>\x1e06\x1d1PCAP-220\x1dQ20\x1d1T7731\x1e\x04', 'lot=7731 quantity=20 sku=CAP-220'],
  ['[)>\x1e06\x1d1PCAP-999\x1dQ20\x1e\x04', 'quantity=20? sku=CAP-999?'],
  [']C100000123455555555558', 'tracking=000123455555555558'],
  [']C142018974\x1d9200190394156605676708', 'tracking=9200190394156605676708'],
])('%j names its own fields', async (barcode, values) => {
  expect(await itemsIn(rows('Keep dry'), { barcodes: [{ value: barcode, quad: null }], lookUp })).toEqual([
    values,
  ]);
});

test("an order's barcode is not the lot, however close it stands", async () => {
  expect(await itemsIn(rows('PO: 451207', '', 'LOT: 264712'), { barcodes: [onLine(1, '451207')] })).toEqual([
    'lot=264712',
  ]);
});
