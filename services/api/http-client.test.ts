import { afterEach, expect, test, vi } from 'vitest';
import { makeTask } from '@/core/test/fixtures';
import { Unreachable } from './api-client';
import { createHttpClient } from './http-client';

const page = (status) => new Response('<h1>Wi-Fi</h1>', { status, headers: { 'content-type': 'text/html' } });

function clientAnswering(answer) {
  const [send, onUnauthorized] = [vi.fn(async (_url, init) => answer(init)), vi.fn()];
  const api = createHttpClient({ serverUrl: 'https://example.com', token: 'secret', onUnauthorized }, send);
  return { api, send, onUnauthorized };
}

afterEach(() => vi.useRealTimers());

test('sends the token, and keeps users’ text as text in the address', async () => {
  const { api, send } = clientAnswering(() => Response.json({ tasks: [], items: [] }));
  await api.search('a&b=c #1+%');

  const [url, { headers }] = send.mock.calls[0];
  expect([...new URL(url).searchParams]).toEqual([['q', 'a&b=c #1+%']]);
  expect(headers).toEqual({ authorization: 'Bearer secret' });
});

test('a 422 is a refusal with its field errors', async () => {
  const body = { message: 'SKU is required', fields: { sku: 'SKU is required' } };
  const { api } = clientAnswering(() => Response.json(body, { status: 422 }));
  await expect(api.createItem({ sku: '' })).rejects.toMatchObject({ name: 'Refusal', status: 422, ...body });
});

test('the server’s 401 is reported', async () => {
  const { api, onUnauthorized } = clientAnswering(() =>
    Response.json({ message: 'Sign in' }, { status: 401 }),
  );
  await expect(api.getTeam()).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test.each([
  ['no connection', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['a login page', () => page(200)],
  ['a proxy’s 401', () => page(401)],
  ['a proxy’s 404', () => page(404)],
  ['a server error', () => Response.json({ message: 'Failed' }, { status: 500 })],
])('%s is unreachable, and signs nobody out', async (_name, answer) => {
  const { api, onUnauthorized } = clientAnswering(answer);
  await expect(api.sync([])).rejects.toBeInstanceOf(Unreachable);
  await expect(api.deleteTask('task')).rejects.toBeInstanceOf(Unreachable);
  await expect(api.downloadExport({ id: 'export', format: 'csv', size: 4 })).rejects.toBeInstanceOf(
    Unreachable,
  );
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('JSON of another shape is unreachable', async () => {
  const { api } = clientAnswering(() => Response.json({ ...makeTask([{}]), lines: 'none' }));
  await expect(api.getTask('task')).rejects.toBeInstanceOf(Unreachable);
});

test('a call gives up after 10 s, while an import may take longer', async () => {
  vi.useFakeTimers();
  const { api } = clientAnswering(({ signal }) => new Promise((_, reject) => (signal.onabort = reject)));
  const [syncFailed, importFailed] = [vi.fn(), vi.fn()];
  api.sync([]).catch(syncFailed);
  api.importRows({ rows: [] }).catch(importFailed);

  await vi.advanceTimersByTimeAsync(9_999);
  expect(syncFailed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(syncFailed.mock.calls[0][0].message).toMatch(/too long/);
  expect(importFailed).not.toHaveBeenCalled();
});

test('an export keeps its byte order mark, and one that was cut short is not taken', async () => {
  const { api } = clientAnswering(() => new Response('\uFEFFa', { headers: { 'content-type': 'text/csv' } }));
  const file = { id: 'export', format: 'csv', size: 4 };
  expect([...(await api.downloadExport(file))]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
  await expect(api.downloadExport({ ...file, size: 5 })).rejects.toThrow('Only a part');
});
