import { expect } from 'vitest';
import { confirm, finish, importTask, references, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';
import { writeWorkspace } from '../database/transactions';
import { updateRecord } from './edits';
import { LOCATIONS } from './locations';
import { refreshAllWorkspaces } from './refresh-tasks';

test('PATCH keeps the fields that it leaves out, and PUT resets them', async ({ supervisor }) => {
  const item = await supervisor.post('/items', {
    sku: '00123',
    description: 'Bolt',
    barcodes: ['1'],
    serialTracked: true,
  });
  await supervisor.patch(`/items/${item.id}`, { description: 'Hex bolt' });
  expect(await supervisor.get(`/items/${item.id}`)).toEqual({ ...item, description: 'Hex bolt' });
  expect(await supervisor.put(`/items/${item.id}`, { sku: '00123' })).toMatchObject({
    barcodes: [],
    serialTracked: false,
  });

  const location = await supervisor.post('/locations', {
    code: 'A',
    zoneOrder: 1,
    aisle: 2,
    bay: 3,
    level: 4,
    barcode: 'L1',
  });
  await supervisor.patch(`/locations/${location.id}`, { level: null });
  expect(await supervisor.get(`/locations/${location.id}`)).toEqual({ ...location, level: null });
});

test.for([
  ['/items', 'sku'],
  ['/locations', 'code'],
])('%s holds a code once, in any case', async ([path, field], { supervisor }) => {
  const first = await supervisor.post(path, { [field]: 'Größe' });
  const second = await supervisor.post(path, { [field]: 'B' });
  const refused = { status: 422, body: { fields: { [field]: expect.stringContaining('already exists') } } };
  expect(await supervisor.send('POST', path, { [field]: ' GRÖßE ' })).toMatchObject(refused);
  expect(await supervisor.send('PATCH', `${path}/${second.id}`, { [field]: 'größe' })).toMatchObject(refused);

  await supervisor.delete(`${path}/${first.id}`);
  expect((await supervisor.send('GET', `${path}/${first.id}`)).status).toBe(404);
  expect((await supervisor.send('POST', path, { [field]: 'größe' })).status).toBe(200);
});

test('a list pages by code, with few matches or many', async ({ supervisor }) => {
  const skus = times(650, (n) => `SKU-${1_000 + n}`);
  await importTask(supervisor, ...['OTHER', ...skus].reverse().map((sku) => ({ sku })));
  async function list(q) {
    const found = [];
    for (let after = ''; after !== null;) {
      const page = await supervisor.get(`/items?q=${q}&after=${after}`);
      found.push(...page.items.map(({ sku }) => sku));
      after = page.next;
    }
    return found;
  }
  expect(await list('')).toEqual(['OTHER', ...skus]);
  expect(await list('sku')).toEqual(skus);
  expect(await list('u-11')).toEqual(skus.slice(100, 200));
  expect(await list('none')).toEqual([]);
});

test('a rename reaches unfinished tasks at once, and finished ones when reopened', async ({
  supervisor,
  operator,
}) => {
  const cells = { type: 'putaway', location: 'DOCK', destination: 'A1-B1' };
  const done = await finish(operator, await importTask(supervisor, { ...cells, reference: 'PA-1' }));
  const open = await importTask(supervisor, { ...cells, reference: 'PA-2' });
  const { cursor } = await operator.get('/tasks');
  await supervisor.patch(`/items/${open.items[0].id}`, { sku: 'SCREW' });
  for (const { id, code } of open.locations)
    await supervisor.patch(`/locations/${id}`, { code: `N-${code}` });

  const lines = [{ sku: 'SCREW', locationCode: 'N-DOCK', destinationCode: 'N-A1-B1' }];
  expect(await operator.get(`/tasks/${open.id}`)).toMatchObject({ lines, revision: open.revision + 3 });
  expect(references(await operator.get(`/tasks?since=${cursor}`))).toEqual(['PA-2']);
  expect((await operator.get(`/tasks/${done.id}`)).lines).toEqual(done.lines);
  expect(references(await operator.get('/search?q=bolt'))).toEqual(['PA-1']);
  expect(references(await operator.get('/search?q=screw'))).toEqual(['PA-2', 'PA-1']);
  expect(await supervisor.patch(`/tasks/${done.id}`, { status: 'in_progress' })).toMatchObject({ lines });
});

test('a moved location changes the walk, and serial tracking the rules', async ({ supervisor, operator }) => {
  const task = await importTask(supervisor, { location: 'A1-B1' }, { location: 'A1-B2' });
  await supervisor.patch(`/locations/${task.locations.find(({ bay }) => bay === 1).id}`, { bay: 9 });
  await supervisor.patch(`/items/${task.items[0].id}`, { serialTracked: true });
  expect((await operator.get(`/tasks/${task.id}`)).lines.map(({ lineNo }) => lineNo)).toEqual([2, 1]);
  expect((await confirm(operator, task.lines[0])).status).toBe(422);
});

test('a location is kept by unfinished tasks, and an item by completed ones too', async ({
  supervisor,
  operator,
}) => {
  const task = await importTask(supervisor, { type: 'putaway', location: 'DOCK', destination: 'A1-B1' });
  const paths = [`/items/${task.items[0].id}`, ...task.locations.map(({ id }) => `/locations/${id}`)];
  const remove = () => Promise.all(paths.map((path) => supervisor.send('DELETE', path)));
  const refused = { status: 409, body: { message: expect.stringContaining('used by task SO-1001') } };
  expect(await remove()).toEqual([refused, refused, refused]);

  await finish(operator, task);
  expect(await remove()).toMatchObject([refused, { status: 200 }, { status: 200 }]);
  expect(await supervisor.get('/export')).toContain('BOLT,DOCK,A1-B1');
  const reopened = await supervisor.patch(`/tasks/${task.id}`, { status: 'in_progress' });
  expect(reopened.locations.map(({ code }) => code).sort()).toEqual(['A1-B1', 'DOCK']);
});

test('a PUT that names no client or packs keeps them', async ({ supervisor }) => {
  const kept = { client: 'Acme', packs: [{ barcode: 'CASE', units: 12 }] };
  const { id } = await supervisor.post('/items', { sku: 'PEN', ...kept });
  expect(await supervisor.put(`/items/${id}`, { sku: 'PEN', barcodes: ['1'] })).toMatchObject(kept);
  expect(await supervisor.put(`/items/${id}`, { sku: 'PEN', client: '', packs: [] })).toMatchObject({
    client: '',
    packs: [],
  });
});

test('a save keeps what others changed since its base, and refuses to choose between two values', async ({
  supervisor,
}) => {
  const base = await supervisor.post('/items', { sku: 'PEN', barcodes: ['OLD', 'KEPT'] });
  const path = `/items/${base.id}`;
  await supervisor.patch(path, { barcodes: ['OLD', 'KEPT', 'THEIRS'], serialTracked: true });
  const edit = { ...base, description: 'Mine', barcodes: ['KEPT', 'MINE'], base };
  const merged = { ...base, description: 'Mine', barcodes: ['KEPT', 'THEIRS', 'MINE'], serialTracked: true };
  expect(await supervisor.put(path, edit)).toEqual(merged);
  expect(await supervisor.put(path, edit)).toEqual(merged);
  expect((await supervisor.send('PUT', path, { ...base, description: 'Other', base })).status).toBe(409);
  expect(await supervisor.get(path)).toEqual(merged);
});

test('locations list by the numbers in their codes', async ({ supervisor }) => {
  const codes = ['A1-B3', 'A1-B03', 'A1-B10', 'a2-b1', 'A10-B1', 'DOCK'];
  for (const code of [...codes].reverse()) await supervisor.post('/locations', { code });
  const list = async (q) => (await supervisor.get(`/locations?q=${q}`)).locations.map(({ code }) => code);
  expect(await list('')).toEqual(codes);
  expect(await list('-b')).toEqual(codes.slice(0, -1));
});

test('an edit reaches all its tasks, also when the server stopped before it had', async ({
  server,
  supervisor,
}) => {
  const { taskIds } = await supervisor.post('/import', {
    rows: times(400, (n) => row({ reference: `SO-${n}` })),
  });
  const { cursor } = await supervisor.get('/tasks');
  const [{ id, workspaceId }] = (await supervisor.get('/locations')).locations;
  await writeWorkspace(server.db, workspaceId, (trx) =>
    updateRecord(trx, LOCATIONS, workspaceId, id, { changes: { code: 'NEW', barcode: 'L-1' } }),
  );

  await refreshAllWorkspaces(server.db);
  expect((await supervisor.get(`/tasks?since=${cursor}`)).tasks).toHaveLength(400);
  expect(await supervisor.get(`/tasks/${taskIds[399]}`)).toMatchObject({
    lines: [{ locationCode: 'NEW' }],
    locations: [{ barcode: 'L-1' }],
  });
  expect(references(await supervisor.get('/search?q=l-1'))).toHaveLength(50);
});
