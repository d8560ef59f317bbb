import { drawPlane, emptyPlane, isLightOnDark, quantiles, type Plane } from '../pixels/plane';
import type { Pyramid } from '../pixels/pyramid';
import type { Region } from './areas';
import { wipeRules } from './rules';

/** PP-OCR was trained on 48 rows. It reads as well from fewer, in less time, as long as there are more than 32. */
const STRIP_HEIGHT = 36;
const MIDDLE = STRIP_HEIGHT / 2;
/** A square as high as the region, in a strip's cells. The rows that do not fit are blank margin. */
const SQUARE = { columns: 48, rows: 40 };
/** The recogniser gives one frame for so many columns. */
export const FRAME_WIDTH = 8;
/** Recognition time grows with width. This leaves a character the two frames that a doubled one needs. */
const COLUMNS_PER_STROKE = 11;
const MIN_SQUEEZE = 0.45;
const MAX_SQUEEZE = 0.95;
/** In print of few pixels the strokes run together and count for too few. Print this low is not squeezed at all. */
const COARSE_HEIGHT = 13;
const MARGIN = 0.15;
/** The cells around a strip that show whether a stroke is a table's rule. */
const BORDER = 8;
const MAX_WIDTH = 2400;

/** The length of the picture that a region's strip shows. */
export const stripLength = ({ width, height }: Region): number => width + 2 * MARGIN * height;

/** The region laid flat, at the width that PP-OCR was trained on. */
function straighten(picture: Pyramid, region: Region): Plane {
  const { centre, direction, height, sag } = region;
  const length = stripLength(region);
  const columns = Math.min(MAX_WIDTH, Math.round((SQUARE.columns * length) / height));
  const wider = picture({
    width: columns + 2 * BORDER,
    height: STRIP_HEIGHT + 2 * BORDER,
    centre,
    direction,
    step: { x: length / columns, y: height / SQUARE.rows },
    sag,
  });
  wipeRules(wider);
  return drawPlane(columns, STRIP_HEIGHT, (x, y) => wider.data[(y + BORDER) * wider.width + x + BORDER]!);
}

/** Each new column is the mean of those that it covers. */
function resizeAcross({ width, height, data }: Plane, columns: number): Plane {
  const span = width / columns;
  const resized = emptyPlane(columns, height);
  for (let x = 0; x < columns; x++) {
    const from = x * span;
    const to = Math.min(width, from + span);
    for (let i = from | 0; i < to; i++) {
      const share = (Math.min(to, i + 1) - Math.max(from, i)) / span;
      for (let y = 0; y < height; y++) resized.data[y * columns + x]! += share * data[y * width + i]!;
    }
  }
  return resized;
}

/** Stretches contrast by each column's surroundings, so that text under glare comes out like the rest. */
function evenOut({ width, height, data }: Plane): Plane {
  const blocks = Math.max(1, Math.round(width / 24));
  const ranges = Array.from({ length: blocks + 1 }, (_, block) => {
    const span = Math.min(width, 56);
    const from = Math.max(0, Math.min(width - span, Math.round((block * width) / blocks - span / 2)));
    const window = drawPlane(span >> 1, 10, (x, y) => data[(MIDDLE - 14 + 3 * y) * width + from + 2 * x]!);
    return quantiles(window.data, 0.03, 0.95);
  });
  const least = Math.max(16, 0.3 * Math.max(...ranges.map(([dark, light]) => light - dark)));
  const lightOnDark = isLightOnDark({ width, height, data });
  const even = emptyPlane(width, height);
  for (let x = 0; x < width; x++) {
    const at = (x * blocks) / width;
    const left = ranges[at | 0]!;
    const right = ranges[(at | 0) + 1]!;
    const share = at - (at | 0);
    const low = left[0] + (right[0] - left[0]) * share;
    const high = left[1] + (right[1] - left[1]) * share;
    const gain = 1.7 / Math.max(least, high - low);
    const shift = lightOnDark ? -low * gain - 0.85 : 0.85 - high * gain;
    for (let i = x; i < data.length; i += width)
      even.data[i] = Math.max(-1, Math.min(1, data[i]! * gain + shift));
  }
  return even;
}

/** How many strokes a line through the text crosses. It tells narrow type from wide before anything is read. */
function countStrokes({ width, data }: Plane): number {
  const rows = [-7, -3, 0, 3, 7].map((offset) => MIDDLE + offset);
  let turns = 0;
  for (const row of rows) {
    let extreme = 1;
    let sign = 1;
    for (let i = row * width; i < (row + 1) * width - 1; i++) {
      const value = (data[i]! + data[i + 1]! + data[i - width]! + data[i - width + 1]!) / 4;
      if ((extreme - value) * sign > 0.55) {
        sign = -sign;
        turns++;
      }
      if ((value - extreme) * sign > 0) extreme = value;
    }
  }
  return turns / 2 / rows.length;
}

/** The stretches of a strip that blank gaps of at least `gap` columns part, from first column to last. */
export function inkedSpans({ width, height, data }: Plane, gap: number): [from: number, to: number][] {
  const spans: [number, number][] = [];
  for (let x = 0; x < width; x++) {
    let [dark, light] = [1, -1];
    for (let y = height / 6; y < (5 * height) / 6; y++) {
      // An upright stroke is of one tone from top to bottom, and shows only against the column before it.
      dark = Math.min(dark, data[y * width + x]!, data[y * width + Math.max(0, x - 1)]!);
      light = Math.max(light, data[y * width + x]!, data[y * width + Math.max(0, x - 1)]!);
    }
    if (light - dark < 0.6) continue;
    const last = spans.at(-1);
    if (last && x - last[1] < gap) last[1] = x + 1;
    else spans.push([x, x + 1]);
  }
  return spans;
}

/** The recogniser's input for a region: straight, evenly lit, and as narrow as still reads well, times `stretch`. */
export function cutStrip(picture: Pyramid, region: Region, stretch: number): Plane {
  const natural = evenOut(straighten(picture, region));
  // Wide gaps are squeezed like the rest, and must not take the characters' room.
  const spans = inkedSpans(natural, SQUARE.columns);
  const gaps = spans.slice(1).reduce((sum, [from], at) => sum + from - spans[at]![1], 0);
  const wanted = ((countStrokes(natural) + 1.5) * COLUMNS_PER_STROKE) / (1 - gaps / natural.width);
  const least = Math.max(MIN_SQUEEZE, COARSE_HEIGHT / region.height);
  const width = stretch * Math.min(MAX_SQUEEZE * natural.width, Math.max(least * natural.width, wanted));
  return resizeAcross(natural, FRAME_WIDTH * Math.max(4, Math.round(width / FRAME_WIDTH)));
}
