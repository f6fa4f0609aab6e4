import { v4 as createId } from 'uuid';
import { DEFAULT_CATEGORY_ID } from '../categories';
import { formatPlainAmount } from '../money';
import type { Bill } from '../records/bill';
import { ME_PERSON_ID } from '../records/person';
import type { ScannedItem, ScannedReceipt } from '../scan';
import type { BillDraft, DraftCharge, DraftItem } from './billDraft';

type ChargeFields = Pick<
  BillDraft,
  | 'discount'
  | 'serviceCharge'
  | 'tax'
  | 'isTaxIncluded'
  | 'roundingText'
  | 'isRoundingNegative'
>;
type ItemNumberFields = Pick<
  DraftItem,
  'quantityText' | 'unitPriceText' | 'lineTotalText'
>;

const NO_CHARGE: DraftCharge = { unit: 'amount', text: '' };

export function createEmptyItem(): DraftItem {
  return {
    id: createId(),
    name: '',
    quantityText: '1',
    unitPriceText: '',
    lineTotalText: '',
    assignments: [],
    needsReview: false,
    boundingBox: null,
  };
}

export function createEmptyDraft(date: string, currency: string): BillDraft {
  return {
    id: createId(),
    status: 'draft',
    source: 'manual',
    photoKey: null,
    photoRotation: 0,
    merchant: '',
    date,
    currency,
    items: [],
    discount: NO_CHARGE,
    serviceCharge: NO_CHARGE,
    tax: NO_CHARGE,
    isTaxIncluded: false,
    roundingText: '',
    isRoundingNegative: false,
    printedTotalText: '',
    personIds: [ME_PERSON_ID],
    payerPersonId: ME_PERSON_ID,
    splitMode: 'item',
    categoryId: DEFAULT_CATEGORY_ID,
  };
}

export function createDraftFromScan(
  receipt: ScannedReceipt,
  today: string,
): BillDraft {
  const { currency } = receipt;
  return {
    ...createEmptyDraft(receipt.date ?? today, currency),
    ...formatCharges(receipt),
    source: 'scan',
    photoRotation: receipt.photoRotation,
    merchant: receipt.merchant ?? '',
    items: receipt.items.map(item => ({
      ...createEmptyItem(),
      ...formatItemNumbers(item, currency),
      name: item.name,
      needsReview: item.needsReview,
      boundingBox: item.boundingBox,
    })),
    printedTotalText: formatOptionalAmount(receipt.total, currency),
  };
}

export function createDraftFromBill(bill: Bill): BillDraft {
  const charges = formatCharges(bill);
  return {
    ...charges,
    id: bill.id,
    status: 'draft',
    source: bill.source,
    photoKey: bill.photoKey,
    photoRotation: bill.photoRotation,
    merchant: bill.merchant,
    date: bill.date,
    currency: bill.currency,
    items: bill.items.map(item => ({
      ...formatItemNumbers(item, bill.currency),
      id: item.id,
      name: item.name,
      assignments: item.assignments,
      needsReview: false,
      boundingBox: item.boundingBox,
    })),
    discount: formatRate(bill.discountRate) ?? charges.discount,
    serviceCharge: formatRate(bill.serviceChargeRate) ?? charges.serviceCharge,
    tax: formatRate(bill.taxRate) ?? charges.tax,
    printedTotalText: formatOptionalAmount(bill.printedTotal, bill.currency),
    personIds: bill.personIds,
    payerPersonId: bill.payerPersonId,
    splitMode: bill.splitMode,
    categoryId: bill.categoryId,
  };
}

function formatCharges(source: Bill | ScannedReceipt): ChargeFields {
  const formatCharge = (amount: number): DraftCharge => ({
    unit: 'amount',
    text: formatOptionalAmount(amount, source.currency),
  });
  // The form has one tax field. Added tax takes it, because only that changes the total.
  const isTaxIncluded = source.tax === 0 && source.includedTax > 0;
  return {
    discount: formatCharge(source.discount),
    serviceCharge: formatCharge(source.serviceCharge),
    tax: formatCharge(isTaxIncluded ? source.includedTax : source.tax),
    isTaxIncluded,
    roundingText: formatOptionalAmount(
      Math.abs(source.roundingAdjustment),
      source.currency,
    ),
    isRoundingNegative: source.roundingAdjustment < 0,
  };
}

function formatItemNumbers(
  item: Pick<ScannedItem, 'quantity' | 'unitPrice' | 'lineTotal'>,
  currency: string,
): ItemNumberFields {
  return {
    quantityText: String(item.quantity),
    unitPriceText: formatPlainAmount(item.unitPrice, currency),
    lineTotalText: formatPlainAmount(item.lineTotal, currency),
  };
}

function formatRate(rate: number | null): DraftCharge | null {
  return rate === null ? null : { unit: 'percent', text: String(rate / 100) };
}

/** An optional field is empty rather than zero. */
export function formatOptionalAmount(
  amount: number | null,
  currency: string,
): string {
  return amount ? formatPlainAmount(amount, currency) : '';
}
