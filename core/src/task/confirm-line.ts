import { isException, isFinished, type ConflictNote, type TaskLine } from '../model/line';
import type { Actor } from '../model/member';
import type { Task } from '../model/task';
import type { Confirmation, Confirmed } from '../wire/operations';
import { entryRefusal, varianceOf, type SerialFacts } from './line-rules';
import { claimTask } from './task-state';

function noteOf(line: TaskLine): ConflictNote {
  const { confirmedQty, exceptionReason, serials, lots, capturedText, updatedAt } = line;
  return {
    confirmedQty,
    exceptionReason,
    serials,
    lots,
    capturedText,
    enteredBy: line.scannedByName ?? '',
    updatedAt,
  };
}

function resultOf({ confirmedQty, status, exceptionReason, serials, lots, capturedText }: TaskLine): string {
  return JSON.stringify([confirmedQty, status, exceptionReason, serials, lots, capturedText]);
}

/** The operation's id covers a device's own earlier change, whose stamp the server may have capped. */
function sawCurrentValue(line: TaskLine, { baseUpdatedAt, baseOperationId }: Confirmation): boolean {
  if (baseOperationId !== null) return baseOperationId === line.operationId;
  return baseUpdatedAt !== null && Date.parse(baseUpdatedAt) === Date.parse(line.updatedAt);
}

/** A correction replaces the value that it saw. Between two that did not see each other, the later wins. */
function merge(line: TaskLine, confirmation: Confirmation, actor: Actor, now: string): Confirmed {
  const { confirmedQty, serials, lots, capturedText, operationId, skipped } = confirmation;
  const variance = skipped ? null : varianceOf(line, confirmedQty);
  const stamp = Math.min(Date.parse(confirmation.updatedAt), Date.parse(now));
  const standing = Date.parse(line.updatedAt);
  const enteredAt = (time: number): TaskLine => ({
    ...line,
    confirmedQty,
    serials,
    lots,
    capturedText,
    operationId,
    status: skipped ? 'skipped' : (variance ?? 'done'),
    exceptionReason: variance ? confirmation.exceptionReason : null,
    scannedBy: actor.uid,
    scannedByName: actor.displayName,
    updatedAt: new Date(time).toISOString(),
  });

  if (line.status === 'pending') return { line: enteredAt(stamp), conflict: null };
  if (sawCurrentValue(line, confirmation))
    return { line: enteredAt(Math.max(stamp, standing + 1)), conflict: null };

  const [winner, loser] = stamp >= standing ? [enteredAt(stamp), line] : [line, enteredAt(stamp)];
  if (resultOf(winner) === resultOf(loser)) return { line: winner, conflict: null };
  const conflict = noteOf(loser);
  return { line: { ...winner, conflicts: [...line.conflicts, conflict] }, conflict };
}

export interface ConfirmRequest<T extends Task> {
  task: T;
  line: TaskLine;
  confirmation: Confirmation;
  facts: SerialFacts;
  actor: Actor;
  now: string;
}

/** The line and its task after a confirmation, which also takes a free task's lock. Throws a Refusal. */
export function confirmLine<T extends Task>(request: ConfirmRequest<T>): Confirmed & { task: T } {
  const { line, confirmation, facts, actor, now } = request;
  const task = claimTask(request.task, actor);
  const refusal = entryRefusal(line, confirmation, facts);
  if (refusal) throw refusal;

  const confirmed = merge(line, confirmation, actor, now);
  task.finishedCount += Number(isFinished(confirmed.line)) - Number(isFinished(line));
  task.exceptionCount += Number(isException(confirmed.line)) - Number(isException(line));
  task.workedAt = now;
  if (task.status === 'open' && isFinished(confirmed.line)) {
    task.status = 'in_progress';
    task.startedAt = now;
  }
  return { ...confirmed, task };
}
