import { code as findIsoEntry } from 'currency-codes';
import {
  CURRENCIES,
  type Currency,
  getCurrencySymbol,
} from '../../domain/currency';
import { normalizeSearchText } from '../../domain/textSearch';
import { THAI_CURRENCY_NAMES } from '../../i18n/currencyNames';

/**
 * Returns the currencies whose code, symbol, name or country contains `query`:
 * an exact code first, then `usedCodes` in their order, then the rest by code.
 */
export function searchCurrencies(
  query: string,
  usedCodes: readonly string[],
): Currency[] {
  const searchText = normalizeSearchText(query);
  const leadingCodes = [searchText.toUpperCase(), ...usedCodes];

  function getRank({ code }: Currency): number {
    const index = leadingCodes.indexOf(code);
    return index === -1 ? leadingCodes.length : index;
  }

  return CURRENCIES.filter(
    currency =>
      searchText === '' ||
      listSearchTerms(currency).some(term =>
        normalizeSearchText(term).includes(searchText),
      ),
  ).sort(
    (first, second) =>
      getRank(first) - getRank(second) || (first.code < second.code ? -1 : 1),
  );
}

function listSearchTerms({ code, name }: Currency): string[] {
  return [
    code,
    name,
    getCurrencySymbol(code),
    THAI_CURRENCY_NAMES[code] ?? '',
    ...(findIsoEntry(code)?.countries ?? []),
  ];
}
