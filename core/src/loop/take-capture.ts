import { typedQuantitySchema } from '../model/fields';
import { matchesProduct } from '../scan/matching';
import { formatCaptured } from '../task/captured-text';
import { counted } from '../text/words';
import type { LineView } from './line-view';
import type { Draft } from './loop-state';
import { refuse, type Outcome } from './outcome';
import { addSerials, mismatch, refuseAsSerial, verifying, type Scan } from './take-scan';

export interface CapturedValue {
  field: 'serial' | 'lot' | 'tracking' | 'sku' | 'quantity';
  value: string;
}

/** Takes values whose fields are known, all or none. A SKU verifies the item, and a quantity sets the count. */
export function takeCapture(
  view: LineView,
  values: readonly CapturedValue[],
  source: Omit<Scan, 'value'>,
): Outcome {
  const given = values.map(({ field, value }) => ({ field, value: value.trim() }));
  if (given.length === 0 || given.some(({ value }) => !value))
    return refuse(view, 'There is no text to accept');
  const all = (field: CapturedValue['field']): string[] =>
    given.filter((entry) => entry.field === field).map(({ value }) => value);

  const entries = given.filter(({ field }) => field !== 'serial').map(formatCaptured);
  let change: Partial<Draft> = { capturedText: [...new Set([...view.draft.capturedText, ...entries])] };
  for (const value of all('sku')) {
    if (!matchesProduct(value, view.codes.item)) return mismatch(view, 'item', { ...source, value });
    change = {
      ...change,
      ...verifying(view, 'item', { ...source, value }),
      quantity: Math.max(1, view.draft.quantity),
    };
  }

  const [quantity, another] = new Set(all('quantity'));
  if (another !== undefined) return refuse(view, 'Only one line can be the quantity');
  if (quantity !== undefined) {
    const { data, error } = typedQuantitySchema.safeParse(quantity);
    if (error) return refuse(view, error.issues[0]?.message ?? error.message);
    change.quantity = data;
  }
  const message = `Captured ${counted(given.length, entries.length > 0 ? 'value' : 'serial')}`;
  return refuseAsSerial(view, all('serial')) ?? addSerials(view, all('serial'), change, message);
}
