import { firstLook } from '@warehouse/core/ocr/look';
import { readLabel } from '@warehouse/core/ocr/page/read-label';
import { readLine } from '@warehouse/core/ocr/read-line';
import bwipjs from 'bwip-js/node';
import { beforeAll, expect, test, vi } from 'vitest';
import { loadModels, loadPixels, lookupOf, ort } from '@/tools/bench/ocr/load';
import { drawPlane } from '../pixels/plane';
import { photographed, print } from '../test/print';
import { createPaddleEngine } from './engine';
import { openModel, toTensor } from './onnx';

vi.setConfig({ testTimeout: 60_000, hookTimeout: 60_000 });
let engine;
beforeAll(async () => {
  engine = await createPaddleEngine(ort, loadModels());
});

const sheet = async (...layout) => engine.open(await photographed(...layout));
const line = (text, options) => sheet(60 + 20 * text.length, 80, [print(text, 30, 26)], options);

test('a slanted line of look-alikes is read', async () => {
  const picture = await line('S/N: K5S8B1I74', { degrees: 4 });
  expect((await readLine(picture, { field: 'serial' })).text).toBe('K5S8B1I74');
});

test('an O among digits is read, or else marked and one tap away', async () => {
  const { text, confident, alternatives } = await readLine(await line('KX7O42H93'), { field: 'serial' });
  expect(confident ? [text] : [text, ...alternatives]).toContain('KX7O42H93');
});

test('lower case is kept', async () => {
  expect((await readLine(await line('ab47Kq93e'), { field: 'serial' })).text).toBe('ab47Kq93e');
});

test.each([166, 169, 173])(
  'a code that the frame cuts at pixel %i is not verified as a shorter one',
  async (width) => {
    const request = {
      field: 'sku',
      lookUp: lookupOf(['BX-1050', 'BX-10505']),
      crop: { x: 0, y: 0, width, height: 80 },
    };
    expect(await readLine(await line('BX-10505'), request)).toMatchObject({
      confident: false,
      vouchedBy: null,
    });
  },
);

test.each([21, 31])('a picture shaken by %i pixels is nothing readable', async (shake) => {
  expect(await readLine(await line('KX7742H93', { shake }), { field: 'serial' })).toBeNull();
  const label = [print('SKU: RT-4471\nLOT: 2647A\nS/N: KX7742H93', 30, 26)];
  expect(await readLabel(await sheet(340, 190, label, { shake }))).toBeNull();
});

test('a label on its side is read in order', async () => {
  const label = [print('SKU: RT-4471\nLOT: 2647A\nQTY: 24', 30, 26)];
  const { lines } = await readLabel(await sheet(300, 190, label, { degrees: 270 }));
  expect(lines).toEqual(['SKU: RT-4471', 'LOT: 2647A', 'QTY: 24']);
});

test("a page's small print is found, with each cell of its table apart", async () => {
  const rows = [
    ['Item', 'Lot', 'Qty'],
    ['RT-4471', 'L5541', '6'],
    ['CB-2217', 'L7792', '24'],
    ['ZZ-9935', 'L3468', '3'],
  ];
  const marks = rows.flatMap((cells, row) =>
    cells.map((text, column) => print(text, 150 + 130 * column, 500 + 34 * row, 17)),
  );
  const { cells } = await firstLook(await sheet(1000, 1400, marks, { degrees: 3 }), 'label');
  expect(cells.map(({ text }) => text).sort()).toEqual(rows.flat().sort());
});

test.each([
  ['upca', '036000291452'],
  ['ean13', '4006381333931'],
])('the number under a %s is read with its outer digits', async (bcid, text) => {
  const bars = await bwipjs.toBuffer({ bcid, text, includetext: true, scale: 3, padding: 20 });
  expect((await readLabel(engine.open(await loadPixels(bars)))).items).toMatchObject([
    [{ field: 'sku', text }],
  ]);
});

test('bars alone are nothing readable', async () => {
  const bars = await bwipjs.toBuffer({ bcid: 'code128', text: 'RT-4471', padding: 12 });
  expect(await readLine(engine.open(await loadPixels(bars)), { field: 'serial' })).toBeNull();
});

test.each(['detection', 'recognition'])('the folded %s model gives what the original does', async (name) => {
  const { data } = await photographed(192, 64, [print('RT-4471', 20, 12)]);
  const x = toTensor(
    ort,
    drawPlane(192, name === 'detection' ? 64 : 48, (column, row) => data[4 * (192 * row + column)] / 128 - 1),
  );
  const outputOf = async (session) => (await session.run({ x }))[session.outputNames[0]].data;
  const original = await outputOf(await ort.InferenceSession.create(loadModels()[name]));
  const folded = await outputOf(await openModel(ort, loadModels()[name]));
  expect(original.some((probability) => probability > 0.9)).toBe(true);
  expect(folded.reduce((most, value, i) => Math.max(most, Math.abs(value - original[i])), 0)).toBeLessThan(
    0.002,
  );
});
