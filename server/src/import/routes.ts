import { planImport } from '@warehouse/core/import/plan-import';
import { importRequestSchema, importResultSchema } from '@warehouse/core/wire/import';
import type { Engine } from '../database/engine';
import { writeWorkspace } from '../database/transactions';
import { forSupervisors, type Api } from '../http/api';
import { storeImport } from './queries';

export function importRoutes(api: Api, { db }: Engine): void {
  api.post(
    '/import',
    {
      ...forSupervisors,
      schema: {
        summary: "Create open tasks, with their items and locations, from a file's rows",
        body: importRequestSchema,
        response: { 200: importResultSchema },
      },
    },
    ({ member, body }) => {
      const plan = planImport(body.rows, body.decimalMark);
      return writeWorkspace(db, member.workspaceId, (trx) => storeImport(trx, member, plan));
    },
  );
}
