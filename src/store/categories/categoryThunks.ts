import type { Category } from '../../domain/categories';
import { listActiveRecords } from '../records/recordTables';
import { type RecordEdit, saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';

interface CategoryFields extends Pick<Category, 'id' | 'icon' | 'colorIndex'> {
  /** Displayed in both languages. */
  name: string;
}

/** Creates the custom category with `id`, or replaces it. */
export function saveCategory({
  name,
  ...fields
}: CategoryFields): AppThunk<Promise<void>> {
  return saveRecords([
    {
      collection: 'categories',
      content: {
        ...fields,
        nameEn: name,
        nameTh: name,
        builtIn: false,
        deleted: false,
      },
    },
  ]);
}

/** Deletes a custom category and its budgets atomically. Its expenses are unchanged, and resolve to Other. */
export function deleteCategory(category: Category): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const budgetEdits = listActiveRecords(getState().records.budgets)
      .filter(budget => budget.categoryId === category.id)
      .map((budget): RecordEdit => ({
        collection: 'budgets',
        content: { ...budget, deleted: true },
      }));
    return dispatch(
      saveRecords([
        {
          collection: 'categories',
          content: { ...category, builtIn: false, deleted: true },
        },
        ...budgetEdits,
      ]),
    );
  };
}
