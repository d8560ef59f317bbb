/** Cuts a list into runs that each weigh about `limit`, so that work on one never holds the server for long. */
export function* slicesOf<T>(
  list: Iterable<T>,
  weightOf: (entry: T) => number,
  limit: number,
): Generator<T[]> {
  let slice: T[] = [];
  let weight = 0;
  for (const entry of list) {
    slice.push(entry);
    weight += weightOf(entry);
    if (weight < limit) continue;
    yield slice;
    [slice, weight] = [[], 0];
  }
  if (slice.length > 0) yield slice;
}
