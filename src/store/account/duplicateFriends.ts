/** A sign-in, or two phones that were offline, can leave two records for one friend. */
import { createSelector } from '@reduxjs/toolkit';
import type { Person } from '../../domain/records/person';
import { normalizeSearchText } from '../../domain/textSearch';
import { selectBills } from '../bills/billSelectors';
import { createBillEdits } from '../bills/billThunks';
import { draftChanged } from '../editor/editorSlice';
import { selectRepayments } from '../people/balanceSelectors';
import { selectFriends } from '../people/peopleSelectors';
import { commitChanges } from '../persistence/commitChanges';
import { type RecordEdit, saveComputedEdits } from '../records/saveRecords';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';
import {
  type PersonReplacement,
  replacePersonInBill,
  replacePersonInSplit,
} from './replacePerson';

export interface DuplicateFriends {
  /** The record that a merge retains. */
  friend: Person;
  duplicate: Person;
}

/** Empty until the restore ends, because a merge must rewrite every bill of the duplicate. */
export const selectDuplicateFriends = createSelector(
  selectFriends,
  (state: RootState) => state.accountValues.hasRestored,
  (state: RootState) => state.accountValues.dismissedMergeKeys,
  (friends, hasRestored, dismissedMergeKeys): DuplicateFriends[] =>
    hasRestored
      ? findDuplicates(friends).filter(
          pair => !dismissedMergeKeys.includes(getMergeKey(pair)),
        )
      : [],
);

/** Gives the duplicate's bills and repayments to the friend and deletes the duplicate. */
export function mergeFriends(pair: DuplicateFriends): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      saveComputedEdits(state => ({
        edits: createMergeEdits(state, pair),
        values: {
          deferredDrafts: state.accountValues.deferredDrafts.map(draft =>
            replacePersonInSplit(draft, getReplacement(pair)),
          ),
        },
      })),
    );

    const { newBillDraft, savedBillDraft } = getState().editor;
    for (const draft of [newBillDraft, savedBillDraft]) {
      if (draft?.personIds.includes(pair.duplicate.id)) {
        dispatch(
          draftChanged(replacePersonInSplit(draft, getReplacement(pair))),
        );
      }
    }
  };
}

/** Remembers, on this phone, that the two are different people. */
export function dismissFriendMerge(
  pair: DuplicateFriends,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      commitChanges(getState().session.ownerId, ({ accountValues }) => ({
        values: {
          dismissedMergeKeys: [
            ...accountValues.dismissedMergeKeys,
            getMergeKey(pair),
          ],
        },
      })),
    );
  };
}

/** The deletion is last, so that a large merge that is interrupted is offered again. */
function createMergeEdits(
  state: RootState,
  pair: DuplicateFriends,
): RecordEdit[] {
  const { friend, duplicate } = pair;
  const billEdits = selectBills(state)
    .filter(bill => bill.personIds.includes(duplicate.id))
    .flatMap(bill =>
      createBillEdits(replacePersonInBill(bill, getReplacement(pair))),
    );
  const repaymentEdits = selectRepayments(state)
    .filter(repayment => repayment.personId === duplicate.id)
    .map((repayment): RecordEdit => ({
      collection: 'repayments',
      content: { ...repayment, personId: friend.id },
    }));
  const archived = friend.archived && duplicate.archived;
  return [
    ...billEdits,
    ...repaymentEdits,
    { collection: 'people', content: { ...friend, archived } },
    { collection: 'people', content: { ...duplicate, deleted: true } },
  ];
}

function getReplacement({
  friend,
  duplicate,
}: DuplicateFriends): PersonReplacement {
  return { oldId: duplicate.id, newId: friend.id };
}

/** Every phone retains the same record of a pair, so concurrent merges cannot delete both. */
function findDuplicates(friends: Person[]): DuplicateFriends[] {
  const orderedFriends = [...friends].sort(
    (first, second) =>
      first.colorIndex - second.colorIndex || (first.id < second.id ? -1 : 1),
  );
  const friendsByName = new Map<string, Person[]>();
  return orderedFriends.flatMap(duplicate => {
    const name = normalizeSearchText(duplicate.name);
    const earlierFriends = friendsByName.get(name) ?? [];
    friendsByName.set(name, [...earlierFriends, duplicate]);
    return earlierFriends.map(friend => ({ friend, duplicate }));
  });
}

function getMergeKey({ friend, duplicate }: DuplicateFriends): string {
  return `${friend.id}/${duplicate.id}`;
}
