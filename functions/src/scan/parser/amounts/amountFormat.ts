import { getCurrencyExponent } from '../../../../../src/domain/currency';
import { sumAmounts } from '../../../../../src/domain/money';
import { parseNumeral, repairNumerals } from './numerals';

/** How one receipt prints its amounts. */
export interface AmountFormat {
  currency: string;
  /** The number of decimal digits in the currency's minor unit. */
  exponent: number;
  /** The number of decimal digits that the receipt prints. */
  decimalCount: number;
  /** How many amounts start with a currency symbol, which OCR can read as a digit. */
  symbolUse: 'none' | 'some' | 'most' | 'all';
}

/** The numeral that ends one line. */
interface Sample {
  numeral: string;
  decimalCount: number;
  hasSymbol: boolean;
  /** How surely it is a price, from 0 to 1. */
  vote: number;
}

/** A currency symbol at the end of text, or the letter that OCR reads for ฿, $ or £. */
export const TRAILING_SYMBOL = /(?:\p{Sc}|\bRp\.?|\bRM)\s?$|\b[BSfF]$/u;
const LAST_NUMERAL = /(?<![\d.,])(\d[\d.,]*\d)[^\d%]{0,4}$/;
/** An integer counts as a price only in a column of its own, and even then it may be an id. */
const BARE_PRICE = /[^:#]\t[1-9]\d{1,5}\D{0,4}$/;
const BARE_PRICE_VOTE = 0.6;
/** Fewer different amounts could all start with 8 by chance, as a price and its tax base do. */
const MIN_SUSPECT_COUNT = 3;

/** Takes the format of most numerals that end a line. */
export function detectAmountFormat(
  texts: string[],
  currency: string,
): AmountFormat {
  const exponent = getCurrencyExponent(currency);
  const samples = texts.flatMap(
    text => readSample(repairNumerals(text), exponent) ?? [],
  );
  const votes = [0, 1, 2, 3].map(count =>
    sumAmounts(
      samples
        .filter(sample => sample.decimalCount === count)
        .map(sample => sample.vote),
    ),
  );
  return {
    currency,
    exponent,
    decimalCount:
      samples.length === 0 ? 0 : votes.lastIndexOf(Math.max(...votes)),
    symbolUse: detectSymbolUse(samples, currency),
  };
}

/** Returns the value of the last printed digit in minor units: the error of a rounded amount. */
export function getPrintedUnit({
  exponent,
  decimalCount,
}: AmountFormat): number {
  return 10 ** Math.max(exponent - decimalCount, 0);
}

function readSample(text: string, exponent: number): Sample | null {
  const match = LAST_NUMERAL.exec(text);
  const parsed = match && parseNumeral(match[1], exponent);
  if (!parsed) {
    return null;
  }
  const sample = {
    numeral: match[1],
    decimalCount: parsed.decimalCount,
    hasSymbol: TRAILING_SYMBOL.test(text.slice(0, match.index)),
  };
  if (sample.hasSymbol || /[.,]/.test(sample.numeral)) {
    return { ...sample, vote: 1 };
  }
  return BARE_PRICE.test(text) ? { ...sample, vote: BARE_PRICE_VOTE } : null;
}

function detectSymbolUse(
  samples: Sample[],
  currency: string,
): AmountFormat['symbolUse'] {
  // OCR can read every ฿ on a receipt as 8.
  const mayHaveSymbol = ({ hasSymbol, numeral }: Sample): boolean =>
    hasSymbol || (currency === 'THB' && numeral.startsWith('8'));
  const amounts = samples.filter(({ vote }) => vote === 1);

  const suspectNumerals = new Set(
    amounts
      .filter(
        ({ hasSymbol, numeral }) => !hasSymbol && /^8[1-9][\d,]/.test(numeral),
      )
      .map(({ numeral }) => numeral),
  );
  if (
    amounts.every(mayHaveSymbol) &&
    suspectNumerals.size >= MIN_SUSPECT_COUNT
  ) {
    return 'all';
  }
  if (samples.filter(mayHaveSymbol).length > samples.length / 2) {
    return 'most';
  }
  return samples.some(({ hasSymbol }) => hasSymbol) ? 'some' : 'none';
}
