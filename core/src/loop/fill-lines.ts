import { deepEqual } from 'fast-equals';
import { isFinished } from '../model/line';
import { unitsInLots } from '../task/lots';
import { counted } from '../text/words';
import { repeatedSerial } from './counted-once';
import { countFrom, entryOf, type Count } from './draft';
import type { InputOf, NoteRow } from './inputs';
import { viewLine, type LineView } from './line-view';
import { askIfExpired } from './moves/counting';
import { refuseKnownCode } from './moves/values';
import { allOrNone, isTaken, refuse, say, verified, withCount, type Result } from './outcome';
import { lotMarkOf } from './tally';
import { lineById } from './walk';

/** A serial-tracked line counts only the serials that the note lists. With none, it just takes the lot. */
function countOf(
  { serialTracked, draft }: LineView,
  { quantity, lots, serials = [] }: NoteRow,
): Partial<Count> {
  const [only, another] = lots;
  if (serialTracked && serials.length === 0)
    return { nextLot: only && !another ? lotMarkOf(only) : draft.nextLot };
  const confirmedQty = serialTracked ? serials.length : quantity;
  const entered = { confirmedQty, lots: [...lots], serials: [...serials], containers: [], capturedText: [] };
  return { tally: countFrom(entered).tally };
}

function fillLine(view: LineView, row: NoteRow): Result {
  const { quantity, lots, serials = [] } = row;
  const line = lineById(view.walk, row.lineId);
  if (!line) return refuse(view, 'That line is no longer on the list');
  if (isFinished(line)) return refuse(view, `${line.sku} is already confirmed`);
  if (Math.max(unitsInLots(lots), serials.length) > quantity) {
    return refuse(view, `The lots or serials of ${line.sku} add up to more than ${quantity}`);
  }
  const own = viewLine(view, line);
  const count = countOf(own, row);
  if (own.draft.quantity > 0) {
    const isSame = deepEqual(entryOf({ ...own.draft, ...count }), entryOf(own.draft));
    return isSame ? { view } : refuse(view, `${line.sku} already has ${own.draft.quantity} counted`);
  }
  const repeat = repeatedSerial(view, serials);
  if (repeat) return refuse(view, repeat.message);
  const [objection] = [
    ...serials.flatMap((serial) => refuseKnownCode(view, serial) ?? []),
    ...lots.flatMap((lot) => askIfExpired(view, line.sku, lotMarkOf(lot)) ?? []),
  ];
  return (
    objection ?? { view: verified(verified(withCount(view, count, line), 'location', line), 'item', line) }
  );
}

/** The rows of a delivery note become half-counted lines, never confirmed ones. */
export function fillLines(view: LineView, { rows }: InputOf<'fill'>): Result {
  const result = allOrNone(view, rows, fillLine);
  return isTaken(result) ? say(result.view, 'right', `Filled ${counted(rows.length, 'line')}`) : result;
}
