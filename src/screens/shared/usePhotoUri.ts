import { useEffect, useState } from 'react';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadPhoto } from '../../store/photos/photoThunks';

type PhotoState =
  | { status: 'loading' }
  | { status: 'ready'; uri: string }
  | { status: 'unavailable'; retry(): void };

interface LoadResult {
  photoKey: string;
  attemptIndex: number;
  uri: string | null;
}

/** Loads a stored photo, and tries again when the connection changes. */
export function usePhotoUri(photoKey: string): PhotoState {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function storeResult(uri: string | null): void {
      if (isCurrent) {
        setResult({ photoKey, attemptIndex, uri });
      }
    }
    dispatch(loadPhoto(photoKey)).then(storeResult, () => storeResult(null));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, photoKey, attemptIndex, isOnline]);

  if (result?.photoKey !== photoKey || result.attemptIndex !== attemptIndex) {
    return { status: 'loading' };
  }
  return result.uri === null
    ? { status: 'unavailable', retry: () => setAttemptIndex(attemptIndex + 1) }
    : { status: 'ready', uri: result.uri };
}
