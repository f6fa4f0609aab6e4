import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  displayPrice: string;
  priceMicros: number;
  /** The free trial for which the user is eligible, as an ISO 8601 period such as `P1W`. */
  trialPeriod: string | null;
};

/**
 * Subscriptions through StoreKit 2 and the Google Play Billing Library.
 * A rejection's code is `cancelled`, `unavailable` or `failed`.
 */
export interface Spec extends TurboModule {
  /** Omits a product that the store does not sell to this user. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Returns the purchase token, or null while the purchase is pending. `accountToken` is a UUID. */
  purchaseProduct(
    productId: string,
    accountToken: string,
  ): Promise<string | null>;
  /** Returns the token of an active subscription to one of `productIds`. */
  getActiveToken(productIds: string[]): Promise<string | null>;
  /** Refreshes the phone's record of purchases. It may ask for a password. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
