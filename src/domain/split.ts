import { type BillAmounts, computeSubtotal, computeTotal } from './billTotals';
import { sumAmounts } from './money';
import type { Assignment, Share, SplitMode } from './records/bill';

interface SplitItem {
  lineTotal: number;
  assignments: readonly Assignment[];
}

export interface SplitInput extends BillAmounts {
  items: readonly SplitItem[];
  splitMode: SplitMode;
  personIds: readonly string[];
  payerPersonId: string;
}

/** The fraction of the total that each person bears, in `personIds` order. */
interface Ratios {
  numerators: bigint[];
  denominator: bigint;
}

/**
 * Returns each person's share in `personIds` order.
 *
 * Each exact share is floored once. The leftover minor units then go, one each,
 * to the people with a non-zero exact share, in list order from the payer. So
 * the shares sum to the total, and each is within one minor unit of exact.
 * While a priced item is unassigned, its part and the leftover go to nobody.
 */
export function computeShares(bill: SplitInput): Share[] {
  const { personIds } = bill;
  const total = computeTotal(bill);
  const { numerators, denominator } =
    bill.splitMode === 'equal'
      ? computeEqualRatios(bill)
      : computeItemRatios(bill);
  const amounts = numerators.map(numerator =>
    Number((BigInt(total) * numerator) / denominator),
  );

  const isFullyAssigned =
    numerators.reduce((sum, numerator) => sum + numerator, 0n) === denominator;
  if (isFullyAssigned) {
    const payerIndex = Math.max(0, personIds.indexOf(bill.payerPersonId));
    const recipientIndexes = personIds
      .map((_, offset) => (payerIndex + offset) % personIds.length)
      .filter(index => numerators[index] > 0n)
      .slice(0, total - sumAmounts(amounts));
    for (const index of recipientIndexes) {
      amounts[index] += 1;
    }
  }
  return personIds.map((personId, index) => ({
    personId,
    amount: amounts[index],
  }));
}

export function getShareAmount(
  shares: readonly Share[],
  personId: string,
): number {
  return shares.find(share => share.personId === personId)?.amount ?? 0;
}

export function sumWeights(assignments: readonly Assignment[]): number {
  return assignments.reduce((sum, { weight }) => sum + weight, 0);
}

function computeEqualRatios({ personIds }: SplitInput): Ratios {
  return {
    numerators: personIds.map(() => 1n),
    denominator: BigInt(personIds.length),
  };
}

function computeItemRatios({ items, personIds }: SplitInput): Ratios {
  const assignedItems = items.filter(item => item.assignments.length > 0);
  const weightSums = assignedItems.map(item =>
    BigInt(sumWeights(item.assignments)),
  );
  // Scaling by a common multiple of the weight sums keeps every portion an integer.
  const scale = weightSums.reduce(computeLeastCommonMultiple, 1n);

  const itemSums = new Map<string, bigint>();
  assignedItems.forEach((item, index) => {
    const portion = (BigInt(item.lineTotal) * scale) / weightSums[index];
    for (const { personId, weight } of item.assignments) {
      itemSums.set(
        personId,
        (itemSums.get(personId) ?? 0n) + portion * BigInt(weight),
      );
    }
  });
  return {
    numerators: personIds.map(personId => itemSums.get(personId) ?? 0n),
    denominator: BigInt(Math.max(1, computeSubtotal(items))) * scale,
  };
}

function computeLeastCommonMultiple(first: bigint, second: bigint): bigint {
  return (first / computeGreatestCommonDivisor(first, second)) * second;
}

function computeGreatestCommonDivisor(first: bigint, second: bigint): bigint {
  return second === 0n
    ? first
    : computeGreatestCommonDivisor(second, first % second);
}
