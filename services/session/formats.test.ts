import { expect, test } from 'vitest';
import { createMemoryServer } from '@/services/api/test/memory-server';
import { splitLongValues } from '@/services/storage/split-long-values';
import { createMemoryStore } from '@/services/storage/test/memory-store';
import { decode } from '@/services/storage/versioned';
import { decodeRecord, parseKey } from '@/services/work/store/records';
import { storedSessionSchema } from './stored-session';
import format1 from './test/format-1.json';
import format2 from './test/format-2.json';
import { startManager } from './test/manager';

// Each fixture is a device's storage as a release wrote it. Every later release must open it, so never edit one.

async function open(values) {
  const store = createMemoryStore(values);
  const server = Object.assign(createMemoryServer(), { offline: true });
  const manager = await startManager(server, splitLongValues(store, 500_000), () =>
    Date.parse('2030-01-02T12:00:30Z'),
  );
  return { store, ...manager.getState().active };
}

test('format 1 opens whole', async () => {
  const { member, work } = await open(format1);

  expect(member.email).toBe('picker@example.com');
  expect(work.getStatus()).toMatchObject({ waiting: 1, refused: 2, storageError: null });
  expect(work.getList({}).tasks.map(({ reference }) => reference)).toEqual(['SO-1001', 'SO-3', 'SO-2']);
  expect(work.getTask('task').lines).toMatchObject([
    { status: 'done', confirmedQty: 2 },
    {
      status: 'short',
      confirmedQty: 1,
      exceptionReason: 'damaged',
      serials: ['SN1'],
      capturedText: ['lot:L7'],
    },
    { status: 'pending' },
  ]);
  expect(work.getDraft('task')).toEqual({ counted: 1 });
  expect(work.getQueue().map(({ operation, refusal }) => [operation.kind, refusal])).toEqual([
    ['claim', 'This task was cancelled'],
    ['confirm', 'This task was cancelled'],
    ['confirm', null],
  ]);

  // That device's clock was a day ahead.
  await work.release('task');
  expect(work.getQueue().at(-1).madeAt).toMatch(/^2030-01-01T12:00/);
});

test('format 2 opens whole', async () => {
  const { work } = await open(format2);

  for (const [key, text] of Object.entries(format2).filter(([name]) => name.startsWith('work/')))
    expect(decodeRecord(parseKey(key).kind, text), key).toBeDefined();
  expect(decode(format2['ended-sessions'], storedSessionSchema.array())).toHaveLength(1);
  expect(work.getStatus()).toMatchObject({ waiting: 5, refused: 1, storageError: null });
  expect(work.getTask('receipt')).toMatchObject({
    status: 'completed',
    links: [{ barcode: 'X1' }],
    lines: [{ lots: [{ lot: 'L7', expiry: '2038-03-31', quantity: 2 }] }, { added: true, confirmedQty: 12 }],
  });
  expect(work.getWalk()).toEqual({ taskIds: ['task', 'task-3'], droppedIds: ['task-3'] });
  expect(work.getLostTasks()).toMatchObject([{ reference: 'SO-3', reason: 'This task was cancelled' }]);
  expect((await work.searchCache('14006381333938')).items).toMatchObject([{ sku: 'SKU-9' }]);

  await work.release('task');
  expect(work.getTask('task')).toMatchObject({ tote: 'TOTE1', lines: [{ serials: ['SN-1', 'SN-2'] }] });
});

test('work in a later format is left untouched, and the operator is told', async () => {
  const key = Object.keys(format1).find((name) => name.includes('/change/'));
  const later = '{"format":99,"value":{}}';
  const { store, work } = await open({ ...format1, [key]: later });
  expect(work.getStatus().storageError).toMatch(/Update the app/);
  expect(store.values.get(key)).toBe(later);
});
