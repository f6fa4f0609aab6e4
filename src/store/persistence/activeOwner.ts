import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { idSchema } from '../../domain/records/fields';
import type { KeyValueStorage } from '../../services/storage';
import type { PendingRemoval } from './pendingRemoval';
import { ACTIVE_OWNER_KEY, PENDING_REMOVAL_KEY } from './storageKeys';
import { parseStoredValue, serializeStoredValue } from './storedValue';
import { type AccountChanges, serializeChanges } from './writeAccount';

export async function readActiveOwnerId(
  storage: KeyValueStorage,
): Promise<string> {
  const textByKey = await storage.getMany([ACTIVE_OWNER_KEY]);
  return (
    parseStoredValue(idSchema, textByKey[ACTIVE_OWNER_KEY]) ??
    SIGNED_OUT_OWNER_ID
  );
}

/** Stores the active owner, `changes` to its namespace and the pending `removal` in one atomic write. */
export function writeActiveOwnerId(
  storage: KeyValueStorage,
  ownerId: string,
  changes: AccountChanges = {},
  removal: PendingRemoval | null = null,
): Promise<void> {
  return storage.setMany({
    ...serializeChanges(ownerId, changes),
    [ACTIVE_OWNER_KEY]: serializeStoredValue(ownerId),
    [PENDING_REMOVAL_KEY]: serializeStoredValue(removal),
  });
}
