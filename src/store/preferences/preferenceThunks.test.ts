import { createTestStore } from '../../../tests/support/createTestStore';
import { selectSelectedCurrency } from './preferenceSelectors';
import { saveDefaultCurrency } from './preferenceThunks';

test('a new default currency replaces the selected currency', async () => {
  const { store } = await createTestStore({
    values: { selectedCurrency: 'JPY' },
  });
  await store.dispatch(saveDefaultCurrency('USD'));
  expect(selectSelectedCurrency(store.getState())).toBe('USD');
});
