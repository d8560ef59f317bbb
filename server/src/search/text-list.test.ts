import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TextList } from './text-list';

test('after any changes, it finds what a plain search of the sorted entries finds', () => {
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'abcdef12\n箱😀'), minLength: 1, maxLength });
  const change = fc.record({
    id: fc.nat(1_500).map(String),
    key: text(4),
    text: text(12),
    removed: fc.nat(4),
  });
  const [list, plain] = [new TextList(), new Map()];
  for (const { removed, ...entry } of fc.sample(change, { seed: 1, numRuns: 5_000 })) {
    plain.delete(entry.id);
    if (removed === 0) list.remove(entry.id);
    else list.put(plain.set(entry.id, entry).get(entry.id));
  }

  const sorted = [...plain.values()].sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  const search = fc.tuple(fc.array(text(5), { maxLength: 2 }), fc.oneof(fc.constant(''), text(2)));
  for (const [terms, after] of fc.sample(search, { seed: 2, numRuns: 300 })) {
    const expected = sorted.filter(
      (entry) => entry.key > after && terms.every((term) => entry.text.includes(term)),
    );
    expect(list.matching(terms, 200, after)).toEqual(expected.slice(0, 200));
  }
  for (const id of plain.keys()) list.remove(id);
  expect(list.matching([], 1)).toEqual([]);
});
