import { agree, isSameValue } from './agreement';
import { align } from './align';
import { keyOf } from './characters';
import { clampToPicture } from './frame';
import { boundsOf, centreOf, directionOf, heightOf, lengthOf, quadAround } from './geometry';
import { judge } from './judge';
import { furtherViews, look, type Cell } from './look';
import { partOfCell } from './trim';
import type { Field, OcrPicture, ReadContext, View } from './types';

/** The part of a line that was read again which stands where `value` stood in the first read of that line. */
function counterpart(value: Cell, line: string, again: Cell): Cell {
  const from = value.offset ?? 0;
  const pairs = align([...line], [...again.text], (a = ' ', b = ' ') =>
    a === b ? 0 : keyOf(a) === keyOf(b) ? 0.5 : 1,
  );
  // A character that only the second read has belongs to the value when it touches it.
  let [start, end, seen, seenAgain] = [0, 0, 0, 0];
  for (const [own, other] of pairs) {
    if (own) seen++;
    if (other) seenAgain++;
    if (own && seen === from) start = seenAgain;
    if (seen <= from + value.text.length) end = seenAgain;
  }
  return partOfCell(again, start, end);
}

/** The reads of a value: its first, and further ones of its line for as long as it is in doubt. */
export async function readsOf(
  picture: OcrPicture,
  view: View,
  value: Cell,
  field: Field,
  context: ReadContext,
): Promise<Cell[]> {
  // No look shows what lies outside the frame.
  if (value.measured && (value.cut?.start || value.cut?.end)) return [value];
  const { text, quad } = value.line ?? value;
  const height = heightOf(quad);
  const room = { width: lengthOf(quad) + 3 * height, height: 2.5 * height };
  const crop = clampToPicture(boundsOf(quadAround(centreOf(quad), directionOf(quad), room)), picture);
  const zoom = view.size.width / view.crop.width;
  const size = { width: Math.ceil(crop.width * zoom), height: Math.ceil(crop.height * zoom) };

  const reads = [value];
  for (const further of furtherViews({ crop, size, turn: view.turn, subject: 'line', known: quad })) {
    if (agree(reads) || judge(reads, field, context).confident) break;
    const again = (await look(picture, further))
      .map((cell) => counterpart(value, text, cell))
      .find((cell) => cell.text && isSameValue(value, cell));
    if (again) reads.push(again);
  }
  return reads;
}
