import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { createTestApp } from '../../test/test-app';
import { importTask, references, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';

test('rows become an open task, and a bad row an error that the task remembers', async ({ supervisor }) => {
  const rows = [
    row(),
    row({ sku: '00123', location: 'DOCK' }),
    row({ sku: 'LOST', qty: 'abc' }),
    row({ location: 'P', aisle: 'A11' }),
  ];
  const result = await supervisor.post('/import', { rows });
  expect(result).toMatchObject({
    lineCount: 3,
    existing: [],
    errors: [{ row: 3, field: 'qty' }],
    newItems: 2,
    newLocations: 3,
    unpositionedLocations: 1,
  });
  const task = await supervisor.get(`/tasks/${result.taskIds[0]}`);
  expect(task).toMatchObject({ status: 'open', source: 'import', lineCount: 3, lostRows: [3] });
  expect(task.locations).toContainEqual(expect.objectContaining({ code: 'P', aisle: 11 }));
});

test('the same file twice at once doubles nothing', async ({ supervisor }) => {
  const rows = times(600, (n) => row({ reference: `SO-${n % 300}`, sku: `SKU-${n}` }));
  const results = await Promise.all(times(2, () => supervisor.post('/import', { rows })));
  expect(results.map(({ taskIds }) => taskIds.length).sort()).toEqual([0, 300]);
  expect(results.flatMap(({ existing }) => existing.map(({ differs }) => differs))).toEqual(
    times(300, () => false),
  );
});

test('an existing task is flagged and left alone, unless it was cancelled', async ({ supervisor }) => {
  const task = await importTask(supervisor);
  const rows = [row({ reference: 'so-1001', sku: 'NUT' })];
  expect(await supervisor.post('/import', { rows })).toMatchObject({
    taskIds: [],
    newItems: 0,
    existing: [{ id: task.id, differs: true }],
  });
  expect(await supervisor.get(`/tasks/${task.id}`)).toEqual(task);
  expect((await supervisor.post('/import', { rows: [row({ type: 'count' })] })).taskIds).toHaveLength(1);

  await supervisor.patch(`/tasks/${task.id}`, { status: 'cancelled' });
  expect((await supervisor.post('/import', { rows })).taskIds).toHaveLength(1);
});

test("a later file fills an item's gaps, for the tasks that already use it too", async ({ supervisor }) => {
  const { id, revision } = await importTask(supervisor, { description: 'Hex bolt' });
  await importTask(supervisor, { reference: 'SO-2', sku: 'bolt', description: 'Other', barcode: 'B-99' });
  expect(await supervisor.get(`/tasks/${id}`)).toMatchObject({
    revision: revision + 1,
    items: [{ sku: 'BOLT', description: 'Hex bolt', barcodes: ['B-99'] }],
  });
  expect(references(await supervisor.get('/search?q=b-99'))).toEqual(['SO-2', 'SO-1001']);
});

test('5,000 rows are taken, and 5,001 refused whole', async ({ supervisor }) => {
  const rows = times(5_001, (n) => row({ sku: `SKU-${n}`, location: `A${n}-B1` }));
  expect(await supervisor.send('POST', '/import', { rows })).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('5,000 rows') },
  });
  expect((await supervisor.get('/items')).items).toEqual([]);
  const task = await importTask(supervisor, ...rows.slice(1));
  expect([task.lines.length, task.items.length, task.locations.length]).toEqual([5_000, 5_000, 5_000]);
});

test('an import that fails at its last step leaves nothing behind', async () => {
  const server = await createTestApp({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.close);
  const supervisor = await server.addMember('Supervisor');
  await sql`drop table "taskContents"`.execute(server.db);
  expect(await supervisor.send('POST', '/import', { rows: [row()] })).toEqual({
    status: 500,
    body: { message: 'The server could not do that. Try again' },
  });
  expect(await supervisor.get('/tasks')).toMatchObject({ tasks: [], cursor: '0' });
  expect((await supervisor.get('/items')).items).toEqual([]);
});
