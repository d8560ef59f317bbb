export interface WordMatch<T> {
  term: T;
  end: number;
  /** False when a letter was wrong, lost or added. */
  exact: boolean;
}

/** Every term of a list that starts at `from`, longest first. */
export type WordFinder<T> = (text: string, from: number) => WordMatch<T>[];

/** Small print is misread too: L0T, SER1AL, OTY. */
const TWINS: Record<string, string> = { '0': 'O', Q: 'O', '1': 'I', L: 'I', '|': 'I', '5': 'S', '8': 'B' };
const SEPARATOR = /[ .'’/&_-]/;
const SHORTEST_MISSPELT = 5;

function folded(character: string): string {
  const capital = character.normalize('NFD')[0]!.toUpperCase();
  return TWINS[capital] ?? capital;
}

export const wordKey = (words: string): string => [...words.replace(/[^\p{L}\d]/gu, '')].map(folded).join('');

const withOneLetterLess = (key: string): string[] =>
  [...key].map((_, at) => key.slice(0, at) + key.slice(at + 1));

export const wordsIn = (list: string): string[] => list.split(/,\s*/);

/** Finds words however they are spaced, punctuated or accented, and longer ones with one slip in them. */
export function wordFinder<T>(terms: readonly (readonly [word: string, term: T])[]): WordFinder<T> {
  const keys = terms.map(([word]) => wordKey(word));
  const exact = new Map<string, T[]>();
  keys.forEach((key, at) => exact.set(key, [...(exact.get(key) ?? []), terms[at]![1]]));
  // Two words are one slip apart when they are the same after each has lost at most a letter. The earlier term wins.
  const misspelt = new Map(
    keys
      .flatMap((key, at) =>
        key.length < SHORTEST_MISSPELT
          ? []
          : [key, ...withOneLetterLess(key)].map((short) => [short, at] as const),
      )
      .reverse(),
  );
  const longest = Math.max(...keys.map(({ length }) => length));

  return (text, from) => {
    const matches: WordMatch<T>[] = [];
    let [key, digits] = ['', 0];
    for (let end = from + 1; end <= text.length && key.length <= longest; end++) {
      const character = text[end - 1]!;
      if (key && SEPARATOR.test(character)) continue;
      if (!/[A-Z\d]/.test(folded(character))) break;
      key += folded(character);
      if (/\d/.test(character)) digits++;
      if (2 * digits > key.length) continue;

      const spelt = exact.get(key) ?? [];
      matches.unshift(...spelt.map((term) => ({ term, end, exact: true })));
      const endsWord = /^\p{L}{2}(?![\p{L}\d])/u.test(text.slice(end - 2, end + 1));
      // A short word after a whole term is another word, and no slip: "Qty/Box" is not "Qty B/O".
      if (matches.some((match) => match.exact && /^\W+\w{1,3}$/.test(text.slice(match.end, end)))) continue;
      if (spelt.length > 0 || !endsWord || /\b\d+\b/.test(text.slice(from, end))) continue;
      const near = [key, ...withOneLetterLess(key)].flatMap((short) => misspelt.get(short) ?? []);
      if (near.length > 0) matches.unshift({ term: terms[Math.min(...near)]![1], end, exact: false });
    }
    return matches;
  };
}
