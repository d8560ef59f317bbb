import { expect } from 'vitest';
import { draft, importTask } from '../../test/work';
import { test } from '../../test/workspace-test';
import { writeWorkspace } from '../database/transactions';
import { addLink } from './edits';

const EAN = '4006381333931';
const CASE = '14006381333938';
const PEN = { sku: 'PEN', barcodes: [EAN], packs: [{ barcode: CASE, units: 12 }] };

const refusal = (field, words) => ({
  status: 422,
  body: { fields: { [field]: expect.stringContaining(words) } },
});

test.for([
  [{ sku: 'B', barcodes: ['x', EAN] }, 'barcodes.1'],
  [{ sku: 'B', barcodes: [`0${EAN}`] }, 'barcodes.0'],
  [{ sku: 'B', barcodes: [' pen '] }, 'barcodes.0'],
  [{ sku: 'B', barcodes: [CASE] }, 'barcodes.0'],
  [{ sku: 'B', packs: [{ barcode: EAN, units: 6 }] }, 'packs.0.barcode'],
  [{ sku: EAN }, 'sku'],
])("%j takes another item's code, and is refused", async ([item, field], { supervisor }) => {
  await supervisor.post('/items', PEN);
  const refused = refusal(field, 'already belongs to the item PEN');
  expect(await supervisor.send('POST', '/items', item)).toMatchObject(refused);
  const { id } = await supervisor.post('/items', { sku: 'C' });
  expect(await supervisor.send('PUT', `/items/${id}`, item)).toMatchObject(refused);
});

test('one barcode is not both a unit and a pack of its item', async ({ supervisor }) => {
  const item = { sku: EAN, barcodes: [EAN], packs: [{ barcode: `0${EAN}`, units: 12 }] };
  expect(await supervisor.send('POST', '/items', item)).toMatchObject(
    refusal('packs.0.barcode', 'already stands for 1 unit'),
  );
  expect((await supervisor.send('POST', '/items', { ...item, packs: [] })).status).toBe(200);
});

test('two locations share no code, and a freed one can be used again', async ({ supervisor }) => {
  const first = await supervisor.post('/locations', { code: 'A1', barcode: 'L-1' });
  for (const location of [{ code: 'A2', barcode: 'l-1' }, { code: 'A2', barcode: 'a1' }, { code: 'L-1' }]) {
    expect((await supervisor.send('POST', '/locations', location)).body.message).toContain('the location A1');
  }
  await supervisor.post('/items', { sku: 'L-1' });
  await supervisor.patch(`/locations/${first.id}`, { barcode: '' });
  const second = await supervisor.post('/locations', { code: 'A2', barcode: 'L-1' });
  await supervisor.delete(`/locations/${second.id}`);
  expect(await supervisor.post('/locations', { code: 'L-1' })).toMatchObject({ code: 'L-1' });
});

test('two clients can use one SKU and barcode', async ({ supervisor, operator }) => {
  expect(await operator.get('/clients')).toEqual({ clients: [] });
  const north = await supervisor.post('/items', { ...PEN, client: 'North' });
  const acme = await supervisor.post('/items', { ...PEN, sku: 'BIRO', client: 'Acme' });
  await supervisor.post('/items', PEN);
  expect(await operator.get('/clients')).toEqual({ clients: ['Acme', 'North'] });
  expect(await supervisor.send('POST', '/items', { sku: 'pen', client: 'NORTH' })).toMatchObject(
    refusal('sku', 'exists'),
  );
  expect(await supervisor.send('PATCH', `/items/${acme.id}`, { client: 'North' })).toMatchObject(
    refusal('packs.0.barcode', 'PEN'),
  );

  const task = await supervisor.post(
    '/tasks',
    draft({ client: 'north', lines: [{ sku: EAN, expectedQty: 1 }] }),
  );
  expect(task.items).toEqual([north]);
  expect((await supervisor.send('PATCH', `/items/${north.id}`, { client: 'South' })).status).toBe(409);
});

test('a line that is given a barcode takes the SKU or code, and adds no record', async ({ supervisor }) => {
  await supervisor.post('/items', PEN);
  await supervisor.post('/locations', { code: 'A1-B1', barcode: '000101' });
  const lines = [EAN, `]E0${EAN}`, CASE, `(01)0${EAN}(10)L7`].map((sku) => ({
    sku,
    locationCode: '000101',
    destinationCode: ']C0000101',
    expectedQty: 1,
  }));
  const task = await supervisor.post('/tasks', draft({ type: 'putaway', lines }));
  expect(task.lines).toMatchObject(
    lines.map(() => ({ sku: 'PEN', locationCode: 'A1-B1', destinationCode: 'A1-B1' })),
  );
  expect((await supervisor.get('/items')).items).toHaveLength(1);
  expect((await supervisor.get('/locations')).locations).toHaveLength(1);
});

test('an approved link is added once, also after it was removed, unless it clashes', async ({
  server,
  supervisor,
}) => {
  const {
    items: [bolt],
  } = await importTask(supervisor, { barcode: 'B-1' });
  await supervisor.post('/items', PEN);
  await supervisor.patch(`/items/${bolt.id}`, { barcodes: [] });
  const link = (barcode, units) =>
    writeWorkspace(server.db, bolt.workspaceId, (trx) =>
      addLink(trx, bolt.workspaceId, '', { sku: 'bolt', barcode, units }),
    );
  for (const [barcode, units] of [
    ['B-1', 1],
    ['b-1', 1],
    ['B-50', 50],
  ])
    await link(barcode, units);
  await expect(link(CASE, 12)).rejects.toThrow('already belongs to the item PEN');
  expect(await supervisor.get(`/items/${bolt.id}`)).toMatchObject({
    barcodes: ['B-1'],
    packs: [{ barcode: 'B-50', units: 50 }],
  });
});

test('a new SKU that only resembles a known code is a new item', async ({ supervisor }) => {
  await supervisor.post('/items', { sku: '12345', barcodes: [EAN] });
  const lines = ['24012345', CASE].map((sku) => ({ sku, expectedQty: 1 }));
  expect((await supervisor.post('/tasks', draft({ lines }))).lines).toMatchObject(lines);
});
