import {
  Suspense,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import type { CameraPreviewProps } from '../photos';
import { runWithTimeout } from '../runWithTimeout';
import { ServiceError } from '../ServiceError';
import { convertNativeError } from './nativeError';

/** On Android, `capture` never settles if it is called before the camera has started. */
const CAPTURE_TIMEOUT_MS = 10_000;

async function capturePhoto(camera: CameraApi | null): Promise<string> {
  if (camera === null) {
    throw new ServiceError('unavailable', 'The camera is not mounted');
  }
  try {
    const photo = await runWithTimeout(
      () => camera.capture(),
      CAPTURE_TIMEOUT_MS,
    );
    return photo.uri;
  } catch (error) {
    throw convertNativeError(error, 'unavailable');
  }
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
