export interface Numeral {
  text: string;
  startIndex: number;
  endIndex: number;
}

/** The pattern of a unit that follows a quantity or a unit price. */
export const QUANTITY_UNIT = String.raw`(?:kg|lbs?|pcs?|ea|each|qty?|units?|stk)(?![a-z])|กก\.?|ชิ้น`;

/** Digits with separators, or a fraction without its leading zero such as `.17`. */
const NUMERAL = /\d(?:[.,:]?\d)*|(?<![\p{L}\d.])[.,]\d\d(?![\d.,])/gu;
/** An integer with optional groups (`1,234`, Indian `1,23,456`), then an optional fraction. */
const WELL_FORMED_NUMERAL =
  /^([1-9]\d{0,2}(?:,\d\d)*(?:[.,]\d{3})+|\d*)(?:[.,](\d{1,3}))?$/;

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
  /(?<=\t\d{2,}[OoU]*)[OoU](?=[OoU]*$)/g, // 20U
];
/** A space that OCR inserted after a separator: `170. 00` and `1, 680.00`. */
const SPLIT_SEPARATOR = /(?<=\d) ?[.,]?([.,]) ?(?=\d\d(?![\d.,])|\d{3}(?!\d))/g;
/** The same in a fraction without its leading zero, at the start of a column: `. 25`. */
const SPLIT_FRACTION = /(?<=[\t$]\.) (?=\d\d(?![\d.,]))/g;
/** Swiss `1'659.80` and French `1 659,80`. */
const GROUP_SPACE =
  /(?<=\d)['’](?=\d{3}\b)|(?<=(?:^|\t)\d{1,3}) (?=\d{3},\d\d\b|0\d\d$)/g;
/** Double-width digits, which OCR reads one at a time: `9 . 1 8`. */
const SPACED_DIGITS =
  /(?<![\d.,])(?:\d ){0,4}\d ?[.,] ?\d \d$|(?<![\d.,])(?:\d ){2,4}[.,] ?\d\d$/;
/** The point where a unit price runs into its line total: `2x8,5017,00`. */
const JOINED_AMOUNTS =
  /([x@*×] ?\d+([.,])\d\d)(?=\d+\2\d\d(?!\d))|(\d[.,]\d\d)(?=\d{2,}[.,]\d\d(?![\d.,]))/g;

/** Replaces letters that stand for digits and corrects the spaces in and between numerals. */
export function repairNumerals(text: string): string {
  return MISREAD_DIGITS.reduce(
    (repaired, pattern) =>
      repaired.replace(pattern, letters =>
        letters.replace(/./g, letter => DIGIT_BY_LOOKALIKE[letter]),
      ),
    text
      .replace(SPACED_DIGITS, digits => digits.replace(/ /g, ''))
      .replace(GROUP_SPACE, '')
      .replace(SPLIT_SEPARATOR, '$1')
      .replace(SPLIT_FRACTION, '')
      .replace(JOINED_AMOUNTS, '$& '),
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

/** Parses a count or a weight such as `0.456`. Returns 0 for a malformed numeral. */
export function parseQuantityNumeral(text: string): number {
  return (parseNumeral(text, 3)?.amount ?? 0) / 1000;
}
