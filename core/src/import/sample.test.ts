import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { workingOrder } from '../task/working-order';
import { SAMPLE_CSV } from './sample';
import { importFile } from './test/import-file';

const wasmBinary = readFileSync(
  createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
);
prepareZXingModule({ overrides: { wasmBinary } });

/** A sheet's barcodes, from the top down and from left to right. */
async function decodeSheet(name) {
  const picture = await sharp(`docs/sample/${name}`).resize(2200).png().toBuffer();
  const found = await readBarcodes(picture, { formats: ['Code128', 'EAN13'] });
  const place = ({ position: { topLeft } }) => topLeft.y * 20 + topLeft.x;
  return found.sort((a, b) => place(a) - place(b)).map(({ text }) => text);
}

const { tasks, items, locations } = importFile(SAMPLE_CSV).plan;

function scansOf({ type, lines }) {
  const numbered = lines.map((line, lineNo) => ({ ...line, lineNo }));
  return workingOrder(type, numbered, locations).flatMap(
    ({ sku, locationCode, destinationCode, expectedQty }) => {
      const { barcodes, serialTracked } = items.find((item) => item.sku === sku);
      const serials = Array(serialTracked ? expectedQty : 0).fill(expect.stringMatching(/^SN/));
      return [locationCode, barcodes[0], destinationCode, ...serials].filter(Boolean);
    },
  );
}

test("the pick's sheet decodes in walking order", async () => {
  expect(await decodeSheet('pick.svg')).toEqual(scansOf(tasks[0]));
});

test('the other sheet decodes to every scan of the other tasks', async () => {
  expect(await decodeSheet('other-tasks.svg')).toEqual(tasks.slice(1).flatMap(scansOf));
});
