import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { getCategoryName } from '../../domain/categories';
import { useLanguage } from '../../i18n/useLanguage';
import { selectCategory } from '../../store/categories/categorySelectors';
import { useAppSelector } from '../../store/hooks';
import { useCategoryOptions } from './useCategoryOptions';

interface CategoryChipProps {
  categoryId: string;
  onChange(categoryId: string): void;
}

export function CategoryChip({
  categoryId,
  onChange,
}: CategoryChipProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useCategoryOptions();
  const selectedCategory = useAppSelector(state =>
    selectCategory(state, categoryId),
  );
  const sheet = useSheet();
  return (
    <>
      <Chip
        label={getCategoryName(selectedCategory, language)}
        fieldLabel={t('fields.category')}
        leading={<CategoryIcon category={selectedCategory} size="inline" />}
        hasChevron
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={t('fields.category')}
        options={options}
        selectedValue={selectedCategory.id}
        onSelect={onChange}
      />
    </>
  );
}
