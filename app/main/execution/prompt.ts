import { isExact, placeOf, type LineView } from '@warehouse/core/loop/line-view';
import { nextToLoad } from '@warehouse/core/loop/moves/totes';
import { nextLine } from '@warehouse/core/loop/other-lines';
import { slotOf } from '@warehouse/core/loop/walk';
import { codeKey } from '@warehouse/core/model/fields';
import type { ScanMode } from '@warehouse/core/model/line';

/** The scan that would confirm an exact line, if there is one. */
function onwardScan(view: LineView): string | null {
  const next = nextLine(view);
  if (!next) return null;
  if (next.locationCode && codeKey(next.locationCode) !== placeOf(view))
    return `location: ${next.locationCode}`;
  return codeKey(next.sku) === codeKey(view.line.sku) ? null : `item: ${next.sku}`;
}

/** What the operator does next, in a few words. */
export function promptFor(view: LineView, mode: ScanMode): string {
  const { walk, task, line, slot, draft, step, codes } = view;
  const verb = mode === 'manual' ? 'Type' : 'Scan';
  if (step === 'finished') return 'This line is finished';
  if (step === 'destination' && draft.binFull) return `${verb} the bin that you use instead`;
  if (step === 'tote') {
    const proof = task.tote === null ? `${verb} a tote for it, or confirm` : `${verb} tote ${task.tote}`;
    return `Put ${draft.quantity} in slot ${slot}. ${proof}`;
  }
  if (step !== 'quantity' && step !== 'serial') {
    const loading = step === 'location' && nextToLoad(view);
    return `${verb} ${step} ${codes[step][0]}${loading ? `, or a tote for slot ${slotOf(walk, loading)}` : ''}`;
  }
  if (isExact(view)) {
    const onward = onwardScan(view);
    return onward ? `Confirm, or ${verb.toLowerCase()} the next ${onward}` : 'All counted. Confirm';
  }
  if (step === 'quantity') return 'Count, then confirm';
  const isListed = draft.serials.length < (line.expectedQty ?? 0);
  return `${verb} serial ${draft.serials.length + 1}${isListed ? ` of ${line.expectedQty}` : ', or confirm'}`;
}
