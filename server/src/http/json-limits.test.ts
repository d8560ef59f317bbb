import { expect } from 'vitest';
import { test } from '../../test/workspace-test';

const send = async (server, { token }, url, body) => {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const answer = await server.app.inject({ method: 'POST', url, headers, body });
  return `${answer.statusCode} ${answer.json().message}`;
};

test.for([
  ['nested at most 16 deep', () => '['.repeat(4_000_000) + ']'.repeat(4_000_000)],
  ['at most 150,000 lists and objects', () => JSON.stringify(Array(1_000).fill(Array(1_000).fill([])))],
  ['at most 5,000 fields', () => JSON.stringify({ ...Array(100_000).fill(0) })],
])('JSON is refused unparsed: %s', async ([limit, body], { server, supervisor }) => {
  for (const url of ['/sync', '/import'])
    expect(await send(server, supervisor, url, body())).toMatch(new RegExp(`^413 .*${limit}`));
});

test('brackets in a text are text', async ({ supervisor }) => {
  const description = `\\"${'['.repeat(100)}\\`;
  expect(await supervisor.post('/items', { sku: 'BOLT', description })).toMatchObject({ description });
});

test('a route that takes little refuses much', async ({ server, supervisor }) => {
  expect(await send(server, supervisor, '/items', JSON.stringify({ sku: 'x'.repeat(200_000) }))).toBe(
    '413 This request can hold at most 100,000 bytes',
  );
});

test('a long body is read whole, and refused when it is cut off', async ({ server, supervisor }) => {
  const row = { type: 'count', reference: 'Größe', sku: 'BOLT', unused: 'é'.repeat(1_100_001) };
  const body = JSON.stringify({ rows: [row] });
  expect(await send(server, supervisor, '/import', body.slice(0, -1))).toMatch(/^400 .*JSON/);
  expect(await send(server, supervisor, '/import', `${body}\n`)).toMatch(/^200/);
  expect((await supervisor.get('/tasks')).tasks).toMatchObject([{ reference: 'Größe' }]);
});
