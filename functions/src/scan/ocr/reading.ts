import { computeMean } from './statistics';

export interface Glyph {
  text: string;
  confidence: number;
  /** The distance from the left edge of the box, in box heights. */
  position: number;
}

/** One recogniser's result for one box. */
export interface Reading {
  text: string;
  /** The mean confidence of the visible glyphs. */
  confidence: number;
  glyphs: Glyph[];
}

export function createReading(glyphs: Glyph[]): Reading {
  const text = glyphs.map(glyph => glyph.text).join('');
  const visibleGlyphs = glyphs.filter(glyph => glyph.text !== ' ');
  return {
    text: text.replace(/ +/g, ' ').trim(),
    confidence: computeMean(visibleGlyphs.map(glyph => glyph.confidence)),
    glyphs,
  };
}
