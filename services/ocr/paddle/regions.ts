import { distance, dot, seenFrom } from '@warehouse/core/ocr/geometry';
import type { Point } from '@warehouse/core/ocr/types';
import { patchesOf, type Plane } from '../pixels/plane';
import { gridToPicture, type Grid } from '../pixels/pyramid';
import type { Region } from './areas';

interface Cell extends Point {
  /** Its area times the probability that it is text. */
  mass: number;
}

/** The detector marks only the core of a line, about a third of its height. */
interface Core extends Region {
  cells: Cell[];
}

const TEXT_PROBABILITY = 0.2;
const MIN_PEAK = 0.55;
const GROWTH = 1.8;
const MAX_GAP = 4;

function textPatches(map: Plane, grid: Grid): Cell[][] {
  const probability = ({ x, y }: Point): number => map.data[y * map.width + x]!;
  return patchesOf(map, TEXT_PROBABILITY)
    .filter((patch) => patch.length >= 4 && patch.some((cell) => probability(cell) > MIN_PEAK))
    .map((patch) =>
      patch.map((cell) => {
        const { x, y } = gridToPicture(grid, { x: cell.x + 0.5, y: cell.y + 0.5 });
        return { x, y, mass: probability(cell) * grid.step.x * grid.step.y };
      }),
    );
}

/** Moments place a line to a fraction of a cell, which is what lets detection run on a small picture. */
function fit(cells: Cell[], cellSize: number, given?: Point): Core {
  const mass = cells.reduce((sum, cell) => sum + cell.mass, 0);
  const mean = (of: (cell: Cell) => number): number =>
    cells.reduce((sum, cell) => sum + cell.mass * of(cell), 0) / mass;
  const x = mean((cell) => cell.x);
  const y = mean((cell) => cell.y);
  const angle =
    Math.atan2(
      mean((c) => 2 * (c.x - x) * (c.y - y)),
      mean((c) => (c.x - x) ** 2 - (c.y - y) ** 2),
    ) / 2;
  const direction = given ?? { x: Math.cos(angle), y: Math.sin(angle) };
  const along = (cell: Cell): number => (cell.x - x) * direction.x + (cell.y - y) * direction.y;
  const across = (cell: Cell): number => (cell.y - y) * direction.x - (cell.x - x) * direction.y;

  const start = cells.reduce((least, cell) => Math.min(least, along(cell)), 0);
  const end = cells.reduce((most, cell) => Math.max(most, along(cell)), 0);
  const width = end - start + cellSize;
  const spread = mean((cell) => along(cell) ** 2);
  const arch = (cell: Cell): number => along(cell) ** 2 - spread;
  const curve = width ** 2 > 10 * mass ? mean((c) => arch(c) * across(c)) / mean((c) => arch(c) ** 2) : 0;
  const height = Math.sqrt(12 * mean((cell) => (across(cell) - curve * arch(cell)) ** 2) + cellSize ** 2);
  const middle = (start + end) / 2;
  const centre = { x: x + direction.x * middle, y: y + direction.y * middle };
  return { cells, centre, direction, width, height, sag: (curve * width ** 2) / 4 };
}

function continues(line: Core, piece: Core): boolean {
  const { x, y } = seenFrom(line, piece.centre);
  const gap = Math.abs(x) - (line.width + piece.width) / 2;
  return (
    Math.abs(dot(line.direction, piece.direction)) > 0.97 &&
    Math.abs(y) < 0.8 * line.height &&
    Math.abs(Math.log(piece.height / line.height)) < 0.6 &&
    gap < MAX_GAP * Math.min(line.height, piece.height)
  );
}

/** The lines in the detector's probability `map` of a grid, longest first. */
export function findRegions(map: Plane, grid: Grid): Region[] {
  const cellSize = grid.step.x;
  const patches = textPatches(map, grid)
    .map((cells) => fit(cells, cellSize))
    .sort((a, b) => b.width - a.width);
  const long = patches.filter((patch) => patch.width > 4 * patch.height);

  const lines: Core[] = [];
  const pieces = patches.map((patch) => {
    if (long.includes(patch)) return patch;
    // A character or two show no direction of their own.
    const away = (other: Core): number => distance(other.centre, patch.centre);
    const nearest = [...long].sort((a, b) => away(a) - away(b))[0];
    if (!nearest && patch.width > 2.5 * patch.height) return patch;
    return fit(patch.cells, cellSize, nearest?.direction ?? grid.direction);
  });
  for (let line = pieces.shift(); line; line = pieces.shift()) {
    const index = pieces.findIndex((piece) => continues(line, piece));
    if (index < 0) lines.push(line);
    else pieces.unshift(fit(line.cells.concat(pieces.splice(index, 1)[0]!.cells), cellSize));
  }

  return lines.map(({ centre, direction, width, height, sag }) => {
    const margin = (GROWTH * width * height) / (width + height);
    return {
      centre,
      direction,
      sag,
      width: width + GROWTH * height,
      height: height + Math.max(margin, height),
    };
  });
}
