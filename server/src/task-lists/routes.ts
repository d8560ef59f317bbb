import { taskSchema } from '@warehouse/core/model/task';
import {
  bulkPatchSchema,
  bulkResultSchema,
  selectionSchema,
  selectionWorkSchema,
  taskPageSchema,
  taskQuerySchema,
} from '@warehouse/core/wire/task-lists';
import { z } from 'zod';
import { readRecord } from '../catalogue/queries';
import type { Engine } from '../database/engine';
import { forMembers, forSupervisors, idParams, MAX_ID_LIST_BYTES, queryOf, type Api } from '../http/api';
import { ITEMS } from '../catalogue/items';
import { patchMany, sumWork } from './bulk';
import { findItemTasks, findMatchingIds, readTaskPage } from './queries';

const pageQuery = taskQuerySchema.extend({
  after: z
    .string()
    .regex(/^\d_\d{1,9}_[\dTZ:.~-]{1,24}$/, 'after must be the next of an earlier page')
    .optional(),
});

export function taskListRoutes(api: Api, { db }: Engine): void {
  api.get(
    '/task-list',
    {
      ...forMembers,
      schema: {
        summary: 'A page of tasks: work under way, then work to do, then what is over',
        querystring: queryOf(pageQuery),
        response: { 200: taskPageSchema },
      },
    },
    ({ member, query }) => readTaskPage(db, member, query),
  );

  api.get(
    '/task-list/ids',
    {
      ...forSupervisors,
      schema: {
        summary: 'The ids of all the tasks that match',
        querystring: queryOf(taskQuerySchema),
        response: { 200: selectionSchema },
      },
    },
    async ({ member, query }) => ({ taskIds: await findMatchingIds(db, member, query) }),
  );

  api.post(
    '/tasks/moved',
    {
      ...forSupervisors,
      bodyLimit: MAX_ID_LIST_BYTES,
      schema: {
        summary: 'The work that already stands on many tasks',
        body: selectionSchema,
        response: { 200: selectionWorkSchema },
      },
    },
    ({ member, body }) => sumWork(db, member.workspaceId, body.taskIds),
  );

  api.patch(
    '/tasks',
    {
      ...forSupervisors,
      bodyLimit: MAX_ID_LIST_BYTES,
      schema: {
        summary: 'Assign, release or cancel many tasks',
        body: bulkPatchSchema,
        response: { 200: bulkResultSchema },
      },
    },
    ({ member, body }) => patchMany(db, member, body),
  );

  api.get(
    '/items/:id/tasks',
    {
      ...forMembers,
      schema: {
        summary: 'The newest tasks that use an item',
        params: idParams,
        response: { 200: z.object({ tasks: z.array(taskSchema) }) },
      },
    },
    async ({ member, params }) => {
      const item = await readRecord(db, ITEMS, member.workspaceId, params.id);
      return { tasks: await findItemTasks(db, member, item.id) };
    },
  );
}
