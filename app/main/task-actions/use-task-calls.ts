import type { TaskPatch } from '@warehouse/core/wire/tasks';
import { useSignedIn } from '@/context/session-context';

interface TaskCalls {
  patch(taskId: string, change: TaskPatch): Promise<void>;
  publish(taskId: string): Promise<void>;
  remove(taskId: string): Promise<void>;
}

/** A supervisor's changes to a task. They need the server, and show on the device at once. */
export function useTaskCalls(): TaskCalls {
  const { api, work } = useSignedIn();
  const patch: TaskCalls['patch'] = async (taskId, change) =>
    work.accept(await api.patchTask(taskId, change));
  return {
    patch,
    publish: (taskId) => patch(taskId, { status: 'open' }),
    async remove(taskId) {
      await api.deleteTask(taskId);
      work.forget(taskId);
    },
  };
}
