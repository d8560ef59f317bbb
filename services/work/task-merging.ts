import type { Actor } from '@warehouse/core/model/member';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { applyOperation } from '@warehouse/core/task/apply-operation';
import { workingOrder } from '@warehouse/core/task/working-order';
import type { Operation } from '@warehouse/core/wire/operations';
import { Refusal } from '@warehouse/core/wire/refusal';
import type { TaskUpdate } from './records';

export function headerOf({ lines, items, locations, links, ...header }: TaskDetail): Task {
  return header;
}

export function isSame(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

export function hasSameElements<T>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((element, index) => element === b[index]);
}

function reuseRecords<T extends { id: string }>(before: T[], after: T[]): T[] {
  if (before === after) return before;
  const known = new Map(before.map((record) => [record.id, record]));
  const records = after.map((record) => {
    const old = known.get(record.id);
    return old && isSame(old, record) ? old : record;
  });
  return hasSameElements(before, records) ? before : records;
}

/** `after`, made of `before`'s objects wherever they are equal, so that screens redraw only what changed. */
export function reuseUnchanged(before: TaskDetail | undefined, after: TaskDetail): TaskDetail {
  if (!before) return after;
  const lines = reuseRecords(before.lines, after.lines);
  const items = reuseRecords(before.items, after.items);
  const locations = reuseRecords(before.locations, after.locations);
  const sameParts = lines === before.lines && items === before.items && locations === before.locations;
  return sameParts && isSame(headerOf(before), headerOf(after))
    ? before
    : { ...after, lines, items, locations };
}

/** A copy that missed changes before the update keeps its old revision, and so is fetched again. */
export function withUpdate(detail: TaskDetail, { task, lines, baseRevision }: TaskUpdate): TaskDetail {
  if (task.revision <= detail.revision) return detail;
  const changed = new Map(lines.map((line) => [line.id, line]));
  const merged = detail.lines.map((line) => changed.get(line.id) ?? line);
  const moved = [...lines, ...detail.lines].some(({ id, status }) => status === 'skipped' && changed.has(id));
  return {
    ...detail,
    ...task,
    revision: baseRevision === detail.revision ? task.revision : detail.revision,
    lines: moved ? workingOrder(task.type, merged, detail.locations) : merged,
  };
}

/** Leaves out confirmations that the server's copy already shows, as it does when their answer was lost. */
function unseen(task: TaskDetail, operations: readonly Operation[]): Operation[] {
  const standing = new Set(task.lines.map((line) => line.operationId));
  const seenUpTo = new Map<string, number>();
  operations.forEach((operation, index) => {
    if (operation.kind === 'confirm' && standing.has(operation.operationId))
      seenUpTo.set(operation.lineId, index);
  });
  return operations.filter(
    (operation, index) => operation.kind !== 'confirm' || index > (seenUpTo.get(operation.lineId) ?? -1),
  );
}

/** The task as it will stand once the server has these changes. Those that it will refuse do not show. */
export function withOperations(
  task: TaskDetail,
  operations: readonly Operation[],
  actor: Actor,
  now: string,
): TaskDetail {
  return unseen(task, operations).reduce((view, operation) => {
    try {
      return applyOperation(view, operation, actor, operation.kind === 'confirm' ? operation.updatedAt : now);
    } catch (error) {
      if (error instanceof Refusal) return view;
      throw error;
    }
  }, task);
}
