import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function ProfileScreen({
  navigation,
}: StackScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <Header title={t('profileTitle')} onBack={navigation.goBack} />
    </Screen>
  );
}
