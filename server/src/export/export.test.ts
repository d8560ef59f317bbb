import Papa from 'papaparse';
import { expect } from 'vitest';
import { finish, importTask, references } from '../../test/work';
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
