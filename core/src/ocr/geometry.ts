import type { Point, Quad, Rect, Size, View } from './types';

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Where down is, for text that runs along `direction`. */
export const downFrom = (direction: Point): Point => ({ x: -direction.y, y: direction.x });

export interface Axes {
  centre: Point;
  /** The unit vector along a line of text. */
  direction: Point;
}

/** Where a point lies for a reader of a line: `x` along it from its centre, and `y` below it. */
export function seenFrom({ centre, direction }: Axes, point: Point): Point {
  const offset = minus(point, centre);
  return { x: dot(offset, direction), y: dot(offset, downFrom(direction)) };
}

/** The reverse of `seenFrom`. */
export function pointOn({ centre, direction }: Axes, { x, y }: Point): Point {
  return { x: centre.x + direction.x * x - direction.y * y, y: centre.y + direction.y * x + direction.x * y };
}

export const lengthOf = (quad: Quad): number => distance(quad[0], quad[1]);
export const heightOf = (quad: Quad): number => (distance(quad[0], quad[3]) + distance(quad[1], quad[2])) / 2;

export function centreOf([a, b, c, d]: Quad): Point {
  return { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 };
}

/** The unit vector along which a box reads. */
export function directionOf([a, b, c, d]: Quad): Point {
  const angle = Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x);
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

export const axesOf = (quad: Quad): Axes => ({ centre: centreOf(quad), direction: directionOf(quad) });

export function mapQuad([a, b, c, d]: Quad, move: (point: Point) => Point): Quad {
  return [move(a), move(b), move(c), move(d)];
}

/** The stretch of a box between two shares of its length. */
export function partOf([a, b, c, d]: Quad, from: number, to: number): Quad {
  const at = (start: Point, end: Point, share: number): Point => ({
    x: start.x + (end.x - start.x) * share,
    y: start.y + (end.y - start.y) * share,
  });
  return [at(a, b, from), at(a, b, to), at(d, c, to), at(d, c, from)];
}

export function boundsOf(points: readonly Point[]): Rect {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** The box of the given size around `centre` that reads along `direction`. */
export function quadAround(centre: Point, direction: Point, { width, height }: Size): Quad {
  const corner = (along: number, across: number): Point =>
    pointOn({ centre, direction }, { x: (along * width) / 2, y: (across * height) / 2 });
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

/** Turns a point of the unit square clockwise about its middle. */
function turnUnit(point: Point, degrees: number): Point {
  return degrees % 360 === 0 ? point : turnUnit({ x: 1 - point.y, y: point.x }, degrees - 90);
}

function turnedSize({ size, turn }: View): Size {
  return turn % 180 === 0 ? size : { width: size.height, height: size.width };
}

export function pictureToView(point: Point, view: View): Point {
  const { crop } = view;
  const unit = turnUnit(
    { x: (point.x - crop.x) / crop.width, y: (point.y - crop.y) / crop.height },
    view.turn,
  );
  const { width, height } = turnedSize(view);
  return { x: unit.x * width, y: unit.y * height };
}

export function viewToPicture(point: Point, view: View): Point {
  const { crop } = view;
  const { width, height } = turnedSize(view);
  const unit = turnUnit({ x: point.x / width, y: point.y / height }, 360 - view.turn);
  return { x: crop.x + unit.x * crop.width, y: crop.y + unit.y * crop.height };
}
