import {
  createContext,
  type Dispatch,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

/**
 * The sheets that one layer, the app or a sheet, has been asked to present.
 * iOS ignores a second modal on one view controller, even while the first is
 * closing, so only the first entry is presented.
 */
interface SheetQueue {
  sheetIds: readonly string[];
  setSheetIds: Dispatch<SetStateAction<readonly string[]>>;
  /** False while the layer is closing, which closes its sheets first. */
  isLayerOpen: boolean;
}

export const SheetQueueContext = createContext<SheetQueue | null>(null);

/** Creates the queue of a new layer. */
export function useSheetQueueState(isLayerOpen: boolean): SheetQueue {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  return useMemo(
    () => ({ sheetIds, setSheetIds, isLayerOpen }),
    [sheetIds, isLayerOpen],
  );
}

/** Returns the queue of the enclosing layer. */
export function useSheetQueue(): SheetQueue {
  const queue = useContext(SheetQueueContext);
  if (queue === null) {
    throw new Error('useSheetQueue must be called inside OverlayProvider');
  }
  return queue;
}

/** Holds one entry for `sheetId` in the enclosing layer's queue while `isActive`. */
export function useSheetQueueEntry(sheetId: string, isActive: boolean): void {
  const { setSheetIds } = useSheetQueue();
  useLayoutEffect(() => {
    if (!isActive) {
      return;
    }
    setSheetIds(ids => [...ids, sheetId]);
    return () =>
      setSheetIds(ids =>
        ids.filter((_id, index) => index !== ids.lastIndexOf(sheetId)),
      );
  }, [sheetId, isActive, setSheetIds]);
}
