import { inspect } from 'node:util';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import {
  type Entitlement,
  type PurchaseProof,
  purchaseProofSchema,
} from '../../../src/domain/entitlement';
import { runWithDeadline } from '../deadline';
import type { Dependencies } from '../Dependencies';
import { type Caller, parseRequest } from '../request';
import {
  listBoundPurchases,
  type Purchase,
  savePurchases,
  type VerifiedPurchase,
} from './purchaseBindings';

const STORE_TIMEOUT_MS = 20_000;

const requestSchema = v.object({ proof: v.nullable(purchaseProofSchema) });

/** Omits the error's nested request, which holds the purchase token. */
function logStoreError(message: string, error: unknown): void {
  logger.error(message, inspect(error, { depth: 0, customInspect: false }));
}

async function verifyProof(
  { loadPurchaseVerifier }: Dependencies,
  { store, token }: PurchaseProof,
): Promise<VerifiedPurchase> {
  const verifier = await loadPurchaseVerifier(store);
  const subscriptionId = await verifier.getSubscriptionId(token);
  if (subscriptionId !== null) {
    const subscription = await verifier.getSubscription(subscriptionId);
    if (subscription !== null) {
      return { store, subscriptionId, subscription };
    }
  }
  throw new HttpsError(
    'invalid-argument',
    `proof.token is not a Premium purchase in ${store}`,
  );
}

/** Returns the current state of the purchase in `proof` and of each of `boundPurchases`. */
async function queryStores(
  dependencies: Dependencies,
  proof: PurchaseProof | null,
  boundPurchases: Purchase[],
): Promise<VerifiedPurchase[]> {
  try {
    const purchases =
      proof === null ? [] : [await verifyProof(dependencies, proof)];
    for (const { store, subscriptionId } of boundPurchases) {
      if (
        !purchases.some(purchase => purchase.subscriptionId === subscriptionId)
      ) {
        const verifier = await dependencies.loadPurchaseVerifier(store);
        const subscription = await verifier.getSubscription(subscriptionId);
        purchases.push({ store, subscriptionId, subscription });
      }
    }
    return purchases;
  } catch (error) {
    if (error instanceof HttpsError) {
      throw error;
    }
    logStoreError('The store request failed', error);
    throw new HttpsError('unavailable', 'The store request failed');
  }
}

/** A failure does not undo the purchase: the next verification acknowledges it again. */
async function acknowledgePurchase({
  subscription,
}: VerifiedPurchase): Promise<void> {
  try {
    await subscription?.acknowledgePurchase?.();
  } catch (error) {
    logStoreError('The purchase acknowledgement failed', error);
  }
}

/** The only writer of `entitlements`. It writes nothing unless every store has answered. */
export async function verifyPurchase(
  dependencies: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<Entitlement> {
  const { firestore, getTime } = dependencies;
  const { proof } = parseRequest(requestSchema, data);
  const boundPurchases = await listBoundPurchases(firestore, caller);
  const verifiedAt = getTime();
  const purchases = await runWithDeadline(STORE_TIMEOUT_MS, () =>
    queryStores(dependencies, proof, boundPurchases),
  );
  const entitlement = await savePurchases(
    firestore,
    caller,
    purchases,
    verifiedAt,
  );
  await Promise.all(purchases.map(acknowledgePurchase));
  return entitlement;
}
