import { gtinForms } from '../scan/gtin';
import { countOf, withDigitTwins } from './characters';
import { checkDigitOf } from './formats';
import type { Candidate } from './slots';
import type { Field } from './types';

const BARS = `[1IJl|!"'()[\\]:*,.<>-]{0,2}`;

/** The groups of digits under EAN-13, UPC-A, UPC-E and EAN-8. */
const LAYOUTS = [
  [1, 6, 6],
  [1, 5, 5, 1],
  [1, 6, 1],
  [4, 4],
];

/** Every way to take groups of these sizes from a text that has bars between them. */
function groupings(text: string, [size, ...sizes]: number[]): string[] {
  const most = new RegExp(`^${BARS}`).exec(text)![0].length;
  if (!size) return most === text.length ? [''] : [];
  return Array.from({ length: most + 1 }, (_, skip) => {
    const group = text.slice(skip, skip + size);
    return group.length === size && /^\d+$/.test(group)
      ? groupings(text.slice(skip + size), sizes).map((rest) => group + rest)
      : [];
  }).flat();
}

/** The product numbers that a text may be, if the long bars between a barcode's digits were read as characters. */
function withoutGuardBars(text: string): string[] {
  if (!/\d{4}/.test(text) || gtinForms(text).length > 0) return [];
  const readings = new Set(LAYOUTS.flatMap((layout) => groupings(text, layout)));
  return [...readings].filter((digits) => gtinForms(digits).length > 0);
}

const LETTERS = 'OIZSGBQDL';
const DIGITS = '012568001';

/** Where UPS and S10 numbers have digits (9), letters (A) or either. */
const MOULDS = ['9A......9999999999', 'AA999999999AA'];

function cast(text: string, mould: string): string {
  const swap = (character: string, from: string, to: string): string =>
    to[from.indexOf(character)] ?? character;
  return [...text.toUpperCase()]
    .map((character, at) =>
      mould[at] === '9'
        ? swap(character, LETTERS, DIGITS)
        : mould[at] === 'A'
          ? swap(character, DIGITS, LETTERS)
          : character,
    )
    .join('');
}

/**
 * Readings that undo one mistake made all along a text. An engine that takes a typeface's 0 for an O does so
 * every time, so five such swaps are hardly rarer than one.
 */
export function repairsOf({ text, weight }: Candidate, field: Field): Candidate[] {
  const numeric = countOf(text, /[\dOI]/gi) >= 0.75 * text.length ? ['9'.repeat(text.length)] : [];
  const moulds = [...numeric, ...(field === 'tracking' ? MOULDS : [])].filter(
    ({ length }) => length === text.length,
  );
  const swapped = [text.replace(/O/gi, '0'), text.replace(/I/g, '1'), withDigitTwins(text)];
  const weighted = (texts: string[], odds: number): Candidate[] =>
    [...new Set(texts)]
      .filter((other) => other !== text)
      .map((other) => ({ text: other, weight: weight * odds }));
  return [
    ...weighted(
      [...swapped, ...moulds.map((mould) => cast(text, mould)).filter((code) => checkDigitOf(code, field))],
      0.02,
    ),
    ...weighted([text.replace(/0/g, 'O')], 0.002),
    ...weighted(field === 'sku' ? withoutGuardBars(text) : [], 0.1),
  ];
}
