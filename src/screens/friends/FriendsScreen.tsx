import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useSheet } from '../../components/sheets/useSheet';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import {
  selectActiveFriendSummaries,
  selectArchivedFriendSummaries,
} from '../../store/people/friendSelectors';
import { EmptyTabBody } from '../shared/EmptyTabBody';
import { RestoreProgressCard } from '../shared/RestoreProgressCard';
import { FriendNameSheet } from './FriendNameSheet';
import { ArchivedLink } from './list/ArchivedLink';
import { BalanceTotalsCard } from './list/BalanceTotalsCard';
import { FriendList } from './list/FriendList';

export function FriendsScreen({
  navigation,
}: TabScreenProps<'Friends'>): ReactNode {
  const { t } = useTranslation('friends');
  const activeSummaries = useAppSelector(selectActiveFriendSummaries);
  const archivedSummaries = useAppSelector(selectArchivedFriendSummaries);
  const addSheet = useSheet();
  return (
    <Screen>
      <TabHeader
        title={t('title')}
        trailing={
          <IconButton
            icon={UserPlus}
            label={t('add')}
            variant="tonal"
            onPress={addSheet.open}
          />
        }
      />
      {activeSummaries.length + archivedSummaries.length > 0 ? (
        <FriendList
          summaries={activeSummaries}
          bottomEdge="tabBar"
          header={
            <>
              <RestoreProgressCard />
              <BalanceTotalsCard />
            </>
          }
          footer={
            <ArchivedLink
              summaries={archivedSummaries}
              onPress={() => navigation.navigate('ArchivedFriends')}
            />
          }
        />
      ) : (
        <EmptyTabBody>
          <EmptyState title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('add')} icon={UserPlus} onPress={addSheet.open} />
          </EmptyState>
        </EmptyTabBody>
      )}
      <FriendNameSheet key={addSheet.key} {...addSheet.props} />
    </Screen>
  );
}
