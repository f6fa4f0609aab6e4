import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dateFormat';
import { shiftMonth } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentMonth } from '../../../store/spending/spendingSelectors';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SPACING } from '../../../theme/metrics';

const DIRECTION_ICONS = {
  more: { icon: TrendingUp, color: 'warning' },
  less: { icon: TrendingDown, color: 'positive' },
  same: { icon: Equal, color: 'onSurfaceVariant' },
} as const;

interface MonthChangeProps {
  /** The increase from the previous month, in minor units. */
  change: number;
  month: string;
  currency: string;
}

export function MonthChange({
  change,
  month,
  currency,
}: MonthChangeProps): ReactNode {
  const { t } = useTranslation('spending');
  const language = useLanguage();
  const styles = useStyles();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const direction = getDirection(change);
  const period =
    month === currentMonth
      ? t('change.monthToDate')
      : t('change.wholeMonth', {
          month: formatDate(shiftMonth(month, -1), language, 'month'),
        });
  return (
    <Row style={styles.row}>
      <Icon {...DIRECTION_ICONS[direction]} size={18} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t(`change.${direction}`, {
          amount: formatShortMoney(Math.abs(change), currency),
          period,
        })}
      </Text>
    </Row>
  );
}

function getDirection(change: number): keyof typeof DIRECTION_ICONS {
  if (change === 0) {
    return 'same';
  }
  return change > 0 ? 'more' : 'less';
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
