import sharp from 'sharp';
import { loadPixels } from '@/tools/bench/ocr/load';

const FONT = 'node_modules/@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';

/** Text to place on a sheet, `size` pixels to the em. */
export function print(text, left, top, size = 32) {
  const face = { font: `JetBrains Mono ${size}`, fontfile: FONT, dpi: 72, spacing: 8, rgba: true };
  return { input: { text: { ...face, text } }, left, top };
}

/** The pixels of a sheet with these marks, turned by `degrees`, and smeared sideways over `shake` pixels. */
export async function photographed(width, height, marks, { degrees = 0, shake = 0, size } = {}) {
  const paper = { width, height, channels: 4, background: 'white' };
  let photo = sharp(await sharp({ create: paper }).composite(marks).png().toBuffer()).rotate(degrees, {
    background: 'white',
  });
  if (shake) {
    const kernel = [0, 1, 0].flatMap((weight) => Array(shake).fill(weight));
    photo = photo.convolve({ width: shake, height: 3, kernel });
  }
  const taken = await photo.toBuffer();
  return loadPixels(
    size
      ? await sharp(taken)
          .resize({ ...size, fit: 'fill', kernel: 'linear' })
          .toBuffer()
      : taken,
  );
}
