import { listOf } from '@warehouse/core/model/lists';
import { lineHistorySchema } from '@warehouse/core/wire/line-history';
import {
  batchResultSchema,
  confirmationSchema,
  confirmedSchema,
  MAX_BATCH,
  operationSchema,
} from '@warehouse/core/wire/operations';
import { seenSchema } from '@warehouse/core/wire/pull';
import { z } from 'zod';
import { now } from '../clock';
import type { Engine } from '../database/engine';
import { forHandIn, forMembers, forSupervisors, idParams, MAX_BODY_BYTES, type Api } from '../http/api';
import { missing } from '../http/errors';
import { createHistory } from '../pull/cursors';
import { noteFor } from '../tasks/visibility';
import { readLineHistory } from './history';
import { createSubmit, submitBatch } from './submit';

// Each operation is checked when its turn comes: checking a large batch at once would hold up every other
// request. So the body's schema only describes them.
const { $schema: _dialect, ...operationDescription } = z.toJSONSchema(operationSchema, { io: 'input' });

const batchSchema = z.object({
  operations: listOf(
    z.unknown().meta(operationDescription),
    MAX_BATCH,
    `A batch can have at most ${MAX_BATCH} operations`,
  ),
  seen: seenSchema,
});

export function operationRoutes(api: Api, { db }: Engine): void {
  const submit = createSubmit(db);
  const history = createHistory(db);

  api.post(
    '/lines/:id/confirm',
    {
      ...forMembers,
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        summary: 'Confirm a line, once for each operationId',
        params: idParams,
        body: confirmationSchema,
        response: { 200: confirmedSchema },
      },
    },
    async ({ member, params, body }) => {
      const operation = { kind: 'confirm' as const, lineId: params.id, ...body };
      const { outcomes, updates } = await submit({ member, operations: [operation], queued: false });
      const { refusal, conflict } = outcomes[0]!;
      const [update] = updates;
      if (refusal || !update?.lines[0]) throw refusal ?? missing('line');
      return { line: update.lines[0], conflict: conflict && noteFor(member, update.task, conflict) };
    },
  );

  api.get(
    '/lines/:id/history',
    {
      ...forSupervisors,
      schema: {
        summary: 'Who entered what on a line, with their scans',
        params: idParams,
        response: { 200: lineHistorySchema },
      },
    },
    ({ member, params }) => readLineHistory(db, member, params.id),
  );

  api.post(
    '/sync',
    {
      ...forHandIn,
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        summary: "Apply a device's queued operations in order, each once. A malformed one is refused alone",
        body: batchSchema,
        response: { 200: batchResultSchema },
      },
    },
    async ({ member, body }) => {
      await history.check(member.workspaceId, body.seen);
      const { results, updates } = await submitBatch(submit, member, body.operations);
      return { results, updates, cursor: await history.latest(member.workspaceId), serverTime: now() };
    },
  );
}
