import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BudgetIcon } from '../../shared/BudgetIcon';
import { CategoryField } from '../../shared/CategoryField';
import { useCategoryOptions } from '../../shared/useCategoryOptions';

const ALL_SPENDING = 'all';

interface BudgetCategoryFieldProps {
  /** Null for all spending. */
  categoryId: string | null;
  error: string | null;
  onChange(categoryId: string | null): void;
}

export function BudgetCategoryField({
  categoryId,
  error,
  onChange,
}: BudgetCategoryFieldProps): ReactNode {
  const { t } = useTranslation('budgets');
  const options = [
    {
      value: ALL_SPENDING,
      label: t('allSpending'),
      leading: <BudgetIcon categoryId={null} size="small" />,
    },
    ...useCategoryOptions(),
  ];
  return (
    <CategoryField
      options={options}
      value={categoryId ?? ALL_SPENDING}
      error={error}
      onChange={value => onChange(value === ALL_SPENDING ? null : value)}
    />
  );
}
