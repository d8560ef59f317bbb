import type { OnRow } from '@warehouse/core/import/plan-import';
import { outcomeOf } from '@warehouse/core/import/reconcile/describe';
import { decide, type Decision } from '@warehouse/core/import/reconcile/reconcile';
import type { Member } from '@warehouse/core/model/member';
import { hasPosition } from '@warehouse/core/task/working-order';
import type { ImportError, ImportResult } from '@warehouse/core/wire/import';
import { ITEMS } from '../catalogue/items';
import type { Kind } from '../catalogue/kind';
import { LOCATIONS } from '../catalogue/locations';
import { mergeSlice } from '../catalogue/merge';
import { idsOf, upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { patchTasks } from '../tasks/patch';
import { errorOn } from './check-records';
import { findEarlierTasks, withLists } from './earlier-tasks';
import type { Slice } from './slices';
import { storeLists, storeParts } from './store-lists';

async function storeRecords<Input extends object>(
  trx: Db,
  kind: Kind<Input>,
  workspaceId: string,
  entries: OnRow<Partial<Input>>[],
  overwrite: boolean,
): Promise<{ added: Input[]; changed: number; errors: ImportError[] }> {
  const added = new Map<string, Input>();
  const changed = new Set<string>();
  const errors: ImportError[] = [];
  for (const merged of await mergeSlice(
    trx,
    kind,
    workspaceId,
    entries.map(({ entry }) => entry),
    { overwrite },
  )) {
    if (merged.outcome === 'refused') errors.push(errorOn(entries[merged.index]!.row, merged));
    else if (merged.outcome === 'added' || added.has(merged.record.id))
      added.set(merged.record.id, merged.record);
    else if (merged.outcome === 'changed') changed.add(merged.record.id);
  }
  return { added: [...added.values()], changed: changed.size, errors };
}

async function setStatuses(trx: Db, member: Member, decisions: Decision[]): Promise<void> {
  const cancelled = idsOf(decisions.flatMap(({ cancel }) => cancel ?? []));
  if (cancelled.length > 0) await patchTasks(trx, member, cancelled, { status: 'cancelled' });
  for (const onHold of [true, false]) {
    const ids = decisions.flatMap((decision) => (decision.onHold === onHold ? decision.existing!.id : []));
    if (ids.length > 0) await patchTasks(trx, member, ids, { onHold });
  }
}

/** Stores a slice in the caller's transaction, and gives its parts of the result and any slices that it leaves to store. */
export async function storeSlice(
  trx: Db,
  member: Member,
  importId: string,
  slice: Slice,
): Promise<{ outcome: Partial<ImportResult>[]; later: Slice[] }> {
  const { workspaceId } = member;
  const { opening, overwrite } = slice;
  await upsertRows(trx, 'fileLayouts', opening?.layouts ?? [], ['usedAt']);
  await upsertRows(trx, 'savedChoices', opening?.choices ?? [], ['choices']);
  const locations = await storeRecords(trx, LOCATIONS, workspaceId, slice.locations, overwrite);
  const items = await storeRecords(trx, ITEMS, workspaceId, slice.items, overwrite);

  // Decided again under the workspace's lock, since operators went on working after the review.
  const earlier = await withLists(trx, await findEarlierTasks(trx, workspaceId, slice.tasks));
  const decisions = slice.tasks.map((planned, at) => decide(planned, earlier[at]!, slice.approvals));
  const { taskIds, later } = await storeLists(trx, member, decisions, importId);
  await storeParts(trx, member, slice.parts ?? [], importId);
  await setStatuses(trx, member, decisions);

  const errors = [...locations.errors, ...items.errors];
  const outcome = [
    opening?.result ?? {},
    {
      taskIds,
      lineCount: decisions.reduce((sum, { create }) => sum + (create?.lines.length ?? 0), 0),
      existing: decisions.flatMap(outcomeOf),
      errors,
      errorCount: errors.length,
      newItems: items.added.length,
      changedItems: items.changed,
      newLocations: locations.added.length,
      changedLocations: locations.changed,
      unpositionedLocations: locations.added.filter((location) => !hasPosition(location)).length,
    },
  ];
  const empty = { locations: [], items: [], tasks: [], approvals: {}, overwrite };
  return { outcome, later: later.map((part) => ({ ...empty, parts: [part] })) };
}
