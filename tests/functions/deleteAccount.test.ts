import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '../../src/domain/records/collections';
import {
  buildProof,
  buildScanRequest,
  createBackend,
  createGate,
  firestore,
  NOW,
  RECEIPT,
} from './support/backend';
import { buildEntry } from './support/entries';
import { createNoiseImage, toBase64 } from './support/images';
import { buildCredential, signInPhone } from './support/phone';

const REQUEST = { appleAuthorizationCode: null };
const UNAUTHENTICATED_ERROR = { code: 'unauthenticated' };

/** Gives the phone's account a document of every kind. */
async function fillAccount({ uid, database }) {
  const { callFunction } = createBackend();
  const imageBase64 = await toBase64(createNoiseImage());
  await database.pushRecords(
    COLLECTIONS.map(collection => buildEntry(collection, { ownerId: uid })),
  );
  await database.createFeedback({
    id: randomUUID(),
    userId: uid,
    text: 'Hello',
    photoKey: null,
  });
  await callFunction('scanReceipt', buildScanRequest(), { uid });
  await callFunction(
    'uploadPhoto',
    { ownerId: uid, key: 'receipt', imageBase64 },
    { uid },
  );
  await callFunction('verifyPurchase', { proof: buildProof() }, { uid });
}

async function listTreePaths(reference) {
  const paths = (await reference.get()).exists ? [reference.path] : [];
  for (const collection of await reference.listCollections()) {
    for (const child of await collection.listDocuments()) {
      paths.push(...(await listTreePaths(child)));
    }
  }
  return paths;
}

/** Searches every root collection, so that it also finds one that the deletion overlooks. */
async function listAccountPaths(uid) {
  const paths = [];
  for (const collection of await firestore.listCollections()) {
    paths.push(...(await listTreePaths(collection.doc(uid))));
    for (const field of ['ownerId', 'userId']) {
      const { docs } = await collection.where(field, '==', uid).get();
      paths.push(...docs.map(snapshot => snapshot.ref.path));
    }
  }
  return [...new Set(paths)];
}

describe('after a phone has deleted its account', () => {
  const credential = buildCredential('apple');
  let phone;
  let secondPhone;
  let otherUser;

  beforeAll(async () => {
    phone = await signInPhone(credential);
    secondPhone = await signInPhone(credential);
    otherUser = await signInPhone();
    await fillAccount(phone);
    await fillAccount(otherUser);

    await phone.auth.reauthenticate(credential);
    await phone.functions.deleteAccount({ appleAuthorizationCode: 'code' });
    await phone.auth.deleteUser();
  });

  test('only the deletion marker remains', async () => {
    expect(await listAccountPaths(phone.uid)).toEqual([
      `deletionMarkers/${phone.uid}`,
    ]);
  });

  test('another user keeps all 14 documents', async () => {
    expect(await listAccountPaths(otherUser.uid)).toHaveLength(14);
  });

  test('a second phone cannot write a record back', async () => {
    const entry = buildEntry('bills', { ownerId: phone.uid });

    await expect(
      secondPhone.database.pushRecords([entry]),
    ).rejects.toMatchObject({ code: 'denied' });
  });

  test('a second phone cannot upload a photo', async () => {
    const imageBase64 = await toBase64(createNoiseImage());

    await expect(
      secondPhone.functions.uploadPhoto({
        ownerId: phone.uid,
        key: 'receipt',
        imageBase64,
      }),
    ).rejects.toMatchObject(UNAUTHENTICATED_ERROR);
  });

  test('signing in again gives an account that holds only new records', async () => {
    const { uid, database } = await signInPhone(credential);
    const entry = buildEntry('bills', { ownerId: uid });

    await database.pushRecords([entry]);

    expect(await listAccountPaths(uid)).toEqual([
      `users/${uid}/bills/${entry.record.id}`,
    ]);
  });
});

test('requires a sign-in within the last five minutes', async () => {
  const { uid, clock, callFunction } = createBackend();
  clock.now += 301_000;

  await expect(callFunction('deleteAccount', REQUEST)).rejects.toMatchObject(
    UNAUTHENTICATED_ERROR,
  );
  expect(await listAccountPaths(uid)).toEqual([]);
});

test('can be repeated after the Apple revocation has failed', async () => {
  const revokeAppleToken = jest.fn().mockRejectedValueOnce(new Error('Outage'));
  const { callFunction } = createBackend({ revokeAppleToken });

  await expect(
    callFunction('deleteAccount', { appleAuthorizationCode: 'first' }),
  ).rejects.toThrow('Outage');
  await callFunction('deleteAccount', { appleAuthorizationCode: 'second' });

  expect(revokeAppleToken).toHaveBeenLastCalledWith('second');
});

test.each([
  ['scanReceipt', buildScanRequest()],
  ['downloadPhoto', { key: 'receipt' }],
  ['deletePhoto', { key: 'receipt' }],
  ['verifyPurchase', { proof: buildProof() }],
  ['deleteAccount', REQUEST],
])('%s refuses a sign-in from before the deletion', async (name, data) => {
  const { uid, callFunction } = createBackend();
  await callFunction('deleteAccount', REQUEST);

  await expect(
    callFunction(name, { ...data, ownerId: uid }, { signedInAt: NOW - 1000 }),
  ).rejects.toMatchObject(UNAUTHENTICATED_ERROR);
});

test('accepts a later sign-in of the same uid', async () => {
  const { callFunction } = createBackend();
  await callFunction('deleteAccount', REQUEST);

  expect(
    await callFunction('scanReceipt', buildScanRequest(), {
      signedInAt: NOW + 1000,
    }),
  ).toMatchObject(RECEIPT);
});

test('a scan that finishes after the deletion writes nothing', async () => {
  const gate = createGate();
  const { uid, callFunction } = createBackend({
    readReceipt: gate.waitUntilOpen,
  });
  const scan = callFunction('scanReceipt', buildScanRequest());
  await gate.reached;
  await callFunction('deleteAccount', REQUEST);

  gate.open(RECEIPT);

  await expect(scan).rejects.toMatchObject(UNAUTHENTICATED_ERROR);
  expect(await listAccountPaths(uid)).toEqual([`deletionMarkers/${uid}`]);
});

test('frees the purchase for a new account', async () => {
  const { callFunction } = createBackend();
  const proof = buildProof();
  await callFunction('verifyPurchase', { proof });
  await callFunction('deleteAccount', REQUEST);

  expect(
    await callFunction('verifyPurchase', { proof }, { uid: randomUUID() }),
  ).toMatchObject({ active: true });
});
