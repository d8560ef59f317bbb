import type { Flag } from '@warehouse/core/capture/label-review';
import { expiryIn, needsOrder, type LabelRow } from '@warehouse/core/capture/label-rows';
import type { Field } from '@warehouse/core/ocr/types';
import { formatDay } from '@warehouse/core/text/times';
import type { Segment } from '@/components/ui/segmented';

export const FIELD_NAMES: Record<Field, string> = {
  location: 'Location',
  destination: 'Destination',
  sku: 'SKU',
  serial: 'Serial',
  lot: 'Lot',
  tracking: 'Tracking',
  quantity: 'Quantity',
  expiry: 'Expiry',
};

export function fieldOptions<Value extends Field>(fields: readonly Value[]): Segment<Value>[] {
  return fields.map((value) => ({
    value,
    label: FIELD_NAMES[value],
    ...(value === 'quantity' && { short: 'Qty' }),
  }));
}

/** An expiry is shown with its month in letters, so that the order in which it was read is plain. */
export function shownText(row: LabelRow): string {
  if (needsOrder(row)) return 'Choose the date';
  const expiry = row.field === 'expiry' && expiryIn(row.text);
  return expiry ? formatDay(expiry) : row.text;
}

export const toneOf = (flag: Flag | undefined): 'caution' | 'bad' =>
  flag?.kind === 'difference' ? 'caution' : 'bad';
