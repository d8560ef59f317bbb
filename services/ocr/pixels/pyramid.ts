import { pointOn } from '@warehouse/core/ocr/geometry';
import type { Point, Rect, RgbaPixels, Size } from '@warehouse/core/ocr/types';
import { emptyPlane, halve, interpolate, type Plane } from './plane';

/** Evenly spaced points on the picture, `width` of them along `direction` and `height` across it. */
export interface Grid extends Size {
  centre: Point;
  direction: Point;
  /** The pixels from one point to the next, along and across. */
  step: Point;
  /** How far the ends hang below the middle. */
  sag?: number;
  /** Points outside it take its nearest edge. The default is the whole picture. */
  within?: Rect;
}

/** The picture's brightness on a grid, from a copy that is smooth enough for the grid's step. */
export type Pyramid = (grid: Grid) => Plane;

/** Where a point that is given in a grid's cells lies on the picture. */
export function gridToPicture(grid: Grid, { x, y }: Point): Point {
  return pointOn(grid, { x: (x - grid.width / 2) * grid.step.x, y: (y - grid.height / 2) * grid.step.y });
}

function toGrey({ width, height, data: rgba }: RgbaPixels): Plane {
  const grey = emptyPlane(width, height);
  for (let i = 0; i < width * height; i++)
    grey.data[i] = 0.3 * rgba[4 * i]! + 0.59 * rgba[4 * i + 1]! + 0.11 * rgba[4 * i + 2]!;
  return grey;
}

function resample(source: Plane, scale: number, grid: Required<Grid>): Plane {
  const { width, height, centre, direction, step, sag, within } = grid;
  const [left, top, right, bottom] = [within.x, within.y, within.x + within.width, within.y + within.height];
  const [downX, downY] = [-direction.y * step.y, direction.x * step.y];
  const plane = emptyPlane(width, height);
  for (let column = 0; column < width; column++) {
    const along = (column + 0.5 - width / 2) * step.x;
    const across = (0.5 - height / 2) * step.y + sag * (((2 * column + 1) / width - 1) ** 2 - 1 / 3);
    let x = centre.x + direction.x * along - direction.y * across;
    let y = centre.y + direction.y * along + direction.x * across;
    for (let i = column; i < width * height; i += width, x += downX, y += downY)
      plane.data[i] = interpolate(
        source,
        scale * Math.min(right, Math.max(left, x)),
        scale * Math.min(bottom, Math.max(top, y)),
      );
  }
  return plane;
}

export function createPyramid(pixels: RgbaPixels): Pyramid {
  const { width, height } = pixels;
  const levels = [toGrey(pixels)];
  return (grid) => {
    const level = Math.max(
      0,
      Math.floor(Math.log2(Math.min(grid.step.y * 1.15, grid.step.x * 1.4, width, height))),
    );
    while (levels.length <= level) levels.push(halve(levels.at(-1)!));
    return resample(levels[level]!, 2 ** -level, { sag: 0, within: { x: 0, y: 0, width, height }, ...grid });
  };
}
