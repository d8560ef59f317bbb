import { byId } from '@warehouse/core/model/by-id';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import type { TaskUpdate } from '@warehouse/core/wire/operations';
import { groupBy } from '../database/bulk';
import { canSee, lineFor, taskFor } from '../tasks/visibility';
import { lineIdsOf, type ReceivedOperation } from './received';
import type { Workset } from './workset';

/** An operation, with its task as it stood just before. */
export interface Named {
  task: Task;
  operation: ReceivedOperation;
}

/** Each record once, as it was last given. */
function latest<T extends { id: string }>(records: T[]): T[] {
  return records.length < 2 ? records : [...byId(records).values()];
}

function updateOf(work: Workset, member: Member, task: Task, named: Named[]): TaskUpdate {
  const { lines, items, locations }: Omit<TaskUpdate, 'task' | 'baseRevision'> = {
    lines: [],
    items: [],
    locations: [],
  };
  for (const { operation } of named) {
    for (const id of lineIdsOf(operation)) {
      const held = work.lines.get(id);
      if (!held || held.dropped || held.line.taskId !== task.id) continue;
      const { line } = held;
      lines.push(lineFor(member, task, line));
      const item = work.records.item(task.client, line.sku);
      if (item) items.push(item);
      for (const code of [line.locationCode, line.destinationCode]) {
        const location = work.records.location(code);
        if (location) locations.push(location);
      }
    }
  }
  return {
    task: taskFor(member, task),
    lines: latest(lines),
    items: latest(items),
    locations: latest(locations),
    baseRevision: named[0]!.task.revision,
  };
}

/** The tasks and lines that a member's operations named, as they stand now. */
export function updatesFor(work: Workset, member: Member, named: Named[]): TaskUpdate[] {
  const updates: TaskUpdate[] = [];
  for (const [id, own] of groupBy(named, ({ task }) => task.id)) {
    const task = work.tasks.get(id)!;
    if (canSee(member, task)) updates.push(updateOf(work, member, task, own));
  }
  return updates;
}

/** One update for each task, from those of several transactions in their order. */
export function joinUpdates(updates: TaskUpdate[]): TaskUpdate[] {
  return [...groupBy(updates, ({ task }) => task.id).values()].map((own) =>
    own.reduce((first, next) => ({
      task: next.task,
      lines: latest([...first.lines, ...next.lines]),
      items: latest([...first.items, ...next.items]),
      locations: latest([...first.locations, ...next.locations]),
      // If someone else changed the task in between, no cached copy is up to date with these lines alone.
      baseRevision: next.baseRevision === first.task.revision ? first.baseRevision : 0,
    })),
  );
}
