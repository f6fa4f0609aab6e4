import Shapes from 'lucide-react-native/icons/shapes';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../components/sheets/Sheet';
import { type Category, getCategoryName } from '../../domain/categories';
import { useLanguage } from '../../i18n/useLanguage';
import { selectCategoryUsage } from '../../store/categories/categorySelectors';
import { deleteCategory } from '../../store/categories/categoryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface DeleteCategorySheetProps extends SheetVisibilityProps {
  category: Category;
  onDeleted(): void;
}

export function DeleteCategorySheet({
  category,
  onDeleted,
  ...sheetProps
}: DeleteCategorySheetProps): ReactNode {
  const { t } = useTranslation(['categories', 'common']);
  const dispatch = useAppDispatch();
  const name = getCategoryName(category, useLanguage());
  const { expenseCount, budgetCount } = useAppSelector(state =>
    selectCategoryUsage(state, category.id),
  );
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('delete.title', { name })}
      message={t(
        expenseCount + budgetCount > 0 ? 'delete.message' : 'delete.unused',
      )}
      confirmLabel={t('common:actions.delete')}
      onConfirm={async () => {
        await dispatch(deleteCategory(category));
        sheetProps.onClose();
        onDeleted();
      }}
    >
      {expenseCount > 0 && (
        <Banner
          icon={Shapes}
          message={t('delete.expenses', { count: expenseCount })}
        />
      )}
      {budgetCount > 0 && (
        <Banner
          icon={Wallet}
          tone="warning"
          message={t('delete.budgets', { count: budgetCount })}
        />
      )}
    </ConfirmSheet>
  );
}
