/** The real callables in the test's process, on the Firestore emulator. */
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from '../../../dev/emulatorServices';
import { testPurchaseVerifier } from '../../../dev/functions/testPurchaseVerifier';
import { createTestPurchaseProof } from '../../../dev/testPurchase';
import firebaseDevConfig from '../../../firebase.dev.json';
import { createCallables } from '../../../functions/src/createCallables';

const { host, port } = firebaseDevConfig.emulators.firestore;
process.env.FIRESTORE_EMULATOR_HOST = `${host}:${port}`;
// Without this, the Admin SDK looks for credentials at Google's metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

export const firestore = getFirestore(
  initializeApp({ projectId: EMULATOR_PROJECT_ID }),
);
afterAll(() => firestore.terminate());

export const NOW = Date.parse('2027-01-08T12:00:00+07:00');
export const DAY_MS = 86_400_000;

export const RECEIPT = {
  merchant: 'Baan Suan Kitchen',
  items: [{ name: 'Pad thai', lineTotal: 12000 }],
};

/** Returns a new user, the server's clock, and a function that invokes a callable as that user. */
export function createBackend(overrides = {}) {
  const uid = randomUUID();
  const clock = { now: NOW };
  const callables = createCallables({
    firestore,
    getTime: () => clock.now,
    readReceipt: async () => RECEIPT,
    loadPurchaseVerifier: async () => testPurchaseVerifier,
    revokeAppleToken: async () => {},
    ...overrides,
  });

  function callFunction(name, data, caller = {}) {
    const token = { auth_time: (caller.signedInAt ?? NOW) / 1000 };
    return callables[name].run({
      data,
      auth: { uid: caller.uid ?? uid, token },
    });
  }
  return { uid, clock, callFunction };
}

export function buildScanRequest(fields = {}) {
  return {
    requestId: randomUUID(),
    imageBase64: 'aW1hZ2U=',
    defaultCurrency: 'THB',
    localDate: '2027-01-08',
    ...fields,
  };
}

export function buildProof(expiresAt = NOW + DAY_MS, accountToken) {
  return createTestPurchaseProof({
    purchaseId: randomUUID(),
    plan: 'monthly',
    expiresAt,
    accountToken,
  });
}

export async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

/** Pauses a dependency: `waitUntilOpen` settles `reached`, then blocks until `open` is called. */
export function createGate() {
  let open;
  let markReached;
  const opened = new Promise(resolve => (open = resolve));
  const reached = new Promise(resolve => (markReached = resolve));
  function waitUntilOpen() {
    markReached();
    return opened;
  }
  return { open, reached, waitUntilOpen };
}
