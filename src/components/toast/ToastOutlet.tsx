import { type ReactNode, useContext } from 'react';
import { useSheetQueue } from '../sheets/sheetQueue';
import { ToastBar, type ToastEdge } from './ToastBar';
import { VisibleToastContext } from './ToastProvider';

interface ToastOutletProps {
  edge: ToastEdge;
  isInSheet?: boolean;
}

/** Draws the toast in the topmost layer. The app and each sheet have one outlet. */
export function ToastOutlet({
  edge,
  isInSheet = false,
}: ToastOutletProps): ReactNode {
  const toast = useContext(VisibleToastContext);
  const isCovered = useSheetQueue().sheetIds.length > 0;
  if (toast === null || isCovered) {
    return null;
  }
  const action =
    isInSheet && toast.isActionNavigation ? undefined : toast.action;
  return <ToastBar toast={{ ...toast, action }} edge={toast.edge ?? edge} />;
}
