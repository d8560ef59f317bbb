import type { CodeMatch } from '../../scan/code-index';
import { isExact, isOpen, type LineView } from '../line-view';
import { linesWithinReach } from '../other-lines';
import { ask, isTaken, mismatch, withDraft, type Result, type Scan } from '../outcome';
import { lotMarkOf } from '../tally';
import { stillNeeded } from '../wording';
import { countGoods } from './counting';
import { wrongCode } from './mismatches';
import { toteFirst } from './totes';

export interface ItemScan extends Scan {
  match: Extract<CodeMatch, { kind: 'item' | 'case' }>;
}

/** Counts a unit, a pack or what the label says. On a serial-tracked line only a unit's serial counts. */
export function countItem(view: LineView, scan: ItemScan): Result {
  const { match } = scan;
  const { item } = match;
  if (match.kind === 'case') return ask(view, { kind: 'case size', barcode: match.barcode, sku: item.sku });

  const { text, container, choices } = match.reading;
  // The serial on a case is the case's own, not that of a unit in it.
  const serial = item.serialTracked && match.units > 1 ? undefined : match.reading.serial;
  const quantity = item.serialTracked ? Number(serial !== undefined) : match.units;
  const units = { quantity, container, ...(quantity > 0 && { serial }), ...lotMarkOf(match.reading) };
  const heading = match.packUnits > 1 ? `Case of ${match.packUnits}` : 'Item verified';
  const result = countGoods(view, { item, units, heading, verifies: true }, scan);
  return isTaken(result) && choices ? ask(result.view, { kind: 'reading', text, choices }) : result;
}

/**
 * The card is locked on the next bin, while the operator may still be counting at the last. An item that
 * is finished there was more likely taken from the next bin without its scan, so that stays a mismatch.
 */
export function countIfOpenHere(view: LineView, scan: ItemScan): Result {
  const lines = linesWithinReach(view, view.task.client, view.line.sku);
  return lines.some((line) => isOpen(view.state, line)) ? countItem(view, scan) : wrongCode(view, scan);
}

/** The item of the finished card in view corrects that line, wherever the operator stands. */
export function correctAndCount(view: LineView, scan: ItemScan): Result {
  const lines = linesWithinReach(view, view.task.client, view.line.sku);
  return countItem(lines.length > 0 ? view : withDraft(view, {}), scan);
}

/** A pick goes on to another item of the same stop only once this line is exact. */
export function confirmAndCount(view: LineView, scan: ItemScan): Result {
  if (isExact(view)) return toteFirst(view) ?? countItem(view, scan);
  return view.unverified ? wrongCode(view, scan) : mismatch(view, scan, stillNeeded(view), view.line.sku);
}
