import { parseGs1 } from '../scan/gs1';
import { agree, isSamePlace, isSameValue } from './agreement';
import { substanceOf } from './characters';
import { entriesOf, type Entry } from './entries';
import { judge } from './judge';
import { inReadingOrder } from './layout';
import { firstLook, furtherViews, look, type Cell } from './look';
import { mappingOf, type Mapping } from './mapping';
import type { LabelLine, LabelRequest } from './page/types';
import type { OcrPicture } from './types';

interface Item extends Entry, Mapping {
  reads: Cell[];
}

const AS_READ = { confident: false, doubtful: [], alternatives: [], vouchedBy: null, nearMatch: null };

function itemsOf(cells: readonly Cell[], request: LabelRequest): Item[] {
  const entries = entriesOf(cells, request);
  return entries.map((entry) => ({
    ...entry,
    ...mappingOf(entry, entries, request),
    reads: entry.value ? [entry.value] : [],
  }));
}

/** The items of the look that made more sense of the label, with what the other look adds to them. */
function merged(first: Item[], second: Item[]): Item[] {
  const mapped = (items: Item[]): number => items.filter(({ field }) => field).length;
  const [kept, other] = mapped(second) > mapped(first) ? [second, first] : [first, second];
  const twins = new Set<Item | undefined>();
  const both = kept.map((item) => {
    const twin = other.find(({ value }) => value && item.value && isSameValue(item.value, value));
    twins.add(twin);
    return { ...item, reads: [...item.reads, ...(twin?.reads ?? [])] };
  });
  const overlooked = other.filter(
    (item) =>
      item.field &&
      !twins.has(item) &&
      !kept.some(({ quad, field }) => field && isSamePlace(quad, item.quad)),
  );
  return overlooked.length > 0 ? inReadingOrder([...both, ...overlooked]) : both;
}

function toLine(item: Item, items: readonly Item[], request: LabelRequest): LabelLine {
  const { quad, caption, value, field, reads } = item;
  if (!value) return { text: caption?.text ?? '', quad, values: [] };
  const siblings = items.flatMap((other) =>
    other !== item && other.field === 'serial' ? other.value!.text : [],
  );
  const otherSerials = [...(request.otherSerials ?? []), ...(siblings.length > 1 ? siblings : [])];
  const reading = field
    ? judge(reads, field, { ...request, otherSerials })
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
  let items = itemsOf(cells, request);

  // Without probabilities, only agreement between looks can make a value confident.
  for (const further of cells[0]!.measured ? [] : furtherViews(view)) {
    items = merged(items, itemsOf(await look(picture, further), request));
    if (items.every(({ field, reads }) => !field || agree(reads))) break;
  }
  return items.map((item) => toLine(item, items, request));
}
