import type { ReaderOptions } from 'zxing-wasm/reader';
import { DECODER_URL } from '../ocr/worker/protocol';

const FROM_OUR_SERVER = { locateFile: (): string => DECODER_URL };
const OPTIONS: ReaderOptions = {
  formats: [
    'EAN13',
    'EAN8',
    'UPCA',
    'UPCE',
    'ITF',
    'Code128',
    'Code39',
    'Code93',
    'Codabar',
    'QRCode',
    'DataMatrix',
    'PDF417',
  ],
  textMode: 'Plain',
};

/** Gives the barcodes in a video's present frame, with their centres in the frame's pixels. */
export type VideoDecoder = (video: HTMLVideoElement) => Promise<{ value: string; x: number; y: number }[]>;

/** The web app's barcode decoder. Left alone, the library would fetch it from a CDN. */
export async function loadVideoDecoder(): Promise<VideoDecoder> {
  const { prepareZXingModule, purgeZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  await prepareZXingModule({ overrides: FROM_OUR_SERVER, fireImmediately: true }).catch(
    (failure: unknown) => {
      // The library would otherwise remember the failure, and never try again.
      purgeZXingModule();
      throw failure;
    },
  );
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  return async (video) => {
    const { videoWidth: width, videoHeight: height } = video;
    Object.assign(canvas, { width, height });
    pen.drawImage(video, 0, 0);
    const barcodes = await readBarcodes(pen.getImageData(0, 0, width, height), OPTIONS);
    return barcodes.map(({ text, contentType, symbologyIdentifier, position: { topLeft, bottomRight } }) => ({
      // Only its prefix shows that a code such as 10L7 is a lot.
      value: contentType === 'GS1' ? symbologyIdentifier + text : text,
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
    }));
  };
}
