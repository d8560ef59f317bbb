import type { Item } from '../model/catalogue';
import { codeKey } from '../model/fields';
import { isFinished, type TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import { CodeIndex } from '../scan/code-index';
import { itemCodes, locationCodes } from '../scan/lookup-keys';
import { findItem, findLocation } from '../task/lookup';
import { countFrom, newDraft, type Count, type Draft } from './draft';
import type { LoopState } from './loop-state';
import { quantityOf, totalsOf, type Totals } from './tally';
import { lineById, slotOf, taskOf, type Walk } from './walk';

export type Target = keyof Draft['verified'];

/** What a line waits for. `TRANSITIONS` says what each step means, and what can happen in it. */
export type Step = 'location' | 'item' | 'quantity' | 'serial' | 'destination' | 'tote' | 'finished';

/** One line as the operator meets it, with the whole loop behind it. */
export interface LineView {
  walk: Walk;
  state: LoopState;
  task: TaskDetail;
  line: TaskLine;
  /** The task's place on the cart, in a walk. */
  slot: number | null;
  draft: Draft & Count & Totals;
  step: Step;
  description: string;
  serialTracked: boolean;
  /** The codes that verify each target, the printed one first. None where the line has no such target. */
  codes: Record<Target, string[]>;
  /** The first target that is not verified yet. */
  unverified: Target | undefined;
  /** Every code that the device knows, with the barcodes that were linked on this task. */
  index: CodeIndex;
}

export type Loop = Pick<LineView, 'walk' | 'state'>;

/** The location step is passed over when the line has none, or the operator already stands there. */
export function draftOf({ drafts, standingAt }: LoopState, line: TaskLine): Draft {
  const draft = drafts[line.id] ?? newDraft(line);
  const there = !line.locationCode || standingAt === codeKey(line.locationCode);
  return there ? { ...draft, verified: { ...draft.verified, location: true } } : draft;
}

/** A line's quantity, with what is half-counted. */
export function countedOn({ drafts }: LoopState, line: TaskLine): number {
  const count = drafts[line.id]?.count;
  return count ? quantityOf(count.tally) : line.confirmedQty;
}

/** Whether a line is still to be worked, or has been opened for correction. */
export function isOpen({ drafts }: LoopState, line: TaskLine): boolean {
  return !isFinished(line) || line.id in drafts;
}

function placeCodes(task: TaskDetail, code: string | null): string[] {
  return code ? locationCodes(findLocation(task.locations, code) ?? { code, barcode: '' }) : [];
}

function goodsCodes({ links }: TaskDetail, { sku }: TaskLine, item: Item | undefined): string[] {
  const linked = links.filter((link) => codeKey(link.sku) === codeKey(sku)).map(({ barcode }) => barcode);
  return [...(item ? itemCodes(item) : [sku]), ...linked];
}

function stepOf(view: Omit<LineView, 'step'>): Step {
  const { state, line, draft, slot, serialTracked, unverified } = view;
  if (!isOpen(state, line)) return 'finished';
  if (unverified === 'location' || unverified === 'item') return unverified;
  const complete = (serialTracked ? draft.serials.length : draft.quantity) >= (line.expectedQty ?? 0);
  if (serialTracked && !complete) return 'serial';
  if (unverified) return unverified;
  if (slot !== null && complete) return 'tote';
  return serialTracked ? 'serial' : 'quantity';
}

export function viewLine({ walk, state }: Loop, line: TaskLine): LineView {
  const task = taskOf(walk, line);
  const item = findItem(task.items, line.sku) ?? walk.codes.itemBySku(line.sku, task.client);
  const stored = draftOf(state, line);
  const count = stored.count ?? countFrom(line);
  const destination = task.type === 'putaway' ? (count.destinationCode ?? line.destinationCode) : null;
  const codes = {
    location: placeCodes(task, line.locationCode),
    item: goodsCodes(task, line, item),
    destination: placeCodes(task, destination),
  };
  const targets: Target[] = ['location', 'item', 'destination'];
  const view = {
    walk,
    state,
    task,
    line,
    slot: slotOf(walk, task.id),
    draft: { ...stored, ...count, ...totalsOf(count.tally) },
    description: item?.description ?? '',
    serialTracked: item?.serialTracked ?? false,
    codes,
    unverified: targets.find((target) => codes[target].length > 0 && !stored.verified[target]),
    index: task.links.length > 0 ? new CodeIndex({ links: task.links }, walk.codes) : walk.codes,
  };
  return { ...view, step: stepOf(view) };
}

export function viewCurrent(loop: Loop): LineView {
  const line = lineById(loop.walk, loop.state.lineId) ?? loop.walk.lines[0];
  if (!line) throw new Error('A task with no lines cannot be worked');
  return viewLine(loop, line);
}

/** Every step is verified, and exactly the expected quantity is counted, so a scan can confirm the line. */
export function isExact({ step, line, draft, unverified, serialTracked }: LineView): boolean {
  const lacksSerials = serialTracked && draft.serials.length < draft.quantity;
  return step !== 'finished' && !unverified && !lacksSerials && draft.quantity === line.expectedQty;
}

/** The key of the location where the operator stands. Empty when none has been verified. */
export function placeOf({ state, line, step }: LineView): string {
  const unlocked = step !== 'location' && step !== 'finished';
  return unlocked && line.locationCode ? codeKey(line.locationCode) : (state.standingAt ?? '');
}
