import type { Tensor } from 'onnxruntime-web';
import { ALPHABET } from './ctc';
import type { Ort } from './model-files';
import { openModel, toTensor } from './onnx';
import { drawPlane, emptyPlane, type Plane } from '../pixels/plane';

/** What PP-OCR makes of a strip. Each plane has one row a frame. */
export interface Frames {
  /** Over `ALPHABET`. What is missing from 1 went to other scripts. */
  probabilities: Plane;
  /** The model's inner description of the shapes in the frame. */
  features: Plane;
}

export type Recogniser = (strip: Plane) => Promise<Frames>;

const PROBABILITIES = 'softmax_11.tmp_0';
/** Inner tensors, from the strokes of a glyph to its place in the line. The early ones still tell O from 0. */
const FEATURES = ['p2o.Add.127', 'p2o.Add.159', 'p2o.AveragePool.1', 'swish_17.tmp_0'];

/** The character that each of the model's outputs stands for. */
export function classesOf(dictionary: Uint8Array): string[] {
  return ['', ...new TextDecoder().decode(dictionary).trimEnd().split(/\r?\n/), ' '];
}

/** Each channel of each tensor, summed over the cells of each frame. */
function sumByFrame(tensors: Tensor[], frames: number): Plane {
  const sums = emptyPlane(
    tensors.reduce((total, { dims }) => total + dims[1]!, 0),
    frames,
  );
  let feature = 0;
  for (const tensor of tensors) {
    const [, channels = 0, rows = 0, columns = 0] = tensor.dims;
    const data = tensor.data as Float32Array;
    for (let channel = 0, i = 0; channel < channels; channel++, feature++)
      for (let row = 0; row < rows; row++)
        for (let at = feature; at < sums.data.length; at += sums.width)
          for (const end = i + columns / frames; i < end; i++) sums.data[at]! += data[i]!;
  }
  return sums;
}

// The `paddleocr` library's recogniser is not used: it gives only a mean confidence, and pads every line
// to the width of the longest.
export async function createRecogniser(
  ort: Ort,
  model: Uint8Array,
  dictionary: Uint8Array,
): Promise<Recogniser> {
  const session = await openModel(ort, model, FEATURES);
  const classes = classesOf(dictionary);
  // Full-width brackets and colons count as their ASCII twins.
  const plain = classes.map((character) => character.normalize('NFKC'));
  const sources = ALPHABET.map((character) =>
    plain.flatMap((other, index) => (other === character ? index : [])),
  );

  return async (strip) => {
    const outputs = await session.run({ x: toTensor(ort, strip) });
    const all = outputs[PROBABILITIES]!.data as Float32Array;
    const count = all.length / classes.length;
    return {
      probabilities: drawPlane(ALPHABET.length, count, (index, frame) =>
        sources[index]!.reduce((sum, source) => sum + all[frame * classes.length + source]!, 0),
      ),
      features: sumByFrame(
        FEATURES.map((name) => outputs[name]!),
        count,
      ),
    };
  };
}
