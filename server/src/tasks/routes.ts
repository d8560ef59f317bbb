import type { Member } from '@warehouse/core/model/member';
import { taskDetailSchema, type TaskDetail } from '@warehouse/core/model/task';
import { taskInputSchema, taskPatchSchema } from '@warehouse/core/wire/tasks';
import type { Engine } from '../database/engine';
import type { Db } from '../database/tables';
import { readSnapshot, writeWorkspace } from '../database/transactions';
import { emptySchema, forMembers, forSupervisors, idParams, type Api } from '../http/api';
import { createDraft, deleteDraft, replaceDraft } from './drafts';
import { readTaskDetail } from './queries';
import { patchTask, takeLock } from './state';

const response = { 200: taskDetailSchema };

export function taskRoutes(api: Api, { db }: Engine): void {
  function changeTask(member: Member, id: string, change: (trx: Db) => Promise<void>): Promise<TaskDetail> {
    return writeWorkspace(db, member.workspaceId, async (trx) => {
      await change(trx);
      return readTaskDetail(trx, member, id);
    });
  }

  api.get(
    '/tasks/:id',
    {
      ...forMembers,
      schema: { summary: 'A task, with its lines in working order', params: idParams, response },
    },
    ({ member, params }) => readSnapshot(db, (trx) => readTaskDetail(trx, member, params.id)),
  );

  api.post(
    '/tasks',
    { ...forSupervisors, schema: { summary: 'Create a draft', body: taskInputSchema, response } },
    ({ member, body }) =>
      writeWorkspace(db, member.workspaceId, async (trx) =>
        readTaskDetail(trx, member, await createDraft(trx, member, body)),
      ),
  );

  api.put(
    '/tasks/:id',
    {
      ...forSupervisors,
      schema: { summary: 'Replace a draft', params: idParams, body: taskInputSchema, response },
    },
    ({ member, params: { id }, body }) =>
      changeTask(member, id, (trx) => replaceDraft(trx, member, id, body)),
  );

  api.patch(
    '/tasks/:id',
    {
      ...forMembers,
      schema: {
        summary: 'Publish, assign, release, complete, reopen or cancel a task',
        params: idParams,
        body: taskPatchSchema,
        response,
      },
    },
    ({ member, params: { id }, body }) => changeTask(member, id, (trx) => patchTask(trx, member, id, body)),
  );

  api.post(
    '/tasks/:id/claim',
    {
      ...forMembers,
      schema: { summary: 'Take the lock. A 409 names its holder', params: idParams, response },
    },
    ({ member, params: { id } }) => changeTask(member, id, (trx) => takeLock(trx, member, id)),
  );

  api.delete(
    '/tasks/:id',
    {
      ...forSupervisors,
      schema: { summary: 'Delete a draft', params: idParams, response: { 200: emptySchema } },
    },
    async ({ member, params }) => {
      await writeWorkspace(db, member.workspaceId, (trx) => deleteDraft(trx, member, params.id));
      return {};
    },
  );
}
