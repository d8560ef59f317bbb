import type { Page } from '@playwright/test';
import bwip from 'bwip-js/node';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

declare const window: { cameraSees: [ImageBitmap, number, number, number, number] | null };

export type Camera = Awaited<ReturnType<typeof attachCamera>>;

export function barcodePicture(text: string, bcid = 'code128') {
  return bwip.toBuffer({ bcid, text, scale: 3, padding: 12, backgroundcolor: 'FFFFFF' });
}

/** The text of the barcode in a PNG, as a scanner would send it. */
export async function decodePicture(picture: Buffer) {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  return (await readBarcodes(picture, { textMode: 'Plain' }))[0]?.text;
}

/** Gives the page a camera that sees whatever picture it is shown. Call it before the page loads. */
export async function attachCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 });
    const pen = canvas.getContext('2d')!;
    const paint = () => {
      pen.fillStyle = '#b9a98f';
      pen.fillRect(0, 0, canvas.width, canvas.height);
      if (window.cameraSees) pen.drawImage(...window.cameraSees);
    };
    let timer: unknown;
    navigator.mediaDevices.getUserMedia = async () => {
      paint();
      timer ??= setInterval(paint, 100);
      const stream = canvas.captureStream();
      const track = stream.getVideoTracks()[0]!;
      const settings = track.getSettings();
      track.getSettings = () => ({ ...settings, facingMode: 'environment' });
      return stream;
    };
  });

  return {
    /** Shows a PNG or JPEG, `width` wide and centred on `y`, both as shares of the view. */
    show: (picture: Buffer, { width = 0.7, y = 0.36 } = {}) =>
      page.evaluate(
        async ([base64, share, centre]) => {
          const image = await createImageBitmap(
            new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]),
          );
          const [w, h] = [720 * share, (720 * share * image.height) / image.width];
          window.cameraSees = [image, (720 - w) / 2, 1280 * centre - h / 2, w, h];
        },
        [picture.toString('base64'), width, y] as const,
      ),
    clear: () => page.evaluate(() => (window.cameraSees = null)),
  };
}
