import { looksLike } from '../../scan/looks-like';
import type { InputOf } from '../inputs';
import type { LineView } from '../line-view';
import { logged, mismatch, record, refuse, say, type Result, type Scan } from '../outcome';
import { slotOf } from '../walk';
import { confirmLine } from './confirming';
import { looksLikeLocation, wrongCode } from './mismatches';

export interface ToteScan extends Scan {
  /** The slot that the tote is tied to. */
  slot: number;
}

/** While nothing has been picked, the order whose slot gets the next tote that is scanned. */
export function nextToLoad({ walk, state }: LineView): string | undefined {
  if (walk.cart.length === 0 || state.standingAt !== null) return undefined;
  const begun = walk.tasks.some(({ finishedCount }) => finishedCount > 0);
  return begun ? undefined : walk.tasks.find(({ tote }) => tote === null)?.id;
}

/** Any barcode can be a tote's. But a wrong bin, a product, or whatever a camera sees must not become one unasked. */
function isDoubtful(view: LineView, { reading, mode }: Scan): boolean {
  const isProduct = looksLike(reading) === 'a product barcode' && reading.container === undefined;
  const wasAimedAt = mode === 'bluetooth' || mode === 'manual';
  return isProduct || !wasAimedAt || looksLikeLocation(view, reading.text);
}

/** Ties the tote to the slot that waits for one: the line's own once it is counted, else the next on the cart. */
export function tieTote(view: LineView, scan: Scan): Result {
  const tote = scan.reading.text;
  const taskId = (view.step === 'location' && nextToLoad(view)) || view.task.id;
  const tied = record(view, { kind: 'tote', taskId, tote });
  if (view.step !== 'location') return confirmIntoTote(tied, scan);
  return say(tied, 'right', `Slot ${slotOf(view.walk, taskId)} is tote ${tote}`);
}

export function loadCart(view: LineView, scan: Scan): Result {
  if (!nextToLoad(view)) return wrongCode(view, scan);
  return isDoubtful(view, scan) ? wrongCode(view, scan, ['use as tote']) : tieTote(view, scan);
}

export function tieAndConfirm(view: LineView, scan: Scan): Result {
  if (view.task.tote !== null) return mismatch(view, scan, 'Wrong tote', view.task.tote);
  return isDoubtful(view, scan)
    ? mismatch(view, scan, 'Unknown code', 'a new tote', ['use as tote'])
    : tieTote(view, scan);
}

/** With nothing counted, the scan is more likely a repeat of the last line's than the report of an empty bin. */
export function confirmIntoTote(view: LineView, scan: Scan): Result {
  if (view.unverified) return refuse(view, `Scan the ${view.unverified} first`);
  return confirmLine(logged(view, scan, 'match'));
}

export function wrongTote(view: LineView, scan: ToteScan): Result {
  const expected = view.task.tote ?? 'a new tote';
  return mismatch(view, scan, `Wrong tote: that is slot ${scan.slot}`, expected);
}

/** A slot with a tote is not confirmed by walking on, since the tote's scan is what proves the right order. */
export function toteFirst(view: LineView): Result | null {
  const { task, slot, draft } = view;
  if (slot === null || task.tote === null) return null;
  return refuse(view, `Put ${draft.quantity} in slot ${slot}, and scan tote ${task.tote} first`);
}

export function untieTote(view: LineView, { taskId }: InputOf<'untie'>): Result {
  return { view: record(view, { kind: 'tote', taskId, tote: null }) };
}
