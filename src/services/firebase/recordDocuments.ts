/** The mapping between records and their Firestore documents. */
import {
  collection as getCollection,
  type CollectionReference,
  doc,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  serverTimestamp,
} from 'firebase/firestore/lite';
import * as v from 'valibot';
import {
  type Collection,
  RECORD_SCHEMAS,
  type RecordEntry,
} from '../../domain/records/collections';

export function getCollectionReference(
  firestore: Firestore,
  ownerId: string,
  collection: Exclude<Collection, 'profiles'>,
): CollectionReference {
  return getCollection(firestore, 'users', ownerId, collection);
}

export function getRecordReference(
  firestore: Firestore,
  ownerId: string,
  collection: Collection,
  id: string,
): DocumentReference {
  return collection === 'profiles'
    ? doc(firestore, 'users', ownerId)
    : doc(getCollectionReference(firestore, ownerId, collection), id);
}

export function toDocument({ collection, record }: RecordEntry): DocumentData {
  // JSON omits `syncState` and turns -0, which the SDK would send as a double
  // that the rules reject, into 0.
  const fields = JSON.parse(
    JSON.stringify({ ...record, syncState: undefined }),
  );
  return {
    ...fields,
    ...(collection === 'profiles' && { authId: record.ownerId }),
    syncedAt: serverTimestamp(),
  };
}

/**
 * Returns null for a document that is missing or invalid. The security rules
 * cannot check list elements, and one invalid document must not block a pull.
 */
export function parseDocument(
  collection: Collection,
  snapshot: DocumentSnapshot,
): RecordEntry | null {
  if (!snapshot.exists()) {
    return null;
  }
  const result = v.safeParse(RECORD_SCHEMAS[collection], {
    ...snapshot.data(),
    syncState: 'synced',
  });
  if (!result.success) {
    const fieldPath = v.getDotPath(result.issues[0]);
    console.warn(`Skipped ${snapshot.ref.path}: ${fieldPath} is invalid`);
    return null;
  }
  return { collection, record: result.output } as RecordEntry;
}
