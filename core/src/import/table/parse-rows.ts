import Papa from 'papaparse';
import { invalid } from '../../wire/refusal';
import type { Steps } from '../steps';

export interface TableRow {
  /** As a spreadsheet numbers it: titles, the header and empty rows all count. */
  number: number;
  cells: string[];
}

/** The text is parsed this many characters at a time, so no row can be longer. */
const PART_LENGTH = 100_000;
const MAX_CELLS = 2_600_000;
const NEEDS_CLEANING = /^['=\s]|\s$|[\u200b\u00a0\x1a０-９]/;

/** `="00123"` and `'00123` are how exports keep a spreadsheet from turning text into a number or a formula. */
function cleanCell(cell: string): string {
  if (!NEEDS_CLEANING.test(cell)) return cell;
  return cell
    .replace(/[\u200b\x1a]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(/^(?:=| +)"([^"]*)"\s*$/, '$1')
    .trim()
    .replace(/^[\d０-９.,．，/:-]+$/, (digits) => digits.normalize('NFKC'))
    .replace(/^'(?=[\d=+@-][^']*$)/, '');
}

export function filledCells({ cells }: TableRow): string[] {
  return cells.filter(Boolean);
}

interface Part {
  /** Those that are not empty. */
  rows: TableRow[];
  /** Where the next part starts in the text. */
  end: number;
  lastNumber: number;
  /** The first row whose quotation marks do not pair up. */
  misquoted?: number;
}

/** Up to `limit` whole rows from the part of the text that follows `previous`. */
export function parsePart(text: string, delimiter: string, limit: number, previous?: Part): Part {
  const start = previous?.end ?? 0;
  const part: Part = { rows: [], end: start, lastNumber: previous?.lastNumber ?? 0 };
  Papa.parse<string[]>(text.slice(start, start + PART_LENGTH), {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const mayBeCut = meta.cursor >= PART_LENGTH && start + PART_LENGTH < text.length;
      if (mayBeCut || part.rows.length >= limit) return parser.abort();
      part.end = start + meta.cursor;
      part.lastNumber += 1;
      if (errors.length > 0) part.misquoted ??= part.lastNumber;
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) part.rows.push({ number: part.lastNumber, cells });
    },
  });
  return part;
}

/** The first `limit` rows that are not empty. */
export function* parseRows(text: string, delimiter: string, limit: number): Steps<TableRow[]> {
  const rows: TableRow[] = [];
  let cellCount = 0;
  let previous: Part | undefined;
  while (rows.length < limit && (previous?.end ?? 0) < text.length) {
    const part = parsePart(text, delimiter, limit - rows.length, previous);
    if (part.misquoted) {
      throw invalid('file', `Row ${part.misquoted} has a stray quotation mark ("). Correct it in the file`);
    }
    if (part.end === (previous?.end ?? 0)) {
      const cause = 'has a stray quotation mark ("), or is longer than 100,000 characters';
      throw invalid('file', `Row ${part.lastNumber + 1} ${cause}. Correct it in the file`);
    }
    for (const row of part.rows) {
      rows.push(row);
      cellCount += row.cells.length;
    }
    if (cellCount > MAX_CELLS) {
      throw invalid(
        'file',
        'This file has over 2.5 million cells. Leave out the columns that are not needed',
      );
    }
    previous = part;
    yield;
  }
  return rows;
}
