import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { among, box, rows, turned } from '../test/pictures';
import { bars, itemsIn, page, read } from './test/labels';

const KNOWN = { lookUp: among('RT-4471', '4006381333931', '04006381333931') };
const LAYOUTS = {
  beside: rows('Northern Freight', 'P/N: RT-4471', 'Lot No. 2647A', 'QTY 24 PCS', 'MFG 2021-04-02'),
  above: rows('ITEM', 'RT-4471', 'BATCH', '2647A', 'NET WT 3.5 KG', 'Quantity', '24'),
  'in a column': rows(['SKU', 'RT-4471'], ['PO', '7719203'], ['LOT', '2647A'], ['QTY', '24']),
  'in one line': rows('SKU: RT-4471 LOT: 2647A QTY: 24'),
  'in boxes': rows(['Part No.', 'QTY'], ['RT-4471', '24'], ['LOT', 'DATE'], ['2647A', '2031-04-02']),
  'as data identifiers': rows('(1P) RT-4471', '(Q) 24', '(1T) 2647A', '(9D) 2447', '(4L) CN'),
  'as on a reel': rows('(1P)MFG P/N: RT-4471', '(Q)QTY: 24  (D)DC: 2447', '(31T)LOT: 2647A', '(K) PO: 45001'),
  'with no brackets': rows('1P RT-4471', 'QUANTITY:', 'Q 24', '1T 2647A', 'K 37547'),
  'as VDA has them': rows(
    '(8) Sach-Nr. Kunde (P)',
    'RT-4471',
    ['(9) Füllmenge (Q)', '(16) Chargen-Nr. (H)'],
    ['24', '2647A'],
  ),
  'in French': rows('Réf. RT-4471', 'N° de lot : 2647A', 'Quantité : 24', 'Poids net : 3,5 kg'),
  'in Spanish': rows('Artículo: RT-4471', 'Lote: 2647A', 'Cantidad: 24 uds'),
  'in Italian': rows('Codice articolo RT-4471', 'Lotto 2647A', 'Q.tà 24'),
  'in Dutch': rows('Artikelnr. RT-4471', 'Partijnummer: 2647A', 'Aantal 24 stuks'),
  'in two languages': rows('Artikel / Item: RT-4471', 'Charge/Batch No.: 2647A', 'Menge / Qty: 24'),
  misread: rows('Part Numbr: RT-4471', 'L0T: 2647A', 'Quanlity: 24', 'CARTON 3 OF 9'),
  'left out': rows('RT-4471 Wireless router', 'Lot 2647A', '24 pcs'),
};

test.each(Object.keys(LAYOUTS).flatMap((name) => [0, 9, 90, 183].map((degrees) => [name, degrees])))(
  'captions %s, turned by %i degrees',
  async (name, degrees) => {
    expect(await itemsIn(turned(LAYOUTS[name], degrees), KNOWN)).toEqual([
      'lot=2647A quantity=24 sku=RT-4471',
    ]);
  },
);

test.each([
  ['QTY: 1O', 'quantity=10'],
  ['QTY: 2 x 12', 'quantity=24'],
  ['QTY 4X6 PCS', 'quantity=24'],
  ['QTY: 12 x 500 ml', 'quantity=12'],
  ['QTY: 1,200', 'quantity=1200'],
  ['Menge: 1.200 Stk', 'quantity=1200'],
  ['Qté: 16 300', 'quantity=16300'],
  ['QTY: 24.00', 'quantity=24'],
  ['QTY/BOX 20 PCS', 'quantity=20'],
  ['QTY/CTN: 48PCS', 'quantity=48'],
  ['QTY: 2 12', 'quantity=2?'],
  ['QTY: 2 boxes of 12', 'quantity=2?'],
  ['QTY: 25 KG', 'quantity=25?'],
  ['LOT: 2647A 12/2027', 'expiry=2027-12-31 lot=2647A'],
  ['LOT/EXP: 2647A 12/2027', 'expiry=2027-12-31 lot=2647A'],
  ['LOT/EXP: 2647A/2027-12-15', 'expiry=2027-12-15 lot=2647A'],
  ['LOT/EXP: 2647A / 12/27', 'expiry=2027-12-31 lot=2647A'],
  ['EXP/LOT: DEC 2027 2647A', 'expiry=2027-12-31 lot=2647A'],
  ['LOT: 2026-11-04', 'lot=2026-11-04'],
  ['LOT: 2026-11-04 EXP: 2028-11-04', 'expiry=2028-11-04 lot=2026-11-04'],
  ['Ch.-B.: 2647A verw. bis: 03.2028', 'expiry=2028-03-31 lot=2647A'],
  ['B.No.AC-14 M.R.P.Rs.48.75', 'lot=AC-14'],
  ['TRK# 0201 7946 4422 1879', 'tracking=794644221879'],
  ['1Z 999 AA1 01 2345 6784', 'tracking=1Z999AA10123456784'],
  ['S/N: KX774223, KX774260', 'serial=KX774223 serial=KX774260'],
  ['S/N: KX774223 MO: PF9XB7625', 'serial=KX774223'],
  ['SN:KX774223/PN:RT-4471', 'serial=KX774223 sku=RT-4471'],
  ['LOT2647A EXP 0428', 'expiry=2028-04-30 lot=2647A?'],
  ['L: 22145', 'lot=22145'],
  ['MODEL: AX-4400', 'sku=AX-4400?'],
  [
    '(01) 04006381333931 (17) 310400 (1O) L7 (21)KX7742(37)12',
    'expiry=2031-04-30 lot=L7 quantity=12 serial=KX7742 sku=04006381333931',
  ],
])('%s gives %s', async (text, values) => {
  expect(await itemsIn(rows(text), KNOWN)).toEqual([values]);
});

test.each(['QTY: 2.5', 'QTY: -3', 'QTY: 5.000', 'QTY: 250000'])(
  '%s is marked, and never rounded',
  async (text) => {
    const [[quantity]] = (await read(rows(text))).items;
    expect(quantity.confident).toBe(false);
    expect(quantity.text.replace('.', '')).toBe(text.slice(5).replace('.', ''));
  },
);

test.each(['QTY: 00 PCS', '000 pcs'])('%s has lost a digit, and is marked', async (text) => {
  expect((await read(rows(text))).items[0][0]).toMatchObject({ field: 'quantity', confident: false });
});

test("a label's prices show what the point in 5.000 is", async () => {
  const [[quantity]] = (await read(rows('Menge: 5.000', 'Preis 12,50 EUR'))).items;
  expect(quantity).toMatchObject({ text: '5000', confident: true });
});

describe('expiry', () => {
  const expiryOn = async (lines, request) =>
    (await read(rows(...lines), request)).items.flat().find(({ field }) => field === 'expiry');

  test.each([
    'EXP 2028-03-31',
    'EXP: 03/2028',
    'Exp. Date 03/28',
    'EXP03/2028',
    'Use by 2028/03',
    'Best before end: MAR 2028',
    'BB 31MAR28',
    'Expires March 31, 2028',
    'BB/MA 2028 MR 31',
    'MHD: 31.03.28',
    'Mindestens haltbar bis: 31. März 2028',
    'DLC 31/03/2028',
    'CAD: 31-03-28',
    'Scad. O3-2O28',
    'THT 31 mrt 2028',
    'EXPIRY 03/31/28',
    'EXP 20280331',
  ])('%s is 31 March 2028', async (text) => {
    expect(await expiryOn([text])).toMatchObject({ text: '2028-03-31', sure: true, confident: true });
  });

  test('03/04/28 is a question', async () => {
    expect(await expiryOn(['EXP 03/04/28'])).toMatchObject({
      confident: false,
      orders: { dmy: '2028-04-03', mdy: '2028-03-04' },
    });
  });

  test.each([
    [['EXP 03/04/28', 'MFG 03/25/26'], {}, '2028-03-04'],
    [['EXP (DD/MM/YY) 03/04/28'], {}, '2028-04-03'],
    [['MHD 03/04/28'], {}, '2028-04-03'],
    [['EXP 03/04/28'], { dateOrder: 'mdy' }, '2028-03-04'],
    [['EXP 03/04/28', 'MFG 25/03/26'], { dateOrder: 'mdy' }, '2028-04-03'],
  ])('%j with %j settles it', async (lines, request, text) => {
    expect(await expiryOn(lines, request)).toMatchObject({ text, confident: true });
  });

  test.each(['EXP 31/02/2028', 'EXP 2028-13-01', 'EXP 31 FEB 2028', 'MFG 2028-03-31'])(
    '%s is none',
    async (text) => {
      expect(await expiryOn([text])).toBeUndefined();
    },
  );
});

describe('serials', () => {
  const TRACKED = { serialTracked: true };
  const serials = (...texts) => [texts.map((text) => `serial=${text}`).join(' ')];

  test.each([
    [['PO451207', '1. KX774223', '2. KX774224', '3 KX774225', '4.KX774226', '10) KX774223']],
    [['Serial numbers', '(1) KX774223', '(2) KX774224', '(3) KX774225', '4KX774226', '(10) KX774223']],
    [
      [
        'DN551207',
        ['1', 'KX774223'],
        ['2', 'KX774224'],
        ['3', 'KX774225'],
        ['4', 'KX774226'],
        ['5', 'KX774223'],
      ].map((row) => [row].flat().join('    ')),
    ],
    [['No.  Serial', '1    KX774223', '2    KX774224', '3    KX774225', '4    KX774226', '5    KX774223']],
  ])('a list loses its heading and row numbers, and keeps its repeat: %j', async (lines) => {
    expect(await itemsIn(page(lines.map((line) => `  ${line}`).join('\n')), TRACKED)).toEqual(
      serials('KX774223', 'KX774224', 'KX774225', 'KX774226', 'KX774223'),
    );
  });

  test.each([
    ['IMEI1: 490154203237518', 'IMEI2: 356938035643809'],
    ['IMEI: 490154203237518', 'IMEI: 356938035643809'],
    ['490154203237518', '356938035643809'],
    ['MAC: 00A1B2C3D4E5', '$1299.00', '12.50 kg', '2021-03-04', 'Austin, TX 78701', '4002 South Dort Hwy'],
    ['AX-4400-B', 'S/N: KX774223'],
  ])('one serial is one unit, beside %s and %s', async (...others) => {
    expect(await itemsIn(rows('S/N: KX774223', ...others), TRACKED)).toEqual(serials('KX774223'));
  });

  test('with no serial, the first IMEI is the unit', async () => {
    expect(await itemsIn(rows('IMEI 1: 490154203237518', 'IMEI 2: 356938035643809'), TRACKED)).toEqual(
      serials('490154203237518'),
    );
  });

  test('a list under a caption ends where other text begins', async () => {
    expect(await itemsIn(rows('S/N:', 'KX774223', '9TR4H7742A', 'Box 4 of 11', 'DC 18V 3.8A'))).toEqual(
      serials('KX774223', '9TR4H7742A'),
    );
  });

  test('a sheet of 20 goes in at once, and they settle each other', async () => {
    const all = Array.from({ length: 20 }, (_, index) => `KX${774_203 + 37 * index}`);
    const printed = all.with(0, 'KX7742O3');
    const sheet = rows(...printed.slice(0, 10).map((serial, row) => [serial, printed[row + 10]]));
    expect(await itemsIn(sheet, TRACKED)).toEqual(serials(...all));
    expect(await itemsIn(sheet)).toEqual(serials(...all.map((serial) => `${serial}?`)));
  });
});

test('the groups of digits under a barcode are one number', async () => {
  expect(await itemsIn([box('4', 100), box('006381', 130), box('333931', 220)], KNOWN)).toEqual([
    'sku=4006381333931',
  ]);
});

test.each(['BX-1O50', 'BX-1058'])('%s keeps its own SKU on the line of BX-1050', async (sku) => {
  const { items } = await read(rows(`SKU: ${sku}`), {
    expected: ['BX-1050'],
    lookUp: among('BX-1050', 'BX-1O50'),
  });
  expect(items[0][0].text).toBe(sku);
});

test('a SKU that the frame may have cut is not confident', async () => {
  const { items } = await read([box('SKU: BX-1050', 856)], { lookUp: among('BX-1050', 'BX-10505') });
  expect(items[0][0]).toMatchObject({ text: 'BX-1050', confident: false });
});

test('a sentence holds no captions, and specks and bars are nothing readable', async () => {
  expect(
    await itemsIn(
      rows('THIS ITEM IS FRAGILE', 'Quote the serial number in all letters to us', '4002 Dort Hwy'),
    ),
  ).toEqual([]);
  expect(await read(rows('x', '|Il1||lI', '7-'))).toBeNull();
});

test('any text and barcodes give values with text, and at most three alternatives', async () => {
  const pieces = fc.constantFrom(
    'S/N',
    'QTY ',
    'SKU ',
    'LOT ',
    'EXP ',
    '(10)',
    '(Q)',
    ' ',
    '1Z',
    '|',
    'ß',
    '😀',
    '1. ',
    '12/2027',
    '24',
    ' x ',
  );
  const text = fc
    .array(fc.oneof(fc.string({ maxLength: 8 }), pieces, pieces), { maxLength: 6 })
    .map((parts) => parts.join(''));
  const lines = fc.array(fc.array(text, { maxLength: 3 }), { maxLength: 5 });
  const property = fc.asyncProperty(lines, fc.array(text, { maxLength: 2 }), async (texts, codes) => {
    const label = await read(rows(...texts), {
      serialTracked: true,
      barcodes: codes.map((code) => bars(code, 200, 260)),
    });
    for (const value of label?.items.flat() ?? []) {
      expect(value.text).not.toBe('');
      expect(value.alternatives.length).toBeLessThanOrEqual(3);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
});
