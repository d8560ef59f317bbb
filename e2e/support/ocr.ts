import sharp from 'sharp';
import { button } from './app';
import { expect } from './test';

/** A face from npm, so that every machine draws the same labels. */
const FACE = {
  font: 'JetBrains Mono Medium 40',
  fontfile: require.resolve('@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf'),
};

/** A printed label, photographed a little askew and soft. A row is one text, or one for each column. */
export async function labelPicture(rows, { width = 640, skew = 1.5 } = {}) {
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
  const paper = { width, height: 32 + rows.length * 64, channels: 4, background: '#f4f2ec' };
  const label = await sharp({ create: paper }).composite(texts).png().toBuffer();
  return sharp(label).rotate(skew, { background: '#0000' }).blur(0.6).png().toBuffer();
}

export const linePicture = (text) => labelPicture([text], { width: Math.max(420, 64 + 25 * text.length) });

export const review = (page) => page.getByRole('group', { name: 'Review' });
export const recognised = (page) => page.getByLabel('Recognised text');
export const message = (page) => page.getByTestId('ocr-status');
export const row = (page, text) => page.getByTestId('label-row').filter({ hasText: text });
export const field = (page, name) => page.getByRole('radio', { name, exact: true }).last();

/** Holds a picture in the frame, waits until the preview has it, and presses the shutter. */
export async function shoot(page, camera, picture, place = {}) {
  await camera.show(await picture, { width: 0.72, y: 0.5, ...place });
  await page.locator('video').evaluate(async (video) => {
    for (let frames = 0; frames < 3; frames++)
      await new Promise((next) => video.requestVideoFrameCallback(next));
  });
  await button(page, 'Read text').click();
}

/** The first read of a page also waits for the engine. */
export async function read(page, camera, picture) {
  await shoot(page, camera, picture);
  await expect(review(page)).toBeVisible({ timeout: 60_000 });
}

export async function accept(page) {
  await button(page, /^Accept/).click();
  await expect(review(page)).toBeHidden();
}
