import type { Location } from '../../model/catalogue';
import { codeKey } from '../../model/fields';
import { isFinished, type TaskLine } from '../../model/line';
import { isExact, type LineView } from '../line-view';
import { nextLine } from '../other-lines';
import { logged, mismatch, refuse, say, verified, withState, type Result, type Scan } from '../outcome';
import { linesAt } from '../walk';
import { stillNeeded } from '../wording';
import { afterLeaving, leaveFor } from './confirming';
import { toteFirst } from './totes';

export interface LocationScan extends Scan {
  location: Location;
}

export function unlockLine(view: LineView, scan: LocationScan): Result {
  const there = withState(view, { standingAt: codeKey(scan.location.code) });
  if (view.step === 'finished') return say(there, 'note', `${scan.location.code} is finished`);
  if (view.step !== 'location') return say(there, 'note', 'Location verified');
  return say(logged(verified(there, 'location'), scan, 'match'), 'right', 'Location verified');
}

function walkTo(view: LineView, line: TaskLine, scan: LocationScan): Result {
  const left = leaveFor(view, line);
  return afterLeaving(left, unlockLine(left.view, scan));
}

export function goToLocation(view: LineView, scan: LocationScan): Result {
  const lines = linesAt(view.walk, scan.location.code);
  return walkTo(view, lines.find((line) => !isFinished(line)) ?? lines[0]!, scan);
}

/** With the line exact, a bin other than the next is a wrong turn. */
export function wrongLocation(view: LineView, scan: Scan): Result {
  const { locationCode } = (isExact(view) && nextLine(view)) || view.line;
  if (locationCode) return mismatch(view, scan, 'Wrong location', locationCode);
  return mismatch(view, scan, 'That is a location', view.line.sku);
}

/** A pick walks on only to its next stop, and only once this line is exact. */
export function confirmAndWalkOn(view: LineView, scan: LocationScan): Result {
  const { line, slot, draft } = view;
  const next = nextLine(view);
  const isAt = (code: string): boolean => codeKey(next?.locationCode ?? '') === codeKey(code);
  if (next && isExact(view) && isAt(line.locationCode)) {
    const put = slot === null ? '' : `Put ${draft.quantity} in slot ${slot} and confirm. `;
    return refuse(view, `${put}This stop still needs ${next.expectedQty} × ${next.sku}`);
  }
  if (!next || !isAt(scan.location.code)) return wrongLocation(view, scan);
  if (!isExact(view)) return refuse(view, stillNeeded(view));
  return toteFirst(view) ?? walkTo(view, next, scan);
}
