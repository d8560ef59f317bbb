import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { httpClient } from '../test/client';
import { databaseForTest, serverForTest, signUp } from '../test/processes';
import { runCommand } from '../test/server-process';
import { PASSWORD } from '../test/test-app';
import { finish, importTask, references, times } from '../test/work';

test('--help names the commands and settings', async () => {
  expect(await runCommand(['--help'], {})).toEqual({
    ok: true,
    output: expect.stringMatching(/backup <file>.*reset-password <email>.*DATABASE_URL/s),
  });
});

test.each([
  [['restart'], {}, 'Cannot run "restart"'],
  [[], { PORT: 'eighty' }, 'PORT must be a number from 0 to 65535'],
  [[], { TLS_CERT: 'cert.pem' }, 'TLS_CERT and TLS_KEY must be set together'],
  [['backup', 'copy'], {}, 'There is no database in'],
])('%j with %j fails with its cause and creates nothing', async (args, env, message) => {
  const { DATA_DIR } = await databaseForTest();
  expect(await runCommand(args, { DATA_DIR, ...env })).toEqual({
    ok: false,
    output: expect.stringContaining(message),
  });
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test('a backup taken under writes restores to a working server', async () => {
  const env = await databaseForTest();
  const supervisor = await signUp((await serverForTest(env)).origin, 'Supervisor');
  const done = await finish(supervisor, await importTask(supervisor));

  const file = join(env.DATA_DIR, 'backups/monday');
  let result;
  void runCommand(['backup', file], env).then((ended) => (result = ended));
  for (let n = 0; !result; n++) await importTask(supervisor, ...times(3, () => ({ reference: `PO-${n}` })));
  expect(result).toEqual({ ok: true, output: `Saved a backup as ${file}\n` });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect((await runCommand(['backup', file], env)).output).toContain('already exists');

  const fresh = await databaseForTest();
  if (fresh.DATABASE_URL) execFileSync('pg_restore', ['--no-owner', '--dbname', fresh.DATABASE_URL, file]);
  else copyFileSync(file, join(fresh.DATA_DIR, 'warehouse.sqlite'));
  const restored = httpClient((await serverForTest(fresh)).origin, supervisor.token);
  expect(await restored.get(`/tasks/${done.id}`)).toEqual(done);
  const newest = await restored.get(`/tasks/${(await restored.get('/task-list')).tasks[0].id}`);
  expect(newest.lines).toHaveLength(3);
  await importTask(restored, { reference: 'SO-1002' });
  expect(references(await restored.get('/search?q=so-100'))).toEqual(['SO-1002', 'SO-1001']);
});

test('reset-password prints a password that works, and signs the member out', async () => {
  const env = await databaseForTest();
  const { origin } = await serverForTest(env);
  const supervisor = await signUp(origin, 'Supervisor');
  const { output } = await runCommand(['reset-password', 'Supervisor@example.com'], env);
  const login = (password) =>
    httpClient(origin).send('POST', '/auth/login', { email: supervisor.member.email, password });
  expect((await login(output.trim().split(' ').at(-1))).status).toBe(200);
  expect((await login(PASSWORD)).status).toBe(401);
  expect((await supervisor.send('GET', '/me')).status).toBe(401);
  expect(await runCommand(['reset-password', 'x@example.com'], env)).toEqual({
    ok: false,
    output: 'No member has the email x@example.com\n',
  });
});

test.skipIf(spawnSync('openssl', ['version']).error)('a certificate and key turn on HTTPS', async () => {
  const env = await databaseForTest();
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => join(env.DATA_DIR, name));
  const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
  const { origin } = await serverForTest({ ...env, TLS_CERT, TLS_KEY });
  const [response] = await once(get(`${origin}/health`, { ca: readFileSync(TLS_CERT) }), 'response');
  expect(response.resume().statusCode).toBe(200);
});

test.each([
  ['', '127.0.0.1'],
  ['loopback', '192.0.2.7'],
])('with TRUST_PROXY=%s the log names %s, and no secret', async (TRUST_PROXY, ip) => {
  const server = await serverForTest({ ...(await databaseForTest()), TRUST_PROXY, LOG_LEVEL: 'debug' });
  const supervisor = await signUp(server.origin, 'Supervisor');
  const { inviteCode } = await supervisor.get('/team');
  await signUp(server.origin, 'Operator 1', inviteCode);
  await fetch(`${server.origin}/me?token=${supervisor.token}`, {
    headers: { 'x-forwarded-for': '192.0.2.7' },
  });
  await server.stop();
  expect(server.output()).toMatch(new RegExp(`"route":"/me","status":401,.*"ip":"${ip}"`));
  for (const secret of [PASSWORD, supervisor.token, inviteCode])
    expect(server.output()).not.toContain(secret);
});

test('SIGTERM lets a request finish, and closes the database', async () => {
  const env = await databaseForTest();
  const server = await serverForTest(env);
  const { token } = await signUp(server.origin, 'Supervisor');
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${server.origin}/items`, { method: 'POST', headers });
  await once(slow, 'continue');

  const stopped = server.stop();
  await setTimeout(200);
  const [response] = await once(slow.end('{"sku":"BOLT"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toBe(0);
  expect(existsSync(join(env.DATA_DIR, 'warehouse.sqlite-wal'))).toBe(false);
});
