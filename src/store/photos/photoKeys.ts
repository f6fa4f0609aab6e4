import type { StoredAccount } from '../persistence/readAccount';

const SCAN_BACKUP_PREFIX = 'scan-';

/** The key of the file that holds the photo of an account's open scan. */
export function getScanBackupKey(ownerId: string): string {
  return SCAN_BACKUP_PREFIX + ownerId;
}

export function isScanBackupKey(key: string): boolean {
  return key.startsWith(SCAN_BACKUP_PREFIX);
}

/** Returns the key of every file that `account` can have on this phone. */
export function listPhotoKeys({
  ownerId,
  records,
  values,
  draft,
}: StoredAccount): string[] {
  return [...records.bills.values(), draft, ...values.deferredDrafts]
    .flatMap(bill => bill?.photoKey ?? [])
    .concat(Object.keys(values.photoQueue), getScanBackupKey(ownerId));
}
