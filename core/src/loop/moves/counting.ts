import dayjs from 'dayjs';
import { deepEqual } from 'fast-equals';
import { codeKey } from '../../model/fields';
import { isFinished, type TaskLine } from '../../model/line';
import { isContainerCounted, repeatedSerial } from '../counted-once';
import { countFrom } from '../draft';
import { countedOn, draftOf, isOpen, viewLine, type LineView } from '../line-view';
import { linesWithinReach, sharesOf } from '../other-lines';
import { ask, logged, mismatch, refuse, say, verified, withCount, withDraft, withState } from '../outcome';
import type { Result, Scan } from '../outcome';
import { add, agrees, isMarked, lotMarkOf, mark, markLot, quantityOf, split } from '../tally';
import type { LotMark, Tally, Units } from '../tally';
import { describeValues, progressOf } from '../wording';
import { afterLeaving, leaveFor } from './confirming';

/** Goods that a scan or a label puts in the operator's hands. */
export interface Goods {
  item: { client: string; sku: string };
  units: Units;
  /** False for values that came with no item number. */
  verifies: boolean;
  /** How the answer opens, such as "Case of 12". */
  heading: string;
}

/** Expired stock asks before it is counted, once for each lot. */
export function askIfExpired(view: LineView, sku: string, { lot = '', expiry }: LotMark): Result | null {
  if (!expiry || expiry >= dayjs(view.walk.device.now()).format('YYYY-MM-DD')) return null;
  const question = { kind: 'expired', sku, lot, expiry } as const;
  const accepted = view.state.acceptedExpiries.some((answered) => deepEqual(answered, question));
  return accepted ? null : ask(view, question);
}

/** A pick must take the lot that the list names. Elsewhere the lot is whatever was found. */
export function isWrongLot({ task }: LineView, { expectedLot }: TaskLine, lot: string | undefined): boolean {
  return task.type === 'picking' && Boolean(lot && expectedLot && codeKey(lot) !== codeKey(expectedLot));
}

function refuseRepeat(view: LineView, { serial, container }: Units): Result | null {
  const repeat = serial && repeatedSerial(view, [serial]);
  if (repeat) return refuse(view, repeat.message);
  return container && isContainerCounted(view, container)
    ? refuse(view, `SSCC ${container} is already counted`)
    : null;
}

/** Notes a line's draft before the open label changes it, so that a further barcode can count the label again. */
export function remembered(view: LineView, line: TaskLine): LineView {
  const { label } = view.state;
  if (!label || line.id in label.before) return view;
  const draft = draftOf(view.state, line);
  const before = { ...label.before, [line.id]: { ...draft, count: draft.count ?? countFrom(line) } };
  return withState(view, { label: { ...label, before } });
}

/** The lines that may take the goods: the one in view first, and finished ones last. */
function candidatesFor(view: LineView, { item, units: { lot } }: Goods): TaskLine[] {
  const { state, task, line: current } = view;
  const rank = (line: TaskLine): number => Number(!isOpen(state, line)) * 2 + Number(line !== current);
  const lines = linesWithinReach(view, item.client, item.sku)
    .filter((line) => task.type !== 'picking' || (isOpen(state, line) && !isWrongLot(view, line, lot)))
    .sort((a, b) => rank(a) - rank(b));
  const listing = (wanted: string): TaskLine[] =>
    lines.filter(({ expectedLot }) => codeKey(expectedLot ?? '') === codeKey(wanted));
  return (lot && [listing(lot), listing('')].find(({ length }) => length > 0)) || lines;
}

/** Each line takes what it still expects before any goes over. The last to take something gets the surplus. */
function shareOut({ state }: LineView, lines: TaskLine[], units: Units): [TaskLine, Tally][] {
  const roomOn = (line: TaskLine): number => (line.expectedQty ?? Infinity) - countedOn(state, line);
  const withRoom = lines.filter((line) => roomOn(line) > 0);
  const shares: [TaskLine, Tally][] = [];
  let rest = add([], units);
  for (const line of withRoom.length > 0 ? withRoom : lines.slice(0, 1)) {
    const isLast = line === withRoom.at(-1) || withRoom.length === 0 || quantityOf(rest) <= roomOn(line);
    if (isLast) return [...shares, [line, rest]];
    const [share, more] = split(rest, roomOn(line));
    shares.push([line, share]);
    rest = more;
  }
  return shares;
}

/** Gives a scan's values to units that are already counted. A serial with no such unit is one more. */
function describeCounted(tally: Tally, { serial, container, ...units }: Units): Tally {
  const lotMark = lotMarkOf(units);
  const [lotted] = markLot(add(tally, { quantity: 0, container }), lotMark);
  if (!serial) return lotted;
  const [marked, found] = mark(lotted, { serial }, 1, (other) => !other.serial && agrees(other, lotMark));
  return found > 0 ? marked : add(lotted, { quantity: 1, serial, ...lotMark });
}

function countOn(before: LineView, line: TaskLine, goods: Goods, share: Tally | null): LineView {
  const view = remembered(before, line);
  const { draft, serialTracked } = viewLine(view, line);
  const { tally, nextLot } = draft;
  const withLot = (units: Units): Units => (agrees(units, nextLot) ? { ...units, ...nextLot } : units);
  // The label of a carton of serial-tracked goods counts nothing itself. Its lot is for the serials that follow.
  const announcesLot = serialTracked && goods.units.quantity === 0 && isMarked(goods.units);
  const count = {
    tally: share ? share.map(withLot).reduce(add, tally) : describeCounted(tally, withLot(goods.units)),
    ...(announcesLot && { nextLot: lotMarkOf(goods.units) }),
  };
  const changed = withCount(view, count, line);
  return goods.verifies
    ? verified(changed, 'item', line)
    : withDraft(changed, { typed: !draft.verified.item }, line);
}

/** The line whose units the goods only describe, since those were counted by hand or without their serials. */
function alreadyCounted(view: LineView, lines: TaskLine[], goods: Goods): TaskLine | undefined {
  if (goods.verifies) {
    const awaitsScan = ({ id }: TaskLine): boolean | undefined =>
      view.state.drafts[id]?.typed && !view.state.drafts[id].verified.item;
    return lines.find(awaitsScan);
  }
  return goods.units.serial && view.draft.serials.length < view.draft.quantity ? view.line : undefined;
}

function answerTo(view: LineView, { heading, units }: Goods, countedAhead: boolean): string {
  const { state, line, serialTracked, slot } = view;
  const total = (of: (share: TaskLine) => number): number =>
    sharesOf(view).reduce((sum, s) => sum + of(s), 0);
  let progress = slot === null ? progressOf(view) : `${progressOf(view)} for slot ${slot}`;
  if (serialTracked && units.quantity === 0) progress = 'scan its serials';
  if (countedAhead) {
    const taken = `${total((share) => countedOn(state, share))} of ${total((share) => share.expectedQty ?? 0)}`;
    progress = `${taken} taken. Put ${view.draft.quantity} in slot ${slot}`;
  }
  const opening = isFinished(line) ? `Correcting ${line.sku}` : heading;
  return [opening, progress, describeValues({ lot: units.lot })].filter(Boolean).join(' · ');
}

/** Counts goods on the lines that want them. In a walk, the card stays on its slot until that is confirmed. */
export function countGoods(view: LineView, goods: Goods, scan: Scan): Result {
  const { item, units } = goods;
  const lines = candidatesFor(view, goods);
  if (lines.length === 0) {
    const listed = linesWithinReach(view, item.client, item.sku).find((line) => isOpen(view.state, line));
    const reading = { ...scan.reading, text: units.lot ?? '' };
    return mismatch(view, { ...scan, reading }, 'Wrong lot', listed?.expectedLot ?? '');
  }
  const objection = refuseRepeat(view, units) ?? askIfExpired(view, item.sku, units);
  if (objection) return objection;

  const described = alreadyCounted(view, lines, goods);
  const shares = described ? [[described, null] as const] : shareOut(view, lines, units);
  const { taskId: inView } = lines.includes(view.line) ? view.line : shares[0]![0];
  let left: Result = { view };
  let current = view;
  for (const [line, share] of shares) {
    const moved = line.taskId === inView ? leaveFor(current, line) : { view: current };
    if (moved.feedback) left = moved;
    current = countOn(moved.view, line, goods, share);
  }
  const countedAhead = shares.some(([line]) => line.taskId !== inView);
  return afterLeaving(
    left,
    say(logged(current, scan, 'match'), 'right', answerTo(current, goods, countedAhead)),
  );
}
