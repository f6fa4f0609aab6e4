import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/layout/TabHeader';
import { Screen } from '../../components/layout/Screen';

export function SpendingScreen(): ReactNode {
  const { t } = useTranslation('spending');
  return (
    <Screen>
      <TabHeader title={t('title')} />
    </Screen>
  );
}
