import { giveWay } from '../give-way';
import type { Db } from './tables';
import { writeWorkspace } from './transactions';

interface Waiting<Job, Result> {
  job: Job;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface Grouping<Job, Result> {
  /** How much of one transaction's time a job takes, from 0 to 1. */
  shareOf(job: Job): number;
  /** Gives a result for each job. */
  run(trx: Db, workspaceId: string, jobs: Job[]): Promise<Result[]>;
}

/**
 * Lets the jobs that wait for a workspace share one transaction, in the order of their arrival. Under load,
 * many requests then pay for one round of queries and one commit, and a lone request waits for nothing.
 */
export function groupCommits<Job, Result>(
  db: Db,
  { shareOf, run }: Grouping<Job, Result>,
): (workspaceId: string, job: Job) => Promise<Result> {
  const queues = new Map<string, Waiting<Job, Result>[]>();

  async function drain(workspaceId: string, queue: Waiting<Job, Result>[]): Promise<void> {
    queues.set(workspaceId, queue);
    while (queue.length > 0) {
      await giveWay();
      let group: Waiting<Job, Result>[] | undefined;
      await writeWorkspace(db, workspaceId, (trx) => {
        // Chosen only now, so that it includes the jobs that arrived while the lock was being taken.
        let [size, filled] = [0, 0];
        while (size < queue.length && filled < 1) filled += shareOf(queue[size++]!.job);
        group = queue.splice(0, size);
        const jobs = group.map(({ job }) => job);
        return run(trx, workspaceId, jobs);
      }).then(
        (results) => results.forEach((result, index) => group![index]!.resolve(result)),
        (error: unknown) => (group ?? queue.splice(0)).forEach(({ reject }) => reject(error)),
      );
    }
    queues.delete(workspaceId);
  }

  return (workspaceId, job) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(workspaceId);
      if (queue) queue.push({ job, resolve, reject });
      else void drain(workspaceId, [{ job, resolve, reject }]);
    });
}
