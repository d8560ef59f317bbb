import type { LostTask, QueuedOperation } from '@/services/work/work';

/** One task's waiting operations, or what went wrong with it. */
export interface TaskGroup {
  key: string;
  taskId: string;
  task: QueuedOperation['task'];
  refused: boolean;
  /** Why the member lost the task. */
  lostBecause: string | null;
  operations: QueuedOperation[];
}

/** Lost tasks and refused work come first, since only they need the operator. */
export function groupByTask(queue: readonly QueuedOperation[], lost: readonly LostTask[]): TaskGroup[] {
  const groups = new Map<string, TaskGroup>();
  function groupOf(taskId: string, task: TaskGroup['task'], refused: boolean): TaskGroup {
    const key = `${taskId} ${refused}`;
    const group = groups.get(key) ?? { key, taskId, task, refused, lostBecause: null, operations: [] };
    groups.set(key, group);
    return group;
  }
  for (const task of lost) groupOf(task.id, task, true).lostBecause = task.reason;
  for (const queued of queue)
    groupOf(queued.operation.taskId, queued.task, queued.refusal !== null).operations.push(queued);
  return [...groups.values()].sort((a, b) => Number(b.refused) - Number(a.refused));
}
