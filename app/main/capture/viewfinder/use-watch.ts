import type { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { engine } from '@/services/ocr/device-engine';
import type { Aim, Photo } from '@/services/ocr/ocr-engine';

const PAUSED_MS = 100;

interface Watcher<Result> {
  /** False while a review, a sheet or the shutter's own picture has the operator's attention. */
  ready: boolean;
  read(photo: Photo): Promise<Result | null>;
  /** Gives true to keep the photo. */
  onRead(photo: Photo, result: Result): boolean;
}

/** Takes a photo whenever new print stands steady and sharp in the frame. With no camera, it does nothing. */
export function useWatch<Result>(camera: CameraView | null, aim: Aim, watcher: Watcher<Result>): void {
  const isReady = useEffectEvent(() => watcher.ready);
  const read = useEffectEvent(watcher.read);
  const onRead = useEffectEvent(watcher.onRead);
  const start = useEffectEvent((from: CameraView) => engine.watch(from, aim));
  const { width, height } = aim.preview;
  useEffect(() => {
    if (!camera) return undefined;
    // One watch lasts through the pauses, since it remembers which print it has already given.
    const watch = start(camera);
    let stopped = false;
    const run = async (): Promise<void> => {
      while (!stopped) {
        // A camera or a reader that fails says so when the shutter is pressed.
        const photo = isReady() && (await watch.next().catch(() => null));
        if (!photo) {
          await new Promise((resume) => setTimeout(resume, PAUSED_MS));
          continue;
        }
        const result = isReady() && (await read(photo).catch(() => null));
        if (stopped || !result || !isReady() || !onRead(photo, result)) photo.release();
      }
    };
    void run();
    return () => {
      stopped = true;
      watch.stop();
    };
  }, [camera, width, height]);
}
