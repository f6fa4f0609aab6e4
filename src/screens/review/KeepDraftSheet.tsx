import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../components/sheets/Sheet';
import { StatusMessage } from '../../components/StatusMessage';
import { TextButton } from '../../components/TextButton';
import { WriteFailureBanner } from '../shared/WriteFailureBanner';

interface KeepDraftSheetProps extends SheetVisibilityProps {
  onKeep(): void;
  onDiscard(): void;
}

export function KeepDraftSheet({
  onKeep,
  onDiscard,
  ...sheetProps
}: KeepDraftSheetProps): ReactNode {
  const { t } = useTranslation('review');
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button label={t('leave.keep')} onPress={onKeep} />
          <Button
            label={t('leave.stay')}
            variant="tonal"
            onPress={sheetProps.onClose}
          />
          <TextButton
            label={t('leave.discard')}
            color="negative"
            onPress={onDiscard}
          />
        </>
      }
    >
      <StatusMessage
        icon={FilePenLine}
        title={t('leave.title')}
        message={t('leave.message')}
      />
      <WriteFailureBanner />
    </Sheet>
  );
}
