import { randomUUID } from 'node:crypto';
import type { Client } from './client';

export function sync(member: Client, ...operations: unknown[]) {
  return member.post('/sync', { operations });
}

export function refusals({ results }: { results: { refusal: string | null }[] }) {
  return results.map(({ refusal }) => refusal);
}

export function queuedOperation(kind: string, task: { id: string }, fields = {}) {
  return { kind, taskId: task.id, operationId: randomUUID(), ...fields };
}

/** The operations that add a line and confirm it. */
export function queuedExtra(task: { id: string }, line: object, entry: object) {
  const lineId = randomUUID();
  return [
    queuedOperation('addLine', task, { lineId, ...line }),
    queuedOperation('confirm', task, { lineId, updatedAt: new Date().toISOString(), ...entry }),
  ];
}
