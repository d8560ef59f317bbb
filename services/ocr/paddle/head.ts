// PP-OCR learned from prose, where a word settles O or 0, so it guesses them from their neighbours. This small
// network learned from random codes, where only the shape tells. It corrects PP-OCR's answer for each frame.
import { rowsOf } from './ctc';
import type { Multiply } from './onnx';
import type { Plane } from '../pixels/plane';
import type { Frames } from './recogniser';

/** From a frame's features to its glyph, from the glyphs around it to a mix, and from that to corrections. */
export type Layers = [glyph: Plane, mix: Plane, correction: Plane];

/** Brings each feature to mean 0 and spread 1. */
export interface Scaling {
  means: number[];
  gains: number[];
}

/** The form of head-weights.json. A layer's `data` is signed bytes in base 64, in units of `step`. */
export interface StoredHead extends Scaling {
  layers: { width: number; height: number; step: number; data: string }[];
}

export function unpackLayers({ layers }: StoredHead): Layers {
  return layers.map(({ width, height, step, data }) => ({
    width,
    height,
    data: Float32Array.from(atob(data), (byte) => ((byte.charCodeAt(0) << 24) >> 24) * step),
  })) as Layers;
}

/** The scaled features, and a 1 that serves as a bias. */
export function inputsOf({ features }: Frames, { means, gains }: Scaling): Plane {
  const { width, height } = features;
  const data = new Float32Array((width + 1) * height).fill(1);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      data[y * (width + 1) + x] = (features.data[y * width + x]! - means[x]!) * gains[x]!;
  return { width: width + 1, height, data };
}

/** The frame before, the frame, the frame after and the line's mean, which says what the typeface is like. */
export const SURROUNDINGS = 4;

function surround({ width, height, data }: Plane, lengths: number[]): Plane {
  const wide = new Float32Array(SURROUNDINGS * data.length);
  let first = 0;
  for (const length of lengths) {
    const line = data.subarray(first * width, (first + length) * width);
    const mean = new Float32Array(width);
    for (let y = 0; y < length; y++)
      for (let x = 0; x < width; x++) mean[x]! += line[y * width + x]! / length;
    for (let y = 0; y < length; y++) {
      const at = (first + y) * SURROUNDINGS * width;
      wide.set(line.subarray(Math.max(0, y - 1) * width, (y + 2) * width), y ? at : at + width);
      wide.set(mean, at + 3 * width);
    }
    first += length;
  }
  return { width: SURROUNDINGS * width, height, data: wide };
}

function rectified(plane: Plane): Plane {
  const { data } = plane;
  for (let i = 0; i < data.length; i++) data[i] = (data[i]! + Math.abs(data[i]!)) / 2;
  return plane;
}

/** Runs on the stacked frames of lines of the given lengths. Training needs the steps between as well. */
export async function runHead(
  multiply: Multiply,
  layers: Layers,
  { inputs, stock, lengths }: { inputs: Plane; stock: Plane; lengths: number[] },
): Promise<Record<'glyphs' | 'around' | 'mix' | 'probabilities', Plane>> {
  const glyphs = rectified(await multiply(inputs, layers[0]));
  const around = surround(glyphs, lengths);
  const mix = rectified(await multiply(around, layers[1]));
  const probabilities = await multiply(mix, layers[2]);
  rowsOf(probabilities).forEach((row, y) => {
    let most = -Infinity;
    let total = 0;
    for (let x = 0; x < row.length; x++) most = Math.max(most, row[x]!);
    for (let x = 0; x < row.length; x++)
      total += row[x] = Math.exp(row[x]! - most) * Math.sqrt(stock.data[y * row.length + x]! + 1e-7);
    for (let x = 0; x < row.length; x++) row[x]! /= total;
  });
  return { glyphs, around, mix, probabilities };
}
