/**
 * An ID token stays valid for up to an hour after its account is deleted. The
 * marker lets the functions and the rules refuse every sign-in that precedes it.
 */
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getAccountToken } from '../../../src/domain/accountToken';
import type { Caller } from '../request';
import { getAccountReferences } from './accountDocuments';

const MARKER_COLLECTION = 'deletionMarkers';

function getMarkerReference(
  firestore: Firestore,
  { uid }: Caller,
): DocumentReference {
  return firestore.collection(MARKER_COLLECTION).doc(uid);
}

function createDeletedAccountError(): HttpsError {
  return new HttpsError(
    'unauthenticated',
    'The account was deleted after this sign-in',
  );
}

function assertSignedInAfter(marker: DocumentSnapshot, caller: Caller): void {
  if (marker.exists && caller.signedInAt <= marker.get('deletedAt')) {
    throw createDeletedAccountError();
  }
}

export async function assertAccountNotDeleted(
  firestore: Firestore,
  caller: Caller,
): Promise<void> {
  assertSignedInAfter(
    await getMarkerReference(firestore, caller).get(),
    caller,
  );
}

/** Checks the marker inside the transaction, so that a call in flight cannot write after a deletion. */
export function runAccountTransaction<T>(
  firestore: Firestore,
  caller: Caller,
  updateDocuments: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return firestore.runTransaction(async transaction => {
    const marker = await transaction.get(getMarkerReference(firestore, caller));
    assertSignedInAfter(marker, caller);
    return updateDocuments(transaction);
  });
}

/** The sign-in that requested a deletion may repeat it; an earlier one may not. */
export function writeDeletionMarker(
  firestore: Firestore,
  caller: Caller,
  now: number,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const marker = await transaction.get(getMarkerReference(firestore, caller));
    if (marker.exists && caller.signedInAt < marker.get('signedInAt')) {
      throw createDeletedAccountError();
    }
    transaction.set(marker.ref, {
      deletedAt: now,
      signedInAt: caller.signedInAt,
      accountToken: getAccountToken(caller.uid),
    });
  });
}

/** An account whose deletion was interrupted can be in use again. It then has both a marker and a profile. */
export async function isAccountDeleted(
  firestore: Firestore,
  transaction: Transaction,
  accountToken: string,
): Promise<boolean> {
  const markers = await transaction.get(
    firestore
      .collection(MARKER_COLLECTION)
      .where('accountToken', '==', accountToken),
  );
  if (markers.empty) {
    return false;
  }
  const { user } = getAccountReferences(firestore, markers.docs[0].id);
  return !(await transaction.get(user)).exists;
}
