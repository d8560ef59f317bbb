import 'fake-indexeddb/auto';
import { readScan } from '@warehouse/core/scan/read-scan';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { makeItem } from '@/core/test/fixtures';
import { members } from '@/services/api/test/memory-server';
import { openIndexedDbStore } from '@/services/storage/indexed-db-store';
import { confirm, createDevice } from '../test/device';

const item = (number, fields = {}) => makeItem(`ITEM-${number}`, { barcodes: [`B${number}`], ...fields });
const skuOf = (work, code) => work.getCodes().find(readScan(code)).item?.sku;

async function sync(work) {
  await work.refresh();
  await setImmediate();
  return work;
}

/** An app that starts with no signal, once it has read what is stored. */
async function startOffline({ server, start }, changes = {}) {
  server.offline = true;
  const work = await start(changes);
  await work.searchCache('');
  return work;
}

async function withItems(count) {
  const device = await createDevice();
  for (let number = 1; number <= count; number++) device.server.putItem(item(number));
  await sync(device.work);
  return device;
}

test('the codes are there offline for any member of the workspace, and an edit is one small write', async () => {
  const device = await withItems(300);
  const { server, bulkStore, work } = device;
  const codes = work.getCodes();
  bulkStore.writes.length = 0;
  server.putItem(item(7, { barcodes: ['NEW'] }));
  server.putItem({ id: item(8).id });
  await sync(work);
  expect(bulkStore.writes.map(({ length }) => length < 300)).toEqual([true]);
  expect(work.getCodes()).toBe(codes);

  const colleague = await startOffline(device, { member: members.otherOperator });
  for (const app of [work, colleague]) {
    const found = ['B300', 'NEW', 'B7', 'B8'].map((code) => skuOf(app, code));
    expect(found).toEqual(['ITEM-300', 'ITEM-7', undefined, undefined]);
  }
  expect((await colleague.searchCache('b299')).items).toMatchObject([{ sku: 'ITEM-299' }]);
});

test('the server is asked only when the catalogue changed', async () => {
  const { server, work } = await withItems(3);
  server.requests.length = 0;
  await confirm(work, 'task', 'line-1', 2);
  await sync(work);
  expect(server.requests).not.toContain('getCatalogueChanges');
});

test('a missing page costs only the pages after it', async () => {
  const device = await withItems(300);
  const { server, bulkStore } = device;
  await bulkStore.remove([[...bulkStore.values.keys()][4]]);
  const work = await startOffline(device);
  expect([skuOf(work, 'B200'), skuOf(work, 'B201')]).toEqual(['ITEM-200', undefined]);

  server.offline = false;
  server.requests.length = 0;
  await sync(work);
  expect(server.requests.filter((name) => name === 'getCatalogueChanges')).toHaveLength(2);
  expect(skuOf(await startOffline(device), 'B300')).toBe('ITEM-300');
});

test('after a restore, an item that the backup lacks is gone', async () => {
  const device = await withItems(2);
  const restore = device.server.backUp();
  device.server.putItem(item(3));
  await sync(device.work);
  restore();
  device.server.putItem(item(4));
  await sync(device.work);
  for (const app of [device.work, await startOffline(device)])
    expect(['B2', 'B3', 'B4'].map((code) => skuOf(app, code))).toEqual(['ITEM-2', undefined, 'ITEM-4']);
});

test('edits do not pile up for good', async () => {
  const device = await withItems(1);
  for (let edit = 0; edit < 600; edit++) {
    device.server.putItem(item(1, { barcodes: [`E${edit}`] }));
    await sync(device.work);
  }
  expect(device.bulkStore.values.size).toBeLessThan(200);
  expect(skuOf(await startOffline(device), 'E599')).toBe('ITEM-1');
});

test('in a phone’s one store, it gives way to the queue and takes no task’s room', async () => {
  const { server, store, start } = await withItems(300);
  store.capacity = store.used() + 8_000;
  const work = await sync(await start({ bulkStore: store }));
  expect(skuOf(work, 'B300')).toBe('ITEM-300');

  server.offline = true;
  for (let count = 0; count < 9; count++) await confirm(work, 'task', 'line-1', 2);
  const restarted = await start({ bulkStore: store });
  expect(restarted.getStatus()).toMatchObject({ waiting: 9, storageError: null });
  expect(restarted.getTask('task')).not.toBeNull();
});

test('it is kept in IndexedDB', async () => {
  const device = await withItems(120);
  const bulkStore = openIndexedDbStore('test');
  await sync(await device.start({ bulkStore }));
  await vi.waitFor(async () => expect(await bulkStore.keys()).toHaveLength(3));
  expect(skuOf(await startOffline(device, { bulkStore: openIndexedDbStore('test') }), 'B120')).toBe(
    'ITEM-120',
  );

  await bulkStore.remove(await bulkStore.keys());
  expect(await bulkStore.keys()).toEqual([]);
});
