import {
  bulkResultSchema,
  selectionSchema,
  selectionWorkSchema,
  taskPageSchema,
  type BulkPatch,
  type BulkResult,
  type SelectionWork,
  type TaskPage,
  type TaskQuery,
} from '@warehouse/core/wire/task-lists';
import { exceptionPageSchema, todaySchema, type ExceptionPage, type Today } from '@warehouse/core/wire/today';
import { FILE_TIMEOUT_MS, json, type Call } from '../http-transport';

const ids = json(selectionSchema.transform(({ taskIds }) => taskIds));

export interface TaskListCalls {
  listTasks(query: TaskQuery, after?: string | null): Promise<TaskPage>;
  listTaskIds(query: TaskQuery): Promise<string[]>;
  getSelectionWork(taskIds: string[]): Promise<SelectionWork>;
  patchTasks(patch: BulkPatch): Promise<BulkResult>;
  getToday(dayStart: string): Promise<Today>;
  listExceptions(dayStart: string, after: string): Promise<ExceptionPage>;
}

export function taskListCalls(call: Call): TaskListCalls {
  return {
    listTasks: (query, after) =>
      call('GET', '/task-list', json(taskPageSchema), { query: { ...query, after } }),
    listTaskIds: (query) => call('GET', '/task-list/ids', ids, { query }),
    getSelectionWork: (taskIds) =>
      call('POST', '/tasks/moved', json(selectionWorkSchema), { body: { taskIds } }),
    patchTasks: (body) =>
      call('PATCH', '/tasks', json(bulkResultSchema), { body, timeoutMs: FILE_TIMEOUT_MS }),
    getToday: (dayStart) => call('GET', '/today', json(todaySchema), { query: { dayStart } }),
    listExceptions: (dayStart, after) =>
      call('GET', '/today/exceptions', json(exceptionPageSchema), { query: { dayStart, after } }),
  };
}
