import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mapQuad } from '../geometry';
import { among, rows, turned } from '../test/pictures';
import { itemsIn, page, read } from './test/labels';

const ON_LINE = { expected: ['CB-2210'], lookUp: among('CB-2210', 'ZZ-9001', 'HD-77', '67890') };
const BOTH = ['lot=L5501 quantity=6 sku=ZZ-9001', 'lot=2647A quantity=24 sku=CB-2210'];

const PAGES = {
  'a bare table': `
    SKU      LOT    QTY
    ZZ-9001  L5501    6
    CB-2210  2647A   24`,
  'a delivery note': `
    Delivery note 4471            Date: 04.01.2027
    Pos  Item No.  Description        Batch  Ordered  Shipped  Price
      1  ZZ-9001   Hex bolt M8 x 40   L5501       10        6   1.20
                   zinc, box of 100
      2  CB-2210   Cable 2 m          2647A       24       24  12.00
                                      Total       34       30`,
  'a German note with the quantity first': `
    Menge   Art.-Nr.  Bezeichnung  Charge
     6 Stk  ZZ-9001   Schraube     L5501
    24 Stk  CB-2210   Kabel        2647A


    67890 Musterstadt`,
  'a header of two lines': `
    Item  Part     Lot     Qty      Qty
    No.   Number   Number  Ordered  Shipped
    10    ZZ-9001  L5501   8        6
    20    CB-2210  2647A   30       24`,
  'lots under their rows': `
    Code     Description   Quantity
    ZZ-9001  Hex bolt          6.00
             Lot: L5501
    CB-2210  Cable            24.00
             Lot: 2647A`,
  'codes inside the description': `
    Description          Lot     Qty
    [ZZ-9001] Hex bolt   L5501     6
    [CB-2210] Cable      2647A    24`,
  'a packing list by cartons': `
    Item Code  Lot    Cartons  Qty/Ctn  Total Qty
    ZZ-9001    L5501  1        6        6
    CB-2210    2647A  2        12       24`,
  'a slip with back orders': `
    Part No  Lot    Ord  Ship  B/O
    ZZ-9001  L5501  6    6     0
    CB-2210  2647A  30   24    6`,
  'a web shop that prints the SKU under the name': `
    Product             Quantity
    Hex bolt            6
    SKU: ZZ-9001
    Lot: L5501
    Cable               24
    SKU: CB-2210
    Lot: 2647A`,
  'a note whose lots add up to their item': `
    Artikel  Bezeichnung       Menge
    ZZ-9001  Schraube          6,000 ST
             Charge: L5501     6,000 ST
    CB-2210  Kabel            24,000 ST
             Charge: 2647A    24,000 ST`,
  'a note with a table of lots under each item': `
    Item     Description               Qty
    ZZ-9001  Total Grip bolt             6
             Batch      Qty
             L5501      6
    CB-2210  Cable                      24
             Batch      Qty
             2647A      24`,
  'a note whose captions stand apart from their values': `
    Item     Description        Qty
    ZZ-9001  Hex bolt             6
             Lot:   L5501
    CB-2210  Cable               24
             Lot:   2647A`,
  'a list with no header': `
    6 x ZZ-9001 Lot L5501
    24 x CB-2210 Lot 2647A`,
  'a mixed carton': `
    SKU: ZZ-9001
    LOT: L5501
    QTY: 6
    SKU: CB-2210
    LOT: 2647A
    QTY: 24`,
  'two cartons side by side': `
    ZZ-9001            CB-2210
    LOT: L5501         LOT: 2647A
    QTY: 6             QTY: 24`,
  'two labels that end in their codes': `
    LOT: L5501
    QTY: 6
    P/N: ZZ-9001


    LOT: 2647A
    QTY: 24
    P/N: CB-2210`,
};

test.each(
  Object.keys(PAGES).flatMap((name) => [
    [name, 0, false],
    [name, -7, false],
    [name, 4, true],
  ]),
)(
  'each item of %s keeps its own values, turned by %i degrees, in whole lines: %s',
  async (name, degrees, whole) => {
    expect(await itemsIn(turned(page(PAGES[name], { whole }), degrees), ON_LINE)).toEqual(BOTH);
  },
);

test('two captions side by side on a label head no table', async () => {
  const label = page(`
    Part No.       Qty
    CB-2210        24
    AX-4400 16GB   Black
    Lot: 2647A`);
  expect(await itemsIn(label, ON_LINE)).toEqual([BOTH[1]]);
});

test('a table needs no columns that line up', async () => {
  expect(await itemsIn(rows('SKU LOT QTY', 'ZZ-9001 L5501 6', 'CB-2210 2647A 24'), ON_LINE)).toEqual(BOTH);
});

test('an empty cell takes nothing from its neighbours', async () => {
  const table = page(`
    SKU      LOT    EXPIRY   QTY
    ZZ-9001                    6
    CB-2210  2647A  12/2027
    HD-77    55012             3`);
  expect(await itemsIn(table, ON_LINE)).toEqual([
    'quantity=6 sku=ZZ-9001',
    'expiry=2027-12-31 lot=2647A sku=CB-2210',
    'lot=55012 quantity=3 sku=HD-77',
  ]);
});

test('a row whose code was not read is not surely the item above it', async () => {
  const table = page(`
    SKU      LOT    QTY
    CB-2210  2647A   24
             L5501    6`);
  expect(await itemsIn(table, ON_LINE)).toEqual([BOTH[1], 'lot=L5501? quantity=6? sku=CB-2210']);
});

test("a table of lots belongs to the page's one item", async () => {
  const table = page(`
    Item: CB-2210

    LOT    QTY
    2647A   24
    2648A    6`);
  expect(await itemsIn(table, ON_LINE)).toEqual([BOTH[1], 'lot=2648A quantity=6 sku=CB-2210']);
});

test('with the header out of the picture, a row still suggests its own quantity', async () => {
  const table = page(`
    ZZ-9001  Hex bolt    6
    CB-2210  Cable      24`);
  expect(await itemsIn(table, ON_LINE)).toEqual(['quantity=6? sku=ZZ-9001', 'quantity=24? sku=CB-2210']);
});

test('twelve rows stay apart on a page that is seen from one side', async () => {
  const numbers = Array.from({ length: 12 }, (_, index) => 11 + index);
  const lines = numbers.map(
    (n) => `    AB-10${n}   Widget                                  L77${n}     ${n}`,
  );
  const flat = page(
    ['    SKU       Description                             Lot      Qty', ...lines].join('\n'),
  );
  const tilt = ({ x, y }) => ({ x: x / (1 + x / 4000), y: 300 + (y - 300) / (1 + x / 4000) });
  const seen = turned(
    flat.map((each) => ({ ...each, quad: mapQuad(each.quad, tilt) })),
    6,
  );
  expect(await itemsIn(seen, { lookUp: among(...numbers.map((n) => `AB-10${n}`)) })).toEqual(
    numbers.map((n) => `lot=L77${n} quantity=${n} sku=AB-10${n}`),
  );
});

test("a code like the line's own is a SKU, though no catalogue has it", async () => {
  expect(await itemsIn(rows('CB-2218', 'LOT: 9911B', 'QTY: 24', 'Replaces CB-2210'), ON_LINE)).toEqual([
    'lot=9911B quantity=24 sku=CB-2218?',
  ]);
});

test("the maker's number beside a known SKU is no second item", async () => {
  expect(
    await itemsIn(rows('Mfr P/N: GRM155R61', 'Cust P/N: CB-2210', 'LOT: 2647A', 'QTY: 24'), ON_LINE),
  ).toEqual([BOTH[1]]);
});

test("in any order of columns, and whichever boxes are missed, no item is ticked with another's values", async () => {
  const cellsOf = (n) => ({
    Pos: String(n + 1),
    'Item No.': `AB-${4411 + n}`,
    Description: ['Hex bolt M8 x 40', 'Cable 2 m', 'Tape, pack of 6'][n % 3],
    Batch: `${77_311 + 13 * n}`,
    Expiry: `${n + 1}/2031`,
    Qty: String(21 + n),
    Price: `${n + 3}.00`,
  });
  const FIELDS = { lot: 'Batch', quantity: 'Qty' };
  const all = Array.from({ length: 7 }, (_, n) => cellsOf(n));
  const lookUp = among(...all.map((cells) => cells['Item No.']));
  const headings = fc
    .shuffledSubarray(Object.keys(all[0]), { minLength: 4 })
    .filter((names) => names.includes('Item No.'));
  const missed = fc.uniqueArray(fc.nat(55), { maxLength: 8 });
  const property = fc.asyncProperty(
    headings,
    missed,
    fc.integer({ min: -8, max: 8 }),
    async (names, gaps, degrees) => {
      const typed = (texts) =>
        `  ${texts.map((text, at) => text.padEnd(names[at] === 'Description' ? 18 : 10)).join('')}`;
      const boxes = page(
        [names, ...all.map((cells) => names.map((name) => cells[name]))].map(typed).join('\n'),
      );
      const { items } = await read(
        turned(
          boxes.filter((_, at) => !gaps.includes(at)),
          degrees,
        ),
        { lookUp },
      );
      for (const values of items) {
        const n = all.findIndex((cells) => values.some(({ text }) => text === cells['Item No.']));
        for (const { field, text } of n < 0
          ? []
          : values.filter(({ sure, field }) => sure && field !== 'sku')) {
          if (field === 'expiry') expect(Number(text.slice(5, 7))).toBe(n + 1);
          else expect(`${field} ${text}`).toBe(`${field} ${all[n][FIELDS[field]]}`);
        }
      }
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 40 });
});
