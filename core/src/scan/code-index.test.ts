import { expect, test } from 'vitest';
import { CodeIndex } from './code-index';
import { readScan } from './read-scan';

const item = (sku, rest) => ({
  id: `${rest?.client}/${sku}`,
  sku,
  client: '',
  barcodes: [],
  packs: [],
  ...rest,
});
const bin = (code, barcode = '') => ({ id: code, code, barcode });
const find = (index, scan, client = '') => index.find(readScan(scan), client);

const pen = item('PEN', { barcodes: ['4006381333931'] });
const penInCases = { ...pen, packs: [{ barcode: '14006381333938', units: 12 }] };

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
  ['(01)04006381333931', '4006381333931'],
  ['CAP-A', '240CAP-A'],
  ['Sku-1', '  sKU-1 '],
  [']A1-odd', ']a1-ODD'],
])('the item with barcode %j is found by %j', (barcode, scan) => {
  const index = new CodeIndex({ items: [item('A', { barcodes: [barcode] })] });
  expect(find(index, scan)).toMatchObject({ kind: 'item', item: { sku: 'A' }, units: 1 });
});

test.each([
  ['00123', '123'],
  ['036000291453', '0036000291453'],
  ['SKU-1', 'SKU-10'],
  ['SKU-1', ''],
  ['L7', '(01)04006381333931(10)L7'],
])('the item %j is not found by %j', (sku, scan) => {
  expect(find(new CodeIndex({ items: [item(sku)] }), scan)).toEqual({ kind: 'unknown' });
});

test.each([
  ['14006381333938', 12, 12],
  ['(01)14006381333938(10)L7', 12, 12],
  ['(01)14006381333938(30)10', 10, 12],
  ['(02)14006381333938(37)5', 60, 12],
  ['(02)04006381333931(37)5', 5, 1],
  ['(01)94006381333934(30)7', 7, 1],
])('%j counts %i', (scan, units, packUnits) => {
  expect(find(new CodeIndex({ items: [penInCases] }), scan)).toMatchObject({
    kind: 'item',
    units,
    packUnits,
  });
});

test('a case of unknown size is recognised, and a link gives its size', () => {
  const workspace = new CodeIndex({ items: [pen] });
  const barcode = '14006381333938';
  expect(find(workspace, `(01)${barcode}`)).toEqual({ kind: 'case', item: pen, barcode });
  const task = new CodeIndex({ links: [{ barcode, sku: 'pen', units: 6 }] }, workspace);
  expect(find(task, barcode)).toMatchObject({ kind: 'item', item: pen, units: 6 });
});

test('a shared code is a clash, but only within a client', () => {
  const twin = item('TWIN', { barcodes: ['4006381333931'] });
  const theirs = item('PEN', { barcodes: ['4006381333931'], client: 'North' });
  const index = new CodeIndex({ items: [pen, twin, theirs], locations: [bin('A1', 'X'), bin('A2', 'x')] });
  expect(find(index, '4006381333931')).toMatchObject({ kind: 'clash', items: [pen, twin] });
  expect(find(index, '4006381333931', 'north')).toMatchObject({ kind: 'item', item: theirs });
  expect(find(index, 'X')).toMatchObject({ kind: 'clash', locations: [{ code: 'A1' }, { code: 'A2' }] });
  expect(find(index, ']C0a1')).toMatchObject({ kind: 'location', location: { code: 'A1' } });
});

test('one product number in two forms is a clash, unless it is written as a SKU', () => {
  const tape = item('TAPE', { barcodes: ['036000291452'] });
  const glue = item('GLUE', { barcodes: ['0036000291452'] });
  expect(find(new CodeIndex({ items: [tape, glue] }), '036000291452').kind).toBe('clash');
  const numbered = item('0036000291452');
  expect(find(new CodeIndex({ items: [tape, numbered] }), numbered.sku).item).toBe(numbered);
});

test("a task's record hides the workspace's, and changes to the workspace show through", () => {
  const workspace = new CodeIndex({ items: [pen] });
  const task = new CodeIndex({ items: [{ ...pen, barcodes: ['NEW'] }] }, workspace);
  expect([find(task, 'NEW').kind, find(task, '4006381333931').kind]).toEqual(['item', 'unknown']);
  workspace.putLocation(bin('A1', 'OLD'));
  workspace.putLocation(bin('A1', 'LABEL'));
  expect([find(task, 'LABEL').kind, find(task, 'OLD').kind]).toEqual(['location', 'unknown']);
  workspace.remove('A1');
  expect(find(task, 'LABEL').kind).toBe('unknown');
});

test('a SKU that looks like GS1 data gives no lot', () => {
  const scan = '1728033110L7';
  expect(find(new CodeIndex(), scan)).toEqual({ kind: 'part' });
  expect(find(new CodeIndex({ items: [item(scan)] }), scan).reading).toEqual({ text: scan, codes: [scan] });
});
