import {
  documentId,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore/lite';
import type { Collection } from '../../domain/records/collections';
import { PROFILE_ID } from '../../domain/records/profile';
import type { PullPage } from '../cloud';
import {
  getCollectionReference,
  getRecordReference,
  parseDocument,
} from './recordDocuments';

export const PULL_PAGE_SIZE = 250;

/** Keeps nanoseconds: a cursor rounded to milliseconds would read its last batch again. */
function formatCursor(snapshot: QueryDocumentSnapshot): string {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return `${seconds}/${nanoseconds}/${snapshot.id}`;
}

function parseCursor(cursor: string): [syncedAt: Timestamp, id: string] {
  const [seconds, nanoseconds, id] = cursor.split('/');
  return [new Timestamp(Number(seconds), Number(nanoseconds)), id];
}

async function readDocuments(
  firestore: Firestore,
  ownerId: string,
  collection: Collection,
  cursor: string | null,
): Promise<QueryDocumentSnapshot[]> {
  if (collection === 'profiles') {
    const profile = await getDoc(
      getRecordReference(firestore, ownerId, collection, PROFILE_ID),
    );
    return profile.exists() && formatCursor(profile) !== cursor
      ? [profile]
      : [];
  }
  const page = await getDocs(
    query(
      getCollectionReference(firestore, ownerId, collection),
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...(cursor === null ? [] : [startAfter(...parseCursor(cursor))]),
      limit(PULL_PAGE_SIZE),
    ),
  );
  return page.docs;
}

export async function pullRecords(
  firestore: Firestore,
  ownerId: string,
  collection: Collection,
  cursor: string | null,
): Promise<PullPage> {
  const snapshots = await readDocuments(firestore, ownerId, collection, cursor);
  return {
    entries: snapshots.flatMap(
      snapshot => parseDocument(collection, snapshot) ?? [],
    ),
    cursor:
      snapshots.length === 0
        ? cursor
        : formatCursor(snapshots[snapshots.length - 1]),
    hasNextPage: snapshots.length === PULL_PAGE_SIZE,
  };
}
