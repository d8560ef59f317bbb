import { boundsOf, dot, downFrom, minus, quadAround } from '../ocr/geometry';
import type { Point, Quad, Rect, Size } from '../ocr/types';

/** A rectangle of a picture, at any angle. */
export interface Region extends Size {
  centre: Point;
  /** Radians clockwise. */
  angle: number;
}

/** A point as it lies once the picture is turned back by `angle`. */
function levelled(point: Point, angle: number): Point {
  const along = { x: Math.cos(angle), y: Math.sin(angle) };
  return { x: dot(point, along), y: dot(point, downFrom(along)) };
}

function regionOf({ x, y, width, height }: Rect, angle: number): Region {
  return { centre: levelled({ x: x + width / 2, y: y + height / 2 }, -angle), angle, width, height };
}

/** The rectangle around some boxes of text that lies the way most of that text reads. */
export function regionAround(quads: readonly Quad[]): Region {
  const runs = quads.map(([start, end]) => minus(end, start));
  const run = runs.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }));
  const angle = Math.atan2(run.y, run.x);
  return regionOf(boundsOf(quads.flat().map((corner) => levelled(corner, angle))), angle);
}

/** Grows a region toward `size`, on the sides where the picture has room. */
export function grownInside(region: Region, size: Size, picture: Size): Region {
  const middle = { x: picture.width / 2, y: picture.height / 2 };
  const corners = quadAround(middle, { x: 1, y: 0 }, picture).map((corner) => levelled(corner, region.angle));
  const centre = levelled(region.centre, region.angle);

  function span(axis: keyof Point, side: keyof Size): [start: number, length: number] {
    const [, near = 0, far = 0] = corners.map((corner) => corner[axis]).sort((a, b) => a - b);
    const from = Math.min(near, centre[axis] - region[side] / 2);
    const to = Math.max(far, centre[axis] + region[side] / 2);
    const length = Math.min(size[side], to - from);
    return [Math.max(from, Math.min(to - length, centre[axis] - length / 2)), length];
  }
  const [x, width] = span('x', 'width');
  const [y, height] = span('y', 'height');
  return regionOf({ x, y, width, height }, region.angle);
}
