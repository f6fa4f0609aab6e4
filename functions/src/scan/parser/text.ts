import { convertThaiDigits } from '../../../../src/domain/decimal';

/** Characters that OCR confuses. Each is folded to the first of its group. */
const LOOKALIKE_GROUPS = [
  'o0',
  'li1',
  's5',
  'vu',
  'ดตค',
  'ชซ',
  'ยฮธ',
  'บป',
  'ทฑห',
];
const FOLDED_CHARACTERS = new Map(
  LOOKALIKE_GROUPS.flatMap(group =>
    [...group].map(character => [character, group[0]] as const),
  ),
);

/** ๆ repeats the word before it, so at the start of a name it is a misread quantity of 1. */
const LEADING_REPETITION_MARK = /^ๆ/;
export const LEADING_QUANTITY = /^\d{1,2}\s*\p{L}/u;

/** Converts Thai and full-width digits, dashes and white space to their ASCII forms. */
export function normalizeText(text: string): string {
  return (
    convertThaiDigits(text.normalize('NFKC'))
      // NFKC decomposes the Thai vowel sara am into two characters.
      .replace(/\u0e4d\u0e32/g, '\u0e33')
      .replace(/[−–—]/g, '-')
      .replace(/[\s\p{C}]+/gu, ' ')
      .trim()
  );
}

/** Returns a form for comparison: no case, accents, Thai marks, punctuation or lookalikes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/./g, character => FOLDED_CHARACTERS.get(character) ?? character);
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}

/** Repairs digits read inside words, trims decoration and cuts to `maxLength`. */
export function cleanName(text: string, maxLength: number): string {
  return text
    .replace(/(?<=[A-Z]{2})0+(?=[A-Z])|(?<=[A-Z])0(?=[A-Z]{2})/g, zeros =>
      'O'.repeat(zeros.length),
    )
    .replace(/(?<=[A-Za-z])0(?=[a-z]{2})/g, 'o')
    .replace(/(?<=[a-z])1(?=[a-z]{2})|(?<=[a-z]l)1(?![\d.,/])/g, 'l')
    .replace(/\s+/g, ' ')
    .replace(LEADING_REPETITION_MARK, '')
    .replace(/^[^\p{L}\d(#@+]+|[^\p{L}\p{M}\d).%!+"]+$/gu, '')
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}
