import type { PropsWithChildren, ReactNode } from 'react';
import { SheetQueueContext, useSheetQueueState } from '../sheets/sheetQueue';
import { ToastOutlet } from '../toast/ToastOutlet';
import { ToastProvider } from '../toast/ToastProvider';

/** Lets `children` present sheets and toasts. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const sheetQueue = useSheetQueueState(true);
  return (
    <ToastProvider>
      <SheetQueueContext value={sheetQueue}>
        {children}
        <ToastOutlet edge="bottom" />
      </SheetQueueContext>
    </ToastProvider>
  );
}
