import { expandItem, expandLocation } from '@warehouse/core/wire/catalogue';
import { expect } from 'vitest';
import { importTask, times } from '../../test/work';
import { test } from '../../test/workspace-test';

/** Keeps a copy of the catalogue, as a device does. */
function follower(client) {
  const records = new Map();
  let since = '';
  async function readPage() {
    const { items, locations, deletedIds, cursor, hasMore } = await client.get(`/catalogue?since=${since}`);
    for (const item of items) records.set(item[0], expandItem(item, client.member.workspaceId));
    for (const location of locations)
      records.set(location[0], expandLocation(location, client.member.workspaceId));
    for (const id of deletedIds) records.delete(id);
    since = cursor;
    return { hasMore, size: items.length + locations.length + deletedIds.length };
  }
  return { records, readPage };
}

test('a copy that follows the changes page by page ends equal, whatever is edited meanwhile', async ({
  supervisor,
  operator,
}) => {
  const [edited, deleted] = [
    await supervisor.post('/items', { sku: 'EDITED' }),
    await supervisor.post('/locations', { code: 'GONE' }),
  ];
  const task = await importTask(supervisor, ...times(700, (n) => ({ sku: `S${n}`, location: `A1-B${n}` })));
  const { records, readPage } = follower(operator);
  expect((await readPage()).hasMore).toBe(true);
  expect(records.get(deleted.id)).toEqual(deleted);

  const item = await supervisor.patch(`/items/${edited.id}`, {
    sku: 'RENAMED',
    client: 'Acme',
    packs: [{ barcode: 'C', units: 6 }],
    serialTracked: true,
  });
  await supervisor.delete(`/locations/${deleted.id}`);
  while ((await readPage()).hasMore);
  expect(records).toEqual(
    new Map([item, ...task.items, ...task.locations].map((record) => [record.id, record])),
  );
  expect(await readPage()).toEqual({ hasMore: false, size: 0 });
});

test('items with many barcodes come in smaller pages', async ({ supervisor, operator }) => {
  for (let n = 0; n < 10; n++)
    await supervisor.post('/items', {
      sku: `S${n}`,
      barcodes: times(50, (m) => `${n}-${m}`.padEnd(100, 'x')),
    });
  const { readPage } = follower(operator);
  expect([await readPage(), await readPage()]).toEqual([
    { hasMore: true, size: 6 },
    { hasMore: false, size: 4 },
  ]);
});

test('a cursor that the server never gave is refused', async ({ operator }) => {
  for (const since of ['99', 'abc', '-1', '0-1-1'])
    expect((await operator.send('GET', `/catalogue?since=${since}`)).status).toBe(422);
});

test('the catalogue is closed to strangers and other workspaces, and clashes to operators', async ({
  server,
  supervisor,
  operator,
}) => {
  const { id } = await supervisor.post('/items', { sku: 'PEN', client: 'Acme', barcodes: ['P-1'] });
  const outsider = await server.addMember('Outsider');
  for (const path of ['/catalogue', '/clients', '/clashes'])
    expect((await server.client().send('GET', path)).status).toBe(401);
  expect((await operator.send('GET', '/clashes')).status).toBe(403);
  expect(await outsider.get('/catalogue')).toMatchObject({ items: [], locations: [], deletedIds: [] });
  expect(await outsider.get('/clients')).toEqual({ clients: [] });
  expect(await outsider.get('/items?q=p-1')).toEqual({ items: [], next: null });
  expect((await outsider.send('PUT', `/items/${id}`, { sku: 'X', base: { sku: 'Y' } })).status).toBe(404);
  expect(
    (await outsider.send('POST', '/items', { sku: 'INK', client: 'Acme', barcodes: ['P-1'] })).status,
  ).toBe(200);
});
