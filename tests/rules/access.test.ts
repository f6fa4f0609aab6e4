import { randomUUID } from 'node:crypto';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';
import { COLLECTIONS } from '../../src/domain/records/collections';
import { buildDocument } from './documents';
import {
  createClient,
  getOutcome,
  loadRules,
  seedDocument,
} from './environment';

beforeAll(loadRules);

const SUBCOLLECTIONS = COLLECTIONS.filter(name => name !== 'profiles');
const CLIENT_COLLECTIONS = [...COLLECTIONS, 'feedback'];

/** A collection that the app writes, or a path, with all that its owner may do. */
const OWNER_OPERATIONS = [
  ['profiles', ['create', 'get', 'update']],
  ...SUBCOLLECTIONS.map(name => [name, ['create', 'get', 'list', 'update']]),
  ['feedback', ['create']],
  ['entitlements/{uid}', ['get']],
  ['scanUsage/{uid}', ['get']],
  ['photos/{uid}', []],
  ['photos/{uid}/files/key', []],
  ['photos/{uid}/files/key/chunks/0', []],
  ['purchases/{uid}', []],
  ['deletionMarkers/{uid}', ['get']],
  ['roles/{uid}', []],
  ['users/{uid}/roles/admin', []],
  ['users/{uid}/bills/bill/items/item', []],
];

function buildTarget(target, ownerId) {
  return CLIENT_COLLECTIONS.includes(target)
    ? buildDocument(target, ownerId)
    : {
        path: target.replace('{uid}', ownerId),
        data: { ownerId, active: true },
      };
}

/** Tries all five operations on a document of `ownerId`, and returns those that succeed. */
async function listAllowedOperations(target, ownerId, callerId) {
  const { path, data } = buildTarget(target, ownerId);
  const reference = doc(createClient(callerId), path);
  const edit = 'updatedAt' in data ? { ...data, updatedAt: 2 } : data;

  const create = await getOutcome(setDoc(reference, data));
  await seedDocument(path, data);
  const outcomes = {
    create,
    get: await getOutcome(getDoc(reference)),
    list: await getOutcome(getDocs(reference.parent)),
    update: await getOutcome(setDoc(reference, edit)),
    delete: await getOutcome(deleteDoc(reference)),
  };
  return Object.keys(outcomes).filter(name => outcomes[name] === 'allowed');
}

describe.each(OWNER_OPERATIONS)('%s', (target, expected) => {
  test(`allows the owner only [${expected.join(', ')}]`, async () => {
    const ownerId = randomUUID();

    expect(await listAllowedOperations(target, ownerId, ownerId)).toEqual(
      expected,
    );
  });

  test('allows another user nothing', async () => {
    expect(
      await listAllowedOperations(target, randomUUID(), randomUUID()),
    ).toEqual([]);
  });

  test('allows a signed-out client nothing', async () => {
    expect(await listAllowedOperations(target, randomUUID(), null)).toEqual([]);
  });
});

test.each([
  ...SUBCOLLECTIONS,
  'users',
  'feedback',
  'entitlements',
  'purchases',
  'chunks',
])(
  'denies a collection-group query on %s, even for own documents',
  async name => {
    const uid = randomUUID();
    const groupQuery = query(
      collectionGroup(createClient(uid), name),
      where('ownerId', '==', uid),
    );

    expect(await getOutcome(getDocs(groupQuery))).toBe('denied');
  },
);

describe.each(CLIENT_COLLECTIONS)(
  '%s after an account deletion',
  collection => {
    test.each([
      ['before', 1000, 'denied'],
      ['after', 1001, 'allowed'],
    ])(
      'a sign-in %s it, at %d s, is %s',
      async (_order, authTime, expected) => {
        const uid = randomUUID();
        await seedDocument(`deletionMarkers/${uid}`, { deletedAt: 1_000_000 });
        const { path, data } = buildDocument(collection, uid);
        const client = createClient(uid, { auth_time: authTime });

        expect(await getOutcome(setDoc(doc(client, path), data))).toBe(
          expected,
        );
      },
    );
  },
);
