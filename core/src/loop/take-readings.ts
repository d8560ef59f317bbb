import { deepEqual } from 'fast-equals';
import { isFinished } from '../model/line';
import { hasLabelValues } from '../scan/reading';
import { formatCaptured } from '../task/captured-text';
import { unitsInLots } from '../task/lots';
import { counted } from '../text/words';
import { countFrom, entryOf } from './draft';
import type { InputOf } from './inputs';
import { viewLine, type LineView } from './line-view';
import { turnTo } from './moves/confirming';
import { askIfExpired } from './moves/counting';
import { tapEditFirst } from './moves/mismatches';
import { refuse, say, verified, withCount, withState, type Result, type Scan } from './outcome';
import { takeScan } from './take-scan';
import { lotMarkOf } from './tally';
import { transition } from './transitions';
import { lineById } from './walk';
import { progressOf } from './wording';

/** Takes several things in turn. If one is refused or raises a question, none is taken. */
function allOrNone<T>(
  view: LineView,
  parts: readonly T[],
  take: (view: LineView, part: T) => Result,
): Result {
  let result: Result = { view };
  for (const part of parts) {
    result = take(result.view, part);
    const { feedback } = result;
    if (feedback?.kind !== 'wrong' && feedback?.kind !== 'ask') continue;
    const { question } = result.view.state;
    return { view: withState(view, { question }), feedback: { ...feedback, offers: undefined } };
  }
  return result;
}

function isTaken({ view, feedback }: Result): boolean {
  return feedback?.kind !== 'wrong' && view.state.question === null;
}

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

function fillLine(view: LineView, { lineId, quantity, lots }: InputOf<'fill'>['rows'][number]): Result {
  const line = lineById(view.walk, lineId);
  if (!line) return refuse(view, 'That line is no longer on the list');
  if (isFinished(line)) return refuse(view, `${line.sku} is already confirmed`);
  if (unitsInLots(lots) > quantity)
    return refuse(view, `The lots of ${line.sku} add up to more than ${quantity}`);
  const [question] = lots.flatMap((lot) => askIfExpired(view, line.sku, lotMarkOf(lot)) ?? []);
  if (question) return question;

  const { draft, serialTracked } = viewLine(view, line);
  const { tally } = countFrom({
    confirmedQty: quantity,
    lots: [...lots],
    serials: [],
    containers: [],
    capturedText: [],
  });
  const [only, another] = lots;
  const count = serialTracked ? { nextLot: only && !another ? lotMarkOf(only) : draft.nextLot } : { tally };
  if (draft.quantity > 0 && !deepEqual(entryOf({ ...draft, ...count }), entryOf(draft))) {
    return refuse(view, `${line.sku} already has ${draft.quantity} counted`);
  }
  return { view: verified(verified(withCount(view, count, line), 'location', line), 'item', line) };
}

/** The rows of a delivery note become half-counted lines, never confirmed ones. */
export function fillLines(view: LineView, { rows }: InputOf<'fill'>): Result {
  const result = allOrNone(view, rows, fillLine);
  return isTaken(result) ? say(result.view, 'right', `Filled ${counted(rows.length, 'line')}`) : result;
}
