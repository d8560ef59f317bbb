import type { DecimalMark, ImportRow } from '../wire/import';
import { IMPORT_FIELDS } from './fields';
import { type MappedRows, mapRows } from './map-rows';
import { type Mapping, missingChoices } from './mapping';
import { type ImportPlan, planImport } from './plan-import';
import { provenDecimalMark, twoMeanings } from './quantity';
import type { Table } from './read-table';

interface UnclearQuantity {
  row: ImportRow;
  meanings: Record<DecimalMark, number>;
}

export interface Preview extends MappedRows {
  /** Null until the mapping is complete. */
  plan: ImportPlan | null;
  /** A header or an imported cell has letters that the encoding could not read. Other columns do not matter. */
  hasUnreadLetters: boolean;
  /** The first quantity with two meanings, if the rest of the column does not settle it. */
  unclearQuantity: UnclearQuantity | null;
}

function findUnclearQuantity(rows: readonly ImportRow[]): UnclearQuantity | null {
  if (provenDecimalMark(rows.map((row) => row.qty ?? ''))) return null;
  for (const row of rows) {
    const meanings = twoMeanings(row.qty ?? '');
    if (meanings) return { row, meanings };
  }
  return null;
}

function isUnread(cell: string | undefined): boolean {
  return cell?.includes('\ufffd') ?? false;
}

/** What importing a table with these choices would do, and what is still to be asked. */
export function previewImport(table: Table, mapping: Mapping, decimalMark?: DecimalMark): Preview {
  const mapped = mapRows(table, mapping);
  const { rows } = mapped;
  return {
    ...mapped,
    plan: Object.keys(missingChoices(mapping)).length === 0 ? planImport(rows, decimalMark) : null,
    hasUnreadLetters:
      table.headers.some(isUnread) || rows.some((row) => IMPORT_FIELDS.some((field) => isUnread(row[field]))),
    unclearQuantity: findUnclearQuantity(rows),
  };
}
