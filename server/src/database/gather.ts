import { setImmediate } from 'node:timers/promises';

interface Waiting<Job, Result> {
  job: Job;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Gathers the jobs that arrive together under one key, and runs them a group at a time, in order. Under
 * load many requests then share one round of queries and one commit, and a lone request waits for nothing.
 * `run` gives a result for each job.
 */
export function gather<Job, Result>(
  groupSize: number,
  run: (jobs: Job[], key: string) => Promise<Result[]>,
): (job: Job, key?: string) => Promise<Result> {
  const queues = new Map<string, Waiting<Job, Result>[]>();

  async function drain(key: string, queue: Waiting<Job, Result>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      await setImmediate();
      const group = queue.splice(0, groupSize);
      const jobs = group.map(({ job }) => job);
      await run(jobs, key).then(
        (results) => results.forEach((result, index) => group[index]?.resolve(result)),
        (error: unknown) => group.forEach(({ reject }) => reject(error)),
      );
    }
    queues.delete(key);
  }

  return (job, key = '') =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (queue) queue.push({ job, resolve, reject });
      else void drain(key, [{ job, resolve, reject }]);
    });
}
