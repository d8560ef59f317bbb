import { taskDetailSchema, type Task, type TaskDetail } from '@warehouse/core/model/task';
import { lineHistorySchema, type LineHistory } from '@warehouse/core/wire/line-history';
import { followUpsSchema, type TaskPatch, type TaskSave } from '@warehouse/core/wire/tasks';
import { id, json, nothing, type Call } from '../http-transport';

const task = json(taskDetailSchema);

export interface TaskCalls {
  getTask(taskId: string): Promise<TaskDetail>;
  createTask(save: TaskSave): Promise<TaskDetail>;
  replaceTask(taskId: string, save: TaskSave): Promise<TaskDetail>;
  patchTask(taskId: string, patch: TaskPatch): Promise<TaskDetail>;
  deleteTask(taskId: string): Promise<void>;
  /** Gives the recount. */
  recountTask(taskId: string): Promise<TaskDetail>;
  getFollowUps(taskId: string): Promise<{ tasks: Task[] }>;
  getLineHistory(lineId: string): Promise<LineHistory>;
}

export function taskCalls(call: Call): TaskCalls {
  return {
    getTask: (taskId) => call('GET', `/tasks/${id(taskId)}`, task),
    createTask: (body) => call('POST', '/tasks', task, { body }),
    replaceTask: (taskId, body) => call('PUT', `/tasks/${id(taskId)}`, task, { body }),
    patchTask: (taskId, body) => call('PATCH', `/tasks/${id(taskId)}`, task, { body }),
    deleteTask: (taskId) => call('DELETE', `/tasks/${id(taskId)}`, nothing),
    recountTask: (taskId) => call('POST', `/tasks/${id(taskId)}/recount`, task, { body: {} }),
    getFollowUps: (taskId) => call('GET', `/tasks/${id(taskId)}/follow-ups`, json(followUpsSchema)),
    getLineHistory: (lineId) => call('GET', `/lines/${id(lineId)}/history`, json(lineHistorySchema)),
  };
}
