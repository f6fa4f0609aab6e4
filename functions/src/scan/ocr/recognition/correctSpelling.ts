/** Resolves doubts between Thai lookalikes and marks in favour of known words. */
import { type Glyph, isVisible } from './glyph';

export interface Lexicon {
  words: Set<string>;
  /** Every non-empty prefix of a word, the whole word included. */
  prefixes: Set<string>;
}

/** One text for each glyph of a run. A lower cost is more likely. */
interface Spelling {
  texts: string[];
  cost: number;
}

/** Costs are negative log probabilities. A word's cost favours one long word over several short ones. */
const WORD_COST = 3;
const UNKNOWN_GLYPH_COST = 2;

export function createLexicon(words: string[]): Lexicon {
  const prefixes = words.flatMap(word =>
    Array.from(word, (_, index) => word.slice(0, index + 1)),
  );
  return { words: new Set(words), prefixes: new Set(prefixes) };
}

/** Returns each word that candidates from `glyphs[index]` onwards spell after `prefix`. */
function listWords(
  glyphs: Glyph[],
  index: number,
  lexicon: Lexicon,
  prefix: Spelling = { texts: [], cost: WORD_COST },
): Spelling[] {
  if (index === glyphs.length || !isVisible(glyphs[index])) {
    return [];
  }
  const { candidates, confidence } = glyphs[index];
  return [...candidates].flatMap(([text, probability]) => {
    const spelling = {
      texts: [...prefix.texts, text],
      cost: prefix.cost + Math.log(confidence / probability),
    };
    const joinedText = spelling.texts.join('');
    // Each step must lengthen the prefix, so that the lexicon's size bounds the search.
    if (text === '' || !lexicon.prefixes.has(joinedText)) {
      return [];
    }
    const longerWords = listWords(glyphs, index + 1, lexicon, spelling);
    return lexicon.words.has(joinedText)
      ? [spelling, ...longerWords]
      : longerWords;
  });
}

/**
 * Returns the cheapest division of a line into words and unknown glyphs. A glyph
 * changes only to one of its own candidates, and only as part of a Thai word.
 */
export function correctSpelling(glyphs: Glyph[], lexicon: Lexicon): Glyph[] {
  // The element at index n is the best spelling of the first n glyphs.
  const bestSpellings: Spelling[] = [{ texts: [], cost: 0 }];
  glyphs.forEach((glyph, startIndex) => {
    const unknownGlyph = { texts: [glyph.text], cost: UNKNOWN_GLYPH_COST };
    for (const step of [
      unknownGlyph,
      ...listWords(glyphs, startIndex, lexicon),
    ]) {
      const endIndex = startIndex + step.texts.length;
      const cost = bestSpellings[startIndex].cost + step.cost;
      if (cost < (bestSpellings[endIndex]?.cost ?? Infinity)) {
        bestSpellings[endIndex] = {
          texts: [...bestSpellings[startIndex].texts, ...step.texts],
          cost,
        };
      }
    }
  });
  const { texts } = bestSpellings[glyphs.length];
  return glyphs.map((glyph, index) => ({ ...glyph, text: texts[index] }));
}
