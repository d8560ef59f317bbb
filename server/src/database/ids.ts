import { randomUUID } from 'node:crypto';

/** The time comes first, so that new rows land together in every index. 80 random bits follow. */
export function newId(): string {
  const random = randomUUID();
  return `${Date.now().toString(36)}${random.slice(0, 8)}${random.slice(-12)}`;
}
