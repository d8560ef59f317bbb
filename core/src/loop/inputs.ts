import type { Lot, ScanMode } from '../model/line';
import type { ScanReading } from '../scan/reading';
import type { ScannerProfile } from '../scan/scanner-profile';
import type { Captured } from '../task/captured-text';
import type { LotMark } from './tally';

/** What the operator may do about a scan that was a mismatch. */
export type Offer = 'add line' | 'link' | 'read as GS1' | 'use as tote' | 'bin full';

/** A row of a delivery note, matched to its line. */
export interface NoteRow {
  lineId: string;
  quantity: number;
  lots: readonly Lot[];
  serials?: readonly string[];
}

/** Everything that an operator can do in the loop. */
export type LoopInput =
  | { type: 'scan'; value: string; mode: ScanMode; scanner?: ScannerProfile; reading?: ScanReading }
  /** Values that were read from print, or typed. All are taken, or none. */
  | {
      type: 'readings';
      readings: readonly ScanReading[];
      mode: ScanMode;
      captured?: readonly Captured[];
      lineId?: string;
    }
  | { type: 'fill'; rows: readonly NoteRow[] }
  /** The camera sees codes of which any could be the serial. */
  | { type: 'serialsInView'; values: readonly string[] }
  | { type: 'setQuantity'; quantity: number }
  | { type: 'stepQuantity'; by: 1 | -1 }
  | { type: 'countAll' }
  /** A typed lot. With no quantity, it is the lot of all counted units that lack one. */
  | ({ type: 'lot'; quantity?: number } & LotMark)
  | { type: 'remove'; serial?: string; lot?: LotMark; text?: string }
  | { type: 'note'; note: string }
  | { type: 'confirm'; reason?: string }
  | { type: 'skip' }
  | { type: 'edit' }
  /** `fits` is how many units the destination took. */
  | { type: 'binFull'; fits: number }
  | { type: 'goTo'; lineId: string }
  /** The answer to the open question: a number of units, or the index of a choice. */
  | { type: 'answer'; value: number }
  | { type: 'takeOffer'; offer: Offer }
  /** Turns down the open question or the offers. */
  | { type: 'decline' }
  | { type: 'untie'; taskId: string }
  | { type: 'discard'; lineId: string }
  /** Confirms every half-counted line that needs no further scan and no reason. */
  | { type: 'confirmReady' }
  /** The operator has read what an import changed. */
  | { type: 'acknowledge'; taskId: string };

export type InputOf<Type extends LoopInput['type']> = Extract<LoopInput, { type: Type }>;
