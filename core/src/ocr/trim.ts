import { keyOf } from './characters';
import { checkDigitOf } from './formats';
import { partOf } from './geometry';
import { judge } from './judge';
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

/** FedEx prints the four digits of its form's number in the same row as the twelve of the tracking number. */
const FEDEX_ROW = /^(\d{4} +)((?:\d{4} *){3})$|^((?:\d{4} *){3}) +0\d{3}$/;

/** The code in a cell that may hold other print beside it, such as a shelf's check digits after its location. */
export function codeIn(cell: Cell, field: Field, context: ReadContext): Cell {
  const { text } = cell;
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }));
  if (words.length < 2) return cell;
  const whole = judge([cell], field, context);
  if (whole.vouchedBy) return cell;

  const [, form = '', after, before] = (field === 'tracking' && FEDEX_ROW.exec(text)) || [];
  const number = after ?? before;
  if (number && checkDigitOf(keyOf(number), field))
    return partOfCell(cell, form.length, form.length + number.length);

  const known = words
    .flatMap(({ start }, at) => words.slice(at).map(({ end }) => partOfCell(cell, start, end)))
    .filter((part) => listedAs(part.text, field, context));
  return known.sort((a, b) => b.text.length - a.text.length)[0] ?? cell;
}
