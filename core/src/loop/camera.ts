import { joinReadings } from '../scan/reading';
import { identify, type Identified } from './identify';
import type { LineView } from './line-view';
import { tryInput } from './loop';
import { scanOf } from './take-scan';

// A camera sees several codes at once, and asks the loop which of them to take.

function seen(view: LineView, value: string): Identified {
  return identify(view, scanOf(view, { type: 'scan', value, mode: 'camera' }));
}

/**
 * - `expected`: the line waits for it.
 * - `serial`: it could be the serial, and so could another code beside it.
 * - `accepted`: the loop takes it, but leaves the line for it.
 * - `idle`: the label of a bin that is already verified.
 */
export function judgeCode(
  view: LineView,
  value: string,
): 'expected' | 'serial' | 'accepted' | 'idle' | 'wrong' {
  const { step, draft } = view;
  const { event } = seen(view, value);
  if (event === 'scans this location' && draft.verified.location && step !== 'finished') return 'idle';
  if (event === 'scans the destination' && draft.verified.destination) return 'idle';

  const { feedback, view: after, operations } = tryInput(view, { type: 'scan', value, mode: 'camera' });
  if (feedback?.kind === 'wrong' || after.state.question?.kind === 'serial') return 'wrong';
  if (event === 'scans an unknown code' && step === 'serial') return 'serial';
  const staysOnLine = after.line.id === view.line.id && operations.length === 0;
  return staysOnLine || event === 'scans this item' ? 'expected' : 'accepted';
}

/** A box with both its SKU and its EAN in view is one unit. Two lots or two serials are two. */
export function isSameUnit(view: LineView, first: string, second: string): boolean {
  const [a, b] = [seen(view, first).detail, seen(view, second).detail];
  if (!('match' in a && 'match' in b)) return false;
  return a.match.item.id === b.match.item.id && joinReadings(a.reading, b.reading) !== null;
}
