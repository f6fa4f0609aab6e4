import { cropBox } from '../image/cropBox';
import type { GreyImage } from '../image/greyImage';
import type { OcrModels, ThaiAlphabet } from '../models/ocrModels';
import type { OrientedBox } from '../orientedBox';
import { decodeFrames, splitFrames } from './decodeFrames';
import type { Candidates, Glyph } from './glyph';

/** How a recogniser expects a line of text to be cropped. */
interface LineFormat {
  /** The input's height, and its width for each box height, in pixels. */
  height: number;
  widthPerBoxHeight: number;
  /** The height of the crop, in box heights. */
  heightScale: number;
}

const LATIN_FORMAT: LineFormat = {
  height: 48,
  widthPerBoxHeight: 48,
  heightScale: 1,
};
const THAI_FORMAT: LineFormat = {
  height: 40,
  widthPerBoxHeight: 42,
  heightScale: 1.1,
};
/** In box heights: added at each end, so that the crop does not cut a character. */
const SIDE_MARGIN = 0.1;
/**
 * In box heights: the median distance by which the Thai recogniser places a
 * character to the right of where PP-OCR does. Measure it again after retraining.
 */
const THAI_POSITION_OFFSET = 0.08;
/** In pixels: the width of one PP-OCR frame. */
const WIDTH_MULTIPLE = 8;
/** In pixels. A longer line is compressed, which bounds its time and memory. */
const MAX_WIDTH = 2400;

/** Only a consonant carries vowel and tone marks. */
const THAI_CONSONANT = /[ก-ฮ]/;
/** A combination of marks with lower odds against the best one is not a candidate. */
const MIN_MARK_ODDS = 0.003;

/** Returns the length of the crop in box heights. */
function getCropLength(box: OrientedBox): number {
  return box.width / box.height + 2 * SIDE_MARGIN;
}

function cropLine(
  image: GreyImage,
  box: OrientedBox,
  format: LineFormat,
): GreyImage {
  const length = getCropLength(box);
  const width = Math.min(MAX_WIDTH, length * format.widthPerBoxHeight);
  return cropBox(
    image,
    {
      ...box,
      width: length * box.height,
      height: format.heightScale * box.height,
    },
    WIDTH_MULTIPLE * Math.ceil(width / WIDTH_MULTIPLE),
    format.height,
  );
}

/** PP-OCR: the better reader of digits, but it knows no Thai and drops spaces. */
export async function recognizeLatin(
  { latinRecognizer, latinAlphabet }: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Glyph[]> {
  const output = await latinRecognizer(cropLine(image, box, LATIN_FORMAT));
  const frames = splitFrames(output, latinAlphabet.length);
  return decodeFrames(frames, latinAlphabet, getCropLength(box));
}

/** Extends each text with each plausible mark, and scales its odds by that mark's against the best. */
function appendMarks(
  texts: Candidates,
  marks: string[],
  probabilities: Float32Array,
): Candidates {
  const maxProbability = Math.max(...probabilities);
  const markedTexts = [...texts].flatMap(([text, odds]) =>
    marks.map(
      (mark, index) =>
        [text + mark, (odds * probabilities[index]) / maxProbability] as const,
    ),
  );
  return new Map(markedTexts.filter(([, odds]) => odds >= MIN_MARK_ODDS));
}

/** Returns `base` with each plausible combination of the marks whose probabilities end `frame`. */
function expandThaiBase(
  base: string,
  frame: Float32Array,
  { bases, vowels, tones }: ThaiAlphabet,
): Candidates {
  const unmarked = new Map([[base, 1]]);
  if (!THAI_CONSONANT.test(base)) {
    return unmarked;
  }
  const vowelProbabilities = frame.subarray(bases.length, -tones.length);
  const toneProbabilities = frame.subarray(-tones.length);
  const withVowels = appendMarks(unmarked, vowels, vowelProbabilities);
  return appendMarks(withVowels, tones, toneProbabilities);
}

/** The project's recogniser, which reads Thai and ASCII. */
export async function recognizeThai(
  { thaiRecognizer, thaiAlphabet }: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Glyph[]> {
  const { bases, vowels, tones } = thaiAlphabet;
  const output = await thaiRecognizer(cropLine(image, box, THAI_FORMAT));
  const frames = splitFrames(
    output,
    bases.length + vowels.length + tones.length,
  );
  const glyphs = decodeFrames(
    frames,
    bases,
    getCropLength(box),
    (base, frame) => expandThaiBase(base, frame, thaiAlphabet),
  );
  return glyphs.map(glyph => ({
    ...glyph,
    position: glyph.position - THAI_POSITION_OFFSET,
  }));
}
