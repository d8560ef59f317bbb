import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { makeTask } from '../../test/fixtures';
import { csvQuerySchema } from '../wire/export';
import { csvText, safeForSpreadsheets } from './csv';
import { ownColumns, suggestedPlacement } from './own-columns';
import { standardColumns } from './standard-columns';

const completedAt = '2027-01-04T09:00:00.000Z';
const line = (fields = {}) => ({
  ...makeTask([{ confirmedQty: 2, status: 'done', scannedByName: 'Operator 1' }]).lines[0],
  reference: 'SO-1',
  type: 'picking',
  completedAt,
  ...fields,
});
const fileOf = (lines, table = standardColumns()) =>
  csvText([table.headers, ...lines.flatMap(table.rowsOf)].map(safeForSpreadsheets), table.separator);
const readBack = (fields, additions?) =>
  Papa.parse(fileOf([line(fields)], standardColumns(additions)), { header: true, delimiter: ',' }).data[0];

test('the standard file has 13 columns', () => {
  const blind = line({ type: 'count', expectedQty: null, confirmedQty: 0 });
  expect(fileOf([line(), blind])).toBe(
    'reference,type,lineNo,sku,location,destination,expected,confirmed,status,reason,serials,operator,completedAt\r\n' +
      `SO-1,picking,1,SKU-1,A1-B1,,2,2,done,,,Operator 1,${completedAt}\r\n` +
      `SO-1,count,1,SKU-1,A1-B1,,,0,done,,,Operator 1,${completedAt}\r\n`,
  );
});

test('awkward values read back', () => {
  expect(
    readBack({
      sku: '00123',
      reference: 'Größe "M", blau',
      exceptionReason: 'other: wet\ntorn',
      serials: ['A', 'B', 'C'],
    }),
  ).toMatchObject({
    sku: '00123',
    reference: 'Größe "M", blau',
    reason: 'other: wet\ntorn',
    serials: 'A|B|C',
  });
});

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '=1\n*2'])('%j stays text', (value) => {
  expect(readBack({ sku: value, serials: [value] })).toMatchObject({
    sku: `'${value}`,
    serials: `'${value}`,
  });
});

test('`captured` adds lot and tracking at the end', () => {
  const row = readBack({ capturedText: ['lot:L:7', 'tracking:1Z9', 'lot:L8', 'sku:X'] }, { captured: true });
  expect(Object.entries(row).slice(13)).toEqual([
    ['lot', 'L:7|L8'],
    ['tracking', '1Z9'],
  ]);
});

test.each(['x;=6+6;', ' =2+2', 'a\t@B1', 'a;"=1', 'a\n -1+1', 'a,+1+1'])(
  'no cell of %j is a formula, wherever a spreadsheet splits',
  (value) => {
    const cells = fileOf([line({ sku: value })]).split(/[,;\t\r\n]/);
    expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
  },
);

test('a serial that holds the separator is one serial', () => {
  expect(readBack({ serials: ['A|B', 'A%7CB', '50%'] }).serials.split('|')).toEqual([
    'A%7CB',
    'A%257CB',
    '50%',
  ]);
});

const lots = [
  { lot: 'L7', expiry: null, quantity: 3 },
  { lot: 'L8', expiry: '2028-03-31', quantity: 1 },
];

test('each lot stands once, in step with its expiry and quantity', () => {
  const row = readBack(
    { lots, capturedText: ['lot:L7', 'lot:L8'], client: 'Acme' },
    { lots: true, client: true },
  );
  expect(Object.entries(row).slice(13)).toEqual([
    ['lot', 'L7|L8'],
    ['tracking', ''],
    ['expiry', '|2028-03-31'],
    ['lotQty', '3|1'],
    ['client', 'Acme'],
  ]);
});

describe("a file's own columns", () => {
  const layout = {
    headers: ['Order', 'Item', 'Qty', 'Note'],
    columns: { reference: 0, sku: 1, qty: 2 },
    separator: ';',
  };
  const cells = ['SO-1', '00123', '5,00', 'ring first'];
  const rowsOf = (fields, placement = {}, used = {}) =>
    fileOf(
      [line(fields)],
      ownColumns(layout, { ...suggestedPlacement(layout), ...placement }, { quantity: true, ...used }),
    )
      .trim()
      .split('\r\n');

  test('come back with only the quantity changed', () => {
    expect(rowsOf({ cells })).toEqual(['Order;Item;Qty;Note', 'SO-1;00123;2;ring first']);
    expect(rowsOf({ cells }, { quantity: 'new' })).toEqual([
      'Order;Item;Qty;Note;confirmed',
      'SO-1;00123;5,00;ring first;2',
    ]);
  });

  test('give an added line its codes', () => expect(rowsOf({})[1]).toBe('SO-1;SKU-1;2;'));

  test('have a row for each lot, and one for the units with none', () => {
    expect(rowsOf({ cells, lots, confirmedQty: 5 }, { rowEach: true }, { lot: true, expiry: true })).toEqual([
      'Order;Item;Qty;Note;lot;expiry',
      'SO-1;00123;3;ring first;L7;',
      'SO-1;00123;1;ring first;L8;2028-03-31',
      'SO-1;00123;1;ring first;;',
    ]);
  });

  test('have a row for each serial', () => {
    expect(rowsOf({ cells, serials: ['A|B', 'C'] }, { rowEach: true, serial: 3 }).slice(1)).toEqual([
      'SO-1;00123;1;A|B',
      'SO-1;00123;1;C',
    ]);
  });
});

describe('the range of an export', () => {
  test('a plain date is a whole day, and an instant keeps its moment', () => {
    expect(
      csvQuerySchema.parse({ from: '2027-01-04T00:00:00+02:00', to: '2027-01-04', taskIds: 'a,b' }),
    ).toEqual({
      from: '2027-01-03T22:00:00.000Z',
      to: '2027-01-04T23:59:59.999Z',
      taskIds: ['a', 'b'],
    });
  });

  test('empty parameters are absent', () => {
    expect(csvQuerySchema.parse({ from: '', to: '', taskIds: '' })).toEqual({});
  });

  test.each([{ from: '2027-02-30' }, { to: '04/01/2027' }, { from: '2027-01-05', to: '2027-01-04' }])(
    '%o is refused',
    (query) => expect(csvQuerySchema.safeParse(query).success).toBe(false),
  );
});
