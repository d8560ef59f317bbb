import { text } from '@warehouse/core/model/fields';
import { taskQuerySchema } from '@warehouse/core/wire/task-lists';
import { exceptionPageSchema, todaySchema } from '@warehouse/core/wire/today';
import type { Engine } from '../database/engine';
import { forSupervisors, queryOf, type Api } from '../http/api';
import { startOfDay } from '../task-lists/matching';
import { readExceptions, readToday } from './queries';

const dayQuery = taskQuerySchema.pick({ dayStart: true });
const pageQuery = dayQuery.extend({ after: text('after').optional() });

export function todayRoutes(api: Api, { db }: Engine): void {
  api.get(
    '/today',
    {
      ...forSupervisors,
      schema: { summary: "The day's totals", querystring: queryOf(dayQuery), response: { 200: todaySchema } },
    },
    ({ member, query }) => readToday(db, member, startOfDay(query.dayStart)),
  );

  api.get(
    '/today/exceptions',
    {
      ...forSupervisors,
      schema: {
        summary: "The day's short and over lines, latest first",
        querystring: queryOf(pageQuery),
        response: { 200: exceptionPageSchema },
      },
    },
    ({ member, query }) => readExceptions(db, member.workspaceId, startOfDay(query.dayStart), query.after),
  );
}
