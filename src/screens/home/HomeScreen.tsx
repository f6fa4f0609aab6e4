import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { TabHeader } from '../../components/layout/TabHeader';
import { useStartBill } from '../shared/useStartBill';
import { DraftCard } from './DraftCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { startScan, startManualBill, continueDraft, sheets } = useStartBill();
  return (
    <Screen>
      <TabHeader title={t('common:appName')} hasLogo />
      <ScreenScroll hasTabBar>
        <DraftCard onPress={continueDraft} />
        <EmptyState title={t('empty.title')} message={t('empty.message')}>
          <Button
            label={t('common:actions.scanReceipt')}
            icon={ScanLine}
            onPress={startScan}
          />
          <Button
            label={t('common:actions.enterManually')}
            icon={PencilLine}
            variant="tonal"
            onPress={startManualBill}
          />
        </EmptyState>
      </ScreenScroll>
      {sheets}
    </Screen>
  );
}
