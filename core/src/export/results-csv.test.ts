import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { makeTask } from '../../test/fixtures';
import { exportQuerySchema } from '../wire/export';
import { resultsHeader, resultsRows } from './results-csv';

const completedAt = '2027-01-04T09:00:00.000Z';
const line = (fields = {}) => ({
  ...makeTask([{ confirmedQty: 2, status: 'done', scannedByName: 'Operator 1' }]).lines[0],
  reference: 'SO-1',
  type: 'picking',
  completedAt,
  ...fields,
});
const readBack = (fields, captured) =>
  Papa.parse(resultsHeader(captured) + resultsRows([line(fields)], captured), { header: true }).data[0];

test('chunks join into one file of 13 columns', () => {
  const blind = line({ type: 'count', expectedQty: null, confirmedQty: 0 });
  expect(resultsHeader() + resultsRows([line()]) + resultsRows([]) + resultsRows([blind])).toBe(
    '\ufeffreference,type,lineNo,sku,location,destination,expected,confirmed,status,reason,serials,operator,completedAt\r\n' +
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

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '=1\n+1'])('%j stays text', (value) => {
  expect(readBack({ sku: value, serials: [value] })).toMatchObject({
    sku: `'${value}`,
    serials: `'${value}`,
  });
});

test('the switch adds lot and tracking at the end', () => {
  const row = readBack({ capturedText: ['lot:L:7', 'tracking:1Z9', 'lot:L8', 'sku:X'] }, true);
  expect(Object.entries(row).slice(13)).toEqual([
    ['lot', 'L:7|L8'],
    ['tracking', '1Z9'],
  ]);
});

describe('the range of an export', () => {
  test('a plain date is a whole day, and an instant keeps its moment', () => {
    expect(
      exportQuerySchema.parse({ from: '2027-01-04T00:00:00+02:00', to: '2027-01-04', taskIds: 'a,b' }),
    ).toEqual({
      from: '2027-01-03T22:00:00.000Z',
      to: '2027-01-04T23:59:59.999Z',
      taskIds: ['a', 'b'],
    });
  });

  test('empty parameters are absent', () => {
    expect(exportQuerySchema.parse({ from: '', to: '', taskIds: '' })).toEqual({});
  });

  test.each([{ from: '2027-02-30' }, { to: '04/01/2027' }, { from: '2027-01-05', to: '2027-01-04' }])(
    '%o is refused',
    (query) => expect(exportQuerySchema.safeParse(query).success).toBe(false),
  );
});
