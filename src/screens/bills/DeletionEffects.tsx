import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { getBalanceAmount, getBillBalanceChanges } from '../../domain/balances';
import type { Bill } from '../../domain/records/bill';
import { useAppSelector } from '../../store/hooks';
import { selectBalances } from '../../store/people/balanceSelectors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { PersonAvatar } from '../shared/PersonAvatar';
import { useResultingBalanceFormatter } from '../shared/useResultingBalanceFormatter';

/** The balance that each affected friend will have once `bill` is deleted. */
export function DeletionEffects({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation('bills');
  const styles = useStyles();
  const formatResultingBalance = useResultingBalanceFormatter();
  // Read once, so that the bill is not subtracted a second time while the sheet closes.
  const [balances] = useState(useAppSelector(selectBalances));
  const { currency } = bill;
  return (
    <View style={styles.effects}>
      <Text variant="captionStrong" color="onSurfaceVariant">
        {t('delete.balances')}
      </Text>
      {getBillBalanceChanges(bill).map(({ personId, amount }) => (
        <Row key={personId}>
          <PersonAvatar personId={personId} size={24} />
          <Text variant="note" style={styles.sentence}>
            {formatResultingBalance(personId, {
              currency,
              amount:
                getBalanceAmount(balances.get(personId) ?? [], currency) -
                amount,
            })}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  effects: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.background,
  },
  sentence: { flex: 1 },
}));
