import type { BillDraft, DraftItem } from './billDraft';

/** True when discarding `draft` loses nothing that the user entered or photographed. */
export function isDraftEmpty(draft: BillDraft): boolean {
  const texts = [
    draft.merchant,
    draft.discount.text,
    draft.serviceCharge.text,
    draft.tax.text,
    draft.roundingText,
    draft.printedTotalText,
  ];
  return (
    draft.photoKey === null &&
    draft.items.every(isItemEmpty) &&
    texts.every(isBlank)
  );
}

export function isItemEmpty(item: DraftItem): boolean {
  return [item.name, item.unitPriceText, item.lineTotalText].every(isBlank);
}

/** Returns the items that prevent saving. An equal split has none. */
export function getUnassignedItems(draft: BillDraft): DraftItem[] {
  return draft.splitMode === 'equal'
    ? []
    : draft.items.filter(item => item.assignments.length === 0);
}

/** Returns the index of the first unassigned item from `startIndex`, wrapping around, or null. */
export function findUnassignedIndex(
  items: readonly DraftItem[],
  startIndex: number,
): number | null {
  return (
    items
      .map((_, offset) => (startIndex + offset) % items.length)
      .find(index => items[index].assignments.length === 0) ?? null
  );
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}
