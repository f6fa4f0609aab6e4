/**
 * The published PP-OCRv4 graphs follow each convolution with eight element-wise
 * operators, which cost more than the convolution. These rewrites compute the
 * same function in a form that onnxruntime fuses into the convolution.
 */
import {
  createNode,
  getConstant,
  getShape,
  replaceSequences,
  setConstant,
  type Graph,
  type GraphNode,
} from './graph';

/** The function `x * scale + offset`. */
interface Affine {
  scale: number;
  offset: number;
}

/** The operators with which the published graphs compute an `Affine`, and `x * clip(x + 3, 0, 6) / 6`. */
const AFFINE = ['Mul', 'Add'];
const HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div'];

function readAffine(graph: Graph, multiply: GraphNode, add: GraphNode): Affine {
  const [scale] = getConstant(graph, multiply.input[0]);
  const [offset] = getConstant(graph, add.input[1]);
  return { scale, offset };
}

function updateConstant(
  graph: Graph,
  name: string,
  updateValue: (value: number, index: number) => number,
): void {
  setConstant(graph, name, getConstant(graph, name).map(updateValue));
}

function foldIntoOutput(
  graph: Graph,
  convolution: GraphNode,
  { scale, offset }: Affine,
): void {
  const [, weightName, biasName] = convolution.input;
  updateConstant(graph, weightName, weight => weight * scale);
  updateConstant(graph, biasName, bias => bias * scale + offset);
}

/** Exact only without padding, because padding would not receive the offset. */
function foldIntoInput(
  graph: Graph,
  convolution: GraphNode,
  { scale, offset }: Affine,
): void {
  const [, weightName, biasName] = convolution.input;
  const weights = getConstant(graph, weightName);
  const [, inputCount] = getShape(graph, weightName);
  updateConstant(graph, biasName, (bias, index) =>
    weights
      .subarray(index * inputCount, (index + 1) * inputCount)
      .reduce((sum, weight) => sum + weight * offset, bias),
  );
  updateConstant(graph, weightName, weight => weight * scale);
}

function isPointwiseConvolution(graph: Graph, node: GraphNode): boolean {
  return (
    node.opType === 'Conv' &&
    getShape(graph, node.input[1])
      .slice(2)
      .every(side => side === 1)
  );
}

/** Unlike Mul and Add, a batch normalisation keeps the convolutions' memory layout. */
function createAffineNode(
  graph: Graph,
  input: string,
  output: string,
  channelCount: number,
  affine: Affine,
): GraphNode {
  const parameters = { ...affine, mean: 0, variance: 1 };
  const parameterNames = Object.entries(parameters).map(([suffix, value]) => {
    const name = `${output}.${suffix}`;
    const values = new Float32Array(channelCount).fill(value);
    setConstant(graph, name, values, [channelCount]);
    return name;
  });
  return createNode('BatchNormalization', [input, ...parameterNames], output, {
    epsilon: 0,
  });
}

function createHardSwishNodes(input: string, output: string): GraphNode[] {
  const gate = `${input}.gate`;
  return [
    createNode('HardSigmoid', [input], gate, { alpha: 1 / 6, beta: 0.5 }),
    createNode('Mul', [input, gate], output),
  ];
}

function fuseActivation(graph: Graph, sequence: GraphNode[]): GraphNode[] {
  const [convolution] = sequence;
  const [multiply, add] = sequence.slice(-2);
  const affine = readAffine(graph, multiply, add);
  const [input] = convolution.output;
  const [output] = add.output;
  const consumers = graph.nodes.filter(node => node.input.includes(output));
  if (consumers.every(node => isPointwiseConvolution(graph, node))) {
    consumers.forEach(node => foldIntoInput(graph, node, affine));
    return [convolution, ...createHardSwishNodes(input, output)];
  }
  const activation = `${input}.activation`;
  const [channelCount] = getShape(graph, convolution.input[1]);
  return [
    convolution,
    ...createHardSwishNodes(input, activation),
    createAffineNode(graph, activation, output, channelCount, affine),
  ];
}

export function fuseLayers(graph: Graph): void {
  replaceSequences(
    graph,
    ['Conv', ...AFFINE],
    ([convolution, multiply, add]) => {
      foldIntoOutput(graph, convolution, readAffine(graph, multiply, add));
      convolution.output = add.output;
      return [convolution];
    },
  );
  replaceSequences(graph, ['Conv', ...HARD_SWISH, ...AFFINE], sequence =>
    fuseActivation(graph, sequence),
  );
}
