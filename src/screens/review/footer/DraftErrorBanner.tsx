import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import type { DraftItem } from '../../../domain/draft/billDraft';
import {
  type BillFieldName,
  findInvalidField,
} from '../../../domain/draft/evaluateDraft';
import { hasItemError } from '../../../domain/draft/evaluateItem';
import { MAX_AMOUNT } from '../../../domain/limits';
import { formatShortMoney } from '../../../domain/money';
import type { DraftForm } from '../useDraftForm';

interface DraftErrorBannerProps {
  form: DraftForm;
  onOpenItem(item: DraftItem): void;
  onFocusField(name: BillFieldName): void;
}

/** States what is wrong with the draft, and leads to its first invalid field or item. */
export function DraftErrorBanner({
  form: { draft, evaluated },
  onOpenItem,
  onFocusField,
}: DraftErrorBannerProps): ReactNode {
  const { t } = useTranslation('review');
  const { error } = evaluated;
  if (error === null || error === 'noAmount') {
    return null;
  }
  if (error !== 'invalidField') {
    const maximum = formatShortMoney(MAX_AMOUNT, draft.currency);
    return (
      <Banner tone="negative" message={t(`footer.${error}`, { maximum })} />
    );
  }
  const fieldName = findInvalidField(evaluated);
  if (fieldName !== undefined) {
    return (
      <Banner
        tone="negative"
        message={t('footer.invalidField', { field: t(`fields.${fieldName}`) })}
        onPress={() => onFocusField(fieldName)}
      />
    );
  }
  const invalidItems = draft.items.filter((_, index) =>
    hasItemError(evaluated.items[index]),
  );
  return (
    <Banner
      tone="negative"
      message={t('footer.invalidItems', { count: invalidItems.length })}
      onPress={() => onOpenItem(invalidItems[0])}
    />
  );
}
