import { useCallback, useId, useState } from 'react';

interface SheetControls<Data> {
  /** Changes at each `open`. As the `key` of a form sheet, it resets the form's state. */
  key: string;
  /** The argument of the last `open`. It stays set while the sheet closes. */
  data: Data | undefined;
  /** To spread on the sheet. */
  props: { isVisible: boolean; onClose(): void };
  open(data: Data): void;
  close(): void;
}

/** Holds one sheet's visibility, and the data that it was opened with. */
export function useSheet<Data = void>(): SheetControls<Data> {
  const id = useId();
  const [isVisible, setIsVisible] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  const [data, setData] = useState<Data>();

  const open = useCallback((nextData: Data) => {
    setData(nextData);
    setOpenCount(count => count + 1);
    setIsVisible(true);
  }, []);
  const close = useCallback(() => setIsVisible(false), []);

  return {
    key: `${id}${openCount}`,
    data,
    props: { isVisible, onClose: close },
    open,
    close,
  };
}
