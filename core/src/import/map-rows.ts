import type { ImportRow } from '../wire/import';
import { IMPORT_FIELDS } from './fields';
import { findFormattedCodes, type FormattedCode, withPlainCodes } from './formatted-codes';
import { headerMeaning } from './headers';
import type { Mapping } from './mapping';
import { filledCells, type Table, type TableRow } from './read-table';
import { mergeTakeAndPlace } from './take-place';
import { wordKey } from './words';

const TOTAL_WORD = '((grand|sub|overall)[ -]?)?(totals?|sum|summe|gesamt)';
const TOTAL_LABEL = new RegExp(`^${TOTAL_WORD}(:?$|:? )| total$|^\\*+$`, 'i');
/** Stricter, for the SKU column: `TOTAL 5W30` is a product. */
const TOTAL_ALONE = new RegExp(`^${TOTAL_WORD}(:?$| - )`, 'i');
const RULE_OR_UNIT = /^([-=_$€£%]+|\(\D*\)|\[\D*\])$/;
/** Odoo's `[CODE] Name`. */
const CODE_AND_NAME = /^\[([^\]]+)\]\s+([^]+)$/;

function toImportRow({ number, cells }: TableRow, { columns, type, reference }: Mapping): ImportRow {
  const row: ImportRow = { row: number, type, reference };
  for (const field of IMPORT_FIELDS) {
    const column = columns[field];
    if (column !== undefined) row[field] = cells[column] ?? '';
  }
  const [, sku, name] = CODE_AND_NAME.exec(row.sku ?? '') ?? [];
  if (!sku) return row;
  return {
    ...row,
    sku,
    description: row.description && row.description !== row.sku ? row.description : name,
  };
}

/** Totals, ruled lines, units, notes and the header of a later page belong to the report, not to any task. */
function isReportRow(
  source: TableRow,
  { sku, qty, location }: ImportRow,
  headers: readonly string[],
): boolean {
  const filled = filledCells(source);
  if (filled.every((cell) => RULE_OR_UNIT.test(cell))) return true;
  if (!sku) return filled.length === 1 || TOTAL_LABEL.test(filled[0] ?? '');
  // A spreadsheet's total row also adds up SKUs that are numbers.
  if (!location && TOTAL_ALONE.test(/[a-z]/i.test(sku) ? sku : (filled[0] ?? ''))) return true;
  if (/\d/.test(qty ?? '')) return false;
  const isNote = filled.length === 1 && headers.length > 2 && sku.includes(' ');
  const namesFields = headerMeaning(sku)?.field === 'sku' && headerMeaning(qty ?? '')?.field === 'qty';
  return isNote || namesFields || headers.every((header, column) => header === source.cells[column]);
}

function canHead(cell: string): boolean {
  return cell !== '' && ![RULE_OR_UNIT, TOTAL_LABEL, /^page \d/i].some((pattern) => pattern.test(cell));
}

export interface MappedRows {
  /** To send to `POST /import`. */
  rows: ImportRow[];
  /** The numbers of the file's rows that hold no line of their own. */
  passedOver: number[];
  /** The first code that may be a formatted number. */
  formattedCode: FormattedCode | undefined;
}

export function mapRows(table: Table, mapping: Mapping): MappedRows {
  const actionColumn = table.headers.findIndex((header) => wordKey(header) === 'actiontype');
  const lines: ImportRow[] = [];
  const actions: string[] = [];
  // A reference on a row of its own heads the lines under it.
  let heading: string | undefined;
  for (const source of table.rows) {
    const row = toImportRow(source, mapping);
    if (isReportRow(source, row, table.headers)) {
      if (filledCells(source).length === 1 && canHead(row.reference ?? '')) heading = row.reference;
      continue;
    }
    lines.push(heading && !row.reference ? { ...row, reference: heading } : row);
    actions.push(source.cells[actionColumn]?.toLowerCase() ?? '');
    heading = undefined;
  }
  const rows = actionColumn < 0 ? lines : mergeTakeAndPlace(lines, actions);
  const kept = new Set(rows.map(({ row }) => row));
  const formatted = findFormattedCodes(rows, mapping);
  return {
    rows: mapping.plainCodes ? rows.map((row) => withPlainCodes(row, formatted)) : rows,
    passedOver: table.rows.map(({ number }) => number).filter((number) => !kept.has(number)),
    formattedCode: formatted[0],
  };
}
