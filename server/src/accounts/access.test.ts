import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestApp, PASSWORD } from '../../test/test-app';
import { draft, entry, finish, importTask, queued, queuedConfirm, row } from '../../test/work';

// Every text of the workspace holds SECRET, and the draft's reference holds UNPUBLISHED too.
let server,
  supervisor,
  operator,
  removed,
  task,
  done,
  unpublished,
  item,
  location,
  upload,
  pastExport,
  attention;

const FILE = 'type,reference,sku,location,qty\npicking,SECRET-3,SECRET-SKU,SECRET-BIN,1';

/**
 * For each route: who may call it, and a valid call that aims at the workspace's records, or repeats its
 * operationId. `outsider` is what another workspace must be told, where the answer has no text to give away.
 */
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
  'POST /errors': [
    'member',
    () => ({ body: { message: 'x', stack: '', componentStack: '', at: task.createdAt } }),
  ],
  'GET /known-member': [
    'member',
    () => ({ query: `?uid=${operator.member.uid}`, outsider: { known: false } }),
  ],
  'GET /task-list': ['member'],
  'GET /task-list/ids': ['supervisor'],
  'POST /tasks/moved': [
    'supervisor',
    () => ({ body: { taskIds: [task.id, done.id] }, outsider: { heldCount: 0, units: 0 } }),
  ],
  'PATCH /tasks': [
    'supervisor',
    () => ({ body: { taskIds: [task.id], status: 'cancelled' }, outsider: { changed: 0 } }),
  ],
  'POST /walks': ['member', () => ({ body: { operationId: 'shared' }, outsider: { taskIds: [] } })],
  'GET /today': ['supervisor', () => ({ outsider: { shortCount: 0, tasks: { done: 0 } } })],
  'GET /today/exceptions': ['supervisor'],
  'POST /tasks': ['supervisor', () => ({ body: draft() })],
  'GET /tasks/{id}': ['member', (aim) => ({ id: aim.id })],
  'PUT /tasks/{id}': ['supervisor', () => ({ id: unpublished.id, body: draft() })],
  'PATCH /tasks/{id}': ['member', (aim) => ({ id: aim.id, body: { status: 'cancelled' } })],
  'DELETE /tasks/{id}': ['supervisor', () => ({ id: unpublished.id })],
  'POST /tasks/{id}/claim': ['member', (aim) => ({ id: aim.id, body: {} })],
  'GET /tasks/{id}/follow-ups': ['member', (aim) => ({ id: aim.id })],
  'POST /tasks/{id}/recount': ['supervisor', () => ({ id: done.id, body: {} })],
  'GET /lines/{id}/history': ['supervisor', () => ({ id: done.lines[0].id })],
  'POST /lines/{id}/confirm': ['member', (aim) => ({ id: aim.lines[0].id, body: entry(aim.lines[0]) })],
  'POST /sync': [
    'handIn',
    (aim) => ({ body: { operations: [queued('claim', aim), queuedConfirm(aim.lines[0])] } }),
  ],
  'GET /attention': ['supervisor'],
  'GET /attention/count': ['supervisor', () => ({ outsider: { count: 0 } })],
  'POST /attention/settle': [
    'supervisor',
    () => ({ id: attention.id, body: { ids: [attention.id], action: 'discard' } }),
  ],
  'POST /attention/files': [
    'supervisor',
    () => ({ body: { operationId: 'shared', name: 'a.csv', reason: 'No SKU' }, outsider: { count: 1 } }),
  ],
  'GET /catalogue': ['member'],
  'GET /clients': ['member'],
  'GET /clashes': ['supervisor'],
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
  'POST /uploads': ['supervisor', () => ({ file: FILE })],
  'POST /uploads/{id}/preview': ['supervisor', () => ({ id: upload.id, body: {} })],
  'POST /uploads/{id}/import': ['supervisor', () => ({ id: upload.id, body: { choices: {} } })],
  'GET /imports/{id}': ['supervisor', () => ({ id: upload.id })],
  'POST /import/choices': ['supervisor', () => ({ body: { entries: [] } })],
  'GET /export': ['supervisor', () => ({ query: '?operationId=shared' })],
  'POST /export': ['supervisor', () => ({ id: done.id, body: { taskIds: [done.id] } })],
  'GET /export/tasks': ['supervisor'],
  'GET /export/settings': ['supervisor', () => ({ outsider: { layouts: [] } })],
  'PUT /export/settings': ['supervisor', () => ({ body: { format: 'xlsx' } })],
  'POST /exports': [
    'supervisor',
    () => ({ id: done.id, body: { operationId: 'shared', taskIds: [done.id] } }),
  ],
  'GET /exports': ['supervisor', () => ({ outsider: { exports: [] } })],
  'GET /exports/{id}/file': ['supervisor', () => ({ id: pastExport.id })],
};

async function sendFile({ token = '' }, url, payload) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'text/csv' };
  const answer = await server.app.inject({ method: 'POST', url, headers, payload });
  return { status: answer.statusCode, body: answer.json() };
}

beforeAll(async () => {
  server = await createTestApp({ env: { LOG_LEVEL: 'silent' } });
  ({ supervisor, operator, other: removed } = await server.addWorkspace());
  await operator.patch('/me', { displayName: 'SECRET name' });
  await supervisor.delete(`/team/${removed.member.uid}`);
  const cells = { sku: 'SECRET-SKU', location: 'SECRET-BIN' };
  task = await importTask(supervisor, { ...cells, reference: 'SECRET-1' });
  const count = await importTask(supervisor, {
    ...cells,
    type: 'count',
    reference: 'SECRET-2',
    client: 'SECRET',
  });
  done = await finish(operator, count, { confirmedQty: 1, exceptionReason: 'not found' });
  upload = (await sendFile(supervisor, '/uploads?name=SECRET.csv', FILE)).body;
  await supervisor.post(`/uploads/${upload.id}/import`, { choices: {} });
  await operator.post('/walks', { operationId: 'shared' });
  [pastExport] = (await supervisor.post('/exports', { operationId: 'shared' })).exports;
  await supervisor.post('/attention/files', { operationId: 'shared', name: 'SECRET.csv', reason: 'No SKU' });
  [attention] = (await supervisor.get('/attention')).entries;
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
    '/exports',
    '/export/settings',
    ...[task, done, unpublished].map(({ id }) => `/tasks/${id}`),
  ];
  // An operator's refused work is added to Needs attention, and that moves the list's cursor.
  return Promise.all([
    ...paths.map((path) => supervisor.get(path)),
    supervisor.get('/task-list').then(({ tasks }) => tasks),
    supervisor.get('/attention').then(({ entries }) => entries.filter(({ kind }) => kind !== 'refused')),
  ]);
}

/** Makes the route's call, and checks that it changed nothing in the workspace. */
async function call(caller, route, aim = task) {
  const [method, path] = route.split(' ');
  const { id, query = '', body, file, outsider } = ROUTES[route][1]?.(aim) ?? {};
  const url = path.replace(/{\w+}/, id) + query;
  const before = await everything();
  const answer = await (file ? sendFile(caller, url, file) : caller.send(method, url, body));
  expect(await everything()).toEqual(before);
  return { ...answer, text: JSON.stringify(answer.body), aimed: id !== undefined, outsider };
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
    const strangers = [server.client(), server.client('made-up')];
    for (const caller of ROUTES[route][0] === 'handIn' ? strangers : [...strangers, removed]) {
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
    const waiting = await supervisor.get('/attention/count');
    const { status, body, text, aimed, outsider } = await call(await server.addMember('Supervisor'), route);
    expect(await supervisor.get('/attention/count')).toEqual(waiting);
    expect(status).toBe(aimed ? 404 : 200);
    if (outsider) expect(body).toMatchObject(outsider);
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

test("a removed member's token hands work in for 7 days, and reads and changes nothing", async () => {
  const handIn = () => removed.send('POST', '/sync', ROUTES['POST /sync'][1](task).body);
  const before = await supervisor.get(`/tasks/${task.id}`);
  const { count } = await supervisor.get('/attention/count');
  onTestFinished(() => void vi.useRealTimers());
  vi.setSystemTime(Date.now() + 6.9 * 86_400_000);
  const { status, body } = await handIn();
  expect([status, body.updates]).toEqual([200, []]);
  expect(JSON.stringify(body)).not.toContain('SECRET');
  expect(await supervisor.get(`/tasks/${task.id}`)).toEqual(before);
  expect(await supervisor.get('/attention/count')).toEqual({ count: count + 1 });

  vi.setSystemTime(Date.now() + 0.2 * 86_400_000);
  expect((await handIn()).status).toBe(401);
});
