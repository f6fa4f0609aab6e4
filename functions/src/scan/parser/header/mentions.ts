/** Finds the merchant's name where the rest of the receipt repeats it. */
import { distance } from 'fastest-levenshtein';
import { foldText } from '../text';
import { GREETING, isPlausibleName } from './headerText';
import { extractTradingName } from './merchantName';

const DOMAIN_NAME = /([a-z][a-z\d-]{3,})\.(?:com?|net|org|de|fr|nl|ch|ca)\b/i;
/** Marks the address of a mail provider, a social network, a survey or the till's maker. */
const THIRD_PARTY =
  /[gt]mail|yahoo|outlook|facebook|instagram|twitter|yelp|survey|feedback|powered|pos\b/i;
/** OCR often loses this many letters at the ends of a logo. */
const MAX_LOST_LETTER_COUNT = 3;
const MAX_LOGO_ERROR_RATE = 1 / 3;
/** Between two legible prints of one word. */
const MAX_WORD_ERROR_RATE = 1 / 6;
const MAX_LOGO_WORD_COUNT = 3;

/** Lists the names that `texts` give in a greeting or a farewell, then in a web or mail address. */
export function listBrands(texts: string[]): string[] {
  const greeted = texts
    .filter(text => GREETING.test(text))
    .map(text => extractTradingName(text).replace(/[!.]+$/, ''))
    .filter(name => !/^us\b|please|again|โอกาส|ค่ะ|ครับ/i.test(name));
  const domains = texts
    .filter(text => !THIRD_PARTY.test(text))
    .flatMap(text => DOMAIN_NAME.exec(text)?.[1] ?? []);
  return [...greeted, ...domains].filter(isPlausibleName);
}

/**
 * Returns the word in `texts` of which `name` is a fragment or, if `mayBeMisread`,
 * a misspelling. Returns `name` when there is none, or when `texts` confirm it.
 */
export function correctName(
  name: string,
  texts: string[],
  mayBeMisread: boolean,
): string {
  const foldedName = foldText(name);
  const maxErrorCount = mayBeMisread
    ? MAX_LOGO_ERROR_RATE * foldedName.length
    : 0;
  const matches = texts
    .flatMap(text => text.match(/[A-Za-z']{4,}/g) ?? [])
    .filter(word => {
      const foldedWord = foldText(word);
      const lostLetterCount = foldedWord.length - foldedName.length;
      return (
        lostLetterCount >= 0 &&
        lostLetterCount <= MAX_LOST_LETTER_COUNT &&
        (foldedWord.includes(foldedName) ||
          distance(foldedWord, foldedName) <= maxErrorCount)
      );
    });
  return matches.some(word => foldText(word) === foldedName)
    ? name
    : (matches[0] ?? name);
}

/**
 * OCR often reads only the largest word of a logo. Restores the words before it
 * from one of `brands`: `Heron` beside `blue-heron.com` is `blue Heron`.
 */
export function completeName(name: string, brands: string[]): string {
  const foldedName = foldText(name);
  const maxErrorCount = MAX_WORD_ERROR_RATE * foldedName.length;
  const completions = brands.flatMap(brand => {
    const words = brand.split(/[ -]/).slice(0, MAX_LOGO_WORD_COUNT);
    const index = words.findIndex(
      word => distance(foldText(word), foldedName) <= maxErrorCount,
    );
    return index < 0 ? [] : [[...words.slice(0, index), name].join(' ')];
  });
  return completions.includes(name) ? name : (completions[0] ?? name);
}
