import type { Size } from '@warehouse/core/ocr/types';
import { findBars } from '../pixels/bars';
import { emptyPlane, type Plane } from '../pixels/plane';
import type { Grid, Pyramid } from '../pixels/pyramid';

/** Bars are looked for on a copy of at most this many pixels. */
const SEARCH_PIXELS = 1_500_000;
const MAX_PATCHES = 24;
/** The blank paper that a decoder wants at each end, and any bars that the search missed, as a share of the width. */
const QUIET_ZONE = 0.25;
const STRIP = { columns: 1600, rows: 48 };
/** More than one, so that thin bars keep their widths when zxing rounds them to whole cells. */
const CELLS_PER_PIXEL = 3;

/** For each patch of bars, the grid that lays it level. */
export function gridsOverBars(picture: Pyramid, { width, height }: Size): Grid[] {
  const step = Math.max(1, Math.sqrt((width * height) / SEARCH_PIXELS));
  const copy = picture({
    width: Math.round(width / step),
    height: Math.round(height / step),
    centre: { x: width / 2, y: height / 2 },
    direction: { x: 1, y: 0 },
    step: { x: step, y: step },
  });
  return findBars(copy)
    .sort((a, b) => b.width - a.width)
    .slice(0, MAX_PATCHES)
    .map((bars) => {
      const length = step * bars.width * (1 + 2 * QUIET_ZONE);
      const columns = Math.min(STRIP.columns, Math.round(CELLS_PER_PIXEL * length));
      return {
        width: columns,
        height: STRIP.rows,
        centre: { x: step * bars.centre.x, y: step * bars.centre.y },
        direction: bars.direction,
        step: { x: length / columns, y: (step * bars.height) / STRIP.rows },
      };
    });
}

/** Averages along the bars, which takes out noise, and steepens their edges, which undoes some blur. */
export function sharpened({ width, height, data }: Plane, gain: number): Plane {
  const result = emptyPlane(width, height);
  const mean = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    const row = Math.max(1, Math.min(height - 2, y)) * width;
    for (let x = 0; x < width; x++)
      mean[x] = (data[row + x - width]! + data[row + x]! + data[row + x + width]!) / 3;
    for (let x = 0; x < width; x++) {
      const around =
        (mean[Math.max(0, x - CELLS_PER_PIXEL)]! + mean[Math.min(width - 1, x + CELLS_PER_PIXEL)]!) / 2;
      result.data[y * width + x] = mean[x]! + gain * (mean[x]! - around);
    }
  }
  return result;
}
