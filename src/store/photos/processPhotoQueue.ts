import {
  getErrorCode,
  type ServiceErrorCode,
} from '../../services/ServiceError';
import type { RootState } from '../rootReducer';
import {
  assertScopeCurrent,
  commitInScope,
  type SyncScope,
} from '../sync/syncScope';
import { selectHasUnpushedBills } from '../sync/syncSelectors';
import type { PhotoQueue } from '../sync/syncValues';
import type { AppThunk } from '../thunk';
import { removeReleasedPhoto } from './photoThunks';

type PhotoOperation = PhotoQueue[string];

/** Deletions come first, because they free quota for the uploads. */
const OPERATION_ORDER: PhotoOperation[] = ['delete', 'upload'];

/** Failures that concern one file, after which the rest of the queue can still succeed. */
const FILE_ERROR_CODES: ServiceErrorCode[] = [
  'invalidImage',
  'invalidRequest',
  'unknown',
];

/** Runs the queued operations. One that fails stays queued, and the thunk rejects. */
export function processPhotoQueue(scope: SyncScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const keys = Object.keys(getState().accountValues.photoQueue);
    const fileErrors: unknown[] = [];
    for (const operation of OPERATION_ORDER) {
      for (const key of keys) {
        assertScopeCurrent(getState(), scope);
        if (!isOperationDue(getState(), key, operation)) {
          continue;
        }
        try {
          await dispatch(runOperation(scope, key, operation));
        } catch (error) {
          if (!FILE_ERROR_CODES.includes(getErrorCode(error))) {
            throw error;
          }
          fileErrors.push(error);
        }
      }
    }
    if (fileErrors.length > 0) {
      throw fileErrors[0];
    }
  };
}

/** A deletion waits for the sync of its bill, whose pull can bring a later edit that uses the photo. */
function isOperationDue(
  state: RootState,
  key: string,
  operation: PhotoOperation,
): boolean {
  return (
    state.accountValues.photoQueue[key] === operation &&
    (operation === 'upload' || !selectHasUnpushedBills(state))
  );
}

function runOperation(
  scope: SyncScope,
  key: string,
  operation: PhotoOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, _, { functions, photoStore }) => {
    const reference = { ownerId: scope.ownerId, key };
    if (operation === 'delete') {
      // The file remains if the app was killed just after the bill's write.
      await dispatch(removeReleasedPhoto(key));
      await functions.deletePhoto(reference);
    } else {
      const imageBase64 = await photoStore.read(key);
      // A phone that never displayed another phone's photo has nothing to upload.
      if (imageBase64 !== null) {
        await functions.uploadPhoto({ ...reference, imageBase64 });
      }
    }
    await dispatch(
      commitInScope(scope, ({ accountValues }) => {
        const photoQueue = { ...accountValues.photoQueue };
        // An edit during the request can queue the opposite operation.
        if (photoQueue[key] === operation) {
          delete photoQueue[key];
        }
        return { values: { photoQueue } };
      }),
    );
  };
}
