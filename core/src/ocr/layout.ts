import { boundsOf, centreOf, directionOf, dot, downFrom, heightOf, lengthOf, minus } from './geometry';
import type { Point, Quad, Rect } from './types';

interface Placed {
  quad: Quad;
}

/** Where `other` lies for a reader of `quad`, whose middle is the origin. The longer box knows the slant better. */
function seenFrom(quad: Quad, other: Quad): { left: number; right: number; drop: number } {
  const along = directionOf(lengthOf(other) > lengthOf(quad) ? other : quad);
  const offset = minus(centreOf(other), centreOf(quad));
  const x = dot(offset, along);
  return {
    left: x - lengthOf(other) / 2,
    right: x + lengthOf(other) / 2,
    drop: dot(offset, downFrom(along)),
  };
}

function nearest<T extends Placed>(
  from: T,
  all: readonly T[],
  distanceTo: (other: Quad) => number,
): T | undefined {
  let best: T | undefined;
  let least = Infinity;
  for (const other of all) {
    if (other === from || dot(directionOf(from.quad), directionOf(other.quad)) < 0.8) continue;
    const distance = distanceTo(other.quad);
    if (distance < least) [best, least] = [other, distance];
  }
  return best;
}

/** The next box in the same row, no more than `reach` heights away. */
export function rightOf<T extends Placed>(box: T, all: readonly T[], reach = Infinity): T | undefined {
  return nearest(box, all, (other) => {
    const { left, right, drop } = seenFrom(box.quad, other);
    const height = Math.max(heightOf(box.quad), heightOf(other));
    const end = lengthOf(box.quad) / 2;
    const gap = left - end;
    const inRow = Math.abs(drop) < 0.5 * height + 0.03 * gap && gap > -height && right > end && left > -end;
    return inRow && gap < reach * height ? gap + 8 * Math.abs(drop) : Infinity;
  });
}

/** The box on the next line of the same column, no more than `reach` heights away. */
export function below<T extends Placed>(box: T, all: readonly T[], reach: number): T | undefined {
  return nearest(box, all, (other) => {
    const { left, right, drop } = seenFrom(box.quad, other);
    const height = Math.max(heightOf(box.quad), heightOf(other));
    const end = lengthOf(box.quad) / 2;
    const inColumn = left < end && right > -end;
    return inColumn && drop > 0.45 * height && drop < reach * height
      ? drop + 0.05 * Math.abs(left + end)
      : Infinity;
  });
}

type Framed<T> = Rect & { item: T };

/** Splits boxes wherever nothing crosses, given the stretch that each takes up on one axis. */
function splitAtGaps<T>(boxes: Framed<T>[], span: (box: Rect) => [number, number]): Framed<T>[][] {
  const groups: Framed<T>[][] = [];
  let reached = -Infinity;
  for (const box of [...boxes].sort((a, b) => span(a)[0] - span(b)[0])) {
    const [start, end] = span(box);
    if (start > reached) groups.push([]);
    groups.at(-1)!.push(box);
    reached = Math.max(reached, end);
  }
  return groups;
}

const columnsOf = <T>(boxes: Framed<T>[]): Framed<T>[][] =>
  splitAtGaps(boxes, ({ x, width }) => [x, x + width]);

function ordered<T>(boxes: Framed<T>[]): Framed<T>[] {
  const columns = columnsOf(boxes);
  if (columns.length > 1) return columns.flatMap(ordered);
  // Rows that share a gutter stay together, so that columns under a heading are read one after the other.
  const bands: Framed<T>[][] = [];
  for (const row of splitAtGaps(boxes, ({ y, height }) => [y - height / 4, y + height / 4])) {
    const band = bands.at(-1);
    if (band && columnsOf([...band, ...row]).length > 1) band.push(...row);
    else bands.push(row);
  }
  return bands.length > 1 ? bands.flatMap(ordered) : columns.flat();
}

/** The direction in which most of the text runs. Text that runs across it, as along a label's edge, has no say. */
export function mainDirection(items: readonly Placed[]): Point {
  const runs = items.map(({ quad }) => ({ direction: directionOf(quad), ...minus(quad[1], quad[0]) }));
  const totals = runs.map(({ direction }) =>
    runs
      .filter((run) => dot(run.direction, direction) > 0.9)
      .reduce((total, { x, y }) => ({ x: total.x + x, y: total.y + y }), { x: 0, y: 0 }),
  );
  const { x, y } = totals.reduce((best, total) => (dot(total, total) > dot(best, best) ? total : best), {
    x: 0,
    y: 0,
  });
  const angle = Math.atan2(y, x);
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/** Top to bottom and column by column, however the label is turned. */
export function inReadingOrder<T extends Placed>(items: readonly T[]): T[] {
  const along = mainDirection(items);
  const upright = (point: Point): Point => ({ x: dot(point, along), y: dot(point, downFrom(along)) });
  const boxes = items.map((item) => ({
    ...boundsOf(item.quad.map(upright)),
    y: upright(centreOf(item.quad)).y,
    height: heightOf(item.quad),
    item,
  }));
  return ordered(boxes).map(({ item }) => item);
}
