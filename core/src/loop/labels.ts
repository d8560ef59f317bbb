import { deepEqual } from 'fast-equals';
import { codeKey } from '../model/fields';
import { joinReadings, labelValues, type ScanReading } from '../scan/reading';
import { lineWithContainer } from './counted-once';
import { countFrom } from './draft';
import { draftOf, type LineView } from './line-view';
import type { OpenLabel } from './loop-state';
import { withState } from './outcome';
import { lineById } from './walk';

// A label's stacked barcodes add up to one reading, in either order.

type Untimed = Omit<OpenLabel, 'at'>;

/** The barcodes of one label are scanned quicker than this, and turning to the next carton takes longer. */
const SAME_LABEL_MS = 2_000;

export function timeNow({ walk }: LineView): number {
  return Date.parse(walk.device.now());
}

/** Of two pauses between scans, whether the first is where the operator turned to another carton. */
export function isChangeOfCarton(pause: number, otherPause: number): boolean {
  return pause > Math.max(SAME_LABEL_MS, otherPause);
}

/** The item number inside a structured code, such as a GS1 label's (01). A plain barcode has none. */
export function innerCode({ codes, text }: ScanReading): string | undefined {
  return codes.find((code) => !code.endsWith(text));
}

function isPart(view: LineView, reading: ScanReading): boolean {
  return view.index.find(reading, view.task.client).kind === 'part';
}

function skuOf(view: LineView, reading: ScanReading): string | undefined {
  const match = view.index.findItem(reading, view.task.client);
  return match && match.kind !== 'clash' ? match.item.sku : undefined;
}

/** Null when they disagree. A label gives its quantity only once, as units or as packs. */
function addUp(main: ScanReading, part: ScanReading): ScanReading | null {
  const givesBoth = (main.units && part.packCount) || (main.packCount && part.units);
  return givesBoth ? null : joinReadings(main, part);
}

/** Null unless the part says something new, and nothing against the rest. */
export function join(main: ScanReading, part: ScanReading): ScanReading | null {
  const joined = addUp(main, part);
  return joined && !deepEqual(labelValues(joined), labelValues(main)) ? joined : null;
}

/** An unknown plain code with a lot added to it must stay an unknown item, and not pass for just that lot. */
function keepingItem(view: LineView, joined: ScanReading, part: ScanReading): ScanReading {
  return isPart(view, joined)
    ? { ...joined, codes: [joined.text], text: `${joined.text} ${part.text}` }
    : joined;
}

/** Takes back what the open label has counted. Its scans stay in the line's history, and a lot in hand stays. */
export function undoLabel(view: LineView): LineView {
  const { walk, state } = view;
  const lines = Object.keys(state.label?.before ?? {}).flatMap((id) => lineById(walk, id) ?? []);
  if (!state.label || lines.length === 0) return view;
  const drafts = { ...state.drafts };
  for (const line of lines) {
    const before = state.label.before[line.id]!;
    const { scanEvents, count } = draftOf(state, line);
    const { nextLot } = count ?? before.count;
    const restored = { ...before.count, nextLot };
    drafts[line.id] = {
      ...before,
      scanEvents,
      count: deepEqual(restored, countFrom(line)) ? null : restored,
    };
  }
  // A label that filled several lines is counted again from the first of them.
  const first = lines.find(({ taskId }) => taskId === view.task.id) ?? view.line;
  return withState(view, { drafts, lineId: first.id, label: { ...state.label, before: {} } });
}

function addPart(view: LineView, open: OpenLabel, part: ScanReading): Untimed | null {
  const reading = join(open.reading, part);
  if (!reading) return null;
  const hasItem = !isPart(view, open.reading);
  const isPlain = hasItem && innerCode(open.reading) === undefined;

  const countedOn = part.container && lineWithContainer(view, part.container);
  if (countedOn && hasItem) {
    // A pallet that is scanned again takes back the scan before it only if that was of the same pallet.
    const match = view.index.findItem(open.reading, view.task.client);
    const isLoad = match?.kind === 'item' && (match.units > 1 || !isPlain);
    if (!isLoad || codeKey(match.item.sku) !== codeKey(countedOn.sku)) return null;
  }
  const pauseBefore = timeNow(view) - open.at;
  const continues = open.loose && !isChangeOfCarton(pauseBefore, open.loose.pauseBefore);
  let loose = hasItem ? { main: open.reading, part, pauseBefore } : open.loose;
  if (open.loose && (continues || !hasItem)) {
    loose = { ...open.loose, part: { ...open.loose.part, ...labelValues(part) } };
  }
  return {
    reading: hasItem ? keepingItem(view, reading, part) : reading,
    before: {},
    loose,
    onlyFor: countedOn ? countedOn.sku : open.onlyFor,
  };
}

function addItem(view: LineView, open: OpenLabel, main: ScanReading): Untimed | null {
  if (!isPart(view, open.reading) || open.loose) return null;
  const sku = skuOf(view, main);
  // On these steps an unknown code is a serial or a tote, and no item.
  if (!sku && (view.step === 'serial' || view.step === 'tote')) return null;
  const isOther = open.onlyFor !== undefined && codeKey(open.onlyFor) !== codeKey(sku ?? '');
  const reading = !isOther && addUp(main, open.reading);
  return reading ? { reading: keepingItem(view, reading, open.reading), before: {}, partFirst: true } : null;
}

/**
 * A part that at once repeats the last label is a second pull of the trigger, or opens a carton of the same item.
 * It can be another item's when the operator scans such parts first.
 */
function openWith(view: LineView, reading: ScanReading): Untimed {
  const { label: last } = view.state;
  const isPrompt = last && !last.partFirst && timeNow(view) - last.at <= SAME_LABEL_MS;
  const repeats = isPrompt && addUp(last.reading, reading) && !join(last.reading, reading);
  const repeated = repeats && !reading.packCount ? skuOf(view, last.reading) : undefined;
  const countedOn = reading.container ? lineWithContainer(view, reading.container) : undefined;
  return { reading, before: {}, onlyFor: countedOn?.sku ?? repeated };
}

/** Adds a barcode to the open label, whose count is then taken back to be made again, or opens a new label. */
export function withBarcode(view: LineView, reading: ScanReading): { view: LineView; joined: boolean } {
  const { label: open } = view.state;
  const joined = open && (isPart(view, reading) ? addPart : addItem)(view, open, reading);
  const label = { ...(joined ?? openWith(view, reading)), at: timeNow(view) };
  return { view: withState(joined ? undoLabel(view) : view, { label }), joined: joined !== null };
}
