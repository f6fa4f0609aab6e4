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
import type { Caller } from '../request';

function getMarkerReference(
  firestore: Firestore,
  { uid }: Caller,
): DocumentReference {
  return firestore.collection('deletionMarkers').doc(uid);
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
    });
  });
}
