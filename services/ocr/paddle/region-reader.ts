import type { Slot, TextBox } from '@warehouse/core/ocr/types';
import { decodeFrames, holdsCharacter, rowsOf } from './ctc';
import { inputsOf, runHead, unpackLayers } from './head';
import head from './head-weights.json';
import type { ModelBytes, Ort } from './model-files';
import { createMultiply } from './onnx';
import type { Plane } from '../pixels/plane';
import type { Pyramid } from '../pixels/pyramid';
import { partsOf } from './parts';
import { createRecogniser } from './recogniser';
import type { Region } from './areas';
import { cutStrip } from './strip';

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
    .filter(holdsCharacter)
    .map((frame) => Math.max(...frame.subarray(2)));
  return peaks.reduce((sum, peak) => sum + peak, 0) / Math.max(1, peaks.length);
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
