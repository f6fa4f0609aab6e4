import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../../components/sheets/Sheet';
import { useAfterHidden } from '../../../components/sheets/useAfterHidden';
import { Text } from '../../../components/Text';
import type { MismatchFix } from '../../../domain/draft/mismatchFixes';
import { useServices } from '../../../services/ServicesContext';
import type { DraftForm } from '../useDraftForm';
import { MismatchOptions } from './MismatchOptions';
import { useMismatchText } from './useMismatchText';

interface MismatchSheetProps extends SheetVisibilityProps {
  form: DraftForm;
  /** Called once the sheet is hidden, as a field behind a modal cannot take the focus. */
  onEditPrintedTotal(): void;
}

export function MismatchSheet({
  form,
  onEditPrintedTotal,
  ...sheetProps
}: MismatchSheetProps): ReactNode {
  const { t } = useTranslation('review');
  const { haptics } = useServices();
  const { title, printedTotal } = useMismatchText(form);
  const { runAfterHidden, onHidden } = useAfterHidden();

  function applyFix(fix: MismatchFix): void {
    sheetProps.onClose();
    form.editDraft(() => fix.draft);
    haptics.trigger('success');
  }

  function requestEdit(): void {
    runAfterHidden(onEditPrintedTotal);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={title}
      onHidden={onHidden}
      footer={
        <Button
          label={t('mismatch.keep')}
          variant="tonal"
          onPress={sheetProps.onClose}
        />
      }
    >
      <Text color="onSurfaceVariant">
        {t('mismatch.message', { amount: printedTotal })}
      </Text>
      <MismatchOptions
        form={form}
        onSelectFix={applyFix}
        onEditPrintedTotal={requestEdit}
      />
    </Sheet>
  );
}
