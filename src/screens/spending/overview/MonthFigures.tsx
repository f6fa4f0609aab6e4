import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Text } from '../../../components/Text';
import { formatMoney, formatShortMoney } from '../../../domain/money';
import type { MonthSpending } from '../../../domain/spending/monthSpending';
import { useFontScale } from '../../../theme/fontScale';
import { SPACING } from '../../../theme/metrics';

/** In characters, at a font scale of 1. Beside the details, a longer total would shrink too much. */
const MAX_INLINE_TOTAL_LENGTH = 12;

interface MonthFiguresProps extends MonthSpending {
  currency: string;
  dailyAverage: number | null;
}

/** The month's total, with its expense count and daily average. */
export function MonthFigures({
  total,
  expenses,
  currency,
  dailyAverage,
}: MonthFiguresProps): ReactNode {
  const { t } = useTranslation('spending');
  const fontScale = useFontScale();
  const isInline =
    formatMoney(total, currency).length * fontScale <= MAX_INLINE_TOTAL_LENGTH;
  const details = [
    t('expenseCount', { count: expenses.length }),
    dailyAverage !== null &&
      t('dailyAverage', { amount: formatShortMoney(dailyAverage, currency) }),
  ].filter(Boolean);
  return (
    <View style={[styles.figures, isInline && styles.inlineFigures]}>
      <Amount amount={total} currency={currency} size="large" />
      {expenses.length > 0 && (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          align={isInline ? 'right' : 'left'}
          style={styles.details}
        >
          {details.join(isInline ? '\n' : ' · ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { marginBottom: SPACING.sm },
  details: { flexShrink: 0 },
  inlineFigures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
