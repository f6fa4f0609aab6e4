import HandCoins from 'lucide-react-native/icons/hand-coins';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/layout/Row';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import {
  getHistoryAmount,
  type HistoryRecord,
  isRepayment,
} from '../../../domain/balances';
import { selectCategoryResolver } from '../../../store/categories/categorySelectors';
import { useAppSelector } from '../../../store/hooks';
import { useDateLabel } from '../../shared/useDateLabel';
import { usePersonResolver } from '../../shared/usePersonResolver';
import { isLongName } from '../isLongName';

interface HistoryRowProps {
  record: HistoryRecord;
  personId: string;
  onPress(record: HistoryRecord): void;
}

/** A bill or a repayment, with what it added to the friend's balance. */
export const HistoryRow = memo(function HistoryRowContent({
  record,
  personId,
  onPress,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const resolveCategory = useAppSelector(selectCategoryResolver);
  const { name } = usePersonResolver()(personId);
  const dateLabel = useDateLabel(record.date);
  const amount = getHistoryAmount(record, personId);
  const amountProps = { amount, currency: record.currency, hasPlusSign: true };

  function formatPayment(key: 'toMe' | 'fromMe' | 'paidByFriend'): string {
    return isLongName(name)
      ? t(`history.${key}Short`)
      : t(`history.${key}`, { name });
  }

  /** A `detail` that does not fit beside the date moves to the next line whole. */
  function renderSubtitle(detail: string): ReactNode {
    return (
      <Row gap="xs" canWrap>
        <Text
          variant="caption"
          color="onSurfaceVariant"
        >{`${dateLabel} ·`}</Text>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={2}
          style={styles.detail}
        >
          {detail}
        </Text>
      </Row>
    );
  }

  if (isRepayment(record)) {
    return (
      <ListRow
        // Focus returns here from the sheet, and must not follow a recycled row down the list.
        key={record.id}
        title={formatPayment(record.direction)}
        subtitle={record.note ? renderSubtitle(record.note) : dateLabel}
        leading={<IconTile icon={HandCoins} />}
        trailing={<Amount {...amountProps} />}
        onPress={() => onPress(record)}
      />
    );
  }
  const payer =
    amount > 0 ? t('history.paidByMe') : formatPayment('paidByFriend');
  return (
    <ListRow
      title={record.merchant || t('common:untitledBill')}
      subtitle={renderSubtitle(payer)}
      leading={<CategoryIcon category={resolveCategory(record.categoryId)} />}
      trailing={
        <Amount {...amountProps} color={amount > 0 ? 'positive' : 'negative'} />
      }
      onPress={() => onPress(record)}
    />
  );
});

const styles = StyleSheet.create({ detail: { flexShrink: 1 } });
