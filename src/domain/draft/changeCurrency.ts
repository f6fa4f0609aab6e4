import { formatPlainAmount, parseAmount } from '../money';
import type { BillDraft, DraftCharge, DraftItem } from './billDraft';
import { setLineTotal } from './itemEdits';

/**
 * Keeps the numeral of every amount: THB 100.00 becomes JPY 100. A numeral with
 * more decimals than `currency` allows stays in its field, which is then invalid.
 */
export function changeCurrency(draft: BillDraft, currency: string): BillDraft {
  function convertText(text: string): string {
    const numeral = formatUnambiguousNumeral(text, draft.currency);
    const converted = parseAmount(numeral, currency);
    return converted.ok
      ? formatPlainAmount(converted.amount, currency)
      : numeral;
  }

  function convertCharge(charge: DraftCharge): DraftCharge {
    return charge.unit === 'amount'
      ? { ...charge, text: convertText(charge.text) }
      : charge;
  }

  /** The line total is authoritative, so a unit price that does not fit is derived from it. */
  function convertItem(item: DraftItem): DraftItem {
    const unitPriceText = convertText(item.unitPriceText);
    const lineTotalText = convertText(item.lineTotalText);
    return parseAmount(unitPriceText, currency).ok
      ? { ...item, unitPriceText, lineTotalText }
      : setLineTotal(item, lineTotalText, currency);
  }

  return {
    ...draft,
    currency,
    items: draft.items.map(convertItem),
    discount: convertCharge(draft.discount),
    serviceCharge: convertCharge(draft.serviceCharge),
    tax: convertCharge(draft.tax),
    roundingText: convertText(draft.roundingText),
    printedTotalText: convertText(draft.printedTotalText),
  };
}

/** Gives three decimals a fourth, as VND would parse KWD `1.234` as 1234. Invalid `text` is returned as it is. */
function formatUnambiguousNumeral(text: string, currency: string): string {
  const result = parseAmount(text, currency);
  return result.ok
    ? formatPlainAmount(result.amount, currency).replace(
        /\.\d{3}$/,
        fraction => `${fraction}0`,
      )
    : text;
}
