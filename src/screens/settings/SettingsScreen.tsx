import { useScrollToTop } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { TabHeader } from '../../components/layout/TabHeader';
import { ListCard } from '../../components/lists/ListCard';
import { useSheet } from '../../components/sheets/useSheet';
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { RestoreProgressCard } from '../shared/RestoreProgressCard';
import { useSyncRefreshControl } from '../shared/useSyncRefreshControl';
import { AccountCard } from './accountCard/AccountCard';
import { PremiumCard } from './PremiumCard';
import { DefaultCurrencyRow } from './rows/DefaultCurrencyRow';
import { ExportRow } from './rows/ExportRow';
import { LanguageRow } from './rows/LanguageRow';
import { NotificationsRow } from './rows/NotificationsRow';
import { SettingsRow } from './rows/SettingsRow';
import { SignOutSheet } from './rows/SignOutSheet';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation([
    'settings',
    'account',
    'categories',
    'feedback',
  ]);
  const refreshControl = useSyncRefreshControl();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);
  const signOutSheet = useSheet();
  // Unlike `selectIsSignedIn`, this stays true after the session has expired.
  const hasAccount = useAppSelector(
    state => state.session.ownerId !== SIGNED_OUT_OWNER_ID,
  );
  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScreenScroll ref={scrollRef} hasTabBar refreshControl={refreshControl}>
        <AccountCard />
        <RestoreProgressCard />
        <PremiumCard />
        <ListCard>
          <LanguageRow />
          <DefaultCurrencyRow />
          <SettingsRow
            icon={Shapes}
            title={t('categories:title')}
            onPress={() => navigation.navigate('Categories')}
          />
          <NotificationsRow />
        </ListCard>
        <ListCard>
          <ExportRow />
          <SettingsRow
            icon={MessageCircle}
            title={t('feedback:title')}
            onPress={() => navigation.navigate('Feedback')}
          />
        </ListCard>
        {hasAccount && (
          <ListCard>
            <SettingsRow
              icon={LogOut}
              title={t('signOut.label')}
              onPress={signOutSheet.open}
            />
            <SettingsRow
              icon={Trash}
              title={t('account:delete.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListCard>
        )}
      </ScreenScroll>
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
