import { codeKey } from '../model/fields';
import { entryRefusal, serialFacts, varianceOf, type Variance } from '../task/line-rules';
import { lineEntrySchema, type LineEntry } from '../wire/operations';
import type { LineView } from './line-view';
import { nextLine, type Draft, type LoopState } from './loop-state';

export interface Feedback {
  kind: 'right' | 'wrong' | 'finished' | 'note';
  message: string;
  mismatch?: { expected: string; scanned: string };
}

/** What one input leads to. */
export interface Outcome {
  state: LoopState;
  feedback?: Feedback;
  /** To be stored before `state` is shown. `last` means that no line is left to work. */
  commit?: { lineId: string; entry: LineEntry; last: boolean };
  /** The line can be confirmed once a reason is given. */
  needsReason?: Variance;
}

export function refuse({ state }: LineView, message: string): Outcome {
  return { state, feedback: { kind: 'wrong', message } };
}

export function withDraft({ state, line, draft }: LineView, change: Partial<Draft>): LoopState {
  return { ...state, drafts: { ...state.drafts, [line.id]: { ...draft, ...change } } };
}

/** Changes the draft, unless that would pass a limit of what a line can hold. */
export function amend(view: LineView, change: Partial<Draft>, message?: string): Outcome {
  const { quantity = 0, serials, capturedText } = change;
  const [issue] =
    lineEntrySchema.safeParse({ confirmedQty: quantity, serials, capturedText }).error?.issues ?? [];
  if (issue) return refuse(view, issue.message);
  return { state: withDraft(view, change), feedback: message ? { kind: 'right', message } : undefined };
}

function leaveLine(view: LineView, exceptionReason: string | null, skipped: boolean): Outcome {
  const { task, state, line, draft } = view;
  const { quantity: confirmedQty, serials, capturedText, scanEvents } = draft;
  const entry = { confirmedQty, serials, lots: [], capturedText, scanEvents, exceptionReason, skipped };
  const refusal = entryRefusal(line, entry, serialFacts(task, line));
  if (refusal) return refuse(view, refusal.message);

  const next = nextLine(task, line.id);
  const { [line.id]: _ended, ...drafts } = state.drafts;
  const standingAt = draft.verified.location ? codeKey(line.locationCode) : null;
  return {
    state: { ...state, lineId: (next ?? line).id, drafts, standingAt },
    commit: { lineId: line.id, entry, last: !next && !skipped },
    feedback: skipped
      ? { kind: 'note', message: `${line.sku} is left for later` }
      : { kind: 'finished', message: `Confirmed ${confirmedQty} × ${line.sku}` },
  };
}

/** Goods that are not there cannot be scanned, so a count of nothing needs only its location. */
export function confirm(view: LineView, reason?: string): Outcome {
  const { line, draft, unverified } = view;
  const nothingThere = draft.quantity === 0 && (reason ?? 'not found') === 'not found';
  const excused = unverified === 'item' ? nothingThere : unverified === 'destination' && draft.quantity === 0;
  if (unverified && !excused) return refuse(view, `Scan the ${unverified} first`);
  const variance = varianceOf(line, draft.quantity);
  if (variance && !reason) return { state: view.state, needsReason: variance };
  return leaveLine(view, reason ?? null, false);
}

/** Skip means later: the line keeps its count and moves to the end. */
export function skip(view: LineView): Outcome {
  return leaveLine(view, null, true);
}
