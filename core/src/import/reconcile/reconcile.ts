import type { Task } from '../../model/task';
import { lineKey, type WantedLine } from '../../task/replan-lines';
import type { Approvals } from '../../wire/import';
import type { OfferedLine } from '../../wire/import-preview';
import type { PlannedLine, PlannedTask } from '../plan-import';
import { lineDifferences, otherDifferences } from './differences';
import {
  type EarlierTask,
  offeredLines,
  takeAccepted,
  takeAsBefore,
  type Taken,
  takenLines,
} from './follow-up';
import { compareLines, exactKey, type ListedLine, takerOf } from './lines';

/** A line of an updated task: from the file, or kept as it is. */
export type UpdatedLine = WantedLine & Partial<PlannedLine>;

/** What an import does about one task of its file. */
export interface Decision {
  planned: PlannedTask;
  /** The stored task that it was held against. */
  existing?: Task;
  /** Whether the file asks for anything that this task does not have. */
  differs: boolean;
  offer?: keyof Approvals;
  /** What an update would change, in words. */
  differences?: string[];
  offered?: OfferedLine[];

  create?: { lines: PlannedLine[]; followsId?: string };
  update?: { lines: UpdatedLine[]; unwantedIds: string[] } & Partial<
    Pick<Task, 'dueAt' | 'details' | 'lostRows'>
  >;
  /** When the task that is created or updated is a follow-up. */
  taken?: Taken;
  /** The lines that `update` drops because their status is cancelled. */
  dropped?: ListedLine[];
  cancel?: Task[];
  onHold?: boolean;
}

function isApproved(approval: Approvals['update'], { row }: PlannedTask): boolean {
  return Array.isArray(approval) ? approval.includes(row) : Boolean(approval);
}

export function isUnfinished(task: Task): boolean {
  return task.status !== 'completed' && task.status !== 'cancelled';
}

/** Whether a task was made from these very lines. */
export function cameFrom(
  { task, listed, taken }: EarlierTask,
  { lines, lostRows, partial }: PlannedTask,
): boolean {
  // A skipped row may be any of the task's other lines. But beside rows that were shipped, the rest is a backorder.
  const mayHaveMore = task.status === 'completed' ? lostRows.length > 0 : partial;
  const count = (taken ?? listed).length;
  if (mayHaveMore ? count < lines.length : count !== lines.length) return false;
  const take = takerOf(taken?.map(([key]) => key) ?? listed.map(exactKey), (key) => key);
  return lines.every((line) => take(exactKey(line)));
}

/** A cancelled row may have lost its bin and lot, and then stands for its item wherever that is. */
function cancelledAmong(lines: ListedLine[], { cancelled }: PlannedTask): ListedLine[] {
  if (cancelled.length === 0) return [];
  const keys = new Set(cancelled.map(lineKey));
  const unplaced = { locationCode: '', destinationCode: null, expectedQty: null };
  return lines.filter((line) => keys.has(lineKey(line)) || keys.has(lineKey({ ...unplaced, sku: line.sku })));
}

/** A file against the task that is being worked under its reference. */
function decideUnfinished(
  planned: PlannedTask,
  current: EarlierTask,
  completed: EarlierTask[],
  approvals: Approvals,
): Decision {
  const { task, listed } = current;
  const onHold = planned.onHold === task.onHold ? undefined : planned.onHold;
  const unchanged: Decision = { planned, existing: task, differs: false, onHold };
  const taken = current.taken && takeAsBefore(planned.lines, offeredLines(planned, completed), current.taken);
  const wanted = taken ? takenLines(planned.lines, taken) : planned.lines;
  const { pairs, absent } = compareLines(listed, wanted);

  const dropped = new Set(cancelledAmong(absent, planned));
  const remaining = listed.filter((line) => !dropped.has(line));
  if (wanted.length === 0 && remaining.length === 0)
    return { ...unchanged, onHold: undefined, cancel: [task] };
  // A status needs no approval. But a task keeps its last line until the update that brings its new ones.
  const byStatus =
    dropped.size > 0 && remaining.length > 0
      ? { update: { lines: remaining, unwantedIds: [...dropped].map(({ id }) => id) }, dropped: [...dropped] }
      : undefined;
  // The file that the completed task came from says nothing new of its follow-up.
  if (
    wanted.length === 0 ||
    (!cameFrom(current, planned) && completed.some((earlier) => cameFrom(earlier, planned)))
  ) {
    return { ...unchanged, ...byStatus };
  }

  const kept = planned.partial ? absent.filter((line) => !dropped.has(line)) : [];
  const unwanted = absent.filter((line) => (dropped.has(line) ? !byStatus : !planned.partial));
  const { dueAt, details, lostRows } = planned;
  const differences = [
    ...lineDifferences({ pairs, absent: unwanted }, task),
    ...otherDifferences(planned, task),
  ];
  if (differences.length === 0) return { ...unchanged, ...byStatus };
  const changed: Decision = { ...unchanged, ...byStatus, differs: true, offer: 'update', differences };
  if (!isApproved(approvals.update, planned)) return changed;
  const lines = [...pairs.map(({ line, stored }) => ({ ...line, id: stored?.id })), ...kept];
  const unwantedIds = (planned.partial ? [...dropped] : absent).map(({ id }) => id);
  return { ...changed, differs: false, taken, update: { lines, unwantedIds, dueAt, details, lostRows } };
}

/** A file against an order of which some task is completed and none is being worked. */
function decideCompleted(
  planned: PlannedTask,
  earlier: EarlierTask[],
  completed: EarlierTask[],
  approvals: Approvals,
): Decision {
  const existing = completed[0]!.task;
  const differs = !earlier.some((task) => cameFrom(task, planned));
  const offered = offeredLines(planned, completed).map((line) =>
    differs ? line : { ...line, suggested: 'none' as const },
  );
  const decision: Decision = { planned, existing, differs, offer: 'followUp', offered };
  const taken = takeAccepted(planned.lines, offered, approvals.followUp);
  const lines = takenLines(planned.lines, taken);
  return lines.length > 0
    ? { ...decision, differs: false, taken, create: { lines, followsId: existing.id } }
    : decision;
}

/** Holds a file's task against the stored tasks with its type, reference and client, which come newest first. */
export function decide(planned: PlannedTask, earlier: EarlierTask[], approvals: Approvals): Decision {
  const unfinished = earlier.filter(({ task }) => isUnfinished(task));
  const completed = earlier.filter(({ task }) => task.status === 'completed');
  const existing = (unfinished[0] ?? earlier[0])?.task;
  const unchanged: Decision = { planned, existing, differs: false };
  const isCancelled = planned.lines.length === 0;

  if (unfinished[0]) {
    if (isCancelled && !planned.partial) return { ...unchanged, cancel: unfinished.map(({ task }) => task) };
    // There are two when a task was reopened after it was followed up.
    const current = (unfinished[1] && unfinished.find((task) => cameFrom(task, planned))) ?? unfinished[0];
    return decideUnfinished(planned, current, completed, approvals);
  }
  if (isCancelled) return { ...unchanged, differs: existing?.status === 'completed' };
  if (completed[0]) return decideCompleted(planned, earlier, completed, approvals);

  const create = { lines: planned.lines };
  if (!earlier.some((task) => cameFrom(task, planned))) return { planned, differs: false, create };
  return isApproved(approvals.restore, planned)
    ? { planned, differs: false, create }
    : { ...unchanged, offer: 'restore' };
}

export function changesAnything({ create, update, cancel, onHold }: Decision): boolean {
  return Boolean(create ?? update ?? cancel) || onHold !== undefined;
}
