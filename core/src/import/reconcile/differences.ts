import { deepEqual } from 'fast-equals';
import type { Task } from '../../model/task';
import { counted } from '../../text/words';
import type { PlannedLine, PlannedTask } from '../plan-import';
import { type Comparison, lineName } from './lines';

// What an update would change about a task, in words.

const MAX_DIFFERENCES = 10;

export function lineDifferences({ pairs, absent }: Comparison<PlannedLine>, { type }: Task): string[] {
  const units = (qty: number | null): string => String(qty ?? 'blind');
  const changes = [
    ...pairs.filter(({ line, stored }) => line.expectedQty !== stored?.expectedQty),
    ...absent.map((stored) => ({ line: undefined, stored })),
  ];
  const words = changes.slice(0, MAX_DIFFERENCES).map(({ line, stored }) => {
    if (!stored) return `${lineName(line!)}: new line of ${units(line!.expectedQty)}`;
    const change = line ? `${units(stored.expectedQty)} → ${units(line.expectedQty)}` : 'no longer listed';
    const surplus = type === 'picking' ? stored.confirmedQty - (line?.expectedQty ?? 0) : 0;
    return `${lineName(stored)}: ${change}${surplus > 0 ? `, ${surplus} to put back` : ''}`;
  });
  const more = changes.length - words.length;
  return more > 0 ? [...words, `and ${counted(more, 'more line')}`] : words;
}

export function otherDifferences({ dueAt, details }: PlannedTask, task: Task): string[] {
  const words: string[] = [];
  if (dueAt && !task.dueAt) words.push('Has a due time');
  if (dueAt && task.dueAt && dueAt !== task.dueAt)
    words.push(dueAt < task.dueAt ? 'Due earlier' : 'Due later');
  if (details && !deepEqual(details, task.details)) {
    const fresh = details.filter((detail) => !task.details.some((old) => deepEqual(old, detail)));
    words.push(fresh.map(({ name, value }) => `${name}: ${value}`).join(', ') || 'Shows other columns');
  }
  return words;
}
