import { expect, test } from 'vitest';
import { expiryOf } from './expiry';
import { looksLike } from './looks-like';
import { readScan } from './read-scan';
import { joinReadings, labelValues } from './reading';
import { CAMERA } from './scanner-profile';

const GTIN = '04006381333931';
const SSCC = '340123450000000017';

test.each([
  [`]C102${GTIN}3712\x1d10L7`, GTIN, { packCount: 12, lot: 'L7' }],
  [`(01)${GTIN}(30)12(17)280300`, GTIN, { units: 12, expiry: '2028-03-31' }],
  ['(01) 0 4006381 33393 1 (10) L7', GTIN, { lot: 'L7' }],
  [`]d201${GTIN}1727123110L7\x1d21S1`, GTIN, { lot: 'L7', serial: 'S1', expiry: '2027-12-31' }],
  [`\x1d01${GTIN}10L721S1`, GTIN, { lot: 'L721S1' }],
  [`01${GTIN}15280200310300125010ab`, GTIN, { lot: 'ab', expiry: '2028-02-29' }],
  [`01${GTIN}1528010117280202`, GTIN, { expiry: '2028-02-02' }],
  [`01${GTIN}1728023010L7`, GTIN, { lot: 'L7' }],
  [`01${GTIN}\x1d17280331\x1d10L7\x1d`, GTIN, { lot: 'L7', expiry: '2028-03-31' }],
  [`00${SSCC}02${GTIN}370040`, GTIN, { container: SSCC, packCount: 40 }],
  [']C1240CAP-220\x1d305', 'CAP-220', { units: 5 }],
  [`https://example.com/01/${GTIN}/10/L7`, GTIN, { lot: 'L7' }],
  [
    ']Q1HTTPS://EXAMPLE.COM/shop/01/4006381333931/10/A%2F1/21/S1?utm=x&17=280331&30=6#top',
    GTIN,
    { lot: 'A/1', serial: 'S1', expiry: '2028-03-31', units: 6 },
  ],
  [`https://example.com/00/${SSCC}?02=${GTIN}&37=4`, GTIN, { container: SSCC, packCount: 4 }],
  [`https://example.com/01/${GTIN}/10/%E0`, GTIN, {}],
  ['[)>\x1e06\x1d1PCAP-220\x1dQ20\x1d1T7731\x1e\x04', 'CAP-220', { units: 20, lot: '7731' }],
  [
    '>[)>06\x1dK45\x1dPCAP-220\x1d14D20280331\x1dSA1\x1d4LCN',
    'CAP-220',
    { serial: 'A1', expiry: '2028-03-31' },
  ],
  ['[)>\x1e06\x1dP\x1d1PCAP-220\x1dQ2.5\x1e\x04', 'CAP-220', {}],
  [`]d1[)>\x1e05\x1d01${GTIN}\x1d10L7\x1d3012\x1e\x04`, GTIN, { units: 12, lot: 'L7' }],
  [`(01)${GTIN}(17)2803(10)${'L'.repeat(25)}(30)12`, GTIN, { lot: 'L'.repeat(25), units: 12 }],
  [`01${GTIN}89XX\x1d3012`, GTIN, { units: 12 }],
  [']E04006381333931', '4006381333931', {}],
])('%j names %s, with %j', (scan, code, values) => {
  const reading = readScan(scan);
  expect(reading.codes).toContain(code);
  expect(labelValues(reading)).toEqual(values);
  expect(reading.choices).toBeUndefined();
});

test.each([
  [']C110L7', { lot: 'L7' }],
  ['(17)280331', { expiry: '2028-03-31' }],
  ['1728033110L7', { expiry: '2028-03-31', lot: 'L7' }],
  [`00${SSCC}`, { container: SSCC }],
  // These eight digits are also a valid EAN-8.
  [']C110123454', { lot: '123454' }],
])('%j is a part of a label', (scan, values) => {
  expect(labelValues(readScan(scan, CAMERA))).toEqual(values);
});

test.each([
  '4006381333931',
  '10452',
  '21A7733',
  '3012',
  '17280331',
  '(A) 12',
  '(01)04006381333932(10)L7',
  'https://example.com/01/7',
])('%j is only a code', (scan) => {
  expect(readScan(scan)).toMatchObject({ text: scan, codes: [scan] });
  expect(labelValues(readScan(scan))).toEqual({});
});

test('a bare code that could be GS1 data is offered, and not taken', () => {
  expect(readScan('10L7').ifGs1).toMatchObject({ lot: 'L7' });
  expect(readScan('BX-1050').ifGs1).toBeUndefined();
});

test('a lost separator gives choices, and only what they share is read', () => {
  const reading = readScan(`01${GTIN}1728033110L721S1`);
  expect(reading.codes).toContain(GTIN);
  expect(labelValues(reading)).toEqual({ expiry: '2028-03-31' });
  expect(reading.choices).toMatchObject([{ lot: 'L721S1' }, { lot: 'L7', serial: 'S1' }]);
});

test('a quantity that a lost separator leaves in doubt counts nothing', () => {
  const reading = readScan(`]C102${GTIN}371210L7`);
  expect(labelValues(reading)).toEqual({ units: 0 });
  expect(reading.choices.map(labelValues)).toContainEqual({ packCount: 12, lot: 'L7' });
});

test('a lot that is too long to be one field is never cut unasked', () => {
  const reading = readScan(`01${GTIN}10LOT-ABCD-EFGH21SERIAL-ABCD`);
  expect(labelValues(reading)).toEqual({});
  expect(reading.choices).toMatchObject([{ lot: 'LOT-ABCD-EFGH', serial: 'SERIAL-ABCD' }]);
});

test('format 06 with no separators gives no field', () => {
  const scan = '[)>061PCAP-220Q201T7731';
  expect(readScan(scan)).toEqual({ text: scan, codes: [scan] });
});

test('a scanner that is known to send separators is believed', () => {
  expect(labelValues(readScan(`01${GTIN}10L721S1`, CAMERA))).toEqual({ lot: 'L721S1' });
  expect(labelValues(readScan(`01${GTIN}10L7~21S1`, { separator: '~' }))).toEqual({
    lot: 'L7',
    serial: 'S1',
  });
});

test('the barcodes of one label add up, and those of two labels do not', () => {
  const main = readScan(`(02)${GTIN}(37)12`);
  const joined = joinReadings(main, readScan('(17)280331(10)L7'));
  expect(joined).toEqual({ ...main, lot: 'L7', expiry: '2028-03-31' });
  expect(joinReadings(joined, readScan('(10)L8'))).toBeNull();
});

test.each([
  [[2028, 2], '2028-02-29'],
  [[27, 2, 0], '2027-02-28'],
  [[99, 12, 31], '1999-12-31'],
  [[2027, 2, 29], undefined],
  [[2027, 13, 1], undefined],
  [[2027, 0], undefined],
  [[202, 1, 1], undefined],
  [[NaN, 1, 1], undefined],
])('the expiry of %j is %s', (parts, expiry) => {
  expect(expiryOf(...parts)).toBe(expiry);
});

test.each([
  ['036000291452', 'a product barcode'],
  [`(01)${GTIN}`, 'a product barcode'],
  ['https://example.com/support', 'a web address'],
  ['www.example.com', 'a web address'],
  ['00:1A:2B:3C:4D:5E', 'a MAC address'],
  ['001A2B3C4D5E', 'a MAC address'],
  ['001a.2b3c.4d5e', 'a MAC address'],
  ['KX774223', null],
  ['036000291453', null],
  ['(21)036000291452', null],
])('%j looks like %s', (scan, kind) => {
  expect(looksLike(readScan(scan))).toBe(kind);
});
