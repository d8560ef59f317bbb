import fc from 'fast-check';
import { expect } from 'vitest';
import { draft, importTask, references, row, times } from '../../test/work';
import { test } from '../../test/workspace-test';

const search = (member, q) => member.get(`/search?q=${encodeURIComponent(q)}`);

test('any part of a reference, SKU, barcode, description or location finds the task', async ({
  supervisor,
  operator,
}) => {
  await importTask(supervisor, {
    sku: 'TS-77',
    description: 'Größe "M", 100% blau',
    barcode: '4006381333931',
    location: 'Z9-Y8',
  });
  await importTask(supervisor, { reference: 'PO-2', sku: 'NUT', location: 'DOCK' });
  for (const q of [
    '1001',
    ' so-1001 ',
    'ts-7',
    '81333',
    'GRÖßE',
    '"m"',
    '%',
    '0% B',
    'z9-y',
    'ß',
    'Y8',
    '8',
  ]) {
    expect(references(await search(operator, q)), q).toEqual(['SO-1001']);
  }
  expect((await search(operator, 'blau')).items).toMatchObject([{ sku: 'TS-77' }]);
  for (const q of ['', ' ', '_', 'n_t', 'n%t', 'nu*', 'nut OR dock', 'nut dock', "'", '\\', '!']) {
    expect(await search(operator, q), q).toEqual({ tasks: [], items: [] });
  }
});

test('a scan finds its product in any form of the number', async ({ supervisor }) => {
  await importTask(supervisor, { barcode: '036000291452' });
  for (const q of ['0036000291452', ']E0036000291452', ']d2010003600029145210L7\u001d21S1']) {
    expect(await search(supervisor, q), q).toMatchObject({
      tasks: [{ reference: 'SO-1001' }],
      items: [{ sku: 'BOLT' }],
    });
  }
});

test('an old whole match comes before any number of newer partial ones', async ({ supervisor }) => {
  const rows = [row({ reference: '77', sku: '77' }), row({ reference: 'SO-77' })];
  await supervisor.post('/import', { rows });
  await supervisor.post('/import', {
    rows: times(1_100, (n) => row({ reference: `R${n.toString(7)}`, sku: `77-${n}` })),
  });
  const found = await search(supervisor, '77');
  expect(references(found).slice(0, 3)).toEqual(['77', 'SO-77', `R${(1_099).toString(7)}`]);
  expect([found.items[0].sku, found.items.length, found.tasks.length]).toEqual(['77', 50, 50]);
});

test('search follows edits and deletions', async ({ supervisor }) => {
  const { id, items } = await supervisor.post('/tasks', draft());
  await supervisor.put(`/tasks/${id}`, draft({ reference: 'RUSH', lines: [{ sku: 'NUT', expectedQty: 1 }] }));
  await supervisor.delete(`/items/${items[0].id}`);
  for (const q of ['draft', 'bolt']) expect(await search(supervisor, q)).toEqual({ tasks: [], items: [] });
  for (const q of ['rush', 'nut']) expect(references(await search(supervisor, q))).toEqual(['RUSH']);

  await supervisor.delete(`/tasks/${id}`);
  await importTask(supervisor);
  for (const q of ['rush', 'nut']) expect(references(await search(supervisor, q))).toEqual([]);
});

test('the index finds just what a plain comparison finds', async ({ supervisor }) => {
  const unit = fc.constantFrom(...'aAbÉé1-%_"\\*箱😀');
  const words = (minLength, maxLength) =>
    fc.sample(fc.string({ unit, minLength, maxLength }), { seed: 1, numRuns: 45 });
  const descriptions = words(4, 10);
  await importTask(
    supervisor,
    ...descriptions.map((description, n) => ({ sku: 'x'.repeat(n + 1), description })),
  );
  for (const q of [
    ...words(1, 3),
    ...descriptions.map((text, n) => [...text].slice(-1 - (n % 4)).join('')),
  ]) {
    const expected = descriptions.filter((text) => text.toLowerCase().includes(q.toLowerCase()));
    expect((await search(supervisor, q)).items.map((item) => item.description).sort(), q).toEqual(
      expected.sort(),
    );
  }
});
