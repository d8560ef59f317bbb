import type { Quad, ReadContext, Reading, Rect } from '../types';
import type { DateMeanings, DateOrder } from './dates';

export const LABEL_FIELDS = ['sku', 'quantity', 'lot', 'expiry', 'serial', 'tracking'] as const;
export type LabelField = (typeof LABEL_FIELDS)[number];

export function isLabelField(topic: string | undefined): topic is LabelField {
  return LABEL_FIELDS.some((field) => field === topic);
}

export interface LabelRequest extends ReadContext {
  /** Codes with no caption are then taken for serials. */
  serialTracked?: boolean;
  /** The SKU of the item that a known code names. Without it, each code is an item of its own. */
  skuOf?(code: string): string | undefined;
  /** The operator's answer for an earlier date that could be read in two orders. */
  dateOrder?: DateOrder;
  crop?: Rect;
}

/** Some print, and where it stands in the pixels of the whole picture. */
export interface Print {
  text: string;
  quad: Quad;
}

/** A value without its caption. A quantity is in plain digits, and an expiry is like `2028-03-31`. */
export interface LabelValue extends Reading, Print {
  field: LabelField;
  /** True when it surely belongs in this field, of this item. `confident` says the same of its characters. */
  sure: boolean;
  /** A quantity that counts what the item's code names, which may be a case. */
  ofPacks?: boolean;
  /** An expiry that can be read in several orders, none of which the page settles. */
  orders?: DateMeanings;
  /** Such an expiry is confident once its order is known. */
  clearPrint?: boolean;
}

/** What a label or a paper says. */
export interface Label {
  /** The values of each row of a table, or of each carton in view. At most one of each field, but for serials. */
  items: LabelValue[][];
  /** It belongs to the parcel, and not to one of its items. */
  tracking?: LabelValue;
  /** The print that no field took. */
  rest: Print[];
  /** All the print in reading order, with its captions. */
  lines: string[];
}
