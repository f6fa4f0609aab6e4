import {
  addCandidate,
  createGlyph,
  type Candidates,
  type Glyph,
} from './glyph';

/** Returns the texts that `character` can be in `frame`, each with its odds against the best. */
type CharacterExpander = (character: string, frame: Float32Array) => Candidates;

/** The CTC class for "no character". */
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
      const lastIndex = peakIndexes.length - 1;
      if (bestClass !== previousClass) {
        peakIndexes.push(index);
      } else if (frame[bestClass] > frames[peakIndexes[lastIndex]][bestClass]) {
        peakIndexes[lastIndex] = index;
      }
    }
    previousClass = bestClass;
  });
  return peakIndexes;
}

function keepCharacter(character: string): Candidates {
  return new Map([[character, 1]]);
}

/**
 * Greedy CTC decoding. Each frame starts with the probabilities of `alphabet`,
 * and together the frames span `length` box heights.
 */
export function decodeFrames(
  frames: Float32Array[],
  alphabet: string[],
  length: number,
  expandCharacter: CharacterExpander = keepCharacter,
): Glyph[] {
  return findPeakIndexes(frames, alphabet).map(frameIndex => {
    const frame = frames[frameIndex];
    const candidates: Candidates = new Map();
    alphabet.forEach((character, index) => {
      if (index !== BLANK_INDEX && frame[index] >= MIN_CANDIDATE_PROBABILITY) {
        for (const [text, odds] of expandCharacter(character, frame)) {
          addCandidate(candidates, text, frame[index] * odds);
        }
      }
    });
    const fraction = (frameIndex + 0.5) / frames.length;
    return createGlyph(candidates, (fraction - 0.5) * length);
  });
}
