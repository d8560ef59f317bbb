import { randomUUID } from 'node:crypto';
import type { TaskLine } from '@warehouse/core/model/line';
import type { TaskDetail } from '@warehouse/core/model/task';
import type { ImportRow } from '@warehouse/core/wire/import';
import type { Client } from './client';

export function row(cells: ImportRow = {}): ImportRow {
  return { type: 'picking', reference: 'SO-1001', sku: 'BOLT', location: 'A1-B1', qty: '5', ...cells };
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

export async function importTask(supervisor: Client, ...lines: ImportRow[]): Promise<TaskDetail> {
  const { taskIds } = await supervisor.post('/import', { rows: lines.length > 0 ? lines.map(row) : [row()] });
  return supervisor.get(`/tasks/${taskIds[0]}`);
}

export function draft(fields = {}) {
  return {
    type: 'picking',
    reference: 'DRAFT-1',
    lines: [{ sku: 'BOLT', locationCode: 'A1-B1', expectedQty: 5 }],
    ...fields,
  };
}

/** The expected quantity, entered now by someone who saw this line. */
export function entry(line: TaskLine, fields = {}) {
  return {
    operationId: randomUUID(),
    confirmedQty: line.expectedQty ?? 0,
    updatedAt: new Date().toISOString(),
    baseUpdatedAt: line.updatedAt,
    ...fields,
  };
}

export function confirm(member: Client, line: TaskLine, fields = {}) {
  return member.send('POST', `/lines/${line.id}/confirm`, entry(line, fields));
}

export function queuedConfirm(line: TaskLine, fields = {}) {
  return { kind: 'confirm', taskId: line.taskId, lineId: line.id, ...entry(line, fields) };
}

export function queued(kind: 'claim' | 'release' | 'complete', task: { id: string }) {
  return { kind, taskId: task.id, operationId: randomUUID() };
}

export async function finish(member: Client, task: TaskDetail, fields = {}): Promise<TaskDetail> {
  for (const line of task.lines) await member.post(`/lines/${line.id}/confirm`, entry(line, fields));
  return member.patch(`/tasks/${task.id}`, { status: 'completed' });
}

export function references({ tasks }: { tasks: { reference: string }[] }): string[] {
  return tasks.map(({ reference }) => reference);
}
