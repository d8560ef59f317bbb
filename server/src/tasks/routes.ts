import type { Member } from '@warehouse/core/model/member';
import { taskDetailSchema, type Task, type TaskDetail } from '@warehouse/core/model/task';
import { followUpsSchema, taskPatchSchema, taskSaveSchema, type TaskSave } from '@warehouse/core/wire/tasks';
import type { Engine } from '../database/engine';
import type { Db } from '../database/tables';
import { readSnapshot, writeWorkspace } from '../database/transactions';
import { emptySchema, forMembers, forSupervisors, idParams, MAX_BODY_BYTES, type Api } from '../http/api';
import { detailFor, readWhole } from './detail';
import { addRecordsAhead, deleteDraft, saveDraft } from './drafts';
import { patchTask, takeLock } from './patch';
import { findFollowUps, readTask } from './queries';
import { recount } from './recount';

const response = { 200: taskDetailSchema };

export function taskRoutes(api: Api, { db }: Engine): void {
  async function changeTask(member: Member, change: (trx: Db) => Promise<Task>): Promise<TaskDetail> {
    const stored = await writeWorkspace(db, member.workspaceId, async (trx) =>
      readWhole(trx, await change(trx)),
    );
    return detailFor(member, stored);
  }

  async function save(member: Member, draft: TaskSave, taskId?: string): Promise<TaskDetail> {
    await addRecordsAhead(db, member, draft, taskId);
    return changeTask(member, (trx) => saveDraft(trx, member, draft, taskId));
  }

  api.get(
    '/tasks/:id',
    {
      ...forMembers,
      schema: { summary: 'A task, with its lines in working order', params: idParams, response },
    },
    async ({ member, params }) => {
      const stored = await readSnapshot(db, async (trx) =>
        readWhole(trx, await readTask(trx, member, params.id)),
      );
      return detailFor(member, stored);
    },
  );

  api.get(
    '/tasks/:id/follow-ups',
    {
      ...forMembers,
      schema: {
        summary: "A task's follow-ups and recounts",
        params: idParams,
        response: { 200: followUpsSchema },
      },
    },
    async ({ member, params }) => {
      const { id } = await readTask(db, member, params.id);
      return { tasks: await findFollowUps(db, member, id) };
    },
  );

  api.post(
    '/tasks',
    {
      ...forSupervisors,
      bodyLimit: MAX_BODY_BYTES,
      schema: { summary: 'Create a draft, and perhaps publish it', body: taskSaveSchema, response },
    },
    ({ member, body }) => save(member, body),
  );

  api.put(
    '/tasks/:id',
    {
      ...forSupervisors,
      bodyLimit: MAX_BODY_BYTES,
      schema: {
        summary: 'Replace a draft, and perhaps publish it',
        params: idParams,
        body: taskSaveSchema,
        response,
      },
    },
    ({ member, params, body }) => save(member, body, params.id),
  );

  api.patch(
    '/tasks/:id',
    {
      ...forMembers,
      schema: {
        summary: 'Publish, assign, release, hold, complete, reopen or cancel a task, or set when it is due',
        params: idParams,
        body: taskPatchSchema,
        response,
      },
    },
    ({ member, params, body }) => changeTask(member, (trx) => patchTask(trx, member, params.id, body)),
  );

  api.post(
    '/tasks/:id/claim',
    {
      ...forMembers,
      schema: { summary: 'Take the lock. A 409 names its holder', params: idParams, response },
    },
    ({ member, params }) => changeTask(member, (trx) => takeLock(trx, member, params.id)),
  );

  api.post(
    '/tasks/:id/recount',
    {
      ...forSupervisors,
      schema: {
        summary: "Make a blind count of a completed count's lines that differ",
        params: idParams,
        response,
      },
    },
    ({ member, params }) => changeTask(member, (trx) => recount(trx, member, params.id)),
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
