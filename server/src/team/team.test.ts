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

test('a new supervisor has the role at once, and the last one keeps it', async ({ supervisor, operator }) => {
  await supervisor.patch(`/team/${operator.member.uid}`, { role: 'supervisor' });
  const { members } = await operator.patch(`/team/${supervisor.member.uid}`, { role: 'operator' });
  expect(members.map(({ role }) => role)).toEqual(['operator', 'supervisor']);
  expect((await supervisor.send('GET', '/team')).status).toBe(403);
  expect((await operator.send('PATCH', `/team/${operator.member.uid}`, { role: 'operator' })).status).toBe(
    409,
  );
});

test('signing a member out ends all their tokens, and keeps their account and tasks', async ({
  server,
  supervisor,
  operator,
}) => {
  const signIn = async ({ member }) =>
    server.client(
      (await server.client().post('/auth/login', { email: member.email, password: PASSWORD })).token,
    );
  const lost = [operator, await signIn(operator), await signIn(supervisor)];
  const { id } = await operator.post(`/tasks/${(await importTask(supervisor)).id}/claim`, {});

  for (const { member } of [supervisor, operator]) await supervisor.post(`/team/${member.uid}/sign-out`);
  for (const phone of lost) expect((await phone.send('POST', '/sync', { operations: [] })).status).toBe(401);
  expect((await (await signIn(operator)).get(`/tasks/${id}`)).assigneeUid).toBe(operator.member.uid);
});

test('the same email and password move from an empty workspace to the inviting one', async ({
  server,
  supervisor,
}) => {
  const { inviteCode } = await supervisor.get('/team');
  const mistaken = await server.addMember('New operator');
  const { email } = mistaken.member;
  const left = await mistaken.get('/team');
  expect(left.empty).toBe(true);

  const stranger = await server
    .client()
    .send('POST', '/auth/signup', { email, password: 'a wrong guess', inviteCode });
  expect([stranger.status, (await mistaken.send('GET', '/me')).status]).toEqual([422, 200]);

  expect((await join(server, email, inviteCode)).body.member).toMatchObject({
    role: 'operator',
    workspaceId: supervisor.member.workspaceId,
  });
  expect((await mistaken.send('GET', '/me')).status).toBe(401);
  expect((await join(server, 'second@example.com', left.inviteCode)).status).toBe(422);
});

test('only an empty workspace can be left', async ({ server, supervisor, operator }) => {
  const { inviteCode } = await supervisor.get('/team');
  const owner = await server.addMember('Owner');
  const item = await owner.post('/items', { sku: 'NUT' });
  for (const member of [owner, supervisor, operator]) {
    expect((await member.send('DELETE', '/me')).status).toBe(409);
  }
  expect((await join(server, owner.member.email, inviteCode)).status).toBe(422);

  await owner.delete(`/items/${item.id}`);
  await owner.delete('/me');
  expect((await join(server, owner.member.email, inviteCode)).status).toBe(200);
});
