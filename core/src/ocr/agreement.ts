import { editDistance } from './align';
import { keyOf } from './characters';
import { axesOf, centreOf, heightOf, lengthOf, seenFrom } from './geometry';
import type { Cell } from './look';
import { spell, type Evidence } from './slots';
import type { Quad } from './types';

export function isSamePlace(a: Quad, b: Quad): boolean {
  const { x, y } = seenFrom(axesOf(a), centreOf(b));
  return Math.abs(x) < lengthOf(a) / 2 + heightOf(a) && Math.abs(y) < heightOf(a) / 2;
}

/** The share of their characters in which two reads differ. */
const differenceOf = (a: Cell, b: Cell): number =>
  editDistance(keyOf(a.text), keyOf(b.text)) / Math.max(keyOf(a.text).length, keyOf(b.text).length, 3);

/** True when two looks found a similar text in the same place. */
export const isSameValue = (a: Cell, b: Cell): boolean =>
  isSamePlace(a.quad, b.quad) && differenceOf(a, b) < 0.7;

/** True when two reads differ by no more than a slip or two, as reads of sharp print do. */
export const isMuchTheSame = (a: Cell, b: Cell): boolean => differenceOf(a, b) < 0.34;

/** True when there are several reads and no difference between them, so that another look would add little. */
export function agree(reads: readonly Evidence[]): boolean {
  return reads.length > 1 && new Set(reads.map((read) => keyOf(spell(read)))).size === 1;
}
