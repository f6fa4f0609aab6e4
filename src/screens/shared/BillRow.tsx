import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { formatMoney } from '../../domain/money';
import type { Bill } from '../../domain/records/bill';
import { ME_PERSON_ID } from '../../domain/records/person';
import { getShareAmount } from '../../domain/split';
import type { StackNavigation } from '../../navigation/routes';
import { selectCategory } from '../../store/categories/categorySelectors';
import { useAppSelector } from '../../store/hooks';
import { useIsTextExtraLarge } from '../../theme/fontScale';
import { SPACING } from '../../theme/metrics';
import { useBillBackup } from './useBillBackup';
import { useDateLabel } from './useDateLabel';

/** On a narrower screen, the second line has no room for the number of people. */
const MIN_REGULAR_WIDTH = 375;

interface BillRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  bill: Bill;
  /** What follows the date. */
  detail: 'personCount' | 'backup';
  /** For a row under a month heading, which has the year. */
  isYearHidden?: boolean;
}

/** A bill in a list. It opens Bill detail. */
export const BillRow = memo(function BillRowContent({
  bill,
  detail,
  isYearHidden,
  ...accessibilityProps
}: BillRowProps): ReactNode {
  const { t } = useTranslation(['bills', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const isTextExtraLarge = useIsTextExtraLarge();
  const category = useAppSelector(state =>
    selectCategory(state, bill.categoryId),
  );
  const backup = useBillBackup(bill);
  const dateLabel = useDateLabel(bill.date, { isYearHidden });

  const { currency, personIds, total } = bill;
  const title = bill.merchant || t('common:untitledBill');
  const isShared = personIds.length > 1;
  const subtitle =
    detail === 'personCount' && isShared && !isCompact
      ? `${dateLabel} · ${t('common:personCount', { count: personIds.length })}`
      : dateLabel;

  function formatMyShare(): string {
    if (!isShared) {
      return t('onlyMe');
    }
    const amount = getShareAmount(bill.shares, ME_PERSON_ID);
    return amount === 0
      ? t('noShare')
      : t('myShare', { amount: formatMoney(amount, currency) });
  }
  const myShare = formatMyShare();
  const label = [title, subtitle, formatMoney(total, currency), myShare].join(
    ', ',
  );

  return (
    <Touchable
      {...accessibilityProps}
      aria-label={detail === 'backup' ? `${label}, ${backup.label}` : label}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
      style={styles.row}
    >
      <CategoryIcon
        category={category}
        size={isCompact ? 'small' : 'regular'}
      />
      <View style={styles.flexible}>
        <Row canWrap={isTextExtraLarge}>
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            style={isTextExtraLarge ? styles.fullWidth : styles.title}
          >
            {title}
          </Text>
          <Amount amount={total} currency={currency} />
        </Row>
        <Row gap="xs" justify="space-between" canWrap>
          <Row gap="xs">
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
            {detail === 'backup' && (
              <Icon
                icon={backup.icon}
                size={15}
                color={backup.hasFailed ? 'negative' : 'onSurfaceVariant'}
              />
            )}
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {myShare}
          </Text>
        </Row>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  title: { flex: 1, minWidth: '30%' },
});
