import { centredCrop } from '@warehouse/core/capture/centred-crop';
import type { OcrEngine } from './ocr-engine';
import { WorkerClient } from './worker/client';
import { OCR_FOLDER, WORKER_FILE } from './worker/protocol';

const SHARP = { width: { ideal: 1920 }, height: { ideal: 1080 } };

const client = new WorkerClient(() => new Worker(`/${OCR_FOLDER}/${WORKER_FILE}`, { type: 'module' }));

/** expo-camera offers no way to its stream, and its own pictures go through base64. One camera is open at a time. */
const findPreview = (): HTMLVideoElement | null => document.querySelector('video');

/** PP-OCR in a worker, in browsers. */
export const engine: OcrEngine = {
  async load(onProgress) {
    client.onProgress = onProgress;
    await client.call('load');
  },

  /** Browsers start at 640×480, too coarse for a label, and can fall back to it when the torch is switched. */
  tuneCamera() {
    const video = findPreview();
    if (!video) return;
    video.onresize = () => {
      const [track] = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : [];
      if (track && !track.getConstraints().width) track.applyConstraints(SHARP).catch(() => {});
    };
  },

  async shoot(_camera, { frame, preview }) {
    const video = findPreview();
    if (!video || video.readyState < video.HAVE_CURRENT_DATA)
      throw new Error('The camera has no picture yet');
    const { x, y, width, height } = centredCrop(frame, preview, {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d', { willReadFrequently: true });
    if (!pen) throw new Error('This browser cannot draw the picture');
    pen.drawImage(video, -x, -y);
    const pixels = { width, height, data: pen.getImageData(0, 0, width, height).data };
    const uri = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 }));
    return {
      width,
      height,
      source: { uri },
      readLine: (request) => client.call('readLine', pixels, request),
      readLabel: (request) => client.call('readLabel', pixels, request),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
