import type { RecordEntry } from '../../domain/records/collections';
import type { AccountChanges } from '../persistence/writeAccount';
import { findPhotoChanges } from '../photos/photoOperations';
import type { RecordTables } from '../records/recordTables';
import type { RootState } from '../rootReducer';

/** Returns the changes that apply `cloudEntries` to this phone. The latest `updatedAt` wins. */
export function mergeCloudEntries(
  state: RootState,
  cloudEntries: RecordEntry[],
): AccountChanges {
  const { accountValues, records } = state;
  const entries = cloudEntries
    .map(entry => applyPreferenceOverrides(state, entry))
    .filter(entry => shouldAdopt(records, entry));
  // If a losing version lacks the winner's photo, the phone that wrote it deletes the cloud copy.
  const deletedKeys = findPhotoChanges(
    records.bills,
    cloudEntries.filter(entry => !shouldAdopt(records, entry)),
  ).flatMap(({ releasedKey }) => releasedKey ?? []);
  if (deletedKeys.length === 0) {
    return { entries };
  }
  const photoQueue = { ...accountValues.photoQueue };
  for (const key of deletedKeys) {
    photoQueue[key] = 'upload';
  }
  return { entries, values: { photoQueue } };
}

/** Turns a pulled profile into an edit that outranks both versions, if there are overrides. */
function applyPreferenceOverrides(
  { accountValues: { preferenceOverrides }, records }: RootState,
  entry: RecordEntry,
): RecordEntry {
  const { collection, record } = entry;
  if (
    collection !== 'profiles' ||
    Object.keys(preferenceOverrides).length === 0
  ) {
    return entry;
  }
  const storedUpdatedAt = records.profiles.get(record.id)?.updatedAt ?? 0;
  return {
    collection,
    record: {
      ...record,
      ...preferenceOverrides,
      updatedAt: Math.max(record.updatedAt, storedUpdatedAt) + 1,
      syncState: 'local',
    },
  };
}

/** The server accepts one version for each `updatedAt`, so its version wins a tie. */
function shouldAdopt(
  tables: RecordTables,
  { collection, record }: RecordEntry,
): boolean {
  const stored = tables[collection].get(record.id);
  return (
    stored === undefined ||
    record.updatedAt > stored.updatedAt ||
    (record.updatedAt === stored.updatedAt && stored.syncState !== 'synced')
  );
}
