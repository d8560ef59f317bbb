import { isFinished, type TaskLine } from '../model/line';
import type { TaskDetail } from '../model/task';
import { itemCodes, locationCodes } from '../scan/matching';
import { findItem, findLocation } from '../task/lookup';
import { draftOf, storedDraft, type Draft, type LoopState, type Step } from './loop-state';

export type Target = keyof Draft['verified'];

/** One line as the operator meets it. */
export interface LineView {
  task: TaskDetail;
  state: LoopState;
  line: TaskLine;
  draft: Draft;
  step: Step;
  description: string;
  serialTracked: boolean;
  /** The codes that verify each target, the printed one first. None where the line has no such target. */
  codes: Record<Target, string[]>;
  /** The first target that is not verified yet. */
  unverified: Target | undefined;
}

function placeCodes(task: TaskDetail, code: string | null): string[] {
  return code ? locationCodes(findLocation(task.locations, code) ?? { code, barcode: '' }) : [];
}

export function viewLine(task: TaskDetail, state: LoopState, line: TaskLine): LineView {
  const item = findItem(task.items, line.sku);
  const serialTracked = item?.serialTracked ?? false;
  const stored = draftOf(state, line);
  const draft = serialTracked ? { ...stored, quantity: stored.serials.length } : stored;
  const codes = {
    location: placeCodes(task, line.locationCode),
    item: item ? itemCodes(item) : [line.sku],
    destination: placeCodes(task, task.type === 'putaway' ? line.destinationCode : null),
  };
  const targets: Target[] = ['location', 'item', 'destination'];
  const unverified = targets.find((target) => codes[target].length > 0 && !draft.verified[target]);

  let step: Step = unverified ?? (serialTracked ? 'serial' : 'quantity');
  if (step === 'destination' && serialTracked && draft.quantity < (line.expectedQty ?? 0)) step = 'serial';
  if (isFinished(line) && !storedDraft(state, line)) step = 'finished';
  return {
    task,
    state,
    line,
    draft,
    step,
    description: item?.description ?? '',
    serialTracked,
    codes,
    unverified,
  };
}

export function viewCurrent(task: TaskDetail, state: LoopState): LineView {
  const line = task.lines.find(({ id }) => id === state.lineId) ?? task.lines[0];
  if (!line) throw new Error('A task with no lines cannot be worked');
  return viewLine(task, state, line);
}
