import { findCaptions } from './page/captions';
import { countOf, substanceOf } from './characters';
import { clampToPicture } from './frame';
import { centreOf, heightOf, mapQuad, minus, partOf, viewToPicture } from './geometry';
import { inReadingOrder, mainDirection, rightOf } from './layout';
import { evidenceOf, slice, spell, type Evidence } from './slots';
import type { OcrPicture, Quad, Rect, Turn, View } from './types';

/** Text that stands together on one line, in the pixels of the whole picture. */
export interface Cell extends Evidence {
  text: string;
  quad: Quad;
}

/** More pixels than this on the long side cost time and add nothing. */
const LONG_SIDE = { line: 1280, label: 2048 };

/** Engines break a number at its wider spaces, as under a barcode. */
function joinPieces(cells: Cell[]): Cell[] {
  for (const cell of cells) {
    const near = rightOf(cell, cells, 1.2);
    const inGroups =
      near && /^\d{1,6}( \d{1,6})*$/.test(`${cell.text} ${near.text}`.replace(/\d{10,12}/, '0'));
    const next = inGroups ? near : rightOf(cell, cells, 0.4);
    if (!next || Math.abs(Math.log(heightOf(next.quad) / heightOf(cell.quad))) > 0.6) continue;
    const joined: Cell = {
      text: `${cell.text} ${next.text}`,
      slots: [...cell.slots, { ' ': 1 }, ...next.slots],
      measured: cell.measured,
      quad: [cell.quad[0], next.quad[1], next.quad[2], cell.quad[3]],
    };
    return joinPieces([joined, ...cells.filter((other) => other !== cell && other !== next)]);
  }
  return cells;
}

/** A gap between two characters can be this wide, as a share of the text's height. */
const GAP = 0.2;

/** The start of SKU-10 reads as a clear SKU-1, so only the room after it shows that a text is whole. */
function cutEnds(quad: Quad, frame: Rect): Evidence['cut'] {
  const isAtEdge = (share: number): boolean => {
    const { x, y } = minus(centreOf(partOf(quad, share, share)), frame);
    return Math.min(x, y, frame.width - x, frame.height - y) < GAP * heightOf(quad);
  };
  return { start: isAtEdge(0), end: isAtEdge(1) };
}

/** The text of one view, in reading order. */
export async function look(picture: OcrPicture, view: View): Promise<Cell[]> {
  const cells = (await picture.read(view)).map((box) => {
    const whole = evidenceOf(box);
    const spelled = spell(whole);
    const evidence = {
      ...whole,
      slots: slice(whole, spelled.search(/\S|$/), spelled.trimEnd().length).slots,
    };
    return {
      ...evidence,
      text: spell(evidence),
      quad: mapQuad(box.quad, (point) => viewToPicture(point, view)),
    };
  });
  const isBars = (text: string): boolean => /^[Il1i|!\s]{4,}$/.test(text) && !/^[1\s]+$/.test(text);
  const joined = joinPieces(cells.filter(({ text }) => substanceOf(text) > 0 && !isBars(text)));
  return inReadingOrder(
    joined
      .map((cell) => ({ ...cell, cut: cutEnds(cell.quad, view.crop) }))
      .map((line) => ({ ...line, line })),
  );
}

/** The same view with its text drawn wider, which makes an engine err in other places. */
export function furtherViews(view: View): View[] {
  const side = view.turn % 180 === 0 ? 'width' : 'height';
  return [1.3, 1.6].map((stretch) => ({
    ...view,
    size: { ...view.size, [side]: Math.ceil(view.size[side] * stretch) },
  }));
}

/** How much of the text is digits and captions. Text that is read the wrong way up has few of them. */
function senseIn(cells: readonly Cell[]): number {
  return cells.reduce(
    (sum, { text }) =>
      sum + countOf(text, /\d/g) + countOf(text, /[A-Z]/g) / 2 + 4 * findCaptions(text).length,
    0,
  );
}

/** Looks at the picture, turning it until its text makes sense. Gives the view in which that text is upright. */
export async function firstLook(
  picture: OcrPicture,
  subject: View['subject'],
  area?: Rect,
): Promise<{ cells: Cell[]; view: View }> {
  const crop = clampToPicture(area ?? { x: 0, y: 0, width: picture.width, height: picture.height }, picture);
  const scale = Math.min(1, LONG_SIDE[subject] / Math.max(crop.width, crop.height));
  const view = {
    crop,
    subject,
    size: { width: Math.ceil(crop.width * scale), height: Math.ceil(crop.height * scale) },
  };
  let cells: Cell[] = [];
  for (const turn of [0, 180, 90, 270] as const) {
    const found = await look(picture, { ...view, turn });
    if (cells.length === 0 || senseIn(found) > senseIn(cells) + 1) cells = found;
    if (picture.readsAnyTurn || senseIn(cells) >= 4) break;
  }
  const { x, y } = mainDirection(cells);
  const quarters = Math.round(Math.atan2(-y, x) / (Math.PI / 2));
  return { cells, view: { ...view, turn: (((quarters + 4) % 4) * 90) as Turn } };
}
