import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  ModelProtoSchema,
  TensorProto_DataType,
  ValueInfoProtoSchema,
  type ValueInfoProto,
} from 'onnx-buf';
import type { InferenceSession, Tensor } from 'onnxruntime-web';
import type { Plane } from '../pixels/plane';
import { foldArithmetic } from './fold';
import type { Ort } from './model-files';

export type Multiply = (a: Plane, b: Plane) => Promise<Plane>;

/** A tensor of any shape. */
const floats = (name: string): ValueInfoProto =>
  create(ValueInfoProtoSchema, {
    name,
    type: { value: { case: 'tensorType', value: { elemType: TensorProto_DataType.FLOAT } } },
  });

/** Runs a PP-OCR model on pictures of any size. It also gives the inner tensors that are named. */
export function openModel(ort: Ort, bytes: Uint8Array, inner: string[] = []): Promise<InferenceSession> {
  const model = fromBinary(ModelProtoSchema, bytes);
  const graph = model.graph!;
  graph.input = graph.input.map(({ name }) => floats(name));
  graph.output.push(...inner.map(floats));
  foldArithmetic(graph);
  return ort.InferenceSession.create(toBinary(ModelProtoSchema, model));
}

/** The runtime's matrix product, which is some ten times as fast as a loop in JavaScript. */
export async function createMultiply(ort: Ort, transposed?: 'A' | 'B'): Promise<Multiply> {
  const attribute = transposed
    ? [{ name: `trans${transposed}`, type: AttributeProto_AttributeType.INT, i: 1n }]
    : [];
  const model = create(ModelProtoSchema, {
    irVersion: 7n,
    opsetImport: [{ version: 13n }],
    graph: {
      node: [{ opType: 'Gemm', input: ['a', 'b'], output: ['product'], attribute }],
      input: ['a', 'b'].map(floats),
      output: [floats('product')],
    },
  });
  const session = await ort.InferenceSession.create(toBinary(ModelProtoSchema, model));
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
