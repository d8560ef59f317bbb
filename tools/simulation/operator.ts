import { countFrom, newDraft } from '@warehouse/core/loop/draft';
import type { StoredDrafts } from '@warehouse/core/loop/stored-drafts';
import { isFinished, type TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import { claimRefusal, workRefusal } from '@warehouse/core/task/task-state';
import type { NewOperation } from '@warehouse/core/wire/operations';
import type { ActiveSession } from '@/services/session/session-manager';
import { startWalk } from '@/services/walks/start-walk';
import type { App, Device } from './app';
import type { Entry } from './ledger';
import { canSignIn, expected, type World } from './world';

/** A member at work in one app. */
interface Shift extends ActiveSession, World {
  device: Device;
}

function enter(shift: Shift, taskId: string, lineId: string, isHalfCount: boolean): Entry {
  const { random, ledger, device, member } = shift;
  const confirmedQty = isHalfCount ? 1 : random.below(4);
  const serials = confirmedQty > 0 && random.chance(0.15) ? [`SN${random.below(3)}`] : [];
  return ledger.add({
    device,
    uid: member.uid,
    taskId,
    lineId,
    entered: { confirmedQty, serials },
    isHalfCount,
  });
}

function noteOutcome(entries: Entry[], saving: Promise<void>): void {
  saving.then(
    () => entries.forEach((entry) => (entry.outcome = 'saved')),
    (error: unknown) => {
      for (const entry of entries) entry.outcome = 'rejected';
      expected(error);
    },
  );
}

/** Confirms lines in one go, after the operations that they need. */
function confirm(shift: Shift, lines: Pick<TaskLine, 'taskId' | 'id'>[], first: NewOperation[] = []): void {
  const entries = lines.map(({ taskId, id }) => enter(shift, taskId, id, false));
  const confirmations = entries.map(({ taskId, lineId, entered, mark }): NewOperation => ({
    kind: 'confirm',
    taskId,
    lineId,
    ...entered,
    exceptionReason: 'other: simulated',
    capturedText: [mark],
    skipped: shift.random.chance(0.1),
  }));
  noteOutcome(entries, shift.work.record([...first, ...confirmations]));
}

function nextLine({ random }: Shift, { lines }: TaskDetail): TaskLine {
  return (random.chance(0.7) && lines.find((line) => !isFinished(line))) || random.pick(lines)!;
}

function withdrawHalfCounts({ ledger, device, member, work }: Shift, taskId: string): void {
  const inView = (mark: string): boolean => JSON.stringify(work.getDraft(taskId)).includes(`"${mark}"`);
  for (const entry of ledger.entries) {
    const isOwn = entry.device === device && entry.uid === member.uid && entry.taskId === taskId;
    if (isOwn && entry.isHalfCount && !entry.arrival && inView(entry.mark)) entry.withdrawn = true;
  }
}

const ON_A_TASK = {
  confirm: (shift, task) => confirm(shift, [nextLine(shift, task)]),
  halfCount(shift, task) {
    const line = nextLine(shift, task);
    withdrawHalfCounts(shift, task.id);
    const entry = enter(shift, task.id, line.id, true);
    const count = countFrom({ ...entry.entered, lots: [], containers: [], capturedText: [entry.mark] });
    const drafts = { [line.id]: { ...newDraft(line), count } };
    const stored: StoredDrafts = { version: 2, lineId: line.id, standingAt: null, replannedAt: null, drafts };
    noteOutcome([entry], shift.work.saveDraft(task.id, stored));
  },
  addLine(shift, task) {
    const { id: fromId, sku, taskId } = nextLine(shift, task);
    const split = task.type === 'putaway' ? { fromId, quantity: 1 } : null;
    const lineId = shift.work.newId();
    confirm(shift, [{ taskId, id: lineId }], [{ kind: 'addLine', taskId, lineId, sku, split }]);
  },
  release: ({ work }, { id }) => work.release(id).catch(expected),
  complete(shift, { id }) {
    // The Summary has the operator discard a half count before it lets them complete.
    withdrawHalfCounts(shift, id);
    Promise.all([
      shift.work.saveDraft(id, null),
      shift.work.record([{ kind: 'complete', taskId: id }]),
    ]).catch(expected);
  },
} satisfies Record<string, (shift: Shift, task: TaskDetail) => unknown>;

/** Starts a walk, confirms a stop for all of its orders, or ends it. */
function walk(shift: Shift): void {
  const { work, member, random, count } = shift;
  const cart = work.getWalk();
  if (!cart) {
    const request = { operationId: work.newId(), size: 2 + random.below(2) };
    return void startWalk(shift, request).then(() => count('walks'), expected);
  }
  const tasks = cart.taskIds
    .flatMap((id) => work.getTask(id) ?? [])
    .filter((task) => !workRefusal(task, member.uid));
  if (tasks.length > 0 && random.chance(0.7))
    return confirm(
      shift,
      tasks.map((task) => nextLine(shift, task)),
    );
  const isDone = (task: TaskDetail): boolean => task.lines.every(isFinished) && !work.getDraft(task.id);
  const endings = tasks.map((task): NewOperation => ({
    kind: isDone(task) ? 'complete' : 'release',
    taskId: task.id,
  }));
  for (const task of tasks.filter(isDone)) withdrawHalfCounts(shift, task.id);
  Promise.all([work.record(endings), work.saveWalk(null)]).catch(expected);
}

function dismiss({ work, ledger }: Shift): void {
  const taskId = work.getQueue().find(({ refusal }) => refusal !== null)?.operation.taskId;
  if (taskId === undefined) return;
  for (const { operation, refusal } of work.getQueue())
    if (operation.taskId === taskId && refusal !== null) ledger.dismissed.add(operation.operationId);
  void work.dismiss(taskId);
}

/** Has whoever holds the device do one thing. */
export async function operate(world: World, app: App): Promise<void> {
  const { random, taskIds } = world;
  const { session, device } = app;
  if (!session) {
    const member = random.pick(device.members)!;
    return canSignIn(world, member) ? app.signIn(world.warehouse, member) : undefined;
  }
  const shift = { ...world, ...session, device };
  const { work, member } = session;
  const task = random.pick(work.getCachedTasks().filter((cached) => !claimRefusal(cached, member.uid)));

  const action = random.weighted({ work: 20, open: 3, claim: 1, walk: 3, dismiss: 1 });
  if (action === 'dismiss') dismiss(shift);
  else if (action === 'walk') walk(shift);
  else if (action === 'open' || !task) work.watchTask(random.pick(taskIds)!)();
  else if (action === 'claim' || workRefusal(task, member.uid)) work.claim(task.id).catch(expected);
  else {
    const addLine = task.type === 'picking' ? 0 : 3;
    void ON_A_TASK[random.weighted({ confirm: 12, halfCount: 3, addLine, complete: 3, release: 1 })](
      shift,
      task,
    );
  }
}
