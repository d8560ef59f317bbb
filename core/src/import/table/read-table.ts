import { invalid } from '../../wire/refusal';
import { namedFields } from '../columns/headers';
import type { Steps } from '../steps';
import { filledCells, parsePiece, parseRows, piecesOf, type TableRow } from './parse-rows';

export interface Table {
  /** Empty for a column that has no name. */
  headers: string[];
  rows: TableRow[];
  separator: string;
}

const MAX_COLUMNS = 500;
const SEPARATORS = [',', ';', '\t', '|'];
/** The header is looked for in this many rows. */
const TOP_ROWS = 50;

function checkIsCsv(text: string): void {
  // The readable ones among the first bytes of .xls, and of an .xlsx that has a password.
  if (/^.{1,2}\x11.{1,3}\x1a/.test(text)) {
    throw invalid(
      'file',
      'This is an old or protected workbook. Save it as CSV, or as .xlsx with no password',
    );
  }
  if (text.includes('\0') || /^\s*(%PDF|<[?!a-z]|\[?\s*\{)/i.test(text.slice(0, 100))) {
    throw invalid('file', 'This file is not CSV text. Save it as CSV UTF-8 or .xlsx, then choose that file');
  }
}

/** The table starts at the row that names most fields or, if none does, at the first row that is wide enough. */
function findStart(text: string, separator: string) {
  const [top] = piecesOf(text);
  const rows = top ? parsePiece(top, separator, TOP_ROWS).rows : [];
  const counts = rows.map((row) => namedFields(row.cells));
  const most = Math.max(...counts);
  const named = most > 1 ? most : 0;
  const widths = rows.map((row) => filledCells(row).length);
  const width = [...widths].sort((a, b) => a - b)[Math.floor(widths.length / 2)] ?? 0;
  const start = named ? counts.indexOf(named) : widths.findIndex((filled) => filled > width / 2);
  return { separator, named, width, start, columns: rows[start]?.cells.length ?? 0 };
}

export function columnName({ headers }: Pick<Table, 'headers'>, column: number): string {
  return headers[column] || `Column ${column + 1}`;
}

export function cellsOf({ rows }: Table, column: number): string[] {
  return rows.map((row) => row.cells[column] ?? '');
}

/** A column's first value, short enough to show. */
export function exampleOf({ rows }: Table, column: number): string {
  return rows.find((row) => row.cells[column])?.cells[column]?.slice(0, 60) ?? '';
}

/** A file's header and its first `limit` rows. Throws a `Refusal` that names the cause when it is no table. */
export function* readTable(text: string, limit: number): Steps<Table> {
  checkIsCsv(text);

  // Title rows mislead Papa Parse's own guess, so the separator is the one that gives the best header.
  const { separator, named, start, columns } = SEPARATORS.map((mark) => findStart(text, mark)).reduce(
    (best, next) => ((next.named - best.named || next.width - best.width) > 0 ? next : best),
  );
  if (columns > MAX_COLUMNS) throw invalid('file', `A file can have at most ${MAX_COLUMNS} columns`);
  const parsed = yield* parseRows(text, separator, start + 1 + limit);
  const first = parsed[start];
  if (!first) throw invalid('file', 'This file is empty');

  // A first row with a digit in it is data, which would be lost if it were taken for a header.
  const isData = columns === 1 ? /\d/ : /^\d[\d.,]*$/;
  const hasHeader = named > 0 || !first.cells.some((cell) => isData.test(cell));
  const rows = parsed.slice(hasHeader ? start + 1 : start).slice(0, limit);
  if (rows.length === 0) throw invalid('file', 'This file has no rows under its header');

  const spilled = rows.find(({ cells }) => cells.length > columns && cells.slice(columns).some(Boolean));
  if (spilled) {
    const advice = `Put quotation marks around any value with ${separator === '\t' ? 'a tab' : `"${separator}"`} in it`;
    throw invalid('file', `Row ${spilled.number} has more cells than row ${first.number}. ${advice}`);
  }
  return { headers: first.cells.map((cell) => (hasHeader ? cell : '')), rows, separator };
}
