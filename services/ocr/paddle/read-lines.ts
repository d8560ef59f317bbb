import { dot } from '@warehouse/core/ocr/geometry';
import type { Point, Slot } from '@warehouse/core/ocr/types';
import type { Read, ReadRegion } from './region-reader';
import type { Region } from './regions';

const MORE_ROOM = 1.4;
const LEGIBLE = 0.6;
const CLEAR = 0.8;

const worth = ({ text, legibility }: ReadRegion): number => text.length * (legibility - 0.5);

const isSurelyUpright = ({ legibility, clarity }: ReadRegion): boolean =>
  legibility >= 0.88 || (legibility >= 0.7 && clarity >= 0.93);

function reversed(region: Region): Region {
  return { ...region, direction: { x: -region.direction.x, y: -region.direction.y }, sag: -region.sag };
}

/** Reads regions the right way up. Once one line has shown which way that is, its parallels are read that way only. */
export async function readUpright(
  regions: Region[],
  upright: Point,
  earlier: ReadRegion[],
  read: Read,
): Promise<ReadRegion[]> {
  const lines: ReadRegion[] = [];
  for (const region of regions) {
    const guide = [...earlier, ...lines].find(
      (line) =>
        line.text.length >= 5 &&
        (line.legibility > 0.8 || worth(line) > 3) &&
        Math.abs(dot(line.region.direction, region.direction)) > 0.8,
    );
    let best = await read(
      dot(guide?.region.direction ?? upright, region.direction) < 0 ? reversed(region) : region,
    );
    if (!guide && !isSurelyUpright(best)) {
      const other = await read(reversed(best.region));
      if (worth(other) > 1.1 * worth(best) && other.clarity > best.clarity) best = other;
    }
    if (best.legibility >= LEGIBLE || (guide && best.clarity >= CLEAR)) lines.push(best);
  }
  return lines;
}

/** Lines are read as narrow as can be, which can cost a code one of its characters. */
function isCramped({ text, slots }: ReadRegion): boolean {
  const isOpen = (slot: Slot): boolean => Math.abs((slot[''] ?? 0) + (slot[' '] ?? 0) - 0.5) < 0.4;
  return /\d\S*\d/.test(text) && slots.some(isOpen);
}

export async function withEnoughRoom(line: ReadRegion, read: Read): Promise<ReadRegion> {
  return isCramped(line) ? read(line.region, MORE_ROOM) : line;
}
