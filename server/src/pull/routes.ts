import { idSchema } from '@warehouse/core/model/fields';
import { cursorSchema, knownMemberSchema, seenSchema, taskChangesSchema } from '@warehouse/core/wire/pull';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { forMembers, queryOf, type Api } from '../http/api';
import { knowsMember, readChanges } from './queries';

const changesQuery = z.object({
  since: cursorSchema.default('0'),
  seen: z.preprocess((text) => (typeof text === 'string' ? text.split(',') : text), seenSchema).default([]),
  atMost: z.coerce
    .number()
    .int()
    .min(0)
    .max(1_000_000)
    .optional()
    .describe('When more tasks than this changed, give none, with hasMore and the same cursor'),
});

export function pullRoutes(api: Api, { db }: Engine): void {
  api.get(
    '/tasks',
    {
      ...forMembers,
      schema: {
        summary: 'The tasks that changed after a cursor, oldest change first',
        querystring: queryOf(changesQuery),
        response: { 200: taskChangesSchema },
      },
    },
    ({ member, query }) => readChanges(db, member, query),
  );

  api.get(
    '/known-member',
    {
      ...forMembers,
      schema: {
        summary: 'Whether the workspace has a member, present or removed',
        querystring: z.object({ uid: idSchema }),
        response: { 200: knownMemberSchema },
      },
    },
    async ({ member, query }) => ({ known: await knowsMember(db, member.workspaceId, query.uid) }),
  );
}
