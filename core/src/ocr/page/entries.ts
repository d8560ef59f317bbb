import { isSamePlace } from '../agreement';
import type { Cell } from '../look';
import type { ReadContext } from '../types';
import { levelOf, type Level } from './level';
import { withoutRowNumbers } from './numbered-list';
import { followLists, pairCaptions } from './pairing';
import { splitLines, type Entry } from './phrases';
import { readTables } from './tables';

/** Lays a page out: its tables, else its numbered list, then its captions, each with the value that it announces. */
export function entriesOf(
  cells: readonly Cell[],
  context: ReadContext,
  level: Level = levelOf(cells),
): Entry[] {
  let entries = readTables(splitLines(cells, context), level, context);
  // In a table, a small number before a code may as well be its quantity.
  if (entries.every(({ row }) => row === undefined)) {
    const list = withoutRowNumbers(cells);
    if (list.listed.length > 0 || list.cells.some((cell, at) => cell !== cells[at])) {
      entries = splitLines(list.cells, context).map((entry) => ({
        ...entry,
        listed: list.listed.some(({ quad }) => isSamePlace(quad, entry.quad)),
      }));
    }
  }
  return followLists(pairCaptions(entries, context));
}
