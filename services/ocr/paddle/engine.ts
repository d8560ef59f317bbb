import { dot, mapQuad, pictureToView, quadAround } from '@warehouse/core/ocr/geometry';
import type { OcrPicture, Point, Slot, TextBox, View } from '@warehouse/core/ocr/types';
import { decodeFrames, rowsOf } from './ctc';
import { createDetector } from './detector';
import { inputsOf, runHead, unpackLayers } from './head';
import head from './head-weights.json';
import type { ModelBytes, Ort } from './model-files';
import { createMultiply } from './onnx';
import { createPyramid, type Plane, type Pyramid, type RgbaPixels } from './plane';
import { createRecogniser } from './recogniser';
import type { Region } from './regions';
import { cutStrip } from './strip';

export interface PaddleEngine {
  open(pixels: RgbaPixels): OcrPicture;
}

interface ReadRegion {
  region: Region;
  text: string;
  slots: Slot[];
  /** The mean probability of its characters. It tells text from clutter, not right from wrong. */
  legibility: number;
}

const DETECTION_PIXELS = { line: 14_000, label: 70_000 };
const MAX_REGIONS = { line: 4, label: 120 };
const MORE_ROOM = 1.4;
const LEGIBLE = 0.6;
const SURELY_UPRIGHT = 0.88;

function legibilityOf(probabilities: Plane): number {
  const peaks = rowsOf(probabilities)
    .filter((frame) => frame[0]! + frame[1]! < 0.5)
    .map((frame) => Math.max(...frame.subarray(2)));
  return peaks.reduce((sum, peak) => sum + peak, 0) / Math.max(1, peaks.length);
}

/** Lines are read as narrow as can be. A code that may have gained or lost a character by that is read again. */
function isCramped({ text, slots, legibility }: ReadRegion): boolean {
  const isOpen = (slot: Slot): boolean => Math.abs((slot[''] ?? 0) + (slot[' '] ?? 0) - 0.5) < 0.4;
  return legibility >= LEGIBLE && /\d\S*\d/.test(text) && slots.some(isOpen);
}

function reversed(region: Region): Region {
  return { ...region, direction: { x: -region.direction.x, y: -region.direction.y }, sag: -region.sag };
}

/** PP-OCRv4 on any build of onnxruntime-web. It touches no platform API, so the web worker and Node share it. */
export async function createPaddleEngine(ort: Ort, models: ModelBytes): Promise<PaddleEngine> {
  const detect = await createDetector(ort, models.detection);
  const recognise = await createRecogniser(ort, models.recognition, models.dictionary);
  const multiply = await createMultiply(ort);
  const layers = unpackLayers(head);

  async function read(picture: Pyramid, view: View): Promise<TextBox[]> {
    const { crop, size, subject } = view;
    const angle = (-view.turn * Math.PI) / 180;
    const upright = { x: Math.cos(angle), y: Math.sin(angle) };
    const widening = size.width / crop.width / (size.height / crop.height);

    async function readRegion(region: Region, room = 1): Promise<ReadRegion> {
      const stretch = room * widening ** (region.direction.x ** 2 - region.direction.y ** 2);
      const strip = cutStrip(picture, region, stretch);
      const frames = await recognise(strip);
      const stock = frames.probabilities;
      const { probabilities } = await runHead(multiply, layers, {
        inputs: inputsOf(frames, head),
        stock,
        lengths: [stock.height],
      });
      return { region, ...decodeFrames(probabilities), legibility: legibilityOf(stock) };
    }

    const regions = await detect(picture, crop, DETECTION_PIXELS[subject], upright);
    const settled: Point[] = [];
    const boxes: TextBox[] = [];
    for (const region of regions.slice(0, MAX_REGIONS[subject])) {
      // Once one line has shown which way is up, its parallels are read that way only.
      const known = settled.find((direction) => Math.abs(dot(direction, region.direction)) > 0.8);
      let best = await readRegion(dot(known ?? upright, region.direction) < 0 ? reversed(region) : region);
      if (!known && best.legibility < SURELY_UPRIGHT) {
        const other = await readRegion(reversed(best.region));
        const worth = ({ text, legibility }: ReadRegion): number => text.length * (legibility - 0.5);
        if (worth(other) > 1.1 * worth(best)) best = other;
      }
      if (subject === 'label' && isCramped(best)) best = await readRegion(best.region, MORE_ROOM);
      const {
        text,
        slots,
        legibility,
        region: { centre, direction },
      } = best;
      if (legibility < LEGIBLE) continue;
      if (!known && text.length >= 5 && legibility > 0.8) settled.push(direction);
      boxes.push({
        text,
        slots,
        quad: mapQuad(quadAround(centre, direction, region), (point) => pictureToView(point, view)),
      });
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
