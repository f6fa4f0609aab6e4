import { getCurrencyExponent } from '../../../../../src/domain/currency';
import { parseNumeral, repairNumerals } from './numerals';

/** How one receipt prints its amounts. */
export interface AmountFormat {
  currency: string;

  /** The number of decimal digits in the currency's minor unit. */
  exponent: number;
  /** The number of decimal digits that the receipt prints. */
  decimalCount: number;
  /** How many amounts start with a currency symbol, which OCR can read as a digit. */
  symbolUse: 'none' | 'some' | 'most';
}

/** A currency symbol at the end of text, or the letter that OCR reads for ฿, $ or £. */
export const TRAILING_SYMBOL = /(?:\p{Sc}|\bRp\.?|\bRM)\s?$|\b[BSfF]$/u;
const LAST_NUMERAL = /(?<![\d.,])(\d[\d.,]*\d)[^\d%]{0,4}$/;
/** An integer counts as a price only in a column of its own, and even then it may be an id. */
const BARE_PRICE = /[^:#]\t[1-9]\d{1,5}\D{0,4}$/;
const BARE_PRICE_VOTE = 0.6;

/** Takes the format of most numerals that end a line. */
export function detectAmountFormat(
  texts: string[],
  currency: string,
): AmountFormat {
  const exponent = getCurrencyExponent(currency);
  const samples = texts.map(repairNumerals).flatMap(text => {
    const match = LAST_NUMERAL.exec(text);
    const parsed = match && parseNumeral(match[1], exponent);
    if (!parsed) {
      return [];
    }
    const hasSymbol = TRAILING_SYMBOL.test(text.slice(0, match.index));
    const vote =
      hasSymbol || /[.,]/.test(match[1])
        ? 1
        : BARE_PRICE_VOTE * Number(BARE_PRICE.test(text));
    return vote > 0 ? { ...parsed, vote, hasSymbol, numeral: match[1] } : [];
  });
  const countVotes = (count: number): number =>
    samples.reduce(
      (sum, sample) => sum + (sample.decimalCount === count ? sample.vote : 0),
      0,
    );
  // OCR can read every ฿ on a receipt as 8.
  const symbolCount = samples.filter(
    ({ hasSymbol, numeral }) =>
      hasSymbol || (currency === 'THB' && numeral.startsWith('8')),
  ).length;
  const rareSymbolUse = samples.some(({ hasSymbol }) => hasSymbol)
    ? 'some'
    : 'none';
  return {
    currency,
    exponent,
    decimalCount: [0, 1, 2, 3].reduce(
      (best, count) =>
        countVotes(count) >= Math.max(countVotes(best), 1) ? count : best,
      0,
    ),
    symbolUse: symbolCount > samples.length / 2 ? 'most' : rareSymbolUse,
  };
}

/** Returns the value of the last printed digit in minor units: the error of a rounded amount. */
export function getPrintedUnit({
  exponent,
  decimalCount,
}: AmountFormat): number {
  return 10 ** Math.max(exponent - decimalCount, 0);
}
