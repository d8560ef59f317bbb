import type { TaskDetail } from '../model/task';
import type { NewOperation } from '../wire/operations';
import { entryOf, isUnconfirmed } from './draft';
import { readStored } from './stored-drafts';

/** What was counted on a task and not confirmed, as operations that hand it to the next holder. */
export function halfCounts(task: TaskDetail, stored: unknown): NewOperation[] {
  const drafts = Object.entries(readStored(task, stored)?.drafts ?? {});
  return drafts.flatMap(([lineId, draft]): NewOperation[] => {
    const { count, reason, scanEvents } = draft;
    if (!count) return [];
    const entry = entryOf(count);
    const line = task.lines.find(({ id }) => id === lineId);
    if (line ? !isUnconfirmed(line, draft) : entry.confirmedQty === 0) return [];
    const exceptionReason = reason?.quantity === entry.confirmedQty ? reason.text : null;
    return [
      { kind: 'confirm', taskId: task.id, lineId, ...entry, exceptionReason, scanEvents, skipped: true },
    ];
  });
}
