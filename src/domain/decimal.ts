export type DecimalErrorReason =
  | 'empty'
  | 'invalid'
  | 'negative'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'tooLarge';

export type DecimalResult =
  { ok: true; amount: number } | { ok: false; reason: DecimalErrorReason };

export interface DecimalFormat {
  /** The result is the number multiplied by 10 to this power. */
  exponent: number;
  /** The largest result that is accepted. */
  maximum: number;
  /** True where `1.200`, like `1,200`, means twelve hundred. */
  isPointGrouped?: boolean;
}

const THAI_ZERO_CODE = '๐'.charCodeAt(0);
/** One separator before exactly three digits: either grouping or a fraction. */
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Groups of three, or of two in the Indian style, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

/**
 * Parses a non-negative number as people type it into a scaled integer. Accepts
 * a decimal point or comma, grouping separators, and Thai or full-width digits.
 */
export function parseDecimal(
  text: string,
  format: DecimalFormat,
): DecimalResult {
  const numeral = normalizeNumeral(text);
  if (numeral === '') {
    return { ok: false, reason: 'empty' };
  }
  if (/^[-−–]|[-−–]$|^\(.*\)$/.test(numeral)) {
    return { ok: false, reason: 'negative' };
  }
  if (!/^[\d., '’]+$/.test(numeral) || !/\d/.test(numeral)) {
    return { ok: false, reason: 'invalid' };
  }
  const digits = splitNumeral(numeral, format);
  if (digits === null) {
    return { ok: false, reason: 'ambiguous' };
  }
  const fraction = digits.fraction.replace(/0+$/, '');
  if (fraction.length > format.exponent) {
    return { ok: false, reason: 'tooManyDecimals' };
  }
  const amount = Number(digits.integer + fraction.padEnd(format.exponent, '0'));
  return amount > format.maximum
    ? { ok: false, reason: 'tooLarge' }
    : { ok: true, amount };
}

/** Writes a scaled integer with a decimal point and no grouping: 111859 is `1118.59`. */
export function formatDecimal(amount: number, exponent: number): string {
  const digits = String(Math.abs(amount)).padStart(exponent + 1, '0');
  const pointIndex = digits.length - exponent;
  const fraction = exponent > 0 ? `.${digits.slice(pointIndex)}` : '';
  return `${amount < 0 ? '-' : ''}${digits.slice(0, pointIndex)}${fraction}`;
}

/** Returns `value × numerator ÷ denominator`, rounded half up. All are non-negative integers. */
export function multiplyByRatio(
  value: number,
  numerator: number,
  denominator: number,
): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * product + divisor) / (2n * divisor));
}

export function convertThaiDigits(text: string): string {
  return text.replace(/[๐-๙]/g, digit =>
    String(digit.charCodeAt(0) - THAI_ZERO_CODE),
  );
}

function normalizeNumeral(text: string): string {
  return convertThaiDigits(text.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
}

/** Returns the digits on each side of the decimal separator, or null if that is unclear. */
function splitNumeral(
  numeral: string,
  { exponent, isPointGrouped = false }: DecimalFormat,
): { integer: string; fraction: string } | null {
  let isInteger = GROUPED_INTEGER.test(numeral);
  if (SINGLE_GROUP.test(numeral)) {
    isInteger = isPointGrouped || numeral.includes(',');
    // `1,234` may be a fraction where three decimals fit; `1.200` may be grouped where they do not.
    const isAmbiguous = isInteger
      ? exponent >= 3
      : exponent < 3 && numeral.endsWith('0');
    if (isAmbiguous) {
      return null;
    }
  }
  const decimalMatch = isInteger ? null : /^(.*)([.,])(\d*)$/.exec(numeral);
  const [, integer = numeral, decimalSeparator = '.', fraction = ''] =
    decimalMatch ?? [];
  const isWellFormed =
    isInteger ||
    /^\d*$/.test(integer) ||
    (GROUPED_INTEGER.test(integer) && !integer.includes(decimalSeparator));
  return isWellFormed
    ? { integer: integer.replace(/\D/g, ''), fraction }
    : null;
}
