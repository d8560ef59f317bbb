import { afterEach, expect, test, vi } from 'vitest';
import { createDownloader } from './download';

afterEach(() => void vi.unstubAllGlobals());

const answerWith = (body, status = 200) => vi.stubGlobal('fetch', async () => new Response(body, { status }));

test('a file comes whole, and counts toward the progress of all', async () => {
  answerWith('abc');
  const onProgress = vi.fn();
  expect([...(await createDownloader({ model: 3, runtime: 9 }, onProgress)('model'))]).toEqual([97, 98, 99]);
  expect(onProgress).toHaveBeenLastCalledWith(0.25);
});

test.each([
  ['<html>Sign in to the Wi-Fi</html>', 200, 'model has 33 bytes, not 3'],
  ['ab', 200, 'model has 2 bytes, not 3'],
  ['abc', 503, 'model answered 503'],
])('the answer %s with status %i is a failure', async (body, status, message) => {
  answerWith(body, status);
  await expect(createDownloader({ model: 3 }, () => {})('model')).rejects.toThrow(message);
});
