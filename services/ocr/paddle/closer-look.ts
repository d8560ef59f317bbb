import { boundsOf, dot, pointOn, quadAround, seenFrom } from '@warehouse/core/ocr/geometry';
import type { Point, Rect } from '@warehouse/core/ocr/types';
import { contains, withPartsJoined, type Area, type Region } from './areas';

/**
 * Heights of a line in the detector's input. It misses many lines below the first, and runs some together below the
 * second. Only a large picture has the pixels to gain from a closer look at those.
 */
const SMALL_TEXT = { always: 9, inLargePicture: 12 };
const LARGE_PICTURE = 600_000;
const CLEAR_TEXT = 16;
/** So many small lines make it likely that others were missed. */
const SEVERAL = 3;
const MAX_PIXELS = 800_000;
const MAX_SCALE = 1.5;
/** The cosine of the slant beyond which the detector runs lines together. */
const LEVEL = 0.93;

/** The direction in which most of the lines run, whichever end is their start. */
function commonDirection(regions: Region[]): Point {
  let [x, y] = [0, 0];
  for (const { direction, width } of regions) {
    x += width * (direction.x ** 2 - direction.y ** 2);
    y += width * 2 * direction.x * direction.y;
  }
  const angle = Math.atan2(y, x) / 2;
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/** The part of `whole` that lies within `room` of the lines, turned to run along `direction`. */
function areaAround(lines: Region[], room: number, whole: Area, direction: Point): Area {
  const axes = { centre: whole.centre, direction };
  const boundsAround = (areas: Area[]): Rect =>
    boundsOf(
      areas
        .flatMap((area) => quadAround(area.centre, area.direction, area))
        .map((corner) => seenFrom(axes, corner)),
    );
  const [inner, outer] = [boundsAround(lines), boundsAround([whole])];
  const [left, top] = [Math.max(outer.x, inner.x - room), Math.max(outer.y, inner.y - room)];
  const right = Math.min(outer.x + outer.width, inner.x + inner.width + room);
  const bottom = Math.min(outer.y + outer.height, inner.y + inner.height + room);
  const centre = pointOn(axes, { x: (left + right) / 2, y: (top + bottom) / 2 });
  return { centre, direction, width: right - left, height: bottom - top };
}

/** Where to look again, and at what scale, if the lines that were found at `scale` are small or lie askew. */
export function closerLook(regions: Region[], whole: Area, scale: number): [Area, number] | undefined {
  const lines = regions.filter(({ width, height }) => width > 3 * height);
  const limit = SMALL_TEXT[whole.width * whole.height > LARGE_PICTURE ? 'inLargePicture' : 'always'];
  const small = lines
    .map(({ height }) => height)
    .filter((height) => height * scale < limit)
    .sort((a, b) => a - b);
  const isSmall = small.length >= SEVERAL || 2 * small.length > lines.length;
  const direction = commonDirection(lines);
  const isAskew = lines.length > 1 && Math.abs(dot(direction, whole.direction)) < LEVEL;
  if (!isSmall && !isAskew) return undefined;

  // Where few small lines were found, most were missed, and they may be anywhere.
  const room =
    Math.max(whole.width, whole.height) * (!isSmall ? 0.1 : lines.length > 2 * SEVERAL ? 0.17 : 0.4);
  const area = areaAround(lines, room, whole, isAskew ? direction : whole.direction);
  const wanted = isSmall ? CLEAR_TEXT / small[small.length >> 1]! : scale;
  const closer = Math.min(wanted, MAX_SCALE, Math.sqrt(MAX_PIXELS / (area.width * area.height)));
  return isAskew || closer > 1.2 * scale ? [area, closer] : undefined;
}

/** A closer look can miss large print, or a part of a line, so the first look's regions stay where it did. */
export function withMissed(closer: Region[], first: Region[]): Region[] {
  const isFoundAgain = (region: Region): boolean => {
    const pieces = closer.filter((other) => contains(region, other.centre) || contains(other, region.centre));
    return pieces.reduce((length, { width }) => length + width, 0) > 0.8 * region.width || pieces.length > 1;
  };
  return withPartsJoined([...closer, ...first.filter((region) => !isFoundAgain(region))]);
}
