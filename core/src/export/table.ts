import type { Lot, TaskLine } from '../model/line';
import type { Task } from '../model/task';
import { parseCaptured } from '../task/captured-text';

/** A line with its task's heading. */
export type ResultLine = Pick<Task, 'reference' | 'type' | 'client' | 'completedAt'> &
  Pick<
    TaskLine,
    | 'lineNo'
    | 'sku'
    | 'locationCode'
    | 'destinationCode'
    | 'plannedDestinationCode'
    | 'expectedQty'
    | 'confirmedQty'
    | 'status'
    | 'exceptionReason'
    | 'serials'
    | 'lots'
    | 'capturedText'
    | 'scannedByName'
  > & {
    /** The row that the line was imported from. */
    cells?: string[];
  };

export type Cell = string | number | null;

/** The columns of a results file. */
export interface Table {
  headers: string[];
  separator: string;
  rowsOf(line: ResultLine): Cell[][];
}

/**
 * Several values in one cell, with `|` between them. A `|` inside a value is written `%7C`, so that splitting
 * the cell gives each value once. A value that itself holds `%7C` gets `%257C`, so that the two differ.
 */
export function joined(values: readonly (string | number | null)[]): string {
  const texts = values.map((value) => String(value ?? '').replace(/%(?=(25)*7C)|\|/g, encodeURIComponent));
  return texts.some(Boolean) ? texts.join('|') : '';
}

export function capturedValues({ capturedText }: ResultLine, wanted: string): string[] {
  return capturedText
    .map(parseCaptured)
    .filter(({ field }) => field === wanted)
    .map(({ value }) => value);
}

/** A lot that was only captured as text has no quantity. */
export function lotsOf(line: ResultLine): (Omit<Lot, 'quantity'> & { quantity: number | null })[] {
  const counted = new Set(line.lots.map(({ lot }) => lot));
  const others = capturedValues(line, 'lot').filter((lot) => !counted.has(lot));
  return [...line.lots, ...others.map((lot) => ({ lot, expiry: null, quantity: null }))];
}
