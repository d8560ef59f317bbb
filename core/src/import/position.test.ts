import { expect, test } from 'vitest';
import { positionFromCode, positionOf } from './position';

const parts = ({ zoneOrder, aisle, bay, level }) => [zoneOrder, aisle, bay, level];
const _ = null;

test.each([
  ['A1-B3', [_, 1, 3, _]],
  ['a1b3', [_, 1, 3, _]],
  ['A1-B3-L2', [_, 1, 3, 2]],
  ['01-03-A-02', [_, 1, 3, 1]],
  ['A-03-02-C', [1, 3, 2, 3]],
  ['2.04.10.1', [2, 4, 10, 1]],
  ['RM1-RACK2-SHELF3', [1, 2, _, 3]],
  ['Aisle 4 Bay 12', [_, 4, 12, _]],
  ['Z2-A1-B3-L4', [2, 1, 3, 4]],
  ['C-12-3', [_, 3, 12, 3]],
  ['B01-02-03', [2, 1, 2, 3]],
])('%s spells a position', (code, expected) => {
  expect(parts(positionFromCode(code))).toEqual(expected);
});

test.each(['', 'B10', 'DOCK', 'DOCK-1', 'BULK-01-02', 'A1119504', 'WH/Stock', '1-12345678', 'IN-QC'])(
  '"%s" spells none',
  (code) => expect(parts(positionFromCode(code))).toEqual([_, _, _, _]),
);

test.each([
  ['A1119504', { aisle: 'A11', bay: '19.0', level: 'c' }, [_, 11, 19, 3]],
  ['A1-B3', { zoneOrder: '2' }, [2, 1, 3, _]],
  ['A1-B3', { aisle: '7' }, [_, 7, _, _]],
  ['A1-B3', { zoneOrder: 'Chilled', aisle: '' }, [_, 1, 3, _]],
])('%s with the columns %o', (code, cells, expected) => {
  expect(parts(positionOf(code, cells))).toEqual(expected);
});
