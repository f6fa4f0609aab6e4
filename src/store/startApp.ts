import { watchDevice } from './device/watchDevice';
import { userChanged } from './session/sessionSlice';
import { loadActiveAccount } from './session/sessionThunks';
import type { AppThunk } from './thunk';

/** Loads local data and starts the subscriptions. Returns the function that stops them. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, _, { auth }) => {
    dispatch(loadActiveAccount());
    const stopFunctions = [
      dispatch(watchDevice()),
      auth.subscribe(user => dispatch(userChanged(user))),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };
}
