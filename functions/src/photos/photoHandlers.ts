import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { idSchema } from '../../../src/domain/records/fields';
import type { Dependencies } from '../Dependencies';
import { type Caller, parseRequest } from '../request';
import { readPhoto, removePhoto, writePhoto } from './photoStorage';

const referenceSchema = v.object({ ownerId: idSchema, key: idSchema });
const imageSchema = v.object({ imageBase64: v.string() });

/** A queued request can outlive its session, so it names the account that it is for. */
function parseOwnKey(caller: Caller, data: unknown): string {
  const { ownerId, key } = parseRequest(referenceSchema, data);
  if (ownerId !== caller.uid) {
    throw new HttpsError('permission-denied', 'ownerId is not the caller');
  }
  return key;
}

export async function uploadPhoto(
  { firestore }: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<void> {
  const key = parseOwnKey(caller, data);
  const { imageBase64 } = parseRequest(imageSchema, data);
  // Imported here so that the other functions start without the image library.
  const { sanitizePhoto } = await import('./sanitizePhoto');
  const photo = await sanitizePhoto(Buffer.from(imageBase64, 'base64'));
  await writePhoto(firestore, caller, key, photo);
}

export async function downloadPhoto(
  { firestore }: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<{ imageBase64: string }> {
  const key = parseOwnKey(caller, data);
  const photo = await readPhoto(firestore, caller, key);
  if (photo === null) {
    throw new HttpsError('not-found', `No photo has the key ${key}`, {
      reason: 'notFound',
    });
  }
  return { imageBase64: photo.toString('base64') };
}

export async function deletePhoto(
  { firestore }: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<void> {
  await removePhoto(firestore, caller, parseOwnKey(caller, data));
}
