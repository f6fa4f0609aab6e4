import { createTestStore } from '../../../tests/support/createTestStore';
import {
  selectPreferences,
  selectSelectedCurrency,
} from './preferenceSelectors';
import { saveDefaultCurrency, savePreferences } from './preferenceThunks';

test('a new default currency replaces the selected currency', async () => {
  const { store } = await createTestStore({
    values: { selectedCurrency: 'JPY' },
  });
  await store.dispatch(saveDefaultCurrency('USD'));
  expect(selectSelectedCurrency(store.getState())).toBe('USD');
});

test('two saves in one tick both apply', async () => {
  const { store } = await createTestStore();

  await Promise.all([
    store.dispatch(savePreferences({ budgetAlerts: false })),
    store.dispatch(savePreferences({ monthlySummary: false })),
  ]);

  expect(selectPreferences(store.getState())).toMatchObject({
    budgetAlerts: false,
    monthlySummary: false,
  });
});
