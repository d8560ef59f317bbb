import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MAX_SILENCE_MS, WorkerClient } from './client';

let workers;
let client;
const reply = (data) => workers.at(-1).onmessage({ data });

beforeEach(() => {
  vi.useFakeTimers();
  workers = [];
  client = new WorkerClient(() => {
    workers.push({ postMessage: vi.fn(), terminate: vi.fn() });
    return workers.at(-1);
  });
});
afterEach(() => vi.useRealTimers());

test('one worker answers calls in order, and stays while idle', async () => {
  const calls = [client.call('load'), client.call('readLine')];
  reply({ result: 'first' });
  reply({ result: 'second' });
  expect(await Promise.all(calls)).toEqual(['first', 'second']);
  vi.runAllTimers();
  expect(workers).toHaveLength(1);
  expect(workers[0].terminate).not.toHaveBeenCalled();
});

test('a slow download goes on for as long as it makes progress', async () => {
  client.onProgress = vi.fn();
  const load = client.call('load');
  for (const progress of [0.3, 0.6]) {
    vi.advanceTimersByTime(MAX_SILENCE_MS - 1);
    reply({ progress });
  }
  reply({ result: undefined });
  await load;
  expect(client.onProgress.mock.calls).toEqual([[0.3], [0.6]]);
});

test.each([
  ['fails', () => reply({ failure: 'Out of memory' })],
  ['does not start', () => workers[0].onerror()],
  ['stalls', () => vi.advanceTimersByTime(MAX_SILENCE_MS)],
])('a worker that %s fails every waiting call, and is replaced', async (_, breakWorker) => {
  const calls = Promise.allSettled([client.call('load'), client.call('readLine')]);
  breakWorker();
  expect((await calls).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(workers[0].terminate).toHaveBeenCalled();
  const again = client.call('load');
  reply({ result: undefined });
  await again;
  expect(workers).toHaveLength(2);
});
