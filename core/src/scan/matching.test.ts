import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseGs1 } from './gs1';
import { matchesCode, matchesProduct, readProduct } from './matching';

test.each([
  ['036000291452', '0036000291452'],
  ['0036000291452', '036000291452'],
  ['042100005264', '04252614'],
  ['012300000451', '01234531'],
  ['012340000053', '01234543'],
  ['012345000065', '01234565'],
  ['96385074', '00000096385074'],
  ['4006381333931', ']C10104006381333931'],
  ['4006381333931', '\x1d0104006381333931'],
  ['4006381333931', ']E04006381333931'],
  ['4006381333931', '(01) 04006381333931 (10) L7'],
  ['Sku-1', '  sKU-1 '],
  [']A1-odd', ']a1-ODD'],
])('item %j matches scan %j', (code, scan) => {
  expect(matchesProduct(scan, [code])).toBe(true);
});

test.each([
  ['00123', '123'],
  ['036000291453', '0036000291453'],
  ['4006381333931', '14006381333938'],
  ['SKU-1', 'SKU-10'],
  ['SKU-1', ''],
])('item %j does not match scan %j', (code, scan) => {
  expect(matchesProduct(scan, [code])).toBe(false);
});

test('a location matches only as written', () => {
  expect(matchesCode(']C0a1-b1', ['A1-B1'])).toBe(true);
  expect(matchesCode('0036000291452', ['036000291452'])).toBe(false);
});

test('a GS1 scan gives its lot and serial', () => {
  expect(readProduct(']d201040063813339311727123110L7\x1d21S1')).toEqual({
    gtins: ['04006381333931'],
    lot: 'L7',
    serial: 'S1',
  });
});

test('a dropped separator is never guessed', () => {
  expect(readProduct('010400638133393110L721S1')).toMatchObject({ lot: 'L721S1', serial: undefined });
  expect(readProduct('010400638133393110LOT-2027-000121SERIAL-0001')).toEqual({ gtins: ['04006381333931'] });
});

test('every GS1 value is a piece of the text that was scanned', () => {
  const scans = fc.string({ unit: fc.constantFrom(...'0123479AZ\x1d'), maxLength: 60 });
  fc.assert(
    fc.property(scans, (scan) =>
      [...(parseGs1(scan) ?? [])].every(([ai, value]) => scan.includes(ai + value)),
    ),
    { seed: 1, numRuns: 1_000 },
  );
});
