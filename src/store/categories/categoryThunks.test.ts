import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBudgetEntry,
  buildCategory,
} from '../../../tests/support/recordFactories';
import { listActiveRecords } from '../records/recordTables';
import { selectCategories } from './categorySelectors';
import { deleteCategory, saveCategory } from './categoryThunks';

const PETS = buildCategory({ id: 'pets' });
const PETS_ENTRY = { collection: 'categories', record: PETS };

test('a rename applies in both languages', async () => {
  const { store } = await createTestStore({ records: [PETS_ENTRY] });
  await store.dispatch(
    saveCategory({ id: 'pets', name: 'แมว', icon: 'gift', colorIndex: 10 }),
  );
  expect(
    selectCategories(store.getState()).filter(({ builtIn }) => !builtIn),
  ).toMatchObject([{ id: 'pets', nameEn: 'แมว', nameTh: 'แมว' }]);
});

test('a deletion removes the budgets of that category in every month and currency', async () => {
  const { store } = await createTestStore({
    records: [
      PETS_ENTRY,
      buildBudgetEntry({ categoryId: 'pets' }),
      buildBudgetEntry({
        categoryId: 'pets',
        month: '2026-12',
        currency: 'USD',
      }),
      buildBudgetEntry({ categoryId: 'food' }),
    ],
  });
  await store.dispatch(deleteCategory(PETS));
  expect(listActiveRecords(store.getState().records.budgets)).toMatchObject([
    { categoryId: 'food' },
  ]);
});
