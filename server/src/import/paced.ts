import type { Steps } from '@warehouse/core/import/steps';
import { giveWay } from '../give-way';

const RUN_MS = 10;

/** Runs long work in short stretches, and lets other requests in between them. */
export async function paced<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await giveWay();
    const pauseAt = performance.now() + RUN_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < pauseAt);
  }
}
