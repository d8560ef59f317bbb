import { centreOf } from '@warehouse/core/ocr/geometry';
import bwipjs from 'bwip-js/node';
import { readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { photographed, print } from '../test/print';
import { createBarcodeReader } from './barcode-reader';

let readBarcodes;
beforeAll(async () => {
  readBarcodes = await createBarcodeReader(
    readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'),
  );
});

const symbol = async (top, options) => ({
  input: await bwipjs.toBuffer({ scale: 2, ...options }),
  left: 80,
  top,
});

test.each([0, 17, 45, 110])(
  'each barcode of a label turned by %i° is read once, with its separators',
  async (degrees) => {
    const marks = await Promise.all([
      symbol(40, { bcid: 'gs1-128', text: '(01)04006381333931(10)L7(21)S1', height: 6 }),
      symbol(130, { bcid: 'code39', text: 'KX774223', height: 6 }),
      symbol(220, { bcid: 'qrcode', text: '[)>^03006^0291PCAP-220^029Q20^030^004', parse: true }),
    ]);
    const found = await readBarcodes(await photographed(700, 400, marks, { degrees }));
    expect(found.map(({ value }) => value).sort()).toEqual([
      'KX774223',
      '[)>\x1e06\x1d1PCAP-220\x1dQ20\x1e\x04',
      ']C1010400638133393110L7\x1d21S1',
    ]);
  },
);

test('stacked serials of one length are all kept, each in its place', async () => {
  const serials = ['KX774223', 'KX774224', 'KX774225'];
  const marks = await Promise.all(
    serials.map((text, row) => symbol(40 + 46 * row, { bcid: 'code128', text, height: 6 })),
  );
  const found = await readBarcodes(await photographed(400, 220, marks, { degrees: 4 }));
  expect(found.sort((a, b) => centreOf(a.quad).y - centreOf(b.quad).y).map(({ value }) => value)).toEqual(
    serials,
  );
});

test('print alone has no barcodes', async () => {
  expect(await readBarcodes(await photographed(400, 100, [print('IIII 1111 llll', 20, 30)]))).toEqual([]);
});
