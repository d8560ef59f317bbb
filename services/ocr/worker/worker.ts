import { readLabel } from '@warehouse/core/ocr/read-label';
import { readLine } from '@warehouse/core/ocr/read-line';
import type { ReadContext } from '@warehouse/core/ocr/types';
import { messageOf } from '@warehouse/core/text/words';
import * as ort from 'onnxruntime-web/wasm';
import { takeTurns } from '@/services/storage/in-turn';
import { createPaddleEngine, type PaddleEngine } from '../paddle/engine';
import { MODEL_FILES } from '../paddle/model-files';
import { RUNTIME_FILE, type Call, type Jobs, type Reply } from './protocol';

/** The size of the runtime and the weights, from the build. A compressed response does not tell its own. */
declare const ENGINE_BYTES: number;

const reply = (message: Reply): void => postMessage(message);

let received = 0;
async function download(name: string): Promise<Uint8Array> {
  const response = await fetch(name);
  if (!response.ok || !response.body) throw new Error(`${name} answered ${response.status}`);
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      received += chunk.length;
      reply({ progress: Math.floor((100 * received) / ENGINE_BYTES) / 100 });
      stream.enqueue(chunk);
    },
  });
  return new Uint8Array(await new Response(response.body.pipeThrough(counter)).arrayBuffer());
}

async function loadEngine(): Promise<PaddleEngine> {
  const [runtime, detection, recognition, dictionary] = await Promise.all([
    download(RUNTIME_FILE),
    download(MODEL_FILES.detection),
    download(MODEL_FILES.recognition),
    download(MODEL_FILES.dictionary),
  ]);
  // More threads would need a cross-origin isolated page.
  ort.env.wasm.numThreads = 1;
  ort.env.wasm.wasmBinary = runtime;
  return createPaddleEngine(ort, { detection, recognition, dictionary });
}

/** The task's items and its locations. */
let catalogues: (readonly string[])[] = [];

/** A catalogue is indexed once for each array, and every message brings a new copy. */
function withKnownCatalogue<Request extends ReadContext>(request: Request): Request {
  const { catalogue: copy } = request;
  if (!copy) return request;
  const catalogue =
    catalogues.find((known) => known.length === copy.length && known.every((code, i) => code === copy[i])) ??
    copy;
  catalogues = [...new Set([catalogue, ...catalogues])].slice(0, 2);
  return { ...request, catalogue };
}

let loading: Promise<PaddleEngine> | undefined;
const engine = (): Promise<PaddleEngine> => (loading ??= loadEngine());
const jobs: Jobs = {
  load: async () => void (await engine()),
  readLine: async (pixels, request) => readLine((await engine()).open(pixels), withKnownCatalogue(request)),
  readLabel: async (pixels, request) => readLabel((await engine()).open(pixels), withKnownCatalogue(request)),
};

const inTurn = takeTurns();
addEventListener('message', ({ data: { name, args } }: MessageEvent<Call>) => {
  inTurn(() => Reflect.apply(jobs[name], jobs, args)).then(
    (result) => reply({ result }),
    (failure: unknown) => reply({ failure: messageOf(failure) }),
  );
});
