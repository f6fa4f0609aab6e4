import type { Firestore, Query } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { createTextSchema } from '../../../src/domain/records/fields';
import type { Dependencies } from '../Dependencies';
import { type Caller, parseRequest } from '../request';
import { getAccountQueries, getAccountReferences } from './accountDocuments';
import { writeDeletionMarker } from './deletionMarker';

/** Firebase Auth requires as recent a sign-in for `deleteUser`, which the app calls next. */
const MAX_SIGN_IN_AGE_MS = 5 * 60_000;
const DELETION_BATCH_SIZE = 500;

const requestSchema = v.object({
  appleAuthorizationCode: v.nullable(createTextSchema(1, 1000)),
});

async function deleteMatches(
  firestore: Firestore,
  query: Query,
): Promise<void> {
  const pageQuery = query.select().limit(DELETION_BATCH_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = firestore.batch();
    page.forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
    page = await pageQuery.get();
  }
}

/** Removes every document of the caller. Each step is idempotent, so an interrupted call can be repeated. */
export async function deleteAccount(
  { firestore, getTime, revokeAppleToken }: Dependencies,
  caller: Caller,
  data: unknown,
): Promise<void> {
  const { appleAuthorizationCode } = parseRequest(requestSchema, data);
  if (getTime() - caller.signedInAt > MAX_SIGN_IN_AGE_MS) {
    throw new HttpsError(
      'unauthenticated',
      `auth_time must be within the last ${MAX_SIGN_IN_AGE_MS / 1000} s`,
    );
  }
  await writeDeletionMarker(firestore, caller, getTime());

  const references = Object.values(getAccountReferences(firestore, caller.uid));
  const queries = Object.values(getAccountQueries(firestore, caller.uid));
  await Promise.all([
    ...references.map(reference => firestore.recursiveDelete(reference)),
    ...queries.map(query => deleteMatches(firestore, query)),
  ]);

  if (appleAuthorizationCode !== null) {
    await revokeAppleToken(appleAuthorizationCode);
  }
}
