import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import firebaseDevConfig from '../../firebase.dev.json';

const PROJECT_ID = 'demo-salueng-rules';
/** The emulator applies no rules to a request with this token. */
const ADMIN_TOKEN = 'owner';

const { host, port } = firebaseDevConfig.emulators.firestore;

/** Loads firestore.rules into a project that no other test uses. */
export async function loadRules() {
  // The SDK warns of every denial.
  setLogLevel('error');
  const rules = readFileSync(
    path.join(__dirname, '../../firestore.rules'),
    'utf8',
  );
  await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host, port, rules },
  });
}

/** Uses the lite SDK, as the app does. */
function connectClient(mockUserToken) {
  const client = getFirestore(
    initializeApp({ projectId: PROJECT_ID }, randomUUID()),
  );
  connectFirestoreEmulator(client, host, port, { mockUserToken });
  return client;
}

/** Returns a client that is signed in as `uid`, or signed out if `uid` is null. */
export function createClient(uid, claims = {}) {
  return connectClient(uid === null ? undefined : { sub: uid, ...claims });
}

export function seedDocument(documentPath, data) {
  return setDoc(doc(connectClient(ADMIN_TOKEN), documentPath), data);
}

/** Resolves to `allowed` or `denied`. Any other failure rejects. */
export async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
}
