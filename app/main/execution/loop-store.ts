import type { LineView } from '@warehouse/core/loop/line-view';
import { tryInput, type LoopInput } from '@warehouse/core/loop/loop';
import type { Feedback, Outcome } from '@warehouse/core/loop/outcome';
import { followTasks, resumeLoop, storedOf } from '@warehouse/core/loop/resume';
import { startWalk } from '@warehouse/core/loop/walk';
import type { Actor } from '@warehouse/core/model/member';
import type { TaskDetail } from '@warehouse/core/model/task';
import { workRefusal } from '@warehouse/core/task/task-state';
import { messageOf } from '@warehouse/core/text/words';
import type { NewOperation } from '@warehouse/core/wire/operations';
import { deepEqual, shallowEqual } from 'fast-equals';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import type { Work } from '@/services/work/work';
import { dropoutOf, type Dropout } from './dropouts';

export type Send = (input: LoopInput) => Promise<Outcome>;
export type SheetName = 'reason' | 'keypad' | 'binFull' | 'captured' | 'lines' | 'menu' | 'cart';

export interface LoopStore {
  /** The last line that could be worked. Null when there never was one. */
  view: LineView | null;
  /** False once no task is left to work on. */
  workable: boolean;
  dropouts: readonly Dropout[];
  feedback: Feedback | undefined;
  sheet: SheetName | null;
  /** What stands typed on the open sheet. A scan submits it first, so that it is not lost. */
  typed: LoopInput | null;
  /** The last input left no line to work. */
  done: boolean;
  /** The tasks were completed or left, and the screen is on its way out. */
  ended: boolean;
  /** Inputs apply one at a time, and what one confirms is stored before it shows. */
  send: Send;
  open(sheet: SheetName | null): void;
  /** Records the last operations, and ends the walk if there is one. */
  end(operations: NewOperation[]): Promise<void>;
  /** Takes in what the device has learnt about the tasks. */
  follow(): void;
}

export interface LoopScope {
  taskIds: readonly string[];
  isWalk: boolean;
  lineId?: string;
}

/** Sheets that list what has been scanned stay open for the next scan. */
const OUTLASTS_SCANS: (SheetName | null)[] = ['captured', 'cart'];

function failed(failure: unknown): Feedback {
  return { kind: 'wrong', message: messageOf(failure) };
}

export function createLoopStore(work: Work, member: Actor, scope: LoopScope): StoreApi<LoopStore> {
  const { taskIds, isWalk, lineId } = scope;
  const device = { member, codes: work.getCodes(), newId: work.newId, now: () => new Date().toISOString() };
  const oneAtATime = pLimit(1);
  // By task, what this loop last read or stored. Anything else is a task that joins, or another tab's work.
  const knownDrafts = new Map<string, unknown>();
  let leaving: Promise<Outcome> | null = null;

  function workableTasks(): TaskDetail[] {
    const tasks = taskIds.flatMap((id) => work.getTask(id) ?? []);
    return tasks.filter((task) => task.lines.length > 0 && !workRefusal(task, member.uid));
  }

  /** A view over the device's copies of the tasks. */
  function overLatest(
    shown: LineView | null,
    told: readonly Dropout[],
  ): Pick<LoopStore, 'view' | 'workable' | 'dropouts'> {
    const tasks = workableTasks();
    const dropouts = taskIds
      .filter((id) => !tasks.some((task) => task.id === id))
      .flatMap(
        (id) => told.find(({ taskId }) => taskId === id) ?? dropoutOf(work, member.uid, id, shown) ?? [],
      );
    let view = shown;
    for (const { taskId } of dropouts) knownDrafts.delete(taskId);
    if (tasks.some(({ id }) => knownDrafts.get(id) !== work.getDraft(id))) {
      for (const { id } of tasks) knownDrafts.set(id, work.getDraft(id));
      view = resumeLoop(
        startWalk(device, tasks, isWalk ? taskIds : []),
        work.getDraft,
        shown?.line.id ?? lineId,
      );
    } else if (shown && tasks.length > 0 && !shallowEqual(tasks, shown.walk.tasks)) {
      view = followTasks(shown, tasks);
    }
    return { view, workable: tasks.length > 0, dropouts: shallowEqual(dropouts, told) ? told : dropouts };
  }

  return createStore<LoopStore>((set, get) => {
    function show(view: LineView | null, change: Partial<LoopStore> = {}): void {
      const { view: before, dropouts } = get();
      const latest = overLatest(view, dropouts);
      const leftLine = latest.view?.line.id !== before?.line.id;
      const next = { ...get(), ...(leftLine && { sheet: null, typed: null }), ...change, ...latest };
      if (!shallowEqual(next, get())) set(next);
    }

    function catchUp(): void {
      if (!get().ended) show(get().view);
    }

    function saveDrafts(view: LineView): void {
      for (const task of view.walk.tasks) {
        const stored = storedOf(view, task);
        if (deepEqual(stored, knownDrafts.get(task.id))) continue;
        knownDrafts.set(task.id, stored);
        work.saveDraft(task.id, stored).catch((failure: unknown) => set({ feedback: failed(failure) }));
      }
    }

    async function apply(input: LoopInput): Promise<Outcome> {
      catchUp();
      const { view, workable, ended, sheet } = get();
      if (!workable || ended) return { view: view!, operations: [] };
      let outcome = tryInput(view!, input);
      try {
        if (outcome.operations.length > 0) await work.record(outcome.operations);
      } catch (failure) {
        outcome = { view: view!, operations: [], feedback: failed(failure) };
      }
      const closesSheet = input.type === 'scan' && !OUTLASTS_SCANS.includes(sheet);
      show(outcome.view, {
        feedback: outcome.feedback,
        done: outcome.opens === 'summary',
        ...(closesSheet && { sheet: null }),
        ...(outcome.opens === 'reason' && { sheet: 'reason' }),
      });
      if (get().workable) saveDrafts(get().view!);
      return outcome;
    }

    return {
      ...overLatest(null, []),
      feedback: undefined,
      sheet: null,
      typed: null,
      done: false,
      ended: false,
      send(input) {
        const { typed } = get();
        if (typed) set({ typed: null });
        if (typed && input.type === 'scan') void oneAtATime(apply, typed);
        if (input.type !== 'confirm' && input.type !== 'skip') return oneAtATime(apply, input);
        // Until the first tap is stored, the card still shows its line, so another tap cannot mean the next.
        return (leaving ??= oneAtATime(apply, input).finally(() => (leaving = null)));
      },
      open: (sheet) => set({ sheet, typed: null }),
      end: (operations) =>
        oneAtATime(async () => {
          await work.record(operations);
          set({ ended: true });
          if (isWalk) await work.saveWalk(null);
        }),
      follow: () => void oneAtATime(catchUp),
    };
  });
}
