import type { Expense } from '../records/expense';

export interface DayTotal {
  date: string;
  total: number;
}

/** An expense, or the heading of the expenses that follow it. */
export type ExpenseListRow = Expense | DayTotal;

export function isExpense(row: ExpenseListRow | undefined): row is Expense {
  return row !== undefined && 'id' in row;
}

/** Puts a heading before each day of `expenses`, which must be sorted by date. */
export function listExpensesByDay(
  expenses: readonly Expense[],
): ExpenseListRow[] {
  const rows: ExpenseListRow[] = [];
  let day: DayTotal = { date: '', total: 0 };
  for (const expense of expenses) {
    if (expense.date !== day.date) {
      day = { date: expense.date, total: 0 };
      rows.push(day);
    }
    day.total += expense.amount;
    rows.push(expense);
  }
  return rows;
}
