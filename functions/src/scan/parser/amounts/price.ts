import { type AmountFormat, TRAILING_SYMBOL } from './amountFormat';
import {
  type AmountCandidate,
  listCandidates,
  rankCandidates,
} from './candidates';
import { findNumerals, type Numeral } from './numerals';

/** The amount at the end of a line. */
export interface Price {
  /** In order of rising penalty; never empty. */
  candidates: AmountCandidate[];
  isNegative: boolean;
  /** True for digits without a separator or symbol, which may equally be an id or a count. */
  isBare: boolean;
  /** The text before the price, without its sign and currency symbol. */
  description: string;
}

/** For a reading of the photo that OCR ranked below its first. */
const RUNNER_UP_PENALTY = 2;
/** A currency that follows its amount. */
const CURRENCY_WORD = /บาท|บ\.|baht|euro?|yen|THB|USD|IDR|VND|CHF|kr/gi;
/** What may follow a price: a tax code such as `V`, `SR` or `T1` (also read as `11`), and punctuation. */
const TAX_CODE_SUFFIX =
  /^[^\p{L}\d%/]*(?:\p{L}{1,3}\d?|(?<= )[17]1|\d)?[^\p{L}\d%/]*$/u;
const BARE_PRICE_SUFFIX = /^[^\p{L}\d%/]*(?:[BNTV]|\s[A-Z]{1,3})?$/u;
/** Marks a time, a size or a unit price. */
const UNIT_SUFFIX = /^\s*(?:[ap]\.?m|[km]?g|[mc]l|oz|lbs?|ea|pcs?)\b/i;
/** What precedes the last digits of a date, phone number, id or masked card. */
const ID_PREFIX = /(?:\d[-/]|#\s?|\b[xX]+|[A-Z]\d+[A-Z])$/;
/** A symbol or code, or up to two letters in the price's own column that OCR read for one. */
const CURRENCY_PREFIX = String.raw`\p{Sc}|\b(?:Rp\.?|RM|THB|EUR|USD|HK\$)|(?:\b[BSfF]|(?<=\t-?)\p{L}{1,2}\.?)(?!\s)`;
/** A sign and a currency mark, in either order, directly before the digits. */
const PRICE_PREFIX = new RegExp(
  String.raw`(?:(?<![\p{L}\d-])- ?|\()?(?:(?:${CURRENCY_PREFIX})\s?)?(?:(?<!-)-)?$`,
  'u',
);

/** Finds the price that ends `text`, whose numerals must already be repaired. */
export function findPrice(text: string, format: AmountFormat): Price | null {
  const prices = findNumerals(text)
    .slice(-2)
    .flatMap(numeral => readPrice(text, numeral, format) ?? []);
  // Where both end the line, the last numeral is a tax code if the one before it is well formed.
  return (
    prices.find(price => price.candidates[0].penalty === 0) ??
    prices.at(-1) ??
    null
  );
}

/** Adds to `price` the amounts that end `texts`, which are other readings of the same line. */
export function addAlternatives(
  price: Price,
  texts: string[],
  format: AmountFormat,
): Price {
  const [{ amount: firstAmount }] = price.candidates;
  const alternatives = texts
    .flatMap(text => findPrice(text, format)?.candidates[0] ?? [])
    // An extra leading digit is the currency symbol, and could balance the same error in the total.
    .filter(({ amount }) => !String(amount).endsWith(String(firstAmount)))
    .map(({ amount, penalty }) => ({
      amount,
      penalty: penalty + RUNNER_UP_PENALTY,
    }));
  return {
    ...price,
    candidates: rankCandidates([...price.candidates, ...alternatives]),
  };
}

function readPrice(
  text: string,
  numeral: Numeral,
  format: AmountFormat,
): Price | null {
  const before = text.slice(0, numeral.startIndex);
  const after = text.slice(numeral.endIndex).replace(CURRENCY_WORD, '');
  const isBare = !/[.,]/.test(numeral.text) && !TRAILING_SYMBOL.test(before);
  const endsLine = isBare
    ? BARE_PRICE_SUFFIX.test(after) && !ID_PREFIX.test(before)
    : TAX_CODE_SUFFIX.test(after) && !UNIT_SUFFIX.test(after);
  const candidates = endsLine
    ? listCandidates(numeral.text, before, format)
    : [];
  if (candidates.length === 0) {
    return null;
  }
  const prefix = PRICE_PREFIX.exec(before)?.[0] ?? '';
  return {
    candidates,
    isNegative:
      prefix.includes('-') ||
      /^ ?-(?!-)/.test(after) ||
      (prefix.startsWith('(') && after.includes(')')),
    isBare,
    description: before.slice(0, before.length - prefix.length).trim(),
  };
}
