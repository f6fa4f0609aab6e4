import { createTestStore } from '../../../tests/support/createTestStore';
import { buildExpenseEntry } from '../../../tests/support/recordFactories';
import {
  selectCategoryTotals,
  selectExpenseRows,
  selectMonthTotal,
} from './spendingSelectors';

async function loadState(expenses) {
  const { store } = await createTestStore({
    records: expenses.map(buildExpenseEntry),
  });
  return store.getState();
}

test('a month’s total excludes other months, other currencies and deleted expenses', async () => {
  const state = await loadState([
    { amount: 1, date: '2027-01-01' },
    { amount: 2, date: '2027-01-31' },
    { date: '2026-12-31' },
    { currency: 'USD' },
    { deleted: true },
  ]);
  expect(selectMonthTotal(state, '2027-01', 'THB')).toBe(3);
});

test('rows run from the newest day, each day under its total', async () => {
  const state = await loadState([
    { id: 'a', amount: 1, date: '2027-01-02', createdAt: 1 },
    { id: 'b', amount: 5, date: '2027-01-05', createdAt: 2 },
    { id: 'c', amount: 2, date: '2027-01-02', createdAt: 3 },
  ]);
  expect(selectExpenseRows(state, '2027-01', 'THB', null)).toMatchObject([
    { date: '2027-01-05', total: 5 },
    { id: 'b' },
    { date: '2027-01-02', total: 3 },
    { id: 'c' },
    { id: 'a' },
  ]);
});

describe('an expense of a deleted category', () => {
  const expenses = [
    { amount: 200, categoryId: 'food' },
    { amount: 300, categoryId: 'deleted-category' },
  ];

  test('counts under Other', async () => {
    expect(
      selectCategoryTotals(await loadState(expenses), '2027-01', 'THB'),
    ).toMatchObject([
      { category: { id: 'other' }, total: 300 },
      { category: { id: 'food' }, total: 200 },
    ]);
  });

  test('matches the filter for Other', async () => {
    expect(
      selectExpenseRows(await loadState(expenses), '2027-01', 'THB', 'other'),
    ).toMatchObject([{ total: 300 }, { amount: 300 }]);
  });
});
