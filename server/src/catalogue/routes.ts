import { text } from '@warehouse/core/model/fields';
import {
  catalogueChangesSchema,
  clashesSchema,
  clientsSchema,
  compactItem,
  compactLocation,
} from '@warehouse/core/wire/catalogue';
import { cursorSchema } from '@warehouse/core/wire/pull';
import { z } from 'zod';
import type { Engine } from '../database/engine';
import { writeWorkspace } from '../database/transactions';
import { emptySchema, forMembers, forSupervisors, idParams, queryOf, type Api } from '../http/api';
import { EARLY_PLACE, readCatalogueChanges } from './changes';
import { listClashes } from './clashes';
import { createRecord, deleteRecord, updateRecord, type Edit } from './edits';
import { ITEMS } from './items';
import type { Kind } from './kind';
import { LOCATIONS } from './locations';
import { readPage } from './pages';
import { listClients, readRecord } from './queries';
import { refreshAllWorkspaces, refreshTasks } from './refresh-tasks';

const pageQuery = z.object({ q: text('A search').default(''), after: text('after').default('') });

const changesQuery = z.object({
  since: z
    .string()
    .refine(
      (since) => cursorSchema.safeParse(since.replace(EARLY_PLACE, '')).success,
      'Give the cursor of an earlier answer',
    )
    .optional(),
});

/** `partial()` alone would fill the fields that were left out with their defaults. */
function patchOf({ shape }: z.ZodObject): z.ZodObject {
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
      const { records, next } = await readPage(db, kind, member.workspaceId, query);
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
    { method: 'PUT', summary: `Replace one ${name}`, body: schemas.replacement },
    { method: 'PATCH', summary: `Change some fields of one ${name}`, body: patchOf(schemas.input) },
  ];
  for (const { method, summary, body } of updates) {
    api.route({
      ...forSupervisors,
      method,
      url: `/${table}/:id`,
      schema: { summary, params: idParams, body: body.extend({ base: input.optional() }), response },
      handler: async ({ member: { workspaceId }, params, body: { base, ...changes } }) => {
        const record = await writeWorkspace(db, workspaceId, (trx) =>
          updateRecord(trx, kind, workspaceId, params.id, { base, changes } as Edit<Input>),
        );
        await refreshTasks(db, workspaceId);
        return record;
      },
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
  const { db } = engine;
  const resuming = refreshAllWorkspaces(db).catch((err: unknown) =>
    api.log.error({ err }, 'edits did not reach their tasks'),
  );
  api.addHook('onClose', () => resuming);

  api.get(
    '/catalogue',
    {
      ...forMembers,
      schema: {
        summary: 'The items and locations that changed after a cursor, for a device to keep',
        querystring: queryOf(changesQuery),
        response: { 200: catalogueChangesSchema },
      },
    },
    async ({ member, query }) => {
      const { items, locations, formerCodes, ...page } = await readCatalogueChanges(
        db,
        member.workspaceId,
        query.since,
      );
      const deletedIds = formerCodes.filter(({ deleted }) => deleted).map(({ recordId }) => recordId);
      return {
        items: items.map(compactItem),
        locations: locations.map(compactLocation),
        deletedIds,
        ...page,
      };
    },
  );

  api.get(
    '/clients',
    { ...forMembers, schema: { summary: 'The clients that have items', response: { 200: clientsSchema } } },
    async ({ member }) => ({ clients: await listClients(db, member.workspaceId) }),
  );

  api.get(
    '/clashes',
    {
      ...forSupervisors,
      schema: { summary: 'Codes that several items or locations share', response: { 200: clashesSchema } },
    },
    async ({ member }) => ({ clashes: await listClashes(db, member.workspaceId) }),
  );
}
