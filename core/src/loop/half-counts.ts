import type { TaskDetail } from '../model/task';
import type { NewOperation } from '../wire/operations';
import { viewLine } from './line-view';
import { resumeLoop, storedDraft } from './loop-state';

/** What was counted on a task and not confirmed, as operations that hand it to the next holder. */
export function halfCounts(task: TaskDetail, stored: unknown): NewOperation[] {
  const state = resumeLoop(task, stored);
  return task.lines.flatMap((line): NewOperation[] => {
    if (!storedDraft(state, line)) return [];
    const { quantity, serials, capturedText, scanEvents } = viewLine(task, state, line).draft;
    const standing = JSON.stringify([line.confirmedQty, line.serials, line.capturedText]);
    if (JSON.stringify([quantity, serials, capturedText]) === standing) return [];
    const entry = { confirmedQty: quantity, serials, lots: [], capturedText, scanEvents };
    return [
      { kind: 'confirm', taskId: task.id, lineId: line.id, ...entry, exceptionReason: null, skipped: true },
    ];
  });
}
