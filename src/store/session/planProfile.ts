/** Profiles that the app writes without a user's edit. None can overwrite a cloud profile. */
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { RecordEntry } from '../../domain/records/collections';
import { type Preferences, PROFILE_ID } from '../../domain/records/profile';
import type { AuthUser } from '../../services/auth';
import { selectNow } from '../device/deviceSlice';
import type { StoredAccount } from '../persistence/readAccount';
import {
  selectLanguage,
  selectPreferences,
} from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';
import { LOWEST_UPDATED_AT } from './planMove';

/** Gives a `target` without a profile the signed-out preferences and, failing a name, the provider's. */
export function planFirstProfile(
  state: RootState,
  source: StoredAccount,
  target: StoredAccount,
  user: AuthUser,
): RecordEntry[] {
  if (target.records.profiles.has(PROFILE_ID)) {
    return [];
  }
  const preferences = getPreferences(state, source);
  // A deleted account's name is one of its kept records.
  const ownName = source.values.hasKeptRecords ? '' : preferences.displayName;
  const displayName = ownName || truncateName(user.displayName ?? '');
  return [createProfileEntry(state, target, { ...preferences, displayName })];
}

/** Gives `target` the current interface language, and nothing else of the current account. */
export function planLanguageTransfer(
  state: RootState,
  target: StoredAccount,
): RecordEntry[] {
  const language = selectLanguage(state);
  const preferences = getPreferences(state, target);
  return preferences.language === language
    ? []
    : [createProfileEntry(state, target, { ...preferences, language })];
}

function getPreferences(
  state: RootState,
  { records }: StoredAccount,
): Preferences {
  return selectPreferences({ ...state, records });
}

/** Drops half of a surrogate pair at the cut, which is not valid text. */
function truncateName(name: string): string {
  return name
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

function createProfileEntry(
  state: RootState,
  { ownerId }: StoredAccount,
  preferences: Preferences,
): RecordEntry {
  return {
    collection: 'profiles',
    record: {
      createdAt: selectNow(state),
      ...preferences,
      id: PROFILE_ID,
      ownerId,
      updatedAt: LOWEST_UPDATED_AT,
      deleted: false,
      syncState: 'local',
    },
  };
}
