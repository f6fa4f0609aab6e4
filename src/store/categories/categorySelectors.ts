import { createSelector } from '@reduxjs/toolkit';
import {
  BUILT_IN_CATEGORIES,
  type Category,
  OTHER_CATEGORY_ID,
} from '../../domain/categories';
import {
  createAdditions,
  type RecordCounts,
  updateCounts,
} from '../../domain/recordChanges';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';

/** The built-in categories, then the user's own in order of creation. */
export const selectCategories = createSelector(
  (state: RootState) => state.records.categories,
  (categories): Category[] => [
    ...BUILT_IN_CATEGORIES,
    ...listActiveRecords(categories).sort(
      (first, second) => first.colorIndex - second.colorIndex,
    ),
  ],
);

/** Returns a look-up by id, in which a deleted or unknown category is Other. */
export const selectCategoryResolver = createSelector(
  selectCategories,
  (categories): ((categoryId: string) => Category) => {
    const categoryById = new Map(
      categories.map(category => [category.id, category]),
    );
    const otherCategory = categoryById.get(OTHER_CATEGORY_ID) as Category;
    return categoryId => categoryById.get(categoryId) ?? otherCategory;
  },
);

export function selectCategory(state: RootState, categoryId: string): Category {
  return selectCategoryResolver(state)(categoryId);
}

/** Tombstones count too, so that a new category sorts last. */
export function selectNextCategoryColorIndex(state: RootState): number {
  return Math.max(
    BUILT_IN_CATEGORIES.length,
    ...Array.from(
      state.records.categories.values(),
      ({ colorIndex }) => colorIndex + 1,
    ),
  );
}

/** By category id, over all months and currencies. */
export function selectExpenseCountsByCategory(state: RootState): RecordCounts {
  return state.indexes.expenseCountsByCategory;
}

export const selectBudgetCountsByCategory = createSelector(
  (state: RootState) => state.records.budgets,
  (budgets): RecordCounts =>
    updateCounts(
      new Map(),
      createAdditions(listActiveRecords(budgets)),
      ({ categoryId }) => (categoryId === null ? [] : [categoryId]),
    ),
);
