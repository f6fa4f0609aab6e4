/** Edits that make a draft's total equal its printed total exactly. */
import { computeMismatch } from '../billTotals';
import { getCurrencyExponent } from '../currency';
import { MAX_AMOUNT } from '../limits';
import { formatPlainAmount } from '../money';
import type { BillDraft } from './billDraft';
import { createFixedCharge, setCharge, setRounding } from './chargeEdits';
import { createEmptyItem } from './createDraft';
import { type EvaluatedDraft, evaluateDraft } from './evaluateDraft';
import { canAddItem, setLineTotal, upsertItem } from './itemEdits';

export interface MismatchFix {
  kind: 'rounding' | 'item' | 'discount';
  /** What the fix adds before percentage charges. Negative if it lowers the total. */
  amount: number;
  /** The draft with the fix applied. */
  draft: BillDraft;
}

type AmountEdit = (draft: BillDraft, amount: number) => BillDraft;

/** Rounding is offered up to this fraction of the printed total, or one major unit if that is more. */
const MAX_ROUNDING_FRACTION = 0.01;

/** Returns `total − printedTotal`, 0 for a match, or null without two valid totals to compare. */
export function getMismatch({
  total,
  printedTotal,
  error,
}: EvaluatedDraft): number | null {
  return error === null && printedTotal.amount > 0
    ? computeMismatch(total, printedTotal.amount)
    : null;
}

/** Returns the fixes that leave a valid draft, the likeliest first. An added item is named `itemName`. */
export function listMismatchFixes(
  draft: BillDraft,
  itemName: string,
): MismatchFix[] {
  const { printedTotal, rounding } = evaluateDraft(draft);
  const shortfall = computeShortfall(draft);
  if (printedTotal.amount === 0 || shortfall === 0) {
    return [];
  }
  const maxRounding = Math.max(
    10 ** getCurrencyExponent(draft.currency),
    printedTotal.amount * MAX_ROUNDING_FRACTION,
  );
  const fixes: MismatchFix[] = [];
  if (Math.abs(shortfall) <= maxRounding) {
    fixes.push({
      kind: 'rounding',
      amount: shortfall,
      draft: setRounding(draft, rounding.amount + shortfall),
    });
  }
  if (shortfall < 0) {
    fixes.push(createDiscountFix(draft));
  } else if (canAddItem(draft)) {
    fixes.push(createItemFix(draft, itemName));
  }
  return fixes.filter(fix => evaluateDraft(fix.draft).error === null);
}

function createItemFix(draft: BillDraft, name: string): MismatchFix {
  const { currency } = draft;
  const item = { ...createEmptyItem(), name };
  const solution = solveForAmount(draft, (base, amount) =>
    upsertItem(
      base,
      setLineTotal(item, formatPlainAmount(amount, currency), currency),
    ),
  );
  return { kind: 'item', ...solution };
}

function createDiscountFix(draft: BillDraft): MismatchFix {
  const { discount } = evaluateDraft(draft);
  const solution = solveForAmount(draft, (base, amount) =>
    setCharge(
      base,
      'discount',
      createFixedCharge(discount.amount + amount, draft.currency),
    ),
  );
  return { kind: 'discount', amount: -solution.amount, draft: solution.draft };
}

/**
 * Finds the amount for which `applyAmount` gives the printed total. Rounded
 * percentages can skip that total by a minor unit. Only then do they become
 * fixed amounts, so that the remainder can be added to the amount.
 */
function solveForAmount(
  draft: BillDraft,
  applyAmount: AmountEdit,
): Omit<MismatchFix, 'kind'> {
  const direction = Math.sign(computeShortfall(draft));
  const mergedDraft = mergeItems(draft);
  const nearestAmount = findLargestAmount(
    amount =>
      direction * computeShortfall(applyAmount(mergedDraft, amount)) >= 0,
  );
  const nearestDraft = applyAmount(draft, nearestAmount);
  const remainder = Math.abs(computeShortfall(nearestDraft));
  const amount = nearestAmount + remainder;
  return {
    amount,
    draft:
      remainder === 0
        ? nearestDraft
        : applyAmount(convertRatesToAmounts(nearestDraft), amount),
  };
}

/** A binary search. `isAccepted` must be true at 0, and stay false once it is false. */
function findLargestAmount(isAccepted: (amount: number) => boolean): number {
  let low = 0;
  let high = MAX_AMOUNT;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (isAccepted(middle)) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Replaces the items with one for their sum, so that each step of a search takes constant time. */
function mergeItems(draft: BillDraft): BillDraft {
  const lineTotalText = formatPlainAmount(
    evaluateDraft(draft).subtotal,
    draft.currency,
  );
  return { ...draft, items: [{ ...createEmptyItem(), lineTotalText }] };
}

function convertRatesToAmounts(draft: BillDraft): BillDraft {
  const { discount, serviceCharge, tax } = evaluateDraft(draft);
  return {
    ...draft,
    discount: createFixedCharge(discount.amount, draft.currency),
    serviceCharge: createFixedCharge(serviceCharge.amount, draft.currency),
    tax: createFixedCharge(tax.amount, draft.currency),
  };
}

function computeShortfall(draft: BillDraft): number {
  const { printedTotal, total } = evaluateDraft(draft);
  return printedTotal.amount - total;
}
