import type { Quad, ReadContext, Reading, Rect } from '../types';

export const LABEL_FIELDS = ['serial', 'lot', 'tracking', 'sku', 'quantity'] as const;
export type LabelField = (typeof LABEL_FIELDS)[number];

export interface LabelRequest extends ReadContext {
  /** Codes with no caption are then taken for serials. */
  serialTracked?: boolean;
  crop?: Rect;
}

export interface LabelValue extends Reading {
  /** The suggested field. */
  field: LabelField | null;
  /** True when the mapping is sure enough to tick. `confident` says the same of the characters. */
  sure: boolean;
}

export interface LabelLine {
  /** The whole line, with its caption. */
  text: string;
  /** In the pixels of the whole picture. */
  quad: Quad;
  /** Without captions. A bare caption has none, GS1 text can have several, and other text has one unmapped. */
  values: LabelValue[];
}
