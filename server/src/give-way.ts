import { setImmediate } from 'node:timers/promises';

/** More than a request needs to be read, checked, committed and answered. */
const TURNS = 10;

/**
 * Call this between the slices of a long job. A waiting request takes several turns of the event loop, so if the
 * job gave up only one, the request would sit through another slice at each of them.
 */
export async function giveWay(): Promise<void> {
  for (let turn = 0; turn < TURNS; turn++) await setImmediate();
}
