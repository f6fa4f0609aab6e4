import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetVisibilityProps } from './Sheet';

interface DiscardSheetProps extends SheetVisibilityProps {
  onConfirm(): void;
}

/** Asks before a form's unsaved input is lost. */
export function DiscardSheet(sheetProps: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
