import { expect, test, vi } from 'vitest';
import { makeItem, makeTask } from '@/core/test/fixtures';
import { members } from '@/services/api/test/memory-server';
import { confirm, createDevice, lines, manyTasks, MINE, statuses } from '../test/device';

test('a confirmation neither fetches nor writes its long task again, and touches one line', async () => {
  const { server, store, work, start } = await createDevice([makeTask(lines(500), MINE)]);
  const before = work.getTask('task');
  store.writes.length = server.requests.length = 0;
  await confirm(work, 'task', 'line-1', 2);
  expect(work.getTask('task').lines[0].status).toBe('done');
  await work.refresh();
  const after = work.getTask('task');
  await work.refresh();

  expect(server.requests).not.toContain('getTask');
  expect(Math.max(...store.writes.map(({ length }) => length))).toBeLessThan(2_000);
  expect(work.getTask('task')).toBe(after);
  expect(after.items).toBe(before.items);
  expect(after.lines.filter((line, index) => line !== before.lines[index])).toHaveLength(1);
  expect((await start()).getTask('task')).toEqual(server.task('task'));
});

test('a task that is fetched again keeps the objects that did not change', async () => {
  const { work, desk } = await createDevice();
  const before = work.getTask('task');
  await desk.patchTask('task', { status: 'cancelled' });
  await work.refresh();
  expect(work.getTask('task').status).toBe('cancelled');
  expect(work.getTask('task').lines).toBe(before.lines);
});

test('stored updates are folded into their task in time, and skipped lines stay last', async () => {
  const { server, store, work, start } = await createDevice([makeTask(lines(120), MINE)]);
  for (let line = 1; line <= 110; line++) {
    await confirm(work, 'task', `line-${line}`, 2, { skipped: line % 35 === 0 });
    await work.refresh();
  }
  expect(store.values.size).toBeLessThan(15);
  expect((await start()).getTask('task')).toEqual(server.task('task'));
});

test('a late answer does not undo a newer one', async () => {
  const { work } = await createDevice();
  const old = work.getTask('task');
  await confirm(work, 'task', 'line-1', 2);
  await work.refresh();
  work.accept(old);
  expect(statuses(work.getTask('task'))[0]).toBe('done');
});

test.each([
  [
    'is no longer cached',
    (store) => store.remove([...store.values.keys()].filter((key) => key.endsWith('/task/task'))),
  ],
  ['finds no room', (store) => (store.capacity = 0)],
])('a slow download does not undo a confirmation whose task %s', async (_, squeeze) => {
  const { server, store, work, start } = await createDevice();
  server.offline = true;
  await confirm(work, 'task', 'line-1', 2);
  await work.refresh();
  await work.close();
  server.offline = false;
  server.put(server.task('task'));
  await squeeze(store);

  const api = server.apiFor(members.operator);
  async function getTask(id) {
    const task = await api.getTask(id);
    void restarted.refresh();
    await vi.waitFor(() => expect(restarted.getStatus().waiting).toBe(0));
    return task;
  }
  const restarted = await start({ api: { ...api, getTask } });
  await restarted.retryTask('task');
  expect(statuses(restarted.getTask('task'))[0]).toBe('done');
});

test('of the tasks that were only looked at, the last 100 are kept, and my own besides', async () => {
  let time = 0;
  const { work, start } = await createDevice([...manyTasks(120), makeTask([{}], MINE)], {
    now: () => ++time,
  });
  for (let number = 1; number <= 120; number++) await work.retryTask(`task-${number}`);
  const restarted = await start();
  expect(['task', 'task-20', 'task-21', 'task-120'].map((id) => restarted.getTask(id) !== null)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test('full storage gives up others’ cache, then mine, and never queued work', async () => {
  const { server, store, work, start } = await createDevice([makeTask(lines(3), MINE), ...manyTasks(1)]);
  const colleague = await start({ member: members.otherOperator });
  await Promise.all([work.retryTask('task-1'), colleague.retryTask('task-1')]);
  server.offline = true;
  await confirm(colleague, 'task-1', 'line-1', 2);
  await work.saveDraft('task', { counted: 1 });
  store.capacity = store.used();

  const cached = () =>
    [...store.values.keys()].flatMap(
      (key) => /^work\/(.+)@.*\/task\/(.+)/.exec(key)?.slice(1).join(' ') ?? [],
    );
  const stages = new Set();
  let saved = 0;
  await expect(async () => {
    for (; saved < 100; saved++) {
      await confirm(work, 'task', 'line-1', 2);
      stages.add(cached().sort().join(', '));
    }
  }).rejects.toThrow(/Not saved/);

  expect([...stages]).toEqual(['operator-1 task, operator-1 task-1', 'operator-1 task', '']);
  expect(work.getStatus()).toMatchObject({
    waiting: saved,
    storageError: expect.stringMatching(/Not saved/),
  });
  expect((await start()).getStatus().waiting).toBe(saved);
  expect((await start()).getDraft('task')).toEqual({ counted: 1 });
  expect((await start({ member: members.otherOperator })).getStatus().waiting).toBe(1);

  server.offline = false;
  await work.refresh();
  expect(work.getStatus()).toMatchObject({ waiting: 0, storageError: null });
  expect((await start()).getTask('task')).toEqual(server.task('task'));
});

test('a task too large to store can still be worked, with a warning', async () => {
  const { server, store, work } = await createDevice([]);
  store.capacity = 10_000;
  server.put(makeTask(lines(100), MINE));
  await work.refresh();
  await confirm(work, 'task', 'line-1', 2);
  await work.refresh();
  expect(server.applied).toHaveLength(1);
  expect(work.getStatus().storageError).toMatch(/keep the app open/);
});

test('offline, a task that was never opened says why it is missing, until it can be fetched', async () => {
  const { server, work } = await createDevice(manyTasks(1));
  server.offline = true;
  work.watchTask('task-1');
  await work.refresh();
  expect(work.getTaskError('task-1')).toMatch(/cannot be reached/);

  server.offline = false;
  await work.refresh();
  expect([work.getTask('task-1').reference, work.getTaskError('task-1')]).toEqual(['SO-1', null]);
});

test.each([
  ['1001', ['SO-1001'], []],
  ['so-', ['SO-2', 'SO-1001'], []],
  ['pen-', ['SO-1001'], ['PEN-1']],
  ['63813', ['SO-1001'], ['PEN-1']],
  [']C10104006381333931', ['SO-1001'], ['PEN-1']],
  [' GRÜN ', ['SO-1001'], ['PEN-1']],
  ['7-b', ['SO-1001'], []],
  ['nothing', [], []],
  [' ', [], []],
])('searching the cache for "%s"', async (query, references, skus) => {
  const items = [makeItem('PEN-1', { description: 'Marker, grün', barcodes: ['4006381333931'] })];
  const task = makeTask([{ sku: 'PEN-1', locationCode: 'A7-B2' }], { ...MINE, items });
  const { work } = await createDevice([task, ...manyTasks(1, {}, 2)]);
  const found = await work.searchCache(query);
  expect([found.tasks.map(({ reference }) => reference), found.items.map(({ sku }) => sku)]).toEqual([
    references,
    skus,
  ]);
});
