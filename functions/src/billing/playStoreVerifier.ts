import type { androidpublisher_v3 as PlayApi } from '@googleapis/androidpublisher';
import * as v from 'valibot';
import {
  findPlan,
  type ProductIds,
  type PurchaseVerifier,
  type Subscription,
} from './PurchaseVerifier';

/** A cancelled subscription runs until its expiry. A revoked one is reported as expired. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

/** The token is malformed (400), unknown (404) or long expired (410). */
const unknownTokenErrorSchema = v.object({
  status: v.picklist([400, 404, 410]),
});

interface PlayStoreSettings {
  client: PlayApi.Androidpublisher;
  packageName: string;
  productIds: ProductIds;
}

async function fetchPurchase(
  { client, packageName }: PlayStoreSettings,
  token: string,
): Promise<PlayApi.Schema$SubscriptionPurchaseV2 | null> {
  try {
    const response = await client.purchases.subscriptionsv2.get({
      packageName,
      token,
    });
    return response.data;
  } catch (error) {
    if (v.is(unknownTokenErrorSchema, error)) {
      return null;
    }
    throw error;
  }
}

/** An item that awaits payment, or the start of a deferred plan change, has no expiry. */
function getExpiry({
  expiryTime,
}: PlayApi.Schema$SubscriptionPurchaseLineItem): number | null {
  return expiryTime ? Date.parse(expiryTime) : null;
}

async function getSubscription(
  settings: PlayStoreSettings,
  token: string,
): Promise<Subscription | null> {
  const { client, packageName, productIds } = settings;
  const purchase = await fetchPurchase(settings, token);
  const [item] = (purchase?.lineItems ?? []).toSorted(
    (first, second) => (getExpiry(second) ?? 0) - (getExpiry(first) ?? 0),
  );
  const plan = findPlan(productIds, item?.productId);
  if (purchase === null || plan === null) {
    return null;
  }

  const active = ENTITLED_STATES.includes(purchase.subscriptionState ?? '');
  const subscription: Subscription = {
    entitlement: { active, plan, expiresAt: getExpiry(item) },
    accountToken:
      purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      undefined,
    previousId: purchase.linkedPurchaseToken ?? undefined,
  };
  if (
    active &&
    purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
  ) {
    subscription.acknowledgePurchase = () =>
      client.purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productIds[plan],
        token,
        requestBody: {},
      });
  }
  return subscription;
}

export function createPlayStoreVerifier(
  settings: PlayStoreSettings,
): PurchaseVerifier {
  return {
    // A purchase token is opaque and survives renewals. The lookup authenticates it.
    getSubscriptionId: async token => token,
    getSubscription: token => getSubscription(settings, token),
  };
}
