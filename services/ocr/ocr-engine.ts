import type { readLabel } from '@warehouse/core/ocr/read-label';
import type { readLine } from '@warehouse/core/ocr/read-line';
import type { LabelRequest } from '@warehouse/core/ocr/page/types';
import type { LineRequest, Size } from '@warehouse/core/ocr/types';
import type { CameraView } from 'expo-camera';
import type { ImageProps } from 'expo-image';

/** The frame lies in the middle of the preview, so it marks the same pixels in a mirrored or turned picture. */
export interface Aim {
  frame: Size;
  preview: Size;
}

/** What was inside the frame. It is held in memory until it is released. */
export interface Photo extends Size {
  source: ImageProps['source'];
  readLine(request: LineRequest): ReturnType<typeof readLine>;
  readLabel(request: LabelRequest): ReturnType<typeof readLabel>;
  release(): void;
}

/** Reads text on the device, with no network. */
export interface OcrEngine {
  /** Gets ready ahead of the first read. Progress runs from 0 to 1. After a failure, it can be called again. */
  load(onProgress: (share: number) => void): Promise<void>;
  /** Call it once the camera has started. */
  tuneCamera(): void;
  shoot(camera: CameraView, aim: Aim): Promise<Photo>;
}
