import { buildBudget } from '../../../tests/support/recordFactories';
import { findBudgetAlert } from './budgetAlert';

const budget = buildBudget({ limit: 1000 });

test.each([
  [0, 799, undefined],
  [799, 800, 80],
  [800, 999, undefined],
  [999, 1000, 100],
  [0, 1200, 100],
  [1000, 1200, undefined],
  [1200, 900, undefined],
])(
  'from %d to %d of 1000, the alerted threshold is %s',
  (previousSpent, spent, expected) => {
    expect(
      findBudgetAlert(budget, { previousSpent, spent })?.thresholdPercent,
    ).toBe(expected);
  },
);

test('an alert at 100% also covers 80%', () => {
  const pastAlert = { limit: 1000, thresholdPercent: 100 };
  expect(
    findBudgetAlert(budget, { previousSpent: 0, spent: 850 }, pastAlert),
  ).toBeNull();
});

test('a changed limit alerts again', () => {
  const pastAlert = { limit: 500, thresholdPercent: 100 };
  expect(
    findBudgetAlert(budget, { previousSpent: 500, spent: 850 }, pastAlert),
  ).toMatchObject({ thresholdPercent: 80 });
});
