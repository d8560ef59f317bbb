import { cursorSchema, seenSchema, taskChangesSchema } from '@warehouse/core/wire/pull';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { forMembers, queryOf, type Api } from '../http/api';
import { readChanges } from './queries';

const changesQuery = z.object({
  since: cursorSchema.default('0'),
  seen: z.preprocess((text) => (typeof text === 'string' ? text.split(',') : text), seenSchema).default([]),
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
    ({ member, query }) => readChanges(db, member, query.since, query.seen),
  );
}
