import { FREE_SCAN_COUNT } from '../../domain/limits';
import { getQuotaMonth, getRemainingScanCount } from '../../domain/scanQuota';
import { commitChanges } from '../persistence/commitChanges';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';

/**
 * Stores the free scans that the server reported for a request sent in
 * `requestState`. The server counts scans only without Premium, so the report
 * also ends the entitlement that was known then. Never rejects.
 */
export function storeRemainingScanCount(
  requestState: RootState,
  reportedCount: number,
): AppThunk<Promise<void>> {
  return async (dispatch, _, { clock }) => {
    const now = clock.now();
    await dispatch(
      commitChanges(requestState.session.ownerId, ({ accountValues }) => {
        const { entitlement, scanUsage } = accountValues;
        // A cancelled scan's response can arrive after that of a later scan.
        const remainingCount = Math.min(
          reportedCount,
          getRemainingScanCount(scanUsage, now),
        );
        const isEntitlementStale =
          entitlement?.active &&
          entitlement === requestState.accountValues.entitlement;
        return {
          values: {
            scanUsage: {
              month: getQuotaMonth(now),
              scanCount: FREE_SCAN_COUNT - remainingCount,
            },
            ...(isEntitlementStale && {
              entitlement: { ...entitlement, active: false },
            }),
          },
        };
      }),
    ).catch(error =>
      console.warn('scanUsage is stale until the next sync', error),
    );
  };
}
