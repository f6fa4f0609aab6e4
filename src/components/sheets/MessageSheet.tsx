import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Button, type ButtonProps } from '../Button';
import { type StatusContent, StatusMessage } from '../StatusMessage';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface MessageSheetProps extends SheetVisibilityProps, StatusContent {
  action?: ButtonProps;
  /** Defaults to "Not now" below an `action`, and to "Close" without one. */
  closeLabel?: string;
  children?: ReactNode;
}

/** Explains a state such as "You're offline", and offers the next step. */
export function MessageSheet({
  isVisible,
  onClose,
  onHidden,
  action,
  closeLabel,
  ...statusProps
}: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = action ? (
    <>
      <Button {...action} />
      <Button
        label={closeLabel ?? t('actions.notNow')}
        variant="plain"
        onPress={onClose}
        style={styles.closeButton}
      />
    </>
  ) : (
    <Button
      label={closeLabel ?? t('actions.close')}
      variant="tonal"
      onPress={onClose}
    />
  );
  return (
    <Sheet
      isVisible={isVisible}
      footer={footer}
      onClose={onClose}
      onHidden={onHidden}
    >
      <StatusMessage {...statusProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  closeButton: { minHeight: MIN_TOUCH_SIZE },
});
