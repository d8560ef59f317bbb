import type { Task, TaskStatus, TaskType } from '../model/task';

/** The `assignee` of a filter for tasks that have none. */
export const NOBODY = 'nobody';

export interface TaskFilter {
  type?: TaskType;
  status?: TaskStatus;
  mine?: boolean;
  /** A member's uid, or `NOBODY`. */
  assignee?: string;
  client?: string;
  /** Only tasks with a line that is short or over. */
  exceptions?: boolean;
}

export function matchesFilter(task: Task, filter: TaskFilter, uid: string): boolean {
  const { type, status, mine, assignee, client, exceptions } = filter;
  return (
    (!type || task.type === type) &&
    (!status || task.status === status) &&
    (!mine || task.assigneeUid === uid) &&
    (!assignee || (task.assigneeUid ?? NOBODY) === assignee) &&
    (!client || task.client === client) &&
    (!exceptions || task.exceptionCount > 0)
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

/** When an unfinished task is due. A tilde sorts after every time. */
export function dueKey({ status, dueAt }: Pick<Task, 'status' | 'dueAt'>): string {
  return (LIST_RANK[status] < LIST_RANK.completed && dueAt) || '~';
}

/** By rank, then the earliest due, then the newest. */
export function compareListed(a: Task, b: Task): number {
  const byDue = Number(dueKey(a) > dueKey(b)) - Number(dueKey(a) < dueKey(b));
  return LIST_RANK[a.status] - LIST_RANK[b.status] || byDue || b.number - a.number;
}
