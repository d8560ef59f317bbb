import type { OnRow } from '@warehouse/core/import/plan-import';
import { recordDifferences } from '@warehouse/core/import/reconcile/describe';
import type { ItemInput, LocationInput } from '@warehouse/core/model/catalogue';
import type { ImportError, ImportField } from '@warehouse/core/wire/import';
import type { RecordChanges } from '@warehouse/core/wire/import-preview';
import type { Kind } from '../catalogue/kind';
import { type Merged, previewMerge } from '../catalogue/merge';
import { groupBy } from '../database/bulk';
import type { Db } from '../database/tables';

// What a file's rows would do to the items or the locations. Nothing here stores anything.

const MAX_LISTED_CHANGES = 200;
const FIELD_AT_FAULT = {
  sku: 'sku',
  code: 'location',
  barcode: 'barcode',
  barcodes: 'barcode',
  packs: 'caseBarcode',
} as const;

type RowError = ImportError & { field: ImportField };

export function errorOn(
  row: number,
  { field, message }: Extract<Merged<object>, { outcome: 'refused' }>,
): RowError {
  return { row, field: FIELD_AT_FAULT[field], message };
}

interface CheckedRecords<Entry> {
  /** The rows that the catalogue cannot take. */
  errors: RowError[];
  /** The entries to store. A new record is stored only if one of its rows is `used` for a line. */
  toStore(used: ReadonlySet<number>, skipped: ReadonlyMap<number, unknown>): OnRow<Entry>[];
}

/** For a file of tasks, whose rows repeat their items and locations. */
export async function checkRecords<Input extends object, Entry extends Partial<Input>>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  entries: OnRow<Entry>[],
): Promise<CheckedRecords<Entry>> {
  const groups = [...groupBy(entries, ({ entry }) => JSON.stringify(entry)).values()];
  const errors: RowError[] = [];
  const accepted: { id: string; alike: OnRow<Entry>[] }[] = [];
  const ids = { added: new Set<string>(), changed: new Set<string>(), unchanged: new Set<string>() };
  const distinct = groups.map(([first]) => first!.entry);
  for await (const slice of previewMerge(db, kind, workspaceId, distinct)) {
    for (const merged of slice) {
      const alike = groups[merged.index]!;
      if (merged.outcome === 'refused') {
        errors.push(...alike.map(({ row }) => errorOn(row, merged)));
      } else {
        ids[merged.outcome].add(merged.record.id);
        accepted.push({ id: merged.record.id, alike });
      }
    }
  }
  return {
    errors,
    toStore(used, skipped) {
      const usedIds = new Set(
        accepted.filter(({ alike }) => alike.some(({ row }) => used.has(row))).map(({ id }) => id),
      );
      return accepted
        .filter(({ id }) => (ids.added.has(id) ? usedIds : ids.changed).has(id))
        .flatMap(({ alike }) => alike.find(({ row }) => !skipped.has(row)) ?? []);
    },
  };
}

export async function previewRecords<Input extends ItemInput | LocationInput>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  entries: OnRow<Partial<Input>>[],
  overwrite: boolean,
): Promise<{ summary: RecordChanges; errors: ImportError[] }> {
  const errors: ImportError[] = [];
  const summary: RecordChanges = { added: 0, changed: 0, unchanged: 0, changes: [] };
  const outcomes = new Map<string, 'added' | 'changed' | 'unchanged'>();
  const given = entries.map(({ entry }) => entry);
  for await (const slice of previewMerge(db, kind, workspaceId, given, { overwrite })) {
    for (const merged of slice) {
      const { row } = entries[merged.index]!;
      if (merged.outcome === 'refused') {
        errors.push(errorOn(row, merged));
        continue;
      }
      const { outcome, before, record } = merged;
      if ((outcomes.get(record.id) ?? 'unchanged') === 'unchanged') outcomes.set(record.id, outcome);
      const changesStored = outcome === 'changed' && outcomes.get(record.id) === 'changed';
      if (changesStored && summary.changes.length < MAX_LISTED_CHANGES) {
        summary.changes.push({
          row,
          code: kind.codeOf(record),
          differences: recordDifferences(before!, record),
        });
      }
    }
  }
  for (const outcome of outcomes.values()) summary[outcome] += 1;
  return { summary, errors };
}
