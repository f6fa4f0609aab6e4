import type { ReactNode } from 'react';
import { formatPlainAmount } from '../../domain/money';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends TextFieldProps {
  currency: string;
}

/** A field for an amount. `value` is the text as typed, which it never reformats. */
export function AmountField({
  currency,
  ...fieldProps
}: AmountFieldProps): ReactNode {
  return (
    <TextField
      variant="amount"
      inputMode="decimal"
      autoCorrect={false}
      selectTextOnFocus
      placeholder={formatPlainAmount(0, currency)}
      {...fieldProps}
    />
  );
}
