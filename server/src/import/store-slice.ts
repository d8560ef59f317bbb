import type { OnRow } from '@warehouse/core/import/plan-import';
import { outcomeOf } from '@warehouse/core/import/reconcile/describe';
import { decide, type Decision, type UpdatedLine } from '@warehouse/core/import/reconcile/reconcile';
import type { Member } from '@warehouse/core/model/member';
import { hasPosition } from '@warehouse/core/task/working-order';
import type { ImportError, ImportResult } from '@warehouse/core/wire/import';
import { ITEMS } from '../catalogue/items';
import type { Kind } from '../catalogue/kind';
import { LOCATIONS } from '../catalogue/locations';
import { mergeSlice } from '../catalogue/merge';
import { chunks, idsOf, insertRows, upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { createTasks } from '../tasks/create';
import { patchTasks } from '../tasks/patch';
import { replanTasks } from '../tasks/replan';
import { FIELD_AT_FAULT } from './check-records';
import { findEarlierTasks, withLists } from './earlier-tasks';
import type { Slice } from './slices';
import type { FileRow } from './tables';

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
    // The rows were checked before, so this is a code that someone gave to another record since.
    if (merged.outcome === 'refused')
      errors.push({
        row: entries[merged.index]!.row,
        field: FIELD_AT_FAULT[merged.field],
        message: merged.message,
      });
    else if (merged.outcome === 'added' || added.has(merged.record.id))
      added.set(merged.record.id, merged.record);
    else if (merged.outcome === 'changed') changed.add(merged.record.id);
  }
  return { added: [...added.values()], changed: changed.size, errors };
}

function fileRowsOf(lines: UpdatedLine[], lineIds: string[], layoutId: string | undefined): FileRow[] {
  return lines.flatMap(({ row, cells }, at) =>
    layoutId && row && cells
      ? { lineId: lineIds[at]!, layoutId, rowNo: row, cells: JSON.stringify(cells) }
      : [],
  );
}

async function createNew(
  trx: Db,
  member: Member,
  decisions: Decision[],
  layoutId?: string,
): Promise<Partial<ImportResult>> {
  const inputs = decisions.flatMap(({ planned, create }) => (create ? { ...planned, ...create } : []));
  const created = await createTasks(trx, member, 'import', inputs);
  await insertRows(
    trx,
    'fileRows',
    inputs.flatMap(({ lines }, at) => fileRowsOf(lines, created[at]!.lineIds, layoutId)),
  );
  await insertRows(
    trx,
    'followUps',
    inputs.flatMap(({ taken }, at) => (taken ? { id: created[at]!.id, taken: JSON.stringify(taken) } : [])),
  );
  return { taskIds: idsOf(created), lineCount: inputs.reduce((sum, { lines }) => sum + lines.length, 0) };
}

async function updateOpen(trx: Db, member: Member, decisions: Decision[], layoutId?: string): Promise<void> {
  const inputs = decisions.flatMap(({ existing, update }) => (update ? { task: existing!, ...update } : []));
  if (inputs.length === 0) return;
  const lineIds = await replanTasks(trx, member, inputs);
  const fileRows = inputs.flatMap(({ lines }, at) => fileRowsOf(lines, lineIds[at]!, layoutId));
  for (const ids of chunks(fileRows.map(({ lineId }) => lineId))) {
    await trx.deleteFrom('fileRows').where('lineId', 'in', ids).execute();
  }
  await insertRows(trx, 'fileRows', fileRows);
  await upsertRows(
    trx,
    'followUps',
    inputs.flatMap(({ task, taken }) => (taken ? { id: task.id, taken: JSON.stringify(taken) } : [])),
    ['taken'],
  );
}

async function setStatuses(trx: Db, member: Member, decisions: Decision[]): Promise<void> {
  const cancelled = idsOf(decisions.flatMap(({ cancel }) => cancel ?? []));
  if (cancelled.length > 0) await patchTasks(trx, member, cancelled, { status: 'cancelled' });
  for (const onHold of [true, false]) {
    const ids = decisions.flatMap((decision) => (decision.onHold === onHold ? decision.existing!.id : []));
    if (ids.length > 0) await patchTasks(trx, member, ids, { onHold });
  }
}

/** Stores a slice in the caller's transaction, and gives its parts of the result. */
export async function storeSlice(trx: Db, member: Member, slice: Slice): Promise<Partial<ImportResult>[]> {
  const { workspaceId } = member;
  const { opening, overwrite, layoutId } = slice;
  await upsertRows(trx, 'fileLayouts', opening?.layouts ?? [], ['usedAt']);
  await upsertRows(trx, 'savedChoices', opening?.choices ?? [], ['choices']);
  const locations = await storeRecords(trx, LOCATIONS, workspaceId, slice.locations, overwrite);
  const items = await storeRecords(trx, ITEMS, workspaceId, slice.items, overwrite);

  // Decided again under the workspace's lock, since operators went on working after the review.
  const earlier = await withLists(trx, await findEarlierTasks(trx, workspaceId, slice.tasks));
  const decisions = slice.tasks.map((planned, at) => decide(planned, earlier[at]!, slice.approvals));
  const created = await createNew(trx, member, decisions, layoutId);
  await updateOpen(trx, member, decisions, layoutId);
  await setStatuses(trx, member, decisions);

  const errors = [...locations.errors, ...items.errors];
  return [
    opening?.result ?? {},
    {
      ...created,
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
}
