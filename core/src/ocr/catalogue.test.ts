import { expect, test } from 'vitest';
import { CodeIndex } from '../scan/code-index';
import { itemLookup, knownCode, locationLookup } from './catalogue';

const item = (sku, client, barcodes = []) => ({ id: sku + client, sku, client, barcodes, packs: [] });
const index = new CodeIndex({
  items: [item('Bx-1050', 'Acme', ['4006381333931']), item('ZZ-9', 'Other')],
  locations: [{ id: 'bin', code: 'Bin 12', barcode: '' }],
});

test.each([
  ['BX- 1050', 'Bx-1050'],
  ['04006381333931', '04006381333931'],
  ['ZZ-9', undefined],
  ['BIN 12', undefined],
])("among one client's items, %s is %s", (text, code) => {
  expect(knownCode(text, { lookUp: itemLookup(index, 'Acme') })).toBe(code);
});

test('a location is found with the space in its code', () => {
  expect(knownCode('BIN 12', { lookUp: locationLookup(index) })).toBe('Bin 12');
});
