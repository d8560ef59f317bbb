// Tells from small copies of the camera's frame when a picture is worth reading.
import type { Point, RgbaPixels, Size } from './types';

/** Brightness, row by row, less its mean, so that a change of exposure hardly shows. */
export interface Thumbnail extends Size {
  tones: Float32Array;
  /** From ink to paper, out of 255. */
  contrast: number;
}

/** Enough to show one changed character of a framed line. */
const THUMBNAIL_PIXELS = 20_000;
const MIN_CONTRAST = 24;
/** A sharp edge rises by this share of the contrast from one pixel to the next. */
const SHARP_EDGE = 0.27;
/** How far a hand that holds still may drift between two glimpses, as a share of the frame's long side. */
const MAX_DRIFT = 0.03;
/** Pictures are compared in squares of about one character, so that one other digit shows. */
const BLOCK = 6;
/** The most that a block may differ, as a share of the contrast: in a steady picture, and in an unchanged one. */
const STEADY = 0.3;
const UNCHANGED = 0.05;

export function thumbnailSize({ width, height }: Size): Size {
  const scale = Math.sqrt(THUMBNAIL_PIXELS / (width * height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** The value that the given share of the counted values lie below. */
function quantile(counts: Uint32Array, share: number): number {
  let left = share * counts.reduce((sum, count) => sum + count);
  return counts.findIndex((count) => (left -= count) < 0);
}

export function toThumbnail({ width, height, data }: RgbaPixels): Thumbnail {
  const tones = new Float32Array(width * height);
  const counts = new Uint32Array(256);
  let mean = 0;
  for (let i = 0; i < tones.length; i++) {
    const tone = (data[4 * i]! + 2 * data[4 * i + 1]! + data[4 * i + 2]!) >> 2;
    tones[i] = tone;
    counts[tone]!++;
    mean += tone / tones.length;
  }
  const contrast = quantile(counts, 0.995) - quantile(counts, 0.005);
  return { width, height, contrast, tones: tones.map((tone) => tone - mean) };
}

/** Shaking smears the edges of one direction only, so both directions must have sharp ones. */
export function isSharp({ width, height, tones, contrast }: Thumbnail): boolean {
  const steepEdge = (step: number): number => {
    const counts = new Uint32Array(256);
    for (let y = 1; y < height; y++)
      for (let i = y * width + 1; i < (y + 1) * width; i++)
        counts[Math.round(Math.abs(tones[i]! - tones[i - step]!))]!++;
    return quantile(counts, 0.995);
  };
  return contrast >= MIN_CONTRAST && Math.min(steepEdge(1), steepEdge(width)) >= SHARP_EDGE * contrast;
}

/** The brightness of each column and of each row. */
function profiles({ width, height, tones }: Thumbnail): Record<keyof Point, Float32Array> {
  const sums = { x: new Float32Array(width), y: new Float32Array(height) };
  for (let y = 0, i = 0; y < height; y++)
    for (let x = 0; x < width; x++, i++) {
      sums.x[x]! += tones[i]!;
      sums.y[y]! += tones[i]!;
    }
  return sums;
}

/** How far the print has moved from `a` to `b`, up to the drift of a still hand. */
function driftBetween(a: Thumbnail, b: Thumbnail): Point {
  const reach = Math.round(MAX_DRIFT * Math.max(a.width, a.height));
  const [before, after] = [profiles(a), profiles(b)];
  const along = (axis: keyof Point): number => {
    let [best, least] = [0, Infinity];
    for (let shift = -reach; shift <= reach; shift++) {
      // Of equally good shifts, the smallest wins.
      let misfit = Math.abs(shift);
      for (let i = reach; i < before[axis].length - reach; i++)
        misfit += Math.abs(before[axis][i]! - after[axis][i + shift]!);
      if (misfit < least) [best, least] = [shift, misfit];
    }
    return best;
  };
  return { x: along('x'), y: along('y') };
}

/** How much the most changed block differs, once the drift is taken out. */
function greatestChange(a: Thumbnail, b: Thumbnail): number {
  const { width, height } = a;
  if (width !== b.width || height !== b.height) return Infinity;
  const drift = driftBetween(a, b);
  const columns = Math.ceil(width / BLOCK);
  const changes = new Float32Array(columns * Math.ceil(height / BLOCK));
  for (let y = Math.max(0, -drift.y); y < Math.min(height, height - drift.y); y++)
    for (let x = Math.max(0, -drift.x); x < Math.min(width, width - drift.x); x++)
      changes[Math.floor(y / BLOCK) * columns + Math.floor(x / BLOCK)]! += Math.abs(
        a.tones[y * width + x]! - b.tones[(y + drift.y) * width + x + drift.x]!,
      );
  return Math.max(...changes) / BLOCK ** 2 / Math.max(a.contrast, b.contrast, MIN_CONTRAST);
}

export const isSteady = (before: Thumbnail, after: Thumbnail): boolean =>
  greatestChange(before, after) < STEADY;

/** It errs toward a change: reading a label again costs a moment, and overlooking the next one stalls the work. */
export const isSamePrint = (a: Thumbnail, b: Thumbnail): boolean => greatestChange(a, b) < UNCHANGED;
