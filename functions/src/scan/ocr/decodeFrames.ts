export interface DecodedClass {
  classIndex: number;
  /** The frame in which the class was most probable. */
  frameIndex: number;
  confidence: number;
}

export function splitFrames(
  output: Float32Array,
  classCount: number,
): Float32Array[] {
  return Array.from({ length: output.length / classCount }, (_, index) =>
    output.subarray(index * classCount, (index + 1) * classCount),
  );
}

export function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}

/** Greedy CTC decoding: merges repeats of each frame's best class and drops the blank, class 0. */
export function decodeFrames(frames: Float32Array[]): DecodedClass[] {
  const runs: DecodedClass[] = [];
  frames.forEach((frame, frameIndex) => {
    const classIndex = findMaxIndex(frame);
    const decoded = { classIndex, frameIndex, confidence: frame[classIndex] };
    const previous = runs.at(-1);
    if (previous?.classIndex !== classIndex) {
      runs.push(decoded);
    } else if (decoded.confidence > previous.confidence) {
      runs[runs.length - 1] = decoded;
    }
  });
  return runs.filter(run => run.classIndex !== 0);
}
