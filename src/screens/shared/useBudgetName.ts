import { useTranslation } from 'react-i18next';
import { getCategoryName } from '../../domain/categories';
import { useLanguage } from '../../i18n/useLanguage';
import { selectCategory } from '../../store/categories/categorySelectors';
import { useAppSelector } from '../../store/hooks';

/** Returns the name of a budget's category, or "All spending" for null. */
export function useBudgetName(categoryId: string | null): string {
  const { t } = useTranslation('budgets');
  const language = useLanguage();
  const category = useAppSelector(state =>
    categoryId === null ? null : selectCategory(state, categoryId),
  );
  return category ? getCategoryName(category, language) : t('allSpending');
}
