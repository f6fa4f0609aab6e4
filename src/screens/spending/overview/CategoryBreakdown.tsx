import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/TextButton';
import { useAppSelector } from '../../../store/hooks';
import {
  selectCategoryTotals,
  selectMonthTotal,
} from '../../../store/spending/spendingSelectors';
import { getCategoryColor } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { CategoryTotalRow } from './CategoryTotalRow';

const COLLAPSED_ROW_COUNT = 4;

interface CategoryBreakdownProps {
  month: string;
  currency: string;
  /** The category that filters the expense list, or null. */
  selectedCategoryId: string | null;
  onSelect(categoryId: string | null): void;
}

/** Each category's share of the month. Renders nothing for a month without expenses. */
export function CategoryBreakdown({
  month,
  currency,
  selectedCategoryId,
  onSelect,
}: CategoryBreakdownProps): ReactNode {
  const { t } = useTranslation('spending');
  const [isExpanded, setIsExpanded] = useState(false);
  const totals = useAppSelector(state =>
    selectCategoryTotals(state, month, currency),
  );
  const monthTotal = useAppSelector(state =>
    selectMonthTotal(state, month, currency),
  );
  if (monthTotal === 0) {
    return null;
  }

  // The toggle is as high as a row, so hiding a single row would save nothing.
  const isCollapsible = totals.length > COLLAPSED_ROW_COUNT + 1;
  const visibleTotals =
    isCollapsible && !isExpanded
      ? totals.slice(0, COLLAPSED_ROW_COUNT)
      : totals;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.bar}>
        {totals.map(({ category, total }) => (
          <View
            key={category.id}
            style={[
              styles.segment,
              {
                flexGrow: (total * 100) / monthTotal,
                backgroundColor: getCategoryColor(category.colorIndex),
              },
              selectedCategoryId !== null &&
                selectedCategoryId !== category.id &&
                styles.dimmedSegment,
            ]}
          />
        ))}
      </View>
      {visibleTotals.map(({ category, total }) => (
        <CategoryTotalRow
          key={category.id}
          category={category}
          total={total}
          monthTotal={monthTotal}
          currency={currency}
          isSelected={category.id === selectedCategoryId}
          onPress={() =>
            onSelect(category.id === selectedCategoryId ? null : category.id)
          }
        />
      ))}
      {isCollapsible && (
        <TextButton
          label={
            isExpanded
              ? t('breakdown.showFewer')
              : t('breakdown.showAll', { categoryCount: totals.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  bar: { flexDirection: 'row', gap: 3, margin: SPACING.sm, overflow: 'hidden' },
  segment: { width: 4, height: 12, borderRadius: RADIUS.pill },
  dimmedSegment: { opacity: 0.25 },
});
