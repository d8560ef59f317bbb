import { expect } from 'vitest';
import { PASSWORD } from '../../test/test-app';
import { confirm, finish, importTask } from '../../test/work';
import { test } from '../../test/workspace-test';

const join = (server, email, inviteCode) =>
  server.client().send('POST', '/auth/signup', { email, password: PASSWORD, inviteCode });

test('a renewed invite code replaces the old one', async ({ server, supervisor }) => {
  const old = await supervisor.get('/team');
  const renewed = await supervisor.post('/team/invite-code');
  expect((await join(server, 'picker@example.com', old.inviteCode)).status).toBe(422);
  expect((await join(server, 'picker@example.com', renewed.inviteCode)).status).toBe(200);
});

test('removing a member frees their tasks and keeps their work', async ({ supervisor, operator }) => {
  const done = await finish(operator, await importTask(supervisor, { reference: 'SO-1' }));
  const begun = await importTask(supervisor, {}, { sku: 'NUT' });
  await confirm(operator, begun.lines[0]);
  const { cursor } = await supervisor.get('/tasks');

  expect((await supervisor.delete(`/team/${operator.member.uid}`)).members).toEqual([supervisor.member]);
  expect((await supervisor.get(`/tasks?since=${cursor}`)).tasks).toMatchObject([
    { id: begun.id, assigneeUid: null, finishedCount: 1 },
  ]);
  expect(await supervisor.get('/export')).toContain('Operator 1');
  expect((await supervisor.patch(`/tasks/${done.id}`, { status: 'in_progress' })).assigneeUid).toBeNull();
});

test('a removed member comes back only with the new invite code', async ({
  server,
  supervisor,
  operator,
}) => {
  const { email, uid } = operator.member;
  const old = await supervisor.get('/team');
  const renewed = await supervisor.delete(`/team/${uid}`);
  expect((await server.client().send('POST', '/auth/login', { email, password: PASSWORD })).status).toBe(401);
  expect((await join(server, email, old.inviteCode)).status).toBe(422);
  expect((await join(server, email, renewed.inviteCode)).status).toBe(200);
  expect((await operator.send('GET', '/me')).status).toBe(401);
});

test('the last supervisor cannot be removed', async ({ supervisor }) => {
  expect(await supervisor.send('DELETE', `/team/${supervisor.member.uid}`)).toEqual({
    status: 409,
    body: { message: 'The last supervisor cannot be removed' },
  });
});
