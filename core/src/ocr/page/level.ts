import { boundsOf, centreOf, directionOf, dot, downFrom, heightOf, lengthOf } from '../geometry';
import { mainDirection } from '../layout';
import type { Point, Quad } from '../types';

/** Where something lies on the page once that is level. `y` is its middle. */
export interface Box {
  left: number;
  right: number;
  y: number;
  height: number;
}

export type Level = (quad: Quad) => Box;

/** How far the rows' slope may be from what the boxes' own slants suggest, and the steps in which it is sought. */
const SLOPE_STEP = 0.005;
const STEPS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5];

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

/** The straight line that best gives a box's slope from how far down it lies. Long boxes know their slope better. */
function slopesOf(
  boxes: { y: number; slope: number; weight: number }[],
  span: number,
): (y: number) => number {
  const total = sum(boxes.map(({ weight }) => weight));
  const mean = (of: (box: (typeof boxes)[number]) => number): number =>
    sum(boxes.map((box) => box.weight * of(box))) / total;
  const [middle, slope] = [mean(({ y }) => y), mean((box) => box.slope)];
  const fan =
    mean((box) => (box.y - middle) * (box.slope - slope)) /
    (mean(({ y }) => (y - middle) ** 2) + (span / 20) ** 2);
  return (y) => slope + fan * (y - middle);
}

/** How well heights gather into rows. */
function alignment(heights: number[], tolerance: number): number {
  heights.sort((a, b) => a - b);
  let score = 0;
  heights.forEach((y, at) => {
    for (let next = at + 1; heights[next]! - y < tolerance; next++)
      score += 1 - (heights[next]! - y) / tolerance;
  });
  return score;
}

/** Levels a page that was photographed askew. Seen from one side its rows fan out, so each has its own slope. */
export function levelOf(items: readonly { quad: Quad }[]): Level {
  const along = mainDirection(items);
  const turned = (point: Point): Point => ({ x: dot(point, along), y: dot(point, downFrom(along)) });
  const boxes = items
    .map(({ quad }) => ({ ...turned(centreOf(quad)), direction: turned(directionOf(quad)), quad }))
    .filter(({ direction }) => direction.x > 0.9)
    .map(({ direction, quad, x, y }) => ({
      x,
      y,
      slope: direction.y / direction.x,
      weight: lengthOf(quad) ** 2 + 1,
      height: heightOf(quad),
    }));

  let levelled = ({ y }: Point): number => y;
  if (boxes.length > 1) {
    const page = boundsOf(boxes);
    const tolerance = sum(boxes.map(({ height }) => height)) / boxes.length / 2;
    const span = page.height + tolerance + 1;
    const slopeAt = slopesOf(boxes, span);
    let best = -1;
    for (const top of STEPS) {
      for (const bottom of STEPS) {
        const candidate = ({ x, y }: Point): number =>
          y -
          (x - page.x - page.width / 2) *
            (slopeAt(y) + SLOPE_STEP * (top + ((bottom - top) * (y - page.y)) / span));
        const score =
          alignment(boxes.map(candidate), tolerance) * (1 - 0.01 * (Math.abs(top) + Math.abs(bottom)));
        if (score > best) [best, levelled] = [score, candidate];
      }
    }
  }
  return (quad) => {
    const { x, width, height } = boundsOf(quad.map(turned));
    const isUpright = Math.abs(dot(directionOf(quad), along)) > 0.9;
    return {
      left: x,
      right: x + width,
      y: levelled(turned(centreOf(quad))),
      height: isUpright ? heightOf(quad) : height,
    };
  };
}

/** The room between two boxes, across and down. It is negative where they overlap. */
export const gapAcross = (a: Box, b: Box): number => Math.max(a.left, b.left) - Math.min(a.right, b.right);
export const gapDown = (a: Box, b: Box): number => Math.abs(a.y - b.y) - (a.height + b.height) / 2;

/** The printed rows from top to bottom, each from left to right. */
export function rowsOf<T extends { box: Box }>(items: readonly T[]): T[][] {
  const rows: T[][] = [];
  for (const item of [...items].sort((a, b) => a.box.y - b.box.y)) {
    const row = rows.at(-1) ?? [];
    const mean = (side: 'y' | 'height'): number => sum(row.map(({ box }) => box[side])) / row.length;
    if (item.box.y - mean('y') < 0.55 * Math.min(item.box.height, mean('height'))) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.left - b.box.left));
}
