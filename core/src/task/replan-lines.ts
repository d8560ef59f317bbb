import { codeKey } from '../model/fields';
import type { TaskLine } from '../model/line';
import type { TaskType } from '../model/task';
import type { LineInput } from '../wire/tasks';
import { withExpected } from './changed-list';

/** A line of a changed list. With an `id` it is that stored line, perhaps with another quantity. */
export type WantedLine = LineInput & { id?: string };

/** What tells the lines of a task apart, other than their quantities. */
export function lineKey(line: LineInput & Partial<Pick<TaskLine, 'plannedDestinationCode'>>): string {
  const destination = line.plannedDestinationCode ?? line.destinationCode;
  return [line.sku, line.locationCode, destination ?? '', line.expectedLot ?? ''].map(codeKey).join('\0');
}

/** A line that the list no longer has stays in its task only for this. */
export function hasWork({ confirmedQty, capturedText, conflicts }: TaskLine): boolean {
  return confirmedQty > 0 || capturedText.length > 0 || conflicts.length > 0;
}

/** Shares a quantity between a line and the rests that were split from it, which keep theirs while it lasts. */
function share(type: TaskType, whole: TaskLine, rests: TaskLine[], quantity: number | null): TaskLine[] {
  let left = quantity ?? 0;
  const shared = rests.map((rest) => {
    const part = Math.min(left, rest.expectedQty ?? 0);
    left -= part;
    return withExpected(type, rest, part);
  });
  return [withExpected(type, whole, quantity === null ? null : left), ...shared];
}

export interface Replanned {
  /** The stored or dropped lines that the task now has. One that did not change keeps its identity. */
  kept: TaskLine[];
  /** For each wanted line, the id of the kept line that it is. Null where a new line is needed. */
  ids: (string | null)[];
}

/**
 * Fits a task's lines to a changed list. A line that is no longer wanted goes, unless it has work on it. A new
 * line takes over an added or dropped one for the same item and place, so that nothing is picked twice.
 */
export function replanLines(
  type: TaskType,
  { stored, dropped }: Record<'stored' | 'dropped', TaskLine[]>,
  wanted: WantedLine[],
): Replanned {
  const unnamed = new Map<string, TaskLine>();
  const spare = new Map(dropped.map((line) => [lineKey(line), line]));
  const rests = new Map<string, TaskLine[]>();
  for (const line of stored) {
    if (line.splitFromId) {
      rests.set(line.splitFromId, [...(rests.get(line.splitFromId) ?? []), line]);
      continue;
    }
    unnamed.set(line.id, line);
    if (line.added) spare.set(lineKey(line), line);
  }

  const kept: TaskLine[] = [];
  const ids = wanted.map((input) => {
    const line = input.id ? unnamed.get(input.id) : spare.get(lineKey(input));
    if (!line) return null;
    unnamed.delete(line.id);
    if (line.added) spare.delete(lineKey(line));
    const listed = line.added ? { ...line, added: false } : line;
    const [whole, ...parts] = share(type, listed, rests.get(line.id) ?? [], input.expectedQty);
    kept.push(whole!, ...parts.filter((part) => part.expectedQty !== 0 || hasWork(part)));
    return line.id;
  });

  for (const line of unnamed.values()) {
    const parts = rests.get(line.id) ?? [];
    if (line.added) {
      kept.push(line, ...parts);
    } else if (hasWork(line) || parts.some(hasWork)) {
      kept.push(...share(type, { ...line, added: true }, parts.filter(hasWork), 0));
    }
  }
  return { kept, ids };
}
