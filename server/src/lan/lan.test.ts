import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { createServer, get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkServerIdentity } from 'node:tls';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../app';
import { openSqlite } from '../database/sqlite';
import { readSettings } from '../settings';
import { reachableAddresses } from './addresses';
import { loadAuthority } from './authority-file';
import { issueServerCertificate } from './certificates';
import { servePhones } from './serve-phones';

let dataDir;
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'warehouse-lan-'));
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  return rm(dataDir, { recursive: true });
});

async function start(findAddresses?) {
  const env = { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error', WEB_DIR: join(dataDir, 'none') };
  const settings = readSettings(env, { lan: true });
  const engine = await openSqlite(':memory:');
  const app = await buildApp(engine, settings);
  const phones = await servePhones(app, settings.lan, dataDir, findAddresses);
  onTestFinished(async () => {
    await phones.close();
    await app.close();
    await engine.db.destroy();
  });
  return app.localNetwork();
}

/** Connects on loopback, trusting only our root, and takes the server to be called `name`. */
async function visit(port, name = '127.0.0.1') {
  const options = {
    agent: false,
    ca: (await loadAuthority(dataDir)).root,
    checkServerIdentity: (_, certificate) => checkServerIdentity(name, certificate),
  };
  const [response] = await once(get(`https://127.0.0.1:${port}/health`, options), 'response');
  const certificate = response.socket.getPeerX509Certificate();
  return { status: response.resume().statusCode, headers: response.headers, certificate };
}

test('the app is served under our root, and plain HTTP has only that root and its steps', async () => {
  const { appUrl, setupUrl, fingerprint } = await start();
  const { status, headers } = await visit(new URL(appUrl).port);
  expect([status, headers['strict-transport-security']]).toEqual([200, undefined]);

  const page = await (await fetch(setupUrl, { headers: { 'user-agent': 'iPhone' } })).text();
  expect(page.match(/<details open><summary>[^<]+/g)).toEqual(['<details open><summary>iPhone or iPad']);
  expect(page.replaceAll('<wbr>', '')).toContain(fingerprint);
  expect(page).toContain(`href="${appUrl}"`);
  const root = await (await fetch(`${setupUrl}/warehouse.crt`)).arrayBuffer();
  expect(new X509Certificate(Buffer.from(root)).fingerprint256).toBe(fingerprint);
  for (const [method, path] of [
    ['POST', '/auth/login'],
    ['GET', '/health'],
    ['GET', '/index.html'],
    ['POST', '/'],
  ]) {
    expect((await fetch(setupUrl + path, { method })).status).toBe(404);
  }
});

test.each([
  ['192.168.1.20', true],
  ['localhost', true],
  ['example.com', false],
  ['192.0.2.1', false],
  ['2001:db8::1', false],
])('a certificate for %s, signed by our intermediate, is accepted: %s', async (name, accepted) => {
  const tls = await issueServerCertificate(await loadAuthority(dataDir), [name]);
  const server = createServer(tls, (_, response) => response.end());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const outcome = await visit(server.address().port, name).then(
    ({ status }) => status,
    ({ message }) => message,
  );
  expect(outcome).toBe(accepted ? 200 : 'permitted subtree violation');
});

test('the certificate follows a new address, and is renewed long before it ends', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'], now: Date.now() - 31 * 86_400_000 });
  const printed = vi.spyOn(console, 'log').mockReturnValue();
  let addresses = ['127.0.0.1'];
  const { port } = new URL((await start(() => addresses)).appUrl);

  addresses = ['192.168.1.21', '127.0.0.1'];
  vi.advanceTimersToNextTimer();
  await vi.waitFor(
    () => expect(printed).toHaveBeenCalledWith(expect.stringContaining('https://192.168.1.21')),
    10_000,
  );
  const { validTo } = (await visit(port, '192.168.1.21')).certificate;

  vi.setSystemTime(vi.getRealSystemTime());
  vi.advanceTimersToNextTimer();
  const daysGained = async () =>
    (Date.parse((await visit(port)).certificate.validTo) - Date.parse(validTo)) / 86_400_000;
  await expect.poll(daysGained, { timeout: 10_000 }).toBeCloseTo(31, 0);
});

test("one key is stored, for its owner's eyes, and a damaged file is not replaced", async () => {
  const authority = await loadAuthority(dataDir);
  expect(await loadAuthority(dataDir)).toEqual(authority);
  const [file, ...others] = (await readdir(dataDir)).map((name) => join(dataDir, name));
  expect([(await stat(file)).mode & 0o777, others]).toEqual([0o600, []]);
  expect((await readFile(file, 'utf8')).match(/BEGIN PRIVATE KEY/g)).toHaveLength(1);
  await writeFile(file, '{');
  await expect(loadAuthority(dataDir)).rejects.toThrow('is damaged');
});

test("the Wi-Fi's address comes before a container's, and a public one is left out", () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1', internal: true }],
    docker0: [{ address: '172.17.0.1', internal: false }],
    eth0: [{ address: '192.0.2.7', internal: false }],
    wlan0: [
      { address: 'fe80::1', internal: false },
      { address: '10.0.4.2', internal: false },
    ],
  };
  expect(reachableAddresses('0.0.0.0', () => interfaces)).toEqual(['10.0.4.2', '172.17.0.1', '127.0.0.1']);
});

test('with --lan, plain HTTP stays on loopback', () => {
  expect(readSettings({ HOST: '0.0.0.0' }, { lan: true })).toMatchObject({
    host: '127.0.0.1',
    lan: { host: '0.0.0.0', port: 8081, setupPort: 8082 },
  });
  expect(() => readSettings({ TLS_CERT: 'a', TLS_KEY: 'b' }, { lan: true })).toThrow('leave --lan out');
});
