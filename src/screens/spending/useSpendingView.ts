import { useEffect, useEffectEvent, useState } from 'react';
import type { Category } from '../../domain/categories';
import { getMonth } from '../../domain/dates';
import type { TabScreenProps } from '../../navigation/routes';
import type { ExpenseFields } from '../../store/expenses/expenseThunks';
import { useAppSelector } from '../../store/hooks';
import {
  selectCategoryTotals,
  selectCurrentMonth,
} from '../../store/spending/spendingSelectors';
import { useSelectedCurrency } from '../shared/useSelectedCurrency';

const HIGHLIGHT_DURATION_MS = 2500;

interface SpendingView {
  month: string;
  currency: string;
  /** The category that filters the list. It is null once the month has no expense in it. */
  filterCategory: Category | null;
  highlightedExpenseId: string | null;
  /** Increases each time a link or a notification opens a month. */
  linkCount: number;
  /** Also clears the filter. */
  changeMonth(month: string): void;
  changeFilter(categoryId: string | null): void;
  /** Switches to the expense's month and currency, and highlights it briefly. */
  revealExpense(expense: ExpenseFields): void;
}

/** Holds what the Spending tab displays, and applies the route's parameters to it. */
export function useSpendingView({
  navigation,
  route: { params },
}: TabScreenProps<'Spending'>): SpendingView {
  const { currency, changeCurrency } = useSelectedCurrency();
  const currentMonth = useAppSelector(selectCurrentMonth);
  // Null follows the clock into a new month.
  const [chosenMonth, setChosenMonth] = useState(params?.month ?? null);
  const [filterCategoryId, setFilterCategoryId] = useState<string | null>(null);
  const [highlightedExpenseId, setHighlightedExpenseId] = useState<
    string | null
  >(null);
  const [linkCount, setLinkCount] = useState(0);
  const month = chosenMonth ?? currentMonth;
  const filterCategory = useAppSelector(
    state =>
      selectCategoryTotals(state, month, currency).find(
        ({ category }) => category.id === filterCategoryId,
      )?.category ?? null,
  );
  if (filterCategoryId !== null && filterCategory === null) {
    setFilterCategoryId(null);
  }

  function changeMonth(nextMonth: string): void {
    setChosenMonth(nextMonth === currentMonth ? null : nextMonth);
    setFilterCategoryId(null);
  }

  const applyParams = useEffectEvent(() => {
    changeMonth(params?.month ?? month);
    changeCurrency(params?.currency ?? currency);
    setLinkCount(count => count + 1);
    navigation.setParams({ month: undefined, currency: undefined });
  });
  useEffect(() => {
    if (params?.month || params?.currency) {
      applyParams();
    }
  }, [params]);

  useEffect(() => {
    if (highlightedExpenseId === null) {
      return;
    }
    const timer = setTimeout(
      () => setHighlightedExpenseId(null),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [highlightedExpenseId]);

  return {
    month,
    currency,
    filterCategory,
    highlightedExpenseId,
    linkCount,
    changeMonth,
    changeFilter: setFilterCategoryId,
    revealExpense(expense) {
      changeMonth(getMonth(expense.date));
      changeCurrency(expense.currency);
      setHighlightedExpenseId(expense.id);
    },
  };
}
