import { type NameResult, parseName } from './name';
import type { Person } from './records/person';
import { normalizeSearchText } from './textSearch';

export type PersonNameResult =
  NameResult | { ok: false; reason: 'duplicate'; friend: Person };

/** Cleans the spacing of a typed name, and checks that none of `friends` has it. */
export function parsePersonName(
  text: string,
  friends: readonly Person[],
): PersonNameResult {
  const result = parseName(text);
  if (!result.ok) {
    return result;
  }
  const normalizedName = normalizeSearchText(result.name);
  const friend = friends.find(
    candidate => normalizeSearchText(candidate.name) === normalizedName,
  );
  return friend ? { ok: false, reason: 'duplicate', friend } : result;
}
