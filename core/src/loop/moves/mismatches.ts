import { codeKey } from '../../model/fields';
import type { Offer } from '../inputs';
import { placeOf, type LineView } from '../line-view';
import { logged, mismatch, refuse, type Result, type Scan } from '../outcome';
import { linesAt } from '../walk';

/** A mismatch against whatever the line waits for. */
export function wrongCode(view: LineView, scan: Scan, offers?: Offer[]): Result {
  const target = view.unverified ?? 'item';
  const expected = target === 'destination' && view.draft.binFull ? 'a known bin' : view.codes[target][0]!;
  return mismatch(view, scan, `Wrong ${target}`, expected, offers);
}

export function refuseSharedCode(view: LineView, scan: Scan): Result {
  const message = `${scan.reading.text} names more than one thing. Scan or type another code, and tell a supervisor`;
  return refuse(logged(view, scan, 'mismatch'), message);
}

export function tapEditFirst(view: LineView): Result {
  return refuse(view, 'This line is finished. Tap Edit to change it');
}

/** A line is added where the operator stands, so a task with locations needs one verified first. */
function canAddLine(view: LineView): boolean {
  const placed = placeOf(view) !== '' || linesAt(view.walk, '').length > 0;
  return placed && (view.task.type === 'receiving' || view.task.type === 'count');
}

export function offerToAddLine(view: LineView, scan: Scan): Result {
  return wrongCode(view, scan, canAddLine(view) ? ['add line'] : []);
}

export function offerToAddOrLink(view: LineView, scan: Scan): Result {
  const unlocked = view.step !== 'location' && view.step !== 'finished';
  const { ifGs1, text } = scan.reading;
  const offers: Offer[] = [];
  // Under the lock, an unknown code that looks like the bin's is the label of a wrong bin.
  if (canAddLine(view) && (unlocked || !looksLikeLocation(view, text))) offers.push('add line');
  if (canAddLine(view) && unlocked) offers.push('link');
  if (ifGs1 && unlocked) offers.push('read as GS1');
  return wrongCode(view, scan, offers);
}

function shapeOf(code: string): string {
  return codeKey(code).replace(/\p{L}/gu, 'a').replace(/\d+/g, '9');
}

/** Bins that no list has named are unknown to the workspace, but are labelled like those that it knows. */
export function looksLikeLocation({ codes }: LineView, text: string): boolean {
  return codes.location.some(
    (code) => shapeOf(code) === shapeOf(text) && Math.abs(code.length - text.length) <= 2,
  );
}
