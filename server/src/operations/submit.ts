import type { Member } from '@warehouse/core/model/member';
import type { BatchResult, TaskUpdate } from '@warehouse/core/wire/operations';
import { groupCommits } from '../database/group-commits';
import type { Db } from '../database/tables';
import { giveWay } from '../give-way';
import { applySubmissions, type Applied, type Submission } from './apply';
import { readOperation, shareOf, type ReceivedOperation } from './received';
import { joinUpdates } from './updates';

/** Holding more until the answer would take too much memory. The sender fetches those tasks again instead. */
const MAX_SERIALS_IN_ANSWER = 100_000;

/** Resolves after the commit. */
export type Submit = (submission: Submission) => Promise<Applied>;

export function createSubmit(db: Db): Submit {
  const commit = groupCommits<Submission, Applied>(db, {
    shareOf: ({ operations }) => operations.reduce((sum, operation) => sum + shareOf(operation), 0),
    run: applySubmissions,
  });
  return (submission) => commit(submission.member.workspaceId, submission);
}

/**
 * Reads and applies a device's batch in runs that each fill one short transaction, so that others never wait long.
 * It empties `batch` as it goes, which frees the memory of what is done.
 */
export async function submitBatch(
  submit: Submit,
  member: Member,
  batch: unknown[],
): Promise<Pick<BatchResult, 'results' | 'updates'>> {
  const results: BatchResult['results'] = [];
  const updates: TaskUpdate[] = [];
  let operations: ReceivedOperation[] = [];
  let share = 0;
  let serialsInAnswer = 0;

  async function applyRun(): Promise<void> {
    while (operations.length > 0) {
      const applied = await submit({ member, operations, queued: true });
      applied.outcomes.forEach(({ refusal }, index) => {
        results.push({ operationId: operations[index]!.operationId, refusal: refusal?.message ?? null });
      });
      for (const update of applied.updates) {
        for (const { serials } of update.lines) serialsInAnswer += serials.length;
        updates.push(
          serialsInAnswer <= MAX_SERIALS_IN_ANSWER ? update : { ...update, lines: [], baseRevision: 0 },
        );
      }
      operations = operations.slice(applied.outcomes.length);
      if (share >= 1 || operations.length > 0) await giveWay();
    }
    share = 0;
  }

  while (batch.length > 0) {
    const operation = readOperation(batch.shift());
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
