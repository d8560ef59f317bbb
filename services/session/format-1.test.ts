import { expect, test } from 'vitest';
import { createMemoryServer } from '@/services/api/test/memory-server';
import { splitLongValues } from '@/services/storage/split-long-values';
import { createMemoryStore } from '@/services/storage/test/memory-store';
import stored from './test/format-1.json';
import { startManager } from './test/manager';

// The fixture is a device's storage as release 0.1.0 wrote it. Every release must open it, so never edit it.

async function open(values) {
  const store = createMemoryStore(values);
  const server = Object.assign(createMemoryServer(), { offline: true });
  const manager = await startManager(server, splitLongValues(store, 500_000), () =>
    Date.parse('2030-01-02T12:00:30Z'),
  );
  return { store, ...manager.getState().active };
}

test('format 1 opens whole', async () => {
  const { member, work } = await open(stored);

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

test('work in a later format is left untouched, and the operator is told', async () => {
  const key = Object.keys(stored).find((name) => name.includes('/change/'));
  const later = '{"format":99,"value":{}}';
  const { store, work } = await open({ ...stored, [key]: later });
  expect(work.getStatus().storageError).toMatch(/Update the app/);
  expect(store.values.get(key)).toBe(later);
});
