import type { DecimalErrorReason } from '../decimal';
import { MAX_AMOUNT, MAX_ITEM_NAME_LENGTH } from '../limits';
import { parseAmount } from '../money';
import {
  computeUnitPrice,
  parseQuantity,
  type QuantityErrorReason,
} from '../quantity';
import type { BillItem } from '../records/bill';
import type { DraftItem } from './billDraft';
import { toOptionalField } from './optionalField';

export interface ItemErrors {
  name: 'tooLong' | null;
  quantity: QuantityErrorReason | null;
  unitPrice: DecimalErrorReason | null;
  lineTotal: DecimalErrorReason | null;
}

export interface EvaluatedItem extends BillItem {
  errors: ItemErrors;
}

/** Items are immutable, so a keystroke parses only the item that it replaced. */
const evaluationCache = new WeakMap<
  DraftItem,
  { currency: string; evaluated: EvaluatedItem }
>();

/** An invalid quantity counts as 1 and an invalid line total as 0. */
export function evaluateItem(item: DraftItem, currency: string): EvaluatedItem {
  const cached = evaluationCache.get(item);
  if (cached?.currency === currency) {
    return cached.evaluated;
  }
  const evaluated = parseItem(item, currency);
  evaluationCache.set(item, { currency, evaluated });
  return evaluated;
}

export function hasItemError({ errors }: EvaluatedItem): boolean {
  return Object.values(errors).some(error => error !== null);
}

function parseItem(item: DraftItem, currency: string): EvaluatedItem {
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
