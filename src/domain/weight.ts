import { parseDecimal } from './decimal';
import { MAX_WEIGHT } from './limits';
import type { Assignment } from './records/bill';

/** Returns null unless `text` is an integer from 1 to `MAX_WEIGHT`. */
export function parseWeight(text: string): number | null {
  const result = parseDecimal(text, { exponent: 0, maximum: MAX_WEIGHT });
  return result.ok && result.amount > 0 ? result.amount : null;
}

export function hasCustomWeights(assignments: readonly Assignment[]): boolean {
  return assignments.some(({ weight }) => weight > 1);
}
