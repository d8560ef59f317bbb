import type { Task, TaskStatus, TaskType } from '../model/task';

export interface TaskFilter {
  type?: TaskType;
  status?: TaskStatus;
  mine?: boolean;
}

export function matchesFilter(task: Task, { type, status, mine }: TaskFilter, uid: string): boolean {
  return (
    (!type || task.type === type) &&
    (!status || task.status === status) &&
    (!mine || task.assigneeUid === uid)
  );
}

/** Lists show work under way first, then work to do, then what is over. */
export const LIST_RANK: Record<TaskStatus, number> = {
  in_progress: 0,
  open: 1,
  draft: 1,
  completed: 2,
  cancelled: 2,
};

/** By rank, and newest first within a rank. */
export function compareListed(a: Task, b: Task): number {
  return LIST_RANK[a.status] - LIST_RANK[b.status] || b.number - a.number;
}
