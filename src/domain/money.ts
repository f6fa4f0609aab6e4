import { getCurrencyExponent, getCurrencySymbol } from './currency';
import { type DecimalResult, formatDecimal, parseDecimal } from './decimal';
import { MAX_AMOUNT } from './limits';

/** The parts of `−฿1,177.00`, in order. `fraction` includes its decimal point. */
export interface AmountParts {
  sign: '' | '−';
  symbol: string;
  integer: string;
  fraction: string;
}

/** Currencies in which `25.000` means twenty-five thousand. */
const POINT_GROUPED_CURRENCIES = new Set(['CLP', 'COP', 'IDR', 'PYG', 'VND']);
/** Symbols, words and the `.-` suffix that people write beside an amount. */
const CURRENCY_MARK = /[฿$€£¥₩₫₹₱₭円]|บาท|บ\.|baht|[.,]-\s*$/gi;
/** The point in `Rp. 25.000`, which is not a decimal point. */
const ABBREVIATION_POINT = /([A-Z])\./;

/** Parses the text of an amount field into minor units of `currency`. */
export function parseAmount(text: string, currency: string): DecimalResult {
  const numeral = text
    .toUpperCase()
    .replace(ABBREVIATION_POINT, '$1')
    .replace(currency, ' ')
    .replace(getCurrencySymbol(currency).toUpperCase(), ' ')
    .replace(CURRENCY_MARK, ' ');
  return parseDecimal(numeral, {
    exponent: getCurrencyExponent(currency),
    maximum: MAX_AMOUNT,
    isPointGrouped: POINT_GROUPED_CURRENCIES.has(currency),
  });
}

/** Like `parseAmount`, for a field that needs an amount above zero. */
export function parsePositiveAmount(
  text: string,
  currency: string,
): DecimalResult | { ok: false; reason: 'zero' } {
  const result = parseAmount(text, currency);
  return result.ok && result.amount === 0
    ? { ok: false, reason: 'zero' }
    : result;
}

export function getAmountParts(amount: number, currency: string): AmountParts {
  const [integer, fraction] = formatPlainAmount(
    Math.abs(amount),
    currency,
  ).split('.');
  const symbol = getCurrencySymbol(currency);
  return {
    sign: amount < 0 ? '−' : '',
    symbol: symbol === currency ? `${symbol}\u00a0` : symbol,
    integer: integer.replace(/\B(?=(\d{3})+$)/g, ','),
    fraction: fraction === undefined ? '' : `.${fraction}`,
  };
}

/** `฿1,177.00` */
export function formatMoney(amount: number, currency: string): string {
  const { sign, symbol, integer, fraction } = getAmountParts(amount, currency);
  return sign + symbol + integer + fraction;
}

/** `฿1,177`: like `formatMoney`, without a fraction that is zero. */
export function formatShortMoney(amount: number, currency: string): string {
  return formatMoney(amount, currency).replace(/\.0+$/, '');
}

/** `1,177.00` */
export function formatAmount(amount: number, currency: string): string {
  const { sign, integer, fraction } = getAmountParts(amount, currency);
  return sign + integer + fraction;
}

/** `1177.00`, for amount fields and exported files. */
export function formatPlainAmount(amount: number, currency: string): string {
  return formatDecimal(amount, getCurrencyExponent(currency));
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}
