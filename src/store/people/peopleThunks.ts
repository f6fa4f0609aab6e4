import { v4 as createId } from 'uuid';
import type { Person } from '../../domain/records/person';
import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';
import { selectBalances } from './balanceSelectors';

/** Stores a new friend and returns the friend's id. */
export function createFriend(name: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const content = {
      id: createId(),
      deleted: false,
      name: name.trim(),
      colorIndex: getState().records.people.size,
      archived: false,
    };
    await dispatch(saveRecords([{ collection: 'people', content }]));
    return content.id;
  };
}

/** Also brings back a deleted friend. */
export function setFriendArchived(
  friend: Person,
  archived: boolean,
): AppThunk<Promise<void>> {
  return saveRecords([
    { collection: 'people', content: { ...friend, archived, deleted: false } },
  ]);
}

export function renameFriend(
  friend: Person,
  name: string,
): AppThunk<Promise<void>> {
  return saveRecords([{ collection: 'people', content: { ...friend, name } }]);
}

/** Rejects unless the balance is zero in every currency. The tombstone keeps the name for old bills. */
export function deleteFriend(friend: Person): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectBalances(getState()).has(friend.id)) {
      throw new Error(`Friend "${friend.id}" has a non-zero balance`);
    }
    await dispatch(
      saveRecords([
        { collection: 'people', content: { ...friend, deleted: true } },
      ]),
    );
  };
}
