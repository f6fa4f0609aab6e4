import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import type { TextAction } from '../TextButton';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

export interface Toast {
  message: string;
  /** Such as Undo. Pressing it also hides the toast. */
  action?: TextAction;
  /**
   * Omits `action` over a sheet. The screen would open behind the sheet on iOS, and
   * Android would remove the sheet's window without closing it, which blocks every later sheet.
   */
  isActionNavigation?: boolean;
  /** Raises the toast by this many points, to clear a taller footer than usual. */
  bottomOffset?: number;
  /** Moves the toast off a footer whose controls it would cover. */
  edge?: 'top';
}

interface ToastControls {
  /** Replaces the toast that is visible. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export const VisibleToastContext = createContext<Toast | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

/** Holds the current toast, which a `ToastOutlet` draws. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo(
    () => ({ showToast: setToast, hideToast: () => setToast(null) }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      controls.hideToast,
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (controls === null) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return controls;
}
