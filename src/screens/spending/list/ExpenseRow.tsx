import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { ListRow } from '../../../components/lists/ListRow';
import { getCategoryName } from '../../../domain/categories';
import type { Expense } from '../../../domain/records/expense';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectBill } from '../../../store/bills/billSelectors';
import { selectCategory } from '../../../store/categories/categorySelectors';
import { useAppSelector } from '../../../store/hooks';
import { createStyleHook } from '../../../theme/createStyleHook';

interface ExpenseRowProps {
  expense: Expense;
  isHighlighted: boolean;
  onPress(expense: Expense): void;
}

export const ExpenseRow = memo(function ExpenseRowContent({
  expense,
  isHighlighted,
  onPress,
}: ExpenseRowProps): ReactNode {
  const { t } = useTranslation(['spending', 'common']);
  const styles = useStyles();
  const { amount, billId, categoryId, currency, note } = expense;
  const category = useAppSelector(state => selectCategory(state, categoryId));
  const categoryName = getCategoryName(category, useLanguage());
  const bill = useAppSelector(state =>
    billId === null ? null : selectBill(state, billId),
  );
  const description =
    billId === null ? note : bill?.merchant || t('common:untitledBill');
  const isShared = bill !== null && bill.total !== amount;
  const detail = isShared
    ? t('list.billShare', { category: categoryName })
    : categoryName;
  return (
    <ListRow
      leading={<CategoryIcon category={category} />}
      title={description || categoryName}
      subtitle={description ? detail : null}
      trailing={<Amount amount={amount} currency={currency} />}
      onPress={() => onPress(expense)}
      style={[styles.row, isHighlighted && styles.highlightedRow]}
    />
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { minHeight: 64 },
  highlightedRow: { backgroundColor: colors.primaryContainer },
}));
