import Papa from 'papaparse';
import { MAX_ROWS } from '../model/fields';
import { TOO_MANY_ROWS } from '../wire/import';
import { invalid } from '../wire/refusal';
import { decodeText, type Encoding } from './alphabets';
import { namedFields } from './headers';

export interface TableRow {
  /** As a spreadsheet numbers it: titles, the header and empty rows all count. */
  number: number;
  cells: string[];
}

export interface Table {
  /** Empty for a column that has no name. */
  headers: string[];
  rows: TableRow[];
}

const MAX_FILE_BYTES = 20_000_000;
const MAX_COLUMNS = 500;
const SEPARATORS = [',', ';', '\t', '|'];
/** The header is looked for in this many rows and characters. */
const TOP_ROWS = 50;
const TOP_LENGTH = 100_000;

/** Call this before reading a file into memory. */
export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw invalid('file', `This file is larger than 20 MB. ${TOO_MANY_ROWS}`);
}

function checkIsCsv(text: string): void {
  // The first bytes of .xlsx and .ods, and the readable ones among those of .xls.
  if (/^(PK\x03\x04|.{1,2}\x11.{1,3}\x1a)/.test(text)) {
    throw invalid(
      'file',
      'This is a spreadsheet workbook, such as .xlsx. Save it as CSV, then choose that file',
    );
  }
  if (text.includes('\0') || /^\s*(%PDF|<[?!a-z]|\[?\s*\{)/i.test(text.slice(0, 100))) {
    throw invalid('file', 'This file is not CSV text. Save it as CSV UTF-8, then choose that file');
  }
}

/** `="00123"` and `'00123` are how exports keep a spreadsheet from turning text into a number or a formula. */
function cleanCell(cell: string): string {
  return cell
    .replace(/[\u200b\ufeff\x1a]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(/^(?:=| +)"([^"]*)"\s*$/, '$1')
    .trim()
    .replace(/^'(?=[\d=+@-][^']*$)/, '');
}

/** The first `limit` rows that are not empty, and the first row whose quotes do not pair up. */
function parseRows(text: string, delimiter: string, limit: number): { rows: TableRow[]; misquoted?: number } {
  const rows: TableRow[] = [];
  let misquoted: number | undefined;
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({ data, errors }, parser) {
      number += 1;
      if (errors.length > 0) misquoted ??= number;
      const cells = data.map((cell) => cell && cleanCell(cell));
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (rows.length >= limit) parser.abort();
    },
  });
  return { rows, misquoted };
}

/** Excel saves a million empty rows when whole columns were formatted. */
function withoutEmptyEnd(text: string, delimiter: string): string {
  let last = text.length - 1;
  while (text[last] === delimiter || text[last] === '\n') last -= 1;
  return text.slice(0, text.indexOf('\n', last) + 1 || text.length);
}

export function filledCells({ cells }: TableRow): string[] {
  return cells.filter(Boolean);
}

/** The table starts at the row that names most fields or, if none does, at the first row that is wide enough. */
function findStart(text: string, delimiter: string) {
  const { rows } = parseRows(text.slice(0, TOP_LENGTH), delimiter, TOP_ROWS);
  const counts = rows.map((row) => namedFields(row.cells));
  const most = Math.max(...counts);
  const named = most > 1 ? most : 0;
  const widths = rows.map((row) => filledCells(row).length);
  const width = [...widths].sort((a, b) => a - b)[Math.floor(widths.length / 2)] ?? 0;
  const start = named ? counts.indexOf(named) : widths.findIndex((filled) => filled > width / 2);
  return { delimiter, named, width, start, columns: rows[start]?.cells.length ?? 0 };
}

/** A file's header and rows. Throws a `Refusal` that names the cause when it cannot be read as a table. */
export function readTable(bytes: Uint8Array, encoding?: Encoding): Table {
  const text = decodeText(bytes, encoding).replace(/\r\n?/g, '\n');
  checkIsCsv(text);

  // Title rows mislead Papa Parse's own guess, so the separator is the one that gives the best header.
  const { delimiter, named, start, columns } = SEPARATORS.map((separator) =>
    findStart(text, separator),
  ).reduce((best, next) => ((next.named - best.named || next.width - best.width) > 0 ? next : best));
  if (columns > MAX_COLUMNS) throw invalid('file', `A file can have at most ${MAX_COLUMNS} columns`);
  const parsed = parseRows(withoutEmptyEnd(text, delimiter), delimiter, start + MAX_ROWS + 2);
  if (parsed.misquoted) {
    throw invalid('file', `Row ${parsed.misquoted} has a stray quotation mark ("). Correct it in the file`);
  }
  const first = parsed.rows[start];
  if (!first) throw invalid('file', 'This file is empty');

  // A first row with a number in it is data, which would be lost if it were taken for a header.
  const hasHeader = named > 0 || !first.cells.some((cell) => /^\d[\d.,]*$/.test(cell));
  const rows = parsed.rows.slice(hasHeader ? start + 1 : start);
  if (rows.length === 0) throw invalid('file', 'This file has no rows under its header');
  if (rows.length > MAX_ROWS) throw invalid('file', TOO_MANY_ROWS);

  const spilled = rows.find((row) => row.cells.slice(columns).some(Boolean));
  if (spilled) {
    const advice = `Put quotation marks around any value with ${delimiter === '\t' ? 'a tab' : `"${delimiter}"`} in it`;
    throw invalid('file', `Row ${spilled.number} has more cells than row ${first.number}. ${advice}`);
  }
  return { headers: first.cells.map((cell) => (hasHeader ? cell : '')), rows };
}
