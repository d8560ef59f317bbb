import type { Member } from '@warehouse/core/model/member';
import { isUnderWay } from '@warehouse/core/task/task-state';
import type { BulkPatch, BulkResult, SelectionWork } from '@warehouse/core/wire/task-lists';
import { chunks, idsOf } from '../database/bulk';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { giveWay } from '../give-way';
import { patchTasks } from '../tasks/patch';
import { findMoved, findTasks } from '../tasks/queries';

const TASKS_A_SLICE = 200;

function slices(taskIds: string[]): string[][] {
  return chunks([...new Set(taskIds)], TASKS_A_SLICE);
}

export async function sumWork(db: Db, workspaceId: string, taskIds: string[]): Promise<SelectionWork> {
  const sum = { heldCount: 0, lineCount: 0, units: 0 };
  for (const ids of slices(taskIds)) {
    const tasks = (await findTasks(db, workspaceId, ids)).filter(isUnderWay);
    sum.heldCount += tasks.filter(({ assigneeUid }) => assigneeUid !== null).length;
    for (const { lineCount, units } of await findMoved(db, idsOf(tasks))) {
      sum.lineCount += lineCount;
      sum.units += units;
    }
    await giveWay();
  }
  return sum;
}

/** Each slice is its own transaction, so that the floor never waits. Repeating a call finishes one that broke off. */
export async function patchMany(
  db: Db,
  member: Member,
  { taskIds, ...patch }: BulkPatch,
): Promise<BulkResult> {
  const result: BulkResult = { changed: 0, refused: [] };
  for (const ids of slices(taskIds)) {
    const { tasks, refused } = await writeWorkspace(db, member.workspaceId, (trx) =>
      patchTasks(trx, member, ids, patch),
    );
    result.changed += tasks.length;
    for (const { task, refusal } of refused) {
      result.refused.push({ id: task.id, reference: task.reference, message: refusal.message });
    }
    await giveWay();
  }
  return result;
}
