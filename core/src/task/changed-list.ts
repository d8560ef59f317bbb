import type { TaskLine } from '../model/line';
import type { TaskDetail, TaskType } from '../model/task';
import { formatReason, parseReason, varianceOf } from './line-rules';

// What becomes of confirmed work when the WMS changes or cancels its list.

const LIST_CHANGED = 'the list changed';

/** The operator's reason, or else "other", with a note that the list changed. */
function blameList(reason: string | null): string {
  if (reason?.endsWith(LIST_CHANGED)) return reason;
  const { words, note } = parseReason(reason);
  return formatReason({ words: words || 'other', note: note ? `${note}; ${LIST_CHANGED}` : LIST_CHANGED });
}

function outcomeAt(
  type: TaskType,
  line: TaskLine,
  expectedQty: number | null,
): Pick<TaskLine, 'status' | 'exceptionReason'> {
  const { status, exceptionReason, confirmedQty } = line;
  const variance = varianceOf({ expectedQty }, confirmedQty);
  const reason = parseReason(exceptionReason);
  const damage = reason.damaged > 0 ? formatReason(reason, (expectedQty ?? 0) - confirmedQty) : null;

  if (status === 'skipped') return { status, exceptionReason };
  if (variance === null) return { status: 'done', exceptionReason: damage };
  if (variance === 'short' && status === 'short')
    return { status, exceptionReason: damage ?? exceptionReason };
  // More is wanted, so the operator goes back for the rest. A count stands whatever the books say.
  if (variance === 'short' && type !== 'count') return { status: 'pending', exceptionReason: damage };
  return {
    status: variance,
    exceptionReason: damage ?? blameList(variance === status ? exceptionReason : null),
  };
}

/** The line under another expected quantity. What was entered on it stays. */
export function withExpected(type: TaskType, line: TaskLine, expectedQty: number | null): TaskLine {
  if (line.expectedQty === expectedQty) return line;
  return { ...line, expectedQty, ...(line.operationId === null ? {} : outcomeAt(type, line, expectedQty)) };
}

export interface PutBack {
  line: TaskLine;
  quantity: number;
}

/** What was picked and is no longer wanted, because the pick was cancelled or its list changed. */
export function toPutBack(task: Pick<TaskDetail, 'type' | 'status' | 'replannedAt' | 'lines'>): PutBack[] {
  const { type, status, replannedAt, lines } = task;
  if (type !== 'picking') return [];
  return lines.flatMap((line) => {
    const explained = line.status === 'over' && !line.added && !line.exceptionReason?.endsWith(LIST_CHANGED);
    if (status !== 'cancelled' && (replannedAt === null || explained)) return [];
    const quantity = line.confirmedQty - (status === 'cancelled' ? 0 : (line.expectedQty ?? 0));
    return quantity > 0 ? { line, quantity } : [];
  });
}
