import type { RootState } from '../rootReducer';
import { selectCanSync } from '../sync/syncSelectors';
import { taskStarted } from '../sync/syncSlice';
import type { StartListening } from '../thunk';
import { selectIsPremium } from './premiumSelectors';
import { refreshEntitlement } from './premiumThunks';

/**
 * Verifies with each full sync (start-up, sign-in, foreground, reconnection,
 * pull-to-refresh), and when a billing period ends while the app is open.
 */
export function listenForEntitlementTriggers(
  startListening: StartListening,
): void {
  startListening({
    predicate: (action, state, previousState) =>
      (taskStarted.match(action) && action.payload === 'serverValues') ||
      (isRenewalDue(state) &&
        !isRenewalDue(previousState) &&
        selectCanSync(state)),
    effect: async (_, { dispatch }) => {
      await dispatch(refreshEntitlement());
    },
  });
}

function isRenewalDue(state: RootState): boolean {
  return (
    state.accountValues.entitlement?.active === true && !selectIsPremium(state)
  );
}
