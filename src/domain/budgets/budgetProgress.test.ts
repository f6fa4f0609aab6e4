import { buildBudget } from '../../../tests/support/recordFactories';
import { MAX_AMOUNT } from '../limits';
import { getBudgetStatus, getTotalBudgetLimit } from './budgetProgress';

test.each([
  [0, 100000, 'onTrack'],
  [79999, 100000, 'onTrack'],
  [80000, 100000, 'nearLimit'],
  [100000, 100000, 'nearLimit'],
  [100001, 100000, 'overLimit'],
  [799_999_999_999, MAX_AMOUNT, 'onTrack'],
  [800_000_000_000, MAX_AMOUNT, 'nearLimit'],
])('%d spent of %d is %s', (spent, limit, expected) => {
  expect(getBudgetStatus(spent, limit)).toBe(expected);
});

describe('the total limit', () => {
  const categoryBudgets = [
    buildBudget({ limit: 300 }),
    buildBudget({ categoryId: 'travel', limit: 200 }),
  ];

  test('is the sum of the category limits', () => {
    expect(getTotalBudgetLimit(categoryBudgets)).toBe(500);
  });

  test('is only the limit for all spending when there is one', () => {
    const overallBudget = buildBudget({ categoryId: null, limit: 900 });
    expect(getTotalBudgetLimit([...categoryBudgets, overallBudget])).toBe(900);
  });

  test('is null without budgets', () => {
    expect(getTotalBudgetLimit([])).toBeNull();
  });
});
