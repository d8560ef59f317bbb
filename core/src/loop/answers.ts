import { labelValues, type ScanReading } from '../scan/reading';
import type { Offer } from './inputs';
import { innerCode } from './labels';
import { placeOf, type LineView } from './line-view';
import type { Question } from './loop-state';
import { reportFullBin } from './moves/destinations';
import { tieTote } from './moves/totes';
import { addSerial } from './moves/values';
import { ask, record, withState, type Result, type Scan } from './outcome';
import { moveToNextLabel, scanAfresh, scanOf, takeScan } from './take-scan';
import { linesAt } from './walk';

// What follows when the operator answers a question, or takes an offer that came with a mismatch.

function waitingScan(view: LineView): Scan | null {
  const { waiting } = view.state;
  return waiting?.type === 'scan' ? scanOf(view, waiting) : null;
}

function chooseReading(before: LineView, scan: Scan, text: string, choice: ScanReading): Result {
  const view = withState(before, { chosenReadings: new Map(before.state.chosenReadings).set(text, choice) });
  if (view.state.label?.reading !== scan.reading) return takeScan(view, { ...scan, reading: choice });
  // The item was counted with only the values that were certain, and with 0 units if those were in doubt.
  const certain = labelValues({ ...scan.reading, units: scan.reading.units || undefined });
  return scanAfresh(view, scan, { ...certain, ...choice });
}

/** `retry` takes the input that raised the question once more. */
export function answer(
  view: LineView,
  question: Question,
  value: number,
  retry: (view: LineView) => Result,
): Result {
  const { task, state } = view;
  const closed = withState(view, { label: null });
  const scan = waitingScan(view);
  switch (question.kind) {
    case 'case size':
    case 'link': {
      const { barcode, sku } = question;
      return retry(record(closed, { kind: 'link', taskId: task.id, barcode, sku, units: value }));
    }
    case 'expired':
      return retry(withState(closed, { acceptedExpiries: [...state.acceptedExpiries, question] }));
    case 'serial': {
      const chosen = scanOf(view, {
        type: 'scan',
        value: question.values[value]!,
        mode: scan?.mode ?? 'camera',
      });
      const notSerials = [...state.notSerials, ...question.values].filter((code) => code !== chosen.value);
      return addSerial(withState(view, { notSerials }), chosen, chosen.reading.text);
    }
    case 'reading':
      return scan ? chooseReading(view, scan, question.text, question.choices[value]!) : { view };
    case 'label':
      return scan && value === 1 ? moveToNextLabel(view, scan) : retry(closed);
  }
}

function addLine(view: LineView, scan: Scan): Result {
  const { walk, task, index } = view;
  const match = index.findItem(scan.reading, task.client);
  const sku =
    match && match.kind !== 'clash' ? match.item.sku : (innerCode(scan.reading) ?? scan.reading.text);
  const locationCode = linesAt(walk, placeOf(view))[0]?.locationCode ?? '';
  const lineId = walk.device.newId();
  return scanAfresh(record(view, { kind: 'addLine', taskId: task.id, lineId, sku, locationCode }), scan);
}

export function takeOffer(view: LineView, offer: Offer): Result {
  const scan = waitingScan(view);
  if (!scan) return { view };
  const { text, ifGs1 = scan.reading } = scan.reading;
  switch (offer) {
    case 'add line':
      return addLine(view, scan);
    case 'link':
      return ask(view, { kind: 'link', barcode: innerCode(scan.reading) ?? text, sku: view.line.sku });
    case 'read as GS1':
      return ask(view, { kind: 'reading', text, choices: ifGs1.choices ?? [ifGs1] });
    case 'use as tote':
      return tieTote(withState(view, { label: null }), scan);
    case 'bin full':
      return takeScan(reportFullBin(view, { fits: 0 }).view, scan);
  }
}
