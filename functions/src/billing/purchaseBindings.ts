/** A `purchases` document binds one store subscription to one account. */
import { createHash } from 'node:crypto';
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getAccountToken } from '../../../src/domain/accountToken';
import {
  type Entitlement,
  isEntitlementActive,
} from '../../../src/domain/entitlement';
import {
  getAccountQueries,
  getAccountReferences,
} from '../account/accountDocuments';
import {
  isAccountDeleted,
  runAccountTransaction,
} from '../account/deletionMarker';
import type { Caller } from '../request';
import type { Store, Subscription } from './PurchaseVerifier';

const NO_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  expiresAt: null,
};

export interface Purchase {
  store: Store;
  subscriptionId: string;
}

export interface VerifiedPurchase extends Purchase {
  /** Null if the store no longer knows the purchase. */
  subscription: Subscription | null;
}

interface Binding extends Purchase {
  ownerId: string;
  entitlement: Entitlement;
  /** When the store was asked, so that a slow answer cannot replace a newer one. */
  verifiedAt: number;
}

/** The id is a hash, because a store's token is not a valid path segment. */
function getBindingReference(
  firestore: Firestore,
  store: Store,
  subscriptionId: string,
): DocumentReference {
  const hash = createHash('sha256').update(`${store}/${subscriptionId}`);
  return firestore.collection('purchases').doc(hash.digest('hex'));
}

/**
 * A subscription belongs to the account that bought it. If that is unknown or deleted,
 * it belongs to the account that has bound it, or has bound the one that it replaces.
 */
async function hasOtherOwner(
  firestore: Firestore,
  transaction: Transaction,
  { uid }: Caller,
  { store, subscriptionId, subscription }: VerifiedPurchase,
  now: number,
): Promise<boolean> {
  const accountToken = subscription?.accountToken;
  const isBuyer = accountToken === getAccountToken(uid);
  if (
    accountToken &&
    !isBuyer &&
    !(await isAccountDeleted(firestore, transaction, accountToken))
  ) {
    return true;
  }
  const references = [subscriptionId, subscription?.previousId]
    .filter(id => id !== undefined)
    .map(id => getBindingReference(firestore, store, id));
  const otherBindings = (await transaction.getAll(...references)).filter(
    binding => binding.exists && binding.get('ownerId') !== uid,
  );
  // Apple reuses the id of a lapsed subscription, so its next buyer takes over the binding.
  return otherBindings.some(
    binding => !isBuyer || isEntitlementActive(binding.get('entitlement'), now),
  );
}

/** Returns the active entitlement that lasts longest, or else the last one to end. */
function selectEntitlement(bindings: Binding[], now: number): Entitlement {
  const entitlements = bindings
    .map(({ entitlement }) => entitlement)
    .sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
  const active = entitlements.find(entitlement =>
    isEntitlementActive(entitlement, now),
  );
  return active ?? { ...(entitlements[0] ?? NO_ENTITLEMENT), active: false };
}

export async function listBoundPurchases(
  firestore: Firestore,
  { uid }: Caller,
): Promise<Purchase[]> {
  const { docs } = await getAccountQueries(firestore, uid).purchases.get();
  return docs.map(snapshot => snapshot.data() as Binding);
}

/**
 * Binds `purchases` to the caller, releases any that another account has bought
 * since, and writes the entitlement that the caller's bindings give.
 */
export function savePurchases(
  firestore: Firestore,
  caller: Caller,
  purchases: VerifiedPurchase[],
  verifiedAt: number,
): Promise<Entitlement> {
  const ownerId = caller.uid;
  return runAccountTransaction(firestore, caller, async transaction => {
    const { docs } = await transaction.get(
      getAccountQueries(firestore, ownerId).purchases,
    );
    const bindingById = new Map(
      docs.map(snapshot => [snapshot.id, snapshot.data() as Binding]),
    );

    const releasedIds = new Set<string>();
    for (const purchase of purchases) {
      if (
        await hasOtherOwner(
          firestore,
          transaction,
          caller,
          purchase,
          verifiedAt,
        )
      ) {
        const { id } = getBindingReference(
          firestore,
          purchase.store,
          purchase.subscriptionId,
        );
        if (!bindingById.has(id)) {
          throw new HttpsError(
            'already-exists',
            'The purchase belongs to another account',
            { reason: 'purchaseConflict' },
          );
        }
        releasedIds.add(id);
      }
    }

    for (const { store, subscriptionId, subscription } of purchases) {
      const reference = getBindingReference(firestore, store, subscriptionId);
      if (verifiedAt < (bindingById.get(reference.id)?.verifiedAt ?? 0)) {
        continue;
      }
      if (subscription === null || releasedIds.has(reference.id)) {
        bindingById.delete(reference.id);
        transaction.delete(reference);
      } else {
        const { entitlement } = subscription;
        const binding = {
          ownerId,
          store,
          subscriptionId,
          entitlement,
          verifiedAt,
        };
        bindingById.set(reference.id, binding);
        transaction.set(reference, binding);
      }
    }

    const entitlement = selectEntitlement(
      [...bindingById.values()],
      verifiedAt,
    );
    // An account that has bought nothing costs no write when the app verifies on foreground.
    if (purchases.length > 0) {
      transaction.set(
        getAccountReferences(firestore, ownerId).entitlement,
        entitlement,
      );
    }
    return entitlement;
  });
}
