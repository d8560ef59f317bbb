import { expect, test } from 'vitest';
import { quadAround } from '../ocr/geometry';
import { doubtCutOff, doubtCutOffLine } from './cut-off';
import { unsureReading } from './marks';

const PICTURE = { width: 400, height: 400 };
const SURE = { ...unsureReading('SKU-1'), confident: true };
const box = (x, y, direction = { x: 1, y: 0 }) => quadAround({ x, y }, direction, { width: 200, height: 40 });

test('text that stands clear of the frame stays sure, even along its top', () => {
  expect(doubtCutOff(SURE, box(120, 20), PICTURE)).toBe(SURE);
});

test.each([
  ['start', box(103, 200), [0]],
  ['end', box(297, 200), [4]],
  ['end, turned', box(200, 297, { x: 0, y: 1 }), [4]],
])('text that meets the frame at its %s is to be checked there', (_, quad, doubtful) => {
  expect(doubtCutOff(SURE, quad, PICTURE)).toMatchObject({ confident: false, doubtful });
});

test('a caption at the frame casts no doubt on its value', () => {
  const line = { text: 'P/N SKU-1', quad: box(100, 200), values: [SURE] };
  expect(doubtCutOffLine(line, PICTURE)).toEqual(line);
  expect(doubtCutOffLine({ ...line, text: 'SKU-1' }, PICTURE).values[0].confident).toBe(false);
});
