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

/** Stores `changes`, the active owner and then `removal`. The order matters if the write needs several transactions. */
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
