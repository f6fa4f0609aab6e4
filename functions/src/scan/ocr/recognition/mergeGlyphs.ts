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

/** In box heights: the distance between two readings that costs 1 point of their score. */
const MATCH_DISTANCE_SCALE = 0.4;
/** In box heights. Equal glyphs that are closer than this are one wide character, read twice. */
const MIN_GLYPH_PITCH = 0.22;
const NARROW_LETTER = /[iIl]/;
/** PP-OCR's weight in a vote, from 0 to 1. The Thai recogniser has the rest. */
const LATIN_LINE_WEIGHT = 0.6;
const THAI_LINE_WEIGHT = 0.45;
/** PP-OCR reads ฿ as $ with at most this confidence. */
const MAX_FALSE_DOLLAR_CONFIDENCE = 0.5;
/** The confidence that a glyph must exceed when the other recogniser saw nothing there. */
const MIN_LATIN_CONFIDENCE = 0.55;
const MIN_THAI_SYMBOL_CONFIDENCE = 0.5;
const MIN_THAI_LETTER_CONFIDENCE = 0.9;
const ALWAYS_ACCEPT = 0;
const ALWAYS_REJECT = 1;
/** These match three characters: a glyph between its two neighbours. */
const SEPARATOR_OR_SIGN = /\d[.,]\d|[^$][฿@][\d ]/;
/** Not a leading digit, which is usually a £ or € that the Thai recogniser lacks. */
const LETTER_OR_LAST_DIGIT = /.[a-z].|.\d\D/i;

/** Positive if both may be one printed character. Equal texts may be twice as far apart as different ones. */
function scorePair(latin: Glyph, thai: Glyph): number {
  if (isVisible(latin) !== isVisible(thai)) {
    return 0;
  }
  const distance = Math.abs(latin.position - thai.position);
  return Number(latin.text === thai.text) + 1 - distance / MATCH_DISTANCE_SCALE;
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
  // PP-OCR is the better reader of $.
  if (
    latin.text === '$' &&
    (thai.text !== '฿' || latin.confidence > MAX_FALSE_DOLLAR_CONFIDENCE)
  ) {
    return 1;
  }
  // It has no ฿ and seldom reads @, so it gets at most half of the vote against them.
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
  const context = [thai[index - 1], thai[index], thai[index + 1]]
    .map(glyph => glyph?.text[0] ?? ' ')
    .join('');
  if (thai[index].text === ' ') {
    return ALWAYS_ACCEPT;
  }
  if (!NARROW_LETTER.test(thai[index].text) && isDuplicate(thai, index)) {
    return ALWAYS_REJECT;
  }
  if (SEPARATOR_OR_SIGN.test(context)) {
    return MIN_THAI_SYMBOL_CONFIDENCE;
  }
  return LETTER_OR_LAST_DIGIT.test(context)
    ? MIN_THAI_LETTER_CONFIDENCE
    : ALWAYS_REJECT;
}

/** Interleaves, by position, the unpaired glyphs that lie between two consecutive pairs. */
function interleaveGlyphs(latin: Glyph[], thai: Glyph[]): Glyph[] {
  // The Thai recogniser reads a faint point or apostrophe as a space.
  const hasPunctuation = latin.some(glyph => /[.:']/.test(glyph.text));
  return [
    ...latin,
    ...thai.filter(glyph => !hasPunctuation || glyph.text !== ' '),
  ].sort((a, b) => a.position - b.position);
}

/**
 * Merges PP-OCR's reading of a line, `latin`, with the Thai recogniser's, `thai`.
 * A rejected glyph stays in the result with the text '', as a source of alternatives.
 */
export function mergeGlyphs(
  latin: Glyph[],
  thai: Glyph[],
  isThaiLine: boolean,
): Glyph[] {
  const unpairedLatin = latin.map(glyph =>
    addOmission(glyph, isThaiLine ? ALWAYS_REJECT : MIN_LATIN_CONFIDENCE),
  );
  const unpairedThai = isThaiLine
    ? thai
    : thai.map((glyph, index) =>
        addOmission(glyph, getMinThaiConfidence(thai, index)),
      );
  const merged: Glyph[] = [];
  let latinStart = 0;
  let thaiStart = 0;
  for (const { firstIndex, secondIndex } of matchGlyphs(latin, thai)) {
    merged.push(
      ...interleaveGlyphs(
        unpairedLatin.slice(latinStart, firstIndex),
        unpairedThai.slice(thaiStart, secondIndex),
      ),
      mergePair(latin[firstIndex], thai[secondIndex], isThaiLine),
    );
    latinStart = firstIndex + 1;
    thaiStart = secondIndex + 1;
  }
  return [
    ...merged,
    ...interleaveGlyphs(
      unpairedLatin.slice(latinStart),
      unpairedThai.slice(thaiStart),
    ),
  ];
}
