import { readLabel } from '@warehouse/core/ocr/page/read-label';
import { readLine } from '@warehouse/core/ocr/read-line';
import bwipjs from 'bwip-js/node';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { loadModels, loadPixels, ort } from '@/tools/bench/ocr/load';
import { createPaddleEngine } from './engine';

const FONT = 'node_modules/@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
let engine;

beforeAll(async () => {
  engine = await createPaddleEngine(ort, loadModels());
}, 60_000);

async function printed(text, degrees) {
  const ink = await sharp({
    text: { text, font: 'JetBrains Mono 32', fontfile: FONT, dpi: 72, spacing: 8, rgba: true },
  })
    .extend({ top: 24, bottom: 24, left: 30, right: 30, background: '#0000' })
    .png()
    .toBuffer();
  return engine.open(await loadPixels(await sharp(ink).rotate(degrees, { background: '#0000' }).toBuffer()));
}

test('a slanted line of look-alikes is read', async () => {
  expect((await readLine(await printed('S/N: K5S8B1I74', 4), { field: 'serial' })).text).toBe('K5S8B1I74');
});

test('an O among digits is marked, and at most one tap away', async () => {
  const { text, doubtful, alternatives } = await readLine(await printed('KX7O42H93', 0), { field: 'serial' });
  expect(doubtful).toContain(3);
  expect([text, ...alternatives]).toContain('KX7O42H93');
});

test('a label on its side is read in order', async () => {
  const { items } = await readLabel(await printed('SKU: RT-4471\nLOT: 2647A\nQTY: 24', 270));
  expect(items[0].map(({ field, text }) => [field, text])).toEqual([
    ['sku', 'RT-4471'],
    ['lot', '2647A'],
    ['quantity', '24'],
  ]);
});

test('bars alone are nothing readable', async () => {
  const bars = await bwipjs.toBuffer({ bcid: 'code128', text: 'RT-4471', padding: 12 });
  expect(await readLine(engine.open(await loadPixels(bars)), { field: 'serial' })).toBeNull();
});
