/** Cuts a list into runs that weigh at most `limit`, so that none holds the server for long. A heavier entry stands alone. */
export function* slicesOf<T>(
  list: Iterable<T>,
  weightOf: (entry: T) => number,
  limit: number,
): Generator<T[]> {
  let slice: T[] = [];
  let weight = 0;
  for (const entry of list) {
    const own = weightOf(entry);
    if (slice.length > 0 && weight + own > limit) {
      yield slice;
      [slice, weight] = [[], 0];
    }
    slice.push(entry);
    weight += own;
  }
  if (slice.length > 0) yield slice;
}
