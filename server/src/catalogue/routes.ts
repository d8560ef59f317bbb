import { text } from '@warehouse/core/model/fields';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { writeWorkspace } from '../database/transactions';
import { emptySchema, forMembers, forSupervisors, idParams, type Api } from '../http/api';
import { createRecord, deleteRecord, updateRecord } from './edits';
import { ITEMS } from './items';
import type { Kind } from './kind';
import { LOCATIONS } from './locations';
import { readPage, readRecord } from './queries';

const pageQuery = z.object({ q: text('A search').default(''), after: text('after').default('') });

/** `partial()` alone would fill the fields that were left out with their defaults. */
function patchOf({ shape }: z.ZodObject): z.ZodType {
  const fields = Object.entries(shape).map(([name, field]) => [
    name,
    field instanceof z.ZodDefault ? field.unwrap() : field,
  ]);
  return z.object(Object.fromEntries(fields)).partial();
}

function kindRoutes<Input extends object>(api: Api, engine: Engine, kind: Kind<Input>): void {
  const { db } = engine;
  const { name, table, schemas } = kind;
  const input: z.ZodType = schemas.input;
  const response = { 200: schemas.record };

  api.get(
    `/${table}`,
    {
      ...forMembers,
      schema: {
        summary: `A page of ${table}, by ${kind.codeField}`,
        querystring: pageQuery,
        response: { 200: schemas.page },
      },
    },
    async ({ member, query }) => {
      const { records, next } = await readPage(engine, kind, member.workspaceId, query);
      return { [table]: records, next };
    },
  );

  api.get(
    `/${table}/:id`,
    { ...forMembers, schema: { summary: `One ${name}`, params: idParams, response } },
    ({ member, params }) => readRecord(db, kind, member.workspaceId, params.id),
  );

  api.post(
    `/${table}`,
    { ...forSupervisors, schema: { summary: `Add one ${name}`, body: input, response } },
    ({ member: { workspaceId }, body }) =>
      writeWorkspace(db, workspaceId, (trx) => createRecord(trx, kind, workspaceId, body as Input)),
  );

  const updates = [
    { method: 'PUT', summary: `Replace one ${name}`, body: input },
    { method: 'PATCH', summary: `Change some fields of one ${name}`, body: patchOf(schemas.input) },
  ];
  for (const { method, ...schema } of updates) {
    api.route({
      ...forSupervisors,
      method,
      url: `/${table}/:id`,
      schema: { ...schema, params: idParams, response },
      handler: ({ member: { workspaceId }, params, body }) =>
        writeWorkspace(db, workspaceId, (trx) =>
          updateRecord(trx, kind, workspaceId, params.id, body as Partial<Input>),
        ),
    });
  }

  api.delete(
    `/${table}/:id`,
    {
      ...forSupervisors,
      schema: { summary: `Delete an unused ${name}`, params: idParams, response: { 200: emptySchema } },
    },
    async ({ member: { workspaceId }, params }) => {
      await writeWorkspace(db, workspaceId, (trx) => deleteRecord(trx, kind, workspaceId, params.id));
      return {};
    },
  );
}

export function catalogueRoutes(api: Api, engine: Engine): void {
  kindRoutes(api, engine, ITEMS);
  kindRoutes(api, engine, LOCATIONS);
}
