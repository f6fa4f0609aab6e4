import { getAccountToken } from '../../domain/accountToken';
import {
  isEntitlementActive,
  type PlanId,
  type PurchaseProof,
} from '../../domain/entitlement';
import { getErrorCode } from '../../services/ServiceError';
import {
  assertScopeCurrent,
  commitInScope,
  getSyncScope,
  type SyncScope,
} from '../sync/syncScope';
import type { AppThunk } from '../thunk';

export type PurchaseOutcome =
  | 'active'
  | 'noSubscription'
  /** The store awaits a payment or an approval. */
  | 'pending'
  | 'cancelled'
  | 'unreachable'
  | 'failed'
  /** The store has the purchase, and the server has not confirmed it yet. */
  | 'unverified'
  /** The purchase is bound to another account. */
  | 'conflict';

/** Buys `plan` and has the server verify it. Never rejects. */
export function purchasePlan(plan: PlanId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const scope = getSyncScope(getState());
    try {
      const result = await billing.purchase(
        plan,
        getAccountToken(scope.ownerId),
      );
      return result.status === 'purchased'
        ? await dispatch(verifyProof(scope, result.proof))
        : result.status;
    } catch (error) {
      return classifyStoreError(error);
    }
  };
}

/** Also finds a subscription that the account bought in the other store. Never rejects. */
export function restorePurchase(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const scope = getSyncScope(getState());
    try {
      return await dispatch(verifyProof(scope, await billing.restore()));
    } catch (error) {
      return classifyStoreError(error);
    }
  };
}

/**
 * Picks up a renewal, a refund, and a purchase that was pending or whose
 * verification was interrupted. It shows no dialog. After a failure the last
 * known entitlement applies until the next refresh. Returns the outcome for the
 * phone's purchase, or null if its store has none.
 */
export function refreshEntitlement(): AppThunk<
  Promise<PurchaseOutcome | null>
> {
  return async (dispatch, getState, { billing }) => {
    const scope = getSyncScope(getState());
    // Without the phone's store, the server can still verify the account's purchase.
    const proof = await billing.current().catch(() => null);
    const outcome = proof && (await dispatch(verifyProof(scope, proof)));
    const lacksOwnProof = outcome === null || outcome === 'conflict';
    if (lacksOwnProof && getState().accountValues.entitlement !== null) {
      await dispatch(verifyProof(scope, null));
    }
    return outcome;
  };
}

/** Verifications run one at a time, so that an older answer never replaces a newer one. */
function verifyProof(
  scope: SyncScope,
  proof: PurchaseProof | null,
): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, getState, { clock, functions, getMutex }) =>
    getMutex('verifyPurchase').runExclusive(async () => {
      try {
        assertScopeCurrent(getState(), scope);
        const entitlement = await functions.verifyPurchase(proof);
        await dispatch(
          commitInScope(scope, () => ({ values: { entitlement } })),
        );
        return isEntitlementActive(entitlement, clock.now())
          ? 'active'
          : 'noSubscription';
      } catch (error) {
        if (getErrorCode(error) === 'purchaseConflict') {
          return 'conflict';
        }
        return proof === null ? 'unreachable' : 'unverified';
      }
    });
}

function classifyStoreError(error: unknown): PurchaseOutcome {
  switch (getErrorCode(error)) {
    case 'cancelled':
      return 'cancelled';
    case 'unavailable':
      return 'unreachable';
    default:
      return 'failed';
  }
}
