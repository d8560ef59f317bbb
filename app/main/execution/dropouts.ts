import { countedOn, type LineView } from '@warehouse/core/loop/line-view';
import type { Stock } from '@warehouse/core/loop/list-changes';
import type { TaskDetail } from '@warehouse/core/model/task';
import { workRefusal } from '@warehouse/core/task/task-state';
import type { Work } from '@/services/work/work';

/** A task that the operator can no longer work on. */
export interface Dropout {
  taskId: string;
  reference: string;
  reason: string;
  /** The last that is known of it. */
  task: TaskDetail | undefined;
  /** What was confirmed or half-counted on it. */
  moved: Stock[];
}

/**
 * Work that the server refused is no longer on the task's lines. The queue still has it,
 * and so has the loop if it was open at the time.
 */
function movedFor(work: Work, taskId: string, shown: LineView | null): Stock[] {
  const moved = new Map<string, Stock>();
  for (const line of work.getTask(taskId)?.lines ?? [])
    moved.set(line.id, { ...line, quantity: line.confirmedQty });
  for (const { operation, line } of work.getQueue()) {
    if (operation.kind !== 'confirm' || operation.taskId !== taskId || !line) continue;
    moved.set(operation.lineId, { ...line, quantity: operation.confirmedQty });
  }
  for (const line of shown?.walk.tasks.find(({ id }) => id === taskId)?.lines ?? []) {
    const quantity = countedOn(shown!.state, line);
    if (quantity > 0) moved.set(line.id, { ...line, quantity });
  }
  return [...moved.values()].filter(({ quantity }) => quantity > 0);
}

/** Null for a task that can be worked, or that is still being fetched. */
export function dropoutOf(work: Work, uid: string, taskId: string, shown: LineView | null): Dropout | null {
  const latest = work.getTask(taskId);
  const lost = work.getLostTasks().find(({ id }) => id === taskId);
  const task = latest ?? shown?.walk.tasks.find(({ id }) => id === taskId);
  const reason = latest
    ? (workRefusal(latest, uid)?.message ?? (latest.lines.length === 0 ? 'This task has no lines' : null))
    : (lost?.reason ?? work.getTaskError(taskId) ?? (task && 'This task is no longer on this device'));
  if (!reason) return null;
  const reference = task?.reference ?? lost?.reference ?? 'Task';
  return { taskId, reference, reason, task, moved: movedFor(work, taskId, shown) };
}
