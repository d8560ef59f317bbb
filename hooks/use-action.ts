import { messageOf } from '@warehouse/core/text/words';
import { useState } from 'react';

interface Action {
  run(work: () => Promise<unknown>): void;
  busy: boolean;
  error: string | null;
}

/** Runs what a button starts, and keeps whether it is under way and why it failed. */
export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const run = (work: () => Promise<unknown>): void => {
    setBusy(true);
    setError(null);
    work()
      .catch((failure: unknown) => setError(messageOf(failure)))
      .finally(() => setBusy(false));
  };
  return { run, busy, error };
}
