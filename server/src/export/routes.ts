import { Readable } from 'node:stream';
import {
  csvQuerySchema,
  csvRequestSchema,
  exportPageSchema,
  exportRequestSchema,
  exportSettingsSchema,
  exportSetupSchema,
  exportTasksQuerySchema,
  exportTasksSchema,
  FILE_TYPES,
  fileQuerySchema,
  pastExportsSchema,
  sizeOf,
  type CsvRequest,
} from '@warehouse/core/wire/export';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { forSupervisors, idParams, MAX_ID_LIST_BYTES, queryOf, type Api } from '../http/api';
import { chooseTasks, tasksWith } from './completed-tasks';
import { createExporter } from './exporter';
import { readFile } from './files';
import { readExport, readExportPage, toPastExport } from './past-exports';
import { planCsv, planFiles } from './plan-files';
import { readSetup, saveSettings } from './settings';
import type { ExportRow } from './tables';

const fileSchema = z.unknown().meta({ type: 'string' });
const response = {
  200: { description: 'The results file', content: { 'text/csv': { schema: fileSchema } } },
};
const pageQuery = z.object({ after: z.coerce.number().int().optional() });

export function exportRoutes(api: Api, { db }: Engine): void {
  const exportTasks = createExporter(db);

  function sendFile(reply: FastifyReply, file: ExportRow, asScanned?: boolean): Readable {
    const { format } = file;
    reply
      .type(format === 'csv' ? `${FILE_TYPES.csv}; charset=utf-8` : FILE_TYPES.xlsx)
      .header('content-length', sizeOf(file, asScanned))
      .header('content-disposition', `attachment; filename="results.${format}"`);
    return Readable.from(readFile(db, asScanned ? file.asScannedParts : file.parts), { objectMode: false });
  }

  async function sendCsv(reply: FastifyReply, request: CsvRequest): Promise<Readable> {
    const [file] = await exportTasks(reply.request.member, request, (tasks) => planCsv(tasks, request));
    return sendFile(reply, file!, request.asScanned);
  }

  api.get(
    '/export',
    {
      ...forSupervisors,
      // A HEAD request would mark the tasks as exported, and deliver nothing.
      exposeHeadRoute: false,
      schema: {
        summary: 'The results of completed tasks. Sets their exportedAt',
        querystring: csvQuerySchema,
        response,
      },
    },
    ({ query }, reply) => sendCsv(reply, query),
  );

  api.post(
    '/export',
    {
      ...forSupervisors,
      bodyLimit: MAX_ID_LIST_BYTES,
      schema: { summary: 'As GET /export, for a long list of ids', body: csvRequestSchema, response },
    },
    ({ body }, reply) => sendCsv(reply, body),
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
    async ({ member, query }) => {
      const tasks = await chooseTasks(db, member.workspaceId, query);
      const withLots = await tasksWith(db, 'lots', tasks);
      return {
        tasks: tasks
          .reverse()
          .map(({ revision, ...task }) => ({ ...task, hasCapturedText: withLots.has(task.id) })),
      };
    },
  );

  api.get(
    '/export/settings',
    {
      ...forSupervisors,
      schema: {
        summary: 'How results are written, and the layouts of imported files',
        response: { 200: exportSetupSchema },
      },
    },
    ({ member }) => readSetup(db, member.workspaceId),
  );

  api.put(
    '/export/settings',
    {
      ...forSupervisors,
      schema: {
        summary: 'Say how results are written',
        body: exportSettingsSchema,
        response: { 200: exportSetupSchema },
      },
    },
    ({ member, body }) => saveSettings(db, member.workspaceId, body),
  );

  api.post(
    '/exports',
    {
      ...forSupervisors,
      bodyLimit: MAX_ID_LIST_BYTES,
      schema: {
        summary: "Write results files by the workspace's settings. Sets their tasks' exportedAt",
        body: exportRequestSchema,
        response: { 200: pastExportsSchema },
      },
    },
    async ({ member, body }) => {
      const setup = await readSetup(db, member.workspaceId);
      const files = await exportTasks(member, body, (tasks) => planFiles(db, setup, tasks, body.byClient));
      return { exports: files.map(toPastExport) };
    },
  );

  api.get(
    '/exports',
    {
      ...forSupervisors,
      schema: {
        summary: 'Past exports, latest first',
        querystring: queryOf(pageQuery),
        response: { 200: exportPageSchema },
      },
    },
    ({ member, query }) => readExportPage(db, member.workspaceId, query.after),
  );

  api.get(
    '/exports/:id/file',
    {
      ...forSupervisors,
      schema: {
        summary: "A past export's file, unchanged",
        params: idParams,
        querystring: fileQuerySchema,
        response,
      },
    },
    async ({ member, params, query }, reply) =>
      sendFile(reply, await readExport(db, member.workspaceId, params.id), query.asScanned),
  );
}
