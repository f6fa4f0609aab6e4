import type { ReactNode } from 'react';
import { CategoryIcon } from '../../components/CategoryIcon';
import { getCategoryName } from '../../domain/categories';
import { useLanguage } from '../../i18n/useLanguage';
import { selectCategories } from '../../store/categories/categorySelectors';
import { useAppSelector } from '../../store/hooks';

export interface CategoryOption {
  /** The category's id. */
  value: string;
  label: string;
  leading: ReactNode;
}

/** Returns every category as an option of an `OptionSheet`. */
export function useCategoryOptions(): CategoryOption[] {
  const language = useLanguage();
  return useAppSelector(selectCategories).map(category => ({
    value: category.id,
    label: getCategoryName(category, language),
    leading: <CategoryIcon category={category} size="small" />,
  }));
}
