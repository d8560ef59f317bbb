import type { TaskDetail } from '@warehouse/core/model/task';
import { workRefusal } from '@warehouse/core/task/task-state';
import type { LocalWork } from '../local-work';
import { queueInPlaceOfDrafts, stampHalfCounts } from './record';

const GONE = 'This task was put on hold, or no longer exists';

/** Queues a task's half-counted lines in place of its draft. If they do not fit, the draft stays for next time. */
function handOver(local: LocalWork, task: TaskDetail): Promise<boolean> {
  return local.oneAtATime(() => queueInPlaceOfDrafts(local, stampHalfCounts(local, task), [task.id]));
}

/** `task` is as the member last saw it. A task that was only assigned to them goes without a word. */
async function lose(local: LocalWork, task: TaskDetail, reason: string, isCompleted = false): Promise<void> {
  const { id, type, reference } = task;
  const hasDraft = local.drafts.get(id) !== undefined;
  const wasWorking = local.isMyWork(task) && (hasDraft || task.workedAt !== null);
  if (wasWorking && !isCompleted) await local.showWhile(local.lost.set(id, { id, type, reference, reason }));
  if (hasDraft) await local.showWhile(handOver(local, task));
}

/**
 * Looks for tasks that the member can no longer work on, tells them, and queues what was half counted. That is
 * stock that has moved, and the server keeps it for a supervisor. `before` has tasks as they stood before the
 * news that has just come.
 */
export async function handOverLost(local: LocalWork, before: readonly TaskDetail[] = []): Promise<void> {
  const suspects = new Map([...local.views(local.drafts.ids()), ...before].map((task) => [task.id, task]));
  for (const task of suspects.values()) {
    const latest = local.view(task.id);
    const refusal = latest && workRefusal(latest, local.member.uid);
    if (refusal) await lose(local, task, refusal.message, latest.status === 'completed');
  }
  const regained = local.views(local.lost.ids()).filter((task) => local.isMyWork(task));
  if (regained.length > 0) await local.showWhile(local.lost.remove(regained.map(({ id }) => id)));
}

/** For a task that the server no longer shows to the member. */
export function handOverGone(local: LocalWork, task: TaskDetail): Promise<void> {
  return lose(local, task, GONE);
}

/** For a member who was removed, and so has lost every task. */
export async function handOverAll(local: LocalWork): Promise<void> {
  for (const task of local.views(local.drafts.ids())) await handOver(local, task);
}
