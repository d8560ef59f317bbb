import Papa from 'papaparse';
import type { TaskLine } from '../model/line';
import type { Task } from '../model/task';
import { parseCaptured } from '../task/captured-text';

/** A line with its task's heading: one row of the results file. */
export type ResultLine = Pick<Task, 'reference' | 'type' | 'completedAt'> &
  Pick<
    TaskLine,
    | 'lineNo'
    | 'sku'
    | 'locationCode'
    | 'destinationCode'
    | 'expectedQty'
    | 'confirmedQty'
    | 'status'
    | 'exceptionReason'
    | 'serials'
    | 'capturedText'
    | 'scannedByName'
  >;

type Columns = Record<string, (line: ResultLine) => string | number | null>;

const COLUMNS: Columns = {
  reference: (line) => line.reference,
  type: (line) => line.type,
  lineNo: (line) => line.lineNo,
  sku: (line) => line.sku,
  location: (line) => line.locationCode,
  destination: (line) => line.destinationCode,
  expected: (line) => line.expectedQty,
  confirmed: (line) => line.confirmedQty,
  status: (line) => line.status,
  reason: (line) => line.exceptionReason,
  serials: (line) => line.serials.join('|'),
  operator: (line) => line.scannedByName,
  completedAt: (line) => line.completedAt,
};

function capturedValues({ capturedText }: ResultLine, wanted: string): string {
  return capturedText
    .map(parseCaptured)
    .filter(({ field }) => field === wanted)
    .map(({ value }) => value)
    .join('|');
}

const COLUMNS_WITH_CAPTURED: Columns = {
  ...COLUMNS,
  lot: (line) => capturedValues(line, 'lot'),
  tracking: (line) => capturedValues(line, 'tracking'),
};

/** Without it, Excel reads a UTF-8 file as Windows text. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Papa Parse's own pattern misses a formula that runs over two lines. */
const FORMULA = /^[=+\-@\t\r]/;

/** The start of the results file. `captured` adds the lot and tracking columns. */
export function resultsHeader(captured: boolean = false): string {
  return BYTE_ORDER_MARK + Object.keys(captured ? COLUMNS_WITH_CAPTURED : COLUMNS).join(',') + NEWLINE;
}

/** Rows to follow the header, or earlier rows, so that a long file can be written in chunks. */
export function resultsRows(lines: readonly ResultLine[], captured: boolean = false): string {
  if (lines.length === 0) return '';
  const cells = Object.values(captured ? COLUMNS_WITH_CAPTURED : COLUMNS);
  const rows = lines.map((line) => cells.map((cell) => cell(line)));
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA }) + NEWLINE;
}
