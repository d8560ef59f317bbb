import type { Task } from '../model/task';

type Waiting = Pick<Task, 'dueAt' | 'publishedAt' | 'createdAt' | 'number'>;

const dueTime = ({ dueAt }: Waiting): number => (dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER);
const waitingSince = (task: Waiting): number => Date.parse(task.publishedAt ?? task.createdAt);

/** The earliest due comes first, then the longest waiting, then the first in its file. */
export function compareUrgency(a: Waiting, b: Waiting): number {
  return dueTime(a) - dueTime(b) || waitingSince(a) - waitingSince(b) || a.number - b.number;
}
