import { byId } from '@warehouse/core/model/by-id';
import type { Actor } from '@warehouse/core/model/member';
import type { Task, TaskDetail } from '@warehouse/core/model/task';
import { applyOperation } from '@warehouse/core/task/apply-operation';
import { workingOrder } from '@warehouse/core/task/working-order';
import type { TaskUpdate } from '@warehouse/core/wire/operations';
import { Refusal } from '@warehouse/core/wire/refusal';
import { deepEqual, shallowEqual } from 'fast-equals';
import type { Stamped } from '../queue/queue';

/** The revision of a copy that any answer of the server replaces. */
export const OUTDATED = -1;

export function headerOf({ lines, items, locations, ...header }: TaskDetail): Task {
  return header;
}

function reuse<T>(before: T | undefined, after: T): T {
  return before !== undefined && deepEqual(before, after) ? before : after;
}

function reuseRecords<T extends { id: string }>(before: T[], after: T[]): T[] {
  if (before === after) return before;
  const known = byId(before);
  const records = after.map((record) => reuse(known.get(record.id), record));
  return shallowEqual(before, records) ? before : records;
}

/** `after`, made of `before`'s objects wherever they are equal, so that screens redraw only what changed. */
export function reuseUnchanged(before: TaskDetail | undefined, after: TaskDetail): TaskDetail {
  if (!before) return after;
  return reuse(before, {
    ...after,
    lines: reuseRecords(before.lines, after.lines),
    items: reuseRecords(before.items, after.items),
    locations: reuseRecords(before.locations, after.locations),
    links: reuse(before.links, after.links),
  });
}

/** Replaces the records that are known, and adds the others at the end. */
function withRecords<T extends { id: string }>(known: T[], changed: readonly T[]): T[] {
  return changed.length === 0 ? known : [...byId([...known, ...changed]).values()];
}

/** A copy that missed changes before the update keeps its old revision, and so is fetched again. */
export function withUpdate(detail: TaskDetail, update: TaskUpdate): TaskDetail {
  const { task, baseRevision } = update;
  if (task.revision <= detail.revision) return detail;
  const lines = withRecords(detail.lines, update.lines);
  const locations = withRecords(detail.locations, update.locations);
  const changed = byId(update.lines);
  const reorders =
    lines.length > detail.lines.length ||
    [...update.lines, ...detail.lines].some(({ id, status }) => status === 'skipped' && changed.has(id));
  return {
    ...task,
    revision: baseRevision === detail.revision ? task.revision : detail.revision,
    lines: reorders ? workingOrder(task.type, lines, locations) : lines,
    items: withRecords(detail.items, update.items),
    locations,
  };
}

/** Leaves out confirmations that the server's copy already shows, as it does when their answer was lost. */
export function notYetShown(task: TaskDetail, waiting: readonly Stamped[]): Stamped[] {
  const standing = new Set(task.lines.map((line) => line.operationId));
  const shownUpTo = new Map<string, number>();
  waiting.forEach(({ operation }, index) => {
    if (operation.kind === 'confirm' && standing.has(operation.operationId))
      shownUpTo.set(operation.lineId, index);
  });
  return waiting.filter(
    ({ operation }, index) => operation.kind !== 'confirm' || index > (shownUpTo.get(operation.lineId) ?? -1),
  );
}

/** The task as it will stand once the server has these operations. Those that it will refuse do not show. */
export function withOperations(task: TaskDetail, operations: readonly Stamped[], actor: Actor): TaskDetail {
  return operations.reduce((view, { operation, madeAt }) => {
    try {
      return applyOperation(view, operation, actor, madeAt);
    } catch (error) {
      if (error instanceof Refusal) return view;
      throw error;
    }
  }, task);
}
