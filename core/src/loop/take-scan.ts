import { readScan } from '../scan/read-scan';
import { labelValues, type ScanReading } from '../scan/reading';
import { CAMERA } from '../scan/scanner-profile';
import { belongsToNext, doubtAbout } from './doubts';
import { identify } from './identify';
import type { InputOf } from './inputs';
import { undoLabel, withBarcode } from './labels';
import type { LineView } from './line-view';
import { nextToLoad } from './moves/totes';
import { nextLine } from './other-lines';
import { ask, isTaken, withState, type Result, type Scan } from './outcome';
import { transition } from './transitions';

/** Parses a code once. Where the operator has already said how to read the same code, that holds. */
export function scanOf({ state }: LineView, { value, mode, scanner, reading }: InputOf<'scan'>): Scan {
  if (reading) return { value, mode, reading };
  const parsed = readScan(value, mode === 'camera' ? CAMERA : scanner);
  return { value, mode, reading: state.chosenReadings.get(parsed.text) ?? parsed };
}

/** Totes are often labelled with a pallet number, which then says nothing about the goods. */
function asToteCode(view: LineView, reading: ScanReading): ScanReading {
  const awaitsTote = view.step === 'tote' ? view.task.tote === null : nextToLoad(view) !== undefined;
  const [only, another] = Object.keys(labelValues(reading));
  const isBare = only === 'container' && !another && view.index.find(reading).kind === 'part';
  return awaitsTote && isBare ? { text: reading.text, codes: [reading.text] } : reading;
}

/** What a scanned or typed code does, whatever the input mode. */
export function takeScan(shown: LineView, { value, mode, reading }: Scan): Result {
  // A picker who looked back at a finished card and scans on means the next line.
  const next = shown.step === 'finished' && shown.task.type === 'picking' && nextLine(shown);
  const waiting = { type: 'scan', value, mode, reading: asToteCode(shown, reading) } as const;
  const view = withState(shown, { waiting, lineId: (next || shown.line).id });

  const alone = identify(view, waiting);
  if ('location' in alone.detail || 'slot' in alone.detail) {
    return transition(withState(view, { label: null }), alone.event, alone.detail);
  }
  if (belongsToNext(view, waiting.reading)) return moveToNextLabel(view, waiting);
  const doubt = doubtAbout(view, alone);
  if (doubt) return ask(view, doubt);

  const { view: labelled, joined } = withBarcode(view, waiting.reading);
  const whole = { ...waiting, reading: labelled.state.label!.reading };
  const { event, detail } = joined ? identify(labelled, whole) : alone;
  const followsLabel = view.state.label !== null && !labelled.state.label!.loose;
  const result = transition(withState(labelled, { waiting: whole }), event, { ...detail, followsLabel });
  // An unknown code that was taken is a tote or a serial, and opens no label.
  const opensNone = event === 'scans an unknown code' && isTaken(result);
  return opensNone ? { ...result, view: withState(result.view, { label: null }) } : result;
}

/** Takes back what the open label counted, and counts this reading in its place. */
export function scanAfresh(view: LineView, scan: Scan, reading: ScanReading = scan.reading): Result {
  return takeScan(withState(undoLabel(view), { label: null }), { ...scan, reading });
}

/** Moves the doubted part off the units before it, and on to the label that was scanned after it. */
export function moveToNextLabel(view: LineView, scan: Scan): Result {
  const { main, part } = view.state.label!.loose!;
  const without = main ? scanAfresh(view, { ...scan, value: main.text }, main).view : undoLabel(view);
  return takeScan(withState(without, { label: null }), {
    ...scan,
    reading: { ...scan.reading, ...labelValues(part) },
  });
}
