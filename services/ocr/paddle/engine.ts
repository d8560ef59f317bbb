import { countOf } from '@warehouse/core/ocr/characters';
import { dot, mapQuad, pictureToView, quadAround } from '@warehouse/core/ocr/geometry';
import type { OcrPicture, Point, RgbaPixels, Slot, TextBox, View } from '@warehouse/core/ocr/types';
import { createDetector, isSideways } from './detector';
import { covers, coversCrosswise } from './ink';
import type { ModelBytes, Ort } from './model-files';
import { createPyramid, type Pyramid } from '../pixels/pyramid';
import { createRegionReader, type ReadRegion } from './region-reader';
import type { Region } from './regions';

export interface PaddleEngine {
  open(pixels: RgbaPixels): OcrPicture;
}

/** Detection sees a picture through this many pixels, and a large one through up to twice as many. */
const DETECTION_PIXELS = { line: 14_000, label: 70_000 };
/** Until it has found a code, it tries again with this many times the pixels. */
const ZOOMS = [1, 3, 0.35];
const MAX_REGIONS = { line: 4, label: 120 };
const MORE_ROOM = 1.4;
const LEGIBLE = 0.6;
const CLEAR = 0.8;
const SURELY_UPRIGHT = 0.88;

const worth = ({ text, legibility }: ReadRegion): number => text.length * (legibility - 0.5);

/** Lines are read as narrow as can be. A code or caption that may have lost a character by that is read again. */
function isCramped({ text, slots }: ReadRegion): boolean {
  const isOpen = (slot: Slot): boolean => Math.abs((slot[''] ?? 0) + (slot[' '] ?? 0) - 0.5) < 0.4;
  return (text.length < 10 || /\d\S*\d/.test(text)) && slots.some(isOpen);
}

function holdsCode(lines: ReadRegion[]): boolean {
  const text = lines.map((line) => line.text).join('\n');
  return /(\d ?){12}/.test(text) || (lines.length > 3 && countOf(text, /\d/g) >= 6);
}

function reversed(region: Region): Region {
  return { ...region, direction: { x: -region.direction.x, y: -region.direction.y }, sag: -region.sag };
}

/** Reads regions the right way up. Once one line has shown which way that is, its parallels are read that way only. */
async function readUpright(
  regions: Region[],
  upright: Point,
  earlier: ReadRegion[],
  readRegion: (region: Region) => Promise<ReadRegion>,
): Promise<ReadRegion[]> {
  const lines: ReadRegion[] = [];
  for (const region of regions) {
    const guide = [...earlier, ...lines].find(
      (line) =>
        line.text.length >= 5 &&
        line.legibility > 0.8 &&
        Math.abs(dot(line.region.direction, region.direction)) > 0.8,
    );
    let best = await readRegion(
      dot(guide?.region.direction ?? upright, region.direction) < 0 ? reversed(region) : region,
    );
    if (!guide && best.legibility < SURELY_UPRIGHT) {
      const other = await readRegion(reversed(best.region));
      if (worth(other) > 1.1 * worth(best) && other.clarity > best.clarity) best = other;
    }
    if (best.legibility >= LEGIBLE || (guide && best.clarity >= CLEAR)) lines.push(best);
  }
  return lines;
}

/** PP-OCRv4 on any build of onnxruntime-web. It touches no platform API, so the web worker and Node share it. */
export async function createPaddleEngine(ort: Ort, models: ModelBytes): Promise<PaddleEngine> {
  const detect = await createDetector(ort, models.detection);
  const reader = await createRegionReader(ort, models);

  async function read(picture: Pyramid, view: View): Promise<TextBox[]> {
    const { crop, size, subject } = view;
    const angle = (-view.turn * Math.PI) / 180;
    const upright = { x: Math.cos(angle), y: Math.sin(angle) };
    const widening = size.width / crop.width / (size.height / crop.height);
    const readRegion = (region: Region, room = 1): Promise<ReadRegion> =>
      reader(picture, region, room * widening ** (region.direction.x ** 2 - region.direction.y ** 2));
    const least = DETECTION_PIXELS[subject];
    const pixels = Math.min(2 * least, Math.max(least, (crop.width * crop.height) / 8));

    let lines: ReadRegion[] = [];
    async function addLines(zoom: number, up: Point): Promise<void> {
      const regions = await detect(picture, crop, zoom * pixels, up);
      const unread = regions.filter((region) => !lines.some((line) => covers(line.region, region)));
      const found = await readUpright(unread.slice(0, MAX_REGIONS[subject]), up, lines, readRegion);
      lines = [...lines.filter((line) => !found.some(({ region }) => covers(region, line.region))), ...found];
    }
    for (const zoom of ZOOMS) {
      await addLines(zoom, upright);
      if (subject === 'line' ? lines.length > 0 : holdsCode(lines)) break;
    }
    // The detector overlooks lines that run down its input.
    const across = lines.filter(({ region }) => isSideways(region.direction) !== isSideways(upright));
    if (subject === 'label' && 2 * across.length > lines.length)
      await addLines(1, across[0]!.region.direction);

    const boxes: TextBox[] = [];
    for (const line of lines) {
      if (lines.some(({ region }) => coversCrosswise(region, line.region))) continue;
      const { text, slots, region } =
        subject === 'label' && isCramped(line) ? await readRegion(line.region, MORE_ROOM) : line;
      const quad = quadAround(region.centre, region.direction, region);
      boxes.push({ text, slots, quad: mapQuad(quad, (point) => pictureToView(point, view)) });
    }
    return boxes;
  }

  return {
    open(pixels) {
      const picture = createPyramid(pixels);
      return {
        width: pixels.width,
        height: pixels.height,
        readsAnyTurn: true,
        read: (view) => read(picture, view),
      };
    },
  };
}
