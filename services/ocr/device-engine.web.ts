import { centredCrop } from '@warehouse/core/capture/centred-crop';
import { thumbnailSize, toThumbnail } from '@warehouse/core/ocr/steadiness';
import type { Rect, RgbaPixels, Size } from '@warehouse/core/ocr/types';
import type { Aim, OcrEngine, Photo } from './ocr-engine';
import { watchFrame } from './watch';
import { WorkerClient } from './worker/client';
import { OCR_FOLDER, WORKER_FILE } from './worker/protocol';

const SHARP = { width: { ideal: 1920 }, height: { ideal: 1080 } };

const client = new WorkerClient(() => new Worker(`/${OCR_FOLDER}/${WORKER_FILE}`, { type: 'module' }));
let photoCount = 0;

/** expo-camera offers no way to its stream, and its own pictures go through base64. One camera is open at a time. */
const findPreview = (): HTMLVideoElement | null => document.querySelector('video');

type Drawing = OffscreenCanvasRenderingContext2D;

function draw(source: CanvasImageSource, part: Rect, { width, height }: Size): Drawing {
  const drawing = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!drawing) throw new Error('This browser cannot draw the picture');
  drawing.imageSmoothingQuality = 'medium';
  drawing.drawImage(source, part.x, part.y, part.width, part.height, 0, 0, width, height);
  return drawing;
}

function pixelsOf(drawing: Drawing): RgbaPixels {
  const { width, height } = drawing.canvas;
  return { width, height, data: drawing.getImageData(0, 0, width, height).data };
}

function drawFrame({ frame, preview }: Aim): Drawing {
  const video = findPreview();
  if (!video || video.readyState < video.HAVE_CURRENT_DATA) throw new Error('The camera has no picture yet');
  const crop = centredCrop(frame, preview, { width: video.videoWidth, height: video.videoHeight });
  return draw(video, crop, crop);
}

async function toPhoto(drawing: Drawing): Promise<Photo> {
  const { width, height } = drawing.canvas;
  const uri = URL.createObjectURL(await drawing.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 }));
  const id = photoCount++;
  let opening: Promise<void> | undefined;
  const opened = (): Promise<void> => (opening ??= client.call('open', id, pixelsOf(drawing)));
  return {
    width,
    height,
    source: { uri },
    readsAnyTurn: true,
    read: (view) => opened().then(() => client.call('read', id, view)),
    readBarcodes: () => opened().then(() => client.call('readBarcodes', id)),
    release() {
      URL.revokeObjectURL(uri);
      // A worker that fails is ended, and its pictures go with it.
      opening?.then(() => client.call('close', id)).catch(() => {});
    },
  };
}

/** PP-OCR and zxing in a worker, in browsers. */
export const engine: OcrEngine = {
  async load(onProgress) {
    client.onProgress = onProgress;
    await client.call('load');
  },

  cameraProps: {},

  /** Browsers start at 640×480, too coarse for a label, and can fall back to it when the torch is switched. */
  tuneCamera() {
    const video = findPreview();
    if (!video) return;
    video.onresize = () => {
      const [track] = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : [];
      if (track && !track.getConstraints().width) track.applyConstraints(SHARP).catch(() => {});
    };
  },

  shoot: async (_camera, aim) => toPhoto(drawFrame(aim)),

  watch: (_camera, aim) =>
    watchFrame(async () => {
      const drawing = drawFrame(aim);
      const { width, height } = drawing.canvas;
      const small = draw(drawing.canvas, { x: 0, y: 0, width, height }, thumbnailSize(aim.frame));
      return { thumbnail: toThumbnail(pixelsOf(small)), keep: () => toPhoto(drawing), discard() {} };
    }),
};
