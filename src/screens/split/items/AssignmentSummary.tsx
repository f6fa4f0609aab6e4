import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '../../../components/AvatarStack';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatAmount } from '../../../domain/money';
import type { BillItem } from '../../../domain/records/bill';
import { hasCustomWeights } from '../../../domain/weight';
import { usePersonResolver } from '../../shared/usePersonResolver';

/** A longer avatar stack leaves no room for the word "Everyone". */
const MAX_AVATAR_COUNT_WITH_LABEL = 5;

interface AssignmentSummaryProps {
  item: BillItem;
  currency: string;
  personCount: number;
  maxAvatarCount: number;
}

/** Who has an item, and what it costs each of them before the bill's charges. */
export function AssignmentSummary({
  item: { assignments, lineTotal },
  currency,
  personCount,
  maxAvatarCount,
}: AssignmentSummaryProps): ReactNode {
  const { t } = useTranslation('split');
  const resolvePerson = usePersonResolver();
  const people = assignments.map(({ personId }) => resolvePerson(personId));

  function formatSummary(): string {
    if (hasCustomWeights(assignments)) {
      return assignments
        .map(({ weight }, index) => `${people[index].name}\u00a0×${weight}`)
        .join(' · ');
    }
    if (people.length === 1) {
      return people[0].name;
    }
    const amountEach = t(
      lineTotal % people.length === 0
        ? 'item.amountEach'
        : 'item.approximateAmountEach',
      { amount: formatAmount(Math.round(lineTotal / people.length), currency) },
    );
    const hasRoomForLabel =
      people.length < maxAvatarCount &&
      people.length <= MAX_AVATAR_COUNT_WITH_LABEL;
    return people.length === personCount && hasRoomForLabel
      ? t('item.everyone', { amountEach })
      : amountEach;
  }

  return people.length === 0 ? (
    <>
      <Icon icon={CircleAlert} size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.text}>
        {t('item.unassigned')}
      </Text>
    </>
  ) : (
    <>
      <AvatarStack people={people} maxCount={maxAvatarCount} />
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={2}
        style={styles.text}
      >
        {formatSummary()}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
