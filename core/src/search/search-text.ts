import type { ItemInput, LocationInput } from '../model/catalogue';
import type { TaskLine } from '../model/line';
import type { Task } from '../model/task';
import { itemCodes, locationCodes } from '../scan/lookup-keys';

// What search matches, for the server and the device alike. A record's search text is its values, folded, each
// on a line of its own, with the one that names it first. So a word never matches across two values.
// The server stores the texts of tasks and lines, so a change to how they are made needs a migration.

/** Letters that Unicode does not write as a plain letter with an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
/** Most text has none of this, and needs only its lower case. */
const NEEDS_FOLDING = /[^\n -~]| {2}/;

/** Text as someone types it on any keyboard: `Café` is `cafe`, and `İZMİR` is `izmir`. */
export function fold(value: string): string {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .normalize();
}

/** The second break at the end lets the last character start a trigram in the database's index. */
export function searchText(values: string[]): string {
  const lines = ['', ...values, '', ''];
  const text = lines.join('\n');
  return NEEDS_FOLDING.test(text) ? lines.map(fold).join('\n') : text.toLowerCase();
}

export function itemText(item: ItemInput): string {
  return searchText([...itemCodes(item), item.description, item.client]);
}

export function locationText(location: LocationInput): string {
  return searchText(locationCodes(location));
}

export type TaskValues = Pick<Task, 'reference' | 'tote' | 'client' | 'details'>;

export function taskText({ reference, tote, client, details }: TaskValues): string {
  return searchText([reference, tote ?? '', client, ...details.map(({ value }) => value)]);
}

export type LineValues = Pick<
  TaskLine,
  'sku' | 'added' | 'serials' | 'lots' | 'capturedText' | 'expectedLot'
>;

/**
 * A line's serials, lots and tracking numbers, or nothing when it has none. A line that an operator added also
 * has its SKU here, since that may be a code that no item has.
 */
export function lineText({ sku, added, serials, lots, capturedText, expectedLot }: LineValues): string {
  const captured = capturedText.map((entry) => entry.slice(entry.indexOf(':') + 1));
  const values = [
    ...serials,
    ...lots.map(({ lot }) => lot),
    ...captured,
    expectedLot ?? '',
    added ? sku : '',
  ];
  return values.some(Boolean) ? searchText(values) : '';
}
