import { isException, isFinished, type TaskLine } from '../model/line';
import type { Task } from '../model/task';

/** The task's counts once the lines `before` have given way to the lines `after`. A finished line starts it. */
export function withProgress<T extends Task>(
  task: T,
  before: readonly TaskLine[],
  after: readonly TaskLine[],
): T {
  const finished = after.filter(isFinished);
  const first = task.status === 'open' ? finished[0] : undefined;
  return {
    ...task,
    status: first ? 'in_progress' : task.status,
    startedAt: first ? first.updatedAt : task.startedAt,
    lineCount: task.lineCount + after.length - before.length,
    finishedCount: task.finishedCount + finished.length - before.filter(isFinished).length,
    exceptionCount:
      task.exceptionCount + after.filter(isException).length - before.filter(isException).length,
  };
}
