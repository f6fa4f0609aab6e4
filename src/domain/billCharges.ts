import type { Bill } from './records/bill';

interface BillCharge {
  kind: 'discount' | 'serviceCharge' | 'tax' | 'rounding';
  /** The signed effect on the total. */
  amount: number;
  /** In basis points, or null for a fixed amount. */
  rate: number | null;
}

/** Returns the non-zero steps from a bill's subtotal to its total. Included tax is not one. */
export function listBillCharges(bill: Bill): BillCharge[] {
  const charges: BillCharge[] = [
    { kind: 'discount', amount: -bill.discount, rate: bill.discountRate },
    {
      kind: 'serviceCharge',
      amount: bill.serviceCharge,
      rate: bill.serviceChargeRate,
    },
    { kind: 'tax', amount: bill.tax, rate: bill.taxRate },
    { kind: 'rounding', amount: bill.roundingAdjustment, rate: null },
  ];
  return charges.filter(charge => charge.amount !== 0);
}
