import { idSchema } from '@warehouse/core/model/fields';
import {
  attentionCountSchema,
  attentionPageSchema,
  fileSetAsideSchema,
  settlementSchema,
} from '@warehouse/core/wire/attention';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { writeWorkspace } from '../database/transactions';
import { forSupervisors, queryOf, type Api } from '../http/api';
import { settle } from './settle';
import { countAttention, raiseAttention, readAttention } from './store';

const response = { 200: attentionCountSchema };

export function attentionRoutes(api: Api, { db }: Engine): void {
  api.get(
    '/attention',
    {
      ...forSupervisors,
      schema: {
        summary: "A page of what needs a supervisor's attention, oldest first",
        querystring: queryOf(z.object({ after: idSchema.optional() })),
        response: { 200: attentionPageSchema },
      },
    },
    ({ member, query }) => readAttention(db, member.workspaceId, query.after),
  );

  api.get(
    '/attention/count',
    { ...forSupervisors, schema: { summary: 'How many entries need attention', response } },
    ({ member }) => countAttention(db, member.workspaceId),
  );

  api.post(
    '/attention/settle',
    {
      ...forSupervisors,
      schema: { summary: 'Apply or discard entries, each once', body: settlementSchema, response },
    },
    async ({ member, body }) => {
      await settle(db, member, body);
      return countAttention(db, member.workspaceId);
    },
  );

  api.post(
    '/attention/files',
    {
      ...forSupervisors,
      schema: {
        summary: 'Report a file that was set aside, once for each operationId',
        body: fileSetAsideSchema,
        response,
      },
    },
    ({ member: { workspaceId }, body: { operationId, name, reason } }) =>
      writeWorkspace(db, workspaceId, async (trx) => {
        const key = `file ${workspaceId} ${operationId}`;
        const earlier = await trx
          .selectFrom('attention')
          .select('id')
          .where('key', '=', key)
          .executeTakeFirst();
        if (!earlier)
          await raiseAttention(trx, workspaceId, { key, kind: 'file', message: `${name}: ${reason}` });
        return countAttention(trx, workspaceId);
      }),
  );
}
