import type { AppThunk } from '../thunk';
import { commitInScope, type SyncScope } from './syncScope';

/** Stores the entitlement and the scan usage, which only the server writes. */
export function refreshServerValues(scope: SyncScope): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const previous = getState().accountValues;
    const [entitlement, scanUsage] = await Promise.all([
      database.getEntitlement(scope.ownerId),
      database.getScanUsage(scope.ownerId),
    ]);
    await dispatch(
      commitInScope(scope, ({ accountValues: current }) => ({
        // A purchase or scan that ended during the request has stored a newer value.
        values: {
          ...(current.entitlement === previous.entitlement && { entitlement }),
          ...(current.scanUsage === previous.scanUsage && { scanUsage }),
        },
      })),
    );
  };
}
