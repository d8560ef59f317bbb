import Papa from 'papaparse';
import { invalid } from '../../wire/refusal';
import type { Steps } from '../steps';

export interface TableRow {
  /** As a spreadsheet numbers it: titles, the header and empty rows all count. */
  number: number;
  cells: string[];
}

/** The text is parsed this many characters at a time, so no row can be longer. */
const PIECE_LENGTH = 100_000;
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

interface Piece {
  piece: string;
  isLast: boolean;
}

/** The text in pieces, with `\n` at the end of every row. */
export function* piecesOf(text: string): Generator<Piece> {
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    if (text[end] === '\n') end += 1;
    yield {
      piece: text.slice(start, end).replace(/\r\n?/g, '\n').replaceAll('\ufeff', ''),
      isLast: end >= text.length,
    };
  }
}

interface Parsed {
  /** Those that are not empty. */
  rows: TableRow[];
  lastNumber: number;
  /** The start of a row that ends in the next piece. */
  rest: string;
  /** The first row whose quotation marks do not pair up. */
  misquoted?: number;
}

/** Up to `limit` whole rows, from where `previous` left off. */
export function parsePiece(
  { piece, isLast }: Piece,
  delimiter: string,
  limit: number,
  previous?: Parsed,
): Parsed {
  const text = (previous?.rest ?? '') + piece;
  const parsed: Parsed = { rows: [], lastNumber: previous?.lastNumber ?? 0, rest: '' };
  let end = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const mayBeCut = !isLast && meta.cursor >= text.length;
      if (mayBeCut || parsed.rows.length >= limit) return parser.abort();
      end = meta.cursor;
      parsed.lastNumber += 1;
      if (errors.length > 0) parsed.misquoted ??= parsed.lastNumber;
      const cells = data.map((cell) => cell && cleanCell(cell));
      if (cells.some(Boolean)) parsed.rows.push({ number: parsed.lastNumber, cells });
    },
  });
  return { ...parsed, rest: text.slice(end) };
}

/** The first `limit` rows that are not empty. */
export function* parseRows(text: string, delimiter: string, limit: number): Steps<TableRow[]> {
  const rows: TableRow[] = [];
  let cellCount = 0;
  let parsed: Parsed | undefined;
  for (const piece of piecesOf(text)) {
    parsed = parsePiece(piece, delimiter, limit - rows.length, parsed);
    if (parsed.misquoted) {
      throw invalid('file', `Row ${parsed.misquoted} has a stray quotation mark ("). Correct it in the file`);
    }
    for (const row of parsed.rows) {
      rows.push(row);
      cellCount += row.cells.length;
    }
    if (rows.length >= limit) break;
    if (parsed.rest.length > PIECE_LENGTH) {
      const cause = 'has a stray quotation mark ("), or is longer than 100,000 characters';
      throw invalid('file', `Row ${parsed.lastNumber + 1} ${cause}. Correct it in the file`);
    }
    if (cellCount > MAX_CELLS) {
      throw invalid(
        'file',
        'This file has over 2.5 million cells. Leave out the columns that are not needed',
      );
    }
    yield;
  }
  return rows;
}
