import { isEntitlementActive } from '../../domain/entitlement';
import { getRemainingScanCount } from '../../domain/scanQuota';
import { selectNow } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';

/** Follows the last entitlement that the server reported, also while offline. */
export function selectIsPremium(state: RootState): boolean {
  return isEntitlementActive(state.accountValues.entitlement, selectNow(state));
}

/** Free scans left this month, or null with Premium. */
export function selectRemainingScanCount(state: RootState): number | null {
  return selectIsPremium(state)
    ? null
    : getRemainingScanCount(state.accountValues.scanUsage, selectNow(state));
}
