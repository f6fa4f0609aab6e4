import {
  doc,
  type DocumentReference,
  type Firestore,
  getCount,
  getDoc,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import * as v from 'valibot';
import { entitlementSchema } from '../../domain/entitlement';
import type { RecordEntry } from '../../domain/records/collections';
import { timestampSchema } from '../../domain/records/fields';
import { scanUsageSchema } from '../../domain/scanQuota';
import type { CloudDatabase } from '../cloud';
import { mapInSlices } from './mapInSlices';
import { pullRecords } from './pullRecords';
import {
  getCollectionReference,
  getRecordReference,
  parseDocument,
  toDocument,
} from './recordDocuments';
import { runRequest, TRANSFER_TIMEOUT_MS } from './runRequest';

const deletionMarkerSchema = v.object({ deletedAt: timestampSchema });

async function pushRecords(
  firestore: Firestore,
  entries: RecordEntry[],
): Promise<void> {
  const batch = writeBatch(firestore);
  await mapInSlices(entries, entry => {
    const { ownerId, id } = entry.record;
    batch.set(
      getRecordReference(firestore, ownerId, entry.collection, id),
      toDocument(entry),
    );
  });
  return batch.commit();
}

function readDocument<T>(
  reference: DocumentReference,
  schema: v.GenericSchema<T>,
): Promise<T | null> {
  return runRequest(async () => {
    const snapshot = await getDoc(reference);
    return snapshot.exists() ? v.parse(schema, snapshot.data()) : null;
  });
}

export function createCloudDatabase(firestore: Firestore): CloudDatabase {
  return {
    pushRecords: entries =>
      runRequest(() => pushRecords(firestore, entries), TRANSFER_TIMEOUT_MS),

    pullRecords: (ownerId, collection, cursor) =>
      runRequest(
        () => pullRecords(firestore, ownerId, collection, cursor),
        TRANSFER_TIMEOUT_MS,
      ),

    getRecord: (ownerId, collection, id) =>
      runRequest(async () =>
        parseDocument(
          collection,
          await getDoc(getRecordReference(firestore, ownerId, collection, id)),
        ),
      ),

    countRecords: (ownerId, collection) =>
      runRequest(async () => {
        const snapshot = await getCount(
          getCollectionReference(firestore, ownerId, collection),
        );
        return snapshot.data().count;
      }),

    async getDeletionTime(ownerId) {
      const marker = await readDocument(
        doc(firestore, 'deletionMarkers', ownerId),
        deletionMarkerSchema,
      );
      return marker?.deletedAt ?? null;
    },

    getEntitlement: ownerId =>
      readDocument(doc(firestore, 'entitlements', ownerId), entitlementSchema),

    getScanUsage: ownerId =>
      readDocument(doc(firestore, 'scanUsage', ownerId), scanUsageSchema),

    createFeedback: feedback =>
      runRequest(() =>
        setDoc(doc(firestore, 'feedback', feedback.id), {
          ...feedback,
          createdAt: serverTimestamp(),
        }),
      ),
  };
}
