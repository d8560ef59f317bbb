import { randomUUID } from 'node:crypto';
import { stored, work as workLoop } from '@/core/src/loop/test/work';
import { makeItem, makeTask, operator } from '@/core/test/fixtures';
import { createMemoryServer, members, SERVER_URL } from '@/services/api/test/memory-server';
import { createMemoryStore } from '@/services/storage/test/memory-store';
import { openWork } from '../open-work';

export const MINE = { assigneeUid: operator.uid, assigneeName: operator.displayName };

export const confirm = (work, taskId, lineId, confirmedQty, fields = {}) =>
  work.record([{ kind: 'confirm', taskId, lineId, confirmedQty, ...fields }]);
export const complete = (work, taskId) => work.record([{ kind: 'complete', taskId }]);
export const lines = (count) => Array.from({ length: count }, () => ({}));
export const statuses = (task) => task.lines.map(({ status }) => status);

export const serialTask = () =>
  makeTask([{ expectedQty: 10 }], { ...MINE, items: [makeItem('SKU-1', { serialTracked: true })] });

/** Scans serials in the loop, and stores its draft as the screen does. */
export function countSerials(work, serials) {
  const { view } = workLoop(work.getTask('task'), 'A1-B1', 'SKU-1', ...serials);
  return work.saveDraft('task', stored(view).task);
}

/** Tasks `task-1` to `task-n`, or on from `first`. */
export function manyTasks(count, fields = {}, first = 1) {
  return Array.from({ length: count }, (_, index) => {
    const number = first + index;
    return makeTask([{}], { id: `task-${number}`, reference: `SO-${number}`, number, ...fields });
  });
}

/** An operator's device that has synced once. `start` opens the same storage again, as a restart does. */
export async function createDevice(tasks = [makeTask(lines(3), MINE)], options = {}) {
  const server = createMemoryServer(tasks);
  const [store, bulkStore] = [createMemoryStore(), createMemoryStore()];
  const start = ({ member = members.operator, ...changes } = {}) =>
    openWork({
      api: server.apiFor(member),
      store,
      bulkStore,
      member,
      serverUrl: SERVER_URL,
      now: () => Date.now(),
      newId: randomUUID,
      ...options,
      ...changes,
    });
  const work = await start();
  await work.refresh();
  return { server, store, bulkStore, work, start, desk: server.apiFor(members.supervisor) };
}
