import { isThaiGlyph, isVisible, type Glyph } from './glyph';

/** A shorter text is always doubtful: a second reading is cheap, and finds dropped letters. */
const MIN_TRUSTED_LENGTH = 12;
const MIN_LATIN_CONFIDENCE = 0.9;
/** Lower, because PP-OCR helps only if the letter is not Thai at all. */
const MIN_THAI_CONFIDENCE = 0.5;
/** A digit before a separator and another digit, or at most one character from the end of the line. */
const AMOUNT_DIGIT = /^\d([., ]\d|\D?$)/;

function isDoubtful(glyph: Glyph, index: number, glyphs: Glyph[]): boolean {
  const minConfidence = isThaiGlyph(glyph)
    ? MIN_THAI_CONFIDENCE
    : MIN_LATIN_CONFIDENCE;
  const remainingText = glyphs
    .slice(index)
    .map(({ text }) => text)
    .join('');
  return (
    (isVisible(glyph) && glyph.confidence < minConfidence) ||
    AMOUNT_DIGIT.test(remainingText)
  );
}

/**
 * Returns the range of whole words, from `start` up to `end`, that covers every
 * uncertain glyph and every amount, or null if there is none.
 */
export function findDoubtfulSpan(
  glyphs: Glyph[],
): { start: number; end: number } | null {
  if (glyphs.length < MIN_TRUSTED_LENGTH) {
    return { start: 0, end: glyphs.length };
  }
  let start = glyphs.findIndex(isDoubtful);
  let end = glyphs.findLastIndex(isDoubtful) + 1;
  if (start < 0) {
    return null;
  }
  while (start > 0 && isVisible(glyphs[start - 1])) {
    start--;
  }
  while (end < glyphs.length && isVisible(glyphs[end])) {
    end++;
  }
  return { start, end };
}
