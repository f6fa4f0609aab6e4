import { addMonths } from 'date-fns/addMonths';
import { v4 as createUuid } from 'uuid';
import type { PlanId, PurchaseProof } from '../../src/domain/entitlement';
import type { Billing, Plan } from '../../src/services/billing';
import { ServiceError } from '../../src/services/ServiceError';
import { createTestPurchaseProof } from '../testPurchase';
import type { Settings } from './settings';

const PLANS: Plan[] = [
  {
    id: 'annual',
    displayPrice: '฿499',
    priceMicros: 499_000_000,
    trial: { count: 7, unit: 'day' },
  },
  { id: 'monthly', displayPrice: '฿59', priceMicros: 59_000_000, trial: null },
];

/** The period starts at the real time, because the server checks the expiry with its own clock. */
function createSubscription(plan: PlanId, accountToken: string): PurchaseProof {
  return createTestPurchaseProof({
    purchaseId: createUuid(),
    plan,
    expiresAt: addMonths(Date.now(), plan === 'annual' ? 12 : 1).getTime(),
    accountToken,
  });
}

export function createBillingStandIn(settings: Settings): Billing {
  function assertStoreReachable(): void {
    const { isOnline, billingOutcome } = settings.get();
    if (!isOnline || billingOutcome === 'unreachable') {
      throw new ServiceError('unavailable', 'The store is unreachable');
    }
  }

  async function getSubscription(): Promise<PurchaseProof | null> {
    assertStoreReachable();
    return settings.get().subscription;
  }

  return {
    async getPlans() {
      assertStoreReachable();
      return PLANS;
    },
    async purchase(plan, accountToken) {
      assertStoreReachable();
      switch (settings.get().billingOutcome) {
        case 'cancel':
          return { status: 'cancelled' };
        case 'pending':
          return { status: 'pending' };
        case 'fail':
          throw new ServiceError('unknown', 'The billing outcome is "fail"');
        default: {
          const proof = createSubscription(plan, accountToken);
          settings.set({ subscription: proof });
          return { status: 'purchased', proof };
        }
      }
    },
    restore: getSubscription,
    current: getSubscription,
  };
}
