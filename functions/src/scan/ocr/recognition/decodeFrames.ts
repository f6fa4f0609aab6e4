import {
  addCandidate,
  createGlyph,
  type Candidates,
  type Glyph,
} from './glyph';

const BLANK_INDEX = 0;
/** Below 1 ÷ the size of either alphabet, so that the best class always qualifies. */
const MIN_CANDIDATE_PROBABILITY = 0.003;

export function splitFrames(
  output: Float32Array,
  classCount: number,
): Float32Array[] {
  return Array.from({ length: output.length / classCount }, (_, index) =>
    output.subarray(index * classCount, (index + 1) * classCount),
  );
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}

/** Returns, for each run of frames with the same best character, the index of its most confident frame. */
function findPeakIndexes(frames: Float32Array[], alphabet: string[]): number[] {
  const peakIndexes: number[] = [];
  let previousClass = BLANK_INDEX;
  frames.forEach((frame, index) => {
    const bestClass = findMaxIndex(frame.subarray(0, alphabet.length));
    if (bestClass !== BLANK_INDEX) {
      const last = peakIndexes.length - 1;
      if (bestClass !== previousClass) {
        peakIndexes.push(index);
      } else if (frame[bestClass] > frames[peakIndexes[last]][bestClass]) {
        peakIndexes[last] = index;
      }
    }
    previousClass = bestClass;
  });
  return peakIndexes;
}

/**
 * Greedy CTC decoding. Each frame starts with the probabilities of `alphabet`,
 * and together the frames span `length` box heights. `addMarks` completes a
 * character from the rest of its frame, with each result's odds against the best.
 */
export function decodeFrames(
  frames: Float32Array[],
  alphabet: string[],
  length: number,
  addMarks: (
    character: string,
    frame: Float32Array,
  ) => Candidates = character => new Map([[character, 1]]),
): Glyph[] {
  return findPeakIndexes(frames, alphabet).map(frameIndex => {
    const frame = frames[frameIndex];
    const candidates: Candidates = new Map();
    alphabet.forEach((character, index) => {
      if (index !== BLANK_INDEX && frame[index] >= MIN_CANDIDATE_PROBABILITY) {
        for (const [text, odds] of addMarks(character, frame)) {
          addCandidate(candidates, text, frame[index] * odds);
        }
      }
    });
    const fraction = (frameIndex + 0.5) / frames.length;
    return createGlyph(candidates, (fraction - 0.5) * length);
  });
}
