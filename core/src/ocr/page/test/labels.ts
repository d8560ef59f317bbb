import { box, pictureOf } from '../../test/pictures';
import { readLabel } from '../read-label';

/** A barcode whose left end is at `x`, as high as a line of text. */
export const bars = (value, x = 200, y = 900) => ({ value, quad: box('|'.repeat(20), x, y).quad });

export function read(boxes, { barcodes = [], ...request } = {}) {
  return readLabel({ ...pictureOf(boxes), readBarcodes: async () => barcodes }, request);
}

/** Each item as its sorted values, then the tracking number. A value whose field is not sure ends in "?". */
export async function itemsIn(boxes, request) {
  const { items = [], tracking } = (await read(boxes, request)) ?? {};
  return [...items, ...(tracking ? [[tracking]] : [])].map((values) =>
    values
      .toSorted((a, b) => a.field.localeCompare(b.field))
      .map(({ field, text, sure }) => `${field}=${text}${sure ? '' : '?'}`)
      .join(' '),
  );
}

/** A page typed in a fixed-width face. Two spaces end a box, unless the engine reads `whole` lines. */
export function page(text, { whole = false } = {}) {
  return text
    .split('\n')
    .flatMap((line, row) =>
      [...line.matchAll(whole ? /\S.*\S/g : /\S+( \S+)*/g)].map(({ 0: words, index }) =>
        box(words, 12 * index, 100 + 30 * row),
      ),
    );
}
