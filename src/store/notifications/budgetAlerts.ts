import {
  type BudgetAlert,
  findBudgetAlert,
} from '../../domain/budgets/budgetAlert';
import { getMonth } from '../../domain/dates';
import { sumAmounts } from '../../domain/money';
import type { Budget } from '../../domain/records/budget';
import type { Expense } from '../../domain/records/expense';
import type { RecordContent } from '../../domain/records/fields';
import {
  selectMonthBudgets,
  selectSpentAmount,
} from '../budgets/budgetSelectors';
import { selectCategory } from '../categories/categorySelectors';
import { commitChanges } from '../persistence/commitChanges';
import { selectPreferences } from '../preferences/preferenceSelectors';
import type { RecordTable } from '../records/recordTables';
import { recordsEdited } from '../records/saveRecords';
import type { RootState } from '../rootReducer';
import type { AppThunk, StartListening } from '../thunk';
import { createAlertNotification } from './notificationContent';
import {
  alertsRaised,
  selectNotificationPermission,
} from './notificationsSlice';

/** Alerts when an expense or a bill that the user saved takes a budget across a threshold. */
export function listenForBudgetAlerts(startListening: StartListening): void {
  startListening({
    actionCreator: recordsEdited,
    effect: async (
      { payload: { edits, previousRecords } },
      { dispatch, getState },
    ) => {
      if (!selectPreferences(getState()).budgetAlerts) {
        return;
      }
      const expenses = edits.flatMap(edit =>
        edit.collection === 'expenses' ? edit.content : [],
      );
      const alerts = findAlerts(getState(), expenses, previousRecords.expenses);
      if (alerts.length > 0) {
        await Promise.all([
          dispatch(storePastAlerts(alerts)),
          dispatch(displayAlerts(alerts)),
        ]);
      }
    },
  });
}

function findAlerts(
  state: RootState,
  editedExpenses: RecordContent<Expense>[],
  previousExpenses: RecordTable<'expenses'>,
): BudgetAlert[] {
  const months = new Set(editedExpenses.map(({ date }) => getMonth(date)));
  return Array.from(months)
    .flatMap(month => selectMonthBudgets(state, month))
    .flatMap(budget => {
      const spent = selectSpentAmount(state, budget);
      const increase = sumAmounts(
        editedExpenses.map(
          expense =>
            getCountedAmount(state, budget, expense) -
            getCountedAmount(state, budget, previousExpenses.get(expense.id)),
        ),
      );
      const pastAlert = state.accountValues.pastBudgetAlerts[budget.id];
      return (
        findBudgetAlert(
          budget,
          { previousSpent: spent - increase, spent },
          pastAlert,
        ) ?? []
      );
    });
}

/** Returns the amount of `expense` if it counts against `budget`, else 0. */
function getCountedAmount(
  state: RootState,
  { categoryId, currency, month }: Budget,
  expense: RecordContent<Expense> | undefined,
): number {
  const isCounted =
    expense !== undefined &&
    !expense.deleted &&
    expense.currency === currency &&
    getMonth(expense.date) === month &&
    (categoryId === null ||
      categoryId === selectCategory(state, expense.categoryId).id);
  return isCounted ? expense.amount : 0;
}

function storePastAlerts(alerts: BudgetAlert[]): AppThunk<Promise<boolean>> {
  return commitChanges(alerts[0].budget.ownerId, ({ accountValues }) => {
    const pastBudgetAlerts = { ...accountValues.pastBudgetAlerts };
    for (const { budget, thresholdPercent } of alerts) {
      pastBudgetAlerts[budget.id] = { limit: budget.limit, thresholdPercent };
    }
    return { values: { pastBudgetAlerts } };
  });
}

/** Always in the app, and with permission also in the system's notification list. */
function displayAlerts(alerts: BudgetAlert[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    const contents = alerts.map(alert =>
      createAlertNotification(getState(), alert),
    );
    dispatch(alertsRaised(contents));
    if (selectNotificationPermission(getState()) === 'granted') {
      await Promise.all(
        contents.map(content => notifications.display(content)),
      );
    }
  };
}
