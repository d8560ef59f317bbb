import { editDistance } from './align';
import { keyOf } from './characters';
import { centreOf, directionOf, dot, downFrom, heightOf, lengthOf, minus } from './geometry';
import type { Cell } from './look';
import type { Quad } from './types';

export function isSamePlace(a: Quad, b: Quad): boolean {
  const offset = minus(centreOf(b), centreOf(a));
  const along = directionOf(a);
  return (
    Math.abs(dot(offset, along)) < lengthOf(a) / 2 + heightOf(a) &&
    Math.abs(dot(offset, downFrom(along))) < heightOf(a) / 2
  );
}

/** True when two looks found much the same text in the same place. */
export function isSameValue(a: Cell, b: Cell): boolean {
  const longest = Math.max(a.text.length, b.text.length);
  return (
    isSamePlace(a.quad, b.quad) && editDistance(keyOf(a.text), keyOf(b.text)) <= Math.ceil(0.6 * longest)
  );
}

/** True when there are several reads and no difference between them, so that another look would add little. */
export function agree(reads: readonly Cell[]): boolean {
  return reads.length > 1 && new Set(reads.map(({ text }) => keyOf(text))).size === 1;
}
