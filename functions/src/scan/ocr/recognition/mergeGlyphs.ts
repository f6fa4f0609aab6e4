/** The two recognisers make different mistakes, so they vote on each character. */
import { findBestMatching, type Match } from '../findBestMatching';
import {
  addCandidate,
  createGlyph,
  isThaiGlyph,
  isVisible,
  type Candidates,
  type Glyph,
} from './glyph';

/** In box heights. */
const MAX_MATCH_DISTANCE = 0.4;
/** In box heights. Equal glyphs that are closer than this are one wide character, read twice. */
const MIN_GLYPH_PITCH = 0.22;
/** PP-OCR's share of a vote. */
const LATIN_LINE_WEIGHT = 0.6;
const THAI_LINE_WEIGHT = 0.45;
/** The confidence that a glyph needs when the other recogniser saw nothing there. */
const MIN_LATIN_CONFIDENCE = 0.55;
const MIN_THAI_SYMBOL_CONFIDENCE = 0.5;
const MIN_THAI_LETTER_CONFIDENCE = 0.9;
/** These match a character between its two neighbours. */
const SEPARATOR_OR_SIGN = /\d[.,]\d|[^$][฿@][\d ]/;
/** Not a leading digit, which is usually a £ or € that the Thai recogniser lacks. */
const LETTER_OR_LAST_DIGIT = /.[a-z].|.\d\D/i;

function scorePair(latin: Glyph, thai: Glyph): number {
  if (isVisible(latin) !== isVisible(thai)) {
    return 0;
  }
  const distance = Math.abs(latin.position - thai.position);
  return Number(latin.text === thai.text) + 1 - distance / MAX_MATCH_DISTANCE;
}

function matchGlyphs(latin: Glyph[], thai: Glyph[]): Match[] {
  const candidates = latin.flatMap((first, firstIndex) =>
    thai
      .map((second, secondIndex) => ({
        firstIndex,
        secondIndex,
        score: scorePair(first, second),
      }))
      .filter(match => match.score > 0),
  );
  return findBestMatching(candidates, match => match.score);
}

function getLatinWeight(
  latin: Glyph,
  thai: Glyph,
  isThaiLine: boolean,
): number {
  if (isThaiGlyph(thai)) {
    return isThaiLine ? 0 : 1;
  }
  // PP-OCR has no ฿ and seldom reads @, but it knows $ better.
  if (latin.text === '$' && (thai.text !== '฿' || latin.confidence > 0.5)) {
    return 1;
  }
  if (/[฿@]/.test(thai.text)) {
    return latin.confidence / 2;
  }
  return isThaiLine ? THAI_LINE_WEIGHT : LATIN_LINE_WEIGHT;
}

function mergePair(latin: Glyph, thai: Glyph, isThaiLine: boolean): Glyph {
  const weight = getLatinWeight(latin, thai, isThaiLine);
  const candidates: Candidates = new Map();
  latin.candidates.forEach((probability, text) =>
    addCandidate(candidates, text, probability * weight),
  );
  thai.candidates.forEach((probability, text) =>
    addCandidate(candidates, text, probability * (1 - weight)),
  );
  return createGlyph(candidates, latin.position);
}

/** Adds "no character" as a candidate, which wins unless the glyph exceeds `minConfidence`. */
function addOmission(glyph: Glyph, minConfidence: number): Glyph {
  return createGlyph(
    new Map([['', minConfidence], ...glyph.candidates]),
    glyph.position,
  );
}

function isDuplicate(glyphs: Glyph[], index: number): boolean {
  const { text, position } = glyphs[index];
  return [glyphs[index - 1], glyphs[index + 1]].some(
    neighbor =>
      neighbor?.text === text &&
      Math.abs(neighbor.position - position) < MIN_GLYPH_PITCH,
  );
}

/** Returns the confidence that `thai[index]` needs in a Latin line where PP-OCR saw nothing. */
function getMinThaiConfidence(thai: Glyph[], index: number): number {
  const context = [index - 1, index, index + 1]
    .map(at => thai[at]?.text[0] ?? ' ')
    .join('');
  if (thai[index].text === ' ') {
    return 0;
  }
  if (isDuplicate(thai, index)) {
    return 1;
  }
  if (SEPARATOR_OR_SIGN.test(context)) {
    return MIN_THAI_SYMBOL_CONFIDENCE;
  }
  return LETTER_OR_LAST_DIGIT.test(context) ? MIN_THAI_LETTER_CONFIDENCE : 1;
}

/** A rejected glyph stays in the result with the text '', as a source of alternatives. */
export function mergeGlyphs(
  latin: Glyph[],
  thai: Glyph[],
  isThaiLine: boolean,
): Glyph[] {
  const unpairedLatin = latin.map(glyph =>
    addOmission(glyph, isThaiLine ? 1 : MIN_LATIN_CONFIDENCE),
  );
  const unpairedThai = isThaiLine
    ? thai
    : thai.map((glyph, index) =>
        addOmission(glyph, getMinThaiConfidence(thai, index)),
      );
  const merged: Glyph[] = [];
  let latinStart = 0;
  let thaiStart = 0;

  function appendUnpaired(latinEnd?: number, thaiEnd?: number): void {
    const latinGlyphs = unpairedLatin.slice(latinStart, latinEnd);
    // The Thai recogniser reads a faint point or apostrophe as a space.
    const hasPunctuation = latinGlyphs.some(glyph => /[.:']/.test(glyph.text));
    const thaiGlyphs = unpairedThai
      .slice(thaiStart, thaiEnd)
      .filter(glyph => !hasPunctuation || glyph.text !== ' ');
    merged.push(
      ...[...latinGlyphs, ...thaiGlyphs].sort(
        (a, b) => a.position - b.position,
      ),
    );
  }

  for (const { firstIndex, secondIndex } of matchGlyphs(latin, thai)) {
    appendUnpaired(firstIndex, secondIndex);
    merged.push(mergePair(latin[firstIndex], thai[secondIndex], isThaiLine));
    latinStart = firstIndex + 1;
    thaiStart = secondIndex + 1;
  }
  appendUnpaired();
  return merged;
}
