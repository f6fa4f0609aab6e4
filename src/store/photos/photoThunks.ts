import { v4 as createId } from 'uuid';
import { ServiceError } from '../../services/ServiceError';
import { selectIsOnline } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { selectIsSignedIn } from '../session/sessionSlice';
import type { AppThunk } from '../thunk';

/** Stores a JPEG on the phone and returns its new key. */
export function storePhoto(imageBase64: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { photoStore }) => {
    const key = createId();
    await photoStore.put(key, imageBase64);
    return key;
  };
}

/** Returns the URI of a photo, after a download if the phone lacks it, or null if it is unavailable. */
export function loadPhoto(key: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { photoStore }) => {
    if (!selectIsSignedIn(getState()) || !selectIsOnline(getState())) {
      return photoStore.get(key);
    }
    try {
      return await dispatch(ensurePhotoFile(key));
    } catch (error) {
      if (error instanceof ServiceError) {
        return null;
      }
      throw error;
    }
  };
}

/** Downloads a bill's photo unless the phone has it, and returns its URI. Rejects if the download fails. */
export function ensurePhotoFile(key: string): AppThunk<Promise<string | null>> {
  return (_, getState, { functions, getMutex, photoStore }) =>
    getMutex(`photo/${key}`).runExclusive(async () => {
      const uri = await photoStore.get(key);
      if (uri !== null) {
        return uri;
      }
      const { ownerId } = getState().session;
      const imageBase64 = await functions.downloadPhoto({ ownerId, key });
      // During the download, the bill can be deleted or the account can change.
      if (!hasBillWithPhoto(getState(), key)) {
        return null;
      }
      await photoStore.put(key, imageBase64);
      return photoStore.get(key);
    });
}

/** Removes a file that a bill released. An open edit of that bill keeps it until the edit closes. */
export function removeReleasedPhoto(key: string): AppThunk<Promise<void>> {
  return async (_, getState, { photoStore }) => {
    if (getState().editor.savedBillDraft?.photoKey !== key) {
      await photoStore.remove(key);
    }
  };
}

function hasBillWithPhoto({ records }: RootState, key: string): boolean {
  return Array.from(records.bills.values()).some(bill => bill.photoKey === key);
}
