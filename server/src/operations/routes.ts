import { idSchema } from '@warehouse/core/model/fields';
import {
  batchResultSchema,
  confirmationSchema,
  confirmedSchema,
  MAX_BATCH,
  operationSchema,
  type Operation,
} from '@warehouse/core/wire/operations';
import { z } from 'zod';
import { now } from '../clock';
import type { Engine } from '../database/engine';
import { forMembers, idParams, type Api } from '../http/api';
import { refusalOf } from '../http/json';
import { createSubmitter } from './submit';

const namedSchema = z.object({ operationId: idSchema }).catch({ operationId: 'unknown' });

/** Failing the whole batch for one bad operation would block the device's queue for good. */
const malformedSchema = z
  .unknown()
  .describe('Anything else is refused alone')
  .transform((given) => ({
    operationId: namedSchema.parse(given).operationId,
    refusal: refusalOf(operationSchema.safeParse(given).error!).message,
  }));

const tolerantBatchSchema = z.object({
  operations: z
    .array(z.union([operationSchema, malformedSchema]))
    .max(MAX_BATCH, `A batch can have at most ${MAX_BATCH} operations`),
});

export function operationRoutes(api: Api, { db }: Engine): void {
  const submit = createSubmitter(db);

  api.post(
    '/lines/:id/confirm',
    {
      ...forMembers,
      schema: {
        summary: 'Confirm a line, once for each operationId',
        params: idParams,
        body: confirmationSchema,
        response: { 200: confirmedSchema },
      },
    },
    async ({ member, params, body }) => {
      const step = { kind: 'confirm' as const, lineId: params.id, ...body };
      const { outcomes, updates } = await submit({ member, steps: [step], remembersRefusals: false });
      const { refusal, conflict } = outcomes[0]!;
      if (refusal) throw refusal;
      return { line: updates[0]!.lines[0]!, conflict };
    },
  );

  api.post(
    '/sync',
    {
      ...forMembers,
      schema: {
        summary: "Apply a device's queued operations in order, each once",
        body: tolerantBatchSchema,
        response: { 200: batchResultSchema },
      },
    },
    async ({ member, body: { operations } }) => {
      const steps = operations.filter((operation): operation is Operation => 'kind' in operation);
      const { outcomes, updates } = await submit({ member, steps, remembersRefusals: true });
      const results = operations.map((operation) =>
        'kind' in operation
          ? { operationId: operation.operationId, refusal: outcomes.shift()?.refusal?.message ?? null }
          : operation,
      );
      return { results, updates, serverTime: now() };
    },
  );
}
