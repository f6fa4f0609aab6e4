import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/Text';
import type { StackNavigation } from '../../../navigation/routes';
import type { FriendSummary } from '../../../store/people/friendSelectors';
import { SPACING } from '../../../theme/metrics';
import { usePersonResolver } from '../../shared/usePersonResolver';

/** A friend with one balance a currency. It opens Friend detail. */
export const FriendRow = memo(function FriendRowContent({
  summary: { personId, status, balances, billCount },
}: {
  summary: FriendSummary;
}): ReactNode {
  const { t } = useTranslation('friends');
  const navigation = useNavigation<StackNavigation>();
  const person = usePersonResolver()(personId);
  const billCountText =
    billCount === 0
      ? t('row.noBills')
      : t('row.billCount', { count: billCount });
  const amounts = balances.map(({ currency, amount }, index) => (
    <View
      key={currency}
      style={[styles.balance, index > 0 && styles.laterBalance]}
    >
      <Amount
        amount={Math.abs(amount)}
        currency={currency}
        color={amount > 0 ? 'positive' : 'negative'}
      />
      <Text variant="caption" color="onSurfaceVariant" align="right">
        {t(amount > 0 ? 'row.owedToMe' : 'row.owedByMe')}
      </Text>
    </View>
  ));
  return (
    <ListRow
      title={person.name}
      subtitle={
        status === 'deleted'
          ? `${t('status.deleted')} · ${billCountText}`
          : billCountText
      }
      leading={<Avatar person={person} size={44} />}
      trailing={
        amounts.length > 0 ? amounts : billCount > 0 && t('row.settled')
      }
      onPress={() => navigation.navigate('FriendDetail', { personId })}
    />
  );
});

const styles = StyleSheet.create({
  balance: { maxWidth: '100%', alignItems: 'flex-end' },
  laterBalance: { marginTop: SPACING.sm },
});
