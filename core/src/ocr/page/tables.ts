import { knownCode } from '../catalogue';
import { countOf } from '../characters';
import type { ReadContext } from '../types';
import { cellsOf, columnsOf, headingsIn, type Column } from './columns';
import { groupsOf } from './groups';
import { gapDown, rowsOf, type Box, type Level } from './level';
import { announced, type Entry, type ValueEntry } from './phrases';
import { wordsOf } from './shapes';
import { isLabelField } from './types';
import { WEIGHT, type Topic } from './vocabulary';

type Row = { entry: Entry; box: Box }[];

/** What each entry of a printed row turns out to hold. */
type ReadRow = Map<Entry, Entry[]>;

/** Text that is further under a row than this, in heights, is not a part of it. */
const ROW_REACH = 2;

const isWords = (row: Row): boolean =>
  row.every(({ entry }) => !/(?<![a-z])\d(?![a-z]{2})/i.test(entry.value?.text ?? ''));
const gapBetween = (a: Row, b: Row): number => gapDown(a[0]!.box, b[0]!.box) / b[0]!.box.height;

function isHeader(row: Row): boolean {
  const topics = row.flatMap(({ entry }) => headingsIn(entry)).flatMap(({ caption }) => caption.topic ?? []);
  return isWords(row) && topics.length >= 2 && topics.some(isLabelField);
}

/** A row's own "Lot: 2647A" stands. A word in a description that happens to be a caption does not. */
function keepsCaption({ caption, topic }: Entry): boolean {
  return (
    !!caption && (caption.text.endsWith(':') || (isLabelField(topic) && caption.weight! >= WEIGHT.caption))
  );
}

function readRow(row: Row, columns: Column[], level: Level, context: ReadContext): ReadRow {
  const read: ReadRow = new Map();
  const loose = new Map<ValueEntry, Entry>();
  for (const pieces of groupsOf(row.map(({ entry }) => entry), ({ cell }) => cell)) {
    const isSplit = pieces.some(keepsCaption);
    for (const entry of pieces) {
      const isLoose = isSplit && entry.value && !keepsCaption(entry);
      read.set(entry, isSplit && !isLoose ? [entry] : []);
      if (isLoose) loose.set(entry as ValueEntry, entry);
    }
    if (!isSplit) loose.set({ ...pieces[0]!, value: pieces[0]!.cell! }, pieces[0]!);
  }
  for (const { entry, column, cell } of cellsOf([...loose.keys()], columns, level, context)) {
    const { caption } = column;
    const values = announced(cell, caption, context);
    // A short number under "Item" is the row's own.
    const isPosition =
      caption.topic === 'sku' && /^\d{1,3}\W?$/.test(cell.text) && !knownCode(cell.text, context);
    const plain: Entry = {
      quad: cell.quad,
      value: cell,
      caption,
      topic: isPosition ? 'position' : 'description',
    };
    if (values[0]) column.last = level(values[0].quad);
    read
      .get(loose.get(entry)!)!
      .push(
        ...(values[0] && !isPosition
          ? values.map((value) => ({ ...plain, ...value, listed: true }))
          : [plain]),
      );
  }
  return read;
}

/** The rows under a header, gathered by item: a row that starts one, then the lines that go on with it. */
function recordsUnder(
  header: Row,
  rows: Row[],
  read: (row: Row) => ReadRow,
  context: ReadContext,
): ReadRow[][] {
  const records: ReadRow[][] = [];
  const valuesOf = (lines: ReadRow[]): Entry[] =>
    lines.flatMap((line) => [...line.values()].flat()).filter(({ value }) => value);
  const has = (lines: ReadRow[], wanted: Topic): boolean =>
    valuesOf(lines).some(({ topic }) => topic === wanted);
  const hasKnown = (lines: ReadRow[]): boolean =>
    valuesOf(lines).some(
      ({ topic, value }) =>
        (topic === 'sku' || topic === 'description') &&
        wordsOf(value!.text, /[^\s()[\],]{4,}/g).some(({ word }) => knownCode(word, context)),
    );

  let previous = header;
  for (const row of rows) {
    if (isHeader(row)) break;
    const line = [read(row)];
    const current = records.at(-1) ?? [];
    const namesItem = has(line, 'sku') || hasKnown(line);
    const isTotal = row.some(
      ({ entry }) => entry.topic === 'total' || /^total/i.test(entry.caption?.text ?? ''),
    );
    if (isTotal && !hasKnown(line)) break;
    const fields = (['quantity', 'lot', 'serial'] as const).filter((topic) => has(line, topic));
    const isNear = gapBetween(previous, row) < ROW_REACH * (records.length > 0 ? 1 : 2);
    if (!isNear && !(namesItem && fields.length > 0)) continue;

    const repeats = fields.some((topic) => topic !== 'serial' && has(current, topic));
    // A second code under an item's own, with nothing beside it, is that item's barcode or the maker's number.
    const isNextItem =
      namesItem &&
      (has(current, 'sku') || hasKnown(current)) &&
      (fields.length > 0 || hasKnown(line) || row.length > 1);
    const isCaptioned = row.every(({ entry }) => keepsCaption(entry));
    if (
      repeats ||
      (isNextItem && !isCaptioned) ||
      (records.length === 0 && (namesItem || fields.length > 0 || has(line, 'expiry')))
    )
      records.push(line);
    else current.push(...line);
    previous = row;
  }
  return records;
}

/** Finds the tables of a page, and gives each value in them its column's caption and its item's row. */
export function readTables(entries: readonly Entry[], level: Level, context: ReadContext): Entry[] {
  const rows = rowsOf(entries.map((entry) => ({ entry, box: level(entry.quad) })));
  const replaced: ReadRow = new Map();
  let count = 0;
  for (let at = 0; at < rows.length; at++) {
    const main = rows[at]!;
    if (!isHeader(main)) continue;
    const goesWith = (row: Row | undefined): row is Row =>
      !!row &&
      isWords(row) &&
      gapBetween(main, row) < 0.6 &&
      row.every(({ entry }) => countOf(entry.value?.text ?? '', /\S+/g) < 3);
    const header = [rows[at - 1], main, rows[at + 1]].filter((row) => row === main || goesWith(row)) as Row[];
    if (header.at(-1) !== main) at++;
    const columns = columnsOf(header, level);
    const records = recordsUnder(
      header.at(-1)!,
      rows.slice(at + 1),
      (row) => readRow(row, columns, level, context),
      context,
    );

    // Captions in boxes side by side look like a header too. Their values need help only where they ran together.
    const isFull = (line: ReadRow): boolean =>
      new Set([...line.values()].flat().map(({ caption }) => caption)).size >= 2 && [...line.values()].flat().some(({ listed }) => listed);
    const isTable = records.filter(([first]) => isFull(first!)).length >= (columns.length > 3 ? 1 : 2);
    if (!isTable) {
      for (const [entry, parts] of records[0]?.[0] ?? [])
        if (new Set(parts.map(({ caption }) => caption)).size > 1) replaced.set(entry, parts);
      continue;
    }
    for (const { entry } of header.flat()) replaced.set(entry, [{ ...entry, row: -1, topic: 'other' }]);
    for (const record of records) {
      const row = count++;
      for (const [entry, parts] of record.flatMap((line) => [...line]))
        replaced.set(
          entry,
          parts.map((part) => (part.value ? { ...part, row } : part)),
        );
    }
  }
  return entries.flatMap((entry) => replaced.get(entry) ?? entry);
}
