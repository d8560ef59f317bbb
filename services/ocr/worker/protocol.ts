import type { PictureBarcode, RgbaPixels, TextBox, View } from '@warehouse/core/ocr/types';

export const OCR_FOLDER = 'ocr';
export const WORKER_FILE = 'worker.js';
export const RUNTIME_FILE = 'ort-wasm-simd-threaded.wasm';
export const DECODER_URL = '/decoder/zxing_reader.wasm';

/** What the worker does. It holds a picture from `open`, which loads the engines if need be, until `close`. */
export interface Jobs {
  load(): Promise<void>;
  open(picture: number, pixels: RgbaPixels): Promise<void>;
  read(picture: number, view: View): Promise<TextBox[]>;
  readBarcodes(picture: number): Promise<PictureBarcode[]>;
  close(picture: number): Promise<void>;
}

export interface Call<Name extends keyof Jobs = keyof Jobs> {
  name: Name;
  args: Parameters<Jobs[Name]>;
}

/** Each call gets one result or failure, in the order of the calls. */
export type Reply = { progress: number } | { result: unknown } | { failure: string };
