import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';

interface NewBillSheetProps extends SheetVisibilityProps {
  onScan(): void;
  onEnterManually(): void;
}

export function NewBillSheet({
  onScan,
  onEnterManually,
  ...sheetProps
}: NewBillSheetProps): ReactNode {
  const { t } = useTranslation(['bills', 'common']);
  return (
    <OptionSheet
      {...sheetProps}
      title={t('newBill')}
      options={[
        {
          value: 'scan',
          label: t('common:actions.scanReceipt'),
          description: t('scanDescription'),
          leading: <IconTile icon={ScanLine} />,
        },
        {
          value: 'manual',
          label: t('common:actions.enterManually'),
          description: t('manualDescription'),
          leading: <IconTile icon={PencilLine} />,
        },
      ]}
      onSelect={source => (source === 'scan' ? onScan() : onEnterManually())}
    />
  );
}
