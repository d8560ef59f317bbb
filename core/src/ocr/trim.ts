import { keyOf } from './characters';
import { checkDigitOf } from './formats';
import { partOf } from './geometry';
import type { Cell } from './look';
import { listedAs } from './plausibility';
import { slice } from './slots';
import type { Field, ReadContext } from './types';

/** The characters `from` up to `to` of a cell, with their evidence and their place. */
export function partOfCell(cell: Cell, from: number, to: number): Cell {
  const { text, quad } = cell;
  return {
    ...slice(cell, from, to),
    text: text.slice(from, to),
    quad: partOf(quad, from / text.length, to / text.length),
  };
}

type Span = [from: number, to: number];

/** A code is printed in at most this many groups. */
const MAX_GROUPS = 6;

/** The longest run of whole words that `suits`. */
function longestRun(text: string, suits: (words: string) => unknown): Span | undefined {
  const words = [...text.matchAll(/\S+/g)];
  return words
    .flatMap((first, at) =>
      words.slice(at, at + MAX_GROUPS).map((last): Span => [first.index, last.index + last[0].length]),
    )
    .sort((a, b) => b[1] - b[0] - (a[1] - a[0]))
    .find((span) => suits(text.slice(...span)));
}

/** Where a product barcode's number stands in a row that may also have an add-on, or a margin mark read as a digit. */
export function productNumberIn(text: string): Span | undefined {
  // A part of a longer number passes the check digit one time in ten, so it must be grouped as under an EAN or UPC.
  const isWhole = (words: string): boolean =>
    words === text.trim() || /^\d (\d{6} \d{6}|\d{5} \d{5} \d)$/.test(words);
  return longestRun(text, (words) => isWhole(words) && checkDigitOf(keyOf(words), 'sku'));
}

/** FedEx prints its form's number, four digits that start with 0, before or after the twelve of the tracking number. */
function fedExNumberIn(text: string): Span | undefined {
  if (!/^0\d{3} [\d ]+$|^[\d ]+ 0\d{3}$/.test(text) || keyOf(text).length !== 16) return undefined;
  return longestRun(
    text,
    (words) => keyOf(words).length === 12 && /^0\d{3}$/.test(text.replace(words, '').trim()),
  );
}

/** The code in a cell that may hold other print beside it, such as a shelf's check digits after its location. */
export function codeIn(cell: Cell, field: Field, context: ReadContext): Cell {
  const { text } = cell;
  if (!text.includes(' ') || listedAs(text, field, context)) return cell;
  const number =
    field === 'sku' ? productNumberIn(text) : field === 'tracking' ? fedExNumberIn(text) : undefined;
  if (number) return partOfCell(cell, ...number);
  const known = longestRun(text, (words) => listedAs(words, field, context));
  if (!known) return cell;
  const part = partOfCell(cell, ...known);
  // An engine can put a space inside a longer code, so one space before a few more characters is no clear end.
  const start = !!part.cut?.start || /(^| )[A-Z\d./-]{1,3} $/.test(text.slice(0, known[0]));
  const end = !!part.cut?.end || /^ [A-Z\d./-]{1,3}( |$)/.test(text.slice(known[1]));
  return { ...part, cut: { start, end } };
}
