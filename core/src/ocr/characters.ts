/** The form in which reads are compared. Printers group a code with spaces, and engines drop or add them. */
export const keyOf = (text: string): string => text.replace(/\s/g, '').toUpperCase();

/** A code with 9 for each digit and A for each letter. */
export const shapeOf = (key: string): string => key.replace(/[A-Z]/g, 'A').replace(/\d/g, '9');

export const countOf = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** The number of letters and digits. */
export const substanceOf = (text: string): number => countOf(text, /[a-z\d]/gi);

/** Pairs of characters, with how often an engine that reads one is looking at the other. */
const CONFUSIONS: readonly (readonly [string, number])[] = [
  ['0O', 0.3],
  ['5S 8B', 0.015],
  ['2Z 6G 0D 0Q OQ OD 08 UV', 0.005],
  ['68 56 38 89 17 4A 7T IT IL 1L IJ MN HM MW EF CG VY -. -_', 0.001],
];

/** What else a character may be, with its odds. */
export const LOOK_ALIKES: Record<string, Record<string, number>> = {
  I: { '1': 0.15 },
  '1': { I: 0.03 },
  l: { '1': 0.9, I: 0.9 },
  '|': { '1': 2, I: 2, '': 2 },
  '!': { '1': 2, I: 2, '': 1 },
  o: { '0': 0.5 },
  i: { '1': 0.3 },
  s: { '5': 0.05 },
  $: { S: 1, '5': 0.3 },
  Ø: { '0': 5 },
};

for (const [pairs, odds] of CONFUSIONS) {
  for (const [a = '', b = ''] of pairs.split(' ')) {
    (LOOK_ALIKES[a] ??= {})[b] = odds;
    (LOOK_ALIKES[b] ??= {})[a] = odds;
  }
}

/** One typeface's O or I is another's 0 or 1. */
export const TWINS: Record<string, string> = { '0': 'O', O: '0', I: '1', '1': 'I' };

export const withDigitTwins = (text: string): string => text.replace(/O/gi, '0').replace(/I/g, '1');

/** A small l, i or o with no other small letter beside it is more often a misread 1, I or 0. */
export const hasStraySmallLetter = (text: string): boolean =>
  /[lio]/.test(text) && !/[a-hjkmnp-z]/.test(text);
