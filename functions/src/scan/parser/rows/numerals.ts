import { getCurrencyExponent } from '../../../../../src/domain/currency';
import type { Line } from './lines';

export interface Numeral {
  text: string;
  startIndex: number;
  endIndex: number;
}

/** How one receipt prints its amounts. */
export interface AmountFormat {
  /** The number of decimal digits in the currency's minor unit. */
  exponent: number;
  /** The number of decimal digits that the receipt prints. */
  decimalCount: number;
  /** True when amounts carry a currency symbol, which OCR can read as a digit. */
  hasSymbols: boolean;
}

/** Digits with separators, or a fraction without its leading zero such as `.17`. */
const NUMERAL = /\d(?:[.,:]?\d)*|(?<![\p{L}\d.])\.\d\d(?![\d.,])/gu;
/** An integer with optional groups (`1,234`, Indian `1,23,456`), then an optional fraction. */
const WELL_FORMED_NUMERAL =
  /^([1-9]\d{0,2}(?:,\d\d)*(?:[.,]\d{3})+|\d*)(?:[.,](\d{1,3}))?$/;
/** A currency symbol at the end of text, or the letter that OCR reads for ฿, $ or £. */
export const TRAILING_SYMBOL = /(?:\p{Sc}|\bRp\.?|\bRM)\s?$|\b[BSfF]$/u;
const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  U: '0',
  D: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};
/** Positions where a letter can only be a misread digit. */
const MISREAD_DIGITS = [
  /(?<=\d[.,]?)[OoUDIlSB]+(?=[.,]?\d)/g, // 1O.50
  /(?<=\d[.,]\d{0,2})[Oo]+(?![a-zZ])|(?<=\d[.,]\d)[UDIS]\b/g, // 40.0ON
  /(?<![a-z])O(?=[.,]\d\d)|\b[Il](?=\d*[.,]\d\d)/g, // O.25
];
/** A space that OCR inserted after a separator: `170. 00` and `1, 680.00`. */
const SPLIT_SEPARATOR = /(?<=\d) ?([.,]) ?(?=\d\d(?![\d.,])|\d{3}(?!\d))/g;

/** Replaces letters that stand for digits and closes gaps inside numerals. */
export function repairNumerals(text: string): string {
  return MISREAD_DIGITS.reduce(
    (repaired, pattern) =>
      repaired.replace(pattern, letters =>
        letters.replace(/./g, letter => DIGIT_BY_LOOKALIKE[letter]),
      ),
    text.replace(SPLIT_SEPARATOR, '$1'),
  );
}

export function findNumerals(text: string): Numeral[] {
  return [...text.matchAll(NUMERAL)].map(match => ({
    text: match[0],
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/**
 * Parses a printed numeral into an integer scaled by 10^`exponent`. OCR confuses
 * points and commas, so only the digit count tells a fraction from a group.
 */
export function parseNumeral(
  text: string,
  exponent: number,
): { amount: number; decimalCount: number } | null {
  const match =
    (exponent >= 3 ? /^([\d,]*)[.,](\d{3})$/.exec(text) : null) ??
    WELL_FORMED_NUMERAL.exec(text);
  if (match === null || text === '') {
    return null;
  }
  const [, integer, fraction = ''] = match;
  const value = Number(`${integer.replace(/\D/g, '')}.${fraction}0`);
  return {
    amount: Math.round(value * 10 ** exponent),
    decimalCount: fraction.length,
  };
}

/** Takes the format of most numerals that end a line. */
export function detectAmountFormat(
  lines: Line[],
  currency: string,
): AmountFormat {
  const exponent = getCurrencyExponent(currency);
  const votes = [0, 0, 0, 0];
  let hasSymbols = false;
  for (const line of lines) {
    const match = /^(.*?)(\d[\d.,]*\d)[^\d%]{0,4}$/.exec(
      repairNumerals(line.text),
    );
    const parsed = match && parseNumeral(match[2], exponent);
    if (parsed) {
      const hasSymbol = TRAILING_SYMBOL.test(match[1]);
      hasSymbols ||= hasSymbol;
      // A bare integer is more often an id than a price, unless it is in round hundreds.
      votes[parsed.decimalCount] += Number(
        hasSymbol || /[.,]|^[1-9]\d{1,3}00$/.test(match[2]),
      );
    }
  }
  const decimalCount = [2, 1, 3].reduce(
    (best, count) => (votes[count] > votes[best] ? count : best),
    0,
  );
  return { exponent, decimalCount, hasSymbols };
}

/** Returns the value of the last printed digit in minor units: the error of a rounded amount. */
export function getPrintedUnit({
  exponent,
  decimalCount,
}: AmountFormat): number {
  return 10 ** Math.max(exponent - decimalCount, 0);
}
