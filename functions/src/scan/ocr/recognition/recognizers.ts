import { cropBox } from '../image/cropBox';
import { decodeFrames, splitFrames } from './decodeFrames';
import type { Candidates, Glyph } from './glyph';
import type { GreyImage } from '../image/greyImage';
import type { OcrModels } from '../models/ocrModels';
import type { OrientedBox } from '../orientedBox';

/** How a recogniser expects a line of text to be cropped. */
interface LineFormat {
  /** The input's height, and its width for each box height, in pixels. */
  height: number;
  widthPerBoxHeight: number;
  /** The height of the crop, in box heights. */
  heightScale: number;
}

const LATIN_FORMAT = { height: 48, widthPerBoxHeight: 48, heightScale: 1 };
const THAI_FORMAT = { height: 40, widthPerBoxHeight: 42, heightScale: 1.1 };
/** In box heights. */
const SIDE_MARGIN = 0.1;
/**
 * In box heights: the median distance by which the Thai recogniser places a
 * character to the right of where PP-OCR does. Measure it again after retraining.
 */
const THAI_POSITION_OFFSET = 0.1;
/** In pixels. */
const WIDTH_MULTIPLE = 8;
const MAX_WIDTH = 2400;

const THAI_CONSONANT = /[ก-ฮ]/;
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

/** The project's recogniser, which reads Thai and ASCII. */
export async function recognizeThai(
  { thaiRecognizer, thaiAlphabet: { bases, vowels, tones } }: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Glyph[]> {
  const output = await thaiRecognizer(cropLine(image, box, THAI_FORMAT));
  const frames = splitFrames(
    output,
    bases.length + vowels.length + tones.length,
  );
  const glyphs = decodeFrames(
    frames,
    bases,
    getCropLength(box),
    (base, frame) => {
      const unmarked = new Map([[base, 1]]);
      if (!THAI_CONSONANT.test(base)) {
        return unmarked;
      }
      const withVowels = appendMarks(
        unmarked,
        vowels,
        frame.subarray(bases.length, -tones.length),
      );
      return appendMarks(withVowels, tones, frame.subarray(-tones.length));
    },
  );
  return glyphs.map(glyph => ({
    ...glyph,
    position: glyph.position - THAI_POSITION_OFFSET,
  }));
}
