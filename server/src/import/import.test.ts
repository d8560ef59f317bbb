import { expect } from 'vitest';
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

test('a repeated operation stores nothing more, and gives the first result', async ({ supervisor }) => {
  const send = () => supervisor.post('/import', { operationId: 'once', rows: [row(), row({ qty: 'x' })] });
  const [first, second] = await Promise.all([send(), send()]);
  expect(first).toMatchObject({ taskIds: [expect.any(String)], errorCount: 1 });
  expect([second, await send()]).toEqual([first, first]);
  expect(await supervisor.get('/imports/once')).toEqual({ stored: 1 });
});

test("a code that names another item is an error on its row, and not on the owner's", async ({
  supervisor,
}) => {
  await importTask(supervisor, { barcode: '4006381333931' });
  const { taskIds, errors, newItems } = await supervisor.post('/import', {
    rows: [
      { sku: 'NUT', barcode: '04006381333931' },
      { sku: 'BOLT', barcode: '4006381333931' },
      { sku: 'PIN', barcode: 'P-1' },
      { sku: 'CLIP', caseBarcode: 'p-1', caseQty: '6' },
      { sku: '4006381333931' },
    ].map((cells) => row({ reference: 'SO-2', ...cells })),
  });
  expect(errors).toEqual([
    { row: 1, field: 'barcode', message: expect.stringContaining('BOLT') },
    { row: 4, field: 'caseBarcode', message: expect.stringContaining('PIN') },
    { row: 5, field: 'sku', message: expect.stringContaining('BOLT') },
  ]);
  expect(newItems).toBe(1);
  expect(await supervisor.get(`/tasks/${taskIds[0]}`)).toMatchObject({ lineCount: 2, lostRows: [1, 4, 5] });
});

test('a 51st barcode and half a character are errors on their rows', async ({ supervisor }) => {
  await importTask(supervisor, { barcode: times(49, (n) => `B${n}`).join('|') });
  const rows = [{ barcode: 'B49' }, { barcode: 'B50' }, { sku: 'X\ud83d' }, { reference: 'SO-\udc00' }];
  const { errors } = await supervisor.post('/import', {
    rows: rows.map((cells) => row({ reference: 'SO-2', ...cells })),
  });
  expect(errors).toMatchObject([
    { row: 2, field: 'barcode' },
    { row: 3, field: 'sku' },
    { row: 4, field: 'reference' },
  ]);
});

test('a barcode that was removed stays removed', async ({ supervisor }) => {
  const [item] = (await importTask(supervisor, { barcode: 'WRONG' })).items;
  await supervisor.put(`/items/${item.id}`, { ...item, barcodes: [] });
  expect(await supervisor.post('/import', { rows: [row({ barcode: 'WRONG' })] })).toMatchObject({
    errors: [],
  });
  expect((await supervisor.get(`/items/${item.id}`)).barcodes).toEqual([]);
});

test('two clients share a reference, a SKU and a barcode', async ({ supervisor }) => {
  const cells = { barcode: 'B-1', caseBarcode: 'C-1', lot: 'L7', due: '2028-03-31T10:00Z' };
  const { taskIds } = await supervisor.post('/import', {
    rows: [
      row({ ...cells, client: 'North', caseQty: '6' }),
      row({ ...cells, client: 'South', caseQty: '12' }),
    ],
  });
  expect(await supervisor.get(`/tasks/${taskIds[1]}`)).toMatchObject({
    client: 'South',
    dueAt: '2028-03-31T10:00:00.000Z',
    lines: [{ expectedLot: 'L7' }],
    items: [{ client: 'South', barcodes: ['B-1'], packs: [{ barcode: 'C-1', units: 12 }] }],
  });
});
