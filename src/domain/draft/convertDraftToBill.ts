import type { Bill } from '../records/bill';
import type { RecordContent } from '../records/fields';
import { computeShares } from '../split';
import type { BillDraft } from './billDraft';
import { evaluateDraft } from './evaluateDraft';

/** Returns the bill that `draft` describes, with the shares of its current assignments. */
export function convertDraftToBill(
  draft: BillDraft,
  createdAt: number,
): RecordContent<Bill> {
  const evaluated = evaluateDraft(draft);
  const bill: Omit<RecordContent<Bill>, 'shares'> = {
    id: draft.id,
    deleted: false,
    status: 'saved',
    createdAt,
    merchant: draft.merchant.trim(),
    date: draft.date,
    currency: draft.currency,
    items: evaluated.items.map(({ errors: _errors, ...item }) => item),
    subtotal: evaluated.subtotal,
    discount: evaluated.discount.amount,
    discountRate: evaluated.discount.rate,
    serviceCharge: evaluated.serviceCharge.amount,
    serviceChargeRate: evaluated.serviceCharge.rate,
    tax: draft.isTaxIncluded ? 0 : evaluated.tax.amount,
    includedTax: draft.isTaxIncluded ? evaluated.tax.amount : 0,
    taxRate: evaluated.tax.rate,
    roundingAdjustment: evaluated.rounding.amount,
    total: evaluated.total,
    printedTotal: evaluated.printedTotal.amount || null,
    personIds: draft.personIds,
    payerPersonId: draft.payerPersonId,
    splitMode: draft.splitMode,
    categoryId: draft.categoryId,
    source: draft.source,
    photoKey: draft.photoKey,
    photoRotation: draft.photoRotation,
  };
  return { ...bill, shares: computeShares(bill) };
}
