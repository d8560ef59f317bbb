import { plannedWalkSchema, walkRequestSchema } from '@warehouse/core/wire/walks';
import pLimit from 'p-limit';
import type { Engine } from '../database/engine';
import { forMembers, type Api } from '../http/api';
import { startWalk } from './start-walk';

export function walkRoutes(api: Api, { db }: Engine): void {
  // Pickers who planned side by side would all plan the same walk, and all but one would have to start again.
  const oneAtATime = pLimit(1);
  api.post(
    '/walks',
    {
      ...forMembers,
      schema: {
        summary: 'Plan a walk and claim its picks, once for each operationId',
        body: walkRequestSchema,
        response: { 200: plannedWalkSchema },
      },
    },
    async ({ member, body }) => ({ taskIds: await oneAtATime(() => startWalk(db, member, body)) }),
  );
}
