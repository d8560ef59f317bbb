import { boundsOf, pointOn } from '@warehouse/core/ocr/geometry';
import type { Rect } from '@warehouse/core/ocr/types';
import { drawPlane, isLightOnDark, patchesOf, quantiles, type Plane } from '../pixels/plane';
import type { Pyramid } from '../pixels/pyramid';
import { withPartsJoined, type Region } from './areas';

/** The surroundings of a region are studied at this many cells to its height, and twice as high. */
const CELLS = 22;
/** The rows at which characters are looked for. The detector can place small print a quarter of a region off. */
const ROWS = [0, -4, 4].map((offset) => CELLS + offset);
/** How far past each end to look, in heights. */
const REACH = 7;
/** The height of a region, and the room at each end, in heights of its characters. */
const LINE_HEIGHT = 1.5;
const END_ROOM = 0.25;
/** The detector draws small print up to this much too high, in pixels of its input. */
const SWELLING = 8;

/** Positive where there is ink. */
function inkAround(picture: Pyramid, { centre, direction, width, height }: Region): Plane {
  const step = height / CELLS;
  const inner = Math.ceil(width / step);
  const columns = inner + 2 * REACH * CELLS;
  const ink = picture({
    width: columns,
    height: 2 * CELLS,
    centre,
    direction,
    step: { x: step, y: step },
  });
  const own = drawPlane(inner, CELLS, (x, y) => ink.data[(y + CELLS / 2) * columns + x + REACH * CELLS]!);
  const [dark, light] = quantiles(own.data, 0.04, 0.96);
  const sign = isLightOnDark(own) ? -1 : 1;
  for (let i = 0; i < ink.data.length; i++)
    ink.data[i] = sign * ((dark + light) / 2 - ink.data[i]!) + 0.05 * (light - dark);
  return ink;
}

/** Follows characters outward from column `edge`, across spaces and a barcode's guard bars, to the last one. */
function follow(ink: Plane, glyphs: Rect[], edge: number, way: 1 | -1, size: number): number {
  const spans = glyphs.map(({ x, width }) => (way > 0 ? [x, x + width] : [x + width, x]) as [number, number]);
  for (const [near, far] of spans.sort((a, b) => (a[0] - b[0]) * way)) {
    if ((far - edge) * way <= 0) continue;
    let paper = 0;
    for (let x = edge; (near - x) * way > 0; x += way)
      if (ink.data[Math.round(CELLS - size / 3) * ink.width + x]! < 0) paper++;
    const gap = (near - edge) * way;
    if (paper > (paper < gap - 2 ? 2 : 1.4) * size || gap > 3 * size) break;
    edge = far;
  }
  return edge;
}

function fitOne(picture: Pyramid, region: Region, scale: number): Region {
  const ink = inkAround(picture, region);
  const from = REACH * CELLS;
  const to = ink.width - from;
  const shapes = patchesOf(ink, 0)
    .filter((patch) => patch.length > 5 && patch.length < 4000)
    .map(boundsOf)
    .map((mark) => ({ ...mark, width: mark.width + 1, height: mark.height + 1 }))
    .filter(({ y, height }) => y > 0 && y + height < ink.height && height > 0.3 * CELLS);
  const ownOf = (some: Rect[]): Rect[] => some.filter(({ x, width }) => x + width > from && x < to);
  const marks = ROWS.map((row) => shapes.filter(({ y, height }) => y < row && y + height > row)).find(
    (some) => ownOf(some).reduce((sum, mark) => sum + mark.width, 0) > Math.max(0, 0.3 * (to - from - CELLS)),
  );
  if (!marks) return region;
  const own = ownOf(marks);

  const [top] = quantiles(
    Float32Array.from(own, (mark) => mark.y),
    0.25,
  );
  const [bottom] = quantiles(
    Float32Array.from(own, (mark) => mark.y + mark.height),
    0.6,
  );
  const size = bottom - top;
  const glyphs = marks.filter(
    ({ y, height }) => y > top - 0.45 * size && y + height < bottom + 0.4 * size && height > 0.5 * size,
  );
  const start = Math.min(from, follow(ink, glyphs, from + CELLS / 2, -1, size) - END_ROOM * size);
  const end = Math.max(to, follow(ink, glyphs, to - CELLS / 2, 1, size) + END_ROOM * size);

  const step = region.height / CELLS;
  const along = ((start + end - ink.width) / 2) * step;
  const across = ((top + bottom) / 2 - CELLS) * step;
  return {
    ...region,
    centre: pointOn(region, { x: along, y: across }),
    width: (end - start) * step,
    height: Math.max(
      LINE_HEIGHT * size * step,
      0.7 * Math.max(region.height / 2, region.height - SWELLING / scale),
    ),
  };
}

/** Fits the rough regions that were found at `scale` to the characters that are there, so that no end of a code is cut off. */
export function fitToInk(picture: Pyramid, regions: Region[], scale: number): Region[] {
  return withPartsJoined(regions.map((region) => fitOne(picture, region, scale)));
}
