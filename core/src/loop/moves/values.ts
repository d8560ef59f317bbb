import { looksLike } from '../../scan/looks-like';
import { isContainerCounted } from '../counted-once';
import { countedOn, isOpen, type LineView } from '../line-view';
import { linesWithinReach } from '../other-lines';
import { ask, isTaken, logged, refuse, say, withState, type Result, type Scan } from '../outcome';
import { isMarked, lotMarkOf, markLot } from '../tally';
import { describeValues, sentence } from '../wording';
import { enterLot } from './by-hand';
import { countGoods, remembered } from './counting';
import { offerToAddOrLink, wrongCode } from './mismatches';

/** A code that the workspace knows as a location, an item or a pack is never a serial. */
export function refuseKnownCode(view: LineView, serial: string): Result | null {
  const { kind } = view.index.find({ text: serial, codes: [serial] }, view.task.client);
  return kind === 'unknown' ? null : refuse(view, `${serial} is an item or a location, not a serial`);
}

/** Takes values that came with no item number, for the line in view. */
export function takeValues(view: LineView, scan: Scan): Result {
  const { task, line, serialTracked } = view;
  const { units, packCount, serial, container } = scan.reading;
  // A barcode that marks its value as a serial is believed, even where a short SKU has the same digits.
  const known = serial && scan.reading.codes.length === 0 && refuseKnownCode(view, serial);
  if (known) return known;
  const lotMark = lotMarkOf(scan.reading);
  const quantity = (!serialTracked && (units ?? packCount)) || Number(serial !== undefined);
  const goods = {
    item: { client: task.client, sku: line.sku },
    units: { quantity, serial, container, ...(quantity > 0 && lotMark) },
    heading: serial ? 'Serial added' : `Added ${quantity}`,
    verifies: false,
  };
  if (quantity > 0 || !isMarked(lotMark)) return countGoods(view, goods, scan);
  const noted = container ? countGoods(view, goods, scan) : { view: logged(view, scan, 'match') };
  return isTaken(noted) ? enterLot(noted.view, lotMark) : noted;
}

export function addSerial(view: LineView, scan: Scan, serial: string): Result {
  return takeValues(withState(view, { label: null }), {
    ...scan,
    reading: { text: serial, codes: [], serial },
  });
}

/** Any unknown code can be a serial. One that looks like something else asks first, unless it was typed. */
export function takeAsSerial(view: LineView, scan: Scan): Result {
  const { reading, mode } = scan;
  // Read text names its field, so a misread SKU never becomes a serial.
  if (mode.startsWith('ocr')) return wrongCode(view, scan);
  // A code with a serial field of its own, beside an item number that nobody knows, is another product's.
  if (reading.serial !== undefined) return offerToAddOrLink(view, scan);
  if (view.state.notSerials.includes(scan.value)) return ask(view, { kind: 'serial', values: [scan.value] });
  const lookalike = mode !== 'manual' && looksLike(reading);
  // One number in ten passes as a product barcode by chance, so one that continues the line's serials is believed.
  const isOfSeries = (serial: string): boolean =>
    serial.length === reading.text.length && reading.text.startsWith(serial.slice(0, serial.length / 2));
  if (!lookalike || view.draft.serials.some(isOfSeries)) return addSerial(view, scan, reading.text);
  return ask(view, { kind: 'serial', values: [reading.text], looksLike: lookalike });
}

export function notASerial(view: LineView, { reading }: Scan): Result {
  return refuse(view, `${reading.text} is a location, not a serial`);
}

/** Whether this line, or another for the same item here, still expects units. */
function wantsMore(view: LineView): boolean {
  const { state, task, line } = view;
  return linesWithinReach(view, task.client, line.sku).some(
    (other) => isOpen(state, other) && countedOn(state, other) < (other.expectedQty ?? Infinity),
  );
}

/** A barcode with no item number waits for the one that has it. */
export function waitForItem(view: LineView, { reading }: Scan): Result {
  const { container } = reading;
  if (container && isContainerCounted(view, container))
    return refuse(view, `SSCC ${container} is already counted`);
  return say(view, 'note', `${sentence(describeValues(reading))} · now scan its item`);
}

export interface PartScan extends Scan {
  /** It comes straight after the barcodes of another label, so it opens the next. */
  followsLabel: boolean;
}

/** With the item verified, a serial or a lot on its own is for this line, if the line lacks it. */
export function takeOrWait(view: LineView, scan: PartScan): Result {
  const { reading, followsLabel } = scan;
  const { units, packCount, serial, container } = reading;
  if (view.serialTracked && !container) {
    const describesCounted = !serial && markLot(view.draft.tally, reading)[1] > 0;
    if (describesCounted || wantsMore(view)) return takeValues(withState(view, { label: null }), scan);
  }
  const isLotAlone = [units, packCount, serial, container].every((value) => value === undefined);
  if (followsLabel || !isLotAlone || markLot(view.draft.tally, reading)[1] === 0)
    return waitForItem(view, scan);
  const label = { ...view.state.label!, loose: { part: reading, main: null, pauseBefore: 0 } };
  return takeValues(remembered(withState(view, { label }), view.line), scan);
}
