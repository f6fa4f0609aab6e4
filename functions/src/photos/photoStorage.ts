/**
 * Photos in Firestore: `photos/{uid}` holds the account's totals, its
 * `files/{key}` a photo's size, and that document's `chunks/{index}` the bytes.
 */
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getAccountReferences } from '../account/accountDocuments';
import {
  assertAccountNotDeleted,
  runAccountTransaction,
} from '../account/deletionMarker';
import type { Caller } from '../request';

/** A Firestore document holds at most 1,048,576 bytes, its path included. */
const CHUNK_BYTE_COUNT = 1_000_000;
const MAX_ACCOUNT_BYTE_COUNT = 1_000_000_000;
const MAX_ACCOUNT_PHOTO_COUNT = 10_000;

interface PhotoUsage {
  byteCount: number;
  photoCount: number;
}

type PhotoReferences = Record<'usage' | 'file', DocumentReference>;

function getPhotoReferences(
  firestore: Firestore,
  { uid }: Caller,
  key: string,
): PhotoReferences {
  const usage = getAccountReferences(firestore, uid).photos;
  return { usage, file: usage.collection('files').doc(key) };
}

function getChunkReferences(
  file: DocumentReference,
  byteCount: number,
): DocumentReference[] {
  const chunkCount = Math.ceil(byteCount / CHUNK_BYTE_COUNT);
  return Array.from({ length: chunkCount }, (_, index) =>
    file.collection('chunks').doc(String(index)),
  );
}

/** Returns the chunks that are stored under the key, and the usage of all other photos. */
async function readStoredState(
  transaction: Transaction,
  references: PhotoReferences,
): Promise<{ storedChunks: DocumentReference[]; otherUsage: PhotoUsage }> {
  const [usage, file] = await transaction.getAll(
    references.usage,
    references.file,
  );
  const fileByteCount = file.get('byteCount') ?? 0;
  return {
    storedChunks: getChunkReferences(references.file, fileByteCount),
    otherUsage: {
      byteCount: (usage.get('byteCount') ?? 0) - fileByteCount,
      photoCount: (usage.get('photoCount') ?? 0) - (file.exists ? 1 : 0),
    },
  };
}

function assertWithinQuota({ byteCount, photoCount }: PhotoUsage): void {
  if (
    byteCount > MAX_ACCOUNT_BYTE_COUNT ||
    photoCount > MAX_ACCOUNT_PHOTO_COUNT
  ) {
    throw new HttpsError(
      'resource-exhausted',
      `An account stores at most ${MAX_ACCOUNT_PHOTO_COUNT} photos and ${MAX_ACCOUNT_BYTE_COUNT} bytes`,
      { reason: 'photoQuota' },
    );
  }
}

/** Replaces any photo that is stored under `key`. */
export function writePhoto(
  firestore: Firestore,
  caller: Caller,
  key: string,
  photo: Buffer,
): Promise<void> {
  const references = getPhotoReferences(firestore, caller, key);
  const chunks = getChunkReferences(references.file, photo.length);
  return runAccountTransaction(firestore, caller, async transaction => {
    const { storedChunks, otherUsage } = await readStoredState(
      transaction,
      references,
    );
    const usage = {
      byteCount: otherUsage.byteCount + photo.length,
      photoCount: otherUsage.photoCount + 1,
    };
    assertWithinQuota(usage);
    transaction.set(references.usage, usage);
    transaction.set(references.file, { byteCount: photo.length });
    chunks.forEach((chunk, index) => {
      const offset = index * CHUNK_BYTE_COUNT;
      const bytes = photo.subarray(offset, offset + CHUNK_BYTE_COUNT);
      transaction.set(chunk, { bytes });
    });
    storedChunks
      .slice(chunks.length)
      .forEach(chunk => transaction.delete(chunk));
  });
}

export async function readPhoto(
  firestore: Firestore,
  caller: Caller,
  key: string,
): Promise<Buffer | null> {
  await assertAccountNotDeleted(firestore, caller);
  const { file } = getPhotoReferences(firestore, caller, key);
  const { docs: chunks } = await file.collection('chunks').get();
  if (chunks.length === 0) {
    return null;
  }
  chunks.sort((first, second) => Number(first.id) - Number(second.id));
  return Buffer.concat(chunks.map(chunk => chunk.get('bytes')));
}

/** Does nothing if `key` is not stored. */
export function removePhoto(
  firestore: Firestore,
  caller: Caller,
  key: string,
): Promise<void> {
  const references = getPhotoReferences(firestore, caller, key);
  return runAccountTransaction(firestore, caller, async transaction => {
    const { storedChunks, otherUsage } = await readStoredState(
      transaction,
      references,
    );
    if (storedChunks.length > 0) {
      transaction.set(references.usage, otherUsage);
      transaction.delete(references.file);
      storedChunks.forEach(chunk => transaction.delete(chunk));
    }
  });
}
