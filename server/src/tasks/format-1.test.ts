import { expect, test } from 'vitest';
import { openFormat1 } from '../../test/format-1';
import { confirm, importTask } from '../../test/work';

test("a format 1 line keeps its lot as text, its scans as history, and its serials' place", async () => {
  const { supervisor } = await openFormat1();
  const task = await supervisor.get('/tasks/mykrypie5e688452d41cd47c01f0');
  const line = task.lines.find(({ sku }) => sku === '00123');
  expect(line).toMatchObject({ serials: ['S1', 'S2'], capturedText: ['lot:L7'], lots: [] });
  expect((await supervisor.get(`/lines/${line.id}/history`)).events).toMatchObject([
    { entry: null, memberName: line.scannedByName },
  ]);

  const later = await importTask(supervisor, { type: task.type, reference: 'NEW', sku: '00123', qty: '1' });
  await confirm(supervisor, later.lines[0], { serials: ['s2'] });
  expect((await supervisor.get('/attention')).entries).toMatchObject([{ kind: 'serial' }]);
});
