import type { Member } from '@warehouse/core/model/member';
import type { BatchResult, TaskUpdate } from '@warehouse/core/wire/operations';
import { groupCommits } from '../database/group-commits';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { applySubmissions, type Applied, type Submission } from './apply';
import { readOperation, shareOf, type ReceivedOperation } from './received';
import { joinUpdates } from './updates';

/** Resolves after the commit. */
export type Submit = (submission: Submission) => Promise<Applied>;

export function createSubmit(db: Db): Submit {
  const commit = groupCommits<Submission, Applied>(db, {
    shareOf: ({ operations }) => operations.reduce((sum, operation) => sum + shareOf(operation), 0),
    run: applySubmissions,
  });
  return (submission) => commit(submission.member.workspaceId, submission);
}

/** Reads and applies a device's batch in runs that each fill one short transaction, so that others never wait long. */
export async function submitBatch(
  submit: Submit,
  member: Member,
  batch: unknown[],
): Promise<Pick<BatchResult, 'results' | 'updates'>> {
  const results: BatchResult['results'] = [];
  const updates: TaskUpdate[] = [];
  let operations: ReceivedOperation[] = [];
  let share = 0;

  async function applyRun(): Promise<void> {
    while (operations.length > 0) {
      const applied = await submit({ member, operations, queued: true });
      applied.outcomes.forEach(({ refusal }, index) => {
        results.push({ operationId: operations[index]!.operationId, refusal: refusal?.message ?? null });
      });
      updates.push(...applied.updates);
      operations = operations.slice(applied.outcomes.length);
      if (share >= 1 || operations.length > 0) await giveWay();
    }
    share = 0;
  }

  for (const given of batch) {
    const operation = readOperation(given);
    if (operation.kind === 'unreadable') {
      await applyRun();
      results.push({ operationId: operation.operationId, refusal: operation.fault.message });
      await giveWay();
      continue;
    }
    operations.push(operation);
    share += shareOf(operation);
    if (share >= 1) await applyRun();
  }
  await applyRun();
  return { results, updates: joinUpdates(updates) };
}
