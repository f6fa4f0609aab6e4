import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function ScanningScreen({
  navigation,
}: StackScreenProps<'Scanning'>): ReactNode {
  const { t } = useTranslation('scan');
  return (
    <Screen>
      <Header title={t('reading')} onClose={navigation.goBack} />
    </Screen>
  );
}
