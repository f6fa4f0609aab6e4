import {
  type CollectionReference,
  count,
  documentId,
  type Firestore,
  getAggregate,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  startAt,
  sum,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import type { Collection } from '../../domain/records/collections';
import { PROFILE_ID } from '../../domain/records/profile';
import type { PullPage } from '../cloud';
import { mapInSlices } from './mapInSlices';
import {
  advanceCursor,
  createCursor,
  getPosition,
  type Position,
  type PullCursor,
  slideCursor,
} from './pullCursor';
import {
  getCollectionReference,
  getRecordReference,
  parseDocument,
} from './recordDocuments';

export const PULL_PAGE_SIZE = 250;

function toTimestamp({ seconds, nanoseconds }: Position): Timestamp {
  return new Timestamp(seconds, nanoseconds);
}

async function readPage(
  reference: CollectionReference,
  { position, windowStartSeconds }: PullCursor,
): Promise<QueryDocumentSnapshot[]> {
  const page = await getDocs(
    query(
      reference,
      orderBy('syncedAt'),
      orderBy(documentId()),
      position === null
        ? startAt(new Timestamp(windowStartSeconds, 0))
        : startAfter(toTimestamp(position), position.id),
      limit(PULL_PAGE_SIZE),
    ),
  );
  return page.docs;
}

/** Compares the checksum with the server's, which comes from an index and reads no document. */
async function hasWindowChanged(
  reference: CollectionReference,
  cursor: PullCursor,
): Promise<boolean> {
  if (cursor.position === null) {
    return false;
  }
  const checksum = await getAggregate(
    query(
      reference,
      where('syncedAt', '>=', new Timestamp(cursor.windowStartSeconds, 0)),
      where('syncedAt', '<=', toTimestamp(cursor.position)),
    ),
    { documentCount: count(), updatedAtSum: sum('updatedAt') },
  );
  const { documentCount, updatedAtSum } = checksum.data();
  return (
    documentCount !== cursor.documentCount ||
    updatedAtSum !== Number(cursor.updatedAtSum)
  );
}

async function pullProfile(
  firestore: Firestore,
  ownerId: string,
  previousCursor: string | null,
): Promise<PullPage> {
  const snapshot = await getDoc(
    getRecordReference(firestore, ownerId, 'profiles', PROFILE_ID),
  );
  const cursor = snapshot.exists()
    ? JSON.stringify(getPosition(snapshot))
    : previousCursor;
  const entry =
    cursor === previousCursor ? null : parseDocument('profiles', snapshot);
  return { entries: entry === null ? [] : [entry], cursor, hasNextPage: false };
}

export async function pullRecords(
  firestore: Firestore,
  ownerId: string,
  collection: Collection,
  cursorText: string | null,
): Promise<PullPage> {
  if (collection === 'profiles') {
    return pullProfile(firestore, ownerId, cursorText);
  }
  const reference = getCollectionReference(firestore, ownerId, collection);
  const cursor: PullCursor =
    cursorText === null ? createCursor(0) : JSON.parse(cursorText);
  const snapshots = await readPage(reference, cursor);
  const parsedEntries = await mapInSlices(snapshots, snapshot =>
    parseDocument(collection, snapshot),
  );
  const entries = parsedEntries.filter(entry => entry !== null);

  const nextCursor = advanceCursor(cursor, snapshots);
  // A full page can end among documents with one `syncedAt`, so only the last page is verified.
  if (snapshots.length === PULL_PAGE_SIZE) {
    return { entries, cursor: JSON.stringify(nextCursor), hasNextPage: true };
  }
  if (await hasWindowChanged(reference, nextCursor)) {
    const rewoundCursor = createCursor(cursor.windowStartSeconds);
    return {
      entries,
      cursor: JSON.stringify(rewoundCursor),
      hasNextPage: true,
    };
  }
  return {
    entries,
    cursor:
      snapshots.length === 0
        ? cursorText
        : JSON.stringify(slideCursor(cursor, snapshots)),
    hasNextPage: false,
  };
}
