import { useMemo, useState } from 'react';

export const PAGE_ROW_COUNT = 200;
/** The next page is added this far before the end, so that a fling does not stop there. */
const END_THRESHOLD_SCREENS = 5;

interface PagedListProps<Row> {
  data: readonly Row[];
  onEndReached(): void;
  onEndReachedThreshold: number;
}

/**
 * Returns the props of a FlashList that grows as it is scrolled. FlashList
 * computes a layout for each row of `data`, visible or not, which takes several
 * frames for 10,000. `listRows` must be memoized, and returns at least
 * `minRowCount` rows if there are that many.
 */
export function usePagedRows<Row>(
  listRows: (minRowCount: number) => readonly Row[],
): PagedListProps<Row> {
  const [minRowCount, setMinRowCount] = useState(PAGE_ROW_COUNT);
  const data = useMemo(() => listRows(minRowCount), [listRows, minRowCount]);
  return {
    data,
    onEndReached() {
      if (data.length >= minRowCount) {
        setMinRowCount(data.length + PAGE_ROW_COUNT);
      }
    },
    onEndReachedThreshold: END_THRESHOLD_SCREENS,
  };
}
