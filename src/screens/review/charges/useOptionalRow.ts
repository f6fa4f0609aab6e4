import { useState } from 'react';

interface OptionalRow {
  isVisible: boolean;
  /** True after `show`. */
  isRequested: boolean;
  show(): void;
}

/** Hides a row until it has `text` or is requested. It then stays, so that clearing its field keeps the focus. */
export function useOptionalRow(
  text: string,
  isInitiallyVisible: boolean = false,
): OptionalRow {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const [isRequested, setIsRequested] = useState(false);
  if (!isVisible && text !== '') {
    setIsVisible(true);
  }
  return {
    isVisible: isVisible || isRequested,
    isRequested,
    show: () => setIsRequested(true),
  };
}
