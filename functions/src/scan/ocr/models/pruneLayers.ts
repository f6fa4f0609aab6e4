/** Removes the colour inputs and the Chinese outputs of PP-OCR, which receipts do not need. */
import { getConstant, getShape, setConstant, type Graph } from './graph';

/** Makes the first convolution take one grey channel, by summing its colour kernels. */
export function mergeColorChannels(graph: Graph): void {
  const weightName = graph.nodes[0].input[1];
  const [filterCount, channelCount, height, width] = getShape(
    graph,
    weightName,
  );
  const kernelSize = height * width;
  const merged = new Float32Array(filterCount * kernelSize);
  getConstant(graph, weightName).forEach((weight, index) => {
    const filterIndex = Math.floor(index / (channelCount * kernelSize));
    merged[filterIndex * kernelSize + (index % kernelSize)] += weight;
  });
  setConstant(graph, weightName, merged, [filterCount, 1, height, width]);
}

/** Keeps only `classIndexes` in a graph that ends with MatMul, Add and Softmax. */
export function selectClasses(graph: Graph, classIndexes: number[]): void {
  const [multiply, add] = graph.nodes.slice(-3);
  // The last dimension of both the weights and the biases is the class.
  for (const name of [multiply.input[1], add.input[1]]) {
    const shape = getShape(graph, name);
    const classCount = shape[shape.length - 1];
    const values = getConstant(graph, name);
    const selected: number[] = [];
    for (let offset = 0; offset < values.length; offset += classCount) {
      selected.push(...classIndexes.map(index => values[offset + index]));
    }
    setConstant(graph, name, Float32Array.from(selected), [
      ...shape.slice(0, -1),
      classIndexes.length,
    ]);
  }
}
