import { isException, type TaskLine } from '../model/line';
import type { Task } from '../model/task';
import { lineKey } from './replan-lines';

export function canRecount({ type, status, exceptionCount }: Task): boolean {
  return type === 'count' && status === 'completed' && exceptionCount > 0;
}

/** Other follow-ups come from a file. */
export function isRecount({ followsId, source }: Pick<Task, 'followsId' | 'source'>): boolean {
  return followsId !== null && source === 'manual';
}

/** Each recounted line with its line in the other count, by the id of either. */
export function pairCounts(first: readonly TaskLine[], second: readonly TaskLine[]): Map<string, TaskLine> {
  const inOrder = (lines: readonly TaskLine[]): TaskLine[] => [...lines].sort((a, b) => a.lineNo - b.lineNo);
  const waiting = new Map<string, TaskLine[]>();
  for (const line of inOrder(first.filter(isException))) {
    waiting.set(lineKey(line), [...(waiting.get(lineKey(line)) ?? []), line]);
  }
  const pairs = new Map<string, TaskLine>();
  for (const line of inOrder(second)) {
    const earlier = waiting.get(lineKey(line))?.shift();
    if (earlier) pairs.set(line.id, earlier).set(earlier.id, line);
  }
  return pairs;
}
