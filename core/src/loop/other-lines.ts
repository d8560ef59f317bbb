import { codeKey } from '../model/fields';
import { isFinished, type TaskLine } from '../model/line';
import { impliedReason, varianceOf } from '../task/line-rules';
import { isUnconfirmed, unusedLot } from './draft';
import { placeOf, viewLine, type LineView } from './line-view';
import { lineById, linesOfItem } from './walk';

/** The reason that stands for a line's count without asking again. */
export function givenReason({ line, draft }: LineView): string | null {
  return draft.reason?.quantity === draft.quantity ? draft.reason.text : impliedReason(line);
}

/** The line needs no further scan and no reason. */
export function isReady(view: LineView): boolean {
  const { line, draft, unverified, serialTracked } = view;
  if (unverified || unusedLot(draft) || (serialTracked && draft.serials.length < draft.quantity))
    return false;
  return !varianceOf(line, draft.quantity) || givenReason(view) !== null;
}

/** Half-counted lines and corrections, in working order. */
export function unconfirmedLines(view: LineView): LineView[] {
  const { walk, state } = view;
  return Object.keys(state.drafts)
    .flatMap((id) => lineById(walk, id) ?? [])
    .filter((line) => isUnconfirmed(line, state.drafts[line.id]))
    .sort((a, b) => walk.route.byId.get(a.id)! - walk.route.byId.get(b.id)!)
    .map((line) => viewLine(view, line));
}

/**
 * The next line to work: onward in working order, then any that were passed, and skipped ones last.
 * Blind lines that are already counted wait for the Summary, which confirms them all at once.
 */
export function nextLine({ walk, state, line: current }: LineView): TaskLine | undefined {
  const { lines, route } = walk;
  const start = route.byId.get(current.id)!;
  let skipped: TaskLine | undefined;
  for (let distance = 1; distance < lines.length; distance++) {
    const line = lines[(start + distance) % lines.length]!;
    const countedBlind = line.expectedQty === null && state.drafts[line.id]?.verified.item;
    if (isFinished(line) || countedBlind) continue;
    if (line.status === 'pending') return line;
    skipped ??= line;
  }
  return skipped;
}

/** An item's lines that can be counted without walking on. Picking reaches only the stop in view. */
export function linesWithinReach(view: LineView, client: string, sku: string): TaskLine[] {
  const places = view.task.type === 'picking' ? [codeKey(view.line.locationCode)] : [placeOf(view), ''];
  return linesOfItem(view.walk, client, sku).filter((line) => places.includes(codeKey(line.locationCode)));
}

/** In a walk, every order's line for these goods at this stop, the most urgent first. */
export function sharesOf(view: LineView): TaskLine[] {
  const { task, line } = view;
  if (view.slot === null) return [line];
  const lotOf = ({ expectedLot }: TaskLine): string => codeKey(expectedLot ?? '');
  return linesWithinReach(view, task.client, line.sku).filter(
    (other) => lotOf(other) === lotOf(line) && (other.status === 'skipped') === (line.status === 'skipped'),
  );
}
