import type { LabelRequest } from '@warehouse/core/ocr/page/types';
import type { LineRequest } from '@warehouse/core/ocr/types';
import type { Photo } from '../ocr-engine';
import type { RgbaPixels } from '../paddle/plane';

export const OCR_FOLDER = 'ocr';
export const WORKER_FILE = 'worker.js';
export const RUNTIME_FILE = 'ort-wasm-simd-threaded.wasm';

/** What the worker does. A read loads the engine if that has not happened yet. */
export interface Jobs {
  load(): Promise<void>;
  readLine(pixels: RgbaPixels, request: LineRequest): ReturnType<Photo['readLine']>;
  readLabel(pixels: RgbaPixels, request: LabelRequest): ReturnType<Photo['readLabel']>;
}

export interface Call<Name extends keyof Jobs = keyof Jobs> {
  name: Name;
  args: Parameters<Jobs[Name]>;
}

/** Each call gets one result or failure, in the order of the calls. */
export type Reply = { progress: number } | { result: unknown } | { failure: string };
