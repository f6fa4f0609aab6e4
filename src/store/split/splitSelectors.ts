import { createSelector } from '@reduxjs/toolkit';
import { compareByRecency } from '../../domain/recency';
import type { Bill } from '../../domain/records/bill';
import type { Person } from '../../domain/records/person';
import { selectFriends } from '../people/peopleSelectors';
import type { RootState } from '../rootReducer';

const selectFriendsById = createSelector(
  selectFriends,
  (friends): ReadonlyMap<string, Person> =>
    new Map(friends.map(friend => [friend.id, friend])),
);

/** The latest bill of each friend, newest first. */
const selectLatestBills = createSelector(
  (state: RootState) => state.indexes.billsByFriend,
  (billsByFriend): Bill[] =>
    Array.from(billsByFriend.values(), bills => bills[0]).sort(
      compareByRecency,
    ),
);

/** Friends by their latest bill, then those without a bill. Archived ones are included. */
export const selectRecentFriends = createSelector(
  selectLatestBills,
  selectFriendsById,
  (bills, friendsById): Person[] => {
    const personIds = new Set<string>();
    for (const bill of bills) {
      bill.personIds.forEach(personId => personIds.add(personId));
    }
    friendsById.forEach(friend => personIds.add(friend.id));
    return Array.from(personIds).flatMap(
      personId => friendsById.get(personId) ?? [],
    );
  },
);

/** The friends of the latest bill that has any, without archived and deleted ones. */
export const selectPreviousGroup = createSelector(
  selectLatestBills,
  selectFriendsById,
  (bills, friendsById): Person[] => {
    for (const bill of bills) {
      const group = bill.personIds
        .flatMap(personId => friendsById.get(personId) ?? [])
        .filter(friend => !friend.archived);
      if (group.length > 0) {
        return group;
      }
    }
    return [];
  },
);
