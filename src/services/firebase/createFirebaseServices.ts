import type { FirebaseServices } from '../Services';
import type { FirebaseClients } from './clients';
import { createCloudDatabase } from './cloudDatabase';
import { createCloudFunctions } from './cloudFunctions';
import { createFirebaseAuth } from './firebaseAuth';

export function createFirebaseServices(
  clients: FirebaseClients,
): FirebaseServices {
  return {
    auth: createFirebaseAuth(clients.auth),
    database: createCloudDatabase(clients.firestore),
    functions: createCloudFunctions(clients.functions),
  };
}
