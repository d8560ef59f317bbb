import { knownCode } from '../catalogue';
import type { ReadContext } from '../types';
import { cellsOf, type Column, type TableCell } from './columns';
import { groupsOf } from './groups';
import type { Level } from './level';
import { announced, isBare, type Entry, type ValueEntry } from './phrases';
import { isLabelField } from './types';
import { WEIGHT } from './vocabulary';

/** What each entry of a printed row turns out to hold. */
export type ReadRow = Map<Entry, Entry[]>;

/** A row's own "Lot: 2647A" stands. A word in a description that happens to be a caption does not. */
export function keepsCaption({ caption, topic }: Entry): boolean {
  return (
    !!caption && (caption.text.endsWith(':') || (isLabelField(topic) && caption.weight! >= WEIGHT.caption))
  );
}

/** A cell as its column's value, or else as plain description. */
function entriesIn({ column: { caption }, cell }: TableCell, context: ReadContext): Entry[] {
  const plain = { quad: cell.quad, value: cell, caption };
  // A short number under "Item" is the row's own.
  if (caption.topic === 'sku' && /^\d{1,3}\W?$/.test(cell.text) && !knownCode(cell.text, context))
    return [{ ...plain, topic: 'position' }];
  const values = announced(cell, caption, context);
  return values.length > 0
    ? values.map((value) => ({ caption, topic: 'description', ...value, listed: true }))
    : [{ ...plain, topic: 'description' }];
}

/** Gives each value of a printed row the caption of the column that it stands in. */
export function readRow(
  row: readonly Entry[],
  columns: Column[],
  level: Level,
  context: ReadContext,
): ReadRow {
  const read: ReadRow = new Map(row.map((entry) => [entry, []]));
  // A wide space may part a row's own caption from its value.
  const unpaired = row.filter((entry, at) => {
    const before = row[at - 1];
    if (before && !before.value && keepsCaption(before) && isBare(entry))
      read.set(entry, announced(entry.value, before.caption!, context));
    return read.get(entry)!.length === 0;
  });
  const loose = new Map<ValueEntry, Entry>();
  for (const pieces of groupsOf(unpaired, ({ cell }) => cell)) {
    const first = pieces[0]!;
    if (!pieces.some(keepsCaption)) loose.set({ ...first, value: first.cell! }, first);
    else
      for (const entry of pieces) {
        if (entry.value && !keepsCaption(entry)) loose.set({ ...entry, value: entry.value }, entry);
        else read.set(entry, [entry]);
      }
  }
  for (const cell of cellsOf([...loose.keys()], columns, level, context)) {
    const found = entriesIn(cell, context);
    if (found[0]!.listed) cell.column.last = level(found[0]!.quad);
    read.get(loose.get(cell.entry)!)!.push(...found);
  }
  return read;
}
