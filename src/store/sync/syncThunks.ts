import { processPhotoQueue } from '../photos/processPhotoQueue';
import type { AppThunk } from '../thunk';
import { checkDeletionMarker } from './checkDeletionMarker';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { refreshServerValues } from './refreshServerValues';
import { runTask } from './runTask';
import { commitInScope, getSyncScope, type SyncScope } from './syncScope';
import { selectCanSync } from './syncSelectors';

/**
 * Syncs the records and refreshes the entitlement and scan usage. Returns
 * whether both succeeded; `selectBackupStatus` has the cause of a failure.
 */
export function syncNow(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!selectCanSync(getState())) {
      return false;
    }
    const scope = getSyncScope(getState());
    const [errorCode, hasSyncedRecords] = await Promise.all([
      dispatch(runTask(scope, 'serverValues', refreshServerValues)),
      dispatch(syncRecords()),
    ]);
    return errorCode === null && hasSyncedRecords;
  };
}

/** Pulls and pushes the records, then starts the photo queue without waiting for it. */
export function syncRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!selectCanSync(getState())) {
      return false;
    }
    const scope = getSyncScope(getState());
    const errorCode = await dispatch(
      runTask(scope, 'records', exchangeRecords),
    );
    // A rejected record must not block the photos.
    if (errorCode === null || errorCode === 'denied') {
      void dispatch(runTask(scope, 'photos', processPhotoQueue));
    }
    return errorCode === null;
  };
}

/** The pull comes first: it resolves conflicts in bulk, so that the push is rarely refused. */
function exchangeRecords(scope: SyncScope): AppThunk<Promise<void>> {
  return async (dispatch, _, { clock }) => {
    await dispatch(checkDeletionMarker(scope));
    await dispatch(pullChanges(scope));
    await dispatch(pushChanges(scope));
    await dispatch(
      commitInScope(scope, () => ({ values: { lastSyncedAt: clock.now() } })),
    );
  };
}
