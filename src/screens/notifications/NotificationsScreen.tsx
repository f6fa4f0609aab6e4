import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation('notifications');
  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
    </Screen>
  );
}
