import { sumAmounts } from './money';

export interface BillAmounts {
  items: readonly { lineTotal: number }[];
  tax: number;
  serviceCharge: number;
  discount: number;
  roundingAdjustment: number;
}

/** Tills round each line, so a receipt's own total can be off by this many minor units. */
const PRINTED_TOTAL_TOLERANCE = 1;

export function computeSubtotal(items: BillAmounts['items']): number {
  return sumAmounts(items.map(item => item.lineTotal));
}

export function computeTotal(bill: BillAmounts): number {
  return (
    computeSubtotal(bill.items) +
    bill.tax +
    bill.serviceCharge -
    bill.discount +
    bill.roundingAdjustment
  );
}

/** Returns `total − printedTotal`, or 0 when the two match within the tolerance. */
export function computeMismatch(total: number, printedTotal: number): number {
  const difference = total - printedTotal;
  return Math.abs(difference) > PRINTED_TOTAL_TOLERANCE ? difference : 0;
}
