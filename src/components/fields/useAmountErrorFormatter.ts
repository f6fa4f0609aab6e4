import { useTranslation } from 'react-i18next';
import { getCurrencyExponent } from '../../domain/currency';
import type { DecimalErrorReason } from '../../domain/decimal';
import { MAX_AMOUNT } from '../../domain/limits';
import { formatPlainAmount, formatShortMoney } from '../../domain/money';

/** A reason from `parseAmount`, or `zero` for a field that needs an amount above zero. */
type AmountErrorReason = DecimalErrorReason | 'zero';

const EXAMPLE_MAJOR_UNITS = 1200;

/** Returns a function that explains why an amount in `currency` was refused. */
export function useAmountErrorFormatter(): (
  reason: AmountErrorReason,
  currency: string,
) => string {
  const { t } = useTranslation();
  return (reason, currency) => {
    const decimalCount = getCurrencyExponent(currency);
    const key =
      reason === 'tooManyDecimals' && decimalCount === 0
        ? 'noDecimals'
        : reason;
    return t(`amountErrors.${key}`, {
      currency,
      decimalCount,
      example: formatPlainAmount(
        EXAMPLE_MAJOR_UNITS * 10 ** decimalCount,
        currency,
      ),
      maximum: formatShortMoney(MAX_AMOUNT, currency),
    });
  };
}
