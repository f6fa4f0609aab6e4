import { type ReactNode, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends SheetProps {
  /** Whether closing would lose the user's input. */
  isDirty: boolean;
}

/** A sheet that asks before the user dismisses it with unsaved input. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    >
      {children}
      <DiscardSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onClose();
        }}
      />
    </Sheet>
  );
}
