import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen>
      <Header title={t('deleteTitle')} onBack={navigation.goBack} />
    </Screen>
  );
}
