import {
  createObservable,
  type Observable,
} from '../../dev/standIns/observable';
import { parseTestPurchase } from '../../dev/testPurchase';
import type { Auth, AuthUser } from '../../src/services/auth';
import type { CloudFunctions } from '../../src/services/cloud';
import { ServiceError } from '../../src/services/ServiceError';
import type { FirebaseServices } from '../../src/services/Services';

type Session = Observable<{ user: AuthUser | null }>;

async function rejectAsUnavailable(): Promise<never> {
  throw new ServiceError('unavailable', 'This test runs without the emulators');
}

function createMemoryAuth(session: Session): Auth {
  return {
    subscribe(listener) {
      Promise.resolve().then(() => listener(session.get().user));
      return session.subscribe(({ user }) => listener(user));
    },
    async signIn({ provider, idToken }) {
      const { sub, name, email } = JSON.parse(idToken);
      const user = { uid: sub, provider, displayName: name, email };
      session.set({ user });
      return user;
    },
    reauthenticate: async () => {},
    signOut: async () => session.set({ user: null }),
    deleteUser: async () => session.set({ user: null }),
  };
}

/** Like the server, binds a purchase to the first account that verifies it. */
function createPurchaseVerifier(
  session: Session,
): CloudFunctions['verifyPurchase'] {
  const ownerIdByPurchaseId = new Map<string, string | undefined>();
  return async proof => {
    const purchase = proof && parseTestPurchase(proof.token);
    if (!purchase) {
      return rejectAsUnavailable();
    }
    const { purchaseId, plan, expiresAt } = purchase;
    const uid = session.get().user?.uid;
    if ((ownerIdByPurchaseId.get(purchaseId) ?? uid) !== uid) {
      throw new ServiceError(
        'purchaseConflict',
        `Another account owns purchaseId "${purchaseId}"`,
      );
    }
    ownerIdByPurchaseId.set(purchaseId, uid);
    return { active: true, plan, expiresAt };
  };
}

/** Sign-in and test purchases succeed in memory. Every other call rejects with `unavailable`. */
export function createLocalFirebase(): FirebaseServices {
  const session = createObservable<{ user: AuthUser | null }>({ user: null });
  return {
    auth: createMemoryAuth(session),
    database: {
      countRecords: rejectAsUnavailable,
      createFeedback: rejectAsUnavailable,
      getDeletionTime: rejectAsUnavailable,
      getEntitlement: rejectAsUnavailable,
      getRecord: rejectAsUnavailable,
      getScanUsage: rejectAsUnavailable,
      pullRecords: rejectAsUnavailable,
      pushRecords: rejectAsUnavailable,
    },
    functions: {
      deleteAccount: rejectAsUnavailable,
      deletePhoto: rejectAsUnavailable,
      downloadPhoto: rejectAsUnavailable,
      scanReceipt: rejectAsUnavailable,
      uploadPhoto: rejectAsUnavailable,
      verifyPurchase: createPurchaseVerifier(session),
    },
  };
}
