import { data as isoTable } from 'currency-codes';

export interface Currency {
  code: string;
  /** The English name in ISO 4217. */
  name: string;
  /** The number of decimal digits in the minor unit. */
  exponent: number;
}

/** ISO 4217 codes of funds, precious metals and accounting units. */
const NON_TENDER_CODE =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX))$/;

/** Currencies that ISO 4217 added after the `currency-codes` table was published. */
const RECENT_CURRENCIES: Currency[] = [
  { code: 'XCG', name: 'Caribbean Guilder', exponent: 2 },
];

/** Each symbol identifies one currency, so that two balances never look alike. */
const SYMBOLS: Partial<Record<string, string>> = {
  AUD: 'A$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  IDR: 'Rp',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  LAK: '₭',
  MYR: 'RM',
  NZD: 'NZ$',
  PHP: '₱',
  SGD: 'S$',
  THB: '฿',
  TWD: 'NT$',
  USD: '$',
  VND: '₫',
};

export const CURRENCIES: readonly Currency[] = isoTable
  .filter(({ code }) => !NON_TENDER_CODE.test(code))
  .map(({ code, currency, digits }) => ({
    code,
    name: currency,
    exponent: digits,
  }))
  .concat(RECENT_CURRENCIES);

const exponentByCode = new Map(
  CURRENCIES.map(({ code, exponent }) => [code, exponent]),
);

export function isCurrencyCode(code: string): boolean {
  return exponentByCode.has(code);
}

export function getCurrencyExponent(currency: string): number {
  const exponent = exponentByCode.get(currency);
  if (exponent === undefined) {
    throw new RangeError(
      `currency must be an ISO 4217 code, received "${currency}"`,
    );
  }
  return exponent;
}

/** Returns the currency's symbol, or its code when it has no distinct symbol. */
export function getCurrencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? currency;
}

/** Orders currency codes alphabetically, with `defaultCurrency` first. */
export function createCurrencyComparator(
  defaultCurrency: string,
): (first: string, second: string) => number {
  return (first, second) =>
    Number(second === defaultCurrency) - Number(first === defaultCurrency) ||
    Number(first > second) - Number(first < second);
}
