import type { PurchaseVerifier } from '../../functions/src/billing/PurchaseVerifier';
import { parseTestPurchase } from '../testPurchase';

/** Stands in for both stores: a test token states its own plan, expiry and buyer. */
export const testPurchaseVerifier: PurchaseVerifier = {
  getSubscriptionId: async token => token,

  async getSubscription(token) {
    const purchase = parseTestPurchase(token);
    if (purchase === null) {
      return null;
    }
    const { plan, expiresAt, accountToken } = purchase;
    return { entitlement: { active: true, plan, expiresAt }, accountToken };
  },
};
