import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { assignTask, claimTask, moveTask } from '@warehouse/core/task/task-state';
import { invalid } from '@warehouse/core/wire/refusal';
import type { TaskPatch } from '@warehouse/core/wire/tasks';
import { refreshLineCodes, relinkLocations } from '../catalogue/usage';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { signedOut } from '../http/errors';
import { indexTaskContents } from '../search/task-contents';
import { findMembers } from '../team/queries';
import { readTask } from './queries';
import { revisedIfChanged, saveTasks } from './store';

async function saveIfChanged(trx: Db, before: Task, after: Task): Promise<void> {
  const task = revisedIfChanged(before, after);
  if (task !== before) await saveTasks(trx, task.workspaceId, [task]);
}

/** A finished task keeps its codes and names as they were. Back at work, it needs today's. */
async function catchUp(trx: Db, task: Task): Promise<Task> {
  const { id, workspaceId, assigneeUid } = task;
  await relinkLocations(trx, workspaceId, id);
  await refreshLineCodes(trx, [id]);
  await indexTaskContents(trx, workspaceId, [id]);
  const [holder] = assigneeUid ? await findMembers(trx, workspaceId, [assigneeUid]) : [];
  return { ...task, assigneeUid: holder?.uid ?? null, assigneeName: holder?.displayName ?? null };
}

async function move(trx: Db, member: Member, task: Task, { status }: TaskPatch): Promise<Task> {
  if (!status) return task;
  const moved = moveTask(task, status, member, now());
  return task.status === 'completed' && status === 'in_progress' ? catchUp(trx, moved) : moved;
}

async function assign(trx: Db, member: Member, task: Task, { assigneeUid }: TaskPatch): Promise<Task> {
  if (assigneeUid === undefined) return task;
  if (assigneeUid === null) return assignTask(task, null, member);
  const [assignee] = await findMembers(trx, member.workspaceId, [assigneeUid]);
  if (!assignee) throw invalid('assigneeUid', 'This person is not a member of the workspace');
  return assignTask(task, assignee, member);
}

export async function patchTask(trx: Db, member: Member, id: string, patch: TaskPatch): Promise<void> {
  const before = await readTask(trx, member, id);
  // A task can be assigned only while it is unfinished: after a reopening, and before any other move.
  const steps = patch.status === 'in_progress' ? [move, assign] : [assign, move];
  let task = before;
  for (const step of steps) task = await step(trx, member, task, patch);
  await saveIfChanged(trx, before, task);
}

export async function takeLock(trx: Db, member: Member, id: string): Promise<void> {
  // A member who was removed while this request waited must not be left holding a task.
  const [present] = await findMembers(trx, member.workspaceId, [member.uid]);
  if (!present) throw signedOut();
  const task = await readTask(trx, present, id);
  await saveIfChanged(trx, task, claimTask(task, present, now()));
}
