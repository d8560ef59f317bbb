import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './app';
import type { Camera } from './camera';

/** A face from npm, so that every machine draws the same labels. */
const FACE = {
  font: 'JetBrains Mono Medium 40',
  fontfile: require.resolve('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf'),
};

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
  const paper = { width, height: 32 + rows.length * 64, channels: 4, background: '#f4f2ec' } as const;
  const label = await sharp({ create: paper }).composite(texts).png().toBuffer();
  return sharp(label).rotate(skew, { background: '#0000' }).blur(0.6).png().toBuffer();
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
  await button(page, 'Read text').click();
}

/** The first read of a page also waits for the engine. */
export async function read(page: Page, camera: Camera, picture: Promise<Buffer>) {
  await shoot(page, camera, picture);
  await expect(review(page)).toBeVisible({ timeout: 60_000 });
}

export async function accept(page: Page) {
  await button(page, /^Accept/).click();
  await expect(review(page)).toBeHidden();
}
