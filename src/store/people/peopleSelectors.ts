import { createSelector } from '@reduxjs/toolkit';
import type { Person } from '../../domain/records/person';
import { listActiveRecords } from '../records/recordTables';
import type { RootState } from '../rootReducer';

/** Friends that are not deleted, archived ones included, in order of creation. */
export const selectFriends = createSelector(
  (state: RootState) => state.records.people,
  (people): Person[] =>
    listActiveRecords(people).sort(
      (first, second) => first.colorIndex - second.colorIndex,
    ),
);

/** Also finds a deleted friend, whom old bills still name. Me has no record. */
export function selectPerson(
  state: RootState,
  personId: string,
): Person | null {
  return state.records.people.get(personId) ?? null;
}
