import { keyOf, substanceOf } from './characters';
import { entriesOf, type Entry } from './entries';
import { centreOf, distance, heightOf } from './geometry';
import { judge } from './judge';
import { firstLook, type Cell } from './look';
import { looksLikeCode } from './phrases';
import { listedAs, plausibilityOf } from './plausibility';
import { readsOf } from './settle';
import { codeIn } from './trim';
import type { LineReading, LineRequest, OcrPicture, Rect } from './types';

/** The value that the operator most likely meant, of all that the frame caught. */
function aimedAt(cells: readonly Cell[], frame: Rect, request: LineRequest): Cell | undefined {
  const { field } = request;
  const middle = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  const merit = ({ topic }: Entry, { text, quad }: Cell): number => {
    const key = keyOf(text);
    const captioned = topic === (field === 'destination' ? 'location' : field) ? 4 : topic ? -2 : 0;
    // A known code gets no credit: the label next to the one aimed at may be the expected one.
    const checked = plausibilityOf(key, field).vouchedBy ? 1 : 0;
    const codeLike = looksLikeCode(text) || listedAs(key, field, request) ? 2 + Number(/\d/.test(text)) : 0;
    const offCentre = distance(centreOf(quad), middle) / Math.min(frame.width, frame.height);
    return (
      captioned + checked + codeLike + Math.log(heightOf(quad) * Math.min(8, key.length)) - 2 * offCentre
    );
  };
  return entriesOf(cells, request)
    .flatMap((entry) =>
      entry.value && substanceOf(entry.value.text) >= 2
        ? { ...entry.value, merit: merit(entry, entry.value) }
        : [],
    )
    .sort((a, b) => b.merit - a.merit)[0];
}

/** Reads the one value that the operator framed. Null means that nothing was readable. */
export async function readLine(picture: OcrPicture, request: LineRequest): Promise<LineReading | null> {
  const { cells, view } = await firstLook(picture, 'line', request.crop);
  const first = aimedAt(cells, view.crop, request);
  if (!first) return null;

  const cell = codeIn(first, request.field, request);
  const reads = await readsOf(picture, view, cell, request.field, request);
  const reading = judge(reads, request.field, request);
  // What no second look finds again was a scratch or a pattern.
  if (reads.length === 1 && !reading.confident && !reading.vouchedBy && substanceOf(cell.text) < 6)
    return null;
  return { ...reading, quad: cell.quad };
}
