import { Readable } from 'node:stream';
import {
  exportQuerySchema,
  exportRequestSchema,
  exportTasksQuerySchema,
  exportTasksSchema,
  type ExportRequest,
} from '@warehouse/core/wire/export';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { forSupervisors, type Api } from '../http/api';
import { exportResults, listCompleted } from './queries';

const csvSchema = z.unknown().meta({ type: 'string' });
const response = { 200: { description: 'The results file', content: { 'text/csv': { schema: csvSchema } } } };

export function exportRoutes(api: Api, { db }: Engine): void {
  async function resultsFile(reply: FastifyReply, choice: ExportRequest): Promise<Readable> {
    const parts = await exportResults(db, reply.request.member.workspaceId, choice);
    reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="results.csv"');
    return Readable.from(parts, { objectMode: false });
  }

  api.get(
    '/export',
    {
      ...forSupervisors,
      // A HEAD request would mark the tasks as exported, and deliver nothing.
      exposeHeadRoute: false,
      schema: {
        summary: 'The results of completed tasks. Sets their exportedAt',
        querystring: exportQuerySchema,
        response,
      },
    },
    ({ query }, reply) => resultsFile(reply, query),
  );

  api.post(
    '/export',
    {
      ...forSupervisors,
      schema: { summary: 'As GET /export, for a long list of ids', body: exportRequestSchema, response },
    },
    ({ body }, reply) => resultsFile(reply, body),
  );

  api.get(
    '/export/tasks',
    {
      ...forSupervisors,
      schema: {
        summary: 'The completed tasks to choose from, latest first',
        querystring: exportTasksQuerySchema,
        response: { 200: exportTasksSchema },
      },
    },
    async ({ member, query }) => ({ tasks: await listCompleted(db, member.workspaceId, query) }),
  );
}
