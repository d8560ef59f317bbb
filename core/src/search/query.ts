import { barcodeIn } from '../catalogue/named';
import { readScan } from '../scan/read-scan';
import type { ScanReading } from '../scan/reading';
import { fold } from './search-text';

/** What was typed or scanned into a search field. */
export interface Query {
  reading: ScanReading;
  /** A text matches when it holds all of these, in any order. None when the field is blank. */
  words: string[];
  /** The query as a whole value of a search text. */
  whole: string;
  /** The serial, container or lone lot on a scanned label, as whole values. A text with one matches too. */
  labelled: string[];
}

export function parseQuery(typed: string): Query {
  const reading = readScan(typed);
  const { text, serial, container, lot } = reading;
  // Lots repeat from one product to the next, so a label that names its product is searched by that.
  const namesProduct = barcodeIn(typed) !== text;
  const asValue = (value: string): string => `\n${fold(value)}\n`;
  return {
    reading,
    // The longest word is the likeliest to rule a text out.
    words: [...new Set(fold(text).split(' '))].filter(Boolean).sort((a, b) => b.length - a.length),
    whole: asValue(text),
    labelled: [serial, container, namesProduct ? undefined : lot].flatMap((value) =>
      value ? asValue(value) : [],
    ),
  };
}

export function holdsAll(text: string, terms: string[]): boolean {
  for (const term of terms) if (!text.includes(term)) return false;
  return true;
}

/**
 * How closely a text matches, the closest first: its first value (a SKU or a reference), another whole value,
 * whole words in the query's order (`1001` in SO-1001), or parts anywhere.
 */
export const GRADES = ['name', 'value', 'phrase', 'part'] as const;
export type Grade = (typeof GRADES)[number];

const WORD_CHARACTER = /[a-z\d]/;

function holdsPhrase(text: string, phrase: string): boolean {
  for (let at = text.indexOf(phrase); at >= 0; at = text.indexOf(phrase, at + 1)) {
    if (!WORD_CHARACTER.test(text.charAt(at - 1) + text.charAt(at + phrase.length))) return true;
  }
  return false;
}

export function gradeOf(text: string, query: Query): Grade | null {
  if (query.labelled.some((value) => text.includes(value))) return 'value';
  if (!holdsAll(text, query.words)) return null;
  const at = text.indexOf(query.whole);
  if (at >= 0) return at === 0 ? 'name' : 'value';
  return holdsPhrase(text, query.whole.trim()) ? 'phrase' : 'part';
}
