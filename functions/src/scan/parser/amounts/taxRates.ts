/** The tax that receipts add to their prices, by currency. */
import { type AmountFormat, getPrintedUnit } from './amountFormat';

/** An empty list means that prices always include tax. */
const ADDED_TAX_RATES: Record<string, number[] | undefined> = {
  THB: [0.07],
  MYR: [0.06, 0.08],
  SGD: [0.07, 0.08, 0.09],
  IDR: [0.1, 0.11],
  JPY: [0.08, 0.1],
  VND: [0.08, 0.1],
  PHP: [0.12],
  AUD: [],
  CHF: [],
  EUR: [],
  GBP: [],
  HKD: [],
};
/** Where each state or city sets its own rate. */
const SALES_TAX_CURRENCIES = new Set(['USD', 'CAD']);
const SALES_TAX_RATE = { minimum: 0.04, maximum: 0.15 };

export function hasNationalTaxRates(currency: string): boolean {
  return currency in ADDED_TAX_RATES;
}

/** True when `amount` has the size of the tax that is customarily added to `base`. */
export function isCustomaryTax(
  amount: number,
  base: number,
  format: AmountFormat,
): boolean {
  if (SALES_TAX_CURRENCIES.has(format.currency)) {
    return (
      amount >= SALES_TAX_RATE.minimum * base &&
      amount <= SALES_TAX_RATE.maximum * base
    );
  }
  return (ADDED_TAX_RATES[format.currency] ?? []).some(
    rate => Math.abs(base * rate - amount) <= getPrintedUnit(format),
  );
}
