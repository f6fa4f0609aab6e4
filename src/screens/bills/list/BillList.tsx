import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useListPadding } from '../../../components/layout/insets';
import { ListCell } from '../../../components/lists/ListCell';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import {
  type BillFilter,
  type BillListRow,
  listBillRows,
} from '../../../domain/billList';
import { formatDate } from '../../../domain/dateFormat';
import type { Bill } from '../../../domain/records/bill';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectBillMonths } from '../../../store/bills/billSelectors';
import { useAppSelector } from '../../../store/hooks';
import { RestoreProgressCard } from '../../shared/RestoreProgressCard';
import { usePagedRows } from '../../shared/usePagedRows';
import { useSyncRefreshControl } from '../../shared/useSyncRefreshControl';
import { NoResults } from './NoResults';
import { SwipeableBillRow } from './SwipeableBillRow';

interface BillListProps extends BillFilter {
  onClearFilter(): void;
  onDelete(bill: Bill): void;
}

/** The bills that match a filter, grouped by month. */
export const BillList = memo(function BillListContent({
  query,
  currency,
  onClearFilter,
  onDelete,
}: BillListProps): ReactNode {
  const language = useLanguage();
  const padding = useListPadding('tabBar');
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<BillListRow>>(null);
  const openRowRef = useRef<SwipeableMethods>(null);
  const months = useAppSelector(selectBillMonths);
  const pagedListProps = usePagedRows(
    useCallback(
      minRowCount => listBillRows(months, { query, currency }, minRowCount),
      [months, query, currency],
    ),
  );
  const rows = pagedListProps.data;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, currency]);

  function renderRow(row: BillListRow, index: number): ReactElement {
    return isBill(row) ? (
      <ListCell
        isFirst={!isBill(rows[index - 1])}
        isLast={!isBill(rows[index + 1])}
      >
        <SwipeableBillRow
          bill={row}
          openRowRef={openRowRef}
          onDelete={onDelete}
        />
      </ListCell>
    ) : (
      <SectionHeader title={formatDate(row, language, 'monthYear')} isInList />
    );
  }

  return (
    <FlashList
      ref={listRef}
      {...pagedListProps}
      keyExtractor={row => (isBill(row) ? row.id : row)}
      getItemType={row => (isBill(row) ? 'bill' : 'month')}
      renderItem={({ item, index }) => renderRow(item, index)}
      refreshControl={refreshControl}
      ListHeaderComponent={RestoreProgressCard}
      ListEmptyComponent={
        <NoResults
          query={query}
          currency={currency}
          onClearFilter={onClearFilter}
        />
      }
      // Anchoring would leave a new bill above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => openRowRef.current?.close()}
      contentContainerStyle={padding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});

function isBill(row: BillListRow | undefined): row is Bill {
  return typeof row === 'object';
}
