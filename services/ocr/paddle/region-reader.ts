import { partOf, quadAround } from '@warehouse/core/ocr/geometry';
import type { Slot, TextBox } from '@warehouse/core/ocr/types';
import { decodeFrames, rowsOf } from './ctc';
import { inputsOf, runHead, unpackLayers } from './head';
import head from './head-weights.json';
import type { ModelBytes, Ort } from './model-files';
import { createMultiply } from './onnx';
import type { Plane } from '../pixels/plane';
import type { Pyramid } from '../pixels/pyramid';
import { createRecogniser } from './recogniser';
import type { Region } from './regions';
import { cutStrip, FRAME_WIDTH, inkedSpans, stripLength } from './strip';

export interface ReadRegion {
  region: Region;
  text: string;
  slots: Slot[];
  /** The line, parted at its wide gaps, such as those between the columns of a table. */
  parts: TextBox[];
  /** The mean probability of its characters by PP-OCR. It tells text from clutter, not right from wrong. */
  legibility: number;
  /** The same by the head, which reads narrow type better but has never seen clutter. */
  clarity: number;
}

/** `room` is how many times its usual width the line is drawn. */
export type Read = (region: Region, room?: number) => Promise<ReadRegion>;

export type RegionReader = (picture: Pyramid, region: Region, stretch: number) => Promise<ReadRegion>;

function meanPeak(probabilities: Plane): number {
  const peaks = rowsOf(probabilities)
    .filter((frame) => frame[0]! + frame[1]! < 0.5)
    .map((frame) => Math.max(...frame.subarray(2)));
  return peaks.reduce((sum, peak) => sum + peak, 0) / Math.max(1, peaks.length);
}

/** In heights of the region. One space of a monospaced face can be 0.9 wide. */
const COLUMN_GAP = 1.05;

function partsOf(region: Region, strip: Plane, { width, height, data }: Plane): TextBox[] {
  const length = stripLength(region);
  const columnsPerHeight = (strip.width * region.height) / length;
  const spans = inkedSpans(strip, COLUMN_GAP * columnsPerHeight);
  const quad = quadAround(region.centre, region.direction, region);
  const shareAt = (column: number): number =>
    Math.max(0, Math.min(1, 0.5 + ((column / strip.width - 0.5) * length) / region.width));
  const frameBefore = (at: number): number =>
    at === 0
      ? 0
      : at === spans.length
        ? height
        : Math.round((spans[at - 1]![1] + spans[at]![0]) / 2 / FRAME_WIDTH);
  return spans.map(([from, to], at) => {
    const [first, last] = [frameBefore(at), frameBefore(at + 1)];
    const room = columnsPerHeight / 6;
    return {
      ...decodeFrames({ width, height: last - first, data: data.subarray(first * width, last * width) }),
      quad: partOf(quad, shareAt(from - room), shareAt(to + room)),
    };
  });
}

export async function createRegionReader(ort: Ort, models: ModelBytes): Promise<RegionReader> {
  const recognise = await createRecogniser(ort, models.recognition, models.dictionary);
  const multiply = await createMultiply(ort);
  const layers = unpackLayers(head);
  return async (picture, region, stretch) => {
    const strip = cutStrip(picture, region, stretch);
    const frames = await recognise(strip);
    const stock = frames.probabilities;
    const { probabilities } = await runHead(multiply, layers, {
      inputs: inputsOf(frames, head),
      stock,
      lengths: [stock.height],
    });
    return {
      region,
      ...decodeFrames(probabilities),
      parts: partsOf(region, strip, probabilities),
      legibility: meanPeak(stock),
      clarity: meanPeak(probabilities),
    };
  };
}
