import type { LabelField } from './page/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface RgbaPixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** Corners as the text reads: top left, top right, bottom right, bottom left. */
export type Quad = readonly [Point, Point, Point, Point];

/** Degrees clockwise. */
export type Turn = 0 | 90 | 180 | 270;

/** One look at a picture: cut out `crop`, resize that to `size`, then turn it. All whole pixels. */
export interface View {
  crop: Rect;
  size: Size;
  turn: Turn;
  /** What the operator aimed at. An engine may ignore it. */
  subject: 'line' | 'label';
  /** On a further look, where the text was found before, in the pixels of the whole picture. An engine may ignore it. */
  known?: Quad;
}

/** The probability of each character that one place in a text may hold. The key '' means none. */
export type Slot = Readonly<Record<string, number>>;

/** One line of text that an engine found. */
export interface TextBox {
  text: string;
  /** In the pixels of the view, after its turn. */
  quad: Quad;
  /** Extra evidence, from engines that have probabilities. The likeliest characters spell `text`. */
  slots?: readonly Slot[];
}

/** A barcode that was decoded in a picture. */
export interface PictureBarcode {
  /** As a scanner would send it, with its separators. */
  value: string;
  /** In the pixels of the whole picture. Null from a decoder that does not say where it looked. */
  quad: Quad | null;
}

/** All that an engine must offer. Core calls `read` one or more times for a capture, one call at a time. */
export interface OcrPicture extends Size {
  /** True when one look finds text at any angle, so that core need not try other turns. */
  readsAnyTurn?: boolean;
  read(view: View): Promise<TextBox[]>;
  /** The barcodes in the whole picture, where there is a decoder. */
  readBarcodes?(): Promise<PictureBarcode[]>;
}

/** The active field of a single-line read. `sku` is the item step: a SKU or a product barcode's digits. */
export type LineField = 'location' | 'destination' | 'sku' | 'serial' | 'lot' | 'tracking';

export type Field = LineField | LabelField;

/** The known code that a text is, in its own spelling. */
export type CodeLookup = (text: string) => string | undefined;

/** What the app knows that an engine does not. */
export interface ReadContext {
  /** The codes that would verify the step. They give suggestions, and count as no more than any known code. */
  expected?: readonly string[];
  /** Among locations for a location or destination, else among SKUs and barcodes. */
  lookUp?: CodeLookup;
  /** Serials of the same item that are already accepted. Their shape settles look-alikes. */
  otherSerials?: readonly string[];
}

export interface LineRequest extends ReadContext {
  field: LineField;
  /** The part of the picture to read, from `frameToCrop`. The default is all of it. */
  crop?: Rect;
}

/** A known code that is close to what was read, but is not what was read. */
export interface NearMatch {
  text: string;
  /** Positions in this `text` that differ from the read. */
  differing: number[];
}

/** One value, ready for review. */
export interface Reading {
  text: string;
  /** True when it needs no "check this" mark. */
  confident: boolean;
  /** Positions in `text` to check. It can be empty on a read that is not confident. */
  doubtful: number[];
  /** At most three, likeliest first. */
  alternatives: string[];
  /** What vouches for the read, in words for a badge: "UPS check digit". */
  vouchedBy: string | null;
  nearMatch: NearMatch | null;
}

export interface LineReading extends Reading {
  /** Where it was read, in the pixels of the whole picture. */
  quad: Quad;
}
