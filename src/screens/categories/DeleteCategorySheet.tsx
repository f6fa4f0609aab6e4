import Shapes from 'lucide-react-native/icons/shapes';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { InsetPanel } from '../../components/InsetPanel';
import { Row } from '../../components/layout/Row';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { SheetVisibilityProps } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { type Category, getCategoryName } from '../../domain/categories';
import { useLanguage } from '../../i18n/useLanguage';
import {
  selectBudgetCountsByCategory,
  selectExpenseCountsByCategory,
} from '../../store/categories/categorySelectors';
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
  const expenseCount =
    useAppSelector(selectExpenseCountsByCategory).get(category.id) ?? 0;
  const budgetCount =
    useAppSelector(selectBudgetCountsByCategory).get(category.id) ?? 0;
  const effects = (
    [
      { key: 'expenses', icon: Shapes, count: expenseCount },
      { key: 'budgets', icon: Wallet, count: budgetCount },
    ] as const
  ).filter(({ count }) => count > 0);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('delete.title', { name })}
      message={t(effects.length > 0 ? 'delete.message' : 'delete.unused')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={async () => {
        await dispatch(deleteCategory(category));
        sheetProps.onClose();
        onDeleted();
      }}
    >
      {effects.length > 0 && (
        <InsetPanel>
          {effects.map(({ key, icon, count }) => (
            <Row key={key} gap="md">
              <Icon icon={icon} color="onSurfaceVariant" />
              <Text variant="note" style={styles.effect}>
                {t(`delete.${key}`, { count })}
              </Text>
            </Row>
          ))}
        </InsetPanel>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ effect: { flex: 1 } });
