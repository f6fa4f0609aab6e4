import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { StatusMessage } from '../../components/StatusMessage';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectArchivedFriendSummaries } from '../../store/people/friendSelectors';
import { FriendList } from './list/FriendList';

export function ArchivedFriendsScreen({
  navigation,
}: StackScreenProps<'ArchivedFriends'>): ReactNode {
  const { t } = useTranslation('friends');
  const summaries = useAppSelector(selectArchivedFriendSummaries);
  return (
    <Screen>
      <Header title={t('archivedTitle')} onBack={navigation.goBack} />
      {summaries.length > 0 ? (
        <FriendList
          summaries={summaries}
          bottomEdge="safeArea"
          header={<Banner message={t('archive.notice')} />}
        />
      ) : (
        <ScreenScroll>
          <StatusMessage
            icon={Archive}
            title={t('archive.emptyTitle')}
            message={t('archive.emptyMessage')}
            style={styles.status}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { marginVertical: 'auto' } });
