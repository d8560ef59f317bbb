import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestApp } from '../../test/test-app';
import { importTask, times } from '../../test/work';

const folder = mkdtempSync(join(tmpdir(), '.warehouse-web-'));
let server, supervisor;

beforeAll(async () => {
  mkdirSync(join(folder, 'web/_expo'), { recursive: true });
  writeFileSync(join(folder, 'outside.txt'), 'private');
  writeFileSync(join(folder, 'web/index.html'), '<title>App</title>');
  writeFileSync(join(folder, 'web/index.html.br'), brotliCompressSync('<title>App</title>'));
  writeFileSync(join(folder, 'web/_expo/app-1f.js'), 'run()');
  writeFileSync(join(folder, 'web/reader.wasm'), 'wasm');
  writeFileSync(join(folder, 'web/reader.wasm.br'), brotliCompressSync('wasm'));
  server = await createTestApp({ env: { WEB_DIR: join(folder, 'web') } });
  supervisor = await server.addMember('Supervisor');
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

function send(method, url, headers = {}, body) {
  return server.app.inject({
    method,
    url,
    body,
    headers: { authorization: `Bearer ${supervisor.token}`, ...headers },
  });
}
const postJson = (url, body) => send('POST', url, { 'content-type': 'application/json' }, body);

test('the page revalidates, hashed files are kept, and API answers are not stored', async () => {
  const page = await send('GET', '/');
  expect([page.body, page.headers['cache-control']]).toEqual(['<title>App</title>', 'no-cache']);
  expect((await send('GET', '/', { 'if-none-match': page.headers.etag })).statusCode).toBe(304);
  expect((await send('GET', '/_expo/app-1f.js')).headers['cache-control']).toContain('immutable');
  expect((await send('GET', '/me')).headers['cache-control']).toBe('no-store');
});

test('precompressed files keep their own type, and long answers are compressed', async () => {
  const accepting = { 'accept-encoding': 'gzip, deflate, br, zstd' };
  for (const [url, type] of [
    ['/reader.wasm', 'application/wasm'],
    ['/', 'text/html'],
  ]) {
    const { headers } = await send('GET', url, accepting);
    expect(headers).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining(type),
    });
  }
  const task = await importTask(supervisor, ...times(50, () => ({})));
  expect(JSON.parse(gunzipSync((await send('GET', `/tasks/${task.id}`, accepting)).rawPayload))).toEqual(
    task,
  );
});

test('nothing outside the web build is served', async () => {
  for (const url of ['/missing.js', '/..%2foutside.txt', '/_expo/']) {
    const answer = await send('GET', url);
    expect(answer.statusCode, url).toBeOneOf([400, 403, 404]);
    expect(Object.keys(answer.json())).toEqual(['message']);
  }
});

test('the security policy allows wasm and plain HTTP, and no other host', async () => {
  const { headers } = await send('GET', '/');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['content-security-policy']).not.toMatch(/upgrade-insecure|https?:|\*/);
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'DENY' });
});

test('a body that is broken, of another type or too long gets a message', async () => {
  const answers = [
    await postJson('/import', '{"rows":'),
    await send('POST', '/items', { 'content-type': 'text/csv' }, 'sku,qty'),
    await postJson('/import', JSON.stringify({ rows: 'x'.repeat(10_000_000) })),
    await postJson('/auth/login', JSON.stringify({ email: 'x'.repeat(10_000) })),
    await postJson('/import', 'null'),
  ];
  expect(answers.map((answer) => [answer.statusCode, answer.json().message])).toEqual([
    [400, expect.stringContaining('JSON')],
    [415, 'Send the body as application/json'],
    [413, 'This request can hold at most 10,000,000 bytes'],
    [413, 'This request can hold at most 10,000 bytes'],
    [422, 'Send the rows as a list'],
  ]);
});

test('a list far past its limit is refused for its length', async () => {
  const { fields } = (await postJson('/import', JSON.stringify({ rows: times(2_000_000, () => 1) }))).json();
  expect(fields).toEqual({ rows: expect.stringContaining('at most 5,000 rows') });
});

test('a call with the JSON type and no body works', async () => {
  expect((await postJson('/team/invite-code')).statusCode).toBe(200);
});

test('the OpenAPI document gives the schemas of bodies, queries and answers', async () => {
  const { paths } = (await send('GET', '/openapi.json')).json();
  const { requestBody, responses } = paths['/lines/{id}/confirm'].post;
  expect(requestBody.content['application/json'].schema.properties.confirmedQty).toMatchObject({
    maximum: 99_999,
  });
  expect(responses[200].content['application/json'].schema.required).toEqual(['line', 'conflict']);
  expect(paths['/today/exceptions'].get.parameters.map(({ name }) => name)).toEqual(['dayStart', 'after']);
  expect(Object.keys(paths['/export'].get.responses[200].content)).toEqual(['text/csv']);
});
