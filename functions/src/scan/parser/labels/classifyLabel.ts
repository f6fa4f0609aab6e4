import { distance } from 'fastest-levenshtein';
import { foldText, LEADING_QUANTITY } from '../text';
import type { LabelKind, TermKind } from './labelKind';
import { VOCABULARIES } from './vocabulary';

interface Term {
  text: string;
  kinds: TermKind[];
  /** The number of misread characters that a match may contain. */
  maxErrorCount: number;
  /** What a match must span. Short terms occur by chance inside words and names. */
  scope: 'anywhere' | 'word' | 'label';
}

/** The best way to cover the start of a label with terms. */
interface Cover {
  kinds: TermKind[];
  coveredLength: number;
  score: number;
}

/** The shortest terms that tolerate one and two misread characters. */
const FUZZY_TERM_LENGTHS = [5, 9];
/** A term scores its length less these, so `subtotal` beats `subt` or `total`. */
const ERROR_PENALTY = 2;
const TERM_PENALTY = 0.5;
/** Terms must explain this share of a label's letters, or it may be a name such as `Beef Tips`. */
const MIN_COVERAGE = 0.7;
/** Letters, with the digits that OCR puts inside words such as `T0TAL`. */
const WORD = /[\p{L}\p{M}]+(?:[015][\p{L}\p{M}]+)*/gu;

const TERMS_BY_INITIAL = indexTerms();

/** Returns every kind that the words of `label` suggest, in their order; never an empty list. */
export function classifyLabel(label: string): LabelKind[] {
  // OCR drops and inserts spaces, so terms are matched in the joined words.
  let text = '';
  const boundaries = new Set([0]);
  for (const word of label.match(WORD) ?? []) {
    text += foldText(word);
    boundaries.add(text.length);
  }
  const cover = coverWithTerms(text, boundaries);
  const kinds: LabelKind[] = [...cover.kinds];
  if (
    cover.coveredLength < MIN_COVERAGE * text.length ||
    (kinds.length > 0 && LEADING_QUANTITY.test(label))
  ) {
    kinds.push('name');
  }
  return kinds.length === 0 ? ['blank'] : [...new Set(kinds)];
}

/** Indexes each term by its first two characters, since OCR may have misread or lost the first. */
function indexTerms(): Map<string, Term[]> {
  const kindsByText = new Map<string, TermKind[]>();
  for (const [kind, list] of VOCABULARIES.flatMap(vocabulary =>
    Object.entries(vocabulary),
  )) {
    for (const text of list.split(',').map(foldText)) {
      const kinds = kindsByText.get(text) ?? [];
      kindsByText.set(
        text,
        kind === 'filler' ? kinds : [...kinds, kind as TermKind],
      );
    }
  }
  const index = new Map<string, Term[]>();
  for (const [text, kinds] of kindsByText) {
    const term = createTerm(text, kinds);
    for (const initial of new Set(
      text.slice(0, term.maxErrorCount === 0 ? 1 : 2),
    )) {
      index.set(initial, [...(index.get(initial) ?? []), term]);
    }
  }
  return index;
}

function createTerm(text: string, kinds: TermKind[]): Term {
  const maxErrorCount = FUZZY_TERM_LENGTHS.filter(
    length => text.length >= length,
  ).length;
  return { text, kinds, maxErrorCount, scope: getScope(text, kinds) };
}

function getScope(text: string, kinds: TermKind[]): Term['scope'] {
  if (/^[a-z]{1,2}$/.test(text) && kinds.length > 0) {
    return 'label';
  }
  return /^(?:[a-z]{1,4}|[ก-ไ]{1,2})$/.test(text) ? 'word' : 'anywhere';
}

/** Finds the best set of terms that do not overlap, by dynamic programming over end indexes. */
function coverWithTerms(text: string, boundaries: Set<number>): Cover {
  const covers: Cover[] = [{ kinds: [], coveredLength: 0, score: 0 }];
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
      for (const term of TERMS_BY_INITIAL.get(initial) ?? []) {
        const match = matchTerm(term, text, startIndex, boundaries);
        if (match) {
          offerCover(match.endIndex, {
            kinds: [...cover.kinds, ...term.kinds],
            coveredLength: cover.coveredLength + match.endIndex - startIndex,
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

/** Matches `term` exactly anywhere, or approximately at the start of a word. */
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
  if (term.maxErrorCount === 0 || !boundaries.has(startIndex)) {
    return null;
  }
  const wordEnd = [exactEnd, exactEnd - 1, exactEnd + 1].find(index =>
    boundaries.has(index),
  );
  // Thai has no spaces between words. In Latin text, `chick` in `chicken` is not a misread `check`.
  if (
    wordEnd === undefined &&
    term.maxErrorCount === 1 &&
    /[a-z]/.test(term.text)
  ) {
    return null;
  }
  const endIndex = wordEnd ?? exactEnd;
  const errorCount = distance(term.text, text.slice(startIndex, endIndex));
  return endIndex <= text.length && errorCount <= term.maxErrorCount
    ? { endIndex, errorCount }
    : null;
}
