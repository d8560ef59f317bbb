import { deepEqual } from 'fast-equals';
import { codeKey } from '../model/fields';
import { isFinished, type ConflictNote, type TaskLine } from '../model/line';
import type { Actor } from '../model/member';
import type { Task } from '../model/task';
import type { Confirmation, Confirmed } from '../wire/operations';
import { invalid } from '../wire/refusal';
import { withExpected } from './changed-list';
import { entryRefusal, impliedReason, reasonRefusal, varianceOf, type SerialFacts } from './line-rules';
import { capturedWithLots, mergeLots } from './lots';

/** Keeps a line's size bounded. Earlier notes remain under Needs attention. */
const MAX_NOTES = 20;

/** A device's clock may run ahead, and a stamp from the future would win every later conflict. */
export function notAfter(stamp: string, now: string): string {
  return new Date(Math.min(Date.parse(stamp), Date.parse(now))).toISOString();
}

function stockOf({
  confirmedQty,
  serials,
  lots,
  capturedText,
}: TaskLine): Pick<TaskLine, 'confirmedQty' | 'serials' | 'lots' | 'capturedText'> {
  return { confirmedQty, serials, lots, capturedText };
}

function noteOf(line: TaskLine): ConflictNote {
  const { exceptionReason, scannedByName, updatedAt } = line;
  return { ...stockOf(line), exceptionReason, enteredBy: scannedByName ?? '', updatedAt };
}

/**
 * A device names the operation that it saw, or none. Stamps tell less surely, since the server may have capped
 * one, or two may be equal, so they serve only for callers that give nothing else.
 */
function sawCurrentValue(line: TaskLine, { baseUpdatedAt, baseOperationId, seen }: Confirmation): boolean {
  if (seen || baseOperationId !== null) return baseOperationId === line.operationId;
  return baseUpdatedAt !== null && Date.parse(baseUpdatedAt) === Date.parse(line.updatedAt);
}

function isWorthNoting(winner: TaskLine, loser: TaskLine): boolean {
  if (loser.status === 'skipped' && loser.confirmedQty === 0 && loser.capturedText.length === 0) return false;
  // When two members enter the same quantity, the stock may have moved twice.
  return winner.scannedBy !== loser.scannedBy || !deepEqual(stockOf(winner), stockOf(loser));
}

/**
 * A correction replaces the value that it saw. Between two entries that did not see each other, a
 * confirmed one beats a skip, and otherwise the later wins. A skip never replaces another member's finished line.
 */
function merge(standing: TaskLine, entered: TaskLine, isCorrection: boolean): Confirmed {
  if (standing.operationId === null) return { line: entered, conflict: null };
  const skips = entered.status === 'skipped';
  const lead = Date.parse(entered.updatedAt) - Date.parse(standing.updatedAt);
  if (isCorrection && !(skips && isFinished(standing) && standing.scannedBy !== entered.scannedBy)) {
    const updatedAt = new Date(Date.parse(standing.updatedAt) + Math.max(lead, 1)).toISOString();
    return { line: { ...entered, updatedAt }, conflict: null };
  }

  const wins = skips === (standing.status === 'skipped') ? lead >= 0 : !skips;
  const [winner, loser] = wins ? [entered, standing] : [standing, entered];
  if (!isWorthNoting(winner, loser)) return { line: winner, conflict: null };
  const conflict = noteOf(loser);
  return { line: { ...winner, conflicts: [...standing.conflicts, conflict].slice(-MAX_NOTES) }, conflict };
}

function withDestination(line: TaskLine, destinationCode: string | null): TaskLine {
  if (destinationCode === null) return line;
  const planned = line.plannedDestinationCode ?? line.destinationCode;
  return codeKey(destinationCode) === codeKey(planned ?? '')
    ? { ...line, destinationCode: planned, plannedDestinationCode: null }
    : { ...line, destinationCode, plannedDestinationCode: planned };
}

function enter(line: TaskLine, confirmation: Confirmation, actor: Actor, now: string): TaskLine {
  const { confirmedQty, serials, containers, capturedText, operationId, skipped } = confirmation;
  const status = skipped ? 'skipped' : (varianceOf(line, confirmedQty) ?? 'done');
  const reason = confirmation.exceptionReason || (status === 'over' ? impliedReason(line) : null);
  const lots = mergeLots(confirmation.lots);
  return {
    ...withDestination(line, confirmation.destinationCode),
    confirmedQty,
    serials,
    lots,
    containers,
    capturedText: capturedWithLots({ lots, capturedText }),
    operationId,
    status,
    exceptionReason: status === 'done' ? null : reason,
    scannedBy: actor.uid,
    scannedByName: actor.displayName,
    updatedAt: notAfter(confirmation.updatedAt, now),
  };
}

export interface ConfirmRequest {
  task: Pick<Task, 'type' | 'hidesExpected'>;
  line: TaskLine;
  confirmation: Confirmation;
  facts: SerialFacts;
  formerQuantities: (number | null)[];
  actor: Actor;
  now: string;
}

/**
 * The list may have changed while the sender was offline, so an entry answers to the quantity that was shown.
 * Where the sender does not say which that was, it is the one that the entry fits.
 */
function shownQuantity({ line, confirmation, formerQuantities }: ConfirmRequest): number | null {
  const { seen, confirmedQty, exceptionReason } = confirmation;
  if (seen) return seen.expectedQty;
  if (formerQuantities.length === 0) return line.expectedQty;
  const listed = [line.expectedQty, ...formerQuantities];
  if (!exceptionReason && listed.includes(confirmedQty)) return confirmedQty;
  const [fitting = line.expectedQty] = listed.filter(
    (expectedQty) => !reasonRefusal({ ...line, expectedQty }, confirmation),
  );
  return fitting;
}

/** The line after a confirmation. Throws a Refusal. */
export function confirmLine(request: ConfirmRequest): Confirmed {
  const { task, line, confirmation, facts, actor, now } = request;
  if (confirmation.destinationCode !== null && task.type !== 'putaway') {
    throw invalid('destinationCode', 'Only a put away has a destination');
  }
  const shown = task.hidesExpected ? line : { ...line, expectedQty: shownQuantity(request) };
  const checked = task.hidesExpected ? { ...line, expectedQty: null } : shown;
  const refusal = entryRefusal(checked, confirmation, facts);
  if (refusal) throw refusal;

  const entered = withExpected(task.type, enter(shown, confirmation, actor, now), line.expectedQty);
  return merge(line, entered, sawCurrentValue(line, confirmation));
}
