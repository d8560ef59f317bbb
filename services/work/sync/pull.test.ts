import { afterEach, expect, test, vi } from 'vitest';
import { createMemoryStore } from '@/services/storage/test/memory-store';
import { confirm, createDevice, manyTasks, MINE } from '../test/device';

const numbers = (work, filter = {}) => work.getList(filter).tasks.map(({ number }) => number);
const taskRequests = ({ requests }) => requests.filter((name) => name !== 'getCatalogueChanges');
const downFrom = (top, count) => Array.from({ length: count }, (_, index) => top - index);

afterEach(() => vi.useRealTimers());

test('a large workspace costs one page and my own tasks, which come first and are cached', async () => {
  const { server, work } = await createDevice([...manyTasks(1, MINE), ...manyTasks(1_999, {}, 2)]);
  expect(taskRequests(server)).toEqual(['listTasks', 'listTasks', 'getChanges', 'getTask']);
  expect(numbers(work)).toEqual([1, ...downFrom(2_000, 50)]);
  expect(work.getTask('task-1').lines).toHaveLength(1);

  await work.loadMore({});
  expect(numbers(work)).toEqual([1, ...downFrom(2_000, 100)]);
  expect(work.getList({}).hasMore).toBe(true);
});

test('a large import is not downloaded or stored', async () => {
  const { server, store, work } = await createDevice([]);
  manyTasks(3_584).forEach(server.put);
  server.requests.length = 0;
  await work.refresh();
  expect(numbers(work)).toEqual(downFrom(3_584, 50));
  expect(taskRequests(server)).toHaveLength(4);
  expect(store.used()).toBeLessThan(50_000);
});

test('a filter reads its own pages, whose tasks do not show out of turn in the whole list', async () => {
  const { server, work } = await createDevice([...manyTasks(2, { type: 'count' }), ...manyTasks(100, {}, 3)]);
  expect(work.getList({ type: 'count' }).loading).toBe(true);
  work.watchList({ type: 'count' });
  await work.refresh();
  expect(numbers(work, { type: 'count' })).toEqual([2, 1]);
  expect(numbers(work)).toEqual(downFrom(102, 50));

  server.offline = true;
  await work.refresh();
  expect(numbers(work)).toEqual([...downFrom(102, 50), 2, 1]);
});

test('a list whose tasks have all moved on takes its next page', async () => {
  const { work, desk } = await createDevice(manyTasks(200));
  work.watchList({});
  for (const number of downFrom(200, 50)) await desk.patchTask(`task-${number}`, { status: 'cancelled' });
  await work.refresh();
  expect(numbers(work)).toEqual(downFrom(150, 50));
});

test('the list is the same object until it changes, and loses a deleted draft', async () => {
  const { work, desk, start } = await createDevice(manyTasks(2, { status: 'draft' }));
  await work.retryTask('task-2');
  const before = work.getList({});
  await work.retryTask('task-1');
  await work.refresh();
  expect(work.getList({})).toBe(before);

  await desk.deleteTask('task-2');
  await work.refresh();
  expect([numbers(work), numbers(await start()), work.getTask('task-2')]).toEqual([[1], [1], null]);
});

test('offline, the stored list shows, and with none there is an error and not an empty list', async () => {
  const { server, start } = await createDevice(manyTasks(2));
  server.offline = true;
  const [warm, cold] = [await start(), await start({ store: createMemoryStore() })];
  await Promise.all([warm.refresh(), cold.refresh()]);
  expect(warm.getList({})).toMatchObject({
    tasks: [{ number: 2 }, { number: 1 }],
    error: null,
    loading: false,
  });
  expect(cold.getList({})).toMatchObject({
    tasks: [],
    error: expect.stringMatching(/reached/),
    loading: false,
  });
});

test('by the clock, changes show within 2 s and a queue leaves within 4 s of a signal', async () => {
  vi.useFakeTimers();
  const { server, work, desk } = await createDevice(manyTasks(2, MINE));
  work.resume();
  await vi.advanceTimersByTimeAsync(1);
  await desk.patchTask('task-1', { status: 'cancelled' });
  await vi.advanceTimersByTimeAsync(2_000);
  expect(work.getTask('task-1').status).toBe('cancelled');

  server.offline = true;
  await confirm(work, 'task-2', 'line-1', 2);
  await vi.advanceTimersByTimeAsync(600_000);
  server.offline = false;
  await vi.advanceTimersByTimeAsync(4_000);
  expect(work.getStatus()).toMatchObject({ online: true, waiting: 0 });

  work.pause();
  server.requests.length = 0;
  await vi.advanceTimersByTimeAsync(60_000);
  expect(server.requests).toEqual([]);
  await work.close();
  expect(vi.getTimerCount()).toBe(0);
});
