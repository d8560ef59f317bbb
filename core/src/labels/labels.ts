import type { ItemInput, LocationInput } from '../model/catalogue';

/** A print dialog lays out every page before it opens, which takes a phone long with more. */
export const MAX_LABELS = 2_000;

export interface Label {
  /** What the barcode holds. */
  code: string;
  /** Printed large. */
  title: string;
  note: string;
}

export function locationLabel({ code, barcode }: LocationInput): Label {
  return { code: barcode || code, title: code, note: barcode };
}

export function itemLabel({ sku, client, description, barcodes }: ItemInput): Label {
  return { code: barcodes[0] ?? sku, title: sku, note: [client, description].filter(Boolean).join(' · ') };
}

export interface ToteRange {
  prefix: string;
  first: number;
  count: number;
}

export function toteLabels({ prefix, first, count }: ToteRange): Label[] {
  return Array.from({ length: count }, (_, index) => {
    const code = `${prefix}${String(first + index).padStart(3, '0')}`;
    return { code, title: code, note: '' };
  });
}
