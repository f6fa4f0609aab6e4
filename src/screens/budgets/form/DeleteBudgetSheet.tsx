import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { formatDate } from '../../../domain/dateFormat';
import { formatShortMoney } from '../../../domain/money';
import type { Budget } from '../../../domain/records/budget';
import { useLanguage } from '../../../i18n/useLanguage';
import { deleteBudget } from '../../../store/budgets/budgetThunks';
import { useAppDispatch } from '../../../store/hooks';
import { useBudgetName } from '../../shared/useBudgetName';

interface DeleteBudgetSheetProps extends SheetVisibilityProps {
  budget: Budget;
  onDeleted(): void;
}

export function DeleteBudgetSheet({
  budget,
  onDeleted,
  ...sheetProps
}: DeleteBudgetSheetProps): ReactNode {
  const { t } = useTranslation(['budgets', 'common']);
  const dispatch = useAppDispatch();
  const name = useBudgetName(budget.categoryId);
  const month = formatDate(budget.month, useLanguage(), 'month');
  const limit = formatShortMoney(budget.limit, budget.currency);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('delete.title')}
      message={t('delete.message', { limit, month, name })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={async () => {
        await dispatch(deleteBudget(budget));
        sheetProps.onClose();
        onDeleted();
      }}
    />
  );
}
