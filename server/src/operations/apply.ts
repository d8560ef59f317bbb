import type { ConflictNote } from '@warehouse/core/model/line';
import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { effectOf } from '@warehouse/core/task/apply-operation';
import type { TaskUpdate } from '@warehouse/core/wire/operations';
import { attempt, Refusal } from '@warehouse/core/wire/refusal';
import { insertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { missing } from '../http/errors';
import { knowsOf } from '../tasks/visibility';
import { findMembers } from '../team/queries';
import { lineOf, perform } from './perform';
import { findReceipts, newReceipt, receiptKey, reusedId } from './receipts';
import { shareOfValues, type ReceivedOperation } from './received';
import type { Receipt } from './tables';
import { updatesFor, type Named } from './updates';
import { loadWorkset, saveWorkset, type Workset } from './workset';

/** A run of one request's operations. */
export interface Submission {
  member: Member;
  operations: ReceivedOperation[];
  /**
   * Queued work has already happened, so it is kept when it is refused, and a repeat of it is refused too.
   * Other callers hear of a refusal at once, and may try again.
   */
  queued: boolean;
}

export interface Outcome {
  refusal: Refusal | null;
  conflict: ConflictNote | null;
}

export interface Applied {
  /** One for each operation from the first on. Those that the transaction had no time for must be submitted again. */
  outcomes: Outcome[];
  updates: TaskUpdate[];
}

function targetOf(operation: ReceivedOperation): string {
  return 'lineId' in operation ? operation.lineId : operation.taskId;
}

function taskOf(work: Workset, member: Member, operation: ReceivedOperation): Task | undefined {
  const task = work.tasks.get(operation.taskId ?? work.lines.get(targetOf(operation))?.line.taskId ?? '');
  return task && knowsOf(member, task) ? task : undefined;
}

function replay(
  { kind, targetId, refusalStatus, refusal, conflict }: Receipt,
  operation: ReceivedOperation,
): Outcome {
  if (kind !== operation.kind || targetId !== targetOf(operation))
    return { refusal: reusedId(), conflict: null };
  return {
    refusal: refusalStatus && refusal ? new Refusal(refusalStatus, refusal) : null,
    conflict: conflict ? JSON.parse(conflict) : null,
  };
}

function applyNew(
  work: Workset,
  { member, queued }: Submission,
  operation: ReceivedOperation,
  now: string,
): Outcome {
  const task = taskOf(work, member, operation);
  const line = task && lineOf(work, task, targetOf(operation));
  const result = attempt(() => {
    if (!member.active) throw new Refusal(401, `${member.displayName} was removed from the workspace`);
    if (operation.kind === 'confirm' && operation.fault) throw operation.fault;
    if (!task) throw missing(operation.kind === 'confirm' ? 'line' : 'task');
    return perform(work, effectOf, { ...operation, taskId: task.id }, member, now);
  });
  const [refusal, conflict] = result instanceof Refusal ? [result, null] : [null, result];
  if (refusal && !queued) return { refusal, conflict };

  const { findings } = work;
  // A link that was refused with its task is still worth approving for other tasks.
  if (operation.kind === 'link' && task) findings.linked(task, member, operation);
  if (operation.kind === 'confirm') {
    if (!operation.fault) findings.corrected(member, operation, line);
    if (refusal) findings.refused({ member, confirmation: operation, refusal, task, line });
    if (conflict) findings.conflict(task!, lineOf(work, task!, operation.lineId)!, conflict);
  }
  return { refusal, conflict };
}

function fillReceipt(receipt: Receipt, operation: ReceivedOperation, { refusal, conflict }: Outcome): void {
  receipt.refusalStatus = refusal?.status ?? null;
  receipt.refusal = refusal?.message ?? null;
  receipt.conflict = conflict && JSON.stringify(conflict);
  if (operation.kind === 'addLine') receipt.body = JSON.stringify(operation);
  if (operation.kind !== 'confirm') return;
  receipt.scanEvents = JSON.stringify(operation.scanEvents);
  if (!operation.fault) receipt.body = JSON.stringify({ ...operation, scanEvents: [] });
}

/** Applies each submission's operations in order, each once. */
export async function applySubmissions(
  trx: Db,
  workspaceId: string,
  submissions: Submission[],
): Promise<Applied[]> {
  const all = submissions.flatMap(({ operations }) => operations);
  const members = await findMembers(trx, workspaceId, [
    ...new Set(submissions.map(({ member }) => member.uid)),
  ]);
  const present = new Map(members.map((member) => [member.uid, member]));
  const receipts = await findReceipts(
    trx,
    all.map(({ operationId }) => operationId),
  );
  const work = await loadWorkset(trx, workspaceId, all);
  const newReceipts: Receipt[] = [];

  function applyOnce(submission: Submission, operation: ReceivedOperation): Outcome {
    const { uid } = submission.member;
    const key = receiptKey(uid, operation.operationId);
    const earlier = receipts.get(key);
    if (earlier) return replay(earlier, operation);

    const receipt = newReceipt(uid, operation.operationId, operation.kind, targetOf(operation));
    const outcome = applyNew(work, submission, operation, receipt.receivedAt);
    if (outcome.refusal && !submission.queued) return outcome;
    fillReceipt(receipt, operation, outcome);
    receipts.set(key, receipt);
    newReceipts.push(receipt);
    return outcome;
  }

  const applied = submissions.map(({ member: caller, operations, queued }): Applied => {
    // The member may have been renamed or removed while the request waited.
    const member = present.get(caller.uid) ?? { ...caller, active: false };
    const outcomes: Outcome[] = [];
    const named: Named[] = [];
    // A small operation can replace thousands of stored serials, which its own size did not show.
    let replaced = 0;
    for (const operation of operations) {
      const task = taskOf(work, member, operation);
      if (task) named.push({ task, operation });
      replaced += work.lines.get(targetOf(operation))?.line.serials.length ?? 0;
      outcomes.push(applyOnce({ member, operations, queued }, operation));
      if (shareOfValues(replaced) >= 1) break;
    }
    return { outcomes, updates: member.active ? updatesFor(work, member, named) : [] };
  });
  if (newReceipts.length > 0) {
    await saveWorkset(trx, workspaceId, work);
    await insertRows(trx, 'operations', newReceipts);
  }
  return applied;
}
