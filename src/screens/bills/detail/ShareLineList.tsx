import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import type { Bill } from '../../../domain/records/bill';
import { computeShareLines, type ShareLine } from '../../../domain/shareLines';
import { SPACING } from '../../../theme/metrics';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import { formatChargeList, formatPortion } from './billText';

interface ShareLineListProps {
  bill: Bill;
  personId: string;
}

export function ShareLineList({
  bill,
  personId,
}: ShareLineListProps): ReactNode {
  const { t } = useTranslation('bills');
  const formatItemName = useItemNameFormatter();

  function formatLabel(line: ShareLine): string {
    switch (line.kind) {
      case 'item':
        return [
          formatItemName(bill.items[line.itemIndex], line.itemIndex),
          formatPortion(line),
        ]
          .filter(Boolean)
          .join('\u00a0·\u00a0');
      case 'equal':
        return `${t('lines.equal')} · 1/${bill.personIds.length}`;
      case 'charges':
        return formatChargeList(t, bill).replace(/^./, letter =>
          letter.toUpperCase(),
        );
      case 'rounding':
        return t('lines.rounding');
    }
  }

  return (
    <View style={styles.lines}>
      {computeShareLines(bill, personId).map((line, index) => (
        <Row key={index} accessible align="flex-start">
          <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
            {formatLabel(line)}
          </Text>
          <Amount
            amount={line.amount}
            currency={bill.currency}
            size="small"
            color="onSurfaceVariant"
            hasSymbol={false}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The horizontal padding aligns the lines with the name and the amount above them.
  lines: {
    gap: SPACING.xs,
    paddingLeft: 68,
    paddingRight: 46,
    paddingBottom: SPACING.md,
  },
  label: { flex: 1, minWidth: '40%' },
});
