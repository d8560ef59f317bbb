import { isFinished } from '../model/line';
import type { TaskDetail } from '../model/task';
import { isUnconfirmed } from './draft';
import { viewCurrent, type LineView } from './line-view';
import { hasOrphans } from './list-changes';
import type { LoopState } from './loop-state';
import { nextLine } from './other-lines';
import { withState } from './outcome';
import { readStored, type StoredDrafts } from './stored-drafts';
import { lineById, withTasks, type Walk } from './walk';

// Taking the loop up from what the device stored, storing it, and following the tasks as they change.

const FRESH: LoopState = {
  lineId: '',
  drafts: {},
  standingAt: null,
  replanned: {},
  label: null,
  question: null,
  waiting: null,
  chosenReadings: new Map(),
  acceptedExpiries: [],
  notSerials: [],
  operations: [],
};

function atLineToWork(view: LineView): LineView {
  return withState(view, { lineId: ((view.step === 'finished' && nextLine(view)) || view.line).id });
}

/** Takes up a walk where it was left, or at the line that was asked for. */
export function resumeLoop(walk: Walk, storedFor: (taskId: string) => unknown, lineId?: string): LineView {
  const state: LoopState = { ...FRESH, drafts: {}, replanned: {} };
  for (const task of walk.tasks) {
    const stored = readStored(task, storedFor(task.id));
    if (!stored) continue;
    if (stored.lineId !== null)
      Object.assign(state, { lineId: stored.lineId, standingAt: stored.standingAt });
    for (const [id, draft] of Object.entries(stored.drafts)) {
      const line = lineById(walk, id);
      if (!line || !isFinished(line) || isUnconfirmed(line, draft)) state.drafts[id] = draft;
    }
    if (stored.replannedAt === task.replannedAt) continue;
    state.replanned[task.id] = task.lines.map((line) => ({ ...line, ...stored.drafts[line.id]?.seen }));
  }
  const view = followTasks(viewCurrent({ walk, state }), walk.tasks);
  return lineId && lineById(walk, lineId) ? withState(view, { lineId }) : atLineToWork(view);
}

/** What a device stores for one task of the walk. */
export function storedOf({ state, task: inView }: LineView, task: TaskDetail): StoredDrafts {
  const drafts = Object.entries(state.drafts).filter(([, { seen }]) => seen.taskId === task.id);
  return {
    version: 2,
    lineId: task.id === inView.id ? state.lineId : null,
    standingAt: task.id === inView.id ? state.standingAt : null,
    replannedAt: task.id in state.replanned ? null : task.replannedAt,
    drafts: Object.fromEntries(drafts),
  };
}

/** The loop over newer copies of its tasks. A task that is left out has dropped out, and its drafts with it. */
export function followTasks(shown: LineView, tasks: readonly TaskDetail[]): LineView {
  const walk = withTasks(shown.walk, tasks);
  const state = { ...shown.state };
  if (shown.walk.tasks.some((task) => !tasks.some(({ id }) => id === task.id))) {
    const kept = Object.entries(state.drafts).filter(([, { seen }]) =>
      tasks.some(({ id }) => id === seen.taskId),
    );
    state.drafts = Object.fromEntries(kept);
  }
  for (const task of tasks) {
    const before = shown.walk.tasks.find(({ id }) => id === task.id);
    if (!before || task.id in state.replanned) continue;
    if (before.replannedAt !== task.replannedAt || hasOrphans({ walk, state }, task.id)) {
      state.replanned = { ...state.replanned, [task.id]: before.lines };
    }
  }
  if (lineById(walk, shown.line.id)) return viewCurrent({ walk, state: { ...state, lineId: shown.line.id } });

  const onward = shown.walk.lines.slice(shown.walk.route.byId.get(shown.line.id));
  const lineId = onward.find(({ id }) => lineById(walk, id))?.id ?? '';
  return atLineToWork(
    viewCurrent({ walk, state: { ...state, lineId, label: null, question: null, waiting: null } }),
  );
}
