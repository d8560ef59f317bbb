import { isMuchTheSame } from './agreement';
import { countOf, keyOf, substanceOf } from './characters';
import { centreOf, distance, heightOf } from './geometry';
import { judge } from './judge';
import { firstLook, type Cell } from './look';
import { entriesOf } from './page/entries';
import type { Entry } from './page/phrases';
import { isDate, isMeasure, looksLikeCode } from './page/shapes';
import { listedAs, plausibilityOf } from './plausibility';
import { readsOf } from './settle';
import { codeIn } from './trim';
import type { LineField, LineReading, LineRequest, OcrPicture, Rect } from './types';

/** How strongly a value's caption says that it belongs in the field. */
function captionMerit({ topic }: Entry, field: LineField): number {
  if (topic === (field === 'destination' ? 'location' : field)) return 4;
  return topic === 'imei' && field === 'serial' ? 1 : 0;
}

const isWord = (text: string): boolean =>
  !/[\d-]|[^AEIOU\W]{4}/i.test(text) && 4 * countOf(text, /[AEIOUY]/gi) >= substanceOf(text);

/** Looser than `looksLikeCode`, since the operator aimed at it, and an engine may put a space anywhere. */
const mayBeCode = (text: string): boolean =>
  looksLikeCode(text)
    ? !isWord(text)
    : /[A-Z]\d|\d[A-Z]|\d{5}/.test(text) && !/[a-z]{3}/.test(text) && !isDate(text) && !isMeasure(text);

/** What an entry offers to the field. Words offer nothing, and nor does a value that is captioned as something else. */
function offerOf(entry: Entry, request: LineRequest): Cell | undefined {
  const { caption, topic, value } = entry;
  if (!value || substanceOf(value.text) < 2) return undefined;
  if (captionMerit(entry, request.field) > 0 || listedAs(value.text, request.field, request)) return value;
  // Two letters with no colon, such as BB or PO, may as well be the start of the code.
  const whole = topic && !/^\w\w$/.test(caption?.text ?? '') ? undefined : topic ? value.line : value;
  return whole && (mayBeCode(whole.text) || (request.field === 'lot' && isDate(whole.text)))
    ? whole
    : undefined;
}

/** Two codes in a row may be one with a stray space in it, so neither is surely whole. */
function withOpenEnds(cell: Cell): Cell {
  const { line = cell, offset = 0, text, cut } = cell;
  const start = !!cut?.start || /\d[A-Z\d]* $/.test(line.text.slice(0, offset));
  const end = !!cut?.end || /^ [A-Z\d]*\d/.test(line.text.slice(offset + text.length));
  return { ...cell, cut: { start, end } };
}

/** The value that the operator most likely meant, of all that the frame caught. */
function aimedAt(cells: readonly Cell[], frame: Rect, request: LineRequest): Cell | undefined {
  const { field } = request;
  const middle = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
  const merit = (entry: Entry, { text, quad }: Cell): number => {
    const key = keyOf(text);
    // A known code gets no credit: the label next to the one aimed at may be the expected one.
    const checked = plausibilityOf(key, field).vouchedBy ? 1 : 0;
    const codeLike = looksLikeCode(text) || listedAs(text, field, request) ? 2 + Number(/\d/.test(text)) : 0;
    const offCentre = distance(centreOf(quad), middle) / Math.min(frame.width, frame.height);
    const size = Math.log(heightOf(quad) * Math.min(8, key.length));
    return captionMerit(entry, field) + checked + codeLike + size - 2 * offCentre;
  };
  return entriesOf(cells, request)
    .flatMap((entry) => {
      const value = offerOf(entry, request);
      return value ? { value: entry.caption ? value : withOpenEnds(value), merit: merit(entry, value) } : [];
    })
    .sort((a, b) => b.merit - a.merit)[0]?.value;
}

/** Reads the one value that the operator framed. Null means that nothing readable there suits the field. */
export async function readLine(picture: OcrPicture, request: LineRequest): Promise<LineReading | null> {
  const { cells, view } = await firstLook(picture, 'line', request.crop);
  const aimed = aimedAt(cells, view.crop, request);
  if (!aimed) return null;

  const cell = codeIn(aimed, request.field, request);
  const reads = await readsOf(picture, view, cell, request.field, request);
  const reading = judge(reads, request.field, request);
  // A scratch or a shaken line spells something else at each look, or nothing.
  const isRepeatable = reads.some((read, at) =>
    reads.slice(0, at).some((other) => isMuchTheSame(read, other)),
  );
  const wasDoubted = reads.length > 1 || substanceOf(cell.text) < 6;
  return !reading.confident && !reading.vouchedBy && wasDoubted && !isRepeatable
    ? null
    : { ...reading, quad: cell.quad };
}
