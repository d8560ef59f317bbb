import { deepEqual } from 'fast-equals';
import { codeKey } from '../model/fields';
import { joinReadings, labelValues, type ScanReading } from '../scan/reading';
import { lineWithContainer } from './counted-once';
import { countFrom } from './draft';
import { draftOf, type LineView } from './line-view';
import type { OpenLabel, Question } from './loop-state';
import { withState } from './outcome';
import { lineById } from './walk';

// A label's stacked barcodes add up to one reading, in either order.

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

/** Null unless the part says something new, and nothing against the rest. */
function join(main: ScanReading, part: ScanReading): ScanReading | null {
  const joined = joinReadings(main, part);
  return joined && !deepEqual(labelValues(joined), labelValues(main)) ? joined : null;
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

function addPart(view: LineView, open: OpenLabel, part: ScanReading): OpenLabel | null {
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
  const earlier = open.loose ?? (isPlain && !part.container ? { main: open.reading, part } : undefined);
  const loose = earlier && { ...earlier, part: { ...earlier.part, ...labelValues(part) } };
  return { reading, before: {}, loose, onlyFor: countedOn ? countedOn.sku : open.onlyFor };
}

function addItem(view: LineView, open: OpenLabel, main: ScanReading): OpenLabel | null {
  if (!isPart(view, open.reading) || open.loose) return null;
  const isOther = open.onlyFor !== undefined && codeKey(open.onlyFor) !== codeKey(skuOf(view, main) ?? '');
  const reading = !isOther && joinReadings(main, open.reading);
  return reading ? { reading, before: {} } : null;
}

/** A part that is scanned a second time may open the next carton of the same item, but no other item's. */
function openWith(view: LineView, reading: ScanReading): OpenLabel {
  const { label: last } = view.state;
  const repeats = last && !isPart(view, last.reading) && joinReadings(last.reading, reading);
  const countedOn = reading.container ? lineWithContainer(view, reading.container) : undefined;
  const repeated = repeats && !join(last.reading, reading) ? skuOf(view, last.reading) : undefined;
  return { reading, before: {}, onlyFor: countedOn?.sku ?? repeated };
}

/** Adds a barcode to the open label, whose count is then taken back to be made again, or opens a new label. */
export function withBarcode(view: LineView, reading: ScanReading): { view: LineView; joined: boolean } {
  const { label: open } = view.state;
  const joined = open && (isPart(view, reading) ? addPart : addItem)(view, open, reading);
  const label = joined ?? openWith(view, reading);
  return { view: withState(joined ? undoLabel(view) : view, { label }), joined: joined !== null };
}

/** A bare code such as `10L7`, straight after a GS1 barcode that lacks just that, is likely its second half. */
export function mayBeSecondHalf({ state: { label } }: LineView, { ifGs1 }: ScanReading): boolean {
  if (!label || !ifGs1 || innerCode(label.reading) === undefined) return false;
  return (ifGs1.choices ?? [ifGs1]).some((choice) => join(label.reading, choice));
}

/** A part went to the units before it, and now comes a GS1 barcode that lacks just that part. */
export function doubtAboutLabel(view: LineView, next: ScanReading): Question | null {
  const { state, index, task, line, draft } = view;
  const { loose, reading } = state.label ?? {};
  const joined = loose && innerCode(next) !== undefined && join(next, loose.part);
  const later = joined && index.findItem(joined, task.client);
  if (!loose || !later || later.kind === 'clash') return null;
  const earlier = index.findItem(reading!, task.client);
  const labels: [string, string] = [
    `${earlier?.kind === 'item' ? earlier.units : draft.quantity} × ${line.sku}`,
    `${later.kind === 'item' ? `${later.units} ×` : 'A case of'} ${later.item.sku}`,
  ];
  return labels[0] === labels[1] && !loose.part.packCount
    ? null
    : { kind: 'label', part: loose.part, labels };
}
