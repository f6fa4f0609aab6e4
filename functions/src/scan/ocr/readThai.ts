import { cropBox } from './cropBox';
import { decodeFrames, findMaxIndex, splitFrames } from './decodeFrames';
import type { GreyImage } from './greyImage';
import type { OcrModels, ThaiAlphabet } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import { createReading, type Reading } from './reading';

const THAI_HEIGHT = 40;
const THAI_STRETCH = 1.15;
const THAI_MARGIN = 0.1;
const THAI_HEIGHT_SCALE = 1.1;
const CONSONANT_PATTERN = /[ก-ฮ]/;

function decodeMarks(
  frame: Float32Array,
  { bases, vowels, tones }: ThaiAlphabet,
): string {
  const vowelIndex = findMaxIndex(frame.subarray(bases.length, -tones.length));
  const toneIndex = findMaxIndex(frame.subarray(-tones.length));
  return vowels[vowelIndex] + tones[toneIndex];
}

export async function readThai(
  { thaiRecognizer, thaiAlphabet }: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Reading> {
  const { bases, vowels, tones } = thaiAlphabet;
  const area = {
    ...box,
    width: box.width + 2 * THAI_MARGIN * box.height,
    height: box.height * THAI_HEIGHT_SCALE,
  };
  const width = Math.max(
    16,
    Math.min(
      2400,
      Math.round((THAI_HEIGHT * THAI_STRETCH * area.width) / area.height),
    ),
  );
  const frames = splitFrames(
    await thaiRecognizer(cropBox(image, area, width, THAI_HEIGHT)),
    bases.length + vowels.length + tones.length,
  );
  const baseFrames = frames.map(frame => frame.subarray(0, bases.length));
  return createReading(
    decodeFrames(baseFrames).map(({ classIndex, frameIndex, confidence }) => {
      const base = bases[classIndex];
      const marks = CONSONANT_PATTERN.test(base)
        ? decodeMarks(frames[frameIndex], thaiAlphabet)
        : '';
      const position =
        (((frameIndex + 0.5) / frames.length) * area.width) / box.height -
        THAI_MARGIN;
      return { text: base + marks, confidence, position };
    }),
  );
}
