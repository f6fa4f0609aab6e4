import { computeMean, findMaxBy } from '../statistics';

/** Probabilities by text. */
export type Candidates = Map<string, number>;

/** A recognised character; in Thai, with the marks above and below it. */
export interface Glyph {
  /** One of `candidates`: the most probable, unless the context or the lexicon prefers another. */
  text: string;
  /** The highest probability among `candidates`. */
  confidence: number;
  candidates: Candidates;
  /** The distance from the centre of the box, in box heights. */
  position: number;
}

export function createGlyph(candidates: Candidates, position: number): Glyph {
  const [text, confidence] = findMaxBy(
    [...candidates],
    ([, probability]) => probability,
  );
  return { text, confidence, candidates, position };
}

export function addCandidate(
  candidates: Candidates,
  text: string,
  probability: number,
): void {
  candidates.set(text, (candidates.get(text) ?? 0) + probability);
}

export function isVisible(glyph: Glyph): boolean {
  return glyph.text.trim() !== '';
}

export function joinGlyphs(glyphs: Glyph[]): string {
  const text = glyphs.map(glyph => glyph.text).join('');
  return text.replace(/ +/g, ' ').trim();
}

export function computeConfidence(glyphs: Glyph[]): number {
  return computeMean(glyphs.filter(isVisible).map(glyph => glyph.confidence));
}

export function isThaiGlyph(glyph: Glyph): boolean {
  return /\p{Script=Thai}/u.test(glyph.text);
}
