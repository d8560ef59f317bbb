import type { TaskLine } from '../../model/line';
import { lineKey } from '../../task/replan-lines';
import type { LineInput } from '../../wire/tasks';

export type StoredLine = Pick<
  TaskLine,
  keyof LineInput | 'id' | 'plannedDestinationCode' | 'added' | 'splitFromId' | 'confirmedQty'
>;

/** A stored line as its list gave it. */
export interface ListedLine extends LineInput {
  id: string;
  confirmedQty: number;
}

export function exactKey(line: LineInput): string {
  return `${lineKey(line)}\0${line.expectedQty}`;
}

export function lineName({ sku, locationCode, destinationCode, expectedLot }: LineInput): string {
  const parts = [
    expectedLot && `lot ${expectedLot}`,
    locationCode && `at ${locationCode}`,
    destinationCode && `to ${destinationCode}`,
  ];
  return [sku, ...parts].filter(Boolean).join(' ');
}

/** A task's list before operators worked it: without their added lines, and with split put aways whole again. */
export function listedLines(lines: readonly StoredLine[]): ListedLine[] {
  const listed = new Map<string, ListedLine>();
  for (const line of lines) {
    if (!line.added)
      listed.set(line.id, { ...line, destinationCode: line.plannedDestinationCode ?? line.destinationCode });
  }
  for (const rest of lines) {
    const whole = listed.get(rest.splitFromId ?? '');
    if (!whole) continue;
    whole.expectedQty = (whole.expectedQty ?? 0) + (rest.expectedQty ?? 0);
    whole.confirmedQty += rest.confirmedQty;
  }
  return [...listed.values()];
}

/** Gives a function that takes the next of these entries with a given key, each entry once. */
export function takerOf<Entry>(
  entries: readonly Entry[],
  keyOf: (entry: Entry) => string,
): (key: string) => Entry | undefined {
  const waiting = new Map<string, Entry[]>();
  for (const entry of [...entries].reverse()) {
    const key = keyOf(entry);
    if (!waiting.get(key)?.push(entry)) waiting.set(key, [entry]);
  }
  return (key) => waiting.get(key)?.pop();
}

export interface Comparison<Line> {
  /** Each wanted line, with the stored line that it is. */
  pairs: { line: Line; stored: ListedLine | undefined }[];
  /** The stored lines that no wanted line is. */
  absent: ListedLine[];
}

/** Pairs equal lines first, and then those that differ in quantity. The order of the lines does not count. */
export function compareLines<Line extends LineInput>(
  listed: readonly ListedLine[],
  wanted: readonly Line[],
): Comparison<Line> {
  // Of two lines that are alike, the one with more work on it stays.
  const byWork = [...listed].sort((a, b) => b.confirmedQty - a.confirmedQty);
  const takeEqual = takerOf(byWork, exactKey);
  const equal = wanted.map((line) => takeEqual(exactKey(line)));
  const paired = new Set(equal);
  const takeAlike = takerOf(
    byWork.filter((line) => !paired.has(line)),
    lineKey,
  );
  const pairs = wanted.map((line, at) => ({ line, stored: equal[at] ?? takeAlike(lineKey(line)) }));
  pairs.forEach(({ stored }) => paired.add(stored));
  return { pairs, absent: listed.filter((line) => !paired.has(line)) };
}
