/** An item of each sequence, or of one where the other has a gap. */
export type Pair<T> = [T | undefined, T | undefined];

/** Lines up two sequences at the least total cost. */
export function align<T>(a: readonly T[], b: readonly T[], cost: (...pair: Pair<T>) => number): Pair<T>[] {
  const columns = b.length + 1;
  const totals = new Float64Array((a.length + 1) * columns);
  const via = (i: number, j: number, takeA: number, takeB: number): number =>
    i < takeA || j < takeB
      ? Infinity
      : totals[(i - takeA) * columns + j - takeB]! +
        cost(takeA ? a[i - 1] : undefined, takeB ? b[j - 1] : undefined);
  for (let i = 0; i <= a.length; i++)
    for (let j = i ? 0 : 1; j < columns; j++)
      totals[i * columns + j] = Math.min(via(i, j, 1, 1), via(i, j, 1, 0), via(i, j, 0, 1));

  const pairs: Pair<T>[] = [];
  for (let i = a.length, j = b.length; i + j > 0;) {
    const total = totals[i * columns + j];
    if (total === via(i, j, 1, 1)) pairs.push([a[--i], b[--j]]);
    else pairs.push(total === via(i, j, 1, 0) ? [a[--i], undefined] : [undefined, b[--j]]);
  }
  return pairs.reverse();
}

export function alignTexts(a: string, b: string): Pair<string>[] {
  return align([...a], [...b], (x, y) => Number(x !== y));
}

export function editDistance(a: string, b: string): number {
  return alignTexts(a, b).filter(([x, y]) => x !== y).length;
}
