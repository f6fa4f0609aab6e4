import { code as findIsoEntry } from 'currency-codes';
import {
  CURRENCIES,
  type Currency,
  getCurrencySymbol,
} from '../../domain/currency';
import { normalizeSearchText } from '../../domain/textSearch';
import { THAI_CURRENCY_NAMES } from '../../i18n/currencyNames';

const COMMON_CODES = ['THB', 'USD', 'JPY', 'EUR', 'CNY', 'KRW', 'SGD', 'GBP'];

/**
 * Returns the currencies whose code, symbol, name or country matches `query`:
 * an exact code first, then `usedCodes`, then common ones, then the rest by code.
 */
export function searchCurrencies(
  query: string,
  usedCodes: readonly string[],
): Currency[] {
  const searchText = normalizeSearchText(query);
  const leadingCodes = [
    searchText.toUpperCase(),
    ...usedCodes,
    ...COMMON_CODES,
  ];

  function getRank({ code }: Currency): number {
    const index = leadingCodes.indexOf(code);
    return index === -1 ? leadingCodes.length : index;
  }

  return CURRENCIES.filter(currency =>
    matchesSearch(currency, searchText),
  ).sort(
    (first, second) =>
      getRank(first) - getRank(second) || (first.code < second.code ? -1 : 1),
  );
}

function matchesSearch({ code, name }: Currency, searchText: string): boolean {
  const labels = [
    code,
    name,
    getCurrencySymbol(code),
    THAI_CURRENCY_NAMES[code] ?? '',
  ];
  const countries = findIsoEntry(code)?.countries ?? [];
  return (
    labels.some(label => normalizeSearchText(label).includes(searchText)) ||
    countries.some(country =>
      normalizeSearchText(country).startsWith(searchText),
    )
  );
}
