import { expect, test } from 'vitest';
import { makeTask, otherOperator } from '@/core/test/fixtures';
import { Unreachable } from '@/services/api/api-client';
import { members } from '@/services/api/test/memory-server';
import { complete, confirm, createDevice, lines, manyTasks, MINE, statuses } from '../test/device';

const DAY_MS = 86_400_000;
const idsOf = (work) => work.getQueue().map(({ operation }) => operation.operationId);

test('a task is started and completed offline, across a restart, and arrives once and in order', async () => {
  const { server, work, start } = await createDevice([makeTask(lines(2))]);
  await work.retryTask('task');
  server.offline = true;
  await work.claim('task');
  await confirm(work, 'task', 'line-1', 2);
  await work.saveDraft('task', { counted: 1 });

  const restarted = await start();
  expect(statuses(restarted.getTask('task'))).toEqual(['done', 'pending']);
  expect(restarted.getDraft('task')).toEqual({ counted: 1 });
  await confirm(restarted, 'task', 'line-2', 1, { exceptionReason: 'damaged' });
  await complete(restarted, 'task');
  await restarted.refresh();
  expect(restarted.getStatus()).toMatchObject({ online: false, waiting: 4 });
  expect(restarted.getList({}).tasks).toMatchObject([{ status: 'completed', finishedCount: 2 }]);

  server.offline = false;
  await restarted.refresh();
  expect(server.applied.map(({ kind }) => kind)).toEqual(['claim', 'confirm', 'confirm', 'complete']);
  expect(restarted.getStatus()).toEqual({ online: true, waiting: 0, refused: 0, storageError: null });
  expect((await start()).getTask('task')).toEqual(server.task('task'));
});

test.each([
  [{ confirmedQty: 2.5 }, /whole number/],
  [{ confirmedQty: 100_000 }, /0 to 99,999/],
  [{ confirmedQty: 1 }, /reason is required/],
  [{ serials: ['SN1', 'sn1'] }, /already in this task/],
])('%o is refused on the device, and nothing is queued', async (fields, message) => {
  const { work } = await createDevice();
  await expect(confirm(work, 'task', 'line-1', 2, fields)).rejects.toThrow(message);
  expect(work.getQueue()).toEqual([]);
});

test('a double tap on Start or Complete queues it once', async () => {
  const { server, work } = await createDevice([makeTask(lines(1))]);
  await work.retryTask('task');
  server.offline = true;
  await Promise.all([work.claim('task'), work.claim('task'), confirm(work, 'task', 'line-1', 2)]);
  await Promise.all([complete(work, 'task'), complete(work, 'task')]);
  expect(work.getStatus().waiting).toBe(3);
});

test('refused work is kept with its reason until dismissed, and blocks no other task', async () => {
  const { server, work, start, desk } = await createDevice(manyTasks(2, MINE));
  await desk.patchTask('task-1', { assigneeUid: otherOperator.uid });
  server.offline = true;
  await confirm(work, 'task-1', 'line-1', 2);
  await confirm(work, 'task-2', 'line-1', 2);
  await work.dismiss('task-1');
  expect(work.getStatus().waiting).toBe(2);

  server.offline = false;
  await work.refresh();
  expect(server.applied.map(({ taskId }) => taskId)).toEqual(['task-2']);
  const restarted = await start();
  expect(statuses(restarted.getTask('task-1'))).toEqual(['pending']);
  expect(restarted.getQueue()).toMatchObject([
    { refusal: 'In progress by Operator 2', line: { sku: 'SKU-1' }, operation: { confirmedQty: 2 } },
  ]);
  await restarted.dismiss('task-1');
  expect((await start()).getQueue()).toEqual([]);
});

test('a change that keeps failing on the server is kept, and other tasks’ work gets past it', async () => {
  const { server, start } = await createDevice(manyTasks(2, MINE));
  const api = server.apiFor(members.operator);
  const sync = (batch) =>
    batch.some(({ taskId }) => taskId === 'task-1') ? Promise.reject(new Unreachable()) : api.sync(batch);
  const work = await start({ api: { ...api, sync } });
  await confirm(work, 'task-1', 'line-1', 2);
  await confirm(work, 'task-2', 'line-1', 2);
  for (let tries = 0; tries < 5; tries++) await work.refresh();

  expect(server.applied.map(({ taskId }) => taskId)).toEqual(['task-2']);
  expect(work.getStatus()).toMatchObject({ waiting: 1, refused: 0 });
});

test('the queue is not seen or sent by another member, or on another server', async () => {
  const { server, work, start } = await createDevice();
  server.offline = true;
  await confirm(work, 'task', 'line-1', 2);
  await work.saveDraft('task', { counted: 1 });
  server.offline = false;

  for (const change of [{ member: members.otherOperator }, { serverUrl: 'https://other.example.com' }]) {
    const other = await start(change);
    expect([other.getQueue(), other.getTask('task'), other.getDraft('task')]).toEqual([[], null, null]);
    await other.refresh();
  }
  expect(server.applied).toEqual([]);
});

test.each([DAY_MS, -DAY_MS])(
  'a clock that is %i ms off stamps the server’s time after a restart',
  async (error) => {
    const { server, start } = await createDevice(undefined, { now: () => Date.now() + error });
    server.offline = true;
    const work = await start();
    await confirm(work, 'task', 'line-1', 2);
    expect(Math.abs(Date.parse(work.getQueue()[0].operation.updatedAt) - Date.now())).toBeLessThan(60_000);
  },
);

test('two tabs share one queue', async () => {
  const { server, store, work, start } = await createDevice();
  const otherTab = await start({ store: store.otherTab() });
  server.offline = true;
  await Promise.all([confirm(work, 'task', 'line-1', 2), confirm(otherTab, 'task', 'line-2', 2)]);
  expect(statuses(work.getTask('task'))).toEqual(['done', 'done', 'pending']);
  expect(idsOf(otherTab)).toEqual(idsOf(work));

  server.offline = false;
  await Promise.all([work.refresh(), otherTab.refresh()]);
  expect(server.applied).toHaveLength(2);
  expect([idsOf(work), idsOf(otherTab)]).toEqual([[], []]);
});

test('a burst of drafts is one write, of the last', async () => {
  const { store, work, start } = await createDevice();
  store.writes.length = 0;
  await Promise.all([1, 2, 3, 4].map((counted) => work.saveDraft('task', { counted })));
  expect(store.writes).toHaveLength(1);
  expect((await start()).getDraft('task')).toEqual({ counted: 4 });

  await work.saveDraft('task', null);
  expect((await start()).getDraft('task')).toBeNull();
});

test('a line that was added offline stays on its task through the answer and a restart', async () => {
  const { server, work, start } = await createDevice([makeTask(lines(2), { ...MINE, type: 'receiving' })]);
  server.offline = true;
  await work.record([
    { kind: 'addLine', taskId: 'task', lineId: 'extra', sku: 'SKU-9' },
    { kind: 'confirm', taskId: 'task', lineId: 'extra', confirmedQty: 3 },
  ]);
  expect(statuses((await start()).getTask('task'))).toEqual(['pending', 'pending', 'over']);

  server.offline = false;
  server.requests.length = 0;
  await work.refresh();
  expect(server.requests).not.toContain('getTask');
  expect((await start()).getTask('task')).toEqual(server.task('task'));
  expect(server.task('task').lines[2]).toMatchObject({ id: 'extra', confirmedQty: 3 });
});

test('of several operations, none is queued when one is refused or does not fit', async () => {
  const { server, store, work, start } = await createDevice(manyTasks(2, MINE));
  const both = (quantities) =>
    work.record(
      quantities.map((confirmedQty, index) => ({
        kind: 'confirm',
        taskId: `task-${index + 1}`,
        lineId: 'line-1',
        confirmedQty,
      })),
    );
  server.offline = true;
  await expect(both([2, 1])).rejects.toThrow(/reason is required/);
  store.capacity = 1_100;
  await expect(both([2, 2])).rejects.toThrow(/Not saved/);
  expect(store.writes.at(-1).key).toContain('/change/');
  expect([work.getQueue(), (await start()).getQueue()]).toEqual([[], []]);
});
