/** Editing of an ONNX model's computation graph. */
import { onnx } from 'onnx-proto';

export type GraphNode = onnx.NodeProto;

export interface Graph {
  /** In execution order, without the constants. */
  nodes: GraphNode[];
  constants: Record<string, onnx.TensorProto>;
}

const FLOAT = onnx.TensorProto.DataType.FLOAT;

/** Returns a copy of the values of a float constant. */
export function getConstant(graph: Graph, name: string): Float32Array {
  return new Float32Array(new Uint8Array(graph.constants[name].rawData).buffer);
}

export function getShape(graph: Graph, name: string): number[] {
  return graph.constants[name].dims.map(Number);
}

export function setConstant(
  graph: Graph,
  name: string,
  values: Float32Array,
  shape = getShape(graph, name),
): void {
  graph.constants[name] = onnx.TensorProto.create({
    dataType: FLOAT,
    dims: shape,
    rawData: new Uint8Array(values.buffer),
  });
}

export function createNode(
  opType: string,
  input: string[],
  output: string,
  floatAttributes: Record<string, number> = {},
): GraphNode {
  const attribute = Object.entries(floatAttributes).map(([name, value]) => ({
    name,
    f: value,
    type: onnx.AttributeProto.AttributeType.FLOAT,
  }));
  return onnx.NodeProto.create({ opType, input, output: [output], attribute });
}

/** Replaces each run of consecutive nodes whose operators are `opTypes`. */
export function replaceSequences(
  graph: Graph,
  opTypes: string[],
  createReplacement: (sequence: GraphNode[]) => GraphNode[],
): void {
  for (let start = 0; start < graph.nodes.length; start++) {
    const sequence = graph.nodes.slice(start, start + opTypes.length);
    if (opTypes.every((opType, index) => sequence[index]?.opType === opType)) {
      graph.nodes.splice(start, opTypes.length, ...createReplacement(sequence));
    }
  }
}

/** Returns `modelBytes` after `editGraph`, which may change the input and output shapes. */
export function editModel(
  modelBytes: Uint8Array,
  editGraph: (graph: Graph) => void,
): Uint8Array {
  const model = onnx.ModelProto.decode(modelBytes);
  const source = model.graph as onnx.GraphProto;
  const graph: Graph = { nodes: [], constants: {} };
  for (const node of source.node as GraphNode[]) {
    if (node.opType === 'Constant') {
      graph.constants[node.output[0]] = node.attribute[0].t as onnx.TensorProto;
    } else {
      graph.nodes.push(node);
    }
  }

  editGraph(graph);

  source.node = graph.nodes;
  source.initializer = Object.entries(graph.constants).map(
    ([name, tensor]) => ({ ...tensor, name }),
  );
  for (const value of [...source.input, ...source.output]) {
    value.type = { tensorType: { elemType: FLOAT } };
  }
  return onnx.ModelProto.encode(model).finish();
}
