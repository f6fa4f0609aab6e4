import { useTranslation } from 'react-i18next';
import { useAmountErrorFormatter } from '../../../components/fields/useAmountErrorFormatter';
import type { ItemErrors } from '../../../domain/draft/evaluateItem';
import { MAX_ITEM_NAME_LENGTH, MAX_QUANTITY } from '../../../domain/limits';
import type { QuantityErrorReason } from '../../../domain/quantity';

/** Returns a function that explains the first of an item's errors, or gives null without one. */
export function useItemErrorFormatter(): (
  errors: ItemErrors,
  currency: string,
) => string | null {
  const { t } = useTranslation(['review', 'common']);
  const formatAmountError = useAmountErrorFormatter();

  function formatQuantityError(reason: QuantityErrorReason): string {
    switch (reason) {
      case 'empty':
      case 'zero':
      case 'negative':
        return t('errors.quantityRequired');
      case 'tooLarge':
        return t('errors.quantityTooLarge', { maximum: MAX_QUANTITY });
      default:
        return t('errors.quantityInvalid');
    }
  }

  return ({ name, quantity, unitPrice, lineTotal }, currency) => {
    if (name !== null) {
      return t('common:errors.tooLong', { maximum: MAX_ITEM_NAME_LENGTH });
    }
    if (quantity !== null) {
      return formatQuantityError(quantity);
    }
    const reason = unitPrice ?? lineTotal;
    return reason && formatAmountError(reason, currency);
  };
}
