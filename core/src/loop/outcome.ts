import { MAX_TEXT_LENGTH } from '../model/fields';
import type { TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import type { ScanReading } from '../scan/reading';
import { applyOperation } from '../task/apply-operation';
import { stampOperation } from '../task/stamp-operation';
import { lineEntrySchema, MAX_SCAN_EVENTS, type NewOperation, type ScanEvent } from '../wire/operations';
import { invalid } from '../wire/refusal';
import { countFrom, entryOf, type Count, type Draft } from './draft';
import type { Offer } from './inputs';
import { draftOf, viewCurrent, type LineView, type Target } from './line-view';
import type { LoopState, Question } from './loop-state';
import { withTasks } from './walk';

export interface Feedback {
  kind: 'right' | 'wrong' | 'finished' | 'note' | 'ask';
  message: string;
  /** What became of the line that was left. */
  detail?: string;
  mismatch?: { expected: string; scanned: string };
  offers?: Offer[];
}

/** Where a move leads. A move that breaks a rule of the line throws a Refusal, and then nothing changes. */
export interface Result {
  view: LineView;
  feedback?: Feedback;
  /** What the screen opens next. */
  opens?: 'reason' | 'summary';
}

export interface Outcome extends Result {
  /** To be stored before `view` is shown. The tasks in `view` already have them. */
  operations: NewOperation[];
}

/** A code as it was scanned or typed, and what it says. */
export interface Scan extends Pick<ScanEvent, 'value' | 'mode'> {
  reading: ScanReading;
}

export function withState({ walk, state }: LineView, change: Partial<LoopState>): LineView {
  return viewCurrent({ walk, state: { ...state, ...change } });
}

export function withDraft(view: LineView, change: Partial<Draft>, line: TaskLine = view.line): LineView {
  const { state } = view;
  return withState(view, { drafts: { ...state.drafts, [line.id]: { ...draftOf(state, line), ...change } } });
}

export function withoutDraft(view: LineView, ...lineIds: string[]): LineView {
  const drafts = { ...view.state.drafts };
  for (const id of lineIds) delete drafts[id];
  return withState(view, { drafts });
}

/** Throws a Refusal when the count would pass a limit of what a line can hold. */
export function withCount(view: LineView, change: Partial<Count>, line: TaskLine = view.line): LineView {
  const count = { ...(draftOf(view.state, line).count ?? countFrom(line)), ...change };
  const [issue] = lineEntrySchema.safeParse(entryOf(count)).error?.issues ?? [];
  if (issue) throw invalid(issue.path.join('.'), issue.message);
  return withDraft(view, { count }, line);
}

/** Applies operations at once, so that the rest of the same input sees their effect. */
export function record({ walk, state }: LineView, ...added: NewOperation[]): LineView {
  const { member, now } = walk.device;
  const at = now();
  const apply = (task: TaskDetail, operation: NewOperation): TaskDetail =>
    applyOperation(task, stampOperation(task, operation, 'not-stored-yet', at), member, at);
  const tasks = walk.tasks.map((task) =>
    added.filter(({ taskId }) => taskId === task.id).reduce(apply, task),
  );
  const operations = [...state.operations, ...added];
  return viewCurrent({ walk: withTasks(walk, tasks), state: { ...state, operations } });
}

/** Adds a scan to the history of the line in view. */
export function logged(view: LineView, { value, mode }: Scan, result: ScanEvent['result']): LineView {
  if (view.step === 'finished') return view;
  const event = { value: value.slice(0, MAX_TEXT_LENGTH), mode, result, at: view.walk.device.now() };
  return withDraft(view, { scanEvents: [...view.draft.scanEvents, event].slice(-MAX_SCAN_EVENTS) });
}

export function verified(view: LineView, target: Target, line: TaskLine = view.line): LineView {
  return withDraft(view, { verified: { ...draftOf(view.state, line).verified, [target]: true } }, line);
}

export function say(view: LineView, kind: Feedback['kind'], message: string): Result {
  return { view, feedback: { kind, message } };
}

export function refuse(view: LineView, message: string): Result {
  return say(view, 'wrong', message);
}

export function ask(view: LineView, question: Question): Result {
  return say(withState(view, { question }), 'ask', 'Answer the question to go on');
}

/** A mismatch is logged, and changes nothing else. */
export function mismatch(
  view: LineView,
  scan: Scan,
  message: string,
  expected: string,
  offers: Offer[] = [],
): Result {
  return {
    view: logged(view, scan, 'mismatch'),
    feedback: {
      kind: 'wrong',
      message,
      mismatch: { expected, scanned: scan.reading.text },
      ...(offers.length > 0 && { offers }),
    },
  };
}

/** Why an input was refused, if it was. */
export function refusalOf({ feedback }: Pick<Result, 'feedback'>): string | undefined {
  return feedback?.kind === 'wrong' ? feedback.message : undefined;
}

/** Neither refused, nor held up by a question. */
export function isTaken({ view, feedback }: Result): boolean {
  return feedback?.kind !== 'wrong' && view.state.question === null;
}

/** Takes several things in turn. If one is refused or raises a question, none is taken. */
export function allOrNone<T>(
  view: LineView,
  parts: readonly T[],
  take: (view: LineView, part: T) => Result,
): Result {
  let result: Result = { view };
  for (const part of parts) {
    result = take(result.view, part);
    if (isTaken(result)) continue;
    const { question } = result.view.state;
    return { view: withState(view, { question }), feedback: { ...result.feedback!, offers: undefined } };
  }
  return result;
}
