import { MAX_QUANTITY } from '../../model/fields';
import type { DecimalMark } from '../../wire/import';
import { DIGITS_CUT } from './faults';

const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?)(\d+|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  ',': /^([+-]?)(\d+|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i;

function numberIn(cell: string, mark: DecimalMark): number | undefined {
  const [, sign, whole, fraction = '0'] = SPELLINGS[mark].exec(cell) ?? [];
  return whole === undefined ? undefined : Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}`);
}

/** The decimal mark that a column proves, by holding whole numbers such as `20.0` that read one way only. */
export function provenDecimalMark(cells: Iterable<string>): DecimalMark | undefined {
  const proven = new Set<DecimalMark>();
  for (const cell of cells) {
    const point = numberIn(cell, '.');
    const comma = numberIn(cell, ',');
    if (comma === undefined && Number.isInteger(point)) proven.add('.');
    if (point === undefined && Number.isInteger(comma)) proven.add(',');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

/** What a cell such as `5.000` means under each decimal mark, or null when it has one meaning. */
export function twoMeanings(cell: string): Record<DecimalMark, number> | null {
  const point = numberIn(cell, '.');
  const comma = numberIn(cell, ',');
  return point === undefined || comma === undefined || point === comma ? null : { '.': point, ',': comma };
}

/** The quantity in a cell, or the end of a sentence that says what is wrong with it. Nothing is rounded. */
export function readQuantity(cell: string, mark: DecimalMark | undefined): number | string {
  const [, first, decimals = '', exponent] = SCIENTIFIC.exec(cell) ?? [];
  if (first) {
    // A spreadsheet's scientific format rounds to two decimals or more, so 1.23E+03 may have been 1234.
    const isCut = decimals.length >= 2 && decimals.length < Number(exponent);
    return isCut ? DIGITS_CUT : asQuantity(Number(`${first}.${decimals}e${exponent}`));
  }
  const meanings = twoMeanings(cell);
  if (meanings && !mark) {
    return `can mean ${meanings['.']} or ${meanings[',']}. Write it with no point or comma`;
  }
  return asQuantity(meanings && mark ? meanings[mark] : (numberIn(cell, '.') ?? numberIn(cell, ',')));
}

function asQuantity(value: number | undefined): number | string {
  if (value === undefined) return 'is not a number';
  if (!Number.isInteger(value)) return 'is not a whole number';
  if (value < 0 || value > MAX_QUANTITY) return 'must be from 0 to 99,999';
  return Math.abs(value);
}
