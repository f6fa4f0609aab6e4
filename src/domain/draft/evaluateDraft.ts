import { computeSubtotal, computeTotal } from '../billTotals';
import {
  type DecimalErrorReason,
  type DecimalResult,
  multiplyByRatio,
  parseDecimal,
} from '../decimal';
import {
  MAX_AMOUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_MERCHANT_LENGTH,
} from '../limits';
import { parseAmount } from '../money';
import {
  computeUnitPrice,
  parseQuantity,
  type QuantityErrorReason,
} from '../quantity';
import { type BillItem, FULL_RATE } from '../records/bill';
import type { BillDraft, DraftCharge, DraftItem } from './billDraft';

/** The value of an optional field: 0 when its text is empty or invalid. */
export interface EvaluatedField {
  amount: number;
  error: DecimalErrorReason | null;
}

export interface EvaluatedCharge extends EvaluatedField {
  /** In basis points, or null for a fixed amount. */
  rate: number | null;
}

export interface EvaluatedItem extends BillItem {
  errors: {
    name: 'tooLong' | null;
    quantity: QuantityErrorReason | null;
    unitPrice: DecimalErrorReason | null;
    lineTotal: DecimalErrorReason | null;
  };
}

/** Why a draft cannot be split yet. */
export type DraftError =
  'invalidField' | 'noAmount' | 'totalNotPositive' | 'totalTooLarge';

export interface EvaluatedDraft {
  items: EvaluatedItem[];
  subtotal: number;
  discount: EvaluatedCharge;
  serviceCharge: EvaluatedCharge;
  /** Added or included, according to the draft's `isTaxIncluded`. */
  tax: EvaluatedCharge;
  /** Signed. */
  rounding: EvaluatedField;
  printedTotal: EvaluatedField;
  total: number;
  merchantError: 'tooLong' | null;
  error: DraftError | null;
}

/**
 * Parses every field of `draft` and computes its totals. Percentages apply in
 * the order discount, service charge, tax, each to the running total.
 */
export function evaluateDraft(draft: BillDraft): EvaluatedDraft {
  const { currency, isTaxIncluded } = draft;
  const items = draft.items.map(item => evaluateItem(item, currency));
  const subtotal = computeSubtotal(items);
  const discount = evaluateCharge(draft.discount, subtotal, currency);
  const discountedTotal = Math.max(0, subtotal - discount.amount);
  const serviceCharge = evaluateCharge(
    draft.serviceCharge,
    discountedTotal,
    currency,
  );
  const tax = evaluateCharge(
    draft.tax,
    discountedTotal + serviceCharge.amount,
    currency,
    isTaxIncluded,
  );
  const rounding = evaluateRounding(draft);
  const evaluated: Omit<EvaluatedDraft, 'error'> = {
    items,
    subtotal,
    discount,
    serviceCharge,
    tax,
    rounding,
    printedTotal: toOptionalField(
      parseAmount(draft.printedTotalText, currency),
    ),
    total: computeTotal({
      items,
      discount: discount.amount,
      serviceCharge: serviceCharge.amount,
      tax: isTaxIncluded ? 0 : tax.amount,
      roundingAdjustment: rounding.amount,
    }),
    merchantError:
      draft.merchant.trim().length > MAX_MERCHANT_LENGTH ? 'tooLong' : null,
  };
  return { ...evaluated, error: findDraftError(evaluated) };
}

/** An invalid quantity counts as 1 and an invalid line total as 0. */
export function evaluateItem(item: DraftItem, currency: string): EvaluatedItem {
  const name = item.name.trim();
  const quantityResult = parseQuantity(item.quantityText);
  const lineTotalResult = parseAmount(item.lineTotalText, currency);
  const unitPriceField = toOptionalField(
    parseAmount(item.unitPriceText, currency),
  );
  const quantity = quantityResult.ok ? quantityResult.quantity : 1;
  const lineTotal = lineTotalResult.ok ? lineTotalResult.amount : 0;
  const unitPrice =
    unitPriceField.amount || computeUnitPrice(lineTotal, quantity);
  return {
    id: item.id,
    name,
    quantity,
    unitPrice,
    lineTotal,
    assignments: item.assignments,
    boundingBox: item.boundingBox,
    errors: {
      name: name.length > MAX_ITEM_NAME_LENGTH ? 'tooLong' : null,
      quantity: quantityResult.ok ? null : quantityResult.reason,
      unitPrice: unitPrice > MAX_AMOUNT ? 'tooLarge' : unitPriceField.error,
      lineTotal: lineTotalResult.ok ? null : lineTotalResult.reason,
    },
  };
}

export function hasItemError({ errors }: EvaluatedItem): boolean {
  return Object.values(errors).some(error => error !== null);
}

/** An included rate is part of `baseAmount`: 7% is 7/107 of it. */
function evaluateCharge(
  charge: DraftCharge,
  baseAmount: number,
  currency: string,
  isIncluded: boolean = false,
): EvaluatedCharge {
  if (charge.unit === 'amount') {
    return {
      ...toOptionalField(parseAmount(charge.text, currency)),
      rate: null,
    };
  }
  const { amount: rate, error } = toOptionalField(
    parseDecimal(charge.text.replace('%', ''), {
      exponent: 2,
      maximum: FULL_RATE,
    }),
  );
  const amount = multiplyByRatio(
    baseAmount,
    rate,
    isIncluded ? FULL_RATE + rate : FULL_RATE,
  );
  return { amount, error, rate };
}

function evaluateRounding(draft: BillDraft): EvaluatedField {
  const { amount, error } = toOptionalField(
    parseAmount(draft.roundingText, draft.currency),
  );
  return {
    amount: draft.isRoundingNegative && amount > 0 ? -amount : amount,
    error,
  };
}

function toOptionalField(result: DecimalResult): EvaluatedField {
  if (result.ok) {
    return { amount: result.amount, error: null };
  }
  return { amount: 0, error: result.reason === 'empty' ? null : result.reason };
}

function findDraftError(
  draft: Omit<EvaluatedDraft, 'error'>,
): DraftError | null {
  const fields = [
    draft.discount,
    draft.serviceCharge,
    draft.tax,
    draft.rounding,
    draft.printedTotal,
  ];
  if (
    draft.merchantError !== null ||
    draft.items.some(hasItemError) ||
    fields.some(field => field.error !== null)
  ) {
    return 'invalidField';
  }
  if (draft.subtotal === 0) {
    return 'noAmount';
  }
  if (draft.total <= 0) {
    return 'totalNotPositive';
  }
  return Math.max(draft.subtotal, draft.total) > MAX_AMOUNT
    ? 'totalTooLarge'
    : null;
}
