import { expect, test } from 'vitest';
import { mergeEdit } from './merge-edit';

const packs = (units) => ({
  packs: Object.entries(units).map(([barcode, count]) => ({ barcode, units: count })),
});

test.each([
  ['each adds one', { A: 6, B: 12 }, { A: 6, C: 24 }, { A: 6, C: 24, B: 12 }, []],
  ['one removes and the other adds', {}, { A: 6, C: 24 }, { C: 24 }, []],
  ['one resizes and the other adds', { A: 8 }, { A: 6, C: 24 }, { A: 8, C: 24 }, []],
  ['both resize', { A: 8 }, { A: 10, C: 24 }, { A: 8, C: 24 }, ['packs']],
  ['one resizes what the other removed', { A: 8 }, {}, { A: 8 }, ['packs']],
])('packs merge by barcode when %s', (_, mine, theirs, merged, conflicts) => {
  expect(mergeEdit(packs({ A: 6 }), packs(mine), packs(theirs))).toEqual({
    merged: packs(merged),
    conflicts,
  });
});

test('a field that is cleared counts as changed', () => {
  const base = { aisle: 1, bay: 2, barcode: 'L1' };
  expect(mergeEdit(base, { ...base, bay: null, barcode: '' }, { ...base, aisle: 5, barcode: 'L2' })).toEqual({
    merged: { aisle: 5, bay: null, barcode: '' },
    conflicts: ['barcode'],
  });
});
