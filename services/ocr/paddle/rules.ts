import type { Plane } from '../pixels/plane';

/** A rule is thinner than twice this, in cells, and leans by less than half of it. */
const REACH = 4;
const MIN_CONTRAST = 10;

/** Paints over the upright lines of a table, which read as 1 or l. They run on above and below the characters. */
export function wipeRules({ width, height, data }: Plane): void {
  const isThinLine = (x: number, y: number): boolean =>
    [-2, -1, 0, 1, 2].some((lean) => {
      const i = y * width + x + lean;
      return data[i]! < Math.min(data[i - REACH]!, data[i + REACH]!) - MIN_CONTRAST;
    });
  const rows = Array.from({ length: height >> 1 }, (_, row) => 2 * row);
  const columns: number[] = [];
  for (let x = 2 * REACH; x < width - 2 * REACH; x++)
    if (rows.every((y) => isThinLine(x, y))) columns.push(x);
  for (let y = 0; y < height; y++) {
    for (const x of columns) {
      const i = y * width + x;
      data[i] = Math.max(data[i - 2 * REACH]!, data[i + 2 * REACH]!);
    }
  }
}
