import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/layout/TabHeader';
import { Screen } from '../../components/layout/Screen';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <TabHeader title={t('title')} />
    </Screen>
  );
}
