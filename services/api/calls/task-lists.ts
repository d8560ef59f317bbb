import type { TaskFilter } from '@warehouse/core/task/listing';
import { taskPageSchema, type TaskPage } from '@warehouse/core/wire/task-lists';
import { json, type Call } from '../http-transport';

export interface TaskListCalls {
  listTasks(filter: TaskFilter, after?: string | null): Promise<TaskPage>;
}

export function taskListCalls(call: Call): TaskListCalls {
  return {
    listTasks: (filter, after) =>
      call('GET', '/task-list', json(taskPageSchema), { query: { ...filter, after } }),
  };
}
