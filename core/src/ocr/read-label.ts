import { parseGs1 } from '../scan/gs1';
import { editDistance } from './align';
import { keyOf, substanceOf } from './characters';
import { entriesOf, type Entry } from './entries';
import { centreOf, directionOf, dot, downFrom, heightOf, lengthOf, minus } from './geometry';
import { judge } from './judge';
import { firstLook, look, stretched, type Cell } from './look';
import { mappingOf, type Mapping } from './mapping';
import type { LabelLine, LabelRequest, OcrPicture } from './types';

interface Item extends Entry, Mapping {
  reads: Cell[];
}

const AS_READ = { confident: false, doubtful: [], alternatives: [], vouchedBy: null, nearMatch: null };

function isSameValue(a: Cell, b: Cell): boolean {
  const offset = minus(centreOf(b.quad), centreOf(a.quad));
  const along = directionOf(a.quad);
  return (
    Math.abs(dot(offset, along)) < lengthOf(a.quad) / 2 + heightOf(a.quad) &&
    Math.abs(dot(offset, downFrom(along))) < heightOf(a.quad) / 2 &&
    editDistance(keyOf(a.text), keyOf(b.text)) <= Math.ceil(a.text.length / 2)
  );
}

function toLine(item: Item, items: readonly Item[], request: LabelRequest): LabelLine {
  const { quad, caption, value, field, reads } = item;
  if (!value) return { text: caption?.text ?? '', quad, values: [] };
  const siblings = items.flatMap((other) =>
    other !== item && other.field === 'serial' ? other.value!.text : [],
  );
  const otherSerials = [...(request.otherSerials ?? []), ...(siblings.length > 1 ? siblings : [])];
  const reading = field
    ? judge(reads, field, { ...request, otherSerials }).reading
    : { ...AS_READ, text: value.text };
  const text = caption ? `${caption.text} ${reading.text}` : reading.text;
  const valid =
    (!caption?.ai || parseGs1(text) !== null) && (field !== 'quantity' || /^\d+$/.test(reading.text));
  return {
    text,
    quad,
    values: [{ ...reading, confident: reading.confident && valid, field, sure: item.sure && valid }],
  };
}

/** Reads every line of a label. An empty list means that nothing was readable. */
export async function readLabel(picture: OcrPicture, request: LabelRequest = {}): Promise<LabelLine[]> {
  const { cells, view } = await firstLook(picture, 'label', request.crop);
  if (!cells.some(({ text }) => substanceOf(text) >= 4)) return [];
  const entries = entriesOf(cells, request);
  const items = entries.map((entry) => ({
    ...entry,
    ...mappingOf(entry, entries, request),
    reads: entry.value ? [entry.value] : [],
  }));

  if (!cells[0]!.measured) {
    const again = entriesOf(await look(picture, stretched(view, 1.35)), request).flatMap(
      ({ value }) => value ?? [],
    );
    for (const { value, reads } of items)
      reads.push(...again.filter((other) => value && isSameValue(value, other)).slice(0, 1));
  }
  return items.map((item) => toLine(item, items, request));
}
