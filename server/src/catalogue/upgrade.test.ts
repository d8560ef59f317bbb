import { expect, test } from 'vitest';
import { openFormat1 } from '../../test/format-1';
import { draft, importTask, references, times } from '../../test/work';

const addItem = (sku, barcodes) => `
  insert into items (id, "workspaceId", "searchText", sku, key, description, barcodes, "serialTracked")
  select 'item-${sku}', id, '', '${sku}', lower('${sku}'), '', '${JSON.stringify(barcodes)}', 0 from workspaces;`;
const addLocation = (code, barcode) => `
  insert into locations (id, "workspaceId", "searchText", code, key, barcode)
  select 'location-${code}', id, '', '${code}', lower('${code}'), '${barcode}' from workspaces;`;

test('clashes from format 1 are kept, are listed until they are put right, and name nothing', async () => {
  const { server, supervisor } = await openFormat1(
    addItem('TAPE', ['036000291452']) +
      addItem('GLUE', ['0036000291452', 'G-1']) +
      addLocation('X1', 'L-9') +
      addLocation('X2', 'l-9'),
  );
  const clashes = async () =>
    (await supervisor.get('/clashes')).clashes.map(({ items, locations }) =>
      [...items, ...locations].map(({ id }) => id).sort(),
    );
  expect(await clashes()).toEqual([
    ['item-GLUE', 'item-TAPE'],
    ['location-X1', 'location-X2'],
  ]);
  expect(await (await server.addMember('Outsider')).get('/clashes')).toEqual({ clashes: [] });
  const refused = await supervisor.send(
    'POST',
    '/tasks',
    draft({ reference: 'NEW', lines: [{ sku: 'TAPE', locationCode: 'L-9', expectedQty: 1 }] }),
  );
  expect(refused).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('L-9 is shared by') },
  });

  await supervisor.patch('/items/item-GLUE', { description: 'Glue stick' });
  expect(
    (await importTask(supervisor, { reference: 'SO-NEW', sku: 'TAPE', barcode: '036000291452' })).lines,
  ).toHaveLength(1);
  await supervisor.patch('/items/item-GLUE', { barcodes: ['G-1'] });
  await supervisor.delete('/locations/location-X2');
  expect(await clashes()).toEqual([]);
});

test('a format 1 catalogue reaches devices whole, and lists in natural order', async () => {
  const { supervisor } = await openFormat1(times(600, (n) => addItem(`Z${n}`, [])).join(''));
  const first = await supervisor.get('/catalogue');
  const second = await supervisor.get(`/catalogue?since=${first.cursor}`);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  const skus = [...first.items, ...second.items].map(([, sku]) => sku);
  expect(skus.filter((sku) => sku.startsWith('Z')).sort()).toEqual(times(600, (n) => `Z${n}`).sort());
  expect((await supervisor.get('/items')).items.map(({ sku }) => sku).join()).toContain('Z9,Z10,Z11');
});

test("format 1's serials, and the codes of deleted locations, can be searched", async () => {
  const { supervisor } = await openFormat1(`
    update lines set serials = '["KX774223"]', "locationId" = 'deleted', "locationCode" = 'OLD-BIN'
    where "taskId" in (select id from tasks where reference = 'PA-1');`);
  for (const q of ['kx7742', 'old-bin'])
    expect(references(await supervisor.get(`/search?q=${q}`))).toEqual(['PA-1']);
});
