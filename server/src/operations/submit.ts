import { gather } from '../database/gather';
import type { Db } from '../database/tables';
import { writeWorkspace } from '../database/transactions';
import { signedOut } from '../http/errors';
import { applySubmission, type Applied } from './apply';
import { loadWorkset, saveWorkset, type Submission } from './workset';

const SUBMISSIONS_PER_COMMIT = 64;

/** Submissions that reach a workspace together share one transaction. Each is answered after its commit. */
export function createSubmitter(db: Db): (submission: Submission) => Promise<Applied> {
  const commit = gather<Submission, Applied | null>(SUBMISSIONS_PER_COMMIT, (submissions, workspaceId) =>
    writeWorkspace(db, workspaceId, async (trx) => {
      const work = await loadWorkset(trx, workspaceId, submissions);
      const applied = submissions.map((submission) => applySubmission(work, submission));
      await saveWorkset(trx, workspaceId, work);
      return applied;
    }),
  );
  return async (submission) => {
    const applied = await commit(submission, submission.member.workspaceId);
    if (!applied) throw signedOut();
    return applied;
  };
}
