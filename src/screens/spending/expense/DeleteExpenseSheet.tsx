import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { useToast } from '../../../components/toast/ToastProvider';
import { formatDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import type { Expense } from '../../../domain/records/expense';
import { useLanguage } from '../../../i18n/useLanguage';
import { deleteExpense } from '../../../store/expenses/expenseThunks';
import { useAppDispatch } from '../../../store/hooks';

interface DeleteExpenseSheetProps extends SheetVisibilityProps {
  expense: Expense;
  onDeleted(): void;
}

export function DeleteExpenseSheet({
  expense,
  onDeleted,
  ...sheetProps
}: DeleteExpenseSheetProps): ReactNode {
  const { t } = useTranslation(['spending', 'common']);
  const language = useLanguage();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('expense.deleteTitle')}
      message={t('expense.deleteMessage', {
        amount: formatMoney(expense.amount, expense.currency),
        month: formatDate(expense.date, language, 'month'),
      })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={async () => {
        await dispatch(deleteExpense(expense));
        sheetProps.onClose();
        onDeleted();
        showToast({ message: t('expense.deleted') });
      }}
    />
  );
}
