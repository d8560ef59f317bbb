import type { ScanMode } from '../model/line';
import type { TaskDetail } from '../model/task';
import { viewCurrent } from './line-view';
import { nextLine, type LoopState } from './loop-state';
import { amend, confirm, refuse, skip, type Outcome } from './outcome';
import { takeCapture, type CapturedValue } from './take-capture';
import { takeScan } from './take-scan';

export type LoopInput =
  | { type: 'scan'; value: string; mode: ScanMode }
  | { type: 'capture'; values: readonly CapturedValue[]; mode: ScanMode }
  | { type: 'setQuantity'; quantity: number }
  | { type: 'stepQuantity'; by: 1 | -1 }
  | { type: 'remove'; list: 'serials' | 'capturedText'; entry: string }
  | { type: 'confirm'; reason?: string }
  | { type: 'skip' }
  | { type: 'edit' }
  | { type: 'goTo'; lineId: string };

/** The line-execution loop: one pure step, for all four task types and every input mode. */
export function advance(task: TaskDetail, state: LoopState, input: LoopInput, now: string): Outcome {
  if (input.type === 'goTo') return { state: { ...state, lineId: input.lineId } };
  const view = viewCurrent(task, state);
  const { draft } = view;
  if (input.type === 'edit') return amend(view, {});

  if (view.step === 'finished') {
    // Someone who looked back at a finished card and scans on means the next line.
    const next = input.type === 'scan' && nextLine(task, view.line.id);
    if (next) return advance(task, { ...state, lineId: next.id }, input, now);
    return refuse(view, 'This line is finished. Tap Edit to change it');
  }

  switch (input.type) {
    case 'scan':
      return takeScan(view, { value: input.value, mode: input.mode, at: now });
    case 'capture':
      return takeCapture(view, input.values, { mode: input.mode, at: now });
    case 'setQuantity':
    case 'stepQuantity':
      if (view.serialTracked) return refuse(view, 'This item is counted by its serials');
      return amend(view, {
        quantity: input.type === 'setQuantity' ? input.quantity : Math.max(0, draft.quantity + input.by),
      });
    case 'remove':
      return amend(view, { [input.list]: draft[input.list].filter((entry) => entry !== input.entry) });
    case 'confirm':
      return confirm(view, input.reason);
    case 'skip':
      return skip(view);
  }
}
