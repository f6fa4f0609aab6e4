import { useState } from 'react';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { addPeople, canAddPerson } from '../../../domain/draft/splitEdits';
import {
  parsePersonName,
  type PersonNameResult,
} from '../../../domain/personName';
import { ME_PERSON_ID } from '../../../domain/records/person';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  createFriend,
  setFriendArchived,
} from '../../../store/people/peopleThunks';
import { selectRecentFriends } from '../../../store/split/splitSelectors';
import type { SplitActions } from '../useSplitActions';
import { listPersonOptions } from './listPersonOptions';

export interface PersonOption {
  personId: string;
  isSelected: boolean;
  isArchived: boolean;
}

interface PeoplePicker {
  query: string;
  parsedName: PersonNameResult;
  /** The name that `submitQuery` would add: a new one, or a friend's who is not in the bill. */
  pendingName: string | null;
  options: PersonOption[];
  hasWriteFailed: boolean;
  setQuery(query: string): void;
  submitQuery(): void;
  togglePerson(personId: string): void;
}

/** The state of the people sheet. `personIds` are the people in the bill. */
export function usePeoplePicker(
  personIds: readonly string[],
  actions: SplitActions,
): PeoplePicker {
  const dispatch = useAppDispatch();
  const friends = useAppSelector(selectRecentFriends);
  const [query, setQuery] = useState('');
  // Listed first. Toggling a row leaves this unchanged, so no row moves under the finger.
  const [pinnedIds, setPinnedIds] = useState(() =>
    personIds.filter(id => id !== ME_PERSON_ID),
  );
  const parsedName = parsePersonName(query, friends);
  const namedFriend =
    !parsedName.ok && parsedName.reason === 'duplicate'
      ? parsedName.friend
      : null;
  const offeredFriend =
    namedFriend && !personIds.includes(namedFriend.id) ? namedFriend : null;
  const archivedFriends = friends.filter(friend => friend.archived);

  function addPerson(personId: string): void {
    actions.editSplit(draft => addPeople(draft, [personId]));
    if (query !== '') {
      setPinnedIds(ids => [personId, ...ids]);
      // Text that was typed during the write starts the next name.
      setQuery(text =>
        text.startsWith(query) ? text.slice(query.length) : text,
      );
    }
  }

  const write = useAsyncAction(async (storeFriend: () => Promise<string>) =>
    addPerson(await storeFriend()),
  );

  function togglePerson(personId: string): void {
    const archivedFriend = archivedFriends.find(({ id }) => id === personId);
    if (personIds.includes(personId)) {
      actions.removePerson(personId);
    } else if (!canAddPerson(personIds)) {
      return;
    } else if (archivedFriend) {
      write.run(async () => {
        await dispatch(setFriendArchived(archivedFriend, false));
        return personId;
      });
    } else {
      addPerson(personId);
    }
  }

  function submitQuery(): void {
    if (parsedName.ok && canAddPerson(personIds)) {
      write.run(() => dispatch(createFriend(parsedName.name)));
    } else if (offeredFriend) {
      togglePerson(offeredFriend.id);
    } else if (namedFriend) {
      setQuery('');
    }
  }

  return {
    query,
    parsedName,
    pendingName: parsedName.ok
      ? parsedName.name
      : (offeredFriend?.name ?? null),
    options: listPersonOptions(friends, pinnedIds, query).map(personId => ({
      personId,
      isSelected: personIds.includes(personId),
      isArchived: archivedFriends.some(({ id }) => id === personId),
    })),
    hasWriteFailed: write.error !== null,
    setQuery,
    submitQuery,
    togglePerson,
  };
}
