import type { TaskDetail } from '../model/task';
import type { NewOperation } from '../wire/operations';
import { isUnconfirmed } from './draft';
import type { LineView } from './line-view';

export function isAllFinished({ finishedCount, lineCount }: TaskDetail): boolean {
  return finishedCount === lineCount;
}

/** The orders of a walk on which nothing is counted, confirmed or skipped. */
export function untouchedTasks({ walk, state }: LineView): TaskDetail[] {
  return walk.tasks.filter(({ lines }) =>
    lines.every((line) => line.operationId === null && !isUnconfirmed(line, state.drafts[line.id])),
  );
}

/** Leaving a walk frees its untouched orders, and their empty totes. The others stay with the picker. */
export function operationsToLeave(view: LineView): NewOperation[] {
  return untouchedTasks(view).flatMap(({ id: taskId, tote }): NewOperation[] => [
    ...(tote === null ? [] : [{ kind: 'tote', taskId, tote: null } as const]),
    { kind: 'release', taskId },
  ]);
}

/** An order with an unfinished line stays open, and does not hold back the others. */
export function operationsToComplete(view: LineView): NewOperation[] {
  const finished = view.walk.tasks.filter(isAllFinished);
  return [
    ...finished.map(({ id }): NewOperation => ({ kind: 'complete', taskId: id })),
    ...operationsToLeave(view),
  ];
}
