import './disableTelemetry';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Network } from './ocrModels';

const THREAD_COUNT = 2;

/** `normalizeLevel` maps a grey level, from 0 to 255, to the network's input range. */
export async function createNetwork(
  model: Uint8Array,
  normalizeLevel: (level: number) => number,
): Promise<Network> {
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: THREAD_COUNT,
    // Input sizes vary, so a cached allocation plan would rarely be reused.
    enableMemPattern: false,
    logSeverityLevel: 3,
    // Spinning threads make a scan several times slower when the cores are shared.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  const valueByLevel = Float32Array.from({ length: 256 }, (_, level) =>
    normalizeLevel(level),
  );
  return async ({ data, width, height }) => {
    const values = new Float32Array(data.length);
    for (let index = 0; index < data.length; index++) {
      values[index] = valueByLevel[data[index]];
    }
    const outputs = await session.run({
      [session.inputNames[0]]: new Tensor(values, [1, 1, height, width]),
    });
    return outputs[session.outputNames[0]].data as Float32Array;
  };
}
