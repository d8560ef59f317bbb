import { errorReportSchema } from '@warehouse/core/wire/error-report';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { makeTask } from '@/core/test/fixtures';
import { createMemoryServer, members, PASSWORD, SERVER_URL } from '@/services/api/test/memory-server';
import { createMemoryStore } from '@/services/storage/test/memory-store';
import { confirm, countSerials, MINE, serialTask } from '@/services/work/test/device';
import { serverUrlSchema } from './server-url';
import { startManager } from './test/manager';

const signIn = (manager, { email } = members.operator) =>
  manager.signIn(SERVER_URL, { email, password: PASSWORD });

async function signedInWithWaitingWork() {
  const [server, store] = [createMemoryServer([makeTask([{}], MINE)]), createMemoryStore()];
  const manager = await startManager(server, store);
  await signIn(manager);
  const { active } = manager.getState();
  await active.work.refresh();
  server.offline = true;
  await confirm(active.work, 'task', 'line-1', 2);
  return { server, store, manager, active };
}

test('the app starts signed in with no network', async () => {
  const { server, store } = await signedInWithWaitingWork();
  const { active, serverUrl } = (await startManager(server, store)).getState();
  expect([active.member, serverUrl, active.work.getStatus().waiting]).toEqual([
    members.operator,
    SERVER_URL,
    1,
  ]);
});

test('a 401 returns to sign-in, and the queue waits for its own member', async () => {
  const { server, manager, active } = await signedInWithWaitingWork();
  server.revokeTokens();
  server.offline = false;
  await active.work.refresh();
  await setImmediate();
  expect(manager.getState()).toMatchObject({
    status: 'signedOut',
    notice: expect.stringMatching(/1 change is saved/),
  });

  await signIn(manager, members.otherOperator);
  await manager.getState().active.work.refresh();
  expect(server.applied).toEqual([]);
  await signIn(manager);
  await manager.getState().active.work.refresh();
  expect(server.task('task').lines[0]).toMatchObject({ status: 'done', scannedBy: members.operator.uid });
});

test('after signing out with no signal, the next connection sends what waits and ends the token', async () => {
  const { server, store, manager } = await signedInWithWaitingWork();
  await manager.signOut();
  expect(manager.getState().notice).toMatch(/1 change is saved on this device/);
  await manager.finishEnded();
  expect(server.sessions.size).toBe(1);

  server.offline = false;
  expect((await startManager(server, store)).getState().status).toBe('signedOut');
  await setImmediate();
  expect(server.task('task').lines[0]).toMatchObject({ status: 'done', scannedBy: members.operator.uid });
  expect(server.sessions.size).toBe(0);
  expect([...store.values.values()].join()).not.toContain('token');
});

test('a removed member’s queue is handed in, also after the 401 and a restart, and again after a restore', async () => {
  const { server, store, manager, active } = await signedInWithWaitingWork();
  server.removeMember(members.operator);
  const restore = server.backUp();
  server.offline = false;
  const refused = active.api.getAccount();
  server.offline = true;
  await expect(refused).rejects.toMatchObject({ status: 401 });
  await setImmediate();
  expect([manager.getState().status, server.refused]).toEqual(['signedOut', []]);

  server.offline = false;
  for (const times of [1, 2]) {
    await startManager(server, store);
    await setImmediate();
    expect(server.refused.map(({ confirmedQty }) => confirmedQty)).toEqual(Array(times).fill(2));
    restore();
  }
});

test('a removed member’s half count is handed in too, and they are told', async () => {
  const server = createMemoryServer([serialTask()]);
  const manager = await startManager(server, createMemoryStore());
  await signIn(manager);
  const { work } = manager.getState().active;
  await work.refresh();
  await countSerials(work, ['SN-1', 'SN-2']);
  server.removeMember(members.operator);
  await work.refresh();
  await setImmediate();
  expect(server.refused).toMatchObject([{ serials: ['SN-1', 'SN-2'] }]);
  expect(manager.getState().notice).toMatch(/You were removed from Test warehouse/);
});

test('the session follows a change of role, and reads the list afresh', async () => {
  const { server, store, manager, active } = await signedInWithWaitingWork();
  server.offline = false;
  for (const [token, member] of server.sessions)
    server.sessions.set(token, { ...member, role: 'supervisor' });
  await active.work.refresh();
  await setImmediate();
  expect(manager.getState().active.member.role).toBe('supervisor');
  await active.work.refresh();
  expect(server.requests.filter((name) => name === 'listTasks')).toHaveLength(2);

  server.offline = true;
  expect((await startManager(server, store)).getState().active.member.role).toBe('supervisor');
});

test.each([
  ['a restore erased', false, ['rejoined']],
  ['the server still has', true, []],
])('joining again with the email of an account that %s', async (_, known, senders) => {
  const { server, store } = await signedInWithWaitingWork();
  const member = { ...members.operator, uid: 'rejoined' };
  server.put({ ...server.task('task'), assigneeUid: null });
  server.revokeTokens();
  server.sessions.set('new', member);
  server.offline = false;
  const signUp = async () => ({
    member,
    token: 'new',
    workspaceName: '',
    serverTime: new Date().toISOString(),
  });
  const createApi = (connection) => ({
    ...server.createApi(connection),
    signUp,
    knowsMember: async () => known,
  });

  const manager = await startManager({ createApi }, store);
  await manager.signUp(SERVER_URL, {});
  await manager.getState().active.work.refresh();
  expect(server.task('task').lines.flatMap(({ scannedBy }) => scannedBy ?? [])).toEqual(senders);
});

test('a screen’s error is sent once there is a signal, and only a few are kept', async () => {
  const { server, store, active } = await signedInWithWaitingWork();
  for (let count = 0; count < 20; count++) active.work.reportError(new Error('x'.repeat(9_000)), 'at Screen');
  await setImmediate();
  server.offline = false;
  const { work } = (await startManager(server, store)).getState().active;
  await work.refresh();
  await work.refresh();
  expect(server.errors.map((report) => errorReportSchema.parse(report).componentStack)).toEqual(
    Array(5).fill('at Screen'),
  );
});

test('late answers to an ended session do not touch the next one', async () => {
  const { server, manager, active } = await signedInWithWaitingWork();
  server.offline = false;
  await manager.signOut();
  await signIn(manager, members.otherOperator);
  await setImmediate();
  await expect(active.api.getAccount()).rejects.toMatchObject({ status: 401 });
  active.updateAccount({ member: members.operator, workspaceName: 'Old' });
  await setImmediate();
  expect(manager.getState().active.member).toEqual(members.otherOperator);
});

test('a confirmation still being stored at sign-out is found by the next session', async () => {
  const { server, store, manager, active } = await signedInWithWaitingWork();
  const { set } = store;
  let finishWrite;
  store.set = (key, value) => new Promise((resolve) => (finishWrite = resolve)).then(() => set(key, value));
  void confirm(active.work, 'task', 'line-1', 2);
  await setImmediate();
  store.set = set;
  void manager.signOut();
  server.offline = false;
  const signingIn = signIn(manager);
  await setImmediate();
  server.offline = true;
  finishWrite();
  await signingIn;
  expect(manager.getState().active.work.getStatus().waiting).toBe(2);
});

test('another tab follows a new name, a sign-out and a sign-in', async () => {
  const { server, store, manager, active } = await signedInWithWaitingWork();
  const otherTab = await startManager(server, store.otherTab());
  const nameAfter = async (change) => {
    await change;
    await setImmediate();
    return otherTab.getState().active?.member.displayName;
  };
  server.offline = false;
  const renamed = { member: { ...members.operator, displayName: 'Night shift' }, workspaceName: 'Main' };
  expect(await nameAfter(active.updateAccount(renamed))).toBe('Night shift');
  expect(await nameAfter(manager.signOut())).toBeUndefined();
  expect(await nameAfter(signIn(manager, members.supervisor))).toBe('Supervisor');
});

test('a full device lets its member in to send the queue', async () => {
  const { server, store, manager } = await signedInWithWaitingWork();
  await manager.signOut();
  store.capacity = 0;
  server.offline = false;
  await signIn(manager);
  await manager.getState().active.work.refresh();
  expect(server.applied).toHaveLength(1);
});

test.each(['warehouse.example.com', ' HTTPS://Warehouse.Example.com:443/ ', `${SERVER_URL}/index.html`])(
  'the address "%s" names the same server',
  (typed) => expect(serverUrlSchema.parse(typed)).toBe(SERVER_URL),
);

test.each(['', 'two words', 'ftp://example.com'])('the address "%s" is refused', async (typed) => {
  const manager = await startManager(createMemoryServer(), createMemoryStore());
  await expect(manager.signIn(typed, {})).rejects.toMatchObject({
    fields: { serverUrl: expect.any(String) },
  });
});
