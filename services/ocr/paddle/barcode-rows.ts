// The print along a barcode is what a reader wants most, and what the detector misses most.
import { countOf, keyOf } from '@warehouse/core/ocr/characters';
import { dot, pointOn, seenFrom } from '@warehouse/core/ocr/geometry';
import { productNumberIn } from '@warehouse/core/ocr/trim';
import type { Point } from '@warehouse/core/ocr/types';
import type { Read, ReadRegion } from './region-reader';
import type { Area } from './areas';

/** How far past the bars a row's outer digits may stand, in heights of the row. */
const REACHES = [1, 0.55];
const ROOM = 1.15;

function isAlong(barcode: Area, line: Area): boolean {
  const { x, y } = seenFrom(barcode, line.centre);
  return (
    Math.abs(dot(barcode.direction, line.direction)) > 0.9 &&
    Math.abs(x) < barcode.width / 2 &&
    Math.abs(y) < barcode.height / 2 + 1.3 * line.height &&
    barcode.width < 4 * line.width
  );
}

const isBareCode = (text: string): boolean => /^[\dA-Z ()*]{6,}$/.test(text) && /\d/.test(text);

/** The bands under and over a barcode in which its number may still be found. */
export function unreadBands(barcode: Area, lines: ReadRegion[], upright: Point): Area[] {
  const along = lines.filter(({ region }) => isAlong(barcode, region));
  if (barcode.width < 0.6 * barcode.height || along.some(({ text }) => isBareCode(text))) return [];
  const sign = Math.sign(dot(barcode.direction, upright)) || 1;
  const axes = {
    centre: barcode.centre,
    direction: { x: sign * barcode.direction.x, y: sign * barcode.direction.y },
  };
  const [width, height] = [1.3 * barcode.width, 0.3 * barcode.width];
  return [1, -1]
    .filter((side) => !along.some(({ region }) => side * seenFrom(axes, region.centre).y > 0))
    .map((side) => ({
      ...axes,
      centre: pointOn(axes, { x: 0, y: side * (barcode.height / 2 + 0.25 * height) }),
      width,
      height,
    }));
}

/**
 * The whole number under an EAN or UPC, if the line is a part of it. Its first and last digits stand outside the bars,
 * smaller and far from the rest.
 */
export async function wholeNumber(
  { text, region }: ReadRegion,
  barcodes: Area[],
  read: Read,
): Promise<ReadRegion | undefined> {
  const digits = countOf(text, /\d/g);
  const bars = barcodes.find((barcode) => isAlong(barcode, region));
  if (!bars || digits < 4 || digits > 13 || keyOf(text).length > digits + 1 || productNumberIn(text))
    return undefined;
  const middle = seenFrom(region, bars.centre).x;
  const isShortNumber = region.width < 0.65 * bars.width && Math.abs(middle) < 0.1 * bars.width;
  // With ten digits the line spans the bars already, and knows their ends better than their outline does.
  const span = digits >= 10 ? 0 : bars.width / 2;
  for (const reach of isShortNumber ? [] : REACHES.slice(0, digits >= 10 ? 2 : 1)) {
    const margin = (reach + (span ? 0 : 0.6)) * region.height;
    const start = Math.min(-region.width / 2, middle - span) - margin;
    const end = Math.max(region.width / 2, middle + span) + margin;
    const width = end - start;
    const centre = pointOn(region, { x: (start + end) / 2, y: 0 });
    const row = await read({ ...region, centre, width, sag: region.sag * (width / region.width) ** 2 }, ROOM);
    if (productNumberIn(row.text)) return row;
    if (digits < 10 && countOf(row.text, /\d/g) >= 10) return wholeNumber(row, barcodes, read);
  }
  return undefined;
}
