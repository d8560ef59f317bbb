// Draws the icons and synthesises the sounds in assets/ and public/. Run with `npx tsx tools/scripts/draw-assets.ts`.
import { writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

const MARK = `<g fill="none" stroke="#fff" stroke-width="34" stroke-linecap="round" stroke-linejoin="round">
  <path d="M300 380v-40a40 40 0 0 1 40-40h40M644 300h40a40 40 0 0 1 40 40v40M724 644v40a40 40 0 0 1-40 40h-40M380 724h-40a40 40 0 0 1-40-40v-40"/>
  <path d="M512 372l122 70v140l-122 70-122-70V442zM390 442l122 70 122-70M512 512v140"/></g>`;
const GROUND = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#9D4EDD"/><stop offset="1" stop-color="#5A189A"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#g)"/>`;

function picture(viewBox: string, content: string): Sharp {
  const size = 'width="1024" height="1024"';
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${content}</svg>`),
  );
}

const RATE = 16_000;

/** A WAV file of 16-bit notes. `drive` squares the wave off, which carries over a floor's noise. */
function wav(notes: [hertz: number, seconds: number][], drive: number): Buffer {
  const samples = notes.flatMap(([hertz, seconds]) => {
    const length = Math.round(seconds * RATE);
    return Array.from({ length }, (_, index) => {
      const fade = Math.min(1, index / 60, (length - index) / 200);
      return 26_000 * fade * Math.tanh(drive * Math.sin((2 * Math.PI * hertz * index) / RATE));
    });
  });
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const format = words(16, 0x0001_0001, RATE, RATE * 2, 0x0010_0002);
  const parts = ['RIFF', words(36 + data.length), 'WAVEfmt ', format, 'data', words(data.length), data];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

void Promise.all([
  picture('0 0 1024 1024', MARK).toFile('assets/icons/mark.png'),
  picture('172 172 680 680', GROUND + MARK)
    .removeAlpha()
    .toFile('assets/icons/icon.png'),
  // A home screen may cut the web app's icon to a circle, so the mark stands smaller on it.
  ...[192, 512].map((size) =>
    picture('112 112 800 800', GROUND + MARK)
      .resize(size)
      .removeAlpha()
      .toFile(`public/icon-${size}.png`),
  ),
  writeFile('assets/sounds/right.wav', wav([[1760, 0.09]], 1.5)),
  writeFile(
    'assets/sounds/wrong.wav',
    wav(
      [
        [330, 0.14],
        [0, 0.04],
        [247, 0.22],
      ],
      6,
    ),
  ),
  writeFile(
    'assets/sounds/finished.wav',
    wav(
      [
        [1047, 0.07],
        [1319, 0.07],
        [2093, 0.14],
      ],
      1.5,
    ),
  ),
]);
