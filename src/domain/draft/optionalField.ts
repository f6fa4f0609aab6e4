import type { DecimalErrorReason, DecimalResult } from '../decimal';

/** The value of an optional field: 0 when its text is empty or invalid. */
export interface EvaluatedField {
  amount: number;
  error: DecimalErrorReason | null;
}

export function toOptionalField(result: DecimalResult): EvaluatedField {
  if (result.ok) {
    return { amount: result.amount, error: null };
  }
  return { amount: 0, error: result.reason === 'empty' ? null : result.reason };
}
