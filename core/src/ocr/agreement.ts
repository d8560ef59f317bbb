import { editDistance } from './align';
import { keyOf } from './characters';
import { centreOf, directionOf, dot, downFrom, heightOf, lengthOf, minus } from './geometry';
import type { Cell } from './look';

/** True when two looks found much the same text in the same place. */
export function isSameValue(a: Cell, b: Cell): boolean {
  const offset = minus(centreOf(b.quad), centreOf(a.quad));
  const along = directionOf(a.quad);
  return (
    Math.abs(dot(offset, along)) < lengthOf(a.quad) / 2 + heightOf(a.quad) &&
    Math.abs(dot(offset, downFrom(along))) < heightOf(a.quad) / 2 &&
    editDistance(keyOf(a.text), keyOf(b.text)) <= Math.ceil(Math.max(a.text.length, b.text.length) * 0.6)
  );
}

/** True when there are several reads and no difference between them, so that another look would add little. */
export function agree(reads: readonly Cell[]): boolean {
  return reads.length > 1 && new Set(reads.map(({ text }) => keyOf(text))).size === 1;
}
