import { hasLabelValues } from '../scan/reading';
import { formatCaptured } from '../task/captured-text';
import { counted } from '../text/words';
import type { InputOf } from './inputs';
import type { LineView } from './line-view';
import { turnTo } from './moves/confirming';
import { tapEditFirst } from './moves/mismatches';
import { allOrNone, isTaken, refuse, say, withCount, withState, type Result, type Scan } from './outcome';
import { takeScan } from './take-scan';
import { transition } from './transitions';
import { lineById } from './walk';
import { progressOf } from './wording';

function takeReading(view: LineView, scan: Scan): Result {
  const { text, codes } = scan.reading;
  if (codes.length === 0) return transition(view, 'accepts values from a label', scan);
  // With its values, an item number that nobody knows would pass for a barcode that has only a lot.
  const isKnown = view.index.findItem(scan.reading, view.task.client) !== null;
  return takeScan(view, isKnown ? scan : { ...scan, reading: { text, codes } });
}

/** Takes what was read from print or typed, by the rules for scans. */
export function takeReadings(shown: LineView, input: InputOf<'readings'>): Result {
  const { mode, captured = [], lineId = shown.line.id } = input;
  if (!lineById(shown.walk, lineId)) return refuse(shown, 'That line is no longer on the list');
  const readings = input.readings.filter((reading) => reading.codes.length > 0 || hasLabelValues(reading));
  const texts = captured.map(({ field, value }) => ({ field, value: value.trim() }));
  const hasBlank = texts.some(({ value }) => !value) || readings.some(({ serial }) => serial?.trim() === '');
  if (hasBlank || readings.length + texts.length === 0) return refuse(shown, 'There is no text to accept');

  const result = allOrNone(turnTo(shown, lineId), readings, (view, given) => {
    const reading = given.serial ? { ...given, serial: given.serial.trim() } : given;
    return takeReading(withState(view, { label: null }), { value: reading.text, mode, reading });
  });
  if (!isTaken(result))
    return { ...result, view: withState(shown, { question: result.view.state.question }) };

  let view = withState(result.view, { label: null });
  if (texts.length > 0) {
    if (view.step === 'finished') return tapEditFirst(shown);
    view = withCount(view, {
      capturedText: [...new Set([...view.draft.capturedText, ...texts.map(formatCaptured)])],
    });
  }
  if (readings.length === 1) return { ...result, view };
  const serials = readings.filter(({ serial }) => serial).length;
  const what = serials > 0 ? counted(serials, 'serial') : counted(readings.length + texts.length, 'value');
  return say(view, 'right', `Captured ${what} · ${progressOf(view)}`);
}
