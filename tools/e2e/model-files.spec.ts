import { createServer, request } from 'node:http';
import { button, chooseMode, signIn, startTask } from './support/app';
import { attachCamera } from './support/camera';
import { linePicture, read, recognised } from './support/ocr';
import { test as base, expect } from './support/test';

/** The app is reached through a proxy that can answer for the models with a page of its own. */
const test = base.extend({
  portal: async ({ server }, provide) => {
    const state = { intercepts: true, origin: '' };
    const proxy = createServer((asked, answer) => {
      if (state.intercepts && asked.url.endsWith('.onnx')) {
        answer.writeHead(200, { 'content-type': 'text/html', 'cache-control': 'max-age=86400' });
        return answer.end('<html>Sign in to the Wi-Fi</html>');
      }
      const { method, headers } = asked;
      const onward = request(server + asked.url, { method, headers }, (reply) =>
        reply.pipe(answer.writeHead(reply.statusCode, reply.headers)),
      );
      asked.pipe(onward.on('error', () => answer.destroy()));
    });
    await new Promise((listening) => proxy.listen(0, '127.0.0.1', listening));
    state.origin = `http://127.0.0.1:${proxy.address().port}`;
    await provide(state);
    proxy.close().closeAllConnections();
  },
  baseURL: ({ portal }, provide) => provide(portal.origin),
});
test.use({ serviceWorkers: 'allow' });

test('a page in place of a model file fails at once, and is not kept', async ({
  page,
  workspace,
  portal,
}) => {
  await workspace.addTask([{ sku: 'RT-4471', location: 'A1-B1', qty: '1' }]);
  const camera = await attachCamera(page);
  await signIn(page, workspace.operator);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await startTask(page);
  await chooseMode(page, 'OCR single line');
  await expect(page.getByRole('alert')).toContainText('The text reader did not load');

  portal.intercepts = false;
  await button(page, 'Try again').click();
  await read(page, camera, linePicture('A1-B1'));
  await expect(recognised(page)).toHaveValue('A1-B1');
});
