import type { Person } from '../../../domain/records/person';
import { normalizeSearchText } from '../../../domain/textSearch';

/**
 * Returns the ids that the people sheet lists. Without a query these are
 * `pinnedIds` and then the friends that are not archived. A query searches
 * archived friends too, and lists an exact match first.
 */
export function listPersonOptions(
  friends: readonly Person[],
  pinnedIds: readonly string[],
  query: string,
): string[] {
  const searchText = normalizeSearchText(query);
  const listIds = (predicate: (friend: Person) => boolean): string[] =>
    friends.filter(predicate).map(friend => friend.id);
  const personIds =
    searchText === ''
      ? [...pinnedIds, ...listIds(friend => !friend.archived)]
      : [
          ...listIds(({ name }) => normalizeSearchText(name) === searchText),
          ...listIds(({ name }) =>
            normalizeSearchText(name).includes(searchText),
          ),
        ];
  return Array.from(new Set(personIds));
}
