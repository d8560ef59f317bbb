import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { itemInputSchema, locationInputSchema } from '../model/catalogue';
import { taskInputSchema } from '../wire/tasks';
import { IMPORT_FIELDS } from './fields';
import { planRows } from './test/import-file';

const row = (cells = {}) => ({
  type: 'picking',
  reference: 'SO-1',
  sku: 'X',
  location: 'A1-B1',
  qty: '1',
  ...cells,
});
const plan = (...rows) => planRows(rows.map(row));
const quantities = ({ tasks }) => tasks.flatMap((task) => task.lines.map((line) => line.expectedQty));

describe('tasks', () => {
  test('rows of one type and reference form one task, in any case and wherever they stand', () => {
    const { tasks, items, locations } = plan(
      {},
      { type: 'Put away' },
      { type: 'PICK', reference: ' so-1 ', sku: 'x', location: 'a1-b1' },
    );
    expect(tasks.map((task) => [task.type, task.reference, task.lines.length])).toEqual([
      ['picking', 'SO-1', 2],
      ['putaway', 'SO-1', 1],
    ]);
    expect([items.length, locations.length]).toEqual([1, 1]);
  });

  test('a blank reference continues the row above, even one that was skipped', () => {
    const { tasks } = plan(
      {},
      { reference: 'SO-2', qty: 'abc', row: 7 },
      { type: '', reference: '', sku: 'Y' },
    );
    expect(tasks[1]).toMatchObject({ reference: 'SO-2', lines: [{ sku: 'Y' }], lostRows: [7] });
  });

  test('a task notes the row that it lost to a misspelt type', () => {
    expect(plan({ type: 'pikcing' }, {}).tasks[0].lostRows).toEqual([1]);
  });

  test('a skipped row creates nothing', () => {
    expect(plan({ qty: 'abc' })).toEqual({
      tasks: [],
      items: [],
      locations: [],
      errors: [{ row: 1, field: 'qty', message: 'Quantity "abc" is not a number' }],
    });
  });

  test('only a put away has a destination', () => {
    const { tasks, locations } = plan(
      { destination: '9' },
      { type: 'putaway', destination: 'A2-B5', aisle: '8' },
    );
    expect(tasks.map((task) => task.lines[0].destinationCode)).toEqual([null, 'A2-B5']);
    expect(locations).toMatchObject([{ code: 'A1-B1' }, { code: 'A2-B5', aisle: 2, bay: 5 }]);
  });

  test.each(['00123', '8136E1', '=1+1', '1.10', 'MAÇÃ'])('the code %s stays text', (sku) => {
    expect(plan({ sku }).items[0].sku).toBe(sku);
  });

  test('an item gathers its details from all its rows', () => {
    const { items } = plan(
      { barcode: '4006381333931.0|B-2' },
      { barcode: '4,006,381,333,931', description: 'Two\nlines', serialTracked: 'TRUE' },
    );
    expect(items).toMatchObject([
      { sku: 'X', description: 'Two lines', barcodes: ['4006381333931', 'B-2'], serialTracked: true },
    ]);
  });
});

test('a case barcode and its quantity make a pack, and a quantity alone makes none', () => {
  const { items } = plan(
    { caseBarcode: '14006381333938', caseQty: '12.0' },
    { caseBarcode: 'N/A', caseQty: '6' },
  );
  expect(items[0].packs).toEqual([{ barcode: '14006381333938', units: 12 }]);
});

test("two clients' orders and items stay apart", () => {
  const { tasks, items } = plan(
    { client: 'North' },
    { client: 'South' },
    { reference: '', sku: 'Y' },
    { client: 'NORTH' },
  );
  expect(tasks.map(({ client, lines }) => `${client} ${lines.length}`)).toEqual(['North 2', 'South 2']);
  expect(items.map(({ client, sku }) => `${client} ${sku}`)).toEqual(['North X', 'South X', 'South Y']);
});

test('a task is due with its earliest line', () => {
  const [task] = plan({ due: '2028-03-31T16:00:00Z' }, { due: '' }, { due: '2028-03-31T16:00+02:00' }).tasks;
  expect(task.dueAt).toBe('2028-03-31T14:00:00.000Z');
});

test('a status covers the rows that continue its order, and a cancelled row needs no quantity', () => {
  const { tasks, errors } = plan(
    { status: 'Canceled', qty: '' },
    { reference: '', status: '', sku: 'Y' },
    { reference: 'SO-2', status: 'ON-HOLD' },
    { reference: 'SO-2', status: 'cancelled', sku: 'Y' },
  );
  expect(errors).toEqual([]);
  expect(tasks).toMatchObject([
    { lines: [], cancelled: [{ sku: 'X' }, { sku: 'Y' }] },
    { lines: [{ sku: 'X' }], cancelled: [{ sku: 'Y' }], onHold: true },
  ]);
});

describe('quantities', () => {
  test.each([
    [
      ['5E+00', '1.2E+01', '1,20E+02', '1E+01'],
      [5, 12, 120, 10],
    ],
    [
      ['20.0', '5,00', '0', '007', '1 200', '99999'],
      [20, 5, 0, 7, 1200, 99999],
    ],
    [
      ['5.000', '2,00'],
      [5000, 2],
    ],
    [
      ['5.000', '1,200.000'],
      [5, 1200],
    ],
    [
      ['1,200', '3.0'],
      [1200, 3],
    ],
  ])('%j are %j', (cells, expected) => {
    expect(quantities(plan(...cells.map((qty) => ({ qty }))))).toEqual(expected);
  });

  test('the decimal mark can be given', () => {
    expect(quantities(planRows([row({ qty: '5.000' })], { decimalMark: '.' }))).toEqual([5]);
    expect(quantities(planRows([row({ qty: '5.000' })], { decimalMark: ',' }))).toEqual([5000]);
  });

  test('one mistyped cell does not settle what the others mean', () => {
    expect(plan({ qty: '5.000' }, { qty: '2.5' }).errors[0].message).toMatch('can mean 5 or 5000');
  });

  test('a blank on a count is a blind count, and 0 is not', () => {
    expect(quantities(plan({ type: 'count', qty: ' ' }, { type: 'count', qty: '0' }))).toEqual([null, 0]);
  });
});

test.each([
  ['qty', '2.5', 'not a whole number'],
  ['qty', '-1', 'from 0 to 99,999'],
  ['qty', '100000', 'from 0 to 99,999'],
  ['qty', '', 'Only a count'],
  ['qty', '5.000', 'can mean 5 or 5000'],
  ['qty', '1e3', 'not a number'],
  ['qty', '1.23E+03', 'cut by a spreadsheet'],
  ['sku', 'X\ud83d', 'SKU'],
  ['location', '#N/A', "a spreadsheet's error"],
  ['status', 'Wave 3', 'is not known'],
  ['due', 'soon', 'is not a date'],
  ['due', '03/04/2028', 'can mean 3 April 2028 or 4 March 2028'],
  ['sku', '', 'SKU is required'],
  ['sku', '4.00638E+12', 'cut by a spreadsheet'],
  ['barcode', '4,00638E+12', 'cut by a spreadsheet'],
  ['sku', 'X'.repeat(101), 'at most 100'],
  ['sku', 'X\0', 'cannot be stored'],
  ['location', 'A1\nB1', 'more than one line'],
  ['description', 'Gr\ufffd\ufffde', 'garbled'],
  ['description', 'GrÃ¶ÃŸe', 'garbled'],
  ['type', 'constructor', 'must be receiving, put away, count or picking'],
  ['reference', '', 'Reference is required'],
  ['serialTracked', 'maybe', 'yes or no'],
])('%s %j is an error', (field, cell, message) => {
  expect(plan({ [field]: cell }).errors).toEqual([
    { row: 1, field, message: expect.stringContaining(message) },
  ]);
});

test('every row ends as one valid line or one error', () => {
  const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[A-C\d., -]{0,12}$/));
  const change = fc.dictionary(fc.constantFrom(...IMPORT_FIELDS), cell, { maxKeys: 3 });
  const property = fc.property(fc.array(change), (changes) => {
    const result = plan(...changes);
    expect(quantities(result).length + result.errors.length).toBe(changes.length);
    result.tasks.forEach((task) => taskInputSchema.parse(task));
    result.items.forEach((item) => itemInputSchema.parse(item));
    result.locations.forEach((location) => locationInputSchema.parse(location));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
