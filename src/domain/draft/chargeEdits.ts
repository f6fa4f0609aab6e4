import type { BillDraft, ChargeName, DraftCharge } from './billDraft';
import { formatOptionalAmount } from './createDraft';
import type { EvaluatedCharge } from './evaluateDraft';

/** The usual rates in Thailand. */
export const PRESET_PERCENTS: Record<ChargeName, number | null> = {
  discount: null,
  serviceCharge: 10,
  tax: 7,
};

export function setCharge(
  draft: BillDraft,
  name: ChargeName,
  charge: DraftCharge,
): BillDraft {
  return { ...draft, [name]: charge };
}

export function createFixedCharge(
  amount: number,
  currency: string,
): DraftCharge {
  return { unit: 'amount', text: formatOptionalAmount(amount, currency) };
}

/** `amount` is signed. */
export function setRounding(draft: BillDraft, amount: number): BillDraft {
  return {
    ...draft,
    roundingText: formatOptionalAmount(Math.abs(amount), draft.currency),
    isRoundingNegative: amount < 0,
  };
}

/** Returns the whole percentage that gives the charge's amount, rounded up or down, or null if none does. */
export function findWholePercent(
  { amount, baseAmount }: EvaluatedCharge,
  isIncluded: boolean,
): number | null {
  const netAmount = isIncluded ? baseAmount - amount : baseAmount;
  if (amount === 0 || amount > netAmount) {
    return null;
  }
  const percent = Math.round((amount * 100) / netAmount);
  const exactAmount =
    (baseAmount * percent) / (isIncluded ? 100 + percent : 100);
  return Math.abs(exactAmount - amount) < 1 ? percent : null;
}
