type InTurn = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another. A job that fails does not stop those behind it. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
