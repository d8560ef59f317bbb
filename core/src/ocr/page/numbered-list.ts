import { keyOf, shapeOf } from '../characters';
import { rightOf } from '../layout';
import type { Cell } from '../look';
import { partOfCell } from '../trim';

/** A row's number, before the code in its own cell or in a cell by itself. */
interface Marker {
  cell: Cell;
  number: number;
  start: number;
  end: number;
  /** Such as "3. " before a letter, which is a row's number even with no other row in view. */
  plain: boolean;
}

const MARKER =
  /(?<=^|\s)[(#]?([1-9Il][\dO]{0,2})(?: ?[.):] ?| - | (?=\S+$|\S+ \d{1,3} \S+$)|$) *(?=$|(?=\S*\d)[A-Za-z\d][\w./-]{4,}(?:\s|$))/g;

function markersIn(cell: Cell): Marker[] {
  const markers = [...cell.text.matchAll(MARKER)].map(({ 0: printed, 1: digits = '', index }) => ({
    cell,
    number: Number(digits.replace(/[Il]/, '1').replace(/O/g, '0')),
    start: index,
    end: index + printed.length,
    plain: /^\d+[.)] +[A-Za-z]/.test(cell.text.slice(index)),
  }));
  return markers[0]?.start === 0 ? markers : [];
}

/** Takes the row numbers off a numbered list. `listed` holds the cells that they numbered. */
export function withoutRowNumbers(cells: readonly Cell[]): { cells: Cell[]; listed: Cell[] } {
  const numberedBy = ({ cell, end }: Marker): Cell | undefined => {
    const next = end === cell.text.length ? rightOf(cell, cells, 8) : cell;
    return next === cell || /^(?=\S*\d)\S{5,}$/.test(next?.text ?? '') ? next : undefined;
  };
  const candidates = cells.flatMap(markersIn).filter(numberedBy);
  const numbers = new Set(candidates.map(({ number }) => number));
  const inSequence = [...numbers].filter((number) => numbers.has(number - 1) || numbers.has(number + 1));
  const isList = inSequence.length >= 2 && 2 * inSequence.length > numbers.size;
  const markers = candidates.filter(({ plain }) => isList || plain);

  const listed: Cell[] = [];
  const parted = cells.flatMap((cell) => {
    const own = markers.filter((marker) => marker.cell === cell);
    if (own.length === 0) return cell;
    return own.map((marker, at) => {
      const to = cell.text.slice(0, own[at + 1]?.start).trimEnd().length;
      const isAlone = marker.end === cell.text.length;
      const part = isAlone ? partOfCell(cell, marker.start, to) : partOfCell(cell, marker.end, to);
      if (isList) listed.push(isAlone ? numberedBy(marker)! : part);
      return part;
    });
  });

  // A number whose point was not read has run into its code, which the other rows' shape gives away.
  const shapes = new Set(listed.map(({ text }) => shapeOf(keyOf(text))));
  const mended = parted.map((cell) => {
    const digits = [1, 2].find(
      (count) => /^\d+$/.test(cell.text.slice(0, count)) && shapes.has(shapeOf(cell.text.slice(count))),
    );
    if (!digits || listed.includes(cell) || numbers.has(Number(cell.text.slice(0, digits)))) return cell;
    listed.push(partOfCell(cell, digits, cell.text.length));
    return listed.at(-1)!;
  });
  return { cells: mended, listed };
}
