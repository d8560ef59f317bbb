import { type Decision, isUnfinished, type UpdatedLine } from '@warehouse/core/import/reconcile/reconcile';
import type { Member } from '@warehouse/core/model/member';
import { chunks, idsOf, upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { createTasks } from '../tasks/create';
import { findTasks } from '../tasks/queries';
import { type NewPlan, replanTasks } from '../tasks/replan';
import { attachRows } from './file-rows';

/** A task with more lines than this gets them over several transactions. */
const LINES_PER_PART = 1_000;

export interface ListPart extends NewPlan {
  lines: UpdatedLine[];
}

/** Unwanted lines go last, so that a task is never without lines in between. */
function partsOf({ lines, unwantedIds, ...plan }: ListPart): ListPart[] {
  return chunks([...lines, ...unwantedIds], LINES_PER_PART).map((entries) => ({
    ...plan,
    lines: entries.filter((entry) => typeof entry !== 'string'),
    unwantedIds: entries.filter((entry) => typeof entry === 'string'),
  }));
}

function lineIdsByRow(lists: { lines: UpdatedLine[] }[], lineIds: string[][]): Map<number, string> {
  return new Map(
    lists.flatMap(({ lines }, list) =>
      lines.flatMap(({ row }, at) => (row ? [[row, lineIds[list]![at]!] as const] : [])),
    ),
  );
}

/** At most one part for each task. A task that has ended since its first part keeps the lines that it ended with. */
export async function storeParts(trx: Db, member: Member, all: ListPart[], importId: string): Promise<void> {
  const tasks = await findTasks(
    trx,
    member.workspaceId,
    all.map(({ task }) => task.id),
  );
  const unfinished = new Set(idsOf(tasks.filter(isUnfinished)));
  const parts = all.filter(({ task }) => unfinished.has(task.id));
  if (parts.length === 0) return;
  await attachRows(trx, importId, lineIdsByRow(parts, await replanTasks(trx, member, parts)));
}

/** Creates and updates tasks as decided. Gives the new tasks' ids, and the parts of long lists that are left to store. */
export async function storeLists(
  trx: Db,
  member: Member,
  decisions: Decision[],
  importId: string,
): Promise<{ taskIds: string[]; later: ListPart[] }> {
  const fresh = decisions.flatMap(({ planned, create }) => (create ? { ...planned, ...create } : []));
  const starts = fresh.map((task) => ({ ...task, lines: task.lines.slice(0, LINES_PER_PART) }));
  const created = await createTasks(trx, member, 'import', starts);
  const taskIds = idsOf(created);
  const lineIds = created.map((task) => task.lineIds);
  await attachRows(trx, importId, lineIdsByRow(starts, lineIds));
  const rests = fresh.flatMap(({ lines }, at) =>
    partsOf({
      task: { id: taskIds[at]! },
      lines: lines.slice(LINES_PER_PART),
      unwantedIds: [],
      isFirstList: true,
    }),
  );

  const updates = decisions.flatMap(({ existing, update }) =>
    update ? [partsOf({ task: { id: existing!.id }, ...update })] : [],
  );
  await storeParts(
    trx,
    member,
    updates.map(([first]) => first!),
    importId,
  );

  const followUps = [
    ...decisions.filter(({ create }) => create).map(({ taken }, at) => ({ id: taskIds[at]!, taken })),
    ...decisions.filter(({ update }) => update).map(({ taken, existing }) => ({ id: existing!.id, taken })),
  ].flatMap(({ id, taken }) => (taken ? { id, taken: JSON.stringify(taken) } : []));
  await upsertRows(trx, 'followUps', followUps, ['taken']);

  return { taskIds, later: [...rests, ...updates.flatMap((parts) => parts.slice(1))] };
}
