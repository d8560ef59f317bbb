import { taskDetailSchema, type TaskDetail } from '@warehouse/core/model/task';
import type { TaskInput, TaskPatch } from '@warehouse/core/wire/tasks';
import { id, json, nothing, type Call } from '../http-transport';

const task = json(taskDetailSchema);

export interface TaskCalls {
  getTask(taskId: string): Promise<TaskDetail>;
  createTask(input: TaskInput): Promise<TaskDetail>;
  replaceTask(taskId: string, input: TaskInput): Promise<TaskDetail>;
  patchTask(taskId: string, patch: TaskPatch): Promise<TaskDetail>;
  deleteTask(taskId: string): Promise<void>;
}

export function taskCalls(call: Call): TaskCalls {
  return {
    getTask: (taskId) => call('GET', `/tasks/${id(taskId)}`, task),
    createTask: (body) => call('POST', '/tasks', task, { body }),
    replaceTask: (taskId, body) => call('PUT', `/tasks/${id(taskId)}`, task, { body }),
    patchTask: (taskId, body) => call('PATCH', `/tasks/${id(taskId)}`, task, { body }),
    deleteTask: (taskId) => call('DELETE', `/tasks/${id(taskId)}`, nothing),
  };
}
