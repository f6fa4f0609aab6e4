import type { KeyValueStorage } from '../../services/storage';
import type { StoredAccount } from '../persistence/readAccount';
import { getRecordKey } from '../persistence/storageKeys';
import type { AppThunk } from '../thunk';
import { isScanBackupKey, listPhotoKeys } from './photoKeys';

/** The storage keys whose values have a `photoKey` field. */
const REFERRER_KEY_PATTERN = /\/(bills\/.+|draft|deferredDrafts)$/;
const PHOTO_KEY_PATTERN = /"photoKey":"([^"]+)"/g;

/**
 * Removes the files that no bill or draft of any account uses, such as that of
 * an edit that the app was killed in. Call it before any screen can store a photo.
 */
export function removeOrphanedPhotos(
  account: StoredAccount,
): AppThunk<Promise<void>> {
  return async (
    _dispatch,
    _getState,
    { photoStore, storage, storageMutex },
  ) => {
    const fileKeys = await photoStore.listKeys();
    const orphanKeys = new Set(fileKeys.filter(key => !isScanBackupKey(key)));
    listPhotoKeys(account).forEach(key => orphanKeys.delete(key));
    if (orphanKeys.size === 0) {
      return;
    }
    const otherKeys = await storageMutex.runExclusive(() =>
      readOtherPhotoKeys(storage, account),
    );
    otherKeys.forEach(key => orphanKeys.delete(key));
    for (const key of orphanKeys) {
      await photoStore.remove(key);
    }
  };
}

/** Skips the bills that `account` has loaded. It searches the text, so a record that fails validation keeps its photo. */
async function readOtherPhotoKeys(
  storage: KeyValueStorage,
  { ownerId, records }: StoredAccount,
): Promise<string[]> {
  const loadedKeys = new Set(
    Array.from(records.bills.keys(), id => getRecordKey(ownerId, 'bills', id)),
  );
  const storageKeys = (await storage.getAllKeys()).filter(
    key => REFERRER_KEY_PATTERN.test(key) && !loadedKeys.has(key),
  );
  return Object.values(await storage.getMany(storageKeys)).flatMap(text =>
    Array.from(text?.matchAll(PHOTO_KEY_PATTERN) ?? [], match => match[1]),
  );
}
