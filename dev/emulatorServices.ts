import { getApps } from 'firebase/app';
import {
  connectAuthEmulator,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import firebaseDevConfig from '../firebase.dev.json';
import {
  createFirebaseClients,
  FUNCTIONS_REGION,
} from '../src/services/firebase/clients';
import { createFirebaseServices } from '../src/services/firebase/createFirebaseServices';
import type { FirebaseServices } from '../src/services/Services';

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-salueng';

interface EmulatorOptions {
  host?: string;
  persistence?: Persistence;
}

/** Returns the real Firebase services, pointed at the emulators. Each call has its own session. */
export function createEmulatorServices({
  host = '127.0.0.1',
  persistence = inMemoryPersistence,
}: EmulatorOptions = {}): FirebaseServices {
  const { auth, firestore, functions } = firebaseDevConfig.emulators;
  const clients = createFirebaseClients({
    options: { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' },
    persistence,
    // The session's storage key includes this name, so it must repeat after a reload.
    appName: `emulator-${getApps().length}`,
    functionsUrl: `http://${host}:${functions.port}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`,
  });
  connectAuthEmulator(clients.auth, `http://${host}:${auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, firestore.port);
  return createFirebaseServices(clients);
}
