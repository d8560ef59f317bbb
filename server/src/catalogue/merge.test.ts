import fc from 'fast-check';
import { expect } from 'vitest';
import { times } from '../../test/work';
import { test } from '../../test/workspace-test';
import { writeWorkspace } from '../database/transactions';
import { ITEMS } from './items';
import { LOCATIONS } from './locations';
import { mergeSlice, previewMerge } from './merge';

function merge({ db }, { member: { workspaceId } }, kind, entries, options = {}) {
  return writeWorkspace(db, workspaceId, (trx) => mergeSlice(trx, kind, workspaceId, entries, options));
}

test("a file's rows build on each other, and a fault lands on its own row", async ({
  server,
  supervisor,
}) => {
  const outcomes = await merge(server, supervisor, ITEMS, [
    { sku: 'BOLT', barcodes: times(49, (n) => `B-${n}`) },
    { sku: 'bolt', barcodes: ['b-0', 'B-49'], description: 'Hex bolt' },
    { sku: 'BOLT', barcodes: ['B-50'], serialTracked: true },
    { sku: 'BOLT', description: 'Other words' },
    { sku: 'NUT', packs: [{ barcode: 'B-7', units: 5 }] },
    { sku: 'NUT', client: 'Acme', barcodes: ['B-7'] },
  ]);
  expect(outcomes).toMatchObject([
    { outcome: 'added' },
    { outcome: 'changed' },
    { outcome: 'refused', field: 'barcodes', message: 'BOLT can have at most 50 barcodes' },
    { outcome: 'unchanged' },
    { outcome: 'refused', field: 'packs', message: 'B-7 already belongs to the item BOLT' },
    { outcome: 'added' },
  ]);
  expect((await supervisor.get('/items')).items).toMatchObject([
    { sku: 'BOLT', description: 'Hex bolt', barcodes: times(50, (n) => `B-${n}`), serialTracked: false },
    { sku: 'NUT', client: 'Acme' },
  ]);
});

test.for([false, true])(
  'what a supervisor removed stays removed (overwrite: %s)',
  async (overwrite, { server, supervisor }) => {
    const item = { sku: 'PEN', barcodes: ['036000291452', 'INNER'], packs: [{ barcode: 'CASE', units: 12 }] };
    const location = { code: 'A1', barcode: 'WRONG' };
    const [{ record: pen }] = await merge(server, supervisor, ITEMS, [item]);
    const [{ record: bin }] = await merge(server, supervisor, LOCATIONS, [location]);
    await supervisor.patch(`/items/${pen.id}`, { barcodes: [], packs: [{ barcode: 'INNER', units: 6 }] });
    await supervisor.post('/items', { sku: 'TAPE', barcodes: ['036000291452'] });
    await supervisor.patch(`/locations/${bin.id}`, { barcode: '' });

    const again = { ...item, barcodes: ['0036000291452', 'inner'] };
    expect(await merge(server, supervisor, ITEMS, [again], { overwrite })).toMatchObject([
      { outcome: 'unchanged' },
    ]);
    expect(await merge(server, supervisor, LOCATIONS, [location], { overwrite })).toMatchObject([
      { outcome: 'unchanged' },
    ]);
  },
);

test('a list overwrites what it gives, and nothing else', async ({ server, supervisor }) => {
  await supervisor.post('/items', {
    sku: 'PEN',
    description: 'Old',
    barcodes: ['P'],
    packs: [{ barcode: 'C', units: 6 }],
    serialTracked: true,
  });
  await supervisor.post('/locations', { code: 'A1-B1', barcode: 'L1', aisle: 7, bay: 7 });
  const list = { overwrite: true };
  expect(
    await merge(
      server,
      supervisor,
      ITEMS,
      [{ sku: 'PEN', description: 'New', packs: [{ barcode: 'c', units: 12 }] }],
      list,
    ),
  ).toMatchObject([
    {
      record: {
        description: 'New',
        barcodes: ['P'],
        packs: [{ barcode: 'C', units: 12 }],
        serialTracked: true,
      },
    },
  ]);
  expect(
    await merge(
      server,
      supervisor,
      LOCATIONS,
      [
        { code: 'A1-B1', barcode: 'L2' },
        { code: 'A2-B3', barcode: 'L1' },
      ],
      list,
    ),
  ).toMatchObject([
    { record: { barcode: 'L2', aisle: 7, bay: 7 } },
    { record: { barcode: 'L1', aisle: 2, bay: 3 } },
  ]);
});

test('over several slices, a preview foretells the merge, and a second merge changes nothing', async ({
  server,
  supervisor,
}) => {
  const code = fc.nat(2_500).map((n) => `C${n}`);
  const entry = fc.record({
    sku: fc.nat(500).map((n) => `C${n}`),
    client: fc.constantFrom('', 'Acme'),
    barcodes: fc.array(code, { maxLength: 3 }),
    packs: fc.array(fc.record({ barcode: code, units: fc.constant(6) }), { maxLength: 1 }),
  });
  const entries = fc.sample(entry, { seed: 1, numRuns: 1_000 });
  await merge(server, supervisor, ITEMS, entries.splice(0, 200));
  const { cursor } = await supervisor.get('/catalogue');
  const brief = ({ outcome, message }) => message ?? outcome;
  const outcomesOf = async () => (await merge(server, supervisor, ITEMS, entries)).map(brief);

  const foretold = [];
  for await (const slice of previewMerge(server.db, ITEMS, supervisor.member.workspaceId, entries))
    foretold.push(...slice.map(brief));
  expect((await supervisor.get(`/catalogue?since=${cursor}`)).items).toEqual([]);
  expect(foretold).toEqual(
    expect.arrayContaining(['added', 'changed', 'unchanged', expect.stringContaining('belongs')]),
  );
  expect(await outcomesOf()).toEqual(foretold);
  expect((await outcomesOf()).filter((outcome) => ['added', 'changed'].includes(outcome))).toEqual([]);
});
