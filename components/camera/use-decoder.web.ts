import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { loadVideoDecoder } from '@/services/camera/video-decoder';
import type { Decoder, Sighting } from './sightings';

const REST_BETWEEN_FRAMES_MS = 120;

/** The video covers its element, so it is scaled evenly about its middle, and cut off at two edges. */
function centreInPreview(x: number, y: number, video: HTMLVideoElement): Sighting['centre'] {
  const { clientWidth, clientHeight, videoWidth, videoHeight } = video;
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  return {
    x: clientWidth / 2 + (x - videoWidth / 2) * scale,
    y: clientHeight / 2 + (y - videoHeight / 2) * scale,
  };
}

/**
 * Decodes the frames of expo-camera's video. Its own scanner for the web reports positions that do not match
 * the preview, and does not say which codes are GS1 data.
 */
export function useDecoder(stage: RefObject<View | null>, onSighting: (sighting: Sighting) => void): Decoder {
  const [status, setStatus] = useState<Decoder['status']>('starting');
  const report = useEffectEvent(onSighting);
  useEffect(() => {
    let open = true;
    async function watch(): Promise<void> {
      const decode = await loadVideoDecoder();
      while (open) {
        const video = stage.current instanceof HTMLElement ? stage.current.querySelector('video') : null;
        if (video && video.readyState >= video.HAVE_CURRENT_DATA && !document.hidden) {
          // A frame can fail while the camera starts or stops. The next one is tried.
          const barcodes = await decode(video).catch(() => []);
          if (!open) return;
          setStatus('watching');
          for (const { value, x, y } of barcodes) report({ value, centre: centreInPreview(x, y, video) });
        }
        await new Promise((resume) => setTimeout(resume, REST_BETWEEN_FRAMES_MS));
      }
    }
    watch().catch(() => setStatus('failed'));
    return () => {
      open = false;
    };
  }, [stage]);
  return { status, camera: {} };
}
