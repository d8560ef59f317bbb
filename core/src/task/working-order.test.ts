import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeLocation, makeTask } from '../../test/fixtures';
import { workingOrder } from './working-order';

const at = (zoneOrder, aisle, bay, level) =>
  makeLocation(`${zoneOrder}/${aisle}/${bay}/${level}`, { zoneOrder, aisle, bay, level });
const WALK = [
  at(1, 1, 2, 1),
  at(1, 1, 10, 1),
  at(1, 2, 9, 1),
  at(1, 2, 9, 2),
  at(1, 2, 1, 1),
  at(1, 11, 1, 1),
  at(2, 1, 1, 1),
  makeLocation('B2'),
  makeLocation('b10'),
];
const CODES = [...WALK.map(({ code }) => code), 'unknown'];
const linesAt = (codes) => makeTask(codes.map((locationCode) => ({ locationCode }))).lines;
const order = (type, lines) => workingOrder(type, lines, WALK).map((line) => line.locationCode);

test('picking walks a serpentine from any line order, and other types keep theirs', () => {
  const property = fc.property(fc.shuffledSubarray(CODES, { minLength: CODES.length }), (codes) => {
    expect(order('picking', linesAt(codes))).toEqual(CODES);
    expect(order('count', linesAt(codes))).toEqual(codes);
  });
  fc.assert(property, { seed: 1 });
});

test('a skipped line goes last', () => {
  const lines = linesAt(CODES);
  lines[0].status = 'skipped';
  expect(order('picking', lines)).toEqual([...CODES.slice(1), CODES[0]]);
});
