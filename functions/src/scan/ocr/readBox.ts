import { applyContext } from './applyContext';
import {
  computeConfidence,
  isThaiGlyph,
  isVisible,
  joinGlyphs,
  type Glyph,
} from './glyph';
import type { GreyImage } from './greyImage';
import { mergeGlyphs } from './mergeGlyphs';
import type { OcrModels } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import { recognizeLatin, recognizeThai } from './recognizers';
import { computeMean } from './statistics';

const POSSIBLE_AMOUNT = /\d[.,]\d|\d$/;
/** A second reading of a shorter text costs too little to save. */
const MIN_SKIPPED_LENGTH = 12;
const CERTAIN_CONFIDENCE = 0.9;
const MIN_THAI_LETTER_COUNT = 2;
const MIN_THAI_CONFIDENCE = 0.7;
/** In box heights. */
const MAX_RIVAL_DISTANCE = 0.25;

function needsSecondReading(thai: Glyph[]): boolean {
  const text = joinGlyphs(thai);
  return (
    text.length < MIN_SKIPPED_LENGTH ||
    POSSIBLE_AMOUNT.test(text) ||
    computeConfidence(thai) < CERTAIN_CONFIDENCE ||
    thai.some(
      glyph =>
        isVisible(glyph) &&
        !isThaiGlyph(glyph) &&
        glyph.confidence < CERTAIN_CONFIDENCE,
    )
  );
}

/** True if the Thai letters are more confident than what PP-OCR read at their positions. */
function isThaiLine(latin: Glyph[], thai: Glyph[]): boolean {
  const letters = thai.filter(isThaiGlyph);
  const rivalConfidences = letters.map(letter =>
    computeConfidence(
      latin.filter(
        glyph =>
          Math.abs(glyph.position - letter.position) < MAX_RIVAL_DISTANCE,
      ),
    ),
  );
  return (
    letters.length >= MIN_THAI_LETTER_COUNT &&
    computeConfidence(letters) >
      Math.max(MIN_THAI_CONFIDENCE, computeMean(rivalConfidences))
  );
}

/** Reads with the faster Thai recogniser, and also with PP-OCR for amounts and doubtful text. */
export async function readBox(
  models: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Glyph[]> {
  const thai = await recognizeThai(models, image, box);
  if (!needsSecondReading(thai)) {
    return thai;
  }
  const latin = await recognizeLatin(models, image, box);
  return applyContext(mergeGlyphs(latin, thai, isThaiLine(latin, thai)));
}
