import type { Task, TaskDetail } from '@warehouse/core/model/task';
import type { TaskUpdate } from '@warehouse/core/wire/operations';
import { NO_RUN } from '../cache/task-index';
import type { LocalWork } from '../local-work';
import { handOverGone, handOverLost } from '../queue/lost-tasks';

/**
 * Takes a whole task from the server. It shows at once, and the result resolves when it is stored. If the member
 * has lost it they are told, unless the change was their own.
 */
export async function acceptTask(
  local: LocalWork,
  task: TaskDetail,
  run: number,
  { isOwnChange = false }: { isOwnChange?: boolean } = {},
): Promise<void> {
  if (local.index.isGone(task.id)) return;
  const before = isOwnChange ? [] : local.views([task.id]);
  local.index.noteWhole(task, run);
  await local.showWhile(Promise.all([local.cache.put(task), handOverLost(local, before)]));
}

/** For a task that the server no longer has, or no longer shows to this member. */
export async function forgetTask(local: LocalWork, taskId: string): Promise<void> {
  const task = local.view(taskId);
  local.index.noteGone(taskId);
  if (task) await local.showWhile(handOverGone(local, task));
  // Screens have lost the task already. Its copy goes last, since a draft cannot be read without it.
  const mayGo = local.index.isGone(taskId) && !local.drafts.get(taskId);
  await local.showWhile(mayGo ? local.cache.remove(taskId) : Promise.resolve());
}

/** Whether a restore undid a change that the device had downloaded, and that none of its cursors covered yet. */
function wentBack(known: Task | undefined, { task, baseRevision }: TaskUpdate): boolean {
  if (!known) return false;
  const differs = task.revision === known.revision && task.workedAt !== known.workedAt;
  return differs || (baseRevision > 0 && baseRevision < known.revision);
}

/** Takes the tasks in the answer to a batch. `named` has each task of the batch, as known when it was sent. */
export async function acceptUpdates(
  local: LocalWork,
  updates: readonly TaskUpdate[],
  named: ReadonlyMap<string, Task | undefined>,
): Promise<void> {
  if (updates.some((update) => wentBack(named.get(update.task.id), update))) {
    local.outdate();
    await local.cache.storeAll();
  }
  for (const { task } of updates) local.index.note(task, NO_RUN);
  await Promise.all(updates.map((update) => local.cache.update(update)));

  // The answer leaves out the tasks that the member can no longer see. The pull may know better by now.
  for (const [taskId, header] of named) {
    const isLeftOut = !updates.some(({ task }) => task.id === taskId);
    if (isLeftOut && local.newestCopy(taskId) === header) await forgetTask(local, taskId);
  }
}
