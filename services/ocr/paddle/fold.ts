// PP-OCR was exported as it was trained: eight passes of plain arithmetic follow each convolution, and take a fifth
// of its time. Folding them into the weights leaves two or three, and gives the same results.
import { create } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  AttributeProtoSchema,
  type GraphProto,
  type NodeProto,
} from 'onnx-buf';

/** A model's graph, with the steps that folding needs. Weights are the values of its Constant nodes. */
class Graph {
  constructor(private readonly proto: GraphProto) {}

  nodes(type: string): NodeProto[] {
    return this.proto.node.filter(({ opType }) => opType === type);
  }

  /** The nodes of these types that follow `node` in turn, if nothing else uses what they pass on. */
  chainAfter(node: NodeProto, ...types: string[]): NodeProto[] {
    const chain: NodeProto[] = [];
    for (const type of types) {
      const name = (chain.at(-1) ?? node).output[0]!;
      const [user, ...others] = this.proto.node.filter(({ input }) => input.includes(name));
      const isOutput = this.proto.output.some((output) => output.name === name);
      if (user?.opType !== type || others.length > 0 || isOutput) return [];
      chain.push(user);
    }
    return chain;
  }

  /** A node's constant inputs. Changing them changes the model. */
  constants({ input }: NodeProto): Float32Array[] {
    return input.flatMap((name) => {
      const tensor = this.nodes('Constant').find(({ output }) => output[0] === name)?.attribute[0]?.t;
      if (!tensor) return [];
      tensor.rawData = tensor.rawData.slice();
      return new Float32Array(tensor.rawData.buffer);
    });
  }

  /** Removes the nodes that follow `node`, which then gives their result. */
  absorb(node: NodeProto, chain: NodeProto[]): void {
    node.output = chain.at(-1)!.output;
    this.proto.node = this.proto.node.filter((other) => !chain.includes(other));
  }

  dropUnusedConstants(): void {
    const used = new Set(this.proto.node.flatMap(({ input }) => input));
    this.proto.node = this.proto.node.filter(
      ({ opType, output }) => opType !== 'Constant' || used.has(output[0]!),
    );
  }
}

const change = (values: Float32Array, to: (value: number, index: number) => number): void =>
  values.set(values.map(to));

/** conv(x) × a + b is a convolution. */
function foldScalingAfter(graph: Graph, conv: NodeProto): void {
  const chain = graph.chainAfter(conv, 'Mul', 'Add');
  const [scale, shift] = chain.map((node) => graph.constants(node)[0]?.[0]);
  const [weights, biases] = graph.constants(conv);
  if (!weights || !biases || scale === undefined || shift === undefined) return;
  change(weights, (weight) => weight * scale);
  change(biases, (bias) => bias * scale + shift);
  graph.absorb(conv, chain);
}

/** x × clip(x + 3, 0, 6) / 6 is x × hardSigmoid(x). */
function foldHardSwish(graph: Graph, add: NodeProto): void {
  const [clip, product, division] = graph.chainAfter(add, 'Clip', 'Mul', 'Div');
  if (!clip || !product || !division) return;
  add.opType = 'HardSigmoid';
  add.input = add.input.filter((name) => product.input.includes(name));
  add.attribute = [
    create(AttributeProtoSchema, { name: 'alpha', type: AttributeProto_AttributeType.FLOAT, f: 1 / 6 }),
  ];
  graph.absorb(add, [clip]);
  graph.absorb(product, [division]);
  foldScalingBefore(graph, product);
}

/** conv(x × a + b) is a convolution of x + b / a. It is one of x alone if it has no padding, which would stay 0. */
function foldScalingBefore(graph: Graph, source: NodeProto): void {
  const [product, sum, conv] = graph.chainAfter(source, 'Mul', 'Add', 'Conv');
  if (!product || !sum || !conv) return;
  const [scale, shift, weights, biases] = [product, sum, conv].flatMap((node) => graph.constants(node));
  if (!scale || !shift || !weights || !biases) return;
  change(weights, (weight) => weight * scale[0]!);
  shift[0]! /= scale[0]!;
  const isPadded = conv.attribute.some(({ name, ints }) => name === 'pads' && ints.some((pad) => pad > 0));
  if (isPadded) return graph.absorb(source, [product]);
  const size = weights.length / biases.length;
  change(
    biases,
    (bias, at) => bias + shift[0]! * weights.subarray(at * size, (at + 1) * size).reduce((a, b) => a + b),
  );
  graph.absorb(source, [product, sum]);
}

export function foldArithmetic(proto: GraphProto): void {
  const graph = new Graph(proto);
  for (const conv of graph.nodes('Conv')) foldScalingAfter(graph, conv);
  for (const add of graph.nodes('Add')) foldHardSwish(graph, add);
  graph.dropUnusedConstants();
}
