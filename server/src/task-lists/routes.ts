import { TASK_STATUSES, TASK_TYPES, taskSchema } from '@warehouse/core/model/task';
import { taskPageSchema } from '@warehouse/core/wire/task-lists';
import { z } from 'zod';
import { readRecord } from '../catalogue/queries';
import type { Engine } from '../database/engine';
import { forMembers, idParams, queryOf, type Api } from '../http/api';
import { ITEMS } from '../catalogue/items';
import { findItemTasks, readTaskPage } from './queries';

const pageQuery = z.object({
  type: z.enum(TASK_TYPES).optional(),
  status: z.enum(TASK_STATUSES).optional(),
  mine: z.stringbool().optional(),
  after: z
    .string()
    .regex(/^\d\.\d{1,9}$/, 'after must be the next of an earlier page')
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
