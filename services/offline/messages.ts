/** What a page can ask of a service worker. */
export const TAKE_OVER = 'take-over';
export const KEEP_OCR = 'keep-ocr';

export const SERVICE_WORKER_FILE = 'sw.js';

/** What the build tells the service worker. */
export interface Release {
  /** The files that the app needs to start and to scan. */
  shell: { url: string; revision: string | null; integrity: string }[];
  /** `version` changes only with the engine's files, so most releases do not download them again. */
  ocr: { version: string; bytesByUrl: Record<string, number> };
}
