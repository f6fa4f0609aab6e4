import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getCategoryName } from '../../../domain/categories';
import { formatMoney } from '../../../domain/money';
import { formatPercent } from '../../../domain/spending/formatPercent';
import type { CategoryTotal } from '../../../domain/spending/monthSpending';
import { useLanguage } from '../../../i18n/useLanguage';
import { createStyleHook } from '../../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';

interface CategoryTotalRowProps extends CategoryTotal {
  monthTotal: number;
  currency: string;
  isSelected: boolean;
  onPress(): void;
}

export function CategoryTotalRow({
  category,
  total,
  monthTotal,
  currency,
  isSelected,
  onPress,
}: CategoryTotalRowProps): ReactNode {
  const { t } = useTranslation('spending');
  const styles = useStyles();
  const name = getCategoryName(category, useLanguage());
  const percent = formatPercent(total, monthTotal);
  return (
    <Touchable
      aria-label={t('breakdown.rowLabel', {
        category: name,
        percent,
        amount: formatMoney(total, currency),
      })}
      accessibilityHint={t('breakdown.rowHint')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <CategoryIcon category={category} size="inline" />
      <Row canWrap style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {percent}
        </Text>
      </Row>
      <View style={styles.amount}>
        <Amount amount={total} currency={currency} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
  labels: { flex: 1 },
  name: { flexShrink: 1 },
  amount: { maxWidth: '45%' },
}));
