import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InsetPanel } from '../../components/InsetPanel';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { getBalanceAmount, getBillBalanceChanges } from '../../domain/balances';
import type { Bill } from '../../domain/records/bill';
import { useAppSelector } from '../../store/hooks';
import { selectBalances } from '../../store/people/balanceSelectors';
import { PersonAvatar } from '../shared/PersonAvatar';
import { useResultingBalanceFormatter } from '../shared/useResultingBalanceFormatter';

/** The balance that each affected friend will have once `bill` is deleted. */
export function DeletionEffects({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation('bills');
  const formatResultingBalance = useResultingBalanceFormatter();
  // Read once, so that the bill is not subtracted a second time while the sheet closes.
  const [balances] = useState(useAppSelector(selectBalances));
  const { currency } = bill;
  return (
    <InsetPanel>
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
    </InsetPanel>
  );
}

const styles = StyleSheet.create({ sentence: { flex: 1 } });
