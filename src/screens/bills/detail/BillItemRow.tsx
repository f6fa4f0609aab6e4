import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { AvatarStack } from '../../../components/AvatarStack';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import type { Bill } from '../../../domain/records/bill';
import { hasCustomWeights } from '../../../domain/weight';
import { SPACING } from '../../../theme/metrics';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import { usePersonResolver } from '../../shared/usePersonResolver';

const MAX_AVATAR_COUNT = 4;

interface BillItemRowProps {
  bill: Bill;
  itemIndex: number;
}

/** An item and, on a bill that is split by item, who had it. */
export const BillItemRow = memo(function BillItemRowContent({
  bill,
  itemIndex,
}: BillItemRowProps): ReactNode {
  const { t } = useTranslation('bills');
  const formatItemName = useItemNameFormatter();
  const resolvePerson = usePersonResolver();
  const item = bill.items[itemIndex];
  const { assignments, lineTotal, quantity } = item;
  const people = assignments.map(({ personId }) => resolvePerson(personId));
  const hasAssignees =
    bill.splitMode === 'item' && bill.personIds.length > 1 && people.length > 0;

  function formatAssignees(): string {
    if (hasCustomWeights(assignments)) {
      return people
        .map(({ name }, index) => `${name}\u00a0×${assignments[index].weight}`)
        .join(', ');
    }
    return people.length === bill.personIds.length
      ? t('detail.everyone')
      : people.map(({ name }) => name).join(', ');
  }

  return (
    <View accessible style={styles.row}>
      <Row gap="md" align="flex-start">
        <Text style={styles.name}>
          {`${quantity}× ${formatItemName(item, itemIndex)}`}
        </Text>
        <Amount amount={lineTotal} currency={bill.currency} hasSymbol={false} />
      </Row>
      {hasAssignees && (
        <Row gap="xs">
          <View aria-hidden>
            <AvatarStack people={people} maxCount={MAX_AVATAR_COUNT} />
          </View>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            style={styles.assignees}
          >
            {formatAssignees()}
          </Text>
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  name: { flex: 1, minWidth: '40%' },
  assignees: { flex: 1 },
});
