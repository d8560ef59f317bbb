import type { TaskPatch } from '@warehouse/core/wire/tasks';
import { useSignedIn } from '@/context/session-context';

interface TaskCalls {
  patch(taskId: string, change: TaskPatch): Promise<void>;
  publish(taskId: string): Promise<void>;
  /** Gives the recount's id. */
  recount(taskId: string): Promise<string>;
  remove(taskId: string): Promise<void>;
}

/** A supervisor's changes to a task. They need the server, and show on the device at once. */
export function useTaskCalls(): TaskCalls {
  const { api, work } = useSignedIn();
  const patch: TaskCalls['patch'] = async (taskId, change) =>
    work.accept(await api.patchTask(taskId, change));
  return {
    patch,
    async publish(taskId) {
      // After a lost answer the task may be published already, and even be under way.
      const task = await api.getTask(taskId);
      if (task.publishedAt) work.accept(task);
      else await patch(taskId, { status: 'open' });
    },
    async recount(taskId) {
      const task = await api.recountTask(taskId);
      work.accept(task);
      return task.id;
    },
    async remove(taskId) {
      await api.deleteTask(taskId);
      work.forget(taskId);
    },
  };
}
