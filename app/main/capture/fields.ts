import type { Field } from '@warehouse/core/ocr/types';
import type { Segment } from '@/components/ui/segmented';

export const FIELD_NAMES: Record<Field, string> = {
  location: 'Location',
  destination: 'Destination',
  sku: 'SKU',
  serial: 'Serial',
  lot: 'Lot',
  tracking: 'Tracking',
  quantity: 'Quantity',
};

export function fieldOptions<Value extends Field>(fields: readonly Value[]): Segment<Value>[] {
  return fields.map((value) => ({ value, label: FIELD_NAMES[value] }));
}
