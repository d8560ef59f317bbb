import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { finish, importTask, references, times } from '../../test/work';
import { test } from '../../test/workspace-test';

const read = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const exported = (csv) => references({ tasks: read(csv) });

test('with no parameters, every completed line is exported and its task marked', async ({
  supervisor,
  operator,
}) => {
  const done = await finish(
    operator,
    await importTask(supervisor, { sku: '00123', location: 'A2-B1' }, { sku: '=1+1' }),
  );
  await importTask(supervisor, { reference: 'SO-2' });
  const { cursor } = await supervisor.get('/tasks');

  const heading = {
    reference: 'SO-1001',
    type: 'picking',
    operator: 'Operator 1',
    completedAt: done.completedAt,
  };
  expect(read(await supervisor.get('/export'))).toMatchObject([
    {
      ...heading,
      lineNo: '1',
      sku: '00123',
      location: 'A2-B1',
      expected: '5',
      confirmed: '5',
      status: 'done',
    },
    { ...heading, lineNo: '2', sku: "'=1+1" },
  ]);
  expect((await supervisor.get(`/tasks?since=${cursor}`)).tasks).toMatchObject([
    { id: done.id, exportedAt: expect.any(String) },
  ]);
  expect(read(await supervisor.get('/export?from=&to=&taskIds='))).toHaveLength(2);
});

test('a range and a list of ids narrow the export', async ({ server, supervisor, operator }) => {
  const ids = [];
  for (const day of [1, 2, 3]) {
    const { id } = await finish(operator, await importTask(supervisor, { reference: `SO-${day}` }));
    await server.db
      .updateTable('tasks')
      .set('completedAt', `2026-03-0${day}T23:30:00.000Z`)
      .where('id', '=', id)
      .execute();
    ids.push(id);
  }
  expect(exported(await supervisor.get('/export?from=2026-03-02&to=2026-03-02'))).toEqual(['SO-2']);
  expect(references(await supervisor.get('/export/tasks?unexported=true'))).toEqual(['SO-3', 'SO-1']);
  expect(references(await supervisor.get('/export/tasks?to=2026-03-02'))).toEqual(['SO-2', 'SO-1']);
  expect(exported(await supervisor.post('/export', { from: '2026-03-03T00:00:00+01:00' }))).toEqual([
    'SO-2',
    'SO-3',
  ]);
  expect(exported(await supervisor.get(`/export?taskIds=${ids[2]},${ids[0]}`))).toEqual(['SO-1', 'SO-3']);
  expect(exported(await supervisor.post('/export', { taskIds: [] }))).toEqual([]);
  expect((await supervisor.send('GET', '/export?from=yesterday')).status).toBe(422);
});

test('serials are joined, and lot and tracking come on request', async ({ supervisor, operator }) => {
  const entered = { serials: ['S1', 'S2', 'S3'], capturedText: ['lot:L7', 'tracking:1Z9'] };
  await finish(operator, await importTask(supervisor, { qty: '3', serialTracked: 'yes' }), entered);
  expect((await supervisor.get('/export/tasks')).tasks).toMatchObject([
    { hasCapturedText: true, exportedAt: null },
  ]);
  expect(read(await supervisor.post('/export', { captured: true }))).toMatchObject([
    { serials: 'S1|S2|S3', lot: 'L7', tracking: '1Z9' },
  ]);
});

test('the file is text/csv, and a HEAD request marks nothing', async ({ server, supervisor, operator }) => {
  const { id } = await finish(operator, await importTask(supervisor));
  const request = { url: '/export', headers: { authorization: `Bearer ${supervisor.token}` } };
  await server.app.inject({ ...request, method: 'HEAD' });
  expect((await supervisor.get(`/tasks/${id}`)).exportedAt).toBeNull();
  expect((await server.app.inject(request)).headers['content-type']).toBe('text/csv; charset=utf-8');
});

const exportAll = async (supervisor, request = {}) =>
  (await supervisor.post('/exports', { unexported: true, ...request })).exports;

test('a retry gives the same file, and so does a download after the task has changed', async ({
  supervisor,
  operator,
}) => {
  const { id } = await finish(operator, await importTask(supervisor));
  const [file] = await exportAll(supervisor, { operationId: 'first' });
  const text = await supervisor.get(`/exports/${file.id}/file`);
  expect(Buffer.byteLength(text)).toBe(file.size);

  await finish(operator, await importTask(supervisor, { reference: 'SO-2' }));
  await supervisor.patch(`/tasks/${id}`, { status: 'in_progress' });
  expect(await exportAll(supervisor, { operationId: 'first' })).toEqual([file]);
  expect(await supervisor.get(`/exports/${file.id}/file`)).toBe(text);
  expect(await supervisor.get('/exports')).toEqual({ exports: [file], next: null });
  expect(references(await supervisor.get('/export/tasks?unexported=true'))).toEqual(['SO-2']);
});

test('two exports at once never share a task', async ({ supervisor, operator }) => {
  await finish(operator, await importTask(supervisor));
  expect((await Promise.all(times(3, () => exportAll(supervisor)))).flat()).toMatchObject([{ taskCount: 1 }]);
});

test("another workspace's file does not exist", async ({ server, supervisor, operator }) => {
  await finish(operator, await importTask(supervisor));
  const [{ id }] = await exportAll(supervisor);
  const stranger = await server.addMember('Supervisor');
  expect((await stranger.send('GET', `/exports/${id}/file`)).status).toBe(404);
  expect((await stranger.get('/exports')).exports).toEqual([]);
  expect((await operator.send('GET', `/exports/${id}/file`)).status).toBe(403);
});

test('a reopened task is named as a correction of the earlier file', async ({ supervisor }) => {
  const { id } = await finish(supervisor, await importTask(supervisor, { type: 'count', qty: '' }), {
    confirmedQty: 31,
  });
  const [first] = await exportAll(supervisor);
  await finish(supervisor, await supervisor.patch(`/tasks/${id}`, { status: 'in_progress' }), {
    confirmedQty: 39,
  });
  expect((await supervisor.get('/export/tasks')).tasks).toMatchObject([
    { correctsExportAt: first.createdAt },
  ]);
  expect([first, ...(await exportAll(supervisor))].map((file) => file.corrections)).toEqual([
    [],
    ['SO-1001'],
  ]);
});

test('lots are in the file until they are turned off, and the documented calls keep their columns', async ({
  supervisor,
}) => {
  const lots = [{ lot: 'L7', expiry: '2099-03-31', quantity: 5 }];
  await finish(supervisor, await importTask(supervisor), { lots });
  const exportAgain = async () =>
    read(
      await supervisor.get(`/exports/${(await exportAll(supervisor, { unexported: false }))[0].id}/file`),
    )[0];
  expect(await exportAgain()).toMatchObject({ lot: 'L7', expiry: '2099-03-31', lotQty: '5' });
  expect(Object.keys(read(await supervisor.get('/export'))[0])).toHaveLength(13);
  expect(Object.keys(read(await supervisor.get('/export?captured=true'))[0])).toHaveLength(15);
  await supervisor.put('/export/settings', { lots: false });
  expect(Object.keys(await exportAgain())).toHaveLength(13);
});

test('a serial that looks like a formula comes safe, as scanned, and as text in a workbook', async ({
  server,
  supervisor,
}) => {
  await finish(supervisor, await importTask(supervisor, { sku: '00123', qty: '1' }), { serials: ['+H123'] });
  const [{ id, size, asScannedSize }] = await exportAll(supervisor);
  expect(asScannedSize).toBe(size - 1);
  expect(read(await supervisor.get(`/exports/${id}/file`))[0].serials).toBe("'+H123");
  expect(read(await supervisor.get(`/exports/${id}/file?asScanned=true`))[0].serials).toBe('+H123');

  await supervisor.put('/export/settings', { format: 'xlsx' });
  const [workbook] = await exportAll(supervisor, { unexported: false });
  const { rawPayload } = await server.app.inject({
    url: `/exports/${workbook.id}/file`,
    headers: { authorization: `Bearer ${supervisor.token}` },
  });
  expect((await readSheet(rawPayload))[1].slice(3, 11)).toEqual([
    '00123',
    'A1-B1',
    null,
    1,
    1,
    'done',
    null,
    '+H123',
  ]);
});

test('a file that mixes clients names them, and one can be for a single client', async ({ supervisor }) => {
  for (const client of ['Acme', 'Bolt Co'])
    await finish(supervisor, await importTask(supervisor, { client }));
  expect(read(await supervisor.get('/export')).map((row) => row.client)).toEqual(['Acme', 'Bolt Co']);
  expect(read(await supervisor.get('/export?client=acme')).map((row) => Object.keys(row).length)).toEqual([
    13,
  ]);
  expect(await exportAll(supervisor, { unexported: false, byClient: true })).toMatchObject([
    { client: 'Acme' },
    { client: 'Bolt Co' },
  ]);
});

test('a task longer than one query comes whole, with a long list of serials', async ({
  server,
  supervisor,
}) => {
  const { id, lines } = await importTask(supervisor, ...times(2_000, (n) => ({ sku: `SKU-${n}` })));
  const serials = times(500, (n) => `SERIAL-${n}`);
  await server.db
    .updateTable('lines')
    .set({ serials: JSON.stringify(serials) })
    .where('id', '=', lines[7].id)
    .execute();
  await server.db
    .updateTable('tasks')
    .set({ status: 'completed', completedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();
  const rows = read(await supervisor.get('/export'));
  expect(rows.map(({ sku }) => sku)).toEqual(lines.map(({ sku }) => sku));
  expect(rows[7].serials).toBe(serials.join('|'));
});
