import { countOf } from '@warehouse/core/ocr/characters';
import type { View } from '@warehouse/core/ocr/types';
import type { Pyramid } from '../pixels/pyramid';
import { unreadBands, wholeNumber } from './barcode-rows';
import { closerLook, withMissed } from './closer-look';
import type { Detector } from './detector';
import { readUpright, withEnoughRoom } from './read-lines';
import type { Read, ReadRegion } from './region-reader';
import { covers, coversCrosswise, joined, type Area, type Region } from './areas';

/** The first look sees a picture through a sixth of its pixels, within these bounds. */
const DETECTION_PIXELS = { line: [14_000, 20_000], label: [52_000, 280_000] } as const;
/** Until it has found a code, it tries again at these times the scale: for very large print, then for small. */
const ZOOM_OUT = 0.55;
const ZOOM_IN = 1.75;
const MAX_REGIONS = { line: 4, label: 300 };
const MAX_BARCODES = 8;
const CLARITY = { good: 0.88, poor: 0.79 };

const holdsCode = (lines: ReadRegion[]): boolean =>
  lines.some(({ text }) => countOf(text, /\d/g) >= 6 || /(?=[A-Z-]*\d)[A-Z\d-]{6}/.test(text));

const scaleFor = (pixels: number, { width, height }: Area): number => Math.sqrt(pixels / (width * height));

function areaOf({ crop, turn }: View): Area {
  const angle = (-turn * Math.PI) / 180;
  return {
    centre: { x: crop.x + crop.width / 2, y: crop.y + crop.height / 2 },
    direction: { x: Math.cos(angle), y: Math.sin(angle) },
    width: turn % 180 === 0 ? crop.width : crop.height,
    height: turn % 180 === 0 ? crop.height : crop.width,
  };
}

function withoutPieces(lines: ReadRegion[]): ReadRegion[] {
  const longestFirst = [...lines].sort((a, b) => b.region.width - a.region.width);
  return longestFirst.filter(
    ({ region: piece }, at) =>
      !longestFirst
        .slice(0, at)
        .some(({ region }) => covers(region, piece) || coversCrosswise(region, piece)),
  );
}

/** A poor line among good ones is small print, and still of use. With no good one, the picture was shaken. */
function withoutSmears(lines: ReadRegion[]): ReadRegion[] {
  const isSharp = lines.some(({ text, clarity }) => text.length >= 5 && clarity >= CLARITY.good);
  return isSharp
    ? lines
    : lines.filter(({ clarity }) => clarity >= (lines.length > 1 ? CLARITY.good : CLARITY.poor));
}

/** Finds and reads the lines of a view. Each step runs only if the cheaper ones before it left something to find. */
export async function search(
  detect: Detector,
  picture: Pyramid,
  view: View,
  read: Read,
): Promise<ReadRegion[]> {
  const { crop, subject } = view;
  const cropped: Pyramid = (grid) => picture({ ...grid, within: crop });
  const whole = areaOf(view);
  let lines: ReadRegion[] = [];

  /** True if it added a number. */
  async function addLines(regions: Region[]): Promise<boolean> {
    // Where a region goes on from a line that was read, they are read again as one.
    const unread = regions
      .filter((region) => !lines.some((line) => covers(line.region, region)))
      .map((region) => lines.reduce((all, line) => joined(all, line.region) ?? all, region));
    const fresh = await readUpright(unread.slice(0, MAX_REGIONS[subject]), whole.direction, lines, read);
    for (const line of fresh) {
      if (lines.some(({ region }) => covers(region, line.region))) continue;
      const best =
        (await wholeNumber(line, barcodes, read)) ??
        (subject === 'label' ? await withEnoughRoom(line, read) : line);
      lines = withoutPieces([...lines, best]);
    }
    return fresh.some(({ text }) => /\d{3}/.test(text));
  }

  async function addBarcodeRows(): Promise<void> {
    for (const barcode of barcodes) {
      for (const band of unreadBands(barcode, lines, whole.direction)) {
        const { regions } = await detect(cropped, band, scaleFor(DETECTION_PIXELS.line[0], band));
        if (await addLines(regions.filter(({ width, height }) => width > 1.5 * height))) break;
      }
    }
  }

  const [least, most] = DETECTION_PIXELS[subject];
  const pixels = Math.min(most, Math.max(least, (crop.width * crop.height) / 6));
  const scale = scaleFor(pixels, whole);
  const first = await detect(cropped, whole, scale);
  const barcodes = first.barcodes.slice(0, MAX_BARCODES);
  const lookCloser = async (regions: Region[], zoom = 1): Promise<Region[] | undefined> => {
    const look = closerLook(regions, whole, zoom * scale);
    return look && (await detect(cropped, ...look)).regions;
  };
  const closer = await lookCloser([...first.regions, ...first.specks]);
  await addLines(withMissed(closer ?? [], first.regions));
  await addBarcodeRows();
  if (!closer && subject === 'label')
    await addLines((await lookCloser(lines.map(({ region }) => region))) ?? []);

  const hasFound = (): boolean => (subject === 'line' ? lines.length > 0 : holdsCode(lines));
  if (!hasFound()) await addLines((await detect(cropped, whole, ZOOM_OUT * scale)).regions);
  if (!hasFound() && !closer) {
    const { regions } = await detect(cropped, whole, ZOOM_IN * scale);
    await addLines(withMissed((await lookCloser(regions, ZOOM_IN)) ?? [], regions));
  }
  return withoutSmears(lines);
}
