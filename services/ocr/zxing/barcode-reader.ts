import type { PictureBarcode, RgbaPixels } from '@warehouse/core/ocr/types';
import { prepareZXingModule, readBarcodes, type ReadResult } from 'zxing-wasm/reader';

export type BarcodeReader = (pixels: RgbaPixels) => Promise<PictureBarcode[]>;

function toBarcode({ text, contentType, symbologyIdentifier, position }: ReadResult): PictureBarcode {
  const { topLeft, topRight, bottomRight, bottomLeft } = position;
  return {
    value: contentType === 'GS1' ? symbologyIdentifier + text : text,
    quad: [topLeft, topRight, bottomRight, bottomLeft],
  };
}

/** zxing, from the given bytes. Left alone, it would fetch them from a CDN. */
export async function createBarcodeReader(wasm: Uint8Array): Promise<BarcodeReader> {
  await prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer }, fireImmediately: true });
  return async (pixels) => (await readBarcodes(pixels as ImageData, { textMode: 'Plain' })).map(toBarcode);
}
