import type { ConflictNote } from '@warehouse/core/model/line';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { effectOf, type LineSource } from '@warehouse/core/task/apply-operation';
import type { BatchResult } from '@warehouse/core/wire/operations';
import { Refusal } from '@warehouse/core/wire/refusal';
import { now } from '../clock';
import { byId } from '../database/bulk';
import type { LineRow } from '../tasks/tables';
import type { OperationRow } from './tables';
import { missing } from '../http/errors';
import { canSee } from '../tasks/queries';
import { toLine, withLine } from '../tasks/rows';
import { revised, revisedIfChanged } from '../tasks/store';
import { receiptKey, type Step, type Submission, type Workset } from './workset';

interface Outcome {
  refusal: Refusal | null;
  conflict: ConflictNote | null;
}

export interface Applied {
  /** One for each step. */
  outcomes: Outcome[];
  updates: BatchResult['updates'];
}

function targetOf(step: Step): string {
  return step.kind === 'confirm' ? step.lineId : step.taskId;
}

function taskOf(work: Workset, member: Member, step: Step): Task | undefined {
  const task = work.tasks.get(step.taskId ?? work.lines.get(targetOf(step))?.taskId ?? '');
  return task && canSee(member, task) ? task : undefined;
}

function putTask(work: Workset, task: Task): void {
  if (work.tasks.get(task.id) === task) return;
  work.tasks.set(task.id, task);
  work.unsaved.tasks.set(task.id, task);
}

function putLine(work: Workset, row: LineRow): void {
  work.lines.set(row.id, row);
  work.unsaved.lines.set(row.id, row);
}

function otherSerials(work: Workset, { id, taskId }: LineRow): string[] {
  return [...work.lines.values()]
    .filter((other) => other.taskId === taskId && other.id !== id)
    .flatMap((other): string[] => JSON.parse(other.serials));
}

/** Throws a Refusal before it changes anything. */
function perform(work: Workset, actor: Member, step: Step, time: string): ConflictNote | null {
  const task = taskOf(work, actor, step);
  if (step.kind === 'addLine') throw new Refusal(422, 'This server cannot add a line');
  const row = step.kind === 'confirm' ? work.lines.get(step.lineId) : undefined;
  if (!task) throw missing(step.kind === 'confirm' ? 'line' : 'task');
  const source: LineSource = {
    find: () => (row?.taskId === task.id ? toLine(row) : undefined),
    nextLineNo: () => task.lineCount + 1,
    serialFacts: (_line, serials) => ({
      serialTracked: work.serialTrackedItems.has(row!.itemId),
      otherSerials: serials.length > 0 ? otherSerials(work, row!) : [],
    }),
  };
  const effect = effectOf(task, source, { ...step, taskId: task.id }, actor, time);
  putTask(work, row ? revised(effect.task) : revisedIfChanged(task, effect.task));
  for (const line of effect.lines) putLine(work, withLine(row!, line));
  return effect.conflict;
}

function attempt(work: Workset, actor: Member, step: Step, time: string): Outcome {
  try {
    return { refusal: null, conflict: perform(work, actor, step, time) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error, conflict: null };
    throw error;
  }
}

function replay({ kind, targetId, refusalStatus, refusal, conflict }: OperationRow, step: Step): Outcome {
  if (kind !== step.kind || targetId !== targetOf(step)) {
    return {
      refusal: new Refusal(409, 'This operationId was already used for another change'),
      conflict: null,
    };
  }
  return {
    refusal: refusalStatus && refusal ? new Refusal(refusalStatus, refusal) : null,
    conflict: conflict ? JSON.parse(conflict) : null,
  };
}

function applyOnce(work: Workset, member: Member, step: Step, remembersRefusals: boolean): Outcome {
  const key = receiptKey(member.uid, step.operationId);
  const earlier = work.receipts.get(key);
  if (earlier) return replay(earlier, step);

  const receivedAt = now();
  const outcome = attempt(work, member, step, receivedAt);
  if (outcome.refusal && !remembersRefusals) return outcome;
  const receipt: OperationRow = {
    uid: member.uid,
    operationId: step.operationId,
    kind: step.kind,
    targetId: targetOf(step),
    refusalStatus: outcome.refusal?.status ?? null,
    refusal: outcome.refusal?.message ?? null,
    conflict: outcome.conflict && JSON.stringify(outcome.conflict),
    scanEvents: JSON.stringify(step.kind === 'confirm' ? step.scanEvents : []),
    receivedAt,
  };
  work.receipts.set(key, receipt);
  work.unsaved.receipts.push(receipt);
  return outcome;
}

/** Applies a submission's steps in order. Null when its member was removed while it waited. */
export function applySubmission(work: Workset, submission: Submission): Applied | null {
  const member = work.members.get(submission.member.uid);
  if (!member) return null;
  const { steps, remembersRefusals } = submission;
  const before = byId(steps.flatMap((step) => taskOf(work, member, step) ?? []));
  const outcomes = steps.map((step) => applyOnce(work, member, step, remembersRefusals));
  const lines = [...new Set(steps.map(targetOf))].flatMap((id) => work.lines.get(id) ?? []);
  const updates = [...before.values()].map((task) => ({
    task: work.tasks.get(task.id) ?? task,
    lines: lines.filter(({ taskId }) => taskId === task.id).map(toLine),
    items: [],
    locations: [],
    baseRevision: task.revision,
  }));
  return { outcomes, updates };
}
