import { v4 as createId } from 'uuid';
import type { AppThunk } from '../thunk';

/** Stores a JPEG on the phone and returns its new key. */
export function storePhoto(imageBase64: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { photoStore }) => {
    const key = createId();
    await photoStore.put(key, imageBase64);
    return key;
  };
}

/** Returns the URI of a photo, or null if it is unavailable. */
export function loadPhoto(key: string): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, { photoStore }) => photoStore.get(key);
}
