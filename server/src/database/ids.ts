import { randomUUID } from 'node:crypto';

const IDS_PER_MILLISECOND = 36 ** 2;
let lastTick = 0;

/** Each id sorts after the one before, so that new rows land at the end of every index. 72 random bits follow. */
export function newId(): string {
  lastTick = Math.max(lastTick + 1, Date.now() * IDS_PER_MILLISECOND);
  const random = randomUUID();
  return `${lastTick.toString(36)}${random.slice(0, 6)}${random.slice(-12)}`;
}
