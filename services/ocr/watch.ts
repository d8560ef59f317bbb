import { isSamePrint, isSharp, isSteady, type Thumbnail } from '@warehouse/core/ocr/steadiness';
import type { Photo, Watch } from './ocr-engine';

/** What is in the frame at one moment. One of its two functions must be called. */
export interface Glimpse {
  thumbnail: Thumbnail;
  keep(): Promise<Photo>;
  discard(): void;
}

const PAUSE_MS = 100;
/** A camera has no picture for a moment when it starts, or changes its resolution. */
const PATIENCE = 30;

const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, PAUSE_MS));

export function watchFrame(takeGlimpse: () => Promise<Glimpse>): Watch {
  let stopped = false;
  let lastKept: Thumbnail | undefined;

  async function nextGlimpse(): Promise<Glimpse | null> {
    for (let attempt = 1; ; attempt++) {
      await pause();
      try {
        return stopped ? null : await takeGlimpse();
      } catch (cause) {
        if (attempt === PATIENCE) throw new Error('The camera gives no pictures', { cause });
      }
    }
  }

  return {
    async next() {
      let previous: Thumbnail | undefined;
      for (let glimpse = await nextGlimpse(); glimpse; glimpse = await nextGlimpse()) {
        const { thumbnail } = glimpse;
        if (lastKept && !isSamePrint(lastKept, thumbnail)) lastKept = undefined;
        if (!lastKept && previous && isSharp(thumbnail) && isSteady(previous, thumbnail)) {
          lastKept = thumbnail;
          const photo = await glimpse.keep();
          if (!stopped) return photo;
          photo.release();
        } else glimpse.discard();
        previous = thumbnail;
      }
      return null;
    },
    stop() {
      stopped = true;
    },
  };
}
