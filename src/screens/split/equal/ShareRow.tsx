import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../domain/money';
import type { Share } from '../../../domain/records/bill';
import { ME_PERSON_ID } from '../../../domain/records/person';
import { getShareStatus } from '../../../domain/shareStatus';
import { useFontScale } from '../../../theme/fontScale';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { usePersonResolver } from '../../shared/usePersonResolver';

interface ShareRowProps extends Share {
  currency: string;
  payerPersonId: string;
  /** False when nobody can be removed, so that the amount aligns with the card's edge. */
  hasActionColumn: boolean;
  onRemove(personId: string): void;
}

export const ShareRow = memo(function ShareRowContent({
  personId,
  amount,
  currency,
  payerPersonId,
  hasActionColumn,
  onRemove,
}: ShareRowProps): ReactNode {
  const { t } = useTranslation(['split', 'bills']);
  const resolvePerson = usePersonResolver();
  const hasLargeText = useFontScale() > 1;
  const person = resolvePerson(personId);
  const status = getShareStatus({ personId, amount }, payerPersonId);
  const statusText = t(`bills:shareStatus.${status}`, {
    payerName: resolvePerson(payerPersonId).name,
  });
  return (
    <View style={styles.frame}>
      <ListRow
        accessible
        aria-label={`${person.name}, ${statusText}, ${formatMoney(amount, currency)}`}
        leading={<Avatar person={person} />}
        title={person.name}
        subtitle={
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={hasLargeText ? 2 : 1}
          >
            {statusText}
          </Text>
        }
        trailing={<Amount amount={amount} currency={currency} />}
        style={styles.row}
      />
      <View style={hasActionColumn ? styles.action : styles.margin}>
        {personId !== ME_PERSON_ID && (
          <IconButton
            icon={X}
            label={t('people.remove', { name: person.name })}
            variant="plain"
            onPress={() => onRemove(personId)}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingRight: 0 },
  action: { width: MIN_TOUCH_SIZE },
  margin: { width: SPACING.lg },
});
