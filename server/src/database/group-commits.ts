import { setImmediate } from 'node:timers/promises';
import type { Db } from './tables';
import { writeWorkspace } from './transactions';

interface Waiting<Write, Result> {
  write: Write;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface Grouping<Write, Result> {
  /** How much of one transaction's time a write takes, from 0 to 1. */
  shareOf(write: Write): number;
  /** Gives a result for each write. */
  run(trx: Db, workspaceId: string, writes: Write[]): Promise<Result[]>;
}

/**
 * Lets the writes that wait for a workspace share one transaction, in the order of their arrival. Under load,
 * many requests then pay for one round of queries and one commit, and a lone request waits for nothing.
 */
export function groupCommits<Write, Result>(
  db: Db,
  { shareOf, run }: Grouping<Write, Result>,
): (workspaceId: string, write: Write) => Promise<Result> {
  const queues = new Map<string, Waiting<Write, Result>[]>();

  async function drain(workspaceId: string, queue: Waiting<Write, Result>[]): Promise<void> {
    queues.set(workspaceId, queue);
    while (queue.length > 0) {
      await setImmediate();
      let [size, filled] = [0, 0];
      while (size < queue.length && filled < 1) filled += shareOf(queue[size++]!.write);
      const group = queue.splice(0, size);
      const writes = group.map(({ write }) => write);
      await writeWorkspace(db, workspaceId, (trx) => run(trx, workspaceId, writes)).then(
        (results) => results.forEach((result, index) => group[index]!.resolve(result)),
        (error: unknown) => group.forEach(({ reject }) => reject(error)),
      );
    }
    queues.delete(workspaceId);
  }

  return (workspaceId, write) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(workspaceId);
      if (queue) queue.push({ write, resolve, reject });
      else void drain(workspaceId, [{ write, resolve, reject }]);
    });
}
