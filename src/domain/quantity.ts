import {
  type DecimalErrorReason,
  multiplyByRatio,
  parseDecimal,
} from './decimal';
import { MAX_QUANTITY } from './limits';

export type QuantityErrorReason = DecimalErrorReason | 'zero';

export type QuantityResult =
  { ok: true; quantity: number } | { ok: false; reason: QuantityErrorReason };

/** A quantity has up to three decimals, as a weight in kilograms does. */
const QUANTITY_EXPONENT = 3;
const QUANTITY_SCALE = 10 ** QUANTITY_EXPONENT;

export function parseQuantity(text: string): QuantityResult {
  const result = parseDecimal(text, {
    exponent: QUANTITY_EXPONENT,
    maximum: MAX_QUANTITY * QUANTITY_SCALE,
  });
  if (!result.ok) {
    return result;
  }
  return result.amount === 0
    ? { ok: false, reason: 'zero' }
    : { ok: true, quantity: result.amount / QUANTITY_SCALE };
}

export function computeLineTotal(unitPrice: number, quantity: number): number {
  return multiplyByRatio(unitPrice, scaleQuantity(quantity), QUANTITY_SCALE);
}

export function computeUnitPrice(lineTotal: number, quantity: number): number {
  return multiplyByRatio(lineTotal, QUANTITY_SCALE, scaleQuantity(quantity));
}

function scaleQuantity(quantity: number): number {
  return Math.round(quantity * QUANTITY_SCALE);
}
