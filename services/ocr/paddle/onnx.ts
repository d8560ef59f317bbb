import type { Tensor } from 'onnxruntime-web';
import type { Ort } from './model-files';
import type { Plane } from '../pixels/plane';

export type Multiply = (a: Plane, b: Plane) => Promise<Plane>;

// Just enough of onnx.proto. Every field here is under 128 bytes, so its length takes one byte.
const integer = (id: number, value: number): number[] => (id < 16 ? [id << 3, value] : [id << 3, 1, value]);
const message = (id: number, ...parts: number[][]): number[] => [
  (id << 3) | 2,
  parts.flat().length,
  ...parts.flat(),
];
const text = (id: number, value: string): number[] => message(id, [...new TextEncoder().encode(value)]);

/** Protocol buffers merge when they are joined, so a graph can be added to piece by piece. */
const inGraph = (part: number[]): number[] => message(7, part);
const FLOATS = message(2, message(1, integer(1, 1)));
const input = (name: string): number[] => inGraph(message(11, text(1, name), FLOATS));
const output = (name: string): number[] => inGraph(message(12, text(1, name), FLOATS));

/** A copy of a model that also gives some of its inner tensors. */
export function withOutputs(model: Uint8Array, names: string[]): Uint8Array {
  const extra = names.flatMap(output);
  const joined = new Uint8Array(model.length + extra.length);
  joined.set(model);
  joined.set(extra, model.length);
  return joined;
}

/** Changes the height that a model of colour pictures declares for its input, in place. */
export function setInputHeight(model: Uint8Array, declared: number, height: number): void {
  const shape = (rows: number): number[] => [3, rows].flatMap((size) => message(1, integer(1, size)));
  const old = shape(declared);
  const at = model.findLastIndex((_, start) => old.every((byte, i) => model[start + i] === byte));
  if (at < 0) throw new Error(`The model has no input that is ${declared} high`);
  model.set(shape(height), at);
}

/** The runtime's matrix product, which is some ten times as fast as a loop in JavaScript. */
export async function createMultiply(ort: Ort, transposed?: 'A' | 'B'): Promise<Multiply> {
  const attribute = transposed
    ? message(5, text(1, `trans${transposed}`), integer(3, 1), integer(20, 2))
    : [];
  const node = message(1, text(1, 'a'), text(1, 'b'), text(2, 'product'), text(4, 'Gemm'), attribute);
  const versions = [...integer(1, 7), ...message(8, integer(2, 13))];
  const session = await ort.InferenceSession.create(
    new Uint8Array([versions, inGraph(node), input('a'), input('b'), output('product')].flat()),
  );
  const matrix = ({ width, height, data }: Plane): Tensor => new ort.Tensor('float32', data, [height, width]);
  return async (a, b) => {
    const { dims, data } = (await session.run({ a: matrix(a), b: matrix(b) })).product!;
    return { width: dims[1]!, height: dims[0]!, data: data as Float32Array };
  };
}

/** The models take three colour channels. Each gets the same grey. */
export function toTensor(ort: Ort, { width, height, data }: Plane): Tensor {
  const channels = new Float32Array(3 * data.length);
  for (let channel = 0; channel < 3; channel++) channels.set(data, channel * data.length);
  return new ort.Tensor('float32', channels, [1, 3, height, width]);
}
