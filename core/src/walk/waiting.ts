import { compareUrgency } from './urgency';
import { isFinished } from '../model/line';
import type { Task, TaskDetail } from '../model/task';
import { findLocation } from '../task/lookup';
import { claimRefusal } from '../task/task-state';
import type { WaitingOrder } from './plan-walk';

/** The tasks with lines left that a member could take, most urgent first. */
function waitingFor<T extends Task>(uid: string, tasks: readonly T[]): T[] {
  return tasks
    .filter((task) => task.finishedCount < task.lineCount && !claimRefusal(task, uid))
    .sort(compareUrgency);
}

export function waitingPicks<T extends Task>(uid: string, tasks: readonly T[]): T[] {
  return waitingFor(uid, tasks).filter(({ type }) => type === 'picking');
}

const JUST_NOW_MS = 15 * 60_000;

/** What to offer a member who has just completed a task: their own work first, then more of the same kind. */
export function nextTask(
  uid: string,
  worked: readonly Task[],
  tasks: readonly Task[],
  now: number,
): Task | undefined {
  const doneAt = ({ completedAt }: Task): number => Date.parse(completedAt ?? '');
  const [last] = worked
    .filter((task) => task.assigneeUid === uid && now - doneAt(task) < JUST_NOW_MS)
    .sort((a, b) => doneAt(b) - doneAt(a));
  if (!last) return undefined;
  const waiting = waitingFor(uid, tasks);
  return (
    waiting.find(({ assigneeUid }) => assigneeUid === uid) ??
    waiting.find(({ type }) => type === last.type) ??
    waiting[0]
  );
}

export function asWaitingOrder({ id, lines, locations }: TaskDetail): WaitingOrder {
  const left = lines.filter((line) => !isFinished(line));
  return { id, places: left.flatMap((line) => findLocation(locations, line.locationCode) ?? []) };
}
