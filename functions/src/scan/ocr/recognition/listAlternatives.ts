import { joinGlyphs, type Glyph } from './glyph';

/** Each alternative is another chance for the parser to balance a bill by coincidence. */
const MAX_ALTERNATIVE_COUNT = 3;
const MIN_PROBABILITY = 0.02;

function isNumericChange(text: string, replacement: string): boolean {
  return (
    replacement !== text &&
    (/\d/.test(text + replacement) ||
      (!/[.,]/.test(text) && /[.,]/.test(replacement)))
  );
}

/** Returns the likeliest other texts of a box that differ in one digit or add a decimal separator. */
export function listAlternatives(glyphs: Glyph[]): string[] {
  return glyphs
    .flatMap((glyph, index) =>
      [...glyph.candidates]
        .filter(
          ([text, probability]) =>
            probability >= MIN_PROBABILITY && isNumericChange(glyph.text, text),
        )
        .map(([text, probability]) => ({
          text: joinGlyphs(glyphs.with(index, { ...glyph, text })),
          odds: probability / glyph.confidence,
        })),
    )
    .sort((a, b) => b.odds - a.odds)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(alternative => alternative.text);
}
