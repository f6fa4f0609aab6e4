import type { AppThunk } from '../thunk';
import { deviceChanged } from './deviceSlice';

const CLOCK_INTERVAL_MS = 60_000;

/** Keeps the device state current. Returns the function that stops doing so. */
export function watchDevice(): AppThunk<() => void> {
  return (dispatch, _, { clock, connectivity, lifecycle }) => {
    const clockTimer = setInterval(
      () => dispatch(deviceChanged({ now: clock.now() })),
      CLOCK_INTERVAL_MS,
    );
    const unsubscribeConnectivity = connectivity.subscribe(isOnline =>
      dispatch(deviceChanged({ isOnline })),
    );
    const unsubscribeLifecycle = lifecycle.subscribe(isForeground =>
      dispatch(deviceChanged({ isForeground, now: clock.now() })),
    );
    return () => {
      clearInterval(clockTimer);
      unsubscribeConnectivity();
      unsubscribeLifecycle();
    };
  };
}
