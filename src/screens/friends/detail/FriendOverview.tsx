import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import {
  type FriendSummary,
  hasBalance,
} from '../../../store/people/friendSelectors';
import { SPACING } from '../../../theme/metrics';
import { usePersonResolver } from '../../shared/usePersonResolver';
import { BalanceGrid } from './BalanceGrid';

const AVATAR_SIZE = 72;
/** The scroll offset at which the name has passed under the screen's header. */
export const NAME_BOTTOM_OFFSET = AVATAR_SIZE + 36;

interface FriendOverviewProps {
  summary: FriendSummary;
  onPressBalance(currency: string): void;
}

export function FriendOverview({
  summary,
  onPressBalance,
}: FriendOverviewProps): ReactNode {
  const { t } = useTranslation('friends');
  const { personId, status, balances } = summary;
  const person = usePersonResolver()(personId);
  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <Avatar person={person} size={AVATAR_SIZE} />
        <Text
          role="heading"
          variant="largeTitle"
          align="center"
          style={styles.name}
        >
          {person.name}
        </Text>
        <Row>
          {status !== 'active' && (
            <Badge label={t(`status.${status}`)} tone="warning" />
          )}
          {!hasBalance(summary) && (
            <Badge label={t('row.settled')} tone="positive" icon={Check} />
          )}
        </Row>
      </View>
      {hasBalance(summary) && (
        <BalanceGrid balances={balances} onPress={onPressBalance} />
      )}
      <Banner message={t('detail.balancesOnly')} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  identity: { alignItems: 'center', gap: SPACING.xs },
  name: { marginTop: SPACING.xs },
});
