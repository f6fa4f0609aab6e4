import {
  Suspense,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import type { CameraPreviewProps } from '../photos';
import { ServiceError } from '../ServiceError';
import { convertNativeError } from './nativeError';

/** On Android, `capture` never settles if it is called before the camera has started. */
const CAPTURE_TIMEOUT_MS = 10_000;

function capturePhoto(camera: CameraApi | null): Promise<string> {
  return new Promise((resolve, reject) => {
    if (camera === null) {
      reject(new ServiceError('unavailable', 'The camera is not mounted'));
      return;
    }
    const timer = setTimeout(
      () =>
        reject(
          new ServiceError(
            'timeout',
            `capture exceeded ${CAPTURE_TIMEOUT_MS} ms`,
          ),
        ),
      CAPTURE_TIMEOUT_MS,
    );
    camera
      .capture()
      .finally(() => clearTimeout(timer))
      .then(
        photo => resolve(photo.uri),
        error => reject(convertNativeError(error, 'unavailable')),
      );
  });
}

export function CameraPreview({
  ref,
  isFlashOn,
  onError,
  style,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraApi>(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: () => capturePhoto(cameraRef.current),
  }));

  // camera-kit exports a lazy component.
  return (
    <Suspense fallback={<View style={style} />}>
      <Camera
        ref={cameraRef}
        cameraType={CameraType.Back}
        flashMode={isFlashOn ? 'on' : 'off'}
        focusMode="on"
        zoomMode="on"
        resizeMode="cover"
        onError={() => onError()}
        style={style}
      />
    </Suspense>
  );
}
