import type { Member } from '@warehouse/core/model/member';
import type { Task } from '@warehouse/core/model/task';
import { effectOf } from '@warehouse/core/task/apply-operation';
import type { TaskUpdate } from '@warehouse/core/wire/operations';
import { attempt, Refusal } from '@warehouse/core/wire/refusal';
import { now } from '../clock';
import type { Db } from '../database/tables';
import { missing } from '../http/errors';
import { knowsOf } from '../tasks/visibility';
import { lineOf, perform } from './perform';
import { receiptFor, receiptKey, replay, type Outcome } from './receipts';
import { shareOfValues, targetOf, type ReceivedOperation } from './received';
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

export interface Applied {
  /** One for each operation from the first on. Those that the transaction had no time for must be submitted again. */
  outcomes: Outcome[];
  updates: TaskUpdate[];
}

function taskOf(work: Workset, member: Member, operation: ReceivedOperation): Task | undefined {
  const task = work.tasks.get(operation.taskId ?? work.lines.get(targetOf(operation))?.line.taskId ?? '');
  return task && knowsOf(member, task) ? task : undefined;
}

function applyNew(
  work: Workset,
  { member, queued }: Submission,
  operation: ReceivedOperation,
  time: string,
): Outcome {
  const task = taskOf(work, member, operation);
  const line = task && lineOf(work, task, targetOf(operation));
  const result = attempt(() => {
    if (!member.active) throw new Refusal(401, `${member.displayName} was removed from the workspace`);
    if (operation.kind === 'confirm' && operation.fault) throw operation.fault;
    if (!task) throw missing(operation.kind === 'confirm' ? 'line' : 'task');
    return perform(work, effectOf, { ...operation, taskId: task.id }, member, time);
  });
  const [refusal, conflict] = result instanceof Refusal ? [result, null] : [null, result];
  if (refusal && !queued) return { refusal, conflict };

  const { findings } = work;
  // A link that was refused with its task is still worth approving for other tasks.
  if (operation.kind === 'link' && task) findings.linked(task, member, operation);
  if (operation.kind === 'confirm') {
    if (!operation.fault) findings.corrected(member, operation, line);
    if (refusal) findings.refused({ member, confirmation: operation, refusal, task, line });
    if (conflict)
      findings.conflict(task!, lineOf(work, task!, operation.lineId)!, conflict, operation.operationId);
  }
  return { refusal, conflict };
}

/** Applies each submission's operations in order, each once. */
export async function applySubmissions(
  trx: Db,
  workspaceId: string,
  submissions: Submission[],
): Promise<Applied[]> {
  const all = submissions.flatMap(({ operations }) => operations);
  const uids = submissions.map(({ member }) => member.uid);
  const work = await loadWorkset(trx, workspaceId, all, uids);
  const { senders, receipts, newReceipts } = work;
  const time = now();

  function applyOnce(submission: Submission, operation: ReceivedOperation): Outcome {
    const { uid } = submission.member;
    const key = receiptKey(uid, operation.operationId);
    const earlier = receipts.get(key);
    if (earlier) return replay(earlier, operation);

    const outcome = applyNew(work, submission, operation, time);
    if (outcome.refusal && !submission.queued) return outcome;
    const receipt = receiptFor(uid, operation, outcome, time, newReceipts.length);
    receipts.set(key, receipt);
    newReceipts.push(receipt);
    return outcome;
  }

  const applied = submissions.map(({ member: caller, operations, queued }): Applied => {
    // The member may have been renamed or removed while the request waited.
    const member = { ...caller, ...senders.get(caller.uid), active: senders.has(caller.uid) };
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
  if (newReceipts.length > 0) await saveWorkset(trx, workspaceId, work);
  return applied;
}
