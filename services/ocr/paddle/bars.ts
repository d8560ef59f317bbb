import { drawPlane, emptyPlane, patchesOf, type Plane } from './plane';

const BLOCK = 6;
/** How nearly all the edges of a block must run one way. */
const MIN_COHERENCE = 0.8;
const MIN_CONTRAST = 8;
/** Blocks with bars on every side. The strokes of large letters give only a few. */
const MIN_INNER_BLOCKS = 12;

/** A block's edges as one vector at twice their angle, of length 1 when they are all parallel. */
function edgesIn({ width, data }: Plane, left: number, top: number): [number, number] {
  let xx = 0;
  let yy = 0;
  let xy = 0;
  for (let y = top; y < top + BLOCK; y++) {
    for (let i = y * width + left, end = i + BLOCK; i < end; i++) {
      const falling = data[i + width + 1]! - data[i]!;
      const rising = data[i + 1]! - data[i + width]!;
      xx += falling * falling;
      yy += rising * rising;
      xy += falling * rising;
    }
  }
  const total = Math.max(xx + yy, (BLOCK * MIN_CONTRAST) ** 2);
  return [(xx - yy) / total, (2 * xy) / total];
}

/** Paints barcodes over in the colour of their paper. The detector overlooks text that stands close to bars. */
export function wipeBars(plane: Plane): void {
  const columns = Math.floor((plane.width - 1) / BLOCK);
  const rows = Math.floor((plane.height - 1) / BLOCK);
  const edges = Array.from({ length: rows }, (_, y) =>
    Array.from({ length: columns }, (_, x) => edgesIn(plane, x * BLOCK, y * BLOCK)),
  );
  const alike = (x: number, y: number): number => {
    const [a, b] = edges[y]![x]!;
    let count = -1;
    for (let j = y - 1; j <= y + 1; j++) {
      for (let i = x - 1; i <= x + 1; i++) {
        const other = edges[j]?.[i];
        if (other && a * other[0] + b * other[1] > MIN_COHERENCE) count++;
      }
    }
    return count;
  };
  const neighbours = drawPlane(columns, rows, alike);

  for (const patch of patchesOf(neighbours, 3)) {
    if (patch.filter(({ x, y }) => neighbours.data[y * columns + x] === 8).length < MIN_INNER_BLOCKS)
      continue;
    const corner = (x: number, y: number): number => (y * plane.width + x) * BLOCK;
    const brightest = emptyPlane(columns, rows);
    for (const { x, y } of patch) {
      let most = 0;
      for (let row = 0, start = corner(x, y); row < BLOCK; row++, start += plane.width)
        for (let i = start; i < start + BLOCK; i++) most = Math.max(most, plane.data[i]!);
      brightest.data[y * columns + x] = most;
    }
    for (const { x, y } of patch) {
      let paper = 0;
      for (let j = y - 2; j <= y + 2; j++)
        for (let i = x - 2; i <= x + 2; i++) paper = Math.max(paper, brightest.data[j * columns + i] ?? 0);
      for (let row = 0, start = corner(x, y); row < BLOCK; row++, start += plane.width)
        plane.data.fill(paper, start, start + BLOCK);
    }
  }
}
