import { MAX_NAME_LENGTH } from './limits';
import type { Person } from './records/person';
import { normalizeSearchText } from './textSearch';

export type PersonNameResult =
  | { ok: true; name: string }
  | { ok: false; reason: 'empty' | 'tooLong' }
  | { ok: false; reason: 'duplicate'; friend: Person };

/** Cleans the spacing of a typed name, and checks that none of `friends` has it. */
export function parsePersonName(
  text: string,
  friends: readonly Person[],
): PersonNameResult {
  const name = text.trim().replace(/\s+/g, ' ');
  const normalizedName = normalizeSearchText(name);
  if (normalizedName === '') {
    return { ok: false, reason: 'empty' };
  }
  if (name.length > MAX_NAME_LENGTH) {
    return { ok: false, reason: 'tooLong' };
  }
  const friend = friends.find(
    candidate => normalizeSearchText(candidate.name) === normalizedName,
  );
  return friend
    ? { ok: false, reason: 'duplicate', friend }
    : { ok: true, name };
}
