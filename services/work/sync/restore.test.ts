import { afterEach, expect, test, vi } from 'vitest';
import { makeTask } from '@/core/test/fixtures';
import { Unreachable } from '@/services/api/api-client';
import { members } from '@/services/api/test/memory-server';
import { complete, confirm, createDevice, lines, manyTasks, MINE, statuses } from '../test/device';

const DAY_MS = 86_400_000;

afterEach(() => vi.useRealTimers());

test('work that a restore undid is sent again, ahead of the queue, and what the backup has is not doubled', async () => {
  const { server, work, start } = await createDevice();
  await confirm(work, 'task', 'line-1', 2);
  await work.refresh();
  const restore = server.backUp();
  await confirm(work, 'task', 'line-2', 2);
  await work.refresh();

  server.offline = true;
  await confirm(work, 'task', 'line-3', 2);
  await complete(work, 'task');
  const shown = new Set();
  work.subscribe(() => shown.add(statuses(work.getTask('task')).join()));
  restore();
  server.applied.length = 0;
  server.offline = false;
  await work.refresh();

  expect(server.applied.map(({ kind, lineId }) => lineId ?? kind)).toEqual(['line-2', 'line-3', 'complete']);
  await work.refresh();
  expect([...shown]).toEqual(['done,done,done']);
  expect(work.getStatus()).toMatchObject({ online: true, waiting: 0, refused: 0 });
  expect((await start()).getTask('task')).toEqual(server.task('task'));
});

test('a device that was off notices, though the server has more changes than before', async () => {
  const { server, work, start } = await createDevice();
  const restore = server.backUp();
  await confirm(work, 'task', 'line-1', 2);
  await work.refresh();
  await work.close();
  restore();
  for (let count = 0; count < 20; count++) server.put(server.task('task'));

  await (await start()).refresh();
  expect(statuses(server.task('task'))).toEqual(['done', 'pending', 'pending']);
});

test('a long log is sent whole, through a restart in the middle', async () => {
  const { server, work, start } = await createDevice([makeTask(lines(450), MINE)]);
  const restore = server.backUp();
  for (let line = 1; line <= 450; line++) await confirm(work, 'task', `line-${line}`, 2);
  await work.refresh();
  await work.close();
  restore();

  const api = server.apiFor(members.operator);
  const sync = (...args) =>
    server.task('task').finishedCount > 0 ? Promise.reject(new Unreachable()) : api.sync(...args);
  await (await start({ api: { ...api, sync } })).refresh();
  expect(server.task('task').finishedCount).toBe(200);
  await (await start()).refresh();
  expect(server.task('task').finishedCount).toBe(450);
});

test('work on a task that the backup lacks is refused, so that the server keeps it, and the task leaves', async () => {
  const { server, work } = await createDevice([]);
  const restore = server.backUp();
  server.put(makeTask([{}], MINE));
  await work.refresh();
  await confirm(work, 'task', 'line-1', 2);
  await work.refresh();
  restore();
  await work.refresh();

  expect(server.refused).toMatchObject([{ confirmedQty: 2, seen: { reference: 'SO-1001', sku: 'SKU-1' } }]);
  expect(work.getQueue()).toMatchObject([{ refusal: 'This task no longer exists' }]);
  expect([work.getTask('task'), work.getList({}).tasks]).toEqual([null, []]);
});

test('a device that only watched gets the restored tasks, also at a revision that it knew', async () => {
  const { server, work, desk } = await createDevice(manyTasks(1));
  const restore = server.backUp();
  await desk.patchTask('task-1', { status: 'cancelled' });
  work.watchTask('task-1');
  await work.refresh();
  restore();
  await desk.patchTask('task-1', { assigneeUid: members.otherOperator.uid });
  await work.refresh();
  expect(work.getTask('task-1')).toEqual(server.task('task-1'));
});

test('a confirmation shows on a task whose download, ahead of every cursor, a restore undid', async () => {
  const { server, work } = await createDevice();
  const restore = server.backUp();
  work.accept(server.put(server.task('task')));
  restore();
  await confirm(work, 'task', 'line-1', 2);
  await vi.waitFor(() => expect(work.getStatus().waiting).toBe(0));
  expect(statuses(work.getTask('task'))[0]).toBe('done');
});

test('the log keeps 7 days', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const { server, work } = await createDevice();
  const restore = server.backUp();
  for (const [index, days] of [0, 1, 6.9].entries()) {
    vi.advanceTimersByTime(days * DAY_MS);
    await confirm(work, 'task', `line-${index + 1}`, 2);
    await work.refresh();
  }
  restore();
  await work.refresh();
  expect(statuses(server.task('task'))).toEqual(['pending', 'done', 'done']);
});
