import type { AuthUser } from '../../services/auth';
import type { KeyValueStorage } from '../../services/storage';
import { sessionValuesSchema } from '../session/sessionValues';
import { getValueKey, parseOwnerId } from './storageKeys';
import { parseStoredValue } from './storedValue';

/**
 * Returns the accounts on this phone that `user` had under another uid. Firebase
 * gives a provider's user a new uid only after the earlier account is deleted.
 */
export async function listDeletedOwnerIds(
  storage: KeyValueStorage,
  user: AuthUser,
): Promise<string[]> {
  const keys = (await storage.getAllKeys()).filter(
    key => key === getValueKey(parseOwnerId(key), 'providerUserIds'),
  );
  const textByKey = await storage.getMany(keys);
  return keys
    .filter(key =>
      parseStoredValue(
        sessionValuesSchema.entries.providerUserIds,
        textByKey[key],
      )?.some(id => user.providerUserIds.includes(id)),
    )
    .map(parseOwnerId)
    .filter(ownerId => ownerId !== user.uid);
}
