import { invalid } from '../../wire/refusal';
import { unusedLot } from '../draft';
import type { InputOf } from '../inputs';
import type { LineView } from '../line-view';
import { refuse, say, withCount, withDraft, type Result } from '../outcome';
import { add, agrees, isSameLot, lotMarkOf, markLot, split, type Tally, type Units } from '../tally';
import { describeValues, sentence } from '../wording';
import { askIfExpired, isWrongLot } from './counting';

function withTypedTally(view: LineView, tally: Tally): LineView {
  return withDraft(withCount(view, { tally }), { typed: !view.draft.verified.item && tally.length > 0 });
}

function withMore(view: LineView, units: Units): LineView {
  if (view.serialTracked) throw invalid('confirmedQty', 'This item is counted by its serials');
  return withTypedTally(view, add(view.draft.tally, units));
}

/** More units are of the lot in hand. Fewer take the newest units' serials and lots with them. */
export function withQuantity(view: LineView, quantity: number): LineView {
  const { draft } = view;
  if (quantity <= draft.quantity) return withTypedTally(view, split(draft.tally, quantity)[0]);
  const inHand = unusedLot(draft) ?? lotMarkOf(draft.tally.at(-1) ?? {});
  return withMore(view, { ...inHand, quantity: quantity - draft.quantity });
}

export function setQuantity(view: LineView, { quantity }: { quantity: number }): Result {
  const changed = withQuantity(view, quantity);
  const [only, ...others] = split(view.draft.tally, quantity)[1];
  const takenOff = only && others.length === 0 && describeValues(only);
  return takenOff ? say(changed, 'note', `Took off ${only.quantity}: ${takenOff}`) : { view: changed };
}

/** A lot goes to counted units that lack one. Where there are none, it is for the units that follow. */
export function enterLot(view: LineView, { quantity, ...given }: Omit<InputOf<'lot'>, 'type'>): Result {
  const { line, draft } = view;
  const lotMark = lotMarkOf(given);
  if (isWrongLot(view, line, lotMark.lot)) {
    const mismatch = { expected: line.expectedLot!, scanned: lotMark.lot! };
    return { view, feedback: { kind: 'wrong', message: 'Wrong lot', mismatch } };
  }
  const question = askIfExpired(view, line.sku, lotMark);
  if (question) return question;

  const [tally, marked] = markLot(draft.tally, lotMark, quantity);
  const lacking = (quantity ?? marked) - marked;
  const words = sentence(describeValues(lotMark));
  if (marked + lacking > 0) {
    const lotted = withCount(view, { tally });
    const whole = lacking > 0 ? withMore(lotted, { ...lotMark, quantity: lacking }) : lotted;
    return say(whole, 'right', `${words} · ${marked + lacking} × ${line.sku}`);
  }
  const waiting = unusedLot(draft);
  if (waiting && !agrees(waiting, lotMark)) {
    return refuse(view, `No unit has ${describeValues(waiting)}. Count its units, or remove it`);
  }
  return say(
    withCount(view, { nextLot: { ...waiting, ...lotMark } }),
    'right',
    `${words} · now count its units`,
  );
}

/** A serial that counted a unit takes the unit with it. Any other value goes alone. */
export function removeValue(view: LineView, { serial, lot, text }: InputOf<'remove'>): Result {
  const { draft, serialTracked } = view;
  const tally = draft.tally.flatMap((units): Tally => {
    if (serial && units.serial === serial) return serialTracked ? [] : [{ ...units, serial: undefined }];
    return [lot && isSameLot(units, lot) ? { ...units, lot: undefined, expiry: undefined } : units];
  });
  const nextLot = lot && agrees(lot, draft.nextLot) ? {} : draft.nextLot;
  const capturedText = draft.capturedText.filter((entry) => entry !== text);
  return { view: withCount(view, { tally, nextLot, capturedText }) };
}
