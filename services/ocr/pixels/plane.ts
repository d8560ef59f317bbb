import type { Point, Size } from '@warehouse/core/ocr/types';

/** One value a pixel, row by row. */
export interface Plane extends Size {
  data: Float32Array;
}

export const emptyPlane = (width: number, height: number): Plane => ({
  width,
  height,
  data: new Float32Array(width * height),
});

/** A call for each pixel is slow, so the largest planes are filled by loops of their own. */
export function drawPlane(width: number, height: number, valueAt: (x: number, y: number) => number): Plane {
  const { data } = emptyPlane(width, height);
  for (let y = 0, i = 0; y < height; y++) for (let x = 0; x < width; x++) data[i++] = valueAt(x, y);
  return { width, height, data };
}

export function halve({ width, height, data }: Plane): Plane {
  const half = emptyPlane(width >> 1, height >> 1);
  for (let y = 0, at = 0; y < half.height; y++)
    for (let x = 0, i = 2 * y * width; x < half.width; x++, i += 2)
      half.data[at++] = (data[i]! + data[i + 1]! + data[i + width]! + data[i + width + 1]!) / 4;
  return half;
}

export function interpolate({ width, height, data }: Plane, atX: number, atY: number): number {
  const x = Math.min(width - 1, Math.max(0, atX - 0.5));
  const y = Math.min(height - 1, Math.max(0, atY - 0.5));
  const left = x | 0;
  const top = y | 0;
  const i = top * width + left;
  const right = x > left ? 1 : 0;
  const j = y > top ? i + width : i;
  const upper = data[i]! + (data[i + right]! - data[i]!) * (x - left);
  const lower = data[j]! + (data[j + right]! - data[j]!) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** The values below which the given shares of `values` lie, from a sample of them. */
export function quantiles<Shares extends number[]>(
  values: Float32Array,
  ...shares: Shares
): { [K in keyof Shares]: number } {
  const count = Math.min(values.length, 997);
  const sample = new Float32Array(count);
  for (let i = 0; i < count; i++) sample[i] = values[Math.floor((i * values.length) / count)]!;
  sample.sort();
  return shares.map((share) => sample[Math.round(share * (count - 1))]!) as { [K in keyof Shares]: number };
}

/** The patches of touching cells whose values reach `least`. */
export function patchesOf({ width, height, data }: Plane, least: number): Point[][] {
  const seen = new Uint8Array(data.length);
  const patches: Point[][] = [];
  for (let seed = 0; seed < data.length; seed++) {
    if (seen[seed] || data[seed]! < least) continue;
    const patch: Point[] = [];
    const open = [seed];
    for (let i = open.pop(); i !== undefined; i = open.pop()) {
      if (seen[i] || data[i]! < least) continue;
      seen[i] = 1;
      const x = i % width;
      const y = (i - x) / width;
      patch.push({ x, y });
      if (x > 0) open.push(i - 1);
      if (x < width - 1) open.push(i + 1);
      if (y > 0) open.push(i - width);
      if (y < height - 1) open.push(i + width);
    }
    patches.push(patch);
  }
  return patches;
}

/** Judged by the top and bottom rows of a line of text, which are mostly paper. */
export function isLightOnDark({ width, height, data }: Plane): boolean {
  const rim = drawPlane(width, 2, (x, y) => data[(y ? height - 2 : 1) * width + x]!);
  const [dark, usual, light] = quantiles(data, 0.04, 0.5, 0.96);
  return quantiles(rim.data, 0.5)[0] < Math.min(usual, (dark + light) / 2);
}
