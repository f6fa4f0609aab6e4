import { useRef } from 'react';

interface AfterHidden {
  /** Stores `callback` for the next `onHidden`. */
  runAfterHidden(callback: () => void): void;
  /** To pass to the sheet. */
  onHidden(): void;
}

/** Defers an action until a sheet has left the screen, such as one that unmounts the sheet or moves the focus. */
export function useAfterHidden(): AfterHidden {
  const pendingCallback = useRef<(() => void) | null>(null);
  return {
    runAfterHidden(callback) {
      pendingCallback.current = callback;
    },
    onHidden() {
      const callback = pendingCallback.current;
      pendingCallback.current = null;
      callback?.();
    },
  };
}
