import { fuseLayers } from './fuseLayers';
import { createNode, getConstant, setConstant, type Graph } from './graph';

/** Returns `next(hardSwish(2 * (3x + 1) + 5) * 4 + 7)`, with a `kernelSize` convolution as `next`. */
function createFusedGraph(kernelSize: number) {
  const graph: Graph = {
    constants: {},
    nodes: [
      createNode('Conv', ['x', 'weight', 'bias'], 'a'),
      createNode('Mul', ['2', 'a'], 'b'),
      createNode('Add', ['b', '5'], 'c'),
      createNode('Add', ['c', '3'], 'd'),
      createNode('Clip', ['d'], 'e'),
      createNode('Mul', ['c', 'e'], 'f'),
      createNode('Div', ['f', '6'], 'g'),
      createNode('Mul', ['4', 'g'], 'h'),
      createNode('Add', ['h', '7'], 'i'),
      createNode('Conv', ['i', 'nextWeight', 'nextBias'], 'y'),
    ],
  };
  const scalars = { weight: 3, bias: 1, nextBias: 0, 2: 2, 4: 4, 5: 5, 7: 7 };
  for (const [name, value] of Object.entries(scalars)) {
    setConstant(graph, name, Float32Array.of(value), [1, 1, 1, 1]);
  }
  setConstant(graph, 'nextWeight', new Float32Array(kernelSize ** 2).fill(10), [
    1,
    1,
    kernelSize,
    kernelSize,
  ]);
  fuseLayers(graph);
  return graph;
}

function getScalars(graph: Graph, names: string[]) {
  return names.map(name => getConstant(graph, name)[0]);
}

test('leaves only the convolutions and the activation', () => {
  expect(createFusedGraph(1).nodes.map(node => node.opType)).toEqual([
    'Conv',
    'HardSigmoid',
    'Mul',
    'Conv',
  ]);
});

test('folds a scale and offset into the preceding convolution', () => {
  expect(getScalars(createFusedGraph(1), ['weight', 'bias'])).toEqual([6, 7]);
});

test('folds a scale and offset into a following pointwise convolution', () => {
  expect(getScalars(createFusedGraph(1), ['nextWeight', 'nextBias'])).toEqual([
    40, 70,
  ]);
});

test('keeps the scale and offset in front of a padded convolution', () => {
  const graph = createFusedGraph(3);
  const normalization = graph.nodes[3];
  expect(normalization.opType).toBe('BatchNormalization');
  expect(getScalars(graph, normalization.input.slice(1))).toEqual([4, 7, 0, 1]);
});
