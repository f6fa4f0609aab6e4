import type { RecordEntry, SyncState } from '../../domain/records/collections';
import {
  getErrorCode,
  ServiceError,
  type ServiceErrorCode,
} from '../../services/ServiceError';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';
import { checkDeletionMarker } from './checkDeletionMarker';
import { mergeCloudEntries } from './mergeCloudEntries';
import { createBatches } from './pushBatches';
import { iteratePushGroups, type PushGroup } from './pushQueue';
import { assertScopeCurrent, commitInScope, type SyncScope } from './syncScope';

/** The server received the batch and refused at least one of its records. */
const REJECTION_CODES: ServiceErrorCode[] = ['denied', 'invalidRequest'];

/** Pushes every pending record. If the server refuses some, it pushes the rest and then rejects with `denied`. */
export function pushChanges(scope: SyncScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    assertScopeCurrent(getState(), scope);
    const rejectedEntries: RecordEntry[] = [];
    const groups = iteratePushGroups(getState().pushQueue);
    for (const batch of createBatches(groups)) {
      rejectedEntries.push(...(await dispatch(pushBatch(scope, batch))));
    }
    if (rejectedEntries.length > 0) {
      const [{ collection, record }] = rejectedEntries;
      throw new ServiceError(
        'denied',
        `The server rejected ${rejectedEntries.length} records, first ${collection}/${record.id}`,
      );
    }
  };
}

/** Returns the rejected entries, which it isolates by bisecting a refused batch. */
function pushBatch(
  scope: SyncScope,
  groups: PushGroup[],
): AppThunk<Promise<RecordEntry[]>> {
  return async dispatch => {
    const entries = groups.flat();
    if (await dispatch(sendEntries(scope, entries))) {
      return [];
    }
    if (groups.length === 1) {
      return dispatch(resolveRejection(scope, entries));
    }
    const middleIndex = Math.floor(groups.length / 2);
    return [
      ...(await dispatch(pushBatch(scope, groups.slice(0, middleIndex)))),
      ...(await dispatch(pushBatch(scope, groups.slice(middleIndex)))),
    ];
  };
}

/** Returns whether the server accepted `entries`. Rejects if it gave no answer. */
function sendEntries(
  scope: SyncScope,
  entries: RecordEntry[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { database }) => {
    try {
      await database.pushRecords(entries);
    } catch (error) {
      if (REJECTION_CODES.includes(getErrorCode(error))) {
        return false;
      }
      await dispatch(setSyncState(scope, entries, 'error'));
      throw error;
    }
    await dispatch(setSyncState(scope, entries, 'synced'));
    return true;
  };
}

/** Adopts the cloud's versions that are at least as new, and returns the entries that remain rejected. */
function resolveRejection(
  scope: SyncScope,
  entries: RecordEntry[],
): AppThunk<Promise<RecordEntry[]>> {
  return async (dispatch, getState, { database }) => {
    const cloudEntries = await Promise.all(
      entries.map(({ collection, record }) =>
        database.getRecord(scope.ownerId, collection, record.id),
      ),
    );
    const existingEntries = cloudEntries.filter(entry => entry !== null);
    await dispatch(
      commitInScope(scope, state => mergeCloudEntries(state, existingEntries)),
    );
    const rejectedEntries = filterStillPending(getState(), entries);
    if (rejectedEntries.length > 0) {
      await dispatch(checkDeletionMarker(scope));
      await dispatch(setSyncState(scope, rejectedEntries, 'error'));
    }
    return rejectedEntries;
  };
}

function setSyncState(
  scope: SyncScope,
  entries: RecordEntry[],
  syncState: SyncState,
): AppThunk<Promise<void>> {
  return commitInScope(scope, state => ({
    entries: filterStillPending(state, entries).map(
      ({ collection, record }) =>
        ({ collection, record: { ...record, syncState } }) as RecordEntry,
    ),
  }));
}

/** Returns the entries that no edit or pull has replaced since the push began. */
function filterStillPending(
  { records }: RootState,
  entries: RecordEntry[],
): RecordEntry[] {
  return entries.filter(({ collection, record }) => {
    const stored = records[collection].get(record.id);
    return (
      stored?.updatedAt === record.updatedAt && stored.syncState !== 'synced'
    );
  });
}
