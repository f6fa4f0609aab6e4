import type {
  Entitlement,
  PlanId,
  PurchaseProof,
} from '../../../src/domain/entitlement';

export type Store = PurchaseProof['store'];
export type ProductIds = Record<PlanId, string>;

/** A subscription's current state, as its store reports it. */
export interface Subscription {
  entitlement: Entitlement;
  /** The `getAccountToken` of the account that bought it. Absent for a purchase outside the app. */
  accountToken?: string;
  /** The id of the subscription that this one replaces. */
  previousId?: string;
  /** Present while the store awaits confirmation that the purchase was granted. */
  acknowledgePurchase?(): Promise<unknown>;
}

/** One store's server API. A method rejects only when the store gives no answer. */
export interface PurchaseVerifier {
  /** Returns an id that is stable across renewals, or null if `token` is not authentic. */
  getSubscriptionId(token: string): Promise<string | null>;
  /** Returns null if the store has no such subscription to one of the app's plans. */
  getSubscription(subscriptionId: string): Promise<Subscription | null>;
}

export function findPlan(
  productIds: ProductIds,
  productId: string | null | undefined,
): PlanId | null {
  const plans = Object.keys(productIds) as PlanId[];
  return plans.find(plan => productIds[plan] === productId) ?? null;
}
