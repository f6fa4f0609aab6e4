import { type ReactNode, useContext } from 'react';
import { useSheetQueue } from '../sheets/sheetQueue';
import { ToastBar, type ToastEdge } from './ToastBar';
import { VisibleToastContext } from './ToastProvider';

/** Draws the toast in the topmost layer. The app and each sheet have one outlet. */
export function ToastOutlet({ edge }: { edge: ToastEdge }): ReactNode {
  const toast = useContext(VisibleToastContext);
  const isCovered = useSheetQueue().sheetIds.length > 0;
  return (
    toast && !isCovered && <ToastBar toast={toast} edge={toast.edge ?? edge} />
  );
}
