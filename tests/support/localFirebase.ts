import { createObservable } from '../../dev/standIns/observable';
import { parseTestPurchase } from '../../dev/testPurchase';
import type { Auth, AuthUser } from '../../src/services/auth';
import { ServiceError } from '../../src/services/ServiceError';
import type { FirebaseServices } from '../../src/services/Services';

async function rejectAsUnavailable(): Promise<never> {
  throw new ServiceError('unavailable', 'This test runs without the emulators');
}

function createMemoryAuth(): Auth {
  const session = createObservable<{ user: AuthUser | null }>({ user: null });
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

/** Sign-in and test purchases succeed in memory. Every other call rejects with `unavailable`. */
export function createLocalFirebase(): FirebaseServices {
  return {
    auth: createMemoryAuth(),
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
      async verifyPurchase(proof) {
        const purchase = proof && parseTestPurchase(proof.token);
        return purchase
          ? { active: true, plan: purchase.plan, expiresAt: purchase.expiresAt }
          : rejectAsUnavailable();
      },
    },
  };
}
