import {
  createObservable,
  type Observable,
} from '../../dev/standIns/observable';
import { parseTestPurchase } from '../../dev/testPurchase';
import { getAccountToken } from '../../src/domain/accountToken';
import type { Auth, AuthUser } from '../../src/services/auth';
import type { CloudFunctions } from '../../src/services/cloud';
import { ServiceError } from '../../src/services/ServiceError';
import type { FirebaseServices } from '../../src/services/Services';

type Session = Observable<{ user: AuthUser | null }>;

async function rejectAsUnavailable(): Promise<never> {
  throw new ServiceError('unavailable', 'This test runs without the emulators');
}

/** Like Firebase, gives a deleted user a new uid at the next sign-in. */
function createMemoryAuth(session: Session): Auth {
  const deletedUids = new Set<string | undefined>();
  return {
    subscribe(listener) {
      Promise.resolve().then(() => listener(session.get().user));
      return session.subscribe(({ user }) => listener(user));
    },
    async signIn({ provider, idToken }) {
      const { sub, name, email } = JSON.parse(idToken);
      let uid = sub;
      while (deletedUids.has(uid)) {
        uid += '-new';
      }
      const providerUserIds = [`${provider}/${sub}`];
      const user = { uid, provider, providerUserIds, displayName: name, email };
      session.set({ user });
      return user;
    },
    reauthenticate: async () => {},
    signOut: async () => session.set({ user: null }),
    async deleteUser() {
      deletedUids.add(session.get().user?.uid);
      session.set({ user: null });
    },
  };
}

/** Like the server, refuses a purchase that another account made. */
function createPurchaseVerifier(
  session: Session,
): CloudFunctions['verifyPurchase'] {
  return async proof => {
    const purchase = proof && parseTestPurchase(proof.token);
    const { user } = session.get();
    if (!purchase || !user) {
      return rejectAsUnavailable();
    }
    const { purchaseId, plan, expiresAt, accountToken } = purchase;
    if (accountToken && accountToken !== getAccountToken(user.uid)) {
      throw new ServiceError(
        'purchaseConflict',
        `Another account owns purchaseId "${purchaseId}"`,
      );
    }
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
