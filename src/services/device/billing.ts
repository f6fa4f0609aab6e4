import { Platform } from 'react-native';
import type { PlanId, PurchaseProof } from '../../domain/entitlement';
import type { Billing, Plan } from '../billing';
import { getErrorCode, ServiceError } from '../ServiceError';
import { convertNativeError } from './nativeError';
import type { Spec, StoreProduct } from './specs/NativeBilling';

const PLAN_IDS: PlanId[] = ['monthly', 'annual'];
const ISO_PERIOD = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** Google Play can combine units: it writes 30 days as `P4W2D`. */
function parseTrial(period: string | null): Plan['trial'] {
  const [, years = 0, months = 0, weeks = 0, days = 0] =
    ISO_PERIOD.exec(period ?? '') ?? [];
  const monthCount = 12 * Number(years) + Number(months);
  const dayCount = 7 * Number(weeks) + Number(days);
  if (monthCount > 0) {
    return { count: monthCount, unit: 'month' };
  }
  return dayCount > 0 ? { count: dayCount, unit: 'day' } : null;
}

function createPlan(id: PlanId, product: StoreProduct): Plan {
  const { displayPrice, priceMicros, trialPeriod } = product;
  return { id, displayPrice, priceMicros, trial: parseTrial(trialPeriod) };
}

function createProof(token: string): PurchaseProof {
  return { store: Platform.OS === 'ios' ? 'appStore' : 'playStore', token };
}

function throwStoreError(error: unknown): never {
  throw convertNativeError(error, 'unknown', {
    cancelled: 'cancelled',
    unavailable: 'unavailable',
  });
}

export function createBilling(
  store: Spec,
  productIdByPlan: Record<PlanId, string>,
): Billing {
  const productIds = Object.values(productIdByPlan);

  async function getActiveProof(): Promise<PurchaseProof | null> {
    const token = await store.getActiveToken(productIds).catch(throwStoreError);
    return token ? createProof(token) : null;
  }

  async function purchasePlan(
    plan: PlanId,
    accountToken: string,
  ): Promise<PurchaseProof | null> {
    const token = await store
      .purchaseProduct(productIdByPlan[plan], accountToken)
      .catch(throwStoreError);
    return token ? createProof(token) : null;
  }

  return {
    async getPlans() {
      const products = await store
        .getProducts(productIds)
        .catch(throwStoreError);
      if (products.length === 0) {
        throw new ServiceError(
          'unavailable',
          `The store returned none of ${productIds.join(', ')}`,
        );
      }
      return PLAN_IDS.flatMap(id =>
        products
          .filter(({ productId }) => productId === productIdByPlan[id])
          .map(product => createPlan(id, product)),
      );
    },

    async purchase(plan, accountToken) {
      try {
        // Google Play would sell a second plan to a subscriber and charge for both.
        const proof =
          (await getActiveProof()) ?? (await purchasePlan(plan, accountToken));
        return proof ? { status: 'purchased', proof } : { status: 'pending' };
      } catch (error) {
        if (getErrorCode(error) === 'cancelled') {
          return { status: 'cancelled' };
        }
        throw error;
      }
    },

    async restore() {
      await store.syncPurchases().catch(throwStoreError);
      return getActiveProof();
    },

    current: getActiveProof,
  };
}
