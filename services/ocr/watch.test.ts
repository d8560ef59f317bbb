import { thumbnailSize, toThumbnail } from '@warehouse/core/ocr/steadiness';
import { afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { photographed, print } from './test/print';
import { watchFrame } from './watch';

const FRAME = { width: 640, height: 160 };
const views = {};

beforeAll(async () => {
  const view = async (marks, options) =>
    toThumbnail(
      await photographed(FRAME.width, FRAME.height, marks, { size: thumbnailSize(FRAME), ...options }),
    );
  Object.assign(views, {
    empty: await view([]),
    first: await view([print('KX774228', 200, 60)]),
    drifted: await view([print('KX774228', 209, 65)]),
    far: await view([print('KX774228', 330, 20)]),
    shaken: await view([print('KX774228', 200, 60)], { shake: 15 }),
    second: await view([print('KX774226', 200, 60)]),
  });
});
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The names of the glimpses that become photos. A name with no view is a camera failure. */
async function photosOf(...names) {
  const held = new Set();
  const watch = watchFrame(async () => {
    const name = names.shift() ?? (watch.stop(), 'empty');
    if (!views[name]) throw new Error(name);
    const photo = { name, release: () => held.delete(photo) };
    held.add(photo);
    return { thumbnail: views[name], keep: async () => photo, discard: photo.release };
  });
  const photos = [];
  const watching = async () => {
    for (let photo = await watch.next(); photo; photo = await watch.next()) photos.push(photo);
  };
  await Promise.all([watching(), vi.runAllTimersAsync()]);
  expect([...held]).toEqual(photos);
  return photos.map(({ name }) => name);
}

test.each([
  ['an empty frame is never taken', 'empty empty empty', []],
  ['nor is a shaken one', 'shaken shaken shaken', []],
  ['nor a label on the move', 'far first far first', []],
  ['a label that stays is taken once', 'empty first first first first', ['first']],
  ['a hand may drift a little', 'first drifted', ['drifted']],
  ['one other digit in the same place is the next label', 'first first second second', ['first', 'second']],
  ['a label that left and came back is taken again', 'first first empty first first', ['first', 'first']],
  ['a camera that is slow to start is waited for', 'starting starting first first', ['first']],
])('%s', async (_, glimpses, photos) => {
  expect(await photosOf(...glimpses.split(' '))).toEqual(photos);
});

test('a camera that keeps failing is reported, with the cause', async () => {
  await expect(photosOf(...Array(40).fill('broken'))).rejects.toMatchObject({ cause: { message: 'broken' } });
});
