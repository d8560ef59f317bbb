import type { Fault } from '@warehouse/core/import/cells/faults';
import type { OnRow } from '@warehouse/core/import/plan-import';
import { recordDifferences } from '@warehouse/core/import/reconcile/describe';
import type { ItemInput, LocationInput } from '@warehouse/core/model/catalogue';
import type { RecordChanges } from '@warehouse/core/wire/import-preview';
import type { Kind } from '../catalogue/kind';
import { mergeRecords } from '../catalogue/merge';
import type { Db } from '../database/tables';

const MAX_LISTED_CHANGES = 200;
export const FIELD_AT_FAULT = {
  sku: 'sku',
  code: 'location',
  barcode: 'barcode',
  barcodes: 'barcode',
  packs: 'caseBarcode',
} as const;

export interface CheckedRecords<Entry> {
  /** The rows that the catalogue cannot take, by number. */
  refused: Map<number, Fault>;
  summary: RecordChanges;
  /** The entries to store. A new record is stored only if one of its rows is `used` for a line. */
  toStore(used: ReadonlySet<number>, skipped: ReadonlyMap<number, Fault>): OnRow<Entry>[];
}

/** Finds what a file's rows would do to the items or the locations, and stores nothing. */
export async function checkRecords<Input extends ItemInput | LocationInput, Entry extends Partial<Input>>(
  db: Db,
  kind: Kind<Input>,
  workspaceId: string,
  entries: OnRow<Entry>[],
  overwrite: boolean,
): Promise<CheckedRecords<Entry>> {
  const refused = new Map<number, Fault>();
  const summary: RecordChanges = { added: 0, changed: 0, unchanged: 0, changes: [] };
  const fates = new Map<string, 'added' | 'changed' | 'unchanged'>();
  const recordIds: (string | undefined)[] = [];
  const hasEffect: boolean[] = [];

  for await (const slice of mergeRecords(
    db,
    kind,
    workspaceId,
    entries.map(({ entry }) => entry),
    { overwrite, dryRun: true },
  )) {
    for (const merged of slice) {
      const { row } = entries[merged.index]!;
      recordIds.push(merged.outcome === 'refused' ? undefined : merged.record.id);
      hasEffect.push(merged.outcome !== 'unchanged');
      if (merged.outcome === 'refused') {
        refused.set(row, { field: FIELD_AT_FAULT[merged.field], message: merged.message });
        continue;
      }
      const { outcome, before, record } = merged;
      if ((fates.get(record.id) ?? 'unchanged') === 'unchanged') fates.set(record.id, outcome);
      if (
        outcome === 'changed' &&
        fates.get(record.id) === 'changed' &&
        summary.changes.length < MAX_LISTED_CHANGES
      ) {
        summary.changes.push({
          row,
          code: kind.codeOf(record),
          differences: recordDifferences(before!, record),
        });
      }
    }
  }
  for (const fate of fates.values()) summary[fate] += 1;

  return {
    refused,
    summary,
    toStore(used, skipped) {
      const usedIds = new Set(recordIds.filter((_, at) => used.has(entries[at]!.row)));
      // A row that only repeats an earlier one is needed when that earlier one is skipped.
      const lacking = new Set<string>();
      return entries.filter(({ row }, at) => {
        const id = recordIds[at];
        if (!id || (fates.get(id) === 'added' && !usedIds.has(id))) return false;
        if (skipped.has(row) && hasEffect[at]) lacking.add(id);
        return !skipped.has(row) && (hasEffect[at] || lacking.has(id));
      });
    },
  };
}
