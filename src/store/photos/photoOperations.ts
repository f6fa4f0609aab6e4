import type { Bill } from '../../domain/records/bill';
import {
  type RecordEntry,
  SIGNED_OUT_OWNER_ID,
} from '../../domain/records/collections';
import type { StoredAccount } from '../persistence/readAccount';
import type { AccountChanges } from '../persistence/writeAccount';
import type { RecordTable } from '../records/recordTables';

interface PhotoChange {
  bill: Bill;
  /** The photo that the bill had before, if any. */
  releasedKey: string | null;
}

/** Returns the bills in `entries` whose `photoKey` differs from that in `storedBills`. */
export function findPhotoChanges(
  storedBills: RecordTable<'bills'>,
  entries: RecordEntry[],
): PhotoChange[] {
  return entries
    .filter(entry => entry.collection === 'bills')
    .map(({ record: bill }) => ({
      bill,
      releasedKey: storedBills.get(bill.id)?.photoKey ?? null,
    }))
    .filter(({ bill, releasedKey }) => bill.photoKey !== releasedKey);
}

/** Adds to `changes` the uploads and deletions that its bills require, so that both are stored atomically. */
export function addPhotoOperations(
  { ownerId, records, values }: Omit<StoredAccount, 'draft'>,
  changes: AccountChanges,
): AccountChanges {
  const photoChanges = findPhotoChanges(records.bills, changes.entries ?? []);
  if (ownerId === SIGNED_OUT_OWNER_ID || photoChanges.length === 0) {
    return changes;
  }
  const photoQueue = { ...(changes.values?.photoQueue ?? values.photoQueue) };
  for (const { bill, releasedKey } of photoChanges) {
    if (releasedKey !== null) {
      photoQueue[releasedKey] = 'delete';
    }
    if (bill.photoKey === null) {
      continue;
    }
    if (bill.syncState === 'synced') {
      // Another phone's later edit uses the photo, which cancels a queued deletion.
      delete photoQueue[bill.photoKey];
    } else {
      photoQueue[bill.photoKey] = 'upload';
    }
  }
  return { ...changes, values: { ...changes.values, photoQueue } };
}
