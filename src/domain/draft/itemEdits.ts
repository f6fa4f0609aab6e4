import { MAX_ITEM_COUNT } from '../limits';
import { formatPlainAmount, parseAmount } from '../money';
import { computeLineTotal, computeUnitPrice, parseQuantity } from '../quantity';
import type { BillDraft, DraftItem } from './billDraft';
import { isItemEmpty } from './draftStatus';

export function canAddItem(draft: BillDraft): boolean {
  return draft.items.length < MAX_ITEM_COUNT;
}

/**
 * Replaces the item that has the id of `item`. Without one, it inserts `item`
 * at `insertionIndex`, unless `draft` already has `MAX_ITEM_COUNT` items.
 */
export function upsertItem(
  draft: BillDraft,
  item: DraftItem,
  insertionIndex: number = draft.items.length,
): BillDraft {
  const items = [...draft.items];
  const index = items.findIndex(({ id }) => id === item.id);
  if (index >= 0) {
    items[index] = item;
  } else if (canAddItem(draft)) {
    items.splice(insertionIndex, 0, item);
  }
  return { ...draft, items };
}

export function removeItem(draft: BillDraft, itemId: string): BillDraft {
  return { ...draft, items: draft.items.filter(({ id }) => id !== itemId) };
}

/** Applies when the editor leaves an item: an empty one is removed, and any other counts as reviewed. */
export function finishItemEdit(draft: BillDraft, itemId: string): BillDraft {
  const item = draft.items.find(({ id }) => id === itemId);
  if (item === undefined) {
    return draft;
  }
  return isItemEmpty(item)
    ? removeItem(draft, itemId)
    : upsertItem(draft, { ...item, needsReview: false });
}

/** After an item that needs review comes another that does; otherwise, the following row. */
export function findNextItem(
  { items }: BillDraft,
  item: DraftItem,
): DraftItem | undefined {
  const index = items.findIndex(({ id }) => id === item.id);
  if (index < 0) {
    return undefined;
  }
  const unreviewedItem = item.needsReview
    ? items.find(other => other.needsReview && other.id !== item.id)
    : undefined;
  return unreviewedItem ?? items[index + 1];
}

/** Recomputes the line total or, without a unit price, derives that. An invalid quantity changes neither. */
export function setQuantity(
  item: DraftItem,
  quantityText: string,
  currency: string,
): DraftItem {
  const edited = { ...item, quantityText };
  if (!parseQuantity(quantityText).ok) {
    return edited;
  }
  return item.unitPriceText === ''
    ? setLineTotal(edited, item.lineTotalText, currency)
    : setUnitPrice(edited, item.unitPriceText, currency);
}

export function setUnitPrice(
  item: DraftItem,
  unitPriceText: string,
  currency: string,
): DraftItem {
  const lineTotalText = deriveAmountText(
    computeLineTotal,
    unitPriceText,
    item.quantityText,
    currency,
  );
  return { ...item, unitPriceText, lineTotalText };
}

export function setLineTotal(
  item: DraftItem,
  lineTotalText: string,
  currency: string,
): DraftItem {
  const unitPriceText = deriveAmountText(
    computeUnitPrice,
    lineTotalText,
    item.quantityText,
    currency,
  );
  return { ...item, unitPriceText, lineTotalText };
}

/** Returns an empty text if either input is invalid, so that no stale amount remains. */
function deriveAmountText(
  computeAmount: (amount: number, quantity: number) => number,
  amountText: string,
  quantityText: string,
  currency: string,
): string {
  const amountResult = parseAmount(amountText, currency);
  const quantityResult = parseQuantity(quantityText);
  return amountResult.ok && quantityResult.ok
    ? formatPlainAmount(
        computeAmount(amountResult.amount, quantityResult.quantity),
        currency,
      )
    : '';
}
