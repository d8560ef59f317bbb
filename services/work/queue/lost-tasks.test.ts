import { expect, test } from 'vitest';
import { makeTask, operator, otherOperator } from '@/core/test/fixtures';
import { confirm, countSerials, createDevice, manyTasks, MINE, serialTask } from '../test/device';

const SIX = { confirmedQty: 6, serials: ['SN-1', 'SN-2', 'SN-3', 'SN-4', 'SN-5', 'SN-6'] };

async function halfCounted() {
  const device = await createDevice([serialTask()]);
  await countSerials(device.work, SIX.serials);
  return device;
}

test('releasing a task gives its next holder the 6 of 10 serials', async () => {
  const { server, work, start } = await halfCounted();
  expect(work.countHalfCounted()).toBe(1);
  await work.release('task');
  await work.refresh();

  expect(server.task('task')).toMatchObject({ assigneeUid: null, lines: [{ status: 'skipped', ...SIX }] });
  const restarted = await start();
  expect([restarted.countHalfCounted(), restarted.getDraft('task'), restarted.getLostTasks()]).toEqual([
    0,
    null,
    [],
  ]);
});

test.each([
  ['In progress by Operator 2', (desk) => desk.patchTask('task', { assigneeUid: otherOperator.uid })],
  ['A supervisor released this task', (desk) => desk.patchTask('task', { assigneeUid: null })],
  ['This task was cancelled', (desk) => desk.patchTask('task', { status: 'cancelled' })],
  ['This task was put on hold, or no longer exists', (desk) => desk.deleteTask('task')],
])('"%s": the operator is told, and the 6 go with the refused work', async (reason, takeAway) => {
  const { server, work, start, desk } = await halfCounted();
  await takeAway(desk);
  await work.refresh();
  await work.refresh();

  expect([server.applied, server.refused]).toMatchObject([[], [SIX]]);
  const restarted = await start();
  expect(restarted.getLostTasks()).toMatchObject([{ reference: 'SO-1001', reason }]);
  expect(restarted.getQueue()).toMatchObject([{ operation: SIX }]);
  await restarted.dismiss('task');
  expect([restarted.getLostTasks(), restarted.getQueue(), restarted.getDraft('task')]).toEqual([
    [],
    [],
    null,
  ]);
});

test('a half count arrives once, though two tabs hand it over and a crash leaves its draft', async () => {
  const { server, store, work, start, desk } = await halfCounted();
  const [key, draft] = [...store.values].find(([name]) => name.includes('/draft/'));
  const otherTab = await start({ store: store.otherTab() });
  await desk.patchTask('task', { status: 'cancelled' });
  await Promise.all([work.refresh(), otherTab.refresh()]);
  await work.refresh();

  store.values.set(key, draft);
  const restarted = await start();
  await restarted.refresh();
  await restarted.refresh();
  expect([server.refused.length, restarted.getDraft('task')]).toEqual([1, null]);
});

test('a task that was never started goes without a word, and one that comes back is no longer lost', async () => {
  const { work, desk } = await createDevice(manyTasks(2, MINE));
  await confirm(work, 'task-1', 'line-1', 2);
  await work.refresh();
  for (const id of ['task-1', 'task-2']) await desk.patchTask(id, { assigneeUid: null });
  await work.refresh();
  expect(work.getLostTasks()).toMatchObject([{ id: 'task-1' }]);
  await expect(confirm(work, 'task-1', 'line-1', 2)).rejects.toThrow('A supervisor released this task');

  await desk.patchTask('task-1', { assigneeUid: operator.uid });
  await work.refresh();
  expect(work.getLostTasks()).toEqual([]);
});

test('a walk survives a restart, and keeps its cancelled task cached', async () => {
  const { work, start, desk } = await createDevice([makeTask([{}], MINE), ...manyTasks(60, {}, 2)]);
  await work.saveWalk({ taskIds: ['task', 'task-2'] });
  await desk.patchTask('task-2', { status: 'cancelled' });
  await work.refresh();
  const restarted = await start();
  await restarted.refresh();
  expect(restarted.getWalk()).toEqual({ taskIds: ['task', 'task-2'] });
  expect(restarted.getCachedTasks().map(({ status }) => status)).toEqual(['open', 'cancelled']);
});
