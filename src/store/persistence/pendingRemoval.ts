/**
 * Storage cannot write and remove keys in one transaction. So the write that
 * copies a namespace also stores a pending removal, which survives a restart.
 */
import * as v from 'valibot';
import { COLLECTIONS } from '../../domain/records/collections';
import { idSchema } from '../../domain/records/fields';
import type { KeyValueStorage } from '../../services/storage';
import { listAccountKeys, type StoredAccount } from './readAccount';
import { getCollectionPrefix, PENDING_REMOVAL_KEY } from './storageKeys';
import { parseStoredValue } from './storedValue';

/** Every key of `ownerId`, except `retainedKeys`. */
const pendingRemovalSchema = v.object({
  ownerId: idSchema,
  retainedKeys: v.array(v.string()),
});

export type PendingRemoval = v.InferOutput<typeof pendingRemovalSchema>;

/** Retains the records that failed validation, because those were not copied. */
export async function planRemovalAfterCopy(
  storage: KeyValueStorage,
  { ownerId, records }: StoredAccount,
): Promise<PendingRemoval> {
  const keys = await listAccountKeys(storage, ownerId);
  const retainedKeys = COLLECTIONS.flatMap(collection => {
    const prefix = getCollectionPrefix(ownerId, collection);
    return keys.filter(
      key =>
        key.startsWith(prefix) &&
        !records[collection].has(key.slice(prefix.length)),
    );
  });
  return { ownerId, retainedKeys };
}

export async function completePendingRemoval(
  storage: KeyValueStorage,
): Promise<void> {
  const textByKey = await storage.getMany([PENDING_REMOVAL_KEY]);
  const removal = parseStoredValue(
    pendingRemovalSchema,
    textByKey[PENDING_REMOVAL_KEY],
  );
  if (removal === null) {
    return;
  }
  const keys = await listAccountKeys(storage, removal.ownerId);
  const retainedKeys = new Set(removal.retainedKeys);
  await storage.removeMany(keys.filter(key => !retainedKeys.has(key)));
  await storage.removeMany([PENDING_REMOVAL_KEY]);
}

/** For a caller whose own work has succeeded. The next start-up or account switch retries. */
export function attemptPendingRemoval(storage: KeyValueStorage): Promise<void> {
  return completePendingRemoval(storage).catch(error =>
    console.warn('The pending removal failed and remains stored', error),
  );
}
