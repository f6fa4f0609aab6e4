import { useEffect, useRef, useState } from 'react';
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

/** Tracks the camera permission, and checks it again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const { permission } = useServices().camera;
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<CameraStatus>('checking');
  const isRequestPending = useRef(false);
  const wasBehindDialog = useRef(false);

  // Android's permission dialog puts the app in the background. A check on that
  // return would report a refusal as `requestable`, and so erase the response.
  useEffect(() => {
    if (!isForeground) {
      wasBehindDialog.current = isRequestPending.current;
    } else if (!wasBehindDialog.current) {
      permission.getStatus().then(setStatus, () => setStatus('failed'));
    }
  }, [isForeground, permission]);

  function reportFailure(): void {
    setStatus('failed');
  }

  function requestAccess(): void {
    isRequestPending.current = true;
    permission
      .request()
      .finally(() => (isRequestPending.current = false))
      .then(
        response => setStatus(response === 'requestable' ? 'denied' : response),
        reportFailure,
      );
  }

  return { status, requestAccess, reportFailure };
}
