import { computeSubtotal, computeTotal } from '../billTotals';
import { multiplyByRatio, parseDecimal } from '../decimal';
import { MAX_AMOUNT, MAX_MERCHANT_LENGTH } from '../limits';
import { parseAmount } from '../money';
import { FULL_RATE } from '../records/bill';
import type { BillDraft, DraftCharge } from './billDraft';
import { type EvaluatedItem, evaluateItem, hasItemError } from './evaluateItem';
import { type EvaluatedField, toOptionalField } from './optionalField';

const AMOUNT_FIELD_NAMES = [
  'discount',
  'serviceCharge',
  'tax',
  'rounding',
  'printedTotal',
] as const;

export type BillFieldName = 'merchant' | (typeof AMOUNT_FIELD_NAMES)[number];

export interface EvaluatedCharge extends EvaluatedField {
  /** In basis points, or null for a fixed amount. */
  rate: number | null;
  /** The running total to which a rate applies. */
  baseAmount: number;
}

/** Why a draft cannot be split yet. */
type DraftError =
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
      baseAmount,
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
  return { amount, error, rate, baseAmount };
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

/** Returns the first invalid field that is not an item's, in the order of the form. */
export function findInvalidField(
  draft: Omit<EvaluatedDraft, 'error'>,
): BillFieldName | undefined {
  return draft.merchantError === null
    ? AMOUNT_FIELD_NAMES.find(name => draft[name].error !== null)
    : 'merchant';
}

function findDraftError(
  draft: Omit<EvaluatedDraft, 'error'>,
): DraftError | null {
  if (findInvalidField(draft) !== undefined || draft.items.some(hasItemError)) {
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
