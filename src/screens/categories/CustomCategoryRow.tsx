import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/lists/ListRow';
import { type Category, getCategoryName } from '../../domain/categories';
import { useLanguage } from '../../i18n/useLanguage';
import { selectExpenseCountsByCategory } from '../../store/categories/categorySelectors';
import { useAppSelector } from '../../store/hooks';

interface CustomCategoryRowProps {
  category: Category;
  onPress(category: Category): void;
}

export function CustomCategoryRow({
  category,
  onPress,
}: CustomCategoryRowProps): ReactNode {
  const { t } = useTranslation('categories');
  const language = useLanguage();
  const expenseCount =
    useAppSelector(selectExpenseCountsByCategory).get(category.id) ?? 0;
  return (
    <ListRow
      leading={<CategoryIcon category={category} size="small" />}
      title={getCategoryName(category, language)}
      subtitle={
        expenseCount === 0
          ? t('noExpenses')
          : t('expenseCount', { count: expenseCount })
      }
      hasChevron
      onPress={() => onPress(category)}
    />
  );
}
