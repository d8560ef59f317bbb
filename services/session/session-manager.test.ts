import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { makeTask } from '@/core/test/fixtures';
import { createMemoryServer, members, PASSWORD, SERVER_URL } from '@/services/api/test/memory-server';
import { createMemoryStore } from '@/services/storage/test/memory-store';
import { confirm, MINE } from '@/services/work/test/device';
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

test('signing out works offline, forgets the token, and says that work waits', async () => {
  const { server, store, manager } = await signedInWithWaitingWork();
  await manager.signOut();
  expect(manager.getState().notice).toMatch(/when picker@example.com signs in/);
  expect([...store.values.values()].join()).not.toContain('token');
  expect((await startManager(server, store)).getState().status).toBe('signedOut');
});

test('late answers to an ended session do not touch the next one', async () => {
  const { server, manager, active } = await signedInWithWaitingWork();
  server.offline = false;
  await manager.signOut();
  await signIn(manager, members.otherOperator);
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
  await manager.signOut();
  server.offline = false;
  const signingIn = signIn(manager);
  await setImmediate();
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
