import type { TaskLine } from '../model/line';
import type { Lookalike } from '../scan/looks-like';
import type { ScanReading } from '../scan/reading';
import type { NewOperation } from '../wire/operations';
import type { Count, Draft } from './draft';
import type { LoopInput } from './inputs';

/** What the loop asks when it is not sure. */
export type Question =
  | { kind: 'case size' | 'link'; barcode: string; sku: string }
  | { kind: 'expired'; sku: string; lot: string; expiry: string }
  /** A barcode can be read in several ways, as when a scanner drops the separator. */
  | { kind: 'reading'; text: string; choices: ScanReading[] }
  /** A barcode with no item number was scanned between two items, and could be on the label of either. */
  | { kind: 'label'; part: ScanReading; labels: [earlier: string, later: string] }
  | { kind: 'serial'; values: readonly string[]; looksLike?: Lookalike };

/** The label whose barcodes are being scanned. Each further one takes back its count, and counts them as one. */
export interface OpenLabel {
  /** Its barcodes so far, added up. */
  reading: ScanReading;
  /** The drafts that it has changed, as they were before. */
  before: Record<string, Draft & { count: Count }>;
  /** The only item that it can belong to, when it has none yet. */
  onlyFor?: string;
  /** Its item number came after another of its barcodes. */
  partFirst?: boolean;
  /** When its last barcode was scanned, in milliseconds. */
  at: number;
  /**
   * Barcodes with no item number that came after the units were counted, and so might open the next label
   * instead. `main` is the label without them, or null for units that were counted by hand.
   */
  loose?: { part: ScanReading; main: ScanReading | null; pauseBefore: number };
}

export interface LoopState {
  lineId: string;
  /** By line. */
  drafts: Record<string, Draft>;
  /** The key of the location that was last verified. */
  standingAt: string | null;
  /** By task, its lines as they were before an import that the operator has not read about yet. */
  replanned: Record<string, readonly TaskLine[]>;

  label: OpenLabel | null;
  question: Question | null;
  /** The input that is tried again once the question is answered, or an offer is taken. */
  waiting: LoopInput | null;
  /** Answers that hold until the screen closes, so that a pallet of like cartons asks only once. */
  chosenReadings: ReadonlyMap<string, ScanReading>;
  acceptedExpiries: readonly Question[];
  notSerials: readonly string[];

  /** What the input under way has to record. */
  operations: NewOperation[];
}
