import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { loadDetector } from '@/services/camera/detector';
import type { Decoder, Sighting } from './sightings';

const REST_BETWEEN_FRAMES_MS = 120;

/** The video covers its element, so it is scaled evenly about its middle, and cut off at two edges. */
function centreInPreview(box: DOMRectReadOnly, video: HTMLVideoElement): Sighting['centre'] {
  const { clientWidth, clientHeight, videoWidth, videoHeight } = video;
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  return {
    x: clientWidth / 2 + (box.x + (box.width - videoWidth) / 2) * scale,
    y: clientHeight / 2 + (box.y + (box.height - videoHeight) / 2) * scale,
  };
}

/**
 * Decodes the frames of expo-camera's video. Its own scanner for the web reports positions that do not match
 * the preview, and takes its decoder from a CDN.
 */
export function useDecoder(stage: RefObject<View | null>, onSighting: (sighting: Sighting) => void): Decoder {
  const [status, setStatus] = useState<Decoder['status']>('starting');
  const report = useEffectEvent(onSighting);
  useEffect(() => {
    let open = true;
    async function watch(): Promise<void> {
      const detector = await loadDetector();
      while (open) {
        const video = stage.current instanceof HTMLElement ? stage.current.querySelector('video') : null;
        if (video && video.readyState >= video.HAVE_CURRENT_DATA && !document.hidden) {
          // A frame can fail while the camera starts or stops. The next one is tried.
          const barcodes = await detector.detect(video).catch(() => []);
          if (!open) return;
          setStatus('watching');
          for (const { rawValue, boundingBox } of barcodes) {
            report({ value: rawValue, centre: centreInPreview(boundingBox, video) });
          }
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
