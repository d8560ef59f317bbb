import { ALPHABET } from './ctc';
import type { Ort } from './model-files';
import { withOutputs } from './onnx';
import { drawPlane, toTensor, type Plane } from './plane';

/** What PP-OCR makes of a strip. Each plane has one row a frame. */
export interface Frames {
  /** Over `ALPHABET`. What is missing from 1 went to other scripts. */
  probabilities: Plane;
  /** The model's inner description of the shapes in the frame. */
  features: Plane;
}

export type Recogniser = (strip: Plane) => Promise<Frames>;

const PROBABILITIES = 'softmax_11.tmp_0';
const SHAPES = 'p2o.AveragePool.1';
const CONTEXT = 'swish_17.tmp_0';

/** The character that each of the model's outputs stands for. */
export function classesOf(dictionary: Uint8Array): string[] {
  return ['', ...new TextDecoder().decode(dictionary).trimEnd().split(/\r?\n/), ' '];
}

// The `paddleocr` library's recogniser is not used: it gives only a mean confidence, and pads every line
// to the width of the longest.
export async function createRecogniser(
  ort: Ort,
  model: Uint8Array,
  dictionary: Uint8Array,
): Promise<Recogniser> {
  const session = await ort.InferenceSession.create(withOutputs(model, [SHAPES, CONTEXT]));
  const classes = classesOf(dictionary);
  // Full-width brackets and colons count as their ASCII twins.
  const plain = classes.map((character) => character.normalize('NFKC'));
  const sources = ALPHABET.map((character) =>
    plain.flatMap((other, index) => (other === character ? index : [])),
  );

  return async (strip) => {
    const outputs = await session.run({ x: toTensor(ort, strip) });
    const [all, shapes, context] = [PROBABILITIES, SHAPES, CONTEXT].map((name) => outputs[name]!.data) as [
      Float32Array,
      Float32Array,
      Float32Array,
    ];
    const count = all.length / classes.length;
    const shapeCount = shapes.length / count;
    return {
      probabilities: drawPlane(ALPHABET.length, count, (index, frame) =>
        sources[index]!.reduce((sum, source) => sum + all[frame * classes.length + source]!, 0),
      ),
      features: drawPlane(shapeCount + context.length / count, count, (index, frame) =>
        index < shapeCount ? shapes[index * count + frame]! : context[(index - shapeCount) * count + frame]!,
      ),
    };
  };
}
