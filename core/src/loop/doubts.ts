import type { ScanReading } from '../scan/reading';
import type { Identified } from './identify';
import { innerCode, isChangeOfCarton, join, timeNow } from './labels';
import type { LineView } from './line-view';
import type { Question } from './loop-state';

/** A bare code such as `10L7`, straight after a GS1 barcode that lacks just that, is likely its second half. */
function mayBeSecondHalf({ state: { label } }: LineView, ifGs1: ScanReading): boolean {
  if (!label || innerCode(label.reading) === undefined) return false;
  return (ifGs1.choices ?? [ifGs1]).some((choice) => join(label.reading, choice));
}

/** GS1 never gives a (02) without a (37), or the reverse. */
function awaitsPackCount(reading: ScanReading | null): boolean {
  if (!reading || reading.packCount) return false;
  return reading.text.replace(/[()\s]/g, '').includes(`02${innerCode(reading)}`);
}

/** The last barcodes went to the units before them, but hold the (37) that only this next one can be missing. */
export function belongsToNext({ state: { label } }: LineView, next: ScanReading): boolean {
  if (!label?.loose?.part.packCount || awaitsPackCount(label.loose.main)) return false;
  return awaitsPackCount(next) && join(next, label.loose.part) !== null;
}

/**
 * The last barcodes went to the units before them, and now comes an item that lacks just what they say.
 * The longer pause tells where one carton ended. Without one, a GS1 barcode is the likelier to have a second.
 */
function doubtAboutLabel(view: LineView, next: ScanReading): Question | null {
  const { state, index, task, line, draft } = view;
  if (!state.label?.loose) return null;
  const { part, main, pauseBefore } = state.label.loose;
  const pauseAfter = timeNow(view) - state.label.at;
  const fitsNextBetter = !part.container && !(main && innerCode(main)) && innerCode(next) !== undefined;
  const doubtful =
    isChangeOfCarton(pauseBefore, pauseAfter) ||
    (fitsNextBetter && !isChangeOfCarton(pauseAfter, pauseBefore));
  const joined = doubtful && join(next, part);
  const later = joined && index.findItem(joined, task.client);
  if (!later || later.kind === 'clash') return null;

  const earlier = index.findItem(state.label.reading, task.client);
  const labels: [string, string] = [
    earlier?.kind === 'item' ? `${earlier.units} × ${earlier.item.sku}` : `${draft.quantity} × ${line.sku}`,
    `${later.kind === 'item' ? `${later.units} ×` : 'A case of'} ${later.item.sku}`,
  ];
  return labels[0] === labels[1] ? null : { kind: 'label', part, labels };
}

/** What has to be settled before a barcode can be added to a label. */
export function doubtAbout(view: LineView, { event, detail: { reading } }: Identified): Question | null {
  const { text, choices, ifGs1, unmarked } = reading;
  // With no prefix to say that it is GS1 data, the whole code may be the serial.
  const asSerial = view.step === 'serial' && (unmarked || ifGs1) ? [{ text, codes: [], serial: text }] : [];
  if (event === 'scans a lot, serial or pallet number' && (choices || asSerial.length > 0)) {
    return {
      kind: 'reading',
      text,
      choices: [...(choices ?? [{ ...reading, unmarked: false }]), ...asSerial],
    };
  }
  if (event === 'scans an unknown code' && ifGs1 && mayBeSecondHalf(view, ifGs1)) {
    return { kind: 'reading', text, choices: [...(ifGs1.choices ?? [ifGs1]), ...asSerial] };
  }
  return doubtAboutLabel(view, reading);
}
