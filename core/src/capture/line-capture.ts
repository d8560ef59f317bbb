import type { LineView } from '../loop/line-view';
import { advance, type LoopInput } from '../loop/loop';
import type { Feedback } from '../loop/outcome';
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

export function lineInput(field: LineField, value: string): LoopInput {
  const mode = 'ocr_single';
  return verifies(field)
    ? { type: 'scan', value, mode }
    : { type: 'capture', values: [{ field, value }], mode };
}

/** Why the loop would refuse an input, so that the review can say so before Accept. */
export function objectionTo({ task, state }: LineView, input: LoopInput): Feedback | undefined {
  const { feedback } = advance(task, state, input, '');
  return feedback?.kind === 'wrong' ? feedback : undefined;
}

/** How many more serials the line expects. A blind count has no limit. */
export function serialsWanted({ line, draft }: LineView): number {
  return (line.expectedQty ?? Infinity) - draft.serials.length;
}
