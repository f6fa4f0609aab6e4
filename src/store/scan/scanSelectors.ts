import { selectIsOnline } from '../device/deviceSlice';
import { selectRemainingScanCount } from '../premium/premiumSelectors';
import type { RootState } from '../rootReducer';
import { selectIsSignedIn } from '../session/sessionSlice';

type ScanBlocker = 'offline' | 'unauthenticated' | 'scanQuota';

/** The first reason why the camera must not open, or null. */
export function selectScanBlocker(state: RootState): ScanBlocker | null {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (!selectIsSignedIn(state)) {
    return 'unauthenticated';
  }
  return selectRemainingScanCount(state) === 0 ? 'scanQuota' : null;
}
