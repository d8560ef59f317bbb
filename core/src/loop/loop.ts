import { Refusal } from '../wire/refusal';
import { answer, takeOffer } from './answers';
import { fillLines } from './fill-lines';
import type { LoopInput } from './inputs';
import type { LineView } from './line-view';
import { acknowledge } from './list-changes';
import { confirmReadyLines, discardCount, turnTo } from './moves/confirming';
import { untieTote } from './moves/totes';
import { ask, refuse, say, withDraft, withState, type Outcome, type Result } from './outcome';
import { takeReadings } from './take-readings';
import { scanOf, takeScan } from './take-scan';
import { transition } from './transitions';

export type { LoopInput };

type Reply = Extract<LoopInput, { type: 'answer' | 'takeOffer' | 'decline' }>;

function isReply(input: LoopInput): input is Reply {
  return input.type === 'answer' || input.type === 'takeOffer' || input.type === 'decline';
}

function reply(asked: LineView, input: Reply): Result {
  const { question, waiting } = asked.state;
  const view = withState(asked, { question: null });
  if (input.type === 'takeOffer') return takeOffer(view, input.offer);
  if (input.type === 'decline' || !question || !waiting) {
    const closed = withState(view, { label: null });
    // Where only the reading was in doubt, the item has already counted.
    return question && question.kind !== 'reading'
      ? say(closed, 'note', 'That was not counted')
      : { view: closed };
  }
  return answer(view, question, input.value, (answered) => take(answered, waiting));
}

function take(before: LineView, input: LoopInput): Result {
  if (isReply(input)) return reply(before, input);
  // Whoever scans on after a doubtful serial has found the right barcode. Other questions are about counted goods.
  const { question } = before.state;
  if (question && question.kind !== 'serial') return refuse(before, 'Not counted. Answer the question first');
  if (input.type === 'scan') return takeScan(withState(before, { question: null }), scanOf(before, input));

  const view = withState(before, { question: null, label: null, waiting: input });
  switch (input.type) {
    case 'setQuantity':
      return transition(view, 'sets the quantity', input);
    case 'stepQuantity': {
      const quantity = view.draft.quantity + input.by;
      return quantity < 0 ? { view } : transition(view, 'sets the quantity', { quantity });
    }
    case 'countAll':
      return transition(view, 'sets the quantity', {
        quantity: view.line.expectedQty ?? view.draft.quantity,
      });
    case 'lot':
      return transition(view, 'types a lot', input);
    case 'remove':
      return transition(view, 'removes a value', input);
    case 'binFull':
      return transition(view, 'reports a full bin', input);
    case 'confirm':
      return transition(view, 'confirms', input);
    case 'skip':
      return transition(view, 'skips', input);
    case 'edit':
      return transition(view, 'edits', input);
    case 'readings':
      return takeReadings(view, input);
    case 'fill':
      return fillLines(view, input);
    case 'serialsInView':
      return ask(view, { kind: 'serial', values: input.values });
    case 'note':
      return { view: view.step === 'finished' ? view : withDraft(view, { note: input.note }) };
    case 'goTo':
      return { view: turnTo(view, input.lineId) };
    case 'untie':
      return untieTote(view, input);
    case 'discard':
      return discardCount(view, input);
    case 'confirmReady':
      return confirmReadyLines(view);
    case 'acknowledge':
      return { view: acknowledge(view, input.taskId) };
  }
}

/**
 * The line-execution loop: one pure step, for all four task types, walks and every input mode.
 * Nothing is stored, so any input can be tried. Storing the outcome is the caller's part.
 */
export function tryInput(before: LineView, input: LoopInput): Outcome {
  try {
    const { view, ...result } = take(before, input);
    const { operations, question, waiting } = view.state;
    const stillWaits = question !== null || result.feedback?.offers !== undefined;
    const state = { ...view.state, operations: [], waiting: stillWaits ? waiting : null };
    return { ...result, view: { ...view, state }, operations };
  } catch (failure) {
    if (!(failure instanceof Refusal)) throw failure;
    return { ...refuse(before, failure.message), operations: [] };
  }
}
