import { boundsOf, dot, downFrom, minus } from '../ocr/geometry';
import type { Point, Quad, Size } from '../ocr/types';

/** A rectangle of a picture, at any angle. */
export interface Region extends Size {
  centre: Point;
  /** Radians clockwise. */
  angle: number;
}

/** The rectangle around some boxes of text that lies the way most of that text reads. */
export function regionAround(quads: readonly Quad[]): Region {
  const runs = quads.map(([start, end]) => minus(end, start));
  const run = runs.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }));
  const angle = Math.atan2(run.y, run.x);
  const along = { x: Math.cos(angle), y: Math.sin(angle) };
  const down = downFrom(along);
  const { x, y, width, height } = boundsOf(
    quads.flat().map((corner) => ({ x: dot(corner, along), y: dot(corner, down) })),
  );
  const middle = { x: x + width / 2, y: y + height / 2 };
  const centre = { x: along.x * middle.x + down.x * middle.y, y: along.y * middle.x + down.y * middle.y };
  return { centre, angle, width, height };
}
