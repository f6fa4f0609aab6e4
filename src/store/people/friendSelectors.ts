import { createSelector } from '@reduxjs/toolkit';
import type { Balance } from '../../domain/balances';
import { createCurrencyComparator } from '../../domain/currency';
import type { Person } from '../../domain/records/person';
import { selectBillCountsByPerson } from '../bills/billSelectors';
import { selectPreferences } from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';
import { selectBalances } from './balanceSelectors';

type FriendStatus = 'active' | 'archived' | 'deleted';

export interface FriendSummary {
  personId: string;
  status: FriendStatus;
  /** Non-zero, one a currency, the default currency first. */
  balances: Balance[];
  billCount: number;
}

/** Everyone with a record or a balance: unsettled friends first, then in order of creation. */
const selectFriendSummaries = createSelector(
  (state: RootState) => state.records.people,
  selectBalances,
  selectBillCountsByPerson,
  (state: RootState) => selectPreferences(state).defaultCurrency,
  (people, balancesByPerson, billCounts, defaultCurrency): FriendSummary[] => {
    const compareCurrencies = createCurrencyComparator(defaultCurrency);
    const storedIds = Array.from(people.values())
      .sort((first, second) => first.colorIndex - second.colorIndex)
      .map(person => person.id);
    return Array.from(
      new Set([...storedIds, ...balancesByPerson.keys()]),
      personId => ({
        personId,
        status: getFriendStatus(people.get(personId)),
        balances: [...(balancesByPerson.get(personId) ?? [])].sort(
          (first, second) => compareCurrencies(first.currency, second.currency),
        ),
        billCount: billCounts.get(personId) ?? 0,
      }),
    ).sort(
      (first, second) => Number(hasBalance(second)) - Number(hasBalance(first)),
    );
  },
);

export const selectActiveFriendSummaries = createSelector(
  selectFriendSummaries,
  (summaries): FriendSummary[] =>
    summaries.filter(({ status }) => status === 'active'),
);

/** Includes a deleted friend to whom a later change, such as an edited bill, gave a balance. */
export const selectArchivedFriendSummaries = createSelector(
  selectFriendSummaries,
  (summaries): FriendSummary[] =>
    summaries.filter(
      summary =>
        summary.status === 'archived' ||
        (summary.status === 'deleted' && hasBalance(summary)),
    ),
);

export function selectFriendSummary(
  state: RootState,
  personId: string,
): FriendSummary | null {
  return (
    selectFriendSummaries(state).find(
      summary => summary.personId === personId,
    ) ?? null
  );
}

export function hasBalance({ balances }: FriendSummary): boolean {
  return balances.length > 0;
}

/** `person` is undefined when a pull has delivered a bill before the friend that it names. */
function getFriendStatus(person: Person | undefined): FriendStatus {
  if (person?.deleted) {
    return 'deleted';
  }
  return person?.archived ? 'archived' : 'active';
}
