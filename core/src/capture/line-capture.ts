import type { LineView } from '../loop/line-view';
import { tryInput, type LoopInput } from '../loop/loop';
import { withState, type Feedback } from '../loop/outcome';
import { lineById } from '../loop/walk';
import type { LineField } from '../ocr/types';

/** These fields are checked against the line. The others are stored on it. */
export function verifies(field: LineField): field is 'location' | 'sku' | 'destination' {
  return field === 'location' || field === 'sku' || field === 'destination';
}

/** The field that the line's step waits for. While counting, each read of the item is one more unit. */
export function fieldOfStep({ step }: LineView): LineField {
  return step === 'location' || step === 'serial' || step === 'destination' ? step : 'sku';
}

/** The fields that the line can take now. Location, item and destination are verified in that order. */
export function openFields({ unverified }: LineView): LineField[] {
  const destination: LineField[] = unverified === 'destination' ? ['destination'] : [];
  return [unverified === 'location' ? 'location' : 'sku', ...destination, 'serial', 'lot', 'tracking'];
}

export function lineInput(field: LineField, text: string, lineId?: string): LoopInput {
  const [mode, value] = ['ocr_single', text.trim()] as const;
  if (verifies(field)) return { type: 'scan', value, mode };
  return field === 'tracking'
    ? { type: 'readings', mode, lineId, readings: [], captured: [{ field, value }] }
    : { type: 'readings', mode, lineId, readings: [{ text: value, codes: [], [field]: value }] };
}

/** The line that a picture was taken for. A scan may have moved the loop on since. */
export function viewOfLine(view: LineView, lineId: string): LineView {
  return lineId !== view.line.id && lineById(view.walk, lineId) ? withState(view, { lineId }) : view;
}

/** Why the loop would refuse an input, so that the review can say so before Accept. */
export function objectionTo(view: LineView, input: LoopInput): Feedback | undefined {
  const { feedback } = tryInput(view, input);
  return feedback?.kind === 'wrong' ? feedback : undefined;
}

/** How many more serials the line expects. A blind count has no limit. */
export function serialsWanted({ line, draft }: LineView): number {
  return (line.expectedQty ?? Infinity) - draft.serials.length;
}
