import type { TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import { toPutBack } from '../task/changed-list';
import type { Draft } from './draft';
import { countedOn, type LineView, type Loop } from './line-view';
import { record, withoutDraft, withState } from './outcome';
import { quantityOf } from './tally';
import { lineById } from './walk';

/** Units of an item, and the bin that they came from. */
export interface Stock extends Pick<TaskLine, 'sku' | 'locationCode'> {
  quantity: number;
}

/** What an import did to a task while it was being worked. */
export interface ListChange {
  task: TaskDetail;
  /** Each line that is new, gone, or wants another quantity. `undefined` stands for "not on the list". */
  lines: (Omit<Stock, 'quantity'> & { from?: number | null; to?: number | null })[];
  /** Goods in the operator's hands that the list no longer wants. */
  unwanted: Stock[];
}

/** Counts on lines that the list no longer has. */
function orphans({ walk, state }: Loop, taskId: string): [lineId: string, draft: Draft, quantity: number][] {
  return Object.entries(state.drafts).flatMap(([id, draft]) => {
    const gone = draft.seen.taskId === taskId && !lineById(walk, id);
    return gone ? [[id, draft, quantityOf(draft.count?.tally ?? [])]] : [];
  });
}

/** Stock that arrived or was found is a fact whatever the list says. Stock that was taken can go back. */
export function keepsUnwanted({ type }: TaskDetail): boolean {
  return type === 'receiving' || type === 'count';
}

function surplusOf(view: LineView, task: TaskDetail, lowered: TaskLine[]): Stock[] {
  if (keepsUnwanted(task)) return [];
  const halfCounted = lowered
    .filter(({ id }) => view.state.drafts[id]?.count)
    .map((line) => ({ ...line, quantity: countedOn(view.state, line) - (line.expectedQty ?? 0) }));
  const confirmed = toPutBack(task).filter(({ line }) => !halfCounted.some(({ id }) => id === line.id));
  return [...confirmed.map(({ line, quantity }) => ({ ...line, quantity })), ...halfCounted];
}

/** The first change that the operator has not read yet. */
export function unreadChange(view: LineView): ListChange | null {
  const { walk, state } = view;
  const task = walk.tasks.find(({ id }) => id in state.replanned);
  if (!task) return null;
  const gone = orphans(view, task.id);
  const before = new Map<string, Draft['seen']>([
    ...gone.map(([id, { seen }]) => [id, seen] as const),
    ...state.replanned[task.id]!.map((line) => [line.id, line] as const),
  ]);
  const changed = task.lines.filter(({ id, expectedQty }) => before.get(id)?.expectedQty !== expectedQty);
  const removed = [...before].filter(([id]) => !lineById(walk, id));
  const lines = [
    ...changed.map((line) => ({ ...line, from: before.get(line.id)?.expectedQty, to: line.expectedQty })),
    ...removed.map(([, line]) => ({ ...line, from: line.expectedQty })),
  ];
  const inHand = [
    ...surplusOf(view, task, changed),
    ...gone.map(([, { seen }, quantity]) => ({ ...seen, quantity })),
  ];
  return { task, lines, unwanted: inHand.filter(({ quantity }) => quantity > 0) };
}

/** Whether a count has lost its line, which the operator must be told before it can go. */
export function hasOrphans(loop: Loop, taskId: string): boolean {
  return orphans(loop, taskId).some(([, , quantity]) => quantity > 0);
}

/** The operator has read the change. A count whose line is gone becomes an added line, or has been put back. */
export function acknowledge(read: LineView, taskId: string): LineView {
  const task = read.walk.tasks.find(({ id }) => id === taskId);
  let view = read;
  for (const [id, draft, quantity] of orphans(read, taskId)) {
    view = withoutDraft(view, id);
    if (!task || !keepsUnwanted(task) || quantity === 0) continue;
    const { sku, locationCode } = draft.seen;
    const lineId = view.walk.device.newId();
    view = record(view, { kind: 'addLine', taskId, lineId, sku, locationCode });
    view = withState(view, { drafts: { ...view.state.drafts, [lineId]: draft } });
  }

  const { [taskId]: _read, ...replanned } = view.state.replanned;
  const drafts = Object.entries(view.state.drafts).map(([id, draft]): [string, Draft] => {
    const { expectedQty } = lineById(view.walk, id) ?? draft.seen;
    if (draft.seen.taskId !== taskId || draft.seen.expectedQty === expectedQty) return [id, draft];
    // A reason that was given for the old quantity may not fit the new one.
    return [id, { ...draft, seen: { ...draft.seen, expectedQty }, reason: null }];
  });
  return withState(view, { replanned, drafts: Object.fromEntries(drafts) });
}
