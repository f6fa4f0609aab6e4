import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import {
  type Firestore,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export const FUNCTIONS_REGION = 'asia-southeast1';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseClientSettings {
  options: FirebaseOptions;
  /** The storage of the Auth session. */
  persistence: Persistence;
  /** Must be unique when one process holds several sets of clients. */
  appName?: string;
  /** The URL to which a callable's name is appended. */
  functionsUrl?: string;
}

/**
 * Firestore is the lite SDK: offline it rejects a write at once, where the full
 * SDK leaves it pending in a cache that does not outlast the process.
 */
export function createFirebaseClients({
  options,
  persistence,
  appName,
  functionsUrl = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
}: FirebaseClientSettings): FirebaseClients {
  // The SDK would log the body of a failed request, which holds the user's
  // records. The caller still receives the error.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    // The SDK treats this argument as a region only if `new URL` throws for it,
    // and React Native's `URL` accepts any text.
    functions: getFunctions(app, functionsUrl),
  };
}
