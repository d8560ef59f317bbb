import { dot } from '@warehouse/core/ocr/geometry';
import type { Point, Slot } from '@warehouse/core/ocr/types';
import type { Read, ReadRegion } from './region-reader';
import type { Region } from './areas';

const MORE_ROOM = 1.3;
const LEGIBLE = 0.6;
const CLEAR = 0.8;

const worth = ({ text, legibility }: ReadRegion): number => text.length * (legibility - 0.5);

const isSurelyUpright = ({ legibility, clarity }: ReadRegion): boolean =>
  legibility >= 0.85 || (legibility >= 0.7 && clarity >= 0.93);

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
  // The largest print that is a few characters long shows it most surely.
  const prominence = ({ width, height }: Region): number => Math.min(height, width / 4);
  for (const region of [...regions].sort((a, b) => prominence(b) - prominence(a))) {
    const guide = [...earlier, ...lines].find(
      (line) =>
        line.text.length >= 5 &&
        (line.legibility > 0.8 || worth(line) > 3) &&
        Math.abs(dot(line.region.direction, region.direction)) > 0.8,
    );
    let best = await read(
      dot(guide?.region.direction ?? upright, region.direction) < 0 ? reversed(region) : region,
    );
    // A character or two read as well upside down, and so cannot tell.
    if (!guide && !isSurelyUpright(best) && region.width > 1.8 * region.height) {
      const other = await read(reversed(best.region));
      if (worth(other) > 1.1 * worth(best) && other.clarity > best.clarity - 0.05) best = other;
    }
    if (best.legibility >= LEGIBLE || (guide && best.clarity >= CLEAR)) lines.push(best);
  }
  return lines;
}

/** Lines are read as narrow as can be, which can cost a long number one of a run of equal digits. */
export async function withEnoughRoom(line: ReadRegion, read: Read): Promise<ReadRegion> {
  const isOpen = (slot: Slot): boolean =>
    Math.abs((slot[''] ?? 0) - 0.5) < 0.45 &&
    Object.entries(slot).some(([character, p]) => /\d/.test(character) && p > 0.05);
  const isCramped = /\d{8}/.test(line.text) && /(\d)\1/.test(line.text) && line.slots.some(isOpen);
  return isCramped ? read(line.region, MORE_ROOM) : line;
}
