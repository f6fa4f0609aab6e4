import { distance } from 'fastest-levenshtein';
import { foldText, LEADING_QUANTITY } from '../text';
import type { LabelKind, TermKind } from './labelKind';
import { findTermsByInitial, type Term } from './terms';

/** The best way to cover the start of a label with terms. */
interface Cover {
  kinds: TermKind[];
  coveredLength: number;
  errorCount: number;
  score: number;
}

/** A term scores its length less these, so `subtotal` beats `subt` or `total`. */
const ERROR_PENALTY = 2;
const TERM_PENALTY = 0.5;
/** Terms must explain this share of a label's letters, or it may be a name such as `Beef Tips`. */
const MIN_COVERAGE = 0.7;
/** A label that is this far from its terms may be another word, as `rice` is for `price`. */
const MAX_ERROR_RATE = 0.15;
/** Bounds the matching time. Longer text is a name or a sentence. */
const MAX_LABEL_LENGTH = 48;
/** Letters, with the digits that OCR puts inside words such as `T0TAL`. */
const WORD = /[\p{L}\p{M}]+(?:[015][\p{L}\p{M}]+)*/gu;

/** Returns every kind that the words of `label` suggest, in their order; never an empty list. */
export function classifyLabel(label: string): LabelKind[] {
  // OCR drops and inserts spaces, so terms are matched in the joined words.
  let text = '';
  const boundaries = new Set([0]);
  for (const word of label.match(WORD) ?? []) {
    text += foldText(word);
    boundaries.add(text.length);
  }
  const cover = coverWithTerms(text.slice(0, MAX_LABEL_LENGTH), boundaries);
  const kinds: LabelKind[] = [...cover.kinds];
  // `Total VAT` is the tax, but `Total (VAT incl.)` and the near miss `Total Bat` may be the total.
  if (
    text.includes('total') &&
    !kinds.includes('subtotal') &&
    (cover.errorCount > 0 || /\binc/i.test(label))
  ) {
    kinds.push('total');
  }
  const mayBeName =
    cover.coveredLength - cover.errorCount < MIN_COVERAGE * text.length ||
    (cover.errorCount > 0 &&
      cover.errorCount >= MAX_ERROR_RATE * text.length) ||
    (kinds.length > 0 && LEADING_QUANTITY.test(label));
  if (mayBeName) {
    kinds.push('name');
  }
  return kinds.length === 0 ? ['blank'] : [...new Set(kinds)];
}

/** Finds the best set of terms that do not overlap, by dynamic programming over end indexes. */
function coverWithTerms(text: string, boundaries: Set<number>): Cover {
  const covers: Cover[] = [
    { kinds: [], coveredLength: 0, errorCount: 0, score: 0 },
  ];
  const offerCover = (endIndex: number, cover: Cover): void => {
    if (cover.score > (covers[endIndex]?.score ?? -1)) {
      covers[endIndex] = cover;
    }
  };
  for (let startIndex = 0; startIndex < text.length; startIndex++) {
    const cover = covers[startIndex];
    offerCover(startIndex + 1, cover);
    const initials = text.slice(
      startIndex,
      startIndex + (boundaries.has(startIndex) ? 2 : 1),
    );
    for (const initial of initials) {
      for (const term of findTermsByInitial(initial)) {
        const match = matchTerm(term, text, startIndex, boundaries);
        if (match) {
          offerCover(match.endIndex, {
            kinds: [...cover.kinds, ...term.kinds],
            coveredLength: cover.coveredLength + match.endIndex - startIndex,
            errorCount: cover.errorCount + match.errorCount,
            score:
              cover.score +
              term.text.length -
              ERROR_PENALTY * match.errorCount -
              TERM_PENALTY,
          });
        }
      }
    }
  }
  return covers[text.length];
}

/** Matches `term` at `startIndex`, exactly or with its allowed number of errors. */
function matchTerm(
  term: Term,
  text: string,
  startIndex: number,
  boundaries: Set<number>,
): { endIndex: number; errorCount: number } | null {
  const exactEnd = startIndex + term.text.length;
  if (text.startsWith(term.text, startIndex)) {
    const isWord = boundaries.has(startIndex) && boundaries.has(exactEnd);
    const isInScope = {
      anywhere: true,
      word: isWord,
      label: text === term.text,
    }[term.scope];
    return isInScope ? { endIndex: exactEnd, errorCount: 0 } : null;
  }
  if (term.maxErrorCount === 0) {
    return null;
  }
  const wordEnd = [exactEnd, exactEnd - 1, exactEnd + 1].find(index =>
    boundaries.has(index),
  );
  // Thai has no spaces between words. In Latin text, `chick` in `chicken` is not a misread `check`.
  const isDelimited =
    boundaries.has(startIndex) &&
    (wordEnd !== undefined || term.maxErrorCount > 1);
  if (!isDelimited && /^[a-z]/.test(term.text)) {
    return null;
  }
  const endIndex = wordEnd ?? exactEnd;
  const errorCount = distance(term.text, text.slice(startIndex, endIndex));
  return endIndex <= text.length && errorCount <= term.maxErrorCount
    ? { endIndex, errorCount }
    : null;
}
