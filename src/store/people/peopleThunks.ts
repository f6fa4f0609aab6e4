import { v4 as createId } from 'uuid';
import type { Person } from '../../domain/records/person';
import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';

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

export function setFriendArchived(
  friend: Person,
  archived: boolean,
): AppThunk<Promise<void>> {
  return saveRecords([
    { collection: 'people', content: { ...friend, archived } },
  ]);
}
