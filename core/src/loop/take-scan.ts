import { codeKey, MAX_TEXT_LENGTH } from '../model/fields';
import type { ScanMode } from '../model/line';
import { parseGs1, withoutPrefix } from '../scan/gs1';
import { itemCodes, locationCodes, matchesCode, matchesProduct, readProduct } from '../scan/matching';
import { formatCaptured } from '../task/captured-text';
import { duplicateRefusal, serialFacts } from '../task/line-rules';
import { MAX_SCAN_EVENTS, type ScanEvent } from '../wire/operations';
import { viewCurrent, viewLine, type LineView, type Target } from './line-view';
import { nextLine, type Draft } from './loop-state';
import { amend, confirm, refuse, withDraft, type Outcome } from './outcome';

export interface Scan {
  value: string;
  mode: ScanMode;
  at: string;
}

function logged({ draft }: LineView, scan: Scan, result: ScanEvent['result']): Pick<Draft, 'scanEvents'> {
  const event = { ...scan, value: scan.value.slice(0, MAX_TEXT_LENGTH), result };
  return { scanEvents: [...draft.scanEvents, event].slice(-MAX_SCAN_EVENTS) };
}

export function verifying(view: LineView, target: Target, scan: Scan): Partial<Draft> {
  return { ...logged(view, scan, 'match'), verified: { ...view.draft.verified, [target]: true } };
}

/** A mismatch is logged, and changes nothing else. */
export function mismatch(
  view: LineView,
  target: Target,
  scan: Scan,
  expected = view.codes[target][0] ?? '',
): Outcome {
  return {
    state: withDraft(view, logged(view, scan, 'mismatch')),
    feedback: {
      kind: 'wrong',
      message: `Wrong ${target}`,
      mismatch: { expected, scanned: withoutPrefix(scan.value) },
    },
  };
}

function namesItemOrPlace({ task }: LineView, code: string): boolean {
  return (
    task.locations.some((location) => matchesCode(code, locationCodes(location))) ||
    task.items.some((item) => matchesProduct(code, itemCodes(item)))
  );
}

/** Any code can be a serial, apart from one that names a product or a place. */
export function refuseAsSerial(view: LineView, codes: string[]): Outcome | null {
  const known = codes.find((code) => namesItemOrPlace(view, code));
  return known ? refuse(view, `${withoutPrefix(known)} is an item or a location, not a serial`) : null;
}

/** Adds serials along with the rest of a change, unless the task already has one of them. */
export function addSerials(
  view: LineView,
  added: string[],
  change: Partial<Draft>,
  message: string,
): Outcome {
  if (added.length === 0) return amend(view, change, message);
  const serials = [...view.draft.serials, ...added];
  const duplicate = duplicateRefusal(serials, serialFacts(view.task, view.line).otherSerials);
  return duplicate ? refuse(view, duplicate.message) : amend(view, { ...change, serials }, message);
}

function progress({ line }: LineView, quantity: number): string {
  return line.expectedQty === null ? `${quantity} counted` : `${quantity} of ${line.expectedQty}`;
}

/** Each scan of the item is one unit. On a serial-tracked line only a serial is. */
function countItem(view: LineView, scan: Scan): Outcome {
  const { draft } = view;
  const { lot, serial } = readProduct(scan.value);
  const counts = !view.serialTracked || serial !== undefined;
  const quantity = draft.quantity + Number(counts);
  const lots = lot ? [formatCaptured({ field: 'lot', value: lot })] : [];
  const change = {
    ...verifying(view, 'item', scan),
    quantity,
    capturedText: [...new Set([...draft.capturedText, ...lots])],
  };
  const message = `Item verified · ${counts ? progress(view, quantity) : 'scan its serials'}`;
  return addSerials(view, serial ? [serial] : [], change, message);
}

function takeSerial(view: LineView, scan: Scan): Outcome {
  const refused = refuseAsSerial(view, [scan.value]);
  if (refused) return refused;
  const text = withoutPrefix(scan.value);
  // One shorter number in ten passes as a GTIN by chance, and many serials are such numbers.
  if (scan.mode !== 'manual' && text.length > 12 && readProduct(scan.value).gtins.length > 0) {
    return refuse(view, `${text} is another product's barcode. If it is the serial, type it`);
  }
  const markedGs1 = /^(\]C1|\]d2|\]Q3|\x1d|\()/.test(scan.value);
  const serial = (markedGs1 && parseGs1(scan.value)?.get('21')) || text;
  const message = `Serial added · ${progress(view, view.draft.quantity + 1)}`;
  return addSerials(view, [serial], logged(view, scan, 'match'), message);
}

/** With the line fully counted, the first scan of the next line confirms it, and counts for that next line. */
function moveOn(view: LineView, scan: Scan): Outcome | null {
  const { task, state, line, draft, unverified } = view;
  const next = !unverified && draft.quantity === line.expectedQty && nextLine(task, line.id);
  if (!next) return null;
  const { codes } = viewLine(task, state, next);
  const samePlace = codeKey(next.locationCode) === codeKey(line.locationCode);
  if (!matchesCode(scan.value, codes.location) && !(samePlace && matchesProduct(scan.value, codes.item))) {
    // A bin label that is not the next one is a wrong turn, not a wrong item.
    const wrongTurn =
      next.locationCode &&
      !matchesCode(scan.value, view.codes.location) &&
      task.locations.some((location) => matchesCode(scan.value, locationCodes(location)));
    return wrongTurn ? mismatch(view, 'location', scan, next.locationCode) : null;
  }
  const confirmed = confirm(view);
  if (!confirmed.commit) return confirmed;
  const lines = task.lines.map((other) => (other === line ? { ...line, serials: draft.serials } : other));
  const arrived = takeScan(viewCurrent({ ...task, lines }, confirmed.state), scan, false);
  const feedback = arrived.feedback?.kind === 'wrong' ? arrived.feedback : confirmed.feedback;
  return { ...confirmed, state: arrived.state, feedback };
}

/** What a scanned or typed code means on the current line, whatever the input mode. */
export function takeScan(view: LineView, scan: Scan, mayMoveOn = true): Outcome {
  const { state, codes, unverified } = view;
  const isPlace = (target: Target): boolean => matchesCode(scan.value, codes[target]);

  if (unverified === 'location') {
    if (!isPlace('location')) return mismatch(view, 'location', scan);
    return amend(
      { ...view, state: { ...state, standingAt: null } },
      verifying(view, 'location', scan),
      'Location verified',
    );
  }
  if (unverified === 'destination' && isPlace('destination')) {
    return amend(view, verifying(view, 'destination', scan), 'Destination verified');
  }
  if (matchesProduct(scan.value, codes.item)) return countItem(view, scan);
  if (!unverified && isPlace('destination'))
    return { state, feedback: { kind: 'note', message: 'Destination verified' } };
  const moved = mayMoveOn && moveOn(view, scan);
  if (moved) return moved;
  if (isPlace('location')) return { state, feedback: { kind: 'note', message: 'Location verified' } };
  // Read text names its field, so a misread SKU never becomes a serial.
  if (view.step === 'serial' && scan.mode !== 'ocr_single') return takeSerial(view, scan);
  return mismatch(view, unverified ?? 'item', scan);
}
