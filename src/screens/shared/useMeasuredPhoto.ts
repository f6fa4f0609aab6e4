import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import type { PhotoRotation } from '../../domain/records/bill';
import { usePhotoUri } from './usePhotoUri';

type MeasuredPhotoState =
  | { status: 'loading' }
  | { status: 'ready'; uri: string; aspectRatio: number }
  | { status: 'unavailable'; retry(): void };

interface Measurement {
  uri: string;
  /** Null if the file cannot be decoded. */
  aspectRatio: number | null;
}

/** Loads a stored photo with its `aspectRatio`: width ÷ height, after `rotation`. */
export function useMeasuredPhoto(
  photoKey: string,
  rotation: PhotoRotation,
): MeasuredPhotoState {
  const photo = usePhotoUri(photoKey);
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const unmeasuredUri =
    photo.status === 'ready' && photo.uri !== measurement?.uri
      ? photo.uri
      : null;

  useEffect(() => {
    if (unmeasuredUri !== null) {
      Image.getSize(
        unmeasuredUri,
        (width, height) =>
          setMeasurement({ uri: unmeasuredUri, aspectRatio: width / height }),
        () => setMeasurement({ uri: unmeasuredUri, aspectRatio: null }),
      );
    }
  }, [unmeasuredUri]);

  if (photo.status !== 'ready') {
    return photo;
  }
  if (measurement?.uri !== photo.uri) {
    return { status: 'loading' };
  }
  const { aspectRatio } = measurement;
  if (aspectRatio === null) {
    return { status: 'unavailable', retry: () => setMeasurement(null) };
  }
  return {
    ...photo,
    aspectRatio: rotation % 180 === 0 ? aspectRatio : 1 / aspectRatio,
  };
}
