import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EnterManuallyButton } from './EnterManuallyButton';

interface NoBillsStateProps {
  onScan(): void;
  onEnterManually(): void;
}

export function NoBillsState({
  onScan,
  onEnterManually,
}: NoBillsStateProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  return (
    <EmptyState title={t('empty.title')} message={t('empty.message')}>
      <Button
        label={t('common:actions.scanReceipt')}
        icon={ScanLine}
        onPress={onScan}
      />
      <EnterManuallyButton onPress={onEnterManually} />
    </EmptyState>
  );
}
