import { foldText } from '../text';
import type { TermKind, Vocabulary } from './labelKind';
import { VOCABULARIES, WHOLE_LABELS } from './vocabulary';

/** A vocabulary entry, prepared for matching. */
export interface Term {
  /** In the form that `foldText` returns. */
  text: string;
  /** Empty for a filler. */
  kinds: TermKind[];
  /** The number of misread characters that a match may contain. */
  maxErrorCount: number;
  /** What a match must span. */
  scope: 'anywhere' | 'word' | 'label';
}

/** The shortest terms that tolerate one and two misread characters. */
const FUZZY_TERM_LENGTHS = [5, 9];
/** Terms this short occur by chance inside other words. */
const SHORT_TERM = /^(?:[a-z]{1,4}|[ก-ไ]{1,2})$/;

const TERMS_BY_INITIAL = indexTerms([
  ...listTerms(VOCABULARIES),
  ...listTerms([WHOLE_LABELS]).map((term): Term => ({
    ...term,
    maxErrorCount: 0,
    scope: 'label',
  })),
]);

/** Returns the terms that start with `character`, or that would if OCR lost their first one. */
export function findTermsByInitial(character: string): Term[] {
  return TERMS_BY_INITIAL.get(character) ?? [];
}

function listTerms(vocabularies: Vocabulary[]): Term[] {
  const kindsByText = new Map<string, TermKind[]>();
  for (const [kind, list] of vocabularies.flatMap(vocabulary =>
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
  return [...kindsByText].map(([text, kinds]) => ({
    text,
    kinds,
    maxErrorCount: FUZZY_TERM_LENGTHS.filter(length => text.length >= length)
      .length,
    scope: SHORT_TERM.test(text) ? 'word' : 'anywhere',
  }));
}

function indexTerms(terms: Term[]): Map<string, Term[]> {
  const index = new Map<string, Term[]>();
  for (const term of terms) {
    for (const initial of new Set(
      term.text.slice(0, term.maxErrorCount === 0 ? 1 : 2),
    )) {
      index.set(initial, [...(index.get(initial) ?? []), term]);
    }
  }
  return index;
}
