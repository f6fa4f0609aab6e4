import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function ArchivedFriendsScreen({
  navigation,
}: StackScreenProps<'ArchivedFriends'>): ReactNode {
  const { t } = useTranslation('friends');
  return (
    <Screen>
      <Header title={t('archivedTitle')} onBack={navigation.goBack} />
    </Screen>
  );
}
