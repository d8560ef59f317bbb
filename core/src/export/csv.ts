import Papa from 'papaparse';
import type { Cell } from './table';

/** Without it, Excel reads a UTF-8 file as Windows text. */
export const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

/**
 * Each place where a spreadsheet could see a formula begin. One that splits at another separator than the
 * file's also starts cells in the middle of ours, and takes no notice of our quotes.
 */
const FORMULA_START = /^(?=[\t\r])|(?:^|[,;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

/** With an apostrophe before anything that a spreadsheet would run. */
export function safeForSpreadsheets(row: readonly Cell[]): Cell[] {
  return row.map((cell) => (typeof cell === 'string' ? cell.replace(FORMULA_START, "$&'") : cell));
}

/** Whole rows, so that a long file can be written a part at a time. */
export function csvText(rows: Cell[][], separator: string): string {
  return rows.length === 0 ? '' : Papa.unparse(rows, { delimiter: separator, newline: NEWLINE }) + NEWLINE;
}
