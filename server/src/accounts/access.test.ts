import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestApp, PASSWORD } from '../../test/test-app';
import { draft, entry, finish, importTask, queued, queuedConfirm, row } from '../../test/work';

// Every text of the workspace holds SECRET, and the draft's reference holds UNPUBLISHED too.
let server, supervisor, operator, removed, task, done, unpublished, item, location;

/** For each route: who may call it, and a valid call that aims at the workspace's records. */
const ROUTES = {
  'GET /health': ['anyone'],
  'GET /openapi.json': ['anyone'],
  'POST /auth/signup': ['anyone'],
  'POST /auth/login': ['anyone'],
  'POST /auth/logout': ['member'],
  'GET /me': ['member'],
  'PATCH /me': ['member', () => ({ body: { displayName: 'Renamed' } })],
  'POST /me/password': ['member', () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } })],
  'DELETE /me': ['member'],
  'GET /team': ['supervisor'],
  'POST /team/invite-code': ['supervisor'],
  'PATCH /team/{uid}': ['supervisor', () => ({ id: operator.member.uid, body: { role: 'supervisor' } })],
  'POST /team/{uid}/sign-out': ['supervisor', () => ({ id: supervisor.member.uid })],
  'DELETE /team/{uid}': ['supervisor', () => ({ id: operator.member.uid })],
  'GET /tasks': ['member'],
  'GET /task-list': ['member'],
  'POST /tasks': ['supervisor', () => ({ body: draft() })],
  'GET /tasks/{id}': ['member', (aim) => ({ id: aim.id })],
  'PUT /tasks/{id}': ['supervisor', () => ({ id: unpublished.id, body: draft() })],
  'PATCH /tasks/{id}': ['member', (aim) => ({ id: aim.id, body: { status: 'cancelled' } })],
  'DELETE /tasks/{id}': ['supervisor', () => ({ id: unpublished.id })],
  'POST /tasks/{id}/claim': ['member', (aim) => ({ id: aim.id, body: {} })],
  'POST /lines/{id}/confirm': ['member', (aim) => ({ id: aim.lines[0].id, body: entry(aim.lines[0]) })],
  'POST /sync': [
    'member',
    (aim) => ({ body: { operations: [queued('claim', aim), queuedConfirm(aim.lines[0])] } }),
  ],
  'GET /search': ['member', () => ({ query: '?q=secret' })],
  'GET /items': ['member'],
  'POST /items': ['supervisor', () => ({ body: { sku: 'NEW', workspaceId: item.workspaceId } })],
  'GET /items/{id}': ['member', () => ({ id: item.id })],
  'GET /items/{id}/tasks': ['member', () => ({ id: task.items[0].id })],
  'PUT /items/{id}': ['supervisor', () => ({ id: item.id, body: { sku: 'NEW' } })],
  'PATCH /items/{id}': ['supervisor', () => ({ id: item.id, body: { sku: 'NEW' } })],
  'DELETE /items/{id}': ['supervisor', () => ({ id: item.id })],
  'GET /locations': ['member'],
  'POST /locations': ['supervisor', () => ({ body: { code: 'NEW', workspaceId: item.workspaceId } })],
  'GET /locations/{id}': ['member', () => ({ id: location.id })],
  'PUT /locations/{id}': ['supervisor', () => ({ id: location.id, body: { code: 'NEW' } })],
  'PATCH /locations/{id}': ['supervisor', () => ({ id: location.id, body: { code: 'NEW' } })],
  'DELETE /locations/{id}': ['supervisor', () => ({ id: location.id })],
  'POST /import': [
    'supervisor',
    () => ({ body: { rows: [row({ reference: 'SECRET-1', sku: 'SECRET-SKU', barcode: '1' })] } }),
  ],
  'GET /export': ['supervisor'],
  'POST /export': ['supervisor', () => ({ id: done.id, body: { taskIds: [done.id] } })],
  'GET /export/tasks': ['supervisor'],
};

beforeAll(async () => {
  server = await createTestApp();
  ({ supervisor, operator, other: removed } = await server.addWorkspace());
  await operator.patch('/me', { displayName: 'SECRET name' });
  await supervisor.delete(`/team/${removed.member.uid}`);
  const cells = { sku: 'SECRET-SKU', location: 'SECRET-BIN' };
  task = await importTask(supervisor, { ...cells, reference: 'SECRET-1' });
  done = await finish(operator, await importTask(supervisor, { ...cells, reference: 'SECRET-2' }));
  const lines = [{ sku: 'SECRET-SKU', expectedQty: 1 }];
  unpublished = await supervisor.post('/tasks', draft({ reference: 'SECRET-UNPUBLISHED', lines }));
  item = await supervisor.post('/items', { sku: 'SECRET-SPARE' });
  location = await supervisor.post('/locations', { code: 'SECRET-SPARE' });
});
afterAll(() => server.close());

function everything() {
  const paths = [
    '/team',
    '/items',
    '/locations',
    ...[task, done, unpublished].map(({ id }) => `/tasks/${id}`),
  ];
  return Promise.all([...paths, '/task-list'].map((path) => supervisor.get(path)));
}

/** Makes the route's call, and checks that it changed nothing in the workspace. */
async function call(caller, route, aim = task) {
  const [method, path] = route.split(' ');
  const { id, query = '', body } = ROUTES[route][1]?.(aim) ?? {};
  const before = await everything();
  const answer = await caller.send(method, path.replace(/{\w+}/, id) + query, body);
  expect(await everything()).toEqual(before);
  return { status: answer.status, text: JSON.stringify(answer.body), aimed: id !== undefined };
}

test('the table covers every route', async () => {
  const { paths } = await server.client().get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROUTES).sort()).toEqual(described.sort());
  expect(server.app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g)).toHaveLength(described.length);
});

describe.each(Object.keys(ROUTES).filter((route) => ROUTES[route][0] !== 'anyone'))('%s', (route) => {
  test('is closed to nobody, a made-up token and a removed member', async () => {
    for (const caller of [server.client(), server.client('made-up'), removed]) {
      expect(await call(caller, route)).toMatchObject({
        status: 401,
        text: '{"message":"Sign in to continue"}',
      });
    }
  });

  test("gives an operator no draft, no invite code and no supervisor's power", async () => {
    const { inviteCode } = await supervisor.get('/team');
    const caller = await server.addMember('Renamed', supervisor.member.workspaceId);
    const { status, text } = await call(caller, route, unpublished);
    expect(status).toBeOneOf(ROUTES[route][0] === 'supervisor' ? [403] : [200, 404, 409]);
    expect(text).not.toMatch(new RegExp(`UNPUBLISHED|${unpublished.id}|${inviteCode}`));
  });

  test("gives another workspace's supervisor nothing", async () => {
    const { status, text, aimed } = await call(await server.addMember('Supervisor'), route);
    expect(status).toBe(aimed ? 404 : 200);
    expect(text).not.toMatch(new RegExp(`SECRET|${supervisor.member.workspaceId}|${task.id}`));
  });
});

test("another workspace's line cannot be reached through a task of one's own", async () => {
  const outsider = await server.addMember('Supervisor');
  const own = await importTask(outsider);
  const before = await everything();
  const { results, updates } = await outsider.post('/sync', {
    operations: [queuedConfirm(task.lines[0], { taskId: own.id })],
  });
  expect(results[0].refusal).toBe('This line does not exist');
  expect(updates[0].lines).toEqual([]);
  expect(
    (await outsider.send('PATCH', `/tasks/${own.id}`, { assigneeUid: operator.member.uid })).status,
  ).toBe(422);
  expect(await everything()).toEqual(before);
});
