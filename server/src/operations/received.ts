import { idSchema } from '@warehouse/core/model/fields';
import {
  confirmationSchema,
  operationSchema,
  type Operation,
  type OperationOf,
} from '@warehouse/core/wire/operations';
import type { Refusal } from '@warehouse/core/wire/refusal';
import { z } from 'zod';
import { now } from '../clock';
import { refusalOf } from '../http/json';

/** A confirmation may name its line alone. One with a `fault` is malformed, and holds only its valid fields. */
export type ReceivedConfirm = Omit<OperationOf<'confirm'>, 'taskId'> & { taskId?: string; fault?: Refusal };

export type ReceivedOperation = Exclude<Operation, { kind: 'confirm' }> | ReceivedConfirm;

/** Something in a batch that is not an operation, and records no stock. */
export interface Unreadable {
  kind: 'unreadable';
  operationId: string;
  fault: Refusal;
}

const namedSchema = z.object({ operationId: idSchema }).catch({ operationId: 'unknown' });

const salvageSchema = z.object({
  ...Object.fromEntries(
    Object.entries(confirmationSchema.shape).map(([field, schema]) => [
      field,
      z.optional(schema).catch(undefined),
    ]),
  ),
  kind: z.literal('confirm'),
  taskId: idSchema,
  lineId: idSchema,
});

/** Failing a whole batch for one malformed operation would block the device's queue for good. */
export function readOperation(given: unknown): ReceivedOperation | Unreadable {
  const { data, error } = operationSchema.safeParse(given);
  if (data) return data;
  const fault = refusalOf(error);
  const valid = Object.entries(salvageSchema.safeParse(given).data ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  const salvaged = operationSchema.safeParse({
    confirmedQty: 0,
    updatedAt: now(),
    ...Object.fromEntries(valid),
  });
  if (salvaged.data?.kind === 'confirm') return { ...salvaged.data, fault };
  return { kind: 'unreadable', operationId: namedSchema.parse(given).operationId, fault };
}

/** The line that an operation confirms or adds, else its task. */
export function targetOf(operation: { taskId: string } | { lineId: string }): string {
  return 'lineId' in operation ? operation.lineId : operation.taskId;
}

export function lineIdsOf(operation: ReceivedOperation): string[] {
  if (operation.kind === 'addLine' && operation.split) return [operation.lineId, operation.split.fromId];
  return 'lineId' in operation ? [operation.lineId] : [];
}

const OPERATIONS_PER_COMMIT = 100;
const VALUES_PER_COMMIT = 2_000;

/** How much of one transaction's time an operation takes, by the values that it brings. */
export function shareOf(operation: ReceivedOperation): number {
  if (operation.kind !== 'confirm') return 1 / OPERATIONS_PER_COMMIT;
  const { serials, lots, containers, capturedText, scanEvents } = operation;
  const values = serials.length + lots.length + containers.length + capturedText.length + scanEvents.length;
  return 1 / OPERATIONS_PER_COMMIT + shareOfValues(values);
}

export function shareOfValues(count: number): number {
  return count / VALUES_PER_COMMIT;
}
