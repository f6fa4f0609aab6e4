import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { getCategoryName } from '../../../domain/categories';
import { formatDate } from '../../../domain/dateFormat';
import type { Bill } from '../../../domain/records/bill';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectCategory } from '../../../store/categories/categorySelectors';
import { useAppSelector } from '../../../store/hooks';
import { ReceiptThumbnail } from '../../shared/ReceiptThumbnail';
import { useBillBackup } from '../../shared/useBillBackup';

export function BillSummaryCard({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const category = useAppSelector(state =>
    selectCategory(state, bill.categoryId),
  );
  const backup = useBillBackup(bill);
  return (
    <SummaryCard hasMark={bill.photoKey === null}>
      <Row gap="md">
        <View style={styles.text}>
          <Text role="heading" variant="heading" color="onSummaryCard">
            {bill.merchant || t('untitledBill')}
          </Text>
          <Amount
            amount={bill.total}
            currency={bill.currency}
            size="large"
            color="onSummaryCard"
          />
          <Text variant="caption" color="onSummaryCardVariant">
            {formatDate(bill.date, language)} ·{' '}
            {getCategoryName(category, language)}
          </Text>
          {/* On its own line, so that the card keeps its height when the label changes. */}
          <Row gap="xs">
            <Icon icon={backup.icon} size={15} color="onSummaryCardVariant" />
            <Text
              variant="caption"
              color="onSummaryCardVariant"
              style={styles.backupLabel}
            >
              {backup.label}
            </Text>
          </Row>
        </View>
        {bill.photoKey !== null && (
          <ReceiptThumbnail
            photoKey={bill.photoKey}
            rotation={bill.photoRotation}
          />
        )}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  backupLabel: { flexShrink: 1 },
});
