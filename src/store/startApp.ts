import { watchDevice } from './device/watchDevice';
import { watchNotificationPermission } from './notifications/permissionThunks';
import { loadActiveAccount } from './session/sessionThunks';
import { watchAuth } from './session/watchAuth';
import { startSync } from './sync/syncScheduler';
import type { AppThunk } from './thunk';

/** Loads local data and starts the subscriptions. Returns the function that stops them. */
export function startApp(): AppThunk<() => void> {
  return dispatch => {
    dispatch(loadActiveAccount());
    const stopFunctions = [
      dispatch(watchDevice()),
      dispatch(startSync()),
      dispatch(watchAuth()),
      dispatch(watchNotificationPermission()),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };
}
