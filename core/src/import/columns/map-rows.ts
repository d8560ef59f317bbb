import type { ImportField, ImportRow } from '../../wire/import';
import { wordKey } from '../cells/words';
import type { Steps } from '../steps';
import { filledCells, type TableRow } from '../table/parse-rows';
import type { Table } from '../table/read-table';
import { findFormattedCodes, type FormattedCode, withoutNumberFormat } from './formatted-codes';
import type { Mapping } from './mapping';
import { ReportRows } from './report-rows';
import { mergeTakeAndPlace } from './take-place';

/** Odoo's `[CODE] Name`. */
const CODE_AND_NAME = /^\[([^\]]+)\]\s+([^]+)$/;

function toImportRow({ number, cells }: TableRow, { kind, columns, type, reference }: Mapping): ImportRow {
  const row: ImportRow = kind === 'tasks' ? { row: number, type: type ?? '', reference } : { row: number };
  for (const field of Object.keys(columns) as ImportField[]) row[field] = cells[columns[field]!] ?? '';
  const [, sku, name] = CODE_AND_NAME.exec(row.sku ?? '') ?? [];
  if (!sku) return row;
  return {
    ...row,
    sku,
    description: row.description && row.description !== row.sku ? row.description : name,
  };
}

export interface MappedRows {
  rows: ImportRow[];
  /** The numbers of the file's rows that hold no line of their own. */
  passedOver: number[];
  /** The first code that may be a formatted number. */
  formattedCode: FormattedCode | undefined;
}

export function* mapRows(table: Table, mapping: Mapping): Steps<MappedRows> {
  const actionColumn = table.headers.findIndex((header) => wordKey(header) === 'actiontype');
  const report = new ReportRows(table.headers);
  const lines: ImportRow[] = [];
  const actions: string[] = [];
  // A reference on a row of its own heads the lines under it.
  let heading: string | undefined;
  for (const source of table.rows) {
    const row = toImportRow(source, mapping);
    // In a location list, the code that makes a row a line is the location's.
    if (report.isLine(source, mapping.kind === 'locations' ? { sku: row.location } : row)) {
      lines.push(heading && !row.reference ? { ...row, reference: heading } : row);
      actions.push(source.cells[actionColumn]?.toLowerCase() ?? '');
      heading = undefined;
    } else if (row.reference && filledCells(source).length === 1 && report.canHead(row.reference)) {
      heading = row.reference;
    }
    yield;
  }
  const rows = actionColumn < 0 || mapping.kind !== 'tasks' ? lines : mergeTakeAndPlace(lines, actions);
  const formatted = findFormattedCodes(rows, mapping);
  const kept = new Set<number | undefined>();
  for (const row of rows) {
    kept.add(row.row);
    if (mapping.plainCodes)
      formatted.forEach(({ field }) => (row[field] = withoutNumberFormat(row[field] ?? '')));
    yield;
  }
  return {
    rows,
    passedOver: table.rows.map(({ number }) => number).filter((number) => !kept.has(number)),
    formattedCode: formatted[0],
  };
}
