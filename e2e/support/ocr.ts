import sharp from 'sharp';
import { button } from './app';
import { expect } from './test';

/** A printed label, photographed a little askew and soft. A row is one text, or one for each column. */
export function labelPicture(rows, { width = 640, skew = 1.5 } = {}) {
  const texts = rows.flatMap((row, line) =>
    [row]
      .flat()
      .map(
        (text, column, { length }) =>
          `<text x="${32 + (column * width) / length}" y="${62 + line * 64}">${text}</text>`,
      ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${32 + rows.length * 64}">
    <rect width="100%" height="100%" rx="10" fill="#f4f2ec"/>
    <g font-family="DejaVu Sans Mono, monospace" font-size="40" fill="#222">${texts.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).rotate(skew, { background: '#0000' }).blur(0.6).png().toBuffer();
}

export const linePicture = (text) => labelPicture([text], { width: Math.max(420, 64 + 25 * text.length) });

export const review = (page) => page.getByRole('dialog', { name: 'Review' });
export const recognised = (page) => page.getByLabel('Recognised text');
export const message = (page) => page.getByTestId('ocr-status');
export const row = (page, text) => page.getByTestId('label-row').filter({ hasText: text });
export const field = (page, name) => page.getByRole('radio', { name, exact: true }).last();

/** Holds a picture in the frame, waits until the preview has it, and presses the shutter. */
export async function shoot(page, camera, picture, place = {}) {
  await camera.show(await picture, { width: 0.84, y: 0.5, ...place });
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
