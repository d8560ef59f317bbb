import { expect, type Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { button } from './app';
import type { Camera } from './camera';

/** A face from npm, so that every machine draws the same labels. */
const FACE = {
  font: 'JetBrains Mono Medium 40',
  fontfile: require.resolve('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf'),
};

const PAPER = '#f4f2ec';

/** A printed label, photographed a little askew and soft. A row is one text, or one for each column. */
export async function labelPicture(rows: (string | string[])[], { width = 640, skew = 1.5 } = {}) {
  const texts = rows.flatMap((row, line) =>
    [row]
      .flat()
      .filter(Boolean)
      .map((text, column, { length }) => ({
        input: { text: { ...FACE, text: `<span color="#222">${text}</span>`, rgba: true } },
        left: 32 + (column * width) / length,
        top: 33 + line * 64,
      })),
  );
  const paper = { width, height: 32 + rows.length * 64, channels: 4, background: PAPER } as const;
  const label = await sharp({ create: paper }).composite(texts).png().toBuffer();
  return sharp(label).rotate(skew, { background: '#0000' }).blur(0.6).png().toBuffer();
}

/** A page typed in a fixed-width face, photographed askew and from one side. */
export async function paperPicture(lines: string[], skew: number) {
  const text = { ...FACE, text: `<span color="#222">${lines.join('\n')}</span>`, rgba: true, spacing: 30 };
  const paper = await sharp({ text })
    .flatten({ background: PAPER })
    .extend({ top: 60, bottom: 60, left: 50, right: 50, background: PAPER })
    .png()
    .toBuffer();
  const [cos, sin] = [Math.cos((skew * Math.PI) / 180), Math.sin((skew * Math.PI) / 180)];
  return sharp(paper)
    .ensureAlpha()
    .affine([cos, 0.04 - sin, sin, cos], { background: '#0000' })
    .blur(0.6)
    .png()
    .toBuffer();
}

export const linePicture = (text: string) =>
  labelPicture([text], { width: Math.max(420, 64 + 25 * text.length) });

export const review = (page: Page) => page.getByRole('group', { name: 'Review' });
export const recognised = (page: Page) => page.getByLabel('Recognised text');
export const message = (page: Page) => page.getByTestId('ocr-status');
export const row = (page: Page, text: string) => page.getByTestId('label-row').filter({ hasText: text });
export const field = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).last();

/** Holds a picture in the frame, waits until the preview has it, and presses the shutter. */
export async function shoot(page: Page, camera: Camera, picture: Promise<Buffer>, place = {}) {
  await camera.show(await picture, { width: 0.72, y: 0.5, ...place });
  await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    for (let frames = 0; frames < 3; frames++)
      await new Promise((next) => video.requestVideoFrameCallback(next));
  });
  // A doubtful serial opens its review by itself, and the shutter is then gone.
  await button(page, 'Read text').or(review(page).getByRole('heading')).click();
}

/** The first read of a page also waits for the engine. */
export async function read(page: Page, camera: Camera, picture: Promise<Buffer>) {
  await shoot(page, camera, picture);
  await expect(review(page)).toBeVisible({ timeout: 60_000 });
}

export async function accept(page: Page) {
  await review(page)
    .getByRole('button', { name: /^(Accept|Fill|Add to list)/ })
    .click();
  await expect(review(page)).toBeHidden();
}

/** Cuts the network once the service worker has kept the reader, and reloads. Gives a function that reconnects. */
export async function goOffline(page: Page) {
  const context = page.context();
  const keptFiles = async () => {
    const name = (await caches.keys()).find((key) => key.startsWith('ocr-'));
    return name ? (await (await caches.open(name)).keys()).length : 0;
  };
  const files = readdirSync('dist/web/ocr').filter((name) => !/\.(br|gz)$/.test(name));
  await expect.poll(() => page.evaluate(keptFiles), { timeout: 60_000 }).toBe(files.length);
  await context.setOffline(true);
  // Offline mode alone does not reach a service worker's own requests.
  await context.route('**/*', (route) =>
    route.request().serviceWorker() ? route.abort() : route.fallback(),
  );
  await page.reload();
  return async () => {
    await context.unrouteAll();
    await context.setOffline(false);
  };
}
