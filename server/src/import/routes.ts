import { idSchema, MAX_TEXT_LENGTH, text } from '@warehouse/core/model/fields';
import {
  importProgressSchema,
  importRequestSchema,
  importResultSchema,
  MAX_FILE_BYTES,
} from '@warehouse/core/wire/import';
import {
  choicesSchema,
  deviceChoicesSchema,
  previewSchema,
  uploadImportSchema,
  uploadSchema,
} from '@warehouse/core/wire/import-preview';
import { invalid, Refusal } from '@warehouse/core/wire/refusal';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { emptySchema, forSupervisors, idParams, queryOf, type Api } from '../http/api';
import { refusalOf } from '../http/json';
import { Importer } from './importer';
import { findImport } from './journal';
import { adoptChoices } from './saved-choices';
import { deleteUpload, readUpload, saveUpload } from './uploads';

const FILE_TYPES = [
  'text/csv',
  'text/plain',
  'text/tab-separated-values',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

const fileName = text('Name', MAX_TEXT_LENGTH).default('');
const flag = z.stringbool().optional();

/** A file's options. Rows that are sent as JSON can have theirs beside them too. */
const fileQuery = choicesSchema
  .pick({
    kind: true,
    sheet: true,
    type: true,
    reference: true,
    encoding: true,
    decimalMark: true,
    dateOrder: true,
    timeZone: true,
  })
  .extend({ name: fileName, operationId: idSchema.optional(), update: flag, followUp: flag, restore: flag });

/** The routes whose body can be a file. Other routes take JSON only, so these have a scope of their own. */
function fileRoutes(api: Api, { db }: Engine, importer: Importer): void {
  api.addContentTypeParser(FILE_TYPES, { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  api.post(
    '/import',
    {
      ...forSupervisors,
      bodyLimit: MAX_FILE_BYTES,
      // A file does not fit the body's schema, so the handler decides whether that is an error.
      attachValidation: true,
      schema: {
        summary: "Create and reconcile tasks from a file's rows, or from the CSV or .xlsx file itself",
        body: importRequestSchema,
        querystring: queryOf(fileQuery),
        response: { 200: importResultSchema },
      },
    },
    ({ member, body, query, validationError }) => {
      if (!Buffer.isBuffer(body)) {
        if (validationError) throw validationError;
        return importer.importRows(member, { ...query, ...body });
      }
      // Fastify stops at the body, and so has not checked the query.
      const { data, error } = queryOf(fileQuery).safeParse(query);
      if (error) throw refusalOf(error);
      const { name, operationId, update, followUp, restore, ...choices } = data;
      return importer.importFile(member, async () => ({ name, bytes: body }), {
        operationId,
        update,
        followUp,
        restore,
        choices,
      });
    },
  );

  api.post(
    '/uploads',
    {
      ...forSupervisors,
      bodyLimit: MAX_FILE_BYTES,
      schema: {
        summary: 'Keep a CSV or .xlsx file for a day, to preview and import it',
        querystring: queryOf(z.object({ name: fileName })),
        response: { 200: uploadSchema },
      },
    },
    async ({ member, body, query }) => {
      if (!Buffer.isBuffer(body)) throw invalid('file', 'Send the file itself, as application/octet-stream');
      return { id: await saveUpload(db, member.workspaceId, { name: query.name, bytes: body }) };
    },
  );
}

export async function importRoutes(api: Api, engine: Engine): Promise<void> {
  const { db } = engine;
  const importer = new Importer(db, api.log);
  await importer.finishInterrupted();
  await api.register(async (scope) => fileRoutes(scope.withTypeProvider(), engine, importer));

  api.post(
    '/uploads/:id/preview',
    {
      ...forSupervisors,
      schema: {
        summary: 'What importing an uploaded file with these choices would do, and what is still to be asked',
        params: idParams,
        body: choicesSchema,
        response: { 200: previewSchema },
      },
    },
    ({ member, params, body }) =>
      importer.preview(member, () => readUpload(db, member.workspaceId, params.id), body),
  );

  api.post(
    '/uploads/:id/import',
    {
      ...forSupervisors,
      bodyLimit: 1_000_000,
      schema: {
        summary: 'Import an uploaded file once, and remember the choices for files with its headers',
        params: idParams,
        body: uploadImportSchema,
        response: { 200: importResultSchema },
      },
    },
    async ({ member, params: { id }, body }) => {
      const { workspaceId } = member;
      const result = await importer.importFile(member, () => readUpload(db, workspaceId, id), {
        ...body,
        operationId: id,
      });
      await deleteUpload(db, { id, workspaceId });
      return result;
    },
  );

  api.get(
    '/imports/:id',
    {
      ...forSupervisors,
      schema: {
        summary: 'How much of the import with this operationId is stored',
        params: idParams,
        response: { 200: importProgressSchema },
      },
    },
    async ({ member, params }) => {
      const record = await findImport(db, member.workspaceId, params.id);
      if (!record) throw new Refusal(404, 'No import with this operationId has been accepted');
      return { stored: record.storedCount / record.sliceCount };
    },
  );

  api.post(
    '/import/choices',
    {
      ...forSupervisors,
      bodyLimit: 1_000_000,
      schema: {
        summary: 'Remember choices for the headers that the workspace has none for yet',
        body: z.object({ entries: deviceChoicesSchema }),
        response: { 200: emptySchema },
      },
    },
    async ({ member, body }) => {
      await adoptChoices(db, member.workspaceId, body.entries);
      return {};
    },
  );
}
