import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { Encoding } from '../../wire/import-preview';

/** Excel's plain "CSV" is in the code page of the computer that saved it, and the file does not say which. */
const CODE_PAGES: Record<Exclude<Encoding, 'utf-8'>, string> = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  macintosh: 'Older Mac',
};

export interface Alphabet {
  encoding: Encoding;
  name: string;
  /** Words of the file, as this alphabet spells them. */
  sample: string;
}

/** A byte order mark, as Excel's Unicode files have, overrules `encoding`. */
export function decodeText(bytes: Uint8Array, encoding: Encoding = 'utf-8'): string {
  return legacyHookDecode(bytes, encoding);
}

/** The words in which each byte outside ASCII first occurs. They tell the alphabets apart as well as the whole file. */
function tellingWords(bytes: Uint8Array): Uint8Array {
  const isLetter = (at: number): boolean => /[\w\x80-\xff]/.test(String.fromCharCode(bytes[at] ?? 0));
  const seen = new Set<number>();
  const words: number[] = [];
  for (let at = 0; at < bytes.length; at++) {
    if (bytes[at]! < 0x80 || seen.has(bytes[at]!)) continue;
    let [start, end] = [at, at];
    while (start > at - 12 && isLetter(start - 1)) start -= 1;
    while (end < at + 12 && isLetter(end)) end += 1;
    const word = bytes.subarray(start, end);
    word.forEach((byte) => seen.add(byte));
    words.push(...word, 0x0a);
  }
  return Uint8Array.from(words);
}

/** The different ways to read a file that is not Unicode, for its owner to choose from. */
export function alphabetChoices(bytes: Uint8Array): Alphabet[] {
  const sampled = tellingWords(bytes);
  const readings: (Omit<Alphabet, 'sample'> & { words: string[] })[] = [];
  // The samples hold a word for every pair of readings, so that no two choices look alike.
  const telling = new Set([0]);
  for (const [encoding, name] of Object.entries(CODE_PAGES) as [Encoding, string][]) {
    const words = decodeText(sampled, encoding).split('\n');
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
