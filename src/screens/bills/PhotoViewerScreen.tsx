import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';

export function PhotoViewerScreen({
  navigation,
}: StackScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation('bills');
  return (
    <Screen>
      <Header title={t('photoTitle')} onClose={navigation.goBack} />
    </Screen>
  );
}
