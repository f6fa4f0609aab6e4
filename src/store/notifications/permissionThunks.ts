import { commitChanges } from '../persistence/commitChanges';
import type { AppThunk } from '../thunk';
import { permissionChecked, permissionRequested } from './notificationsSlice';

/**
 * Checks the permission now and at each return to the foreground, since the
 * system settings can change it. Returns the function that stops doing so.
 */
export function watchNotificationPermission(): AppThunk<() => void> {
  return (dispatch, _, { lifecycle, notifications }) => {
    function checkPermission(): void {
      notifications.permission
        .getStatus()
        .then(status => dispatch(permissionChecked(status)), console.error);
    }
    checkPermission();
    return lifecycle.subscribe(isForeground => {
      if (isForeground) {
        checkPermission();
      }
    });
  };
}

/** The system shows its dialog only while the permission is requestable. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _, { notifications }) => {
    dispatch(permissionRequested(await notifications.permission.request()));
  };
}

export function answerNotificationOffer(
  isAccepted: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (isAccepted) {
      await dispatch(requestNotificationPermission());
    }
    await dispatch(
      commitChanges(getState().session.ownerId, () => ({
        values: { hasAnsweredNotificationOffer: true },
      })),
    );
  };
}
