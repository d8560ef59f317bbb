import type { TaskDetail } from '@warehouse/core/model/task';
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
