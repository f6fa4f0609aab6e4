import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function ReviewScreen({
  navigation,
}: StackScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation('review');
  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
    </Screen>
  );
}
