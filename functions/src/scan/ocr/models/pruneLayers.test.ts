import {
  createNode,
  getConstant,
  getShape,
  setConstant,
  type Graph,
} from './graph';
import { mergeColorChannels, selectClasses } from './pruneLayers';

function readTensor(graph: Graph, name: string) {
  return {
    values: [...getConstant(graph, name)],
    shape: getShape(graph, name),
  };
}

test('mergeColorChannels sums the colour kernels of each filter', () => {
  const graph: Graph = {
    constants: {},
    nodes: [createNode('Conv', ['x', 'weight'], 'y')],
  };
  const weights = Float32Array.of(
    1,
    2,
    10,
    20,
    100,
    200,
    3,
    4,
    30,
    40,
    300,
    400,
  );
  setConstant(graph, 'weight', weights, [2, 3, 1, 2]);

  mergeColorChannels(graph);

  expect(readTensor(graph, 'weight')).toEqual({
    values: [111, 222, 333, 444],
    shape: [2, 1, 1, 2],
  });
});

test.each([
  ['weight', { values: [1, 3, 4, 6], shape: [2, 2] }],
  ['bias', { values: [7, 9], shape: [2] }],
])('selectClasses keeps the selected columns of the %s', (name, expected) => {
  const graph: Graph = {
    constants: {},
    nodes: [
      createNode('MatMul', ['x', 'weight'], 'product'),
      createNode('Add', ['product', 'bias'], 'logits'),
      createNode('Softmax', ['logits'], 'y'),
    ],
  };
  setConstant(graph, 'weight', Float32Array.of(1, 2, 3, 4, 5, 6), [2, 3]);
  setConstant(graph, 'bias', Float32Array.of(7, 8, 9), [3]);

  selectClasses(graph, [0, 2]);

  expect(readTensor(graph, name)).toEqual(expected);
});
