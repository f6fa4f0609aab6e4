import { sumAmounts } from './money';
import type { Bill } from './records/bill';
import { getShareAmount, sumWeights } from './split';

/** `weight` of the `weightSum` portions of one item. */
export interface ItemLine {
  kind: 'item';
  itemIndex: number;
  weight: number;
  weightSum: number;
  amount: number;
}

/**
 * `equal` is the whole share of an equal split. `charges` is the net of the
 * bill's charges. `rounding` is a leftover minor unit that fits no other line.
 */
export type ShareLine =
  ItemLine | { kind: 'equal' | 'charges' | 'rounding'; amount: number };

/**
 * Itemises one person's share. The lines sum exactly to the stored share, and
 * each item line is its exact portion rounded down or up.
 */
export function computeShareLines(bill: Bill, personId: string): ShareLine[] {
  const share = getShareAmount(bill.shares, personId);
  if (bill.splitMode === 'equal') {
    return [{ kind: 'equal', amount: share }];
  }

  const portions = listPortions(bill, personId);
  const chargeSign = Math.sign(bill.total - bill.subtotal);
  const nearestItemSum =
    sumLines(portions.map(({ line }) => line)) +
    Math.round(sumAmounts(portions.map(({ fraction }) => fraction)));
  const hasCharges =
    chargeSign !== 0 && Math.sign(share - nearestItemSum) === chargeSign;

  const itemLines = roundPortions(
    portions,
    hasCharges ? nearestItemSum : share,
  );
  const amount = share - sumLines(itemLines);
  return amount === 0
    ? itemLines
    : [...itemLines, { kind: hasCharges ? 'charges' : 'rounding', amount }];
}

interface Portion {
  /** Its amount is rounded down. */
  line: ItemLine;
  /** The part of a minor unit that rounding down removed. */
  fraction: number;
}

function listPortions({ items }: Bill, personId: string): Portion[] {
  return items.flatMap(({ assignments, lineTotal }, itemIndex): Portion[] => {
    const weight = assignments.find(
      assignment => assignment.personId === personId,
    )?.weight;
    if (weight === undefined) {
      return [];
    }
    const weightSum = sumWeights(assignments);
    const remainder = (lineTotal * weight) % weightSum;
    const amount = (lineTotal * weight - remainder) / weightSum;
    return [
      {
        line: { kind: 'item', itemIndex, weight, weightSum, amount },
        fraction: remainder / weightSum,
      },
    ];
  });
}

/** Rounds inexact portions up, largest fraction first, until they sum to `targetSum` or none is left. */
function roundPortions(portions: Portion[], targetSum: number): ItemLine[] {
  const lines = portions.map(({ line }) => line);
  const roundedUpLines = new Set(
    portions
      .filter(({ fraction }) => fraction > 0)
      .sort((first, second) => second.fraction - first.fraction)
      .slice(0, Math.max(0, targetSum - sumLines(lines)))
      .map(({ line }) => line),
  );
  return lines.map(line =>
    roundedUpLines.has(line) ? { ...line, amount: line.amount + 1 } : line,
  );
}

function sumLines(lines: ItemLine[]): number {
  return sumAmounts(lines.map(line => line.amount));
}
