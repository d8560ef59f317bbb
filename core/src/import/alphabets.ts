import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Excel's plain "CSV" is in the code page of the computer that saved it, and the file does not say which. */
const CODE_PAGES = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  macintosh: 'Older Mac',
};

export type Encoding = keyof typeof CODE_PAGES | 'utf-8';

export interface Alphabet {
  encoding: Encoding;
  name: string;
  /** Words of the file, as this alphabet spells them. */
  sample: string;
}

/** A byte order mark, as Excel's UTF-8 and Unicode text have, overrules `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: Encoding = 'utf-8'): string {
  return legacyHookDecode(bytes, encoding);
}

/** The different ways to read a file that is not Unicode, for its owner to choose from. */
export function alphabetChoices(bytes: Uint8Array): Alphabet[] {
  const readings: (Omit<Alphabet, 'sample'> & { words: string[] })[] = [];
  // The samples hold a word for every pair of readings, so that no two choices look alike.
  const telling = new Set([0]);
  for (const [encoding, name] of Object.entries(CODE_PAGES) as [Encoding, string][]) {
    const words = [...new Set(decodeText(bytes, encoding).match(/\w{0,12}[^\0-\x7f][\w\x80-\uffff]{0,12}/g))];
    const differences = readings.map((other) => words.findIndex((word, at) => word !== other.words[at]));
    if (differences.includes(-1) || words.some((word) => /[\x80-\x9f\ufffd]/.test(word))) continue;
    differences.forEach((at) => telling.add(at));
    readings.push({ encoding, name, words });
  }
  return readings.map(({ words, ...reading }) => ({
    ...reading,
    sample: words.filter((_, at) => telling.has(at)).join(', '),
  }));
}
