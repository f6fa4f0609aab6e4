import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function FriendDetailScreen({
  navigation,
}: StackScreenProps<'FriendDetail'>): ReactNode {
  const { t } = useTranslation('friends');
  return (
    <Screen>
      <Header title={t('detailTitle')} onBack={navigation.goBack} />
    </Screen>
  );
}
