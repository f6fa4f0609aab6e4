import { createSelector } from '@reduxjs/toolkit';
import type { Language } from '../../domain/language';
import { type Preferences, PROFILE_ID } from '../../domain/records/profile';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';

/** The profile record or, until the user changes something, defaults that are never stored. */
export const selectPreferences = createSelector(
  (state: RootState) => state.records.profiles.get(PROFILE_ID),
  (state: RootState) => state.device.language,
  (state: RootState) => state.device.currency,
  (profile, language, defaultCurrency): Preferences =>
    profile ?? {
      displayName: '',
      defaultCurrency,
      language,
      budgetAlerts: true,
      monthlySummary: true,
    },
);

export function selectLanguage(state: RootState): Language {
  return selectPreferences(state).language;
}

/** The currency of Home, Spending and Budgets, and of a new manual bill. */
export function selectSelectedCurrency(state: RootState): string {
  return (
    state.accountValues.selectedCurrency ??
    selectPreferences(state).defaultCurrency
  );
}

/** The default currency, then the others that any record uses, in alphabetical order. */
export const selectUsedCurrencies = createSelector(
  (state: RootState) => selectPreferences(state).defaultCurrency,
  (state: RootState) => state.indexes,
  (state: RootState) => state.records,
  (defaultCurrency, indexes, { budgets, repayments }): string[] => {
    const currencies = new Set([
      ...indexes.billCountsByCurrency.keys(),
      ...indexes.spendingByCurrency.keys(),
      ...listActiveRecords(budgets).map(budget => budget.currency),
      ...listActiveRecords(repayments).map(repayment => repayment.currency),
    ]);
    currencies.delete(defaultCurrency);
    return [defaultCurrency, ...Array.from(currencies).sort()];
  },
);
