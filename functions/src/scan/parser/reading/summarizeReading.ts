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

const MIN_GRATUITY_SHARE = 0.16;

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

/** Tells tax from a service charge by their customary sizes and order: tax comes last. */
function inferChargeRole(
  charge: Entry,
  entries: Entry[],
  currency: string,
): Role {
  const base = sumEntries(entries, 'item') + sumEntries(entries, 'discount');
  const isGratuitySized = ({ amount }: Entry): boolean =>
    amount >= MIN_GRATUITY_SHARE * base;
  const hasOtherTax = entries.some(
    other =>
      other.role === 'tax' ||
      (other.role === 'unnamedCharge' &&
        other.row.index > charge.row.index &&
        !isGratuitySized(other)),
  );
  const isCustomaryService =
    TEN_PERCENT_SERVICE_CURRENCIES.has(currency) &&
    Math.round((100 * charge.amount) / base) === 10;
  const hasService = entries.some(({ role }) => role === 'serviceCharge');
  return !hasService &&
    (hasOtherTax || isCustomaryService || isGratuitySized(charge))
    ? 'serviceCharge'
    : 'tax';
}
