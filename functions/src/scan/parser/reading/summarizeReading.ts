import { MAX_AMOUNT } from '../../../../../src/domain/limits';
import { sumAmounts } from '../../../../../src/domain/money';
import type { ScannedReceipt } from '../../../../../src/domain/scan';
import type { ReceiptRow } from '../rows/receiptRow';
import { findIncludedTax } from './findIncludedTax';
import type { Entry, Role } from './ledger';

type Summary = Pick<
  ScannedReceipt,
  | 'tax'
  | 'includedTax'
  | 'serviceCharge'
  | 'discount'
  | 'roundingAdjustment'
  | 'total'
>;

/** Where tax is not 10%, so that an unlabelled 10% is the customary service charge. */
const TEN_PERCENT_SERVICE_CURRENCIES = new Set([
  'THB',
  'MYR',
  'SGD',
  'HKD',
  'PHP',
  'GBP',
]);

export function summarizeReading(
  entries: Entry[],
  rows: ReceiptRow[],
  currency: string,
): Summary {
  const namedEntries = entries.map(entry =>
    entry.role === 'unnamedCharge'
      ? { ...entry, role: inferChargeRole(entry, entries, currency) }
      : entry,
  );
  const sumRole = (role: Role): number => sumEntries(namedEntries, role);
  const total = entries.find(entry => entry.role === 'total')?.amount ?? null;
  const tax = sumRole('tax');
  return {
    tax,
    includedTax:
      tax === 0 && total !== null ? findIncludedTax(rows, entries, total) : 0,
    serviceCharge: sumRole('serviceCharge'),
    discount: Math.abs(sumRole('discount')),
    roundingAdjustment: sumRole('rounding'),
    total,
  };
}

function sumEntries(entries: Entry[], role: Role): number {
  const sum = sumAmounts(
    entries.filter(entry => entry.role === role).map(entry => entry.amount),
  );
  return Math.abs(sum) > MAX_AMOUNT ? 0 : sum;
}

/** Tax is the last charge on a bill, so a charge above another one is for service. */
function inferChargeRole(
  charge: Entry,
  entries: Entry[],
  currency: string,
): Role {
  const precedesTax = entries
    .slice(entries.indexOf(charge) + 1)
    .some(({ role }) => role === 'tax' || role === 'unnamedCharge');
  const share =
    charge.amount /
    (sumEntries(entries, 'item') + sumEntries(entries, 'discount'));
  const isCustomaryService =
    TEN_PERCENT_SERVICE_CURRENCIES.has(currency) &&
    Math.abs(share - 0.1) < 0.005;
  const followsTax = sumEntries(entries, 'tax') > 0;
  const hasService = sumEntries(entries, 'serviceCharge') > 0;
  return !hasService && (precedesTax || followsTax || isCustomaryService)
    ? 'serviceCharge'
    : 'tax';
}
