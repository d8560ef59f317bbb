import { boundsOf, dot, pointOn, seenFrom, type Axes } from '@warehouse/core/ocr/geometry';
import type { Point, Size } from '@warehouse/core/ocr/types';
import { emptyPlane, patchesOf, type Plane } from './plane';

/** A patch of parallel bars. Its direction runs across them. */
export interface Bars extends Axes, Size {
  blocks: Point[];
  /** The edges of the blocks that have bars on every side. */
  edges: Point[];
}

const BLOCK = 6;
/** How nearly all the edges of a block must run one way. */
const MIN_COHERENCE = 0.8;
const MIN_CONTRAST = 8;
/** The strokes of large letters give only a few blocks with bars on every side. */
const MIN_INNER_BLOCKS = 12;

/** A block's edges as one vector at twice their angle, of length 1 when they are all parallel. */
function edgesIn({ width, data }: Plane, left: number, top: number): Point {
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
  return { x: (2 * xy) / total, y: (xx - yy) / total };
}

function outline(blocks: Point[], edges: Point[]): Bars {
  const sum = edges.reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y }));
  const angle = Math.atan2(sum.y, sum.x) / 2;
  const axes = { centre: { x: 0, y: 0 }, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
  const { x, y, width, height } = boundsOf(
    blocks.map((block) => seenFrom(axes, { x: (block.x + 0.5) * BLOCK, y: (block.y + 0.5) * BLOCK })),
  );
  const centre = pointOn(axes, { x: x + width / 2, y: y + height / 2 });
  return { ...axes, centre, width: width + BLOCK, height: height + BLOCK, blocks, edges };
}

/** A wide bar or space has no edges, and so parts a barcode into pieces. */
function continues(bars: Bars, piece: Bars): boolean {
  const { x, y } = seenFrom(bars, piece.centre);
  return (
    Math.abs(dot(bars.direction, piece.direction)) > 0.97 &&
    piece.height > 0.5 * bars.height &&
    Math.abs(y) < 0.3 * bars.height &&
    Math.abs(x) - (bars.width + piece.width) / 2 < Math.max(3 * BLOCK, 0.2 * bars.height)
  );
}

export function findBars(plane: Plane): Bars[] {
  const columns = Math.floor((plane.width - 1) / BLOCK);
  const rows = Math.floor((plane.height - 1) / BLOCK);
  const edges: Point[] = [];
  for (let y = 0; y < rows; y++)
    for (let x = 0; x < columns; x++) edges.push(edgesIn(plane, x * BLOCK, y * BLOCK));

  const alike = emptyPlane(columns, rows);
  for (let i = 0; i < edges.length; i++) {
    for (const other of [i + 1, i + columns - 1, i + columns, i + columns + 1]) {
      const [a, b] = [edges[i]!, edges[other]];
      if (!b || a.x * b.x + a.y * b.y <= MIN_COHERENCE) continue;
      alike.data[i]!++;
      alike.data[other]!++;
    }
  }
  const pieces = patchesOf(alike, 3).flatMap((blocks) => {
    const inner = blocks.map(({ x, y }) => y * columns + x).filter((i) => alike.data[i] === 8);
    return inner.length === 0
      ? []
      : outline(
          blocks,
          inner.map((i) => edges[i]!),
        );
  });
  const joined: Bars[] = [];
  pieces.sort((a, b) => b.edges.length - a.edges.length);
  for (let bars = pieces.shift(); bars && bars.edges.length >= MIN_INNER_BLOCKS; bars = pieces.shift()) {
    const index = pieces.findIndex((piece) => continues(bars, piece));
    const [piece] = index < 0 ? [] : pieces.splice(index, 1);
    if (piece) pieces.unshift(outline(bars.blocks.concat(piece.blocks), bars.edges.concat(piece.edges)));
    else joined.push(bars);
  }
  return joined;
}

/** Paints bars over in the colour of their paper. */
export function wipeBars(plane: Plane, { blocks }: Bars): void {
  const columns = Math.floor(plane.width / BLOCK);
  const corner = (x: number, y: number): number => (y * plane.width + x) * BLOCK;
  const brightest = emptyPlane(columns, Math.floor(plane.height / BLOCK));
  for (const { x, y } of blocks) {
    let most = 0;
    for (let row = 0, start = corner(x, y); row < BLOCK; row++, start += plane.width)
      for (let i = start; i < start + BLOCK; i++) most = Math.max(most, plane.data[i]!);
    brightest.data[y * columns + x] = most;
  }
  for (const { x, y } of blocks) {
    let paper = 0;
    for (let j = y - 2; j <= y + 2; j++)
      for (let i = x - 2; i <= x + 2; i++) paper = Math.max(paper, brightest.data[j * columns + i] ?? 0);
    for (let row = 0, start = corner(x, y); row < BLOCK; row++, start += plane.width)
      plane.data.fill(paper, start, start + BLOCK);
  }
}
