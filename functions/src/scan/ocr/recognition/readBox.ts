import type { GreyImage } from '../image/greyImage';
import type { OcrModels } from '../models/ocrModels';
import { sliceBox, type OrientedBox } from '../orientedBox';
import { computeMean } from '../statistics';
import { applyContext } from './applyContext';
import { findDoubtfulSpan } from './findDoubtfulSpan';
import { computeConfidence, isThaiGlyph, type Glyph } from './glyph';
import { mergeGlyphs } from './mergeGlyphs';
import { recognizeLatin, recognizeThai } from './recognizers';

/** A single Thai letter is more often a misread digit or Latin letter. */
const MIN_THAI_LETTER_COUNT = 2;
const MIN_THAI_CONFIDENCE = 0.5;
/** In box heights. Closer glyphs of the two recognisers are readings of the same character. */
const MAX_OVERLAP_DISTANCE = 0.25;

/** True if the Thai letters are more confident than what PP-OCR read at their positions. */
function isThaiLine(latin: Glyph[], thai: Glyph[]): boolean {
  const letters = thai.filter(isThaiGlyph);
  const latinConfidences = letters.map(letter =>
    computeConfidence(
      latin.filter(
        glyph =>
          Math.abs(glyph.position - letter.position) < MAX_OVERLAP_DISTANCE,
      ),
    ),
  );
  return (
    letters.length >= MIN_THAI_LETTER_COUNT &&
    computeConfidence(letters) >
      Math.max(MIN_THAI_CONFIDENCE, computeMean(latinConfidences))
  );
}

/** Reads with the faster Thai recogniser, then has PP-OCR vote on amounts and doubtful words. */
export async function readBox(
  models: OcrModels,
  image: GreyImage,
  box: OrientedBox,
): Promise<Glyph[]> {
  const glyphs = await recognizeThai(models, image, box);
  const span = findDoubtfulSpan(glyphs);
  if (!span) {
    return glyphs;
  }
  // The crop extends to the space on each side of the span, or to the end of the box.
  const halfLength = box.width / box.height / 2;
  const left = glyphs[span.start - 1]?.position ?? -halfLength;
  const right = glyphs[span.end]?.position ?? halfLength;
  const spanBox = sliceBox(box, left * box.height, right * box.height);
  const latin = (await recognizeLatin(models, image, spanBox)).map(glyph => ({
    ...glyph,
    position: glyph.position + (left + right) / 2,
  }));
  const thai = glyphs.slice(span.start, span.end);
  const merged = mergeGlyphs(latin, thai, isThaiLine(latin, glyphs));
  return applyContext(glyphs.toSpliced(span.start, thai.length, ...merged));
}
