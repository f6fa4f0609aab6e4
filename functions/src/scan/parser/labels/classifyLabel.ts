import { distance } from 'fastest-levenshtein';
import { foldText } from '../text';
import type { LabelKind, TermKind } from './labelKind';
import { VOCABULARIES } from './vocabulary';

interface Term {
  text: string;
  kinds: TermKind[];
  /** The number of misread characters that a match may contain. */
  maxErrorCount: number;
  /** True for a short Latin term, which would occur by chance inside other words. */
  isWholeWord: boolean;
}

interface TermMatch {
  term: Term;
  startIndex: number;
  endIndex: number;
  errorCount: number;
}

/** The shortest terms that tolerate one and two misread characters. */
const FUZZY_TERM_LENGTHS = [5, 9];
/** Terms must explain this share of a label's letters, or it may be a name such as `Beef Tips`. */
const MIN_COVERAGE = 0.7;
/** Letters, with the digits that OCR puts inside words such as `T0TAL`. */
const WORD = /[\p{L}\p{M}]+(?:[015][\p{L}\p{M}]+)*/gu;
const LEADING_QUANTITY = /^\d{1,2}\s*\p{L}/u;

const TERMS = compileTerms();

/** Returns every kind that the words of `label` suggest; never an empty list. */
export function classifyLabel(label: string): LabelKind[] {
  const words = (label.match(WORD) ?? []).map(foldText);
  const text = words.join('');
  const boundaries = [0];
  words.forEach((word, index) =>
    boundaries.push(boundaries[index] + word.length),
  );

  const matches = selectMatches(
    TERMS.flatMap(term => findMatch(term, text, boundaries) ?? []),
  );
  const kinds: LabelKind[] = matches.flatMap(({ term }) => term.kinds);
  const matchedLength = matches.reduce(
    (sum, match) => sum + match.endIndex - match.startIndex,
    0,
  );
  if (
    matchedLength < MIN_COVERAGE * text.length ||
    (kinds.length > 0 && LEADING_QUANTITY.test(label))
  ) {
    kinds.push('name');
  }
  return kinds.length === 0 ? ['blank'] : [...new Set(kinds)];
}

function compileTerms(): Term[] {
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
  return [...kindsByText].map(([text, kinds]) => {
    const maxErrorCount = FUZZY_TERM_LENGTHS.filter(
      length => text.length >= length,
    ).length;
    return {
      text,
      kinds,
      maxErrorCount,
      isWholeWord: maxErrorCount === 0 && /^[a-z]+$/.test(text),
    };
  });
}

/** Finds `term` in `text` exactly, or else approximately from the start of a word. */
function findMatch(
  term: Term,
  text: string,
  boundaries: number[],
): TermMatch | null {
  const { length } = term.text;
  const exactIndex = term.isWholeWord
    ? (boundaries.find(
        index =>
          text.startsWith(term.text, index) &&
          boundaries.includes(index + length),
      ) ?? -1)
    : text.indexOf(term.text);
  if (exactIndex >= 0) {
    return {
      term,
      startIndex: exactIndex,
      endIndex: exactIndex + length,
      errorCount: 0,
    };
  }
  if (term.maxErrorCount === 0) {
    return null;
  }
  for (const startIndex of boundaries) {
    const endIndex =
      boundaries.find(index => Math.abs(index - startIndex - length) <= 1) ??
      startIndex + length;
    if (endIndex > text.length) {
      break;
    }
    const errorCount = distance(term.text, text.slice(startIndex, endIndex));
    if (errorCount <= term.maxErrorCount) {
      return { term, startIndex, endIndex, errorCount };
    }
  }
  return null;
}

/** Among overlapping matches keeps the longest and most exact: `subtotal` hides `total`. */
function selectMatches(matches: TermMatch[]): TermMatch[] {
  const getStrength = (match: TermMatch): number =>
    match.term.text.length - 1.5 * match.errorCount;
  const selected: TermMatch[] = [];
  for (const match of matches.sort(
    (first, second) => getStrength(second) - getStrength(first),
  )) {
    if (
      selected.every(
        other =>
          other.endIndex <= match.startIndex ||
          match.endIndex <= other.startIndex,
      )
    ) {
      selected.push(match);
    }
  }
  return selected;
}
