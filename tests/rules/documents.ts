import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore/lite';
import { toDocument } from '../../src/services/firebase/recordDocuments';
import { buildEntry } from '../functions/support/entries';

/** Returns the path and the fields of a valid document, as the app writes it. */
export function buildDocument(collection, ownerId) {
  if (collection === 'feedback') {
    const id = randomUUID();
    return {
      path: `feedback/${id}`,
      data: {
        id,
        userId: ownerId,
        text: 'ใช้ง่ายมาก',
        photoKey: null,
        createdAt: serverTimestamp(),
      },
    };
  }
  const entry = buildEntry(collection, { ownerId });
  return {
    path:
      collection === 'profiles'
        ? `users/${ownerId}`
        : `users/${ownerId}/${collection}/${entry.record.id}`,
    data: toDocument(entry),
  };
}
