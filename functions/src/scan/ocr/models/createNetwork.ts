import './disableTelemetry';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Network } from './ocrModels';

interface NetworkOptions {
  /** The input is `(level - mean) / deviation`, for grey levels from 0 to 255. */
  mean: number;
  deviation: number;
  threadCount: number;
}

/** onnxruntime's levels run from 0, verbose, to 4, fatal. */
const LOG_SEVERITY_ERROR = 3;

export async function createNetwork(
  model: Uint8Array,
  { mean, deviation, threadCount }: NetworkOptions,
): Promise<Network> {
  const session = await InferenceSession.create(model, {
    intraOpNumThreads: threadCount,
    // Input sizes vary, so a cached allocation plan would rarely be reused.
    enableMemPattern: false,
    logSeverityLevel: LOG_SEVERITY_ERROR,
    // Spinning threads make a scan several times slower when the cores are shared.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async ({ data, width, height }) => {
    const values = new Float32Array(data.length);
    for (let index = 0; index < data.length; index++) {
      values[index] = (data[index] - mean) / deviation;
    }
    const outputs = await session.run({
      [session.inputNames[0]]: new Tensor(values, [1, 1, height, width]),
    });
    return outputs[session.outputNames[0]].data as Float32Array;
  };
}
