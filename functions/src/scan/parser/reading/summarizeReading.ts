import { MAX_AMOUNT } from '../../../../../src/domain/limits';
import { sumAmounts } from '../../../../../src/domain/money';
import type { ScannedReceipt } from '../../../../../src/domain/scan';
import type { AmountFormat } from '../amounts/amountFormat';
import { hasNationalTaxRates, isCustomaryTax } from '../amounts/taxRates';
import type { Layout } from './chooseLayout';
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

const MIN_GRATUITY_SHARE = 0.16;
/** State and local sales taxes together stay below this share. */
const MAX_COMBINED_TAX_SHARE = 0.12;

export function summarizeReading({
  reading: { entries },
  rows,
  format,
}: Layout): Summary {
  const namedEntries = entries.map(entry =>
    entry.role === 'unnamedCharge'
      ? { ...entry, role: inferChargeRole(entry, entries, format) }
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

/** Tells tax from a service charge by the national tax rate or, without one, by size and order. */
function inferChargeRole(
  charge: Entry,
  entries: Entry[],
  format: AmountFormat,
): Role {
  const itemSum = sumEntries(entries, 'item');
  const base = itemSum + sumEntries(entries, 'discount');
  if (hasNationalTaxRates(format.currency)) {
    const entriesAbove = entries.slice(0, entries.indexOf(charge));
    const chargesAbove =
      sumEntries(entriesAbove, 'serviceCharge') +
      sumEntries(entriesAbove, 'unnamedCharge');
    // Tills differ in whether the discounts and the other charges count towards the tax base.
    const isTax = [base, itemSum]
      .flatMap(amount => [amount, amount + chargesAbove])
      .some(taxBase => isCustomaryTax(charge.amount, taxBase, format));
    return isTax ? 'tax' : 'serviceCharge';
  }
  const combinedTax =
    sumEntries(entries, 'tax') + sumEntries(entries, 'unnamedCharge');
  if (combinedTax <= MAX_COMBINED_TAX_SHARE * base) {
    return 'tax';
  }
  const isGratuitySized = ({ amount }: Entry): boolean =>
    amount >= MIN_GRATUITY_SHARE * base;
  const hasOtherTax = entries.some(
    other =>
      other.role === 'tax' ||
      (other.role === 'unnamedCharge' &&
        other.row.index > charge.row.index &&
        !isGratuitySized(other)),
  );
  const hasService = entries.some(({ role }) => role === 'serviceCharge');
  return !hasService && (hasOtherTax || isGratuitySized(charge))
    ? 'serviceCharge'
    : 'tax';
}
