import type { OcrPicture, Size } from '@warehouse/core/ocr/types';
import type { CameraView, CameraViewProps } from 'expo-camera';
import type { ImageProps } from 'expo-image';

/** The frame lies in the middle of the preview, so it marks the same pixels in a mirrored or turned picture. */
export interface Aim {
  frame: Size;
  preview: Size;
}

/** What was inside the frame. It is held in memory until it is released. */
export interface Photo extends OcrPicture {
  source: ImageProps['source'];
  release(): void;
}

/** Takes photos with no shutter. It uses the camera only while `next` is waiting. */
export interface Watch {
  /** Waits until the frame is steady and sharp, and differs from the last photo. Null once stopped. */
  next(): Promise<Photo | null>;
  stop(): void;
}

/** Reads text on the device, with no network. */
export interface OcrEngine {
  /** Gets ready ahead of the first read. Progress runs from 0 to 1. After a failure, it can be called again. */
  load(onProgress: (share: number) => void): Promise<void>;
  /** What the engine needs the camera to be given. */
  cameraProps: CameraViewProps;
  /** Call it once the camera has started. */
  tuneCamera(): void;
  shoot(camera: CameraView, aim: Aim): Promise<Photo>;
  watch(camera: CameraView, aim: Aim): Watch;
}
