import { knownCode } from '../catalogue';
import { countOf } from '../characters';
import type { ReadContext } from '../types';
import { columnsOf, headingsIn, type Column } from './columns';
import { gapAcross, gapDown, rowsOf, type Level } from './level';
import { HEADER_ROW, type Entry } from './phrases';
import { wordsOf } from './shapes';
import { keepsCaption, readRow, type ReadRow } from './table-row';
import { isLabelField } from './types';
import type { Topic } from './vocabulary';

type Row = Entry[];

interface Page {
  level: Level;
  context: ReadContext;
}

/** Text that is further under a row than this, in heights, is not a part of it. */
const ROW_REACH = 2;

const isWords = (row: Row): boolean =>
  row.every(({ value }) => !/(?<![a-z])\d(?![a-z]{2})/i.test(value?.text ?? ''));
const topicsOf = (row: Row): Topic[] => row.flatMap(headingsIn).flatMap(({ caption }) => caption.topic ?? []);
const isHeader = (row: Row): boolean =>
  isWords(row) && new Set(topicsOf(row)).size >= 2 && topicsOf(row).some(isLabelField);

const valuesOf = (...lines: ReadRow[]): Entry[] =>
  lines.flatMap((line) => [...line.values()].flat()).filter(({ value }) => value);
const has = (values: Entry[], wanted: Topic): boolean => values.some(({ topic }) => topic === wanted);
const isPlainValue = ({ listed, vague, topic }: Entry): boolean =>
  !!listed && !vague && isLabelField(topic) && topic !== 'sku';
const asHeader = (row: Row): ReadRow =>
  new Map(row.map((entry) => [entry, [{ ...entry, row: HEADER_ROW, topic: 'other' }]]));

/** A line that fills a column which the row above left empty may be the next item's, whose code was missed. */
function asDoubtful(line: ReadRow): ReadRow {
  const doubted = (part: Entry): Entry =>
    part.listed && part.topic !== 'serial' ? { ...part, vague: true } : part;
  return new Map([...line].map(([entry, parts]) => [entry, parts.map(doubted)]));
}

function gapBetween(a: Row, b: Row, level: Level): number {
  const box = level(b[0]!.quad);
  return gapDown(level(a[0]!.quad), box) / box.height;
}

function hasKnownCode(values: Entry[], context: ReadContext): boolean {
  return values
    .filter(({ topic }) => topic === 'sku' || topic === 'description')
    .flatMap(({ value }) => wordsOf(value!.text, /[^\s()[\],]{4,}/g))
    .some(({ word }) => knownCode(word, context));
}

/** The rows under a header, gathered by item: a row that starts one, then the lines that go on with it. */
function recordsUnder(header: Row, columns: Column[], rows: Row[], { level, context }: Page): ReadRow[][] {
  const records: ReadRow[][] = [];
  const namesItem = (values: Entry[]): boolean =>
    values.some(({ topic, value }) => topic === 'sku' && /[\d-]/.test(value!.text)) ||
    hasKnownCode(values, context);
  let previous = header;
  // An item may have a small table of its own lots under it.
  let lotColumns: Column[] | undefined;

  for (const row of rows) {
    if (isHeader(row)) {
      if (records.length === 0 || topicsOf(row).some((topic) => topic === 'sku' || topic === 'description'))
        break;
      records.at(-1)!.push(asHeader(row));
      [lotColumns, previous] = [columnsOf([row], level), row];
      continue;
    }
    const asItem = readRow(row, columns, level, context);
    const isInset =
      lotColumns && level(row[0]!.quad).left > lotColumns[0]!.box.left - lotColumns[0]!.box.height;
    if (!isInset || hasKnownCode(valuesOf(asItem), context)) lotColumns = undefined;
    const line = lotColumns ? readRow(row, lotColumns, level, context) : asItem;

    const [values, current] = [valuesOf(line), valuesOf(...(records.at(-1) ?? []))];
    const isTotal = row.some(
      ({ topic, caption }) => topic === 'total' || /^total/i.test(caption?.text ?? ''),
    );
    const fields = (['quantity', 'lot', 'serial', 'expiry'] as const).filter((topic) => has(values, topic));
    const isNear = gapBetween(previous, row, level) < ROW_REACH * (records.length > 0 ? 1 : 2);
    if ((isTotal || !isNear) && !(namesItem(values) && fields.length > 0)) continue;

    // A code that stands alone under an item's row is that item's: its SKU, its barcode or the maker's number.
    const standsAlone =
      row.every(keepsCaption) ||
      (values.length === 1 && !(hasKnownCode(values, context) && namesItem(current)));
    const repeats = fields.some((topic) => topic !== 'serial' && has(current, topic));
    const isFirst = records.length === 0 && (namesItem(values) || fields.length > 0);
    if (isFirst || repeats || (namesItem(values) && !standsAlone)) records.push([line]);
    else records.at(-1)?.push(lotColumns || !namesItem(current) ? line : asDoubtful(line));
    previous = row;
  }
  return records;
}

/** The values that stand apart from the rest of their column. They may be of a column whose heading was missed. */
function outOfLine(values: Entry[], columns: Column[], level: Level): Entry[] {
  return columns.flatMap(({ caption, box: heading }) => {
    const own = values.filter((value) => value.caption === caption && value.topic === caption.topic);
    const boxes = own.map(({ quad }) => level(quad));
    const [nearest = heading] = [...boxes].sort((a, b) => gapAcross(a, heading) - gapAcross(b, heading));
    const inLine = [heading, nearest];
    for (const box of boxes) if (inLine.some((other) => gapAcross(box, other) < box.height)) inLine.push(box);
    return own.filter((_, at) => !inLine.includes(boxes[at]!));
  });
}

/** Finds the tables of a page, and gives each value in them its column's caption and its item's row. */
export function readTables(entries: readonly Entry[], level: Level, context: ReadContext): Entry[] {
  const rows = rowsOf(entries.map((entry) => ({ entry, box: level(entry.quad) }))).map((row) =>
    row.map(({ entry }) => entry),
  );
  const spansColumns = (values: Entry[]): boolean => new Set(values.map(({ caption }) => caption)).size > 1;
  const replaced: ReadRow = new Map();
  let count = 0;
  for (const [at, main] of rows.entries()) {
    if (replaced.has(main[0]!) || !isHeader(main)) continue;
    const isOfHeader = (row: Row): boolean =>
      isWords(row) &&
      gapBetween(main, row, level) < 0.6 &&
      (topicsOf(row).length > 1 || row.every(({ value }) => countOf(value?.text ?? '', /\S+/g) < 3));
    const header = rows.slice(Math.max(0, at - 1), at + 2).filter((row) => row === main || isOfHeader(row));
    const [last, columns] = [header.at(-1)!, columnsOf(header, level)];
    const records = recordsUnder(last, columns, rows.slice(rows.indexOf(last) + 1), { level, context });

    // With no column for the item, only lots or serials can make the rows of a table.
    const hasItems = columns.some(
      ({ caption: { topic } }) => topic === 'sku' || topic === 'description' || topic === 'position',
    );
    const full = records
      .map(([first]) => valuesOf(first!))
      .filter(
        (values) =>
          spansColumns(values) &&
          (values.some((value) => isPlainValue(value) && (hasItems || value.topic !== 'quantity')) ||
            hasKnownCode(values, context)),
      );
    const listsGoods =
      columns.length > 3 &&
      columns.some(({ caption }) => caption.topic === 'description' || caption.topic === 'position');
    if (full.length < (listsGoods ? 1 : 2)) {
      // Captions in boxes side by side look like a header too. Their values need help only where they ran together.
      for (const [entry, parts] of records[0]?.[0] ?? []) if (spansColumns(parts)) replaced.set(entry, parts);
      continue;
    }
    const strays = outOfLine(valuesOf(...records.flat()), columns, level);
    for (const record of [[asHeader(header.flat())], ...records]) {
      const row = count++;
      for (const [entry, parts] of record.flatMap((line) => [...line]))
        replaced.set(
          entry,
          parts.map((part) =>
            part.value ? { row, ...part, vague: part.vague || strays.includes(part) } : part,
          ),
        );
    }
  }
  return entries.flatMap((entry) => replaced.get(entry) ?? entry);
}
