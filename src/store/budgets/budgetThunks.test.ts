import { createTestStore } from '../../../tests/support/createTestStore';
import { buildBudgetEntry } from '../../../tests/support/recordFactories';
import { selectMonthBudgets } from './budgetSelectors';
import {
  copyBudgetsToNextMonth,
  deleteBudget,
  saveBudget,
} from './budgetThunks';

const NEW_SCOPE = { month: '2027-01', currency: 'THB', categoryId: 'health' };
const THREE_CURRENCIES = ['THB', 'USD', 'JPY'].map(currency => ({ currency }));

async function loadBudgets(budgets, options = {}) {
  const { store } = await createTestStore({
    records: budgets.map(buildBudgetEntry),
    ...options,
  });
  return {
    dispatch: store.dispatch,
    listBudgets: month => selectMonthBudgets(store.getState(), month),
  };
}

describe('with three budgets in a month, across currencies', () => {
  test('the free plan refuses a fourth', async () => {
    const { dispatch, listBudgets } = await loadBudgets(THREE_CURRENCIES);
    expect(await dispatch(saveBudget(NEW_SCOPE, 500))).toBe(false);
    expect(listBudgets('2027-01')).toHaveLength(3);
  });

  test('Premium accepts a fourth', async () => {
    const { dispatch } = await loadBudgets(THREE_CURRENCIES, {
      isPremium: true,
    });
    expect(await dispatch(saveBudget(NEW_SCOPE, 500))).toBe(true);
  });

  test('another month accepts one', async () => {
    const { dispatch } = await loadBudgets(THREE_CURRENCIES);
    expect(
      await dispatch(saveBudget({ ...NEW_SCOPE, month: '2027-02' }, 500)),
    ).toBe(true);
  });

  test('deleting one makes room for another', async () => {
    const { dispatch, listBudgets } = await loadBudgets(THREE_CURRENCIES);
    await dispatch(deleteBudget(listBudgets('2027-01')[0]));
    expect(await dispatch(saveBudget(NEW_SCOPE, 500))).toBe(true);
  });
});

test('a budget beyond the free limit can still be edited', async () => {
  const { dispatch, listBudgets } = await loadBudgets([
    ...THREE_CURRENCIES,
    NEW_SCOPE,
  ]);
  await dispatch(saveBudget(NEW_SCOPE, 500));
  expect(listBudgets('2027-01')[3]).toMatchObject({ ...NEW_SCOPE, limit: 500 });
});

test('a budget of a deleted category is not listed', async () => {
  const { listBudgets } = await loadBudgets([
    { categoryId: 'deleted-category' },
  ]);
  expect(listBudgets('2027-01')).toEqual([]);
});

describe('copying to the next month', () => {
  test('keeps the limit of a budget that exists there', async () => {
    const { dispatch, listBudgets } = await loadBudgets([
      { month: '2026-12', categoryId: null, limit: 900 },
      { month: '2026-12', limit: 100 },
      { month: '2027-01', limit: 200 },
    ]);
    const result = await dispatch(copyBudgetsToNextMonth('2026-12', 'THB'));
    expect(result).toEqual({
      copiedCount: 1,
      existingCount: 1,
      blockedCount: 0,
    });
    expect(listBudgets('2027-01').map(budget => budget.limit)).toEqual([
      900, 200,
    ]);
  });

  test('stops at the free limit', async () => {
    const { dispatch, listBudgets } = await loadBudgets([
      { categoryId: 'food' },
      { categoryId: 'travel' },
      { month: '2027-02', currency: 'USD' },
      { month: '2027-02', currency: 'JPY' },
    ]);
    const result = await dispatch(copyBudgetsToNextMonth('2027-01', 'THB'));
    expect(result).toEqual({
      copiedCount: 1,
      existingCount: 0,
      blockedCount: 1,
    });
    expect(listBudgets('2027-02')).toHaveLength(3);
  });

  test('replaces a budget that was deleted there', async () => {
    const { dispatch, listBudgets } = await loadBudgets([
      { limit: 100 },
      { month: '2027-02', deleted: true },
    ]);
    await dispatch(copyBudgetsToNextMonth('2027-01', 'THB'));
    expect(listBudgets('2027-02')).toMatchObject([{ limit: 100 }]);
  });
});
