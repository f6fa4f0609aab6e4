import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { useListPadding } from '../../../components/layout/insets';
import { ListCell } from '../../../components/lists/ListCell';
import type { Expense } from '../../../domain/records/expense';
import {
  type ExpenseListRow,
  isExpense,
} from '../../../domain/spending/expenseList';
import type { StackNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectExpenseRows } from '../../../store/spending/spendingSelectors';
import { useSyncRefreshControl } from '../../shared/useSyncRefreshControl';
import { DayHeading } from './DayHeading';
import { ExpenseRow } from './ExpenseRow';

/** Keeps the end of `header`, which names the filter, visible. */
const FILTERED_LIST_INSET = 52;
const HIGHLIGHTED_ROW_INSET = 200;

interface ExpenseListProps {
  month: string;
  currency: string;
  /** Null lists every category. Setting one scrolls to the first row. */
  categoryId: string | null;
  /** The list scrolls to this expense. */
  highlightedExpenseId: string | null;
  header: ReactElement;
  emptyState: ReactElement;
  /** Called for a manual expense. A bill's expense opens its bill. */
  onEdit(expense: Expense): void;
}

/** A month's expenses by day. */
export function ExpenseList({
  month,
  currency,
  categoryId,
  highlightedExpenseId,
  header,
  emptyState,
  onEdit,
}: ExpenseListProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const padding = useListPadding('tabBar');
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<ExpenseListRow>>(null);
  const rows = useAppSelector(state =>
    selectExpenseRows(state, month, currency, categoryId),
  );
  const highlightedIndex = rows.findIndex(
    row => isExpense(row) && row.id === highlightedExpenseId,
  );

  useScrollToTop(listRef);
  useEffect(() => {
    if (categoryId !== null) {
      scrollToRow(listRef.current, 0, FILTERED_LIST_INSET);
    }
  }, [categoryId]);

  useEffect(() => {
    if (highlightedIndex !== -1) {
      scrollToRow(listRef.current, highlightedIndex, HIGHLIGHTED_ROW_INSET);
    }
  }, [highlightedIndex]);

  const openExpense = useCallback(
    (expense: Expense) =>
      expense.billId === null
        ? onEdit(expense)
        : navigation.navigate('BillDetail', { billId: expense.billId }),
    [navigation, onEdit],
  );

  function renderRow(row: ExpenseListRow, index: number): ReactElement {
    return isExpense(row) ? (
      <ListCell
        isFirst={!isExpense(rows[index - 1])}
        isLast={!isExpense(rows[index + 1])}
      >
        <ExpenseRow
          expense={row}
          isHighlighted={index === highlightedIndex}
          onPress={openExpense}
        />
      </ListCell>
    ) : (
      <DayHeading {...row} currency={currency} isFirst={index === 0} />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => (isExpense(row) ? row.id : row.date)}
      getItemType={row => (isExpense(row) ? 'expense' : 'day')}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      // Anchoring to a row would move the chart when the rows change.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
    />
  );
}

/**
 * Scrolls the row at `index` to `inset` points below the top. `scrollToIndex`
 * ignores the bottom padding, and so leaves the last rows under the tab bar.
 */
function scrollToRow(
  list: FlashListRef<ExpenseListRow> | null,
  index: number,
  inset: number,
): void {
  list?.scrollToOffset({
    offset: list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0) - inset,
    animated: true,
  });
}
