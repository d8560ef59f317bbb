import { isFinished, type TaskLine } from '../../model/line';
import { parseReason, varianceOf } from '../../task/line-rules';
import { counted } from '../../text/words';
import type { NewOperation } from '../../wire/operations';
import { entryOf, isUnconfirmed, unusedLot } from '../draft';
import type { InputOf } from '../inputs';
import { countedOn, isExact, viewLine, type LineView } from '../line-view';
import { givenReason, isReady, nextLine, sharesOf, unconfirmedLines } from '../other-lines';
import { record, refuse, say, withDraft, withoutDraft, withState, type Result } from '../outcome';
import { lineById } from '../walk';
import { describeValues, stillNeeded } from '../wording';

/** Records lines as they are counted, and ends their drafts. */
function commit(view: LineView, lines: TaskLine[], skipped = false): LineView {
  const operations = lines.map((line): NewOperation => {
    const own = viewLine(view, line);
    const entry = {
      ...entryOf(own.draft),
      exceptionReason: givenReason(own),
      scanEvents: own.draft.scanEvents,
    };
    return { kind: 'confirm', taskId: line.taskId, lineId: line.id, ...entry, skipped };
  });
  return withoutDraft(record(view, ...operations), ...lines.map(({ id }) => id));
}

function confirmation({ line, draft, slot }: LineView): string {
  return `Confirmed ${draft.quantity} × ${line.sku}${slot === null ? '' : ` in slot ${slot}`}`;
}

/** Shows another line. What was counted on this one is kept, and an edit that changed nothing is closed. */
export function turnTo(view: LineView, lineId: string): LineView {
  const { line, state } = view;
  const unchanged = line.id !== lineId && isFinished(line) && !isUnconfirmed(line, state.drafts[line.id]);
  return withState(unchanged ? withoutDraft(view, line.id) : view, { lineId });
}

/** Goes to another line by a scan. This one is confirmed if it is exact, and otherwise kept half-counted. */
export function leaveFor(view: LineView, target: TaskLine): Result {
  const { line, state, draft } = view;
  if (target.id === line.id) return { view };
  const unconfirmed = isUnconfirmed(line, state.drafts[line.id]);
  if (isExact(view) && !unusedLot(draft) && (unconfirmed || !isFinished(line))) {
    return say(turnTo(commit(view, [line]), target.id), 'finished', confirmation(view));
  }
  const leavesBin = draft.verified.location && !isFinished(line) && target.locationCode !== line.locationCode;
  const there = turnTo(view, target.id);
  return unconfirmed || leavesBin ? say(there, 'note', stillNeeded(view)) : { view: there };
}

/** The answer to a scan that left one line for another: what it did there, and what became of the first. */
export function afterLeaving({ feedback: left }: Result, arrived: Result): Result {
  if (!left || !arrived.feedback) return arrived;
  const kind = left.kind === 'finished' ? left.kind : arrived.feedback.kind;
  return { ...arrived, feedback: { ...arrived.feedback, kind, detail: left.message } };
}

/** The other orders at this stop that get nothing if this one is short, since the bin has then run out. */
export function sharesLeftEmpty(view: LineView): TaskLine[] {
  const { state, line, draft } = view;
  if (isFinished(line) || varianceOf(line, draft.quantity) !== 'short') return [];
  const shares = sharesOf(view);
  const later = shares.slice(shares.indexOf(line) + 1).filter((share) => !isFinished(share));
  return later.some((share) => countedOn(state, share) > 0) ? [] : later;
}

/** A reason is kept before anything can refuse it, so that its note never has to be typed again. */
function withReason(view: LineView, text: string, line: TaskLine = view.line): LineView {
  const reason = { text, quantity: countedOn(view.state, line) };
  return withDraft(view, { reason, note: parseReason(text).note, typed: true }, line);
}

/** Goods that are not there cannot be scanned, so a count of nothing needs only its location. */
function missingScan(view: LineView): string | undefined {
  const { draft, unverified, line } = view;
  if (draft.quantity > 0 || unverified === 'location') return unverified;
  const { words } = parseReason(varianceOf(line, 0) && givenReason(view));
  return unverified === 'item' && words !== '' && words !== 'not found' ? unverified : undefined;
}

export function confirmLine(before: LineView, { reason }: { reason?: string } = {}): Result {
  const view = reason ? withReason(before, reason) : before;
  const { line, draft } = view;
  const missing = missingScan(view);
  if (missing) return refuse(view, `Scan the ${missing} first`);
  const unused = unusedLot(draft);
  if (unused) return refuse(view, `No unit has ${describeValues(unused)}. Count its units, or remove it`);
  const given = givenReason(view);
  if (varianceOf(line, draft.quantity) && !given) return { view, opens: 'reason' };

  const covered = sharesLeftEmpty(view);
  const explained = covered.reduce((current, share) => withReason(current, given!, share), view);
  const done = commit(explained, [line, ...covered]);
  const next = nextLine(done);
  const detail = covered.length > 0 ? `Also short: ${counted(covered.length, 'more order')}` : undefined;
  return {
    view: next ? turnTo(done, next.id) : done,
    feedback: { kind: 'finished', message: confirmation(view), detail },
    opens: next ? undefined : 'summary',
  };
}

/** Skip means later: the line keeps its count and moves to the end. A confirmed line stays as it was confirmed. */
export function skipLine(view: LineView): Result {
  const { line, draft } = view;
  const next = nextLine(view);
  let left = isFinished(line) ? view : commit(view, [line], true);
  if (draft.note && !isFinished(line)) left = withDraft(left, { note: draft.note });
  const onlySkippedLeft = !next || (line.status === 'skipped' && next.status === 'skipped');
  return {
    ...say(turnTo(left, (next ?? line).id), 'note', `${line.sku} is left for later`),
    opens: onlySkippedLeft ? 'summary' : undefined,
  };
}

export function openForCorrection(view: LineView): Result {
  return { view: withDraft(view, {}) };
}

export function confirmReadyLines(view: LineView): Result {
  const ready = unconfirmedLines(view).filter(isReady);
  const done = commit(
    view,
    ready.map(({ line }) => line),
  );
  return say(done, 'finished', `Confirmed ${counted(ready.length, 'line')}`);
}

/** A line cannot be taken off the list again, so one that was added by mistake is finished at 0. */
export function discardCount(view: LineView, { lineId }: InputOf<'discard'>): Result {
  const line = lineById(view.walk, lineId);
  const cleared = withoutDraft(view, lineId);
  return {
    view: line?.added && line.expectedQty === 0 && !isFinished(line) ? commit(cleared, [line]) : cleared,
  };
}
