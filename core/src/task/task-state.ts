import type { Actor } from '../model/member';
import type { Task, TaskStatus } from '../model/task';
import { invalid, Refusal } from '../wire/refusal';

// Each change returns the task as it then stands, or throws a Refusal. Storing it and raising its
// revision are the caller's part.

/** Published, and neither completed nor cancelled. */
export function isUnderWay({ status }: Pick<Task, 'status'>): boolean {
  return status === 'open' || status === 'in_progress';
}

export function isWorkable(task: Pick<Task, 'status' | 'onHold'>): boolean {
  return isUnderWay(task) && !task.onHold;
}

const STATE: Record<TaskStatus, string> = {
  draft: 'This task is still a draft',
  open: 'This task has no confirmed line',
  in_progress: 'This task is in progress',
  completed: 'This task is completed',
  cancelled: 'This task was cancelled',
};

const ON_HOLD = 'This task is on hold';

function lockRefusal(task: Task, uid: string): Refusal | null {
  if (task.assigneeUid === null || task.assigneeUid === uid) return null;
  return new Refusal(409, `In progress by ${task.assigneeName ?? 'someone else'}`);
}

/** Why a member cannot take a task now, or null when they can. */
export function claimRefusal(task: Task, uid: string): Refusal | null {
  if (!isUnderWay(task)) return new Refusal(409, STATE[task.status]);
  return task.onHold ? new Refusal(409, ON_HOLD) : lockRefusal(task, uid);
}

function takenRefusal(task: Task, uid: string): Refusal | null {
  return task.takenFrom.includes(uid) ? new Refusal(409, 'A supervisor released this task') : null;
}

/** Why a member cannot work on a task's lines now, or null when they can. */
export function workRefusal(task: Task, uid: string): Refusal | null {
  return claimRefusal(task, uid) ?? takenRefusal(task, uid);
}

function withHolder<T extends Task>(task: T, holder: Actor | null): T {
  return {
    ...task,
    assigneeUid: holder?.uid ?? null,
    assigneeName: holder?.displayName ?? null,
    takenFrom: task.takenFrom.filter((uid) => uid !== holder?.uid),
  };
}

/** Gives the very same task when the member already holds it. */
export function claimTask<T extends Task>(task: T, actor: Actor, now: string): T {
  const refusal = claimRefusal(task, actor.uid);
  if (refusal) throw refusal;
  return task.assigneeUid === actor.uid ? task : { ...withHolder(task, actor), workedAt: now };
}

/** The holder gives a task up, also while it is on hold. */
export function releaseTask<T extends Task>(task: T, actor: Actor): T {
  const refusal = isUnderWay(task) ? lockRefusal(task, actor.uid) : new Refusal(409, STATE[task.status]);
  if (refusal) throw refusal;
  return task.assigneeUid === null ? task : withHolder(task, null);
}

/** A supervisor gives a task to anyone, or to nobody. An operator can only take it or release it. */
export function assignTask<T extends Task>(task: T, assignee: Actor | null, actor: Actor): T {
  if (actor.role !== 'supervisor') {
    if (!assignee) return releaseTask(task, actor);
    if (assignee.uid !== actor.uid) throw new Refusal(403, 'Only a supervisor can assign a task');
    const refusal = claimRefusal(task, actor.uid);
    if (refusal) throw refusal;
  } else if (!isUnderWay(task) && task.status !== 'draft') {
    throw new Refusal(409, STATE[task.status]);
  }
  const { assigneeUid: holder, takenFrom } = task;
  const taken = holder !== null && holder !== actor.uid && isUnderWay(task);
  return withHolder(taken ? { ...task, takenFrom: [...takenFrom, holder] } : task, assignee);
}

/** The changes that someone can ask for. Open becomes in progress by the first confirmed line alone. */
const MOVES: Record<TaskStatus, { from: TaskStatus[]; words: string }> = {
  draft: { from: [], words: 'made a draft again' },
  open: { from: ['draft'], words: 'published' },
  in_progress: { from: ['completed'], words: 'reopened' },
  completed: { from: ['in_progress'], words: 'completed' },
  cancelled: { from: ['draft', 'open', 'in_progress'], words: 'cancelled' },
};

export function canMove({ status }: Pick<Task, 'status'>, to: TaskStatus): boolean {
  return MOVES[to].from.includes(status);
}

/** Publishes, completes, reopens or cancels. Asking for the state that a task is in changes nothing. */
export function moveTask<T extends Task>(task: T, to: TaskStatus, actor: Actor, now: string): T {
  const { words } = MOVES[to];
  if (actor.role !== 'supervisor') {
    if (to !== 'completed') throw new Refusal(403, `A task can be ${words} only by a supervisor`);
    const refusal = lockRefusal(task, actor.uid) ?? takenRefusal(task, actor.uid);
    if (refusal) throw refusal;
  }
  if (task.status === to) return task;
  if (!canMove(task, to)) throw new Refusal(409, `${STATE[task.status]}, so it cannot be ${words}`);
  if (to === 'open' && task.lineCount === 0) throw invalid('lines', 'Add a line before publishing');
  if (to === 'completed' && task.onHold) throw new Refusal(409, ON_HOLD);
  const left = task.lineCount - task.finishedCount;
  if (to === 'completed' && left > 0) {
    throw new Refusal(409, `${left} ${left === 1 ? 'line is' : 'lines are'} not finished`);
  }
  return {
    // A reopened task is free, so that the supervisor or any operator can correct it.
    ...(to === 'in_progress' ? withHolder(task, null) : task),
    status: to,
    onHold: task.onHold && to !== 'cancelled',
    publishedAt: to === 'open' ? now : task.publishedAt,
    completedAt: to === 'completed' ? now : null,
    exportedAt: null,
  };
}

type Terms = Partial<Pick<Task, 'dueAt' | 'onHold' | 'hidesExpected'>>;

/** A supervisor sets when an unfinished task is due, holds it back, or hides a count's expected quantities. */
export function setTaskTerms<T extends Task>(task: T, terms: Terms, actor: Actor): T {
  if (Object.values(terms).every((value) => value === undefined)) return task;
  if (actor.role !== 'supervisor') throw new Refusal(403, 'Only a supervisor can do this');
  if (!isUnderWay(task) && task.status !== 'draft') throw new Refusal(409, STATE[task.status]);
  const { dueAt = task.dueAt, onHold = task.onHold, hidesExpected = task.hidesExpected } = terms;
  if (hidesExpected && task.type !== 'count') {
    throw invalid('hidesExpected', 'Only a count can hide its expected quantities');
  }
  return { ...task, dueAt, onHold, hidesExpected };
}
