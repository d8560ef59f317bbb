import type { Actor } from '@warehouse/core/model/member';
import type { TaskDetail } from '@warehouse/core/model/task';
import type { QueuedOperation } from '../store/records';
import { notYetShown, reuseUnchanged, withOperations } from './task-merging';

interface View {
  base: TaskDetail;
  waiting: readonly QueuedOperation[];
  /** How many of `waiting` are applied in `task`. The queue adds to the same array. */
  applied: number;
  task: TaskDetail;
}

/** Cached tasks with their waiting operations applied. A new operation is applied to the last view alone. */
export class TaskViews {
  private readonly views = new Map<string, View>();

  /** The same object until the task changes. */
  get(base: TaskDetail, waiting: readonly QueuedOperation[], member: Actor): TaskDetail {
    const last = this.views.get(base.id);
    const task =
      last?.base === base && last.waiting === waiting
        ? withOperations(last.task, waiting.slice(last.applied), member)
        : reuseUnchanged(last?.task, withOperations(base, notYetShown(base, waiting), member));
    this.views.set(base.id, { base, waiting, applied: waiting.length, task });
    return task;
  }

  keepOnly(isCached: (taskId: string) => boolean): void {
    for (const taskId of this.views.keys()) if (!isCached(taskId)) this.views.delete(taskId);
  }
}
