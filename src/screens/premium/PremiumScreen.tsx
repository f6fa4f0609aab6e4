import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function PremiumScreen({
  navigation,
}: StackScreenProps<'Premium'>): ReactNode {
  const { t } = useTranslation('premium');
  return (
    <Screen>
      <Header title={t('title')} onClose={navigation.goBack} />
    </Screen>
  );
}
