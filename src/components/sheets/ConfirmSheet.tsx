import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import type { IconSource } from '../Icon';
import { useAsyncAction } from '../useAsyncAction';
import { MessageSheet } from './MessageSheet';
import type { SheetVisibilityProps } from './Sheet';
import { useAfterHidden } from './useAfterHidden';

interface ConfirmSheetProps extends SheetVisibilityProps {
  title: string;
  /** Names what will be lost or changed. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  children?: ReactNode;
  /** Runs once and closes the sheet itself. A rejection is displayed, and the sheet stays open. */
  onConfirm(): void | Promise<void>;
  /** Called once the sheet has left the screen after a successful `onConfirm`. */
  onComplete?(): void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  icon = Trash,
  isDestructive = true,
  children,
  onConfirm,
  onComplete,
  onHidden,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const afterHidden = useAfterHidden();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    afterHidden.runAfterHidden(() => onComplete?.());
  });
  return (
    <MessageSheet
      {...sheetProps}
      icon={icon}
      tone={isDestructive ? 'negative' : 'primary'}
      action={{
        label: confirmLabel,
        variant: isDestructive ? 'destructive' : 'primary',
        isLoading: confirmation.isPending,
        onPress: confirmation.run,
      }}
      closeLabel={cancelLabel ?? t('actions.cancel')}
      onHidden={() => {
        confirmation.clearError();
        onHidden?.();
        afterHidden.onHidden();
      }}
    >
      {children}
      {confirmation.error && (
        <Banner tone="negative" message={t('errors.actionFailed')} />
      )}
    </MessageSheet>
  );
}
