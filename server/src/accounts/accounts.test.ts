import { expect } from 'vitest';
import { PASSWORD } from '../../test/test-app';
import { importTask, times } from '../../test/work';
import { test } from '../../test/workspace-test';
import { setPassword } from './queries';
import { hashPassword } from './secrets';

const post = (server, url, payload, remoteAddress) =>
  server.app.inject({ method: 'POST', url, payload, remoteAddress });
const count = (answers, status) => answers.filter(({ statusCode }) => statusCode === status).length;

test('a workspace name makes a supervisor, and its invite code an operator', async ({ server }) => {
  const nobody = server.client();
  const first = await nobody.post('/auth/signup', {
    email: ' Lead@Example.com',
    password: PASSWORD,
    workspaceName: 'North',
  });
  expect(first.member).toMatchObject({ role: 'supervisor', email: 'lead@example.com', displayName: 'lead' });

  const { inviteCode } = await server.client(first.token).get('/team');
  expect(inviteCode).toMatch(/^[A-Z2-9]{8}$/);
  const second = await nobody.post('/auth/signup', {
    email: 'picker@example.com',
    password: PASSWORD,
    inviteCode: inviteCode.toLowerCase(),
  });
  expect(second).toMatchObject({
    workspaceName: 'North',
    member: { role: 'operator', workspaceId: first.member.workspaceId },
  });
});

test('a bad sign-up names its field and stores nothing', async ({ server, supervisor }) => {
  const stored = () => server.db.selectFrom('workspaces').select('id').execute();
  const before = await stored();
  const good = { email: 'new@example.com', password: PASSWORD, workspaceName: 'South' };
  for (const [field, change] of [
    ['email', { email: 'new' }],
    ['email', { email: supervisor.member.email.toUpperCase() }],
    ['password', { password: 'short' }],
    ['workspaceName', { workspaceName: undefined }],
    ['inviteCode', { workspaceName: undefined, inviteCode: 'WRONG234' }],
  ]) {
    const { status, body } = await server.client().send('POST', '/auth/signup', { ...good, ...change });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
  expect(await stored()).toEqual(before);
});

test('a wrong password and an unknown email get the same answer', async ({ server, operator }) => {
  const login = (email) => server.client().send('POST', '/auth/login', { email, password: 'not this one' });
  const wrong = await login(operator.member.email);
  expect(wrong.status).toBe(401);
  expect(await login('unknown@example.com')).toEqual(wrong);
});

test('signing out ends that token alone', async ({ server, operator }) => {
  const { token } = await server
    .client()
    .post('/auth/login', { email: operator.member.email, password: PASSWORD });
  await server.client(token).post('/auth/logout');
  expect((await server.client(token).send('GET', '/me')).status).toBe(401);
  expect((await operator.get('/me')).member).toEqual(operator.member);
});

test('passwords and tokens are stored as hashes', async ({ server, operator }) => {
  const stored = await server.db
    .selectFrom('members')
    .innerJoin('tokens', 'tokens.uid', 'members.uid')
    .selectAll()
    .where('members.uid', '=', operator.member.uid)
    .executeTakeFirstOrThrow();
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(stored)).not.toContain(operator.token);
});

test("a new password ends the member's other tokens", async ({ server, operator }) => {
  const login = (password) =>
    server.client().send('POST', '/auth/login', { email: operator.member.email, password });
  const elsewhere = server.client((await login(PASSWORD)).body.token);

  const refused = await operator.send('POST', '/me/password', {
    currentPassword: 'wrong',
    newPassword: 'another one',
  });
  expect(refused).toMatchObject({ status: 422, body: { fields: { currentPassword: expect.any(String) } } });

  await operator.post('/me/password', { currentPassword: PASSWORD, newPassword: 'another one' });
  expect((await operator.send('GET', '/me')).status).toBe(200);
  expect((await elsewhere.send('GET', '/me')).status).toBe(401);
  expect((await login(PASSWORD)).status).toBe(401);
  expect((await login('another one')).status).toBe(200);
});

test('a new name shows on the tasks that the member holds', async ({ supervisor, operator }) => {
  const held = await operator.post(`/tasks/${(await importTask(supervisor)).id}/claim`, {});
  expect((await operator.patch('/me', { displayName: 'Operator 9' })).member.displayName).toBe('Operator 9');
  expect(await supervisor.get(`/tasks/${held.id}`)).toMatchObject({
    assigneeName: 'Operator 9',
    revision: held.revision + 1,
  });
});

test('right passwords are never limited, even all at once', async ({ server, operator }) => {
  const login = { email: operator.member.email, password: PASSWORD };
  const answers = await Promise.all(times(25, () => post(server, '/auth/login', login, '192.0.2.1')));
  expect(count(answers, 200)).toBe(25);
});

test('ten wrong passwords pause that account at that address, until it is reset', async ({
  server,
  operator,
  other,
}) => {
  const login = ({ member }, password, address = '192.0.2.2') =>
    post(server, '/auth/login', { email: member.email, password }, address);
  const answers = await Promise.all(times(15, () => login(operator, 'wrong')));
  expect([count(answers, 401), count(answers, 429)]).toEqual([10, 5]);

  const paused = await login(operator, PASSWORD);
  expect(paused.json().message).toBe('Too many wrong attempts. Try again in 5 minutes');
  expect(Number(paused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await login(other, PASSWORD)).statusCode).toBe(200);
  expect((await login(operator, PASSWORD, '192.0.2.3')).statusCode).toBe(200);

  await setPassword(server.db, operator.member, await hashPassword('a reset password'));
  expect((await login(operator, 'a reset password')).statusCode).toBe(200);
});

test('thirty wrong invite codes pause joining from that address', async ({ server }) => {
  const signup = { email: 'late@example.com', password: PASSWORD, inviteCode: 'WRONG234' };
  const answers = await Promise.all(times(32, () => post(server, '/auth/signup', signup, '192.0.2.4')));
  expect([count(answers, 422), count(answers, 429)]).toEqual([30, 2]);
});
