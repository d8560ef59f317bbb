import type { TaskDetail } from '@warehouse/core/model/task';
import type { TaskInput } from '@warehouse/core/wire/tasks';
import { deepEqual } from 'fast-equals';
import { useRef, useState } from 'react';
import { useSignedIn } from '@/context/session-context';

interface Saved {
  taskId: string;
  /** False when an earlier try, whose answer was lost, had already published other content. */
  hasChanges: boolean;
}

/** Saves one task however often it is tried, since every try carries the same operation id. */
export function useSaveTask(draftId?: string): (input: TaskInput, publish: boolean) => Promise<Saved> {
  const { api, work } = useSignedIn();
  const [operationId] = useState(() => work.newId());
  const sentToPublish = useRef<TaskInput>(undefined);

  const send = async (input: TaskInput, publish: boolean): Promise<TaskDetail> => {
    const body = { ...input, operationId, publish };
    const task = await (draftId === undefined ? api.createTask(body) : api.replaceTask(draftId, body));
    work.accept(task);
    return task;
  };
  return async (input, publish) => {
    if (sentToPublish.current && !deepEqual(sentToPublish.current, input)) {
      const { id, status } = await send(input, false);
      if (status !== 'draft') return { taskId: id, hasChanges: false };
    }
    if (publish) sentToPublish.current = input;
    return { taskId: (await send(input, publish)).id, hasChanges: true };
  };
}
