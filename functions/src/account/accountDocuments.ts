import type {
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

type AccountReferences = Record<
  'user' | 'photos' | 'entitlement' | 'scanUsage',
  DocumentReference
>;

/** The documents named by the uid. `deleteAccount` removes each, with its subcollections. */
export function getAccountReferences(
  firestore: Firestore,
  uid: string,
): AccountReferences {
  return {
    user: firestore.collection('users').doc(uid),
    photos: firestore.collection('photos').doc(uid),
    entitlement: firestore.collection('entitlements').doc(uid),
    scanUsage: firestore.collection('scanUsage').doc(uid),
  };
}

/** The account's documents in shared collections. `deleteAccount` removes every match. */
export function getAccountQueries(
  firestore: Firestore,
  uid: string,
): Record<'feedback' | 'purchases', Query> {
  return {
    feedback: firestore.collection('feedback').where('userId', '==', uid),
    purchases: firestore.collection('purchases').where('ownerId', '==', uid),
  };
}
