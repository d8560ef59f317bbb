import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { assignTask, claimTask, moveTask, setTaskTerms } from '@warehouse/core/task/task-state';
import { attempt, invalid, Refusal } from '@warehouse/core/wire/refusal';
import type { TaskPatch } from '@warehouse/core/wire/tasks';
import { completionRefusal, findRefusedLines } from '../attention/refused-lines';
import { reportUnwantedStock } from '../attention/unwanted-stock';
import { relinkLocations } from '../catalogue/find-or-create';
import { refreshLineCodes } from '../catalogue/usage';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { missing, signedOut } from '../http/errors';
import { findMembers } from '../team/queries';
import { findTasks } from './queries';
import { inUtc } from './rows';
import { revisedIfChanged, updateTasks, type TaskChange } from './store';
import { canSee, knowsOf } from './visibility';

export interface Patched {
  /** The tasks that now stand as asked, whether or not that changed them. */
  tasks: Task[];
  refused: { task: Task; refusal: Refusal }[];
}

async function findAssignee(trx: Db, member: Member, uid: string): Promise<Member> {
  const [assignee] = await findMembers(trx, member.workspaceId, [uid]);
  if (!assignee) throw invalid('assigneeUid', 'This person is not a member of the workspace');
  return assignee;
}

async function storeChanges(trx: Db, member: Member, all: TaskChange[]): Promise<void> {
  const changes = all.filter(({ before, after }) => before !== after);
  if (changes.length === 0) return;
  await updateTasks(trx, member.workspaceId, changes);
  await reportUnwantedStock(trx, member.workspaceId, changes);
  // A finished task keeps its codes as they were. Reopened, it needs today's.
  for (const id of changes.flatMap(({ before }) => (before.status === 'completed' ? before.id : []))) {
    await relinkLocations(trx, member.workspaceId, id);
    await refreshLineCodes(trx, [id]);
  }
}

/** Changes many tasks at once. One that refuses does not stop the rest, and unknown ids are left out. */
export async function patchTasks(trx: Db, member: Member, ids: string[], patch: TaskPatch): Promise<Patched> {
  const { status, assigneeUid, dueAt, onHold, hidesExpected } = patch;
  const found = (await findTasks(trx, member.workspaceId, ids)).filter((task) => canSee(member, task));
  if (found.length === 0) return { tasks: [], refused: [] };
  const assignee = assigneeUid ? await findAssignee(trx, member, assigneeUid) : null;
  const refusedLines = await findRefusedLines(trx, status === 'completed' ? ids : []);
  const time = now();

  function patched(before: Task): Task {
    // The other fields can change only on an unfinished task: after a reopening, and before any other move.
    let task = status === 'in_progress' ? moveTask(before, status, member, time) : before;
    task = setTaskTerms(task, { dueAt: dueAt && inUtc(dueAt), onHold, hidesExpected }, member);
    if (assigneeUid !== undefined) task = assignTask(task, assignee, member);
    if (status) task = moveTask(task, status, member, time);
    const refusal = completionRefusal(refusedLines, { before, after: task }, member.uid);
    if (refusal) throw refusal;
    return revisedIfChanged(before, task);
  }

  const changes: TaskChange[] = [];
  const refused: Patched['refused'] = [];
  for (const before of found) {
    const after = attempt(() => patched(before));
    if (after instanceof Refusal) refused.push({ task: before, refusal: after });
    else changes.push({ before, after });
  }
  await storeChanges(trx, member, changes);
  return { tasks: changes.map(({ after }) => after), refused };
}

export async function patchTask(trx: Db, member: Member, id: string, patch: TaskPatch): Promise<Task> {
  const { tasks, refused } = await patchTasks(trx, member, [id], patch);
  if (!tasks[0]) throw refused[0]?.refusal ?? missing('task');
  return tasks[0];
}

export async function takeLock(trx: Db, member: Member, id: string): Promise<Task> {
  // A member who was removed while this request waited must not be left holding a task.
  const [present] = await findMembers(trx, member.workspaceId, [member.uid]);
  if (!present) throw signedOut();
  const [before] = await findTasks(trx, member.workspaceId, [id]);
  if (!before || !knowsOf(present, before)) throw missing('task');
  const after = revisedIfChanged(before, claimTask(before, present, now()));
  await storeChanges(trx, present, [{ before, after }]);
  return after;
}
