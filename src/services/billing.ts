import type { PlanId, PurchaseProof } from '../domain/entitlement';

export interface Plan {
  /** Also the billing period. */
  id: PlanId;
  /** The price as the store writes it for this user. */
  displayPrice: string;
  /** The price in millionths of the store's currency, for comparing plans. */
  priceMicros: number;
  /** The free trial for which this user is eligible. */
  trial: { count: number; unit: 'day' | 'month' } | null;
}

export type PurchaseResult =
  | { status: 'purchased'; proof: PurchaseProof }
  /** The store awaits a payment or a parent's approval. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store's subscriptions. Each call rejects with `unavailable` if the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** The store records `accountToken` with the purchase, and reports it to the server. */
  purchase(plan: PlanId, accountToken: string): Promise<PurchaseResult>;
  /** Like `current`, after a refresh from the store that may ask for a password. */
  restore(): Promise<PurchaseProof | null>;
  /** Returns the store account's active subscription without any dialog. */
  current(): Promise<PurchaseProof | null>;
}
