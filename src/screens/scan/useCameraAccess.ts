import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/ServicesContext';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';

/** `denied`: refused once, and the system will ask again. `failed`: the camera did not start. */
export type CameraStatus = PermissionStatus | 'checking' | 'denied' | 'failed';

interface CameraAccess {
  status: CameraStatus;
  /** Also restarts a camera that failed. */
  requestAccess(): void;
  reportFailure(): void;
}

/** Only a request reveals a refusal on Android, so a later check must not erase it. */
function mergeStatus(
  previous: CameraStatus,
  checked: PermissionStatus,
): CameraStatus {
  const wasRefused = previous === 'denied' || previous === 'blocked';
  return wasRefused && checked === 'requestable' ? previous : checked;
}

/** Tracks the camera permission, and checks it again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { permission } = useServices().camera;
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<CameraStatus>('checking');

  useEffect(() => {
    if (isForeground) {
      permission.getStatus().then(
        checked => setStatus(previous => mergeStatus(previous, checked)),
        () => setStatus('failed'),
      );
    }
  }, [isForeground, permission]);

  function reportFailure(): void {
    setStatus('failed');
  }

  function requestAccess(): void {
    permission
      .request()
      .then(
        response => setStatus(response === 'requestable' ? 'denied' : response),
        reportFailure,
      );
  }

  return { status, requestAccess, reportFailure };
}
