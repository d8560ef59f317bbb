import type { LineView } from '@warehouse/core/loop/line-view';
import { nextLine } from '@warehouse/core/loop/loop-state';
import type { ScanMode } from '@warehouse/core/model/line';

/** What the operator does next, in a few words. */
export function promptFor({ task, line, draft, step, codes }: LineView, mode: ScanMode): string {
  const verb = mode === 'manual' ? 'Type' : 'Scan';
  if (step === 'finished') return 'This line is finished';
  if (step !== 'quantity' && step !== 'serial') return `${verb} ${step} ${codes[step][0]}`;
  if (draft.quantity === line.expectedQty) {
    const next = nextLine(task, line.id)?.locationCode;
    return next ? `Confirm, or ${verb.toLowerCase()} the next location: ${next}` : 'All counted. Confirm';
  }
  if (step === 'quantity') return 'Count, then confirm';
  return `${verb} serial ${draft.quantity + 1}${line.expectedQty === null ? '' : ` of ${line.expectedQty}`}`;
}
