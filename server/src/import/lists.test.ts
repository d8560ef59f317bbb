import { expect } from 'vitest';
import { importTask, times } from '../../test/work';
import { test } from './test/files';

test('an item list adds and changes items, and a blank cell erases nothing', async ({
  files,
  supervisor,
}) => {
  const task = await importTask(
    supervisor,
    { description: 'Old', serialTracked: 'yes' },
    { sku: 'NUT', description: 'Nut' },
  );
  const file =
    'SKU,Name,Barcode,Case barcode,Case qty,Serial tracked\nBOLT,New,B-1,C-1,12,\nNUT,,,,,\nPIN,Pin,,,,yes\nCLIP,,b-1,,,\n';
  expect((await files.preview(file)).effects).toMatchObject({
    items: {
      added: 1,
      changed: 1,
      unchanged: 1,
      changes: [{ differences: ['Description: Old → New', 'New barcode: B-1', 'Case of 12: C-1'] }],
    },
    errors: [{ row: 5, field: 'barcode' }],
  });
  expect(await files.send(file)).toMatchObject({ taskIds: [], newItems: 1, changedItems: 1, errorCount: 1 });
  expect((await supervisor.get(`/tasks/${task.id}`)).items).toMatchObject([
    { description: 'New', serialTracked: true, packs: [{ units: 12 }] },
    { description: 'Nut' },
  ]);
  expect(await files.send(file)).toMatchObject({ newItems: 0, changedItems: 0 });
});

test("a location list's own sequence becomes the walking order", async ({ files, supervisor }) => {
  const task = await importTask(supervisor, ...['A1-B1', 'A2-B1', 'DOCK'].map((location) => ({ location })));
  const result = await files.send(
    'Warehouse,Name,Barcode,Pick sequence\nMain,A1-B1,L1,30\nMain,A2-B1,L2,20\nMain,DOCK,L3,10\n',
  );
  expect(result).toMatchObject({ changedLocations: 3, errors: [] });
  const { lines } = await supervisor.get(`/tasks/${task.id}`);
  expect(lines.map(({ locationCode }) => locationCode)).toEqual(['DOCK', 'A2-B1', 'A1-B1']);
});

test(
  'a list can be longer than a file of tasks, up to its own limit',
  { timeout: 30_000 },
  async ({ files }) => {
    const file = (header, count) => [header, ...times(count, (n) => `S${n},${n + 100_000}`)].join('\n');
    expect((await files.send(file('sku,qty', 5_001))).message).toMatch('at most 5,000 rows');
    expect((await files.send(file('sku,barcode', 100_001))).message).toMatch('at most 100,000 rows');
    expect(await files.send(file('sku,barcode', 5_001))).toMatchObject({ newItems: 5_001 });
  },
);
