import { CodeIndex } from '@warehouse/core/scan/code-index';
import { searchRecords } from '@warehouse/core/search/search-records';
import { expect } from 'vitest';
import { draft, entry, importTask, queued, references, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';
import { ITEMS } from '../catalogue/items';
import { mergeSlice } from '../catalogue/merge';
import { writeWorkspace } from '../database/transactions';
import { indexTasks } from './indexing';

const search = (member, q) => member.get(`/search?q=${encodeURIComponent(q)}`);

/** Each query must give these references, in order, on the server and on a device that holds every task. */
async function expectFound(member, expected) {
  const { tasks } = await member.get('/tasks');
  const details = await Promise.all(tasks.map(({ id }) => member.get(`/tasks/${id}`)));
  for (const [q, wanted] of Object.entries(expected)) {
    const online = await search(member, q);
    expect(references(online), q).toEqual(wanted);
    expect(searchRecords({ tasks, details, items: [], codes: new CodeIndex() }, q), q).toEqual(online);
  }
}

test('words match in any order, with or without their accents', async ({ supervisor, operator }) => {
  const descriptions = [
    'Zinc plated bolt',
    'Café crème',
    'İZMİR Işık',
    'Łódź Straße',
    'Cafe\u0301 ＸＬ',
    'Zinc nut',
  ];
  await importTask(
    supervisor,
    ...descriptions.map((description, n) => ({ reference: `T${n}`, sku: `S${n}`, description })),
  );
  await expectFound(operator, {
    'bolt zinc': ['T0'],
    ' ZINC\t': ['T5', 'T0'],
    cafe: ['T4', 'T1'],
    'CRÈME café': ['T1'],
    'izmir isik': ['T2'],
    'strasse lodz': ['T3'],
    xl: ['T4'],
    'bolt nut': [],
  });
});

test('an exact location, SKU or barcode comes before any number of newer partial ones', async ({
  supervisor,
  operator,
}) => {
  const { locations } = await importTask(supervisor, {
    reference: 'OLD',
    sku: 'BX-1',
    barcode: '036000291452',
  });
  await supervisor.patch(`/locations/${locations[0].id}`, { barcode: 'BIN-0001' });
  await supervisor.post('/import', {
    rows: times(60, (n) => row({ reference: `N${n}`, sku: `BX-1${n}`, location: `A1-B1${n}` })),
  });
  const exactFirst = ['OLD', ...times(49, (n) => `N${59 - n}`)];
  await expectFound(operator, {
    'A1-B1': exactFirst,
    'bx-1': exactFirst,
    ']C0BIN-0001': ['OLD'],
    'https://example.com/01/00036000291452/10/L7': ['OLD'],
  });
});

test('a serial, lot or tracking number finds its task, until it is corrected', async ({
  supervisor,
  operator,
}) => {
  const cells = { type: 'receiving', serialTracked: 'yes', qty: '1', barcode: '4006381333931' };
  const task = await importTask(supervisor, { ...cells, reference: 'PO-1' }, { ...cells, reference: 'PO-2' });
  const { line } = await operator.post(
    `/lines/${task.lines[0].id}/confirm`,
    entry(task.lines[0], {
      serials: ['KX774223'],
      lots: [{ lot: '2647A', quantity: 1 }],
      capturedText: ['tracking:1Z999AA10123456784'],
    }),
  );
  await expectFound(operator, {
    kx774223: ['PO-1'],
    '2647a': ['PO-1'],
    '(10)2647A': ['PO-1'],
    '1Z 999 AA1 01 2345 6784': ['PO-1'],
    '(01)04006381333931(21)KX774223': ['PO-1', 'PO-2'],
    tracking: [],
  });
  await operator.post(`/lines/${line.id}/confirm`, entry(line, { serials: ['KX774224'] }));
  await expectFound(operator, { kx774223: [], kx774224: ['PO-1'], '2647a': [] });
});

test("one task's many lines of a lot hide no other task", async ({ supervisor, operator }) => {
  for (const [reference, length] of [
    ['FIRST', 1],
    ['LONG', 60],
  ]) {
    const { lines } = await importTask(supervisor, ...times(length, (n) => ({ reference, sku: `S${n}` })));
    await Promise.all(
      lines.map((line) =>
        operator.post(`/lines/${line.id}/confirm`, entry(line, { lots: [{ lot: 'Q7', quantity: 5 }] })),
      ),
    );
  }
  await expectFound(operator, { q7: ['LONG', 'FIRST'] });
});

test('a tote finds the order that went into it last, first', async ({ supervisor, operator }) => {
  const { taskIds } = await supervisor.post('/import', {
    rows: times(3, (n) => row({ reference: `SO-${n}` })),
  });
  for (const [place, tote] of [
    [1, 'TOTE-1'],
    [0, 'TOTE-1'],
    [2, 'TOTE-10'],
  ]) {
    const task = await operator.get(`/tasks/${taskIds[place]}`);
    await operator.post('/sync', { operations: [queued('claim', task), { ...queued('tote', task), tote }] });
  }
  await expectFound(operator, { 'tote-1': ['SO-0', 'SO-1', 'SO-2'] });
});

test("a task is found by its client and by the file's other columns", async ({ server, supervisor }) => {
  const task = await supervisor.post('/tasks', draft({ reference: '1001', client: 'Acme' }));
  await supervisor.post('/tasks', draft({ reference: '1001', client: 'North' }));
  await indexTasks(server.db, [{ ...task, details: [{ name: 'Customer', value: 'Müller GmbH' }] }]);
  for (const q of ['acme', '1001 acme', 'muller'])
    expect((await search(supervisor, q)).tasks, q).toMatchObject([{ id: task.id }]);
});

test('operators find no draft, cancelled draft or task on hold, and outsiders nothing', async ({
  server,
  supervisor,
  operator,
}) => {
  await supervisor.post('/tasks', draft({ reference: 'X-DRAFT' }));
  const cancelled = await supervisor.post('/tasks', draft({ reference: 'X-CANCELLED' }));
  await supervisor.patch(`/tasks/${cancelled.id}`, { status: 'cancelled' });
  const held = await importTask(supervisor, { reference: 'X-HELD' }, { reference: 'X-OPEN' });
  await server.db.updateTable('tasks').set({ onHold: 1 }).where('id', '=', held.id).execute();
  const outsider = await server.addMember('Outsider');
  for (const q of ['x-', 'bolt', 'a1-b']) {
    expect(references(await search(operator, q))).toEqual(['X-OPEN']);
    expect(references(await search(supervisor, q))).toHaveLength(4);
    expect(await search(outsider, q)).toEqual({ tasks: [], items: [] });
  }
});

test('a word that over a thousand items have finds the one task that uses any', async ({
  server,
  supervisor,
}) => {
  const { workspaceId } = await importTask(supervisor, { sku: 'W1100' }, { reference: 'OTHER' });
  const items = times(1_200, (n) => ({ sku: `W${n}`, description: 'Washer, flat' }));
  await writeWorkspace(server.db, workspaceId, (trx) => mergeSlice(trx, ITEMS, workspaceId, items));
  const found = await search(supervisor, 'washer');
  expect(references(found)).toEqual(['SO-1001']);
  expect(found.items.map(({ sku }) => sku)).toEqual(times(50, (n) => `W${n}`));
});
