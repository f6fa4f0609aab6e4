import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import { idSchema } from '../../domain/records/fields';
import type { KeyValueStorage } from '../../services/storage';
import { ACTIVE_OWNER_KEY } from './storageKeys';
import { parseStoredValue, serializeStoredValue } from './storedValue';

export async function readActiveOwnerId(
  storage: KeyValueStorage,
): Promise<string> {
  const textByKey = await storage.getMany([ACTIVE_OWNER_KEY]);
  return (
    parseStoredValue(idSchema, textByKey[ACTIVE_OWNER_KEY]) ??
    SIGNED_OUT_OWNER_ID
  );
}

export function writeActiveOwnerId(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<void> {
  return storage.setMany({ [ACTIVE_OWNER_KEY]: serializeStoredValue(ownerId) });
}
