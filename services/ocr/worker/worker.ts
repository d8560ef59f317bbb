import type { OcrPicture, RgbaPixels } from '@warehouse/core/ocr/types';
import { messageOf } from '@warehouse/core/text/words';
import * as ort from 'onnxruntime-web/wasm';
import pLimit from 'p-limit';
import { createPaddleEngine } from '../paddle/engine';
import { MODEL_FILES } from '../paddle/model-files';
import { createBarcodeReader } from '../zxing/barcode-reader';
import { createDownloader } from './download';
import { DECODER_URL, RUNTIME_FILE, type Call, type Jobs, type Reply } from './protocol';

/** From the build. A compressed response does not tell its own size. */
declare const FILE_SIZES: Record<string, number>;

type Picture = Required<Pick<OcrPicture, 'read' | 'readBarcodes'>>;

const reply = (message: Reply): void => postMessage(message);

async function loadEngines(): Promise<(pixels: RgbaPixels) => Picture> {
  const download = createDownloader(FILE_SIZES, (progress) => reply({ progress }));
  const [runtime, detection, recognition, dictionary, decoder] = await Promise.all([
    download(RUNTIME_FILE),
    download(MODEL_FILES.detection),
    download(MODEL_FILES.recognition),
    download(MODEL_FILES.dictionary),
    download(DECODER_URL),
  ]);
  // More threads would need a cross-origin isolated page.
  ort.env.wasm.numThreads = 1;
  ort.env.wasm.wasmBinary = runtime;
  const paddle = await createPaddleEngine(ort, { detection, recognition, dictionary });
  const readBarcodes = await createBarcodeReader(decoder);
  return (pixels) => ({ ...paddle.open(pixels), readBarcodes: () => readBarcodes(pixels) });
}

let loading: ReturnType<typeof loadEngines> | undefined;
const engines: typeof loadEngines = () => (loading ??= loadEngines());
const pictures = new Map<number, Picture>();

const jobs: Jobs = {
  load: async () => void (await engines()),
  open: async (id, pixels) => void pictures.set(id, (await engines())(pixels)),
  read: (id, view) => pictures.get(id)!.read(view),
  readBarcodes: (id) => pictures.get(id)!.readBarcodes(),
  close: async (id) => void pictures.delete(id),
};

const oneAtATime = pLimit(1);
addEventListener('message', ({ data: { name, args } }: MessageEvent<Call>) => {
  oneAtATime(() => Reflect.apply(jobs[name], jobs, args)).then(
    (result) => reply({ result }),
    (failure: unknown) => reply({ failure: messageOf(failure) }),
  );
});
