import type { LabelValues } from '../scan/reading';
import { formatDay } from '../text/times';
import { counted } from '../text/words';
import type { LineView } from './line-view';

/** "3 of 5", or "3 counted" where the list expects nothing. */
export function progressOf({ line, draft }: LineView): string {
  const unlisted = line.expectedQty === null || (line.added && line.expectedQty === 0);
  return unlisted ? `${draft.quantity} counted` : `${draft.quantity} of ${line.expectedQty}`;
}

/** "12 units, lot L7, expires 31 Mar 2028". */
export function describeValues({ units, packCount, lot, expiry, serial, container }: LabelValues): string {
  const quantity = units ?? packCount;
  const parts = [
    quantity && counted(quantity, 'unit'),
    lot && `lot ${lot}`,
    expiry && `expires ${formatDay(expiry)}`,
    serial && `serial ${serial}`,
    container && `SSCC ${container}`,
  ];
  return parts.filter(Boolean).join(', ');
}

export function sentence(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** What stands between a line and its confirmation. */
export function stillNeeded(view: LineView): string {
  const { line, draft, unverified, serialTracked } = view;
  const missing = (line.expectedQty ?? 0) - (serialTracked ? draft.serials.length : draft.quantity);
  const needs = (what: string): string => `${line.sku} still needs ${what}`;
  if (missing > 0) return needs(`${missing} more, or a reason`);
  if (unverified === 'destination') return needs('its destination');
  if (unverified) return needs(draft.quantity > 0 ? 'a scan' : 'a count');
  const isOver = missing < 0 && line.expectedQty !== null && !line.added;
  return needs(`${isOver ? 'a reason' : 'Confirm'}: ${progressOf(view)}`);
}
