import { knownCode } from '../catalogue';
import { partOf } from '../geometry';
import type { Cell } from '../look';
import { partOfCell } from '../trim';
import type { Quad, ReadContext } from '../types';
import { findCaptions } from './captions';
import { findDates } from './dates';
import { gapAcross, type Box, type Level } from './level';
import type { Entry, PrintedCaption, ValueEntry } from './phrases';
import { isCountUnit, leadingAmount, wordsOf, type Word } from './shapes';
import { isLabelField } from './types';
import { WEIGHT, type Meaning } from './vocabulary';

export interface Column {
  caption: PrintedCaption;
  box: Box;
  /** Where its last value stood. Columns drift on a page that is seen from an angle. */
  last?: Box;
}

/** The part of an entry that stands in one column. */
export interface TableCell {
  entry: ValueEntry;
  column: Column;
  cell: Cell;
}

/** Over a column, some words mean what they do not on a label. */
const HEADINGS: readonly (readonly [RegExp, Partial<Meaning>])[] = [
  [/^(#|N[or°º]\.?)$/i, { topic: 'position' }],
  [/(\/|per|pro|je) ?(ctn|carton|karton|box|case|pack|pal)|^case pack/i, { topic: 'other' }],
  [
    /^(ship|shp|shpd|sent|del|picked|packed|total (qty|quantity|pcs|units)|gesamtmenge)\W*$/i,
    { topic: 'quantity', weight: WEIGHT.preferred },
  ],
  [/^ord\W*$/i, { topic: 'quantity', weight: WEIGHT.likely }],
];

function asHeading(caption: PrintedCaption): PrintedCaption {
  return { ...caption, ...HEADINGS.find(([pattern]) => pattern.test(caption.text))?.[1] };
}

/** The headings in an entry. A word that is a caption only over a column has run on after the one before it. */
export function headingsIn({ caption, value, quad }: Entry): { caption: PrintedCaption; quad: Quad }[] {
  const { text } = caption ?? value!;
  const from = findCaptions(text)[0]?.end ?? 1;
  const later = wordsOf(text).filter(({ start }) => start >= from);
  const first = later.findIndex(({ word }) => asHeading({ text: word }).topic === 'quantity');
  const starts = [0, ...(first < 0 ? [] : later.slice(first)).map(({ start }) => start)];
  return starts.map((start, at) => {
    const words = text.slice(start, starts[at + 1]).trimEnd();
    return {
      caption: asHeading({ ...(at === 0 && caption), text: words }),
      quad: partOf(quad, start / text.length, (start + words.length) / text.length),
    };
  });
}

/** A heading of two lines, such as "Qty" over "Ordered". */
function stacked(upper: PrintedCaption, lower: PrintedCaption): PrintedCaption {
  const text = `${upper.text} ${lower.text}`;
  const [whole, second] = findCaptions(text);
  return asHeading({
    ...(whole?.topic && !second ? whole : isLabelField(upper.topic) ? upper : lower),
    text,
  });
}

/** The columns that the rows of a header name, from left to right. */
export function columnsOf(header: readonly (readonly Entry[])[], level: Level): Column[] {
  const columns: Column[] = [];
  for (const row of header) {
    const above = [...columns];
    for (const { caption, quad } of row.flatMap(headingsIn)) {
      const box = level(quad);
      const upper = above.find((column) => gapAcross(column.box, box) < -box.height / 2);
      if (upper) upper.caption = stacked(upper.caption, caption);
      else columns.push({ caption, box });
    }
  }
  columns.sort((a, b) => a.box.left - b.box.left);
  // Before another column of codes, "Item" and "S.No" number the rows.
  const [first, ...others] = columns;
  if (
    first &&
    /^(item|s\.? ?no|ln)\W*(no\W*)?$/i.test(first.caption.text) &&
    others.some(({ caption }) => caption.topic === 'sku' && !/ean|upc|gtin|barcode/i.test(caption.text))
  )
    first.caption = { text: first.caption.text, topic: 'position' };
  // Over a column, even "Code" or "Ref" is clear.
  for (const column of columns)
    if (column.caption.topic === 'sku')
      column.caption = { ...column.caption, weight: Math.max(WEIGHT.sure, column.caption.weight ?? 0) };
  return columns;
}

interface PlacedWord extends Word {
  entry: ValueEntry;
  box: Box;
  inDate: boolean;
  known: boolean;
}

function suits({ word, inDate, known }: PlacedWord, { caption: { topic } }: Column): boolean {
  if (topic === 'expiry') return inDate || findDates(word, true).length > 0;
  if (topic === 'quantity') return !inDate && (!!leadingAmount(word) || isCountUnit(word));
  if (topic === 'position') return /^\d{1,4}\W?$/.test(word);
  if (topic === 'sku' && known) return true;
  return !isLabelField(topic) || (/\d|^[A-Z-]+$/.test(word) && (!inDate || topic === 'lot'));
}

/** How badly a word fits a column, by where it stands and by what it is. */
function misfit(word: PlacedWord, columns: readonly Column[], at: number): number {
  const column = columns[at]!;
  const { box } = word;
  const gap = Math.min(gapAcross(box, column.box), gapAcross(box, column.last ?? column.box));
  const away = Math.max(0, gap / box.height + 0.5) / 3;
  // A description fills all the room between its neighbours, however short its heading is.
  const isBetween =
    box.left > (columns[at - 1]?.box.right ?? -Infinity) &&
    box.right < (columns[at + 1]?.box.left ?? Infinity);
  const isText =
    column.caption.topic === 'description' || (column.caption.topic === 'sku' && box.left > column.box.left);
  // Only a box's ends are measured. The place of a word inside it is an estimate.
  const isMeasured = word.word === word.entry.value.text;
  const isElsewhere =
    isMeasured && gap > 0 && columns.some((other) => gapAcross(box, other.box) < 0 && suits(word, other));
  const isItsCode = word.known && word.word.length > 3 && column.caption.topic === 'sku';
  return (
    (isText && isBetween ? Math.min(away, 0.5) : away) +
    (suits(word, column) ? 0 : 1.5) +
    (isElsewhere ? 3 : 0) -
    Number(isItsCode)
  );
}

/** What it costs for two neighbouring words to share a column, or not to. A field's column holds one value. */
function stepCost(before: PlacedWord, word: PlacedWord, column: Column, shared: boolean): number {
  const together = before.entry === word.entry && word.start - before.end === 1;
  if (!shared) return together ? 0.3 : 0;
  const isOneValue = (before.inDate && word.inDate) || !/\d/.test(word.word) || !/\d/.test(before.word);
  return (together ? 0 : 0.8) + (isOneValue || column.caption.topic === 'description' ? 0 : 0.8);
}

/** Shares a row's words out among the columns, keeping their order, at the least total misfit. */
export function cellsOf(
  row: readonly ValueEntry[],
  columns: readonly Column[],
  level: Level,
  context: ReadContext,
): TableCell[] {
  const words = row.flatMap((entry) => {
    const dates = findDates(entry.value.text);
    return wordsOf(entry.value.text).map((word): PlacedWord => ({
      ...word,
      entry,
      box: level(partOfCell(entry.value, word.start, word.end).quad),
      inDate:
        dates.some(({ start, end }) => start <= word.start && word.end <= end) &&
        !/^\d+( \d+)*$/.test(entry.value.text),
      known: !!knownCode(word.word, context),
    }));
  });
  let paths = [{ cost: 0, places: [] as number[] }];
  for (const [index, word] of words.entries()) {
    const earlier = paths;
    paths = columns.map((column, at) => {
      const costs = earlier
        .slice(0, at + 1)
        .map(
          ({ cost }, from) => cost + (index > 0 ? stepCost(words[index - 1]!, word, column, from === at) : 0),
        );
      const least = Math.min(...costs);
      return {
        cost: least + misfit(word, columns, at),
        places: [...earlier[costs.indexOf(least)]!.places, at],
      };
    });
  }
  const { places } = paths.reduce((best, path) => (path.cost < best.cost ? path : best));
  return row.flatMap((entry) =>
    columns.flatMap((column, at) => {
      const own = words.filter((word, index) => word.entry === entry && places[index] === at);
      return own[0] ? { entry, column, cell: partOfCell(entry.value, own[0].start, own.at(-1)!.end) } : [];
    }),
  );
}
